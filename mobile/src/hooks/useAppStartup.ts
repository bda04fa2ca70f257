import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { FONT_SOURCES } from '../constants/theme';
import { startServices, type AppServices } from '../services';
import { usePreferencesStore } from '../stores/preferencesStore';

/** Loads fonts, preferences and the stored session, then starts the services. Returns whether the app can render. */
export function useAppStartup(services: AppServices): boolean {
    const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
    const [isRestored, setIsRestored] = useState(false);

    useEffect(() => {
        // With unreadable storage the app still starts, as a guest.
        void Promise.all([services.session.restore(), usePreferencesStore.persist.rehydrate()])
            .catch(services.gateways.crashReports.reportError)
            .then(() => setIsRestored(true));
    }, [services]);
    useEffect(() => (isRestored ? startServices(services) : undefined), [isRestored, services]);

    return isRestored && (areFontsLoaded || fontError !== null);
}
