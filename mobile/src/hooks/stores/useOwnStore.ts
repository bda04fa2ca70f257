import { authRoutes, storeRoutes, type RouteResponse } from '@kho-zin/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from '../useApiQuery';

/** The queries that a change to the user's own store or membership makes stale. */
export const OWN_STORE_ROUTES = [
    storeRoutes.getOwnStore,
    storeRoutes.getStorefront,
    storeRoutes.listStores,
    authRoutes.getCurrentUser
];

export function useOwnStore(): UseQueryResult<RouteResponse<typeof storeRoutes.getOwnStore>> {
    return useApiQuery(storeRoutes.getOwnStore, {});
}
