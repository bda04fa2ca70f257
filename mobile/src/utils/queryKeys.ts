import type { RouteDefinition } from '@kho-zin/contract';
import type { QueryKey } from '@tanstack/react-query';
import type { ApiRequest } from '../services/api/ApiClient';

/** Returns the prefix of the keys of all queries of `route`, paged or not. */
export function getRouteKey(route: RouteDefinition): QueryKey {
    return [route.method, route.path];
}

/** Returns the key of `useApiQuery(route, request)`. */
export function getQueryKey<Route extends RouteDefinition>(route: Route, request: ApiRequest<Route>): QueryKey {
    return [...getRouteKey(route), request];
}

/** Returns the key of `usePagedQuery(route, request)`, whose cached value is react-query's `InfiniteData`. */
export function getPagedQueryKey<Route extends RouteDefinition>(route: Route, request: ApiRequest<Route>): QueryKey {
    return [...getQueryKey(route, request), 'paged'];
}
