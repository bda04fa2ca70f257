import { formatDateTime, formatMoney, getSettlingAmount, orderRoutes, type OrderSummary } from '@kho-zin/contract';
import { Button, Text } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { IoImageOutline, IoWalletOutline } from 'react-icons/io5';
import { PagedTable, PageHeader, TextCell, type TableColumn } from '../../components';
import { useDataChanged, useTableState } from '../../hooks';
import { ORDER_IDENTITY_COLUMNS } from './order-columns';
import { OrderFilters } from './OrderFilters';
import { ProofReviewModal, type ProofReview } from './ProofReviewModal';

const COLUMNS: TableColumn<OrderSummary>[] = [
    ...ORDER_IDENTITY_COLUMNS,
    {
        accessor: 'due',
        title: 'Cần thu',
        textAlign: 'right',
        noWrap: true,
        render: (order) => (
            <TextCell
                title={formatMoney(getSettlingAmount('record_transfer', order))}
                subtitle={order.status === 'cancelled' && 'Đơn đã hủy'}
            />
        )
    },
    {
        accessor: 'waitingProof',
        title: 'Khách báo đã chuyển',
        textAlign: 'right',
        noWrap: true,
        render: ({ waitingProof: proof, due }) =>
            proof && (
                <TextCell
                    title={
                        <Text span inherit c={proof.amount === due ? 'green' : 'amber'}>
                            {formatMoney(proof.amount)}
                        </Text>
                    }
                    subtitle={formatDateTime(proof.createdAt)}
                />
            )
    }
];

export default function ProofQueuePage(): ReactElement {
    const table = useTableState(orderRoutes.listAdminOrders, {
        fixedQuery: { queue: 'proofsToReview' },
        defaults: { direction: 'asc' }
    });
    const [review, setReview] = useState<ProofReview | null>(null);
    useDataChanged('queues', [orderRoutes.listAdminOrders, orderRoutes.getOrder]);
    const reviewColumn: TableColumn<OrderSummary> = {
        accessor: 'id',
        textAlign: 'right',
        render: ({ waitingProof: proof, ...order }) =>
            proof && (
                <Button
                    size="xs"
                    variant="light"
                    leftSection={<IoImageOutline />}
                    onClick={() => setReview({ order, proof })}
                >
                    Xem và duyệt
                </Button>
            )
    };
    return (
        <>
            <PageHeader
                breadcrumbs={[{ label: 'Cần xử lý' }]}
                title="Duyệt thanh toán"
                description="Tiền về tài khoản của cửa hàng. Hãy xác nhận với cửa hàng trước khi duyệt thay họ."
            />
            <PagedTable
                table={table}
                columns={[...COLUMNS, reviewColumn]}
                getRowLink={(order) => `/orders/${order.id}`}
                filters={<OrderFilters table={table} />}
                empty={{
                    icon: IoWalletOutline,
                    title: 'Không có ảnh nào chờ duyệt',
                    description: 'Ảnh chuyển khoản sẽ hiện ở đây ngay khi khách gửi.'
                }}
            />
            {review && <ProofReviewModal {...review} onClose={() => setReview(null)} />}
        </>
    );
}
