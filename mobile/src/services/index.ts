import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import type { Gateways } from '../gateways';
import { ApiClient } from './api/ApiClient';
import { createHttpTransport } from './api/httpTransport';
import { AccountCache } from './cache/AccountCache';
import { RealtimeClient } from './realtime/RealtimeClient';
import { SessionService } from './session/SessionService';

export interface AppConfig {
    /** The server's origin, without a trailing slash. */
    apiUrl: string;
    appVersion: string;
}

export interface AppDependencies {
    config: AppConfig;
    gateways: Gateways;
}

export interface AppServices extends AppDependencies {
    api: ApiClient;
    cache: AccountCache;
    realtime: RealtimeClient;
    session: SessionService;
}

export function createServices({ config, gateways }: AppDependencies): AppServices {
    const transport = createHttpTransport(config.apiUrl, gateways);
    const cache = new AccountCache(config.appVersion);
    const session = new SessionService(transport, cache, gateways);
    const api = new ApiClient(transport, session, gateways.files);
    return { config, gateways, api, cache, session, realtime: new RealtimeClient(session, gateways) };
}

/** Opens the socket and feeds connectivity and app focus to react-query. Returns the function that stops them. */
export function startServices({ gateways, realtime }: AppServices): () => void {
    const unsubscribeFromNetwork = gateways.network.subscribe((isReachable) => onlineManager.setOnline(isReachable));
    const appStateSubscription = AppState.addEventListener('change', (status) => {
        focusManager.setFocused(status === 'active');
        // iOS reports no network change that happened in the background.
        if (status === 'active') gateways.network.checkReachability();
    });
    const stopRealtime = realtime.start();

    return () => {
        stopRealtime();
        appStateSubscription.remove();
        unsubscribeFromNetwork();
    };
}
