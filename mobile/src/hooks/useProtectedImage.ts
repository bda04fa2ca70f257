import { useQueries, useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { fromByteArray } from 'base64-js';
import { useServices } from '../contexts/ServicesContext';
import type { ApiClient } from '../services/api/ApiClient';

const CACHE_TIME_MS = 60_000;

function createImageQuery(api: ApiClient, url: string): UseQueryOptions<string> {
    return {
        queryKey: ['protectedImage', url],
        queryFn: async ({ signal }) => {
            const { bytes, mimeType } = await api.download(url, signal);
            return `data:${mimeType};base64,${fromByteArray(bytes)}`;
        },
        // The content of a file URL never changes, so only a failed download is repeated.
        staleTime: Infinity,
        refetchOnReconnect: true,
        gcTime: CACHE_TIME_MS
    };
}

/** Downloads the image at a server-relative `url` with the bearer token. `data` is a data URI, kept in memory only. */
export function useProtectedImage(url: string): UseQueryResult<string> {
    return useQuery(createImageQuery(useServices().api, url));
}

/** Returns one result per URL, in the order of `urls`. */
export function useProtectedImages(urls: string[]): UseQueryResult<string>[] {
    const { api } = useServices();
    return useQueries({ queries: urls.map((url) => createImageQuery(api, url)) });
}
