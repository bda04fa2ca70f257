import type { RouteDefinition } from '@kho-zin/contract';
import { QueryClient, type QueryKey } from '@tanstack/react-query';
import { isTransientError } from './api-error';

const MAX_RETRY_COUNT = 2;

export function shouldRetry(failureCount: number, error: unknown): boolean {
    return failureCount < MAX_RETRY_COUNT && isTransientError(error);
}

// `networkMode: 'always'` makes an offline request fail visibly instead of pausing.
export const queryClient = new QueryClient({
    defaultOptions: {
        queries: { networkMode: 'always', retry: shouldRetry },
        mutations: { networkMode: 'always' }
    }
});

/** The key prefix shared by all queries of `route`. */
export function getRouteKey(route: RouteDefinition): QueryKey {
    return [route.method, route.path];
}

export async function invalidateRoutes(routes: readonly RouteDefinition[]): Promise<void> {
    await Promise.all(routes.map((route) => queryClient.invalidateQueries({ queryKey: getRouteKey(route) })));
}
