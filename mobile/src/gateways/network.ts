import NetInfo from '@react-native-community/netinfo';

export interface NetworkGateway {
    /** Reports whether the server is reachable, whenever that is determined. Returns the unsubscribe function. */
    subscribe: (listener: (isReachable: boolean) => void) => () => void;
    /** Probes the server now instead of at the next interval. */
    checkReachability: () => void;
}

export function createNetInfoGateway(apiUrl: string): NetworkGateway {
    NetInfo.configure({
        reachabilityUrl: `${apiUrl}/health`,
        reachabilityTest: async (response) => response.ok,
        reachabilityShortTimeout: 3000,
        reachabilityRequestTimeout: 10_000,
        // The operating system's check shows that the internet works, not that the API server answers.
        useNativeReachability: false
    });

    return {
        subscribe: (listener) =>
            NetInfo.addEventListener(({ isInternetReachable }) => {
                // Not a boolean while a probe is in flight.
                if (typeof isInternetReachable === 'boolean') listener(isInternetReachable);
            }),
        checkReachability: () => void NetInfo.refresh()
    };
}
