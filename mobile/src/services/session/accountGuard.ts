import { useSessionStore } from '../../stores/sessionStore';
import { ApiError } from '../../utils/ApiError';

/**
 * Returns an assertion that fails once the current account has signed out. It keeps one account's request from being
 * sent as the next account, and one account's reply out of the next account's cache.
 */
export function createAccountGuard(): () => void {
    const { signOutCount } = useSessionStore.getState();
    return () => {
        if (useSessionStore.getState().signOutCount !== signOutCount) throw new ApiError('unauthenticated');
    };
}
