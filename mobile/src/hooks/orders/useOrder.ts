import { orderRoutes, type Order } from '@kho-zin/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from '../useApiQuery';

export function useOrder(orderId: string): UseQueryResult<Order> {
    return useApiQuery(orderRoutes.getOrder, { params: { id: orderId } }, { persist: true });
}
