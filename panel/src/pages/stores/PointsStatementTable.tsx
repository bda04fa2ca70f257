import {
    formatDateTime,
    formatMoney,
    formatNumber,
    getVietnamMonth,
    storeRoutes,
    type PointsStatementEntry
} from '@kho-zin/contract';
import type { ReactElement } from 'react';
import { IoWalletOutline } from 'react-icons/io5';
import { PagedTable, TextCell, type TableColumn } from '../../components';
import { useTableState } from '../../hooks';
import { StatementMonthControls } from './StatementMonthControls';

const COLUMNS: TableColumn<PointsStatementEntry>[] = [
    { accessor: 'orderCode', title: 'Đơn hàng', render: (entry) => <TextCell title={entry.orderCode} /> },
    { accessor: 'deliveredAt', title: 'Giao lúc', render: (entry) => formatDateTime(entry.deliveredAt) },
    { accessor: 'subtotal', title: 'Tiền hàng', textAlign: 'right', render: (entry) => formatMoney(entry.subtotal) },
    {
        accessor: 'pointsUsed',
        title: 'Điểm đã dùng',
        textAlign: 'right',
        render: (entry) => formatNumber(entry.pointsUsed)
    }
];

/** A store's monthly statement. The month is the URL parameter `month`. */
export function PointsStatementTable({ storeId }: { storeId: string }): ReactElement {
    const currentMonth = getVietnamMonth(Date.now());
    const table = useTableState(storeRoutes.getAdminPointsStatement, {
        fixedQuery: { storeId },
        defaults: { month: currentMonth }
    });
    const { month = currentMonth } = table.filters;
    return (
        <PagedTable
            title="Đối soát điểm"
            table={table}
            columns={COLUMNS}
            idAccessor="orderId"
            getRowLink={(entry) => `/orders/${entry.orderId}`}
            actions={
                <StatementMonthControls
                    month={month}
                    statement={table.result}
                    onChange={(nextMonth) => table.setFilters({ month: nextMonth })}
                />
            }
            empty={{
                icon: IoWalletOutline,
                title: 'Không có đơn dùng điểm',
                description: 'Bảng này gồm các đơn giao xong trong tháng mà khách đã trả bằng điểm.'
            }}
        />
    );
}
