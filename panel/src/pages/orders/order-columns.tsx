import { formatDateTime, type OrderSummary } from '@kho-zin/contract';
import { TextCell, type TableColumn } from '../../components';

export const ERASED_BUYER_NAME = 'Tài khoản đã xóa';

/** The leading columns of every table of orders. */
export const ORDER_IDENTITY_COLUMNS: TableColumn<OrderSummary>[] = [
    {
        accessor: 'createdAt',
        title: 'Đơn hàng',
        sortable: true,
        noWrap: true,
        render: (order) => (
            <TextCell title={order.code} subtitle={formatDateTime(order.createdAt)} to={`/orders/${order.id}`} />
        )
    },
    {
        accessor: 'buyerId',
        title: 'Khách và cửa hàng',
        render: (order) => (
            <TextCell title={order.buyer?.displayName ?? ERASED_BUYER_NAME} subtitle={order.store.name} />
        )
    }
];
