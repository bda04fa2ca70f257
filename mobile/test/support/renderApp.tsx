import type { Language, User } from '@kho-zin/contract';
import { NavigationContainer } from '@react-navigation/native';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import type { ComponentType, ReactElement, ReactNode } from 'react';
import { Linking } from 'react-native';
import { AppProviders } from '../../src/contexts/AppProviders';
import { createApp } from '../../src/createApp';
import { navigationRef } from '../../src/navigation/navigationRef';
import { createServices, type AppDependencies } from '../../src/services';
import { saveTokens } from '../../src/services/session/tokenStorage';
import { usePreferencesStore } from '../../src/stores/preferencesStore';
import { readDisk, resetProcessState } from './deviceState';
import { createFakeGateways, TEST_CONFIG } from './fakeGateways';
import { createFakeServer, type FakeServer } from './fakeServer';
import { issueSession } from './users';

interface RenderOptions {
    /** Starts signed in as this user. The stand-in serves the same object, so a test can change it later. */
    user?: User;
    /** The deep link that launches the app, without the scheme. */
    path?: string;
    language?: Language;
    /** Runs before the first render, to add or replace handlers. */
    prepare?: (server: FakeServer) => void;
}

async function launchApp(mount: (dependencies: AppDependencies) => void, options: RenderOptions) {
    const { user, path, language = 'vi', prepare } = options;
    const server = createFakeServer();
    const gateways = createFakeGateways(server);

    async function startProcess(linkPath: string | undefined) {
        jest.mocked(Linking.getInitialURL).mockResolvedValue(linkPath ? `khozin://${linkPath}` : null);
        mount({ config: TEST_CONFIG, gateways });
        await waitFor(() => expect(navigationRef.current).not.toBeNull());
        await act(async () => undefined);
    }

    await resetProcessState();
    usePreferencesStore.setState({ language });
    if (user) {
        server.api.users.push(user);
        const { accessToken, refreshToken } = issueSession(server.api, user);
        await saveTokens(gateways.secureStorage, { userId: user.id, accessToken, refreshToken });
    }
    prepare?.(server);
    await startProcess(path);

    return {
        ...server,
        gateways,
        /** Makes the server reachable or unreachable, and lets the app notice. */
        setOnline: (isOnline: boolean) =>
            act(async () => {
                server.api.isReachable = isOnline;
                if (!isOnline) server.socket.disconnectClients();
                gateways.network.checkReachability();
            }),
        /** Kills the app and launches it again with only what it had stored. */
        async restart(linkPath?: string) {
            screen.unmount();
            await resetProcessState(await readDisk());
            await startProcess(linkPath);
        }
    };
}

/** Renders the whole app, on a fresh install, against the in-memory stand-ins. */
export function renderApp(options: RenderOptions = {}) {
    return launchApp((dependencies) => {
        const App = createApp(dependencies);
        render(<App />);
    }, options);
}

/** Renders one element inside the app's providers, without the app's screens. */
export function renderWithServices(element: ReactElement, options: RenderOptions = {}) {
    return launchApp((dependencies) => {
        const services = createServices(dependencies);
        const Providers: ComponentType<{ children: ReactNode }> = ({ children }) => (
            <AppProviders services={services}>
                <NavigationContainer ref={navigationRef}>{children}</NavigationContainer>
            </AppProviders>
        );
        render(element, { wrapper: Providers });
    }, options);
}
