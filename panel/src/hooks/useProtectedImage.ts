import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { fetchBlob } from '../services/api-client';

const CACHE_DURATION_MS = 30_000;

interface ProtectedImageState {
    objectUrl: string | undefined;
    isError: boolean;
    retry: () => void;
}

/** Loads an image that requires the access token, which an <img> element cannot send. */
export function useProtectedImage(url: string): ProtectedImageState {
    const {
        data: blob,
        isError,
        refetch
    } = useQuery({
        queryKey: ['protected-image', url],
        queryFn: ({ signal }) => fetchBlob(url, signal),
        gcTime: CACHE_DURATION_MS,
        refetchOnWindowFocus: false
    });
    const [objectUrl, setObjectUrl] = useState<string>();

    useEffect(() => {
        if (!blob) return;
        const createdUrl = URL.createObjectURL(blob);
        setObjectUrl(createdUrl);
        return () => {
            setObjectUrl(undefined);
            URL.revokeObjectURL(createdUrl);
        };
    }, [blob]);

    return { objectUrl, isError: isError && !blob, retry: () => void refetch() };
}
