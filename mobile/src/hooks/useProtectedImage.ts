import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fromByteArray } from 'base64-js';
import { useServices } from '../contexts/ServicesContext';

const CACHE_TIME_MS = 60_000;

/** Downloads the image at a server-relative `url` with the bearer token. `data` is a data URI, kept in memory only. */
export function useProtectedImage(url: string): UseQueryResult<string> {
    const { api } = useServices();
    return useQuery({
        queryKey: ['protectedImage', url],
        queryFn: async ({ signal }) => {
            const { bytes, mimeType } = await api.download(url, signal);
            return `data:${mimeType};base64,${fromByteArray(bytes)}`;
        },
        // The content of a file URL never changes, so only a failed download is repeated.
        staleTime: Infinity,
        refetchOnReconnect: true,
        gcTime: CACHE_TIME_MS
    });
}
