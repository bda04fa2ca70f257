import { orderRoutes, type OrderQueueCounts } from '@kho-zin/contract';
import { useApiQuery } from '../useApiQuery';

export function useDealerOrderCounts(): OrderQueueCounts | undefined {
    return useApiQuery(orderRoutes.getDealerOrderCounts, {}).data;
}

export function useOrdersBadgeCount(): number {
    return useDealerOrderCounts()?.needsAction ?? 0;
}

/** COD is excluded, because staff cannot act on it until the carrier pays. */
export function usePaymentsBadgeCount(): number {
    const counts = useDealerOrderCounts();
    return counts ? counts.proofsToReview + counts.refundsOwed : 0;
}
