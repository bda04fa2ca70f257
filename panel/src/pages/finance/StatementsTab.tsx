import { formatMoney, formatNumber, getVietnamMonth, storeRoutes, type StoreStatementTotals } from '@kho-zin/contract';
import type { ReactElement } from 'react';
import { IoWalletOutline } from 'react-icons/io5';
import { PagedTable, TextCell, type TableColumn } from '../../components';
import { useTableState } from '../../hooks';
import { StatementMonthControls } from '../stores/StatementMonthControls';

const COLUMNS: TableColumn<StoreStatementTotals>[] = [
    { accessor: 'storeName', title: 'Cửa hàng', render: (statement) => <TextCell title={statement.storeName} /> },
    {
        accessor: 'orderCount',
        title: 'Đơn dùng điểm',
        textAlign: 'right',
        render: (statement) => formatNumber(statement.orderCount)
    },
    {
        accessor: 'amount',
        title: 'Tiền hàng',
        textAlign: 'right',
        render: (statement) => formatMoney(statement.amount)
    },
    {
        accessor: 'points',
        title: 'Kho Zin phải trả',
        textAlign: 'right',
        render: (statement) => <TextCell title={formatMoney(statement.points)} />
    }
];

export default function StatementsTab(): ReactElement {
    const currentMonth = getVietnamMonth(Date.now());
    const table = useTableState(storeRoutes.listStoreStatements, { defaults: { month: currentMonth } });
    const { month = currentMonth } = table.filters;
    return (
        <PagedTable
            title="Điểm khách đã dùng"
            table={table}
            columns={COLUMNS}
            idAccessor="storeId"
            getRowLink={({ storeId }) => `/stores/${storeId}?month=${month}`}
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
                description: 'Bảng này cộng điểm của các đơn giao xong trong tháng, theo từng cửa hàng.'
            }}
        />
    );
}
