import type { ImportStatus, Tone } from '@kho-zin/contract';
import type { ReactElement } from 'react';
import { ToneBadge } from '../../components';

const APPEARANCES: Record<ImportStatus, { label: string; tone: Tone }> = {
    uploaded: { label: 'Chờ chọn cột', tone: 'amber' },
    checking: { label: 'Đang kiểm tra', tone: 'blue' },
    previewed: { label: 'Chờ áp dụng', tone: 'violet' },
    applying: { label: 'Đang nhập', tone: 'blue' },
    applied: { label: 'Đã nhập', tone: 'green' },
    failed: { label: 'Không nhập được', tone: 'red' }
};

export function ImportStatusBadge({ status }: { status: ImportStatus }): ReactElement {
    return <ToneBadge tone={APPEARANCES[status].tone}>{APPEARANCES[status].label}</ToneBadge>;
}
