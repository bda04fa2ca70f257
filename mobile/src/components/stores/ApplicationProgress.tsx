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
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { ApplicationStatusCard, WithdrawButton } from '../application';
import { Card, Notice, Timeline, type IconName, type TimelineStep } from '../ui';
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

export function ApplicationProgress({ store }: { store: ManagedStore }): ReactNode {
    const { t } = useTranslation('stores');
    const { status } = store;
    const role = useCurrentUser()?.store?.role;
    const stateKey = role === 'staff' && status === 'verified' ? 'joined' : status;
    return (
        <>
            <ApplicationStatusCard
                tone={STORE_STATUS_TONES[status]}
                icon={APPEARANCES[status].icon}
                title={t(`application.states.${stateKey}.title`)}
                message={t(`application.states.${stateKey}.message`, { name: store.name })}
            />
            {status === 'declined' && (
                <Notice tone="red" title={t('application.declineReason')} message={store.statusReason ?? ''} />
            )}
            <SuspensionNotice store={store} />
            {role !== 'staff' && status !== 'suspended' && <ApplicationTimeline store={store} />}
            <StoreIdentityCard store={store} canViewLicense={role === 'owner'} />
            {!isActiveStoreStatus(status) && (
                <WithdrawButton
                    route={storeRoutes.withdrawStoreApplication}
                    invalidates={OWN_STORE_ROUTES}
                    message={t('application.withdrawMessage')}
                />
            )}
        </>
    );
}
