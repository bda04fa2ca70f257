import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Button, GradientCard, Logo, Row, Stack, Text } from '../ui';

export function GuestCard(): ReactNode {
    const { t } = useTranslation(['account', 'auth']);
    const { navigate } = useAppNavigation();
    return (
        <GradientCard gap="lg">
            <Row gap="md">
                <Logo size={56} />
                <Stack flex>
                    <Text variant="title" color="onBrand">
                        {t('guest.title')}
                    </Text>
                    <Text variant="small" color="onBrandMuted">
                        {t('guest.message')}
                    </Text>
                </Stack>
            </Row>
            <Stack gap="sm">
                <Button
                    variant="gold"
                    size="medium"
                    label={t('auth:signIn.submit')}
                    onPress={() => navigate('SignIn')}
                />
                <Button
                    variant="onBrand"
                    size="medium"
                    label={t('auth:signIn.register')}
                    onPress={() => navigate('Register')}
                />
            </Stack>
        </GradientCard>
    );
}
