import {
    formatDateTime,
    isActiveStoreStatus,
    STORE_STATUS_TONES,
    storeRoutes,
    type ManagedStore,
    type StoreStatus
} from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OWN_STORE_ROUTES } from '../../hooks/stores/useOwnStore';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { confirmAction } from '../../stores/dialogStore';
import {
    Button,
    Card,
    GradientCard,
    IconCircle,
    Notice,
    Row,
    Stack,
    Text,
    Timeline,
    type IconName,
    type TimelineStep
} from '../ui';
import { StoreIdentityCard } from './StoreIdentityCard';
import { SuspensionNotice } from './SuspensionNotice';

const APPEARANCES: Record<StoreStatus, { icon: IconName; reviewState: TimelineStep['state'] }> = {
    submitted: { icon: 'hourglass-outline', reviewState: 'current' },
    declined: { icon: 'alert-circle-outline', reviewState: 'failed' },
    verified: { icon: 'shield-checkmark-outline', reviewState: 'done' },
    suspended: { icon: 'pause-circle-outline', reviewState: 'done' }
};

function ApplicationTimeline({ store: { status, createdAt, statusChangedAt } }: { store: ManagedStore }): ReactNode {
    const { t } = useTranslation('stores');
    const statusTime = formatDateTime(statusChangedAt ?? createdAt);
    const isWaiting = status === 'submitted';
    return (
        <Card>
            <Timeline
                steps={[
                    {
                        title: t('application.steps.submitted'),
                        caption: isWaiting ? statusTime : formatDateTime(createdAt),
                        state: 'done'
                    },
                    {
                        title: t('application.steps.review'),
                        caption: isWaiting ? t('application.steps.reviewHint') : statusTime,
                        state: APPEARANCES[status].reviewState
                    },
                    {
                        title: t('application.steps.open'),
                        caption: t('application.steps.openHint'),
                        icon: 'storefront-outline',
                        state: status === 'verified' ? 'done' : 'upcoming'
                    }
                ]}
            />
        </Card>
    );
}

function WithdrawButton(): ReactNode {
    const { t } = useTranslation('stores');
    const withdraw = useApiMutation(storeRoutes.withdrawStoreApplication, {
        invalidates: OWN_STORE_ROUTES,
        successMessage: t('application.withdrawn')
    });

    async function confirmWithdrawal(): Promise<void> {
        const isConfirmed = await confirmAction({
            title: t('application.withdrawTitle'),
            message: t('application.withdrawMessage'),
            confirmLabel: t('application.withdraw'),
            isDestructive: true
        });
        if (isConfirmed) withdraw.mutate({});
    }

    return (
        <Button
            label={t('application.withdraw')}
            variant="text"
            tone="red"
            size="medium"
            isBusy={withdraw.isPending}
            onPress={() => void confirmWithdrawal()}
        />
    );
}

export function ApplicationProgress({ store }: { store: ManagedStore }): ReactNode {
    const { t } = useTranslation('stores');
    const { status } = store;
    const role = useCurrentUser()?.store?.role;
    const stateKey = role === 'staff' && status === 'verified' ? 'joined' : status;
    return (
        <>
            <GradientCard tone={STORE_STATUS_TONES[status]}>
                <Row gap="md">
                    <IconCircle icon={APPEARANCES[status].icon} tone="onBrand" size={48} />
                    <Stack flex>
                        <Text role="heading" variant="title" color="onBrand">
                            {t(`application.states.${stateKey}.title`)}
                        </Text>
                        <Text variant="small" color="onBrandMuted">
                            {t(`application.states.${stateKey}.message`, { name: store.name })}
                        </Text>
                    </Stack>
                </Row>
            </GradientCard>
            {status === 'declined' && (
                <Notice tone="red" title={t('application.declineReason')} message={store.statusReason ?? ''} />
            )}
            <SuspensionNotice store={store} />
            {role !== 'staff' && status !== 'suspended' && <ApplicationTimeline store={store} />}
            <StoreIdentityCard store={store} canViewLicense={role === 'owner'} />
            {!isActiveStoreStatus(status) && <WithdrawButton />}
        </>
    );
}
