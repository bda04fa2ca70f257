import { openSignInFlow } from '../navigation/signInFlow';
import { useSessionStore } from '../stores/sessionStore';

function requireSignIn(action: () => void): void {
    if (useSessionStore.getState().userId === null) openSignInFlow(action);
    else action();
}

/**
 * Returns `requireSignIn(action)`. For a guest it opens the sign-in flow and runs `action` after the flow has closed
 * on the same screen. `action` keeps its closure, so any user or price that it captured is the guest's.
 */
export function useRequireSignIn(): (action: () => void) => void {
    return requireSignIn;
}
