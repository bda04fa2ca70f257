import { useServices } from '../contexts/ServicesContext';
import { returnToTabs } from '../navigation/navigationRef';

/** Returns a function that ends the session, wipes the account from this device and returns to the tabs. */
export function useSignOut(): () => Promise<void> {
    const { session } = useServices();
    return async () => {
        await session.signOut();
        returnToTabs();
    };
}
