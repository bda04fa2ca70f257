import { authRoutes, type RouteDefinition } from '@kho-zin/contract';
import type { UseMutationResult } from '@tanstack/react-query';
import type { ApiRequest, ApiResponse } from '../../services/api/ApiClient';
import { useApiMutation, type ApiMutationOptions } from '../useApiMutation';
import { useInvalidateRoutes } from '../useInvalidateRoutes';
import { ORDER_QUERY_ROUTES } from './useOrderSync';

const AFFECTED_ROUTES = [...ORDER_QUERY_ROUTES, authRoutes.getCurrentUser];

/** Changes an order. A failure also refetches, because it can be a lost race or a lost reply. */
export function useOrderMutation<Route extends RouteDefinition>(
    route: Route,
    options: NoInfer<Omit<ApiMutationOptions<Route>, 'invalidates' | 'onError'>> = {}
): UseMutationResult<ApiResponse<Route>, Error, ApiRequest<Route>> {
    const invalidateRoutes = useInvalidateRoutes();
    return useApiMutation(route, {
        ...options,
        invalidates: AFFECTED_ROUTES,
        onError: () => invalidateRoutes(AFFECTED_ROUTES)
    });
}
