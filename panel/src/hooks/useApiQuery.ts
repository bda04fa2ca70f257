import type { RouteDefinition, RouteResponse } from '@kho-zin/contract';
import {
    keepPreviousData,
    skipToken,
    useQuery,
    type UseQueryOptions,
    type UseQueryResult
} from '@tanstack/react-query';
import { callApi } from '../services/api-client';
import type { ApiRequest } from '../services/http-client';
import { getRouteKey } from '../services/query-client';

interface ApiQueryOptions<Data> extends Pick<
    UseQueryOptions<Data>,
    'refetchInterval' | 'refetchOnWindowFocus' | 'staleTime'
> {
    /** Keeps the previous response on screen while a changed request loads. */
    keepsPreviousData?: boolean;
}

/** Fetches `route`. A null `request` disables the query. */
export function useApiQuery<Route extends RouteDefinition>(
    route: Route,
    request: ApiRequest<Route> | null,
    { keepsPreviousData, ...queryOptions }: ApiQueryOptions<RouteResponse<Route>> = {}
): UseQueryResult<RouteResponse<Route>> {
    return useQuery<RouteResponse<Route>>({
        queryKey: [...getRouteKey(route), request],
        queryFn: request === null ? skipToken : ({ signal }) => callApi(route, request, { signal }),
        placeholderData: keepsPreviousData ? keepPreviousData : undefined,
        ...queryOptions
    });
}
