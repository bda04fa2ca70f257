import {
    catalogRoutes,
    MAX_SAVED_BIKES,
    removeBike,
    upsertBike,
    vehicleRoutes,
    type IdentifiedBikeInput,
    type Page,
    type SavedBike
} from '@kho-zin/contract';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useGuestBikesStore } from '../stores/guestBikesStore';
import { ApiError } from '../utils/ApiError';
import { getQueryKey } from '../utils/queryKeys';
import { useApiMutation } from './useApiMutation';
import { useCurrentUser } from './useCurrentUser';
import { useIsOnline } from './useIsOnline';

function toBikeInput({ model, ...bike }: SavedBike): IdentifiedBikeInput {
    return { ...bike, modelCode: model.code };
}

/** The reply shows at once; the refetch also updates the copy on disk. */
function useListUpdateOptions() {
    const queryClient = useQueryClient();
    return {
        invalidates: [vehicleRoutes.listSavedBikes, catalogRoutes.getHome],
        onSuccess: (reply: Page<SavedBike>) =>
            queryClient.setQueryData(getQueryKey(vehicleRoutes.listSavedBikes, {}), reply)
    };
}

interface BikeActions {
    saveBike: (bike: SavedBike) => Promise<void>;
    deleteBike: (bikeId: string) => Promise<void>;
}

/** Both actions reject with an ApiError, which the caller shows. */
export function useBikeActions(): BikeActions {
    const isGuest = useCurrentUser() === null;
    const options = useListUpdateOptions();
    const saveMutation = useApiMutation(vehicleRoutes.saveBike, { ...options, silentErrors: 'all' });
    const deleteMutation = useApiMutation(vehicleRoutes.deleteBike, { ...options, silentErrors: 'all' });

    if (isGuest) {
        return {
            async saveBike(bike) {
                const bikes = upsertBike(useGuestBikesStore.getState().bikes, bike);
                if (bikes.length > MAX_SAVED_BIKES) throw new ApiError('too_many_bikes', { max: MAX_SAVED_BIKES });
                useGuestBikesStore.setState({ bikes });
            },
            async deleteBike(bikeId) {
                useGuestBikesStore.setState(({ bikes }) => ({ bikes: removeBike(bikes, bikeId) }));
            }
        };
    }
    return {
        async saveBike(bike) {
            const { id, ...body } = toBikeInput(bike);
            await saveMutation.mutateAsync({ params: { id }, body });
        },
        async deleteBike(id) {
            await deleteMutation.mutateAsync({ params: { id } });
        }
    };
}

/** Moves a guest's bikes into the account after sign-in. A failed attempt is repeated at the next start or reconnect. */
export function useGuestBikeMerge(): void {
    const isSignedIn = useCurrentUser() !== null;
    const isOnline = useIsOnline();
    const guestBikes = useGuestBikesStore((state) => state.bikes);
    const options = useListUpdateOptions();
    const { mutate: mergeBikes } = useApiMutation(vehicleRoutes.mergeGuestBikes, {
        ...options,
        onSuccess: (reply) => {
            options.onSuccess(reply);
            useGuestBikesStore.setState({ bikes: [] });
        }
    });

    useEffect(() => {
        if (isSignedIn && isOnline && guestBikes.length > 0)
            mergeBikes({ body: { bikes: guestBikes.map(toBikeInput) } });
    }, [isSignedIn, isOnline, guestBikes, mergeBikes]);
}
