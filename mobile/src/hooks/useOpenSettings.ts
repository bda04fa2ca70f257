import { useServices } from '../contexts/ServicesContext';

/** Returns a function that opens the app's page in the system settings. */
export function useOpenSettings(): () => void {
    const { system } = useServices().gateways;
    return () => void system.openSettings();
}
