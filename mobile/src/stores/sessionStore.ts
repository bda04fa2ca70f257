import { create } from 'zustand';

interface SessionState {
    /** The account that owns the cache and the account stores; null for a guest. */
    userId: string | null;
    /** The server refused the refresh token. The account's data stays until the user signs in again or declines to. */
    isExpired: boolean;
    /** Increments whenever an account's data is wiped. Work that began under an earlier value must be discarded. */
    signOutCount: number;
}

/** Written only by SessionService. */
export const useSessionStore = create<SessionState>()(() => ({ userId: null, isExpired: false, signOutCount: 0 }));
