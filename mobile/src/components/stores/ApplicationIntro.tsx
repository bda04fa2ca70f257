import { storeRoutes } from '@kho-zin/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OWN_STORE_ROUTES } from '../../hooks/stores/useOwnStore';
import { useApiMutation } from '../../hooks/useApiMutation';
import { JoinTeamSheet } from '../team';
import { GradientCard, Logo, MenuCard, MenuRow, Notice, Stack, Text } from '../ui';

const BENEFITS = [
    { key: 'badge', icon: 'shield-checkmark-outline', tone: 'blue' },
    { key: 'payment', icon: 'qr-code-outline', tone: 'green' },
    { key: 'phone', icon: 'phone-portrait-outline', tone: 'violet' }
] as const;

export function ApplicationIntro(): ReactNode {
    const { t } = useTranslation('stores');
    const [isJoinSheetOpen, setIsJoinSheetOpen] = useState(false);
    const join = useApiMutation(storeRoutes.joinStore, { invalidates: OWN_STORE_ROUTES, silentErrors: 'all' });
    return (
        <>
            <GradientCard>
                <Logo icon="storefront" size={48} />
                <Stack gap="xs">
                    <Text role="heading" variant="headline" color="onBrand">
                        {t('application.introTitle')}
                    </Text>
                    <Text color="onBrandMuted">{t('application.introMessage')}</Text>
                </Stack>
            </GradientCard>
            <MenuCard>
                {BENEFITS.map(({ key, ...appearance }) => (
                    <MenuRow
                        key={key}
                        {...appearance}
                        title={t(`application.benefits.${key}.title`)}
                        subtitle={t(`application.benefits.${key}.message`)}
                    />
                ))}
            </MenuCard>
            <Notice icon="document-text-outline" message={t('application.requirements')} />
            <MenuCard>
                <MenuRow
                    icon="ticket-outline"
                    title={t('join.entry')}
                    subtitle={t('join.entryHint')}
                    onPress={() => setIsJoinSheetOpen(true)}
                />
            </MenuCard>
            <JoinTeamSheet
                isOpen={isJoinSheetOpen}
                onClose={() => setIsJoinSheetOpen(false)}
                onSubmit={(body) => join.mutateAsync({ body })}
            />
        </>
    );
}
