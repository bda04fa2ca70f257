import {
    formatDateTime,
    isActivePartnerStatus,
    PARTNER_STATUS_TONES,
    partnerRoutes,
    type ManagedPartner,
    type PartnerStatus
} from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OWN_PARTNER_ROUTES } from '../../hooks/partners/useOwnPartner';
import { ApplicationStatusCard, WithdrawButton } from '../application';
import { Card, Notice, Row, Timeline, type IconName, type TimelineStep } from '../ui';
import { PartnerCard } from './PartnerCard';
import { PartnerSuspensionNotice } from './PartnerSuspensionNotice';
import { ShopPhoto } from './ShopPhotos';

const APPEARANCES: Record<PartnerStatus, { icon: IconName; reviewState: TimelineStep['state'] }> = {
    submitted: { icon: 'hourglass-outline', reviewState: 'current' },
    needs_info: { icon: 'create-outline', reviewState: 'current' },
    rejected: { icon: 'alert-circle-outline', reviewState: 'failed' },
    certified: { icon: 'shield-checkmark-outline', reviewState: 'done' },
    suspended: { icon: 'pause-circle-outline', reviewState: 'done' }
};

/** What an admin asked for, or why the application was rejected. */
export function ReviewFeedback({ partner: { status, statusReason } }: { partner: ManagedPartner }): ReactNode {
    const { t } = useTranslation('partners');
    if (!statusReason || isActivePartnerStatus(status)) return null;
    return <Notice tone={PARTNER_STATUS_TONES[status]} title={t('application.feedback')} message={statusReason} />;
}

function ReviewTimeline({
    partner: { status, partnerCode, createdAt, statusChangedAt }
}: {
    partner: ManagedPartner;
}): ReactNode {
    const { t } = useTranslation('partners');
    const isWaiting = status === 'submitted';
    const steps: TimelineStep[] = [
        {
            title: t('application.steps.submitted'),
            caption: formatDateTime(isWaiting ? statusChangedAt : createdAt),
            state: 'done'
        },
        {
            title: t('application.steps.review'),
            caption: isWaiting ? t('application.steps.reviewHint') : formatDateTime(statusChangedAt),
            state: APPEARANCES[status].reviewState
        },
        {
            title: t('application.steps.certified'),
            caption: partnerCode ?? t('application.steps.certifiedHint'),
            icon: 'ribbon-outline',
            state: partnerCode ? 'done' : 'upcoming'
        }
    ];
    return (
        <Card>
            <Timeline steps={steps} />
        </Card>
    );
}

export function PartnerApplicationProgress({ partner }: { partner: ManagedPartner }): ReactNode {
    const { t } = useTranslation('partners');
    const { status, name } = partner;
    return (
        <>
            <ApplicationStatusCard
                tone={PARTNER_STATUS_TONES[status]}
                icon={APPEARANCES[status].icon}
                title={t(`application.states.${status}.title`)}
                message={t(`application.states.${status}.message`, { name })}
            />
            <ReviewFeedback partner={partner} />
            {status === 'suspended' ? <PartnerSuspensionNotice /> : <ReviewTimeline partner={partner} />}
            <PartnerCard partner={partner} isOwn />
            {!isActivePartnerStatus(status) && (
                <>
                    <Row wrap>
                        {partner.photoIds.map((id, index) => (
                            <ShopPhoto key={id} id={id} index={index} />
                        ))}
                    </Row>
                    <WithdrawButton
                        route={partnerRoutes.withdrawPartnerApplication}
                        invalidates={OWN_PARTNER_ROUTES}
                        message={t('application.withdrawMessage')}
                    />
                </>
            )}
        </>
    );
}
