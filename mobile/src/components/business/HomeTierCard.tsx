import { formatMoney, type User } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Card, IconCircle, Row, Stack, Text } from '../ui';
import { TierProgressBar } from './TierProgressBar';

export function HomeTierCard({ user }: { user: User }): ReactNode {
    const { t } = useTranslation('business');
    const navigation = useAppNavigation();
    return (
        <Card variant="gold" gap="sm" onPress={() => navigation.navigate('Tier')} testID="home-tier-card">
            <Row>
                <Stack flex>
                    <Text variant="overline" color="gold">
                        {t('tier.spend')}
                    </Text>
                    <Text variant="headline">{formatMoney(user.spend12m)}</Text>
                </Stack>
                <IconCircle icon="crown" tone="gold" size={44} />
            </Row>
            <TierProgressBar user={user} />
        </Card>
    );
}
