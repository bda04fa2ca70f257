import { formatDateTime, orderRoutes, STORE_NEXT_ACTION_LABELS, type Order } from '@kho-zin/contract';
import { SimpleGrid } from '@mantine/core';
import type { ReactElement } from 'react';
import { useParams } from 'react-router';
import { PageHeader, QueryView } from '../../components';
import { useApiQuery, useDataChanged } from '../../hooks';
import { BatchCard } from './BatchCard';
import { OrderActions } from './OrderActions';
import { HistoryCard, LinesCard, PartiesCard, PaymentsCard } from './OrderCards';
import { OrderStatusBadge } from './OrderStatusBadge';

function OrderDetails({ order }: { order: Order }): ReactElement {
    const { nextAction, waitingSince } = order;
    return (
        <>
            <PageHeader
                breadcrumbs={[{ label: 'Cần xử lý' }, { label: 'Đơn hàng', to: '/orders' }]}
                title={order.code}
                status={<OrderStatusBadge status={order.status} />}
                description={
                    nextAction
                        ? `Chờ cửa hàng từ ${formatDateTime(waitingSince)}: ${STORE_NEXT_ACTION_LABELS[nextAction].vi}`
                        : undefined
                }
                actions={<OrderActions order={order} />}
            />
            <SimpleGrid cols={2}>
                <PartiesCard order={order} />
                <PaymentsCard order={order} />
            </SimpleGrid>
            <LinesCard order={order} />
            {order.batches.map((batch) => (
                <BatchCard key={batch.id} order={order} batch={batch} />
            ))}
            <HistoryCard order={order} />
        </>
    );
}

export default function OrderPage(): ReactElement {
    const { id = '' } = useParams();
    const order = useApiQuery(orderRoutes.getOrder, { params: { id } });
    useDataChanged('queues', [orderRoutes.getOrder, orderRoutes.getHandover]);
    return <QueryView query={order}>{(loadedOrder) => <OrderDetails key={id} order={loadedOrder} />}</QueryView>;
}
