import type { RouteDefinition } from '@kho-zin/contract';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { getRouteKey } from '../utils/queryKeys';

/** Returns a function that marks every query of the given routes stale and refetches those on screen. */
export function useInvalidateRoutes(): (routes: RouteDefinition[]) => void {
    const queryClient = useQueryClient();
    return useCallback(
        (routes) => {
            for (const route of routes) {
                const filters = { queryKey: getRouteKey(route) };
                // Invalidation alone would reuse a first fetch in flight, whose reply may predate the change.
                void queryClient.cancelQueries(filters).then(() => queryClient.invalidateQueries(filters));
            }
        },
        [queryClient]
    );
}
