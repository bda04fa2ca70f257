import { PARTNER_STATUS_LABELS, PARTNER_STATUS_TONES, type PartnerStatus } from '@kho-zin/contract';
import type { ReactElement } from 'react';
import { ToneBadge } from '../../components';

export function PartnerStatusBadge({ status }: { status: PartnerStatus }): ReactElement {
    return <ToneBadge tone={PARTNER_STATUS_TONES[status]}>{PARTNER_STATUS_LABELS[status].vi}</ToneBadge>;
}
