import type { RouteDefinition } from '@kho-zin/contract';
import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '../contexts/ServicesContext';
import type { ApiRequest, ApiResponse } from '../services/api/ApiClient';
import { getQueryKey } from '../utils/queryKeys';
import { useRouteQueryOptions, type RouteQueryOptions } from './useRouteQueryOptions';

type ApiQueryOptions<Data> = RouteQueryOptions &
    Pick<UseQueryOptions<Data>, 'staleTime' | 'gcTime' | 'refetchInterval' | 'refetchOnMount' | 'placeholderData'>;

/** Reads `route` through the cache. Pass `{}` as `request` for a route that takes nothing. */
export function useApiQuery<Route extends RouteDefinition>(
    route: Route,
    request: NoInfer<ApiRequest<Route>>,
    options: NoInfer<ApiQueryOptions<ApiResponse<Route>>> = {}
): UseQueryResult<ApiResponse<Route>> {
    const { api } = useServices();
    return useQuery<ApiResponse<Route>>({
        ...options,
        ...useRouteQueryOptions(route, options),
        queryKey: getQueryKey(route, request),
        queryFn: ({ signal }) => api.call(route, request, signal)
    });
}
