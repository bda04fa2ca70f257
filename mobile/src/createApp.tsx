import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType } from 'react';
import { AppFrame } from './components/layout/AppFrame';
import { AppProviders } from './contexts/AppProviders';
import { AppNavigation } from './navigation/AppNavigation';
import { createServices, type AppDependencies } from './services';

/** Returns the app's root component, which reaches the server and the device only through `dependencies`. */
export function createApp(dependencies: AppDependencies): ComponentType {
    const services = createServices(dependencies);
    void preventAutoHideAsync();

    return function App() {
        return (
            <AppProviders services={services}>
                <AppFrame>
                    <AppNavigation />
                </AppFrame>
            </AppProviders>
        );
    };
}
