import type { AuthSession } from '@kho-zin/contract';
import { useServices } from '../contexts/ServicesContext';
import { closeSignInFlow } from '../navigation/signInFlow';

interface SignInControls {
    deviceName: string | undefined;
    /** Stores the session that the server returned and leaves the sign-in screens. */
    completeSignIn: (authSession: AuthSession, options?: { isNewAccount: boolean }) => Promise<void>;
}

export function useSignIn(): SignInControls {
    const { session, gateways } = useServices();
    return {
        deviceName: gateways.system.deviceName,
        async completeSignIn(authSession, options) {
            await session.signIn(authSession);
            closeSignInFlow(options);
        }
    };
}
