import {
    adminRoutes,
    formatDateTime,
    formatMoney,
    ORDER_QUEUE_LABELS,
    ORDER_STATUS_LABELS,
    orderRoutes,
    PAY_METHOD_LABELS,
    STORE_NEXT_ACTION_LABELS,
    type OrderSummary
} from '@kho-zin/contract';
import { Button } from '@mantine/core';
import type { ReactElement } from 'react';
import { IoClose, IoReceiptOutline } from 'react-icons/io5';
import {
    createOptions,
    DateRangeFilter,
    PagedTable,
    PageHeader,
    SegmentedFilter,
    SelectFilter,
    TextCell,
    type TableColumn
} from '../../components';
import { useApiQuery, useDataChanged, useTableState } from '../../hooks';
import { ORDER_IDENTITY_COLUMNS } from './order-columns';
import { OrderFilters } from './OrderFilters';
import { OrderStatusBadge } from './OrderStatusBadge';

const { needsAction, overdue, codToCollect } = ORDER_QUEUE_LABELS;
const QUEUE_OPTIONS = createOptions({ needsAction, overdue, codToCollect });

const COLUMNS: TableColumn<OrderSummary>[] = [
    ...ORDER_IDENTITY_COLUMNS,
    { accessor: 'status', title: 'Trạng thái', render: (order) => <OrderStatusBadge status={order.status} /> },
    {
        accessor: 'nextAction',
        title: 'Chờ cửa hàng',
        render: ({ nextAction, waitingSince }) =>
            nextAction && (
                <TextCell
                    title={STORE_NEXT_ACTION_LABELS[nextAction].vi}
                    subtitle={`Từ ${formatDateTime(waitingSince)}`}
                />
            )
    },
    {
        accessor: 'total',
        title: 'Tổng cộng',
        sortable: true,
        textAlign: 'right',
        noWrap: true,
        render: (order) => (
            <TextCell title={formatMoney(order.total)} subtitle={PAY_METHOD_LABELS[order.payMethod].vi} />
        )
    }
];

function BuyerFilter({ buyerId, onClear }: { buyerId: string; onClear: () => void }): ReactElement {
    const buyer = useApiQuery(adminRoutes.getUser, { params: { id: buyerId } }).data;
    return (
        <Button size="xs" variant="light" title="Bỏ lọc theo khách" rightSection={<IoClose />} onClick={onClear}>
            {buyer ? `Khách: ${buyer.displayName}` : 'Một khách hàng'}
        </Button>
    );
}

export default function OrdersPage(): ReactElement {
    const table = useTableState(orderRoutes.listAdminOrders);
    useDataChanged('queues', [orderRoutes.listAdminOrders]);
    const { buyerId } = table.filters;
    return (
        <>
            <PageHeader
                breadcrumbs={[{ label: 'Cần xử lý' }]}
                title="Đơn hàng"
                actions={
                    <SegmentedFilter label="Nhóm đơn" options={QUEUE_OPTIONS} {...table.getFilterProps('queue')} />
                }
            />
            <PagedTable
                table={table}
                columns={COLUMNS}
                getRowLink={(order) => `/orders/${order.id}`}
                filters={
                    <>
                        <OrderFilters table={table} />
                        <SelectFilter
                            label="Trạng thái"
                            width={165}
                            options={createOptions(ORDER_STATUS_LABELS)}
                            {...table.getFilterProps('status')}
                        />
                        <DateRangeFilter label="Ngày đặt" {...table.getDateRangeProps('from', 'to')} />
                        {buyerId && (
                            <BuyerFilter buyerId={buyerId} onClear={() => table.setFilters({ buyerId: null })} />
                        )}
                    </>
                }
                empty={{
                    icon: IoReceiptOutline,
                    title: 'Chưa có đơn hàng nào',
                    description: 'Đơn của mọi cửa hàng sẽ hiện ở đây ngay khi khách đặt.'
                }}
            />
        </>
    );
}
