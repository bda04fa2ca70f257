import type { RouteDefinition } from '@kho-zin/contract';
import { useEffect, useRef } from 'react';
import { useInvalidateRoutes } from './useInvalidateRoutes';

const BATCH_DELAY_MS = 250;

/** Returns a function that refetches `routes` shortly afterwards, once for a whole burst of socket events. */
export function useBatchedInvalidation(routes: RouteDefinition[]): () => void {
    const invalidateRoutes = useInvalidateRoutes();
    const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
    useEffect(() => () => clearTimeout(timer.current), []);

    return () => {
        timer.current ??= setTimeout(() => {
            timer.current = undefined;
            invalidateRoutes(routes);
        }, BATCH_DELAY_MS);
    };
}
