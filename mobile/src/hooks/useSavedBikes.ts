import { vehicleRoutes, type SavedBike } from '@kho-zin/contract';
import { useGuestBikesStore } from '../stores/guestBikesStore';
import { useApiQuery } from './useApiQuery';
import { useCurrentUser } from './useCurrentUser';

interface SavedBikesQuery {
    data: SavedBike[] | undefined;
    error: Error | null;
    refetch: () => Promise<unknown>;
}

/** Returns the account's bikes, or a guest's local ones, in the shape that `QueryView` reads. */
export function useSavedBikes(): SavedBikesQuery {
    const user = useCurrentUser();
    const guestBikes = useGuestBikesStore((state) => state.bikes);
    const query = useApiQuery(vehicleRoutes.listSavedBikes, {}, { persist: true });
    return { ...query, data: user ? query.data?.items : guestBikes };
}

export function usePrimaryBike(): SavedBike | null {
    return useSavedBikes().data?.find((bike) => bike.isPrimary) ?? null;
}

export function useSavedModelCodes(): string[] {
    return useSavedBikes().data?.map((bike) => bike.model.code) ?? [];
}
