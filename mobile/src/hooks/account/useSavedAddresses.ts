import { accountRoutes, type Page, type SavedAddress } from '@kho-zin/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from '../useApiQuery';

/** The default address is the first item. */
export function useSavedAddresses(): UseQueryResult<Page<SavedAddress>> {
    return useApiQuery(accountRoutes.listAddresses, {}, { persist: true });
}
