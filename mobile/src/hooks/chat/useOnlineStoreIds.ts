import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useIsOnline } from '../useIsOnline';
import { useEmitEvent, useReconnect, useServerEvent } from '../useRealtime';

const PRESENCE_KEY = ['onlineStoreIds'];

/** Returns those of the user's contacted stores that have a member online. Offline, it knows of none. */
export function useOnlineStoreIds(): string[] {
    const emit = useEmitEvent();
    const queryClient = useQueryClient();
    const {
        data = [],
        isError,
        refetch
    } = useQuery({
        queryKey: PRESENCE_KEY,
        queryFn: async () => (await emit('presence.watch', {})).onlineStoreIds,
        // Each mount subscribes again, which adds a store that was contacted since.
        staleTime: 0
    });

    useReconnect(() => void refetch());
    useServerEvent('presence.update', ({ storeId, isOnline }) =>
        queryClient.setQueryData<string[]>(PRESENCE_KEY, (storeIds = []) => {
            const otherIds = storeIds.filter((id) => id !== storeId);
            return isOnline ? [...otherIds, storeId] : otherIds;
        })
    );
    return useIsOnline() && !isError ? data : [];
}
