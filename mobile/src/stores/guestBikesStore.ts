import type { SavedBike } from '@kho-zin/contract';
import { createAccountStore } from './createAccountStore';

/** Bikes saved before sign-in. They stay here until the server has added them to the account. */
export const useGuestBikesStore = createAccountStore<{ bikes: SavedBike[] }>('guestBikes', () => ({ bikes: [] }));
