import type { DiagramStatus, Tone } from '@kho-zin/contract';
import type { ReactElement } from 'react';
import { ToneBadge } from '../../components';

export const DIAGRAM_STATUS_LABELS: Record<DiagramStatus, string> = {
    draft: 'Bản nháp',
    modified: 'Có bản sửa',
    published: 'Đã xuất bản'
};

const STATUS_TONES: Record<DiagramStatus, Tone> = { draft: 'neutral', modified: 'blue', published: 'green' };

export function DiagramStatusBadge({ status }: { status: DiagramStatus }): ReactElement {
    return <ToneBadge tone={STATUS_TONES[status]}>{DIAGRAM_STATUS_LABELS[status]}</ToneBadge>;
}
