import { authRoutes } from '@kho-zin/contract';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useCurrentUser } from './useCurrentUser';
import { useInvalidateRoutes } from './useInvalidateRoutes';
import { useReconnect, useServerEvent } from './useRealtime';

/** Keeps the current user up to date, and refetches everything when the tier, and so every price, changes. */
export function useAccountSync(): void {
    const queryClient = useQueryClient();
    const invalidateRoutes = useInvalidateRoutes();
    const tier = useCurrentUser()?.tier;
    const previousTier = useRef(tier);

    useServerEvent('data.changed', ({ topic }) => {
        if (topic === 'account') invalidateRoutes([authRoutes.getCurrentUser]);
    });
    useReconnect(() => invalidateRoutes([authRoutes.getCurrentUser]));

    useEffect(() => {
        if (tier && previousTier.current && tier !== previousTier.current) void queryClient.invalidateQueries();
        previousTier.current = tier;
    }, [queryClient, tier]);
}
