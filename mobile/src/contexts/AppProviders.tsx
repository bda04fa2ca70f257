import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { DialogHost, ToastHost } from '../components/ui';
import { useAppStartup } from '../hooks/useAppStartup';
import { useColorSchemePreference } from '../hooks/useColorSchemePreference';
import { i18n } from '../i18n';
import type { AppServices } from '../services';
import { ServicesContext } from './ServicesContext';
import { ThemeProvider } from './ThemeContext';

/** Renders `children` inside every provider, once startup has finished. The splash screen covers the wait. */
export function AppProviders({ services, children }: { services: AppServices; children: ReactNode }): ReactNode {
    const isStarted = useAppStartup(services);
    const colorScheme = useColorSchemePreference(services.gateways.system);
    if (!isStarted) return null;

    return (
        <GestureHandlerRootView>
            <ServicesContext value={services}>
                <QueryClientProvider client={services.cache.queryClient}>
                    <I18nextProvider i18n={i18n}>
                        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                            <KeyboardProvider>
                                <ThemeProvider colorScheme={colorScheme}>
                                    {children}
                                    <DialogHost />
                                    <ToastHost />
                                </ThemeProvider>
                            </KeyboardProvider>
                        </SafeAreaProvider>
                    </I18nextProvider>
                </QueryClientProvider>
            </ServicesContext>
        </GestureHandlerRootView>
    );
}
