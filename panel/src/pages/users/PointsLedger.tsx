import {
    formatDateTime,
    formatNumber,
    formatSignedNumber,
    POINTS_REASON_LABELS,
    pointsRoutes,
    type PointsTransaction
} from '@kho-zin/contract';
import { Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { IoSparklesOutline } from 'react-icons/io5';
import { PagedTable, TextCell, type TableColumn } from '../../components';
import { useTableState } from '../../hooks';

const COLUMNS: TableColumn<PointsTransaction>[] = [
    {
        accessor: 'reason',
        title: 'Nội dung',
        render: ({ reason, note, orderId }) => (
            <TextCell
                title={POINTS_REASON_LABELS[reason].vi}
                subtitle={note}
                to={orderId ? `/orders/${orderId}` : undefined}
            />
        )
    },
    { accessor: 'createdAt', title: 'Thời gian', noWrap: true, render: (entry) => formatDateTime(entry.createdAt) },
    {
        accessor: 'delta',
        title: 'Thay đổi',
        textAlign: 'right',
        render: ({ delta }) => (
            <Text fw={700} c={delta > 0 ? 'green' : 'red'}>
                {formatSignedNumber(delta)}
            </Text>
        )
    },
    {
        accessor: 'balanceAfter',
        title: 'Số dư',
        textAlign: 'right',
        render: (entry) => formatNumber(entry.balanceAfter)
    }
];

export function PointsLedger({ userId }: { userId: string }): ReactElement {
    const table = useTableState(pointsRoutes.getUserPointsHistory, { params: { id: userId } });
    return (
        <PagedTable
            title="Lịch sử điểm"
            table={table}
            columns={COLUMNS}
            empty={{
                icon: IoSparklesOutline,
                title: 'Chưa có giao dịch điểm',
                description: 'Điểm đến từ việc lắp đặt và từ điều chỉnh của quản trị viên.'
            }}
        />
    );
}
