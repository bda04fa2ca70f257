import { formatMoney, orderRoutes, type OrderSummary } from '@kho-zin/contract';
import { Button } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { IoSwapHorizontalOutline } from 'react-icons/io5';
import { PagedTable, TextCell, type TableColumn } from '../../components';
import { useTableState } from '../../hooks';
import { ORDER_IDENTITY_COLUMNS } from '../orders/order-columns';
import { OrderFilters } from '../orders/OrderFilters';
import { OrderStatusBadge } from '../orders/OrderStatusBadge';
import { PaymentRecordModal } from '../orders/PaymentRecordModal';

const COLUMNS: TableColumn<OrderSummary>[] = [
    ...ORDER_IDENTITY_COLUMNS,
    { accessor: 'status', title: 'Trạng thái', render: (order) => <OrderStatusBadge status={order.status} /> },
    {
        accessor: 'refundOwed',
        title: 'Cần hoàn',
        textAlign: 'right',
        noWrap: true,
        render: (order) => <TextCell title={formatMoney(order.refundOwed)} />
    }
];

export default function RefundsTab(): ReactElement {
    const table = useTableState(orderRoutes.listAdminOrders, {
        fixedQuery: { queue: 'refundsOwed' },
        defaults: { direction: 'asc' }
    });
    const [refundedOrder, setRefundedOrder] = useState<OrderSummary | null>(null);
    const actionColumn: TableColumn<OrderSummary> = {
        accessor: 'id',
        textAlign: 'right',
        render: (order) => (
            <Button size="xs" variant="light" onClick={() => setRefundedOrder(order)}>
                Ghi nhận đã hoàn
            </Button>
        )
    };
    return (
        <>
            <PagedTable
                table={table}
                columns={[...COLUMNS, actionColumn]}
                getRowLink={(order) => `/orders/${order.id}`}
                filters={<OrderFilters table={table} />}
                empty={{
                    icon: IoSwapHorizontalOutline,
                    title: 'Không có khoản nào cần hoàn',
                    description:
                        'Tiền khách trả thừa hoặc trả cho đơn đã hủy hiện ở đây cho tới khi cửa hàng hoàn xong.'
                }}
            />
            {refundedOrder && (
                <PaymentRecordModal order={refundedOrder} action="pay_refund" onClose={() => setRefundedOrder(null)} />
            )}
        </>
    );
}
