import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useMemo, useState, type ReactNode } from 'react';
import { ErrorBoundary } from '../components/layout/ErrorBoundary';
import { useCurrentUserQuery } from '../hooks/useCurrentUser';
import { useReportError } from '../hooks/useReportError';
import { useTheme } from '../hooks/useTheme';
import { useSessionStore } from '../stores/sessionStore';
import { AREAS } from './areas';
import { linking } from './linking';
import { navigationRef, TABS_ROUTE_NAME } from './navigationRef';
import { SCREENS } from './registry';
import { NativeStack, renderStackScreen, SCREEN_OPTIONS } from './stackScreens';
import { handleTabNavigation } from './tabNavigation';
import { TabNavigator } from './TabNavigator';
import { useSignInFlowLifecycle } from './useSignInFlowLifecycle';

const BACKGROUND_HOOKS = AREAS.flatMap((area) => area.useBackgroundSync ?? []);

function HookHost({ useHook }: { useHook: () => void }): null {
    useHook();
    return null;
}

/** Mounted once navigation is ready, so that its hooks may navigate at once. */
function BackgroundTasks(): ReactNode {
    const signOutCount = useSessionStore((state) => state.signOutCount);
    const reportError = useReportError();
    useSignInFlowLifecycle();

    return BACKGROUND_HOOKS.map((useHook, index) => (
        <ErrorBoundary key={`${signOutCount}:${index}`} onError={reportError} renderFallback={() => null}>
            <HookHost useHook={useHook} />
        </ErrorBoundary>
    ));
}

function useNavigationTheme(): Theme {
    const { isDark, colors } = useTheme();
    return useMemo(
        () => ({ ...DefaultTheme, dark: isDark, colors: { ...DefaultTheme.colors, background: colors.page } }),
        [colors, isDark]
    );
}

/** The user's memberships decide which tabs exist, so the first render waits for the user, normally read from disk. */
function useIsUserResolved(): boolean {
    const { isLoading } = useCurrentUserQuery();
    const isExpired = useSessionStore((state) => state.isExpired);
    const [isResolved, setIsResolved] = useState(false);
    if (!isResolved && (!isLoading || isExpired)) setIsResolved(true);
    return isResolved;
}

export function AppNavigation(): ReactNode {
    const theme = useNavigationTheme();
    const isUserResolved = useIsUserResolved();
    const [isReady, setIsReady] = useState(false);
    if (!isUserResolved) return null;

    function handleReady(): void {
        setIsReady(true);
        hideSplashScreen();
    }

    return (
        <NavigationContainer
            ref={navigationRef}
            theme={theme}
            linking={linking}
            documentTitle={{ enabled: false }}
            onReady={handleReady}
            onUnhandledAction={handleTabNavigation}
        >
            <NativeStack.Navigator screenOptions={SCREEN_OPTIONS}>
                <NativeStack.Screen name={TABS_ROUTE_NAME} component={TabNavigator} />
                {SCREENS.map(renderStackScreen)}
            </NativeStack.Navigator>
            {isReady && <BackgroundTasks />}
        </NavigationContainer>
    );
}
