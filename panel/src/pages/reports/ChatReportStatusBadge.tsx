import type { ChatReportStatus, Tone } from '@kho-zin/contract';
import type { ReactElement } from 'react';
import { ToneBadge } from '../../components';

export const CHAT_REPORT_STATUS_LABELS: Record<ChatReportStatus, string> = {
    open: 'Chờ xem xét',
    upheld: 'Có vi phạm',
    dismissed: 'Không vi phạm'
};

const STATUS_TONES: Record<ChatReportStatus, Tone> = { open: 'amber', upheld: 'red', dismissed: 'neutral' };

export function ChatReportStatusBadge({ status }: { status: ChatReportStatus }): ReactElement {
    return <ToneBadge tone={STATUS_TONES[status]}>{CHAT_REPORT_STATUS_LABELS[status]}</ToneBadge>;
}
