import { authRoutes, type User } from '@kho-zin/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from './useApiQuery';

export function useCurrentUserQuery(): UseQueryResult<User> {
    return useApiQuery(authRoutes.getCurrentUser, {}, { persist: true });
}

/** Returns the signed-in user, or null for a guest. */
export function useCurrentUser(): User | null {
    return useCurrentUserQuery().data ?? null;
}
