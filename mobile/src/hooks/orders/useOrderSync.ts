import { orderRoutes, pointsRoutes, type RouteDefinition } from '@kho-zin/contract';
import { useBatchedInvalidation } from '../useBatchedInvalidation';
import { useReconnect, useServerEvent } from '../useRealtime';

/** The queries that a change to an order can affect, for its buyer and for its store's staff. */
export const ORDER_QUERY_ROUTES: RouteDefinition[] = [
    orderRoutes.getOrder,
    orderRoutes.listOrders,
    orderRoutes.listDealerOrders,
    orderRoutes.getDealerOrderCounts,
    pointsRoutes.getPointsHistory
];

/** Mounted once. Keeps orders, their lists and the points history current. */
export function useOrderSync(): void {
    const refetchOrders = useBatchedInvalidation(ORDER_QUERY_ROUTES);
    const refetchPoints = useBatchedInvalidation([pointsRoutes.getPointsHistory]);

    useServerEvent('order.status', refetchOrders);
    useServerEvent('data.changed', ({ topic }) => {
        if (topic === 'account') refetchPoints();
    });
    useReconnect(refetchOrders);
}
