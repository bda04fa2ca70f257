import { useEffect } from 'react';
import { useServices } from '../contexts/ServicesContext';
import { useSessionStore } from '../stores/sessionStore';
import { navigationRef } from './navigationRef';
import { isSignInFlowOpen, openSignInFlow, takeGatedAction } from './signInFlow';

/** Opens the sign-in flow when the session expires, and acts on its outcome, whether a button or a gesture closed it. */
export function useSignInFlowLifecycle(): void {
    const { session } = useServices();
    const isExpired = useSessionStore((state) => state.isExpired);

    useEffect(() => {
        let wasOpen = isSignInFlowOpen();
        return navigationRef.addListener('state', () => {
            const hasClosed = wasOpen && !isSignInFlowOpen();
            wasOpen = isSignInFlowOpen();
            if (!hasClosed) return;

            const gatedAction = takeGatedAction();
            const state = useSessionStore.getState();
            if (state.isExpired) void session.signOut();
            else if (state.userId !== null) gatedAction?.();
        });
    }, [session]);

    useEffect(() => {
        if (isExpired) openSignInFlow();
    }, [isExpired]);
}
