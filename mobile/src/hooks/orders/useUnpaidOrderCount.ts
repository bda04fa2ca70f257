import { orderRoutes } from '@kho-zin/contract';
import { useApiQuery } from '../useApiQuery';

export function useUnpaidOrderCount(): number {
    return useApiQuery(orderRoutes.listOrders, { query: { limit: 1 } }).data?.actionNeededCount ?? 0;
}
