import type { ManagedStore } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Card, Chip, MenuRow, ProgressBar, SectionHeader, Stack } from '../ui';

/** A new owner's first steps. It goes away with the first listing, because the other steps are optional. */
export function SetupChecklist({ store }: { store: ManagedStore }): ReactNode {
    const { t } = useTranslation('stores');
    const navigation = useAppNavigation();
    if (store.productCount > 0) return null;

    const steps = [
        {
            screen: 'StorefrontEditor',
            icon: 'image-outline',
            isDone: store.description !== '' || store.openingHours !== ''
        },
        { screen: 'ShippingFees', icon: 'truck', isDone: store.sameProvinceFee + store.otherProvinceFee > 0 },
        {
            screen: 'BankAccount',
            icon: 'card-outline',
            isDone: store.acceptsVietQr || store.latestBankChange?.status === 'pending'
        },
        { screen: 'DealerStock', icon: 'cube-outline', isDone: false }
    ] as const;
    const doneCount = steps.filter((step) => step.isDone).length;
    return (
        <Card variant="gold" gap="sm">
            <SectionHeader
                title={t('setup.title')}
                right={<Chip tone="gold" label={`${doneCount}/${steps.length}`} />}
            />
            <ProgressBar progress={doneCount / steps.length} label={t('setup.title')} tone="gold" />
            <Stack>
                {steps.map(({ screen, icon, isDone }) => (
                    <MenuRow
                        key={screen}
                        icon={isDone ? 'checkmark' : icon}
                        tone={isDone ? 'green' : 'brand'}
                        title={t(`setup.steps.${screen}`)}
                        value={isDone ? t('setup.done') : undefined}
                        onPress={() => navigation.navigate(screen)}
                    />
                ))}
            </Stack>
        </Card>
    );
}
