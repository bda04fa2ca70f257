import { orderRoutes, type RouteDefinition } from '@kho-zin/contract';
import { useApiMutation } from '../../hooks';

const ORDER_ROUTES = [
    orderRoutes.getOrder,
    orderRoutes.getHandover,
    orderRoutes.listAdminOrders,
    orderRoutes.getAdminOrderCounts
];

/** A mutation that refetches everything that shows an order. */
export function useOrderMutation<Route extends RouteDefinition>(
    route: Route,
    successMessage: string,
    onSuccess?: () => void
): ReturnType<typeof useApiMutation<Route>> {
    return useApiMutation(route, { invalidates: ORDER_ROUTES, successMessage, onSuccess });
}
