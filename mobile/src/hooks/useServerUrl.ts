import { useCallback } from 'react';
import { useServices } from '../contexts/ServicesContext';

/** Returns a function that makes a server-relative URL, such as a reply's `imageUrl`, absolute. */
export function useServerUrl(): (relativeUrl: string) => string {
    const { apiUrl } = useServices().config;
    return useCallback((relativeUrl) => apiUrl + relativeUrl, [apiUrl]);
}
