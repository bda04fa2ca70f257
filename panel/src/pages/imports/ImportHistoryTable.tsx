import { formatDateTime, formatNumber, IMPORT_OUTCOMES, importRoutes, type ImportSummary } from '@kho-zin/contract';
import type { ReactElement } from 'react';
import { IoDocumentTextOutline } from 'react-icons/io5';
import { PagedTable, TextCell, type TableColumn } from '../../components';
import { useTableState } from '../../hooks';
import { describeImportTarget, OUTCOME_LABELS } from './import-labels';
import { ImportStatusBadge } from './ImportStatusBadge';

function formatCounts({ counts }: ImportSummary): string {
    if (!counts) return '–';
    return IMPORT_OUTCOMES.filter((outcome) => counts[outcome] > 0)
        .map((outcome) => `${formatNumber(counts[outcome])} ${OUTCOME_LABELS[outcome].toLowerCase()}`)
        .join(', ');
}

const COLUMNS: TableColumn<ImportSummary>[] = [
    {
        accessor: 'fileName',
        title: 'Tệp',
        render: (item) => <TextCell title={item.fileName} subtitle={describeImportTarget(item)} />
    },
    { accessor: 'counts', title: 'Số dòng', render: formatCounts },
    {
        accessor: 'createdAt',
        title: 'Tải lên',
        noWrap: true,
        render: ({ createdAt, actorName }) => <TextCell title={formatDateTime(createdAt)} subtitle={actorName} />
    },
    { accessor: 'status', title: 'Trạng thái', render: ({ status }) => <ImportStatusBadge status={status} /> }
];

export function ImportHistoryTable(): ReactElement {
    return (
        <PagedTable
            table={useTableState(importRoutes.listImports)}
            title="Các lần nhập trong 30 ngày"
            columns={COLUMNS}
            getRowLink={({ id }) => `/imports/${id}`}
            empty={{
                icon: IoDocumentTextOutline,
                title: 'Chưa nhập tệp nào',
                description: 'Tệp bạn tải lên sẽ hiện ở đây cùng kết quả.'
            }}
        />
    );
}
