import type { DataTopic, RouteDefinition, RouteResponse, ServerEventName, ServerEventPayload } from '@kho-zin/contract';
import { useNetwork, useThrottledCallback } from '@mantine/hooks';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import type { ApiRequest } from '../services/http-client';
import { invalidateRoutes } from '../services/query-client';
import { isSocketConnected, subscribeToConnection, subscribeToServerEvent } from '../services/socket';
import { useApiQuery } from './useApiQuery';

const REFETCH_THROTTLE_MS = 1000;

function useServerEvent<Name extends ServerEventName>(
    name: Name,
    handler: (payload: ServerEventPayload<Name>) => void
): void {
    const handleEvent = useEffectEvent(handler);
    useEffect(() => subscribeToServerEvent(name, (payload) => handleEvent(payload)), [name]);
}

/** Refetches `routes` when the server reports a change of `topic`, at most once per REFETCH_THROTTLE_MS. */
export function useDataChanged(topic: DataTopic, routes: readonly RouteDefinition[]): void {
    const refetchRoutes = useThrottledCallback(() => invalidateRoutes(routes), REFETCH_THROTTLE_MS);
    useServerEvent('data.changed', (event) => {
        if (event.topic === topic) refetchRoutes();
    });
}

/** Returns the live response of a count route that takes no parameters; undefined until it has loaded. */
export function useQueueCounts<Route extends RouteDefinition>(route: Route): RouteResponse<Route> | undefined {
    useDataChanged('queues', [route]);
    return useApiQuery(route, {} as ApiRequest<Route>).data;
}

export function useIsOnline(): boolean {
    const isConnected = useSyncExternalStore(subscribeToConnection, isSocketConnected);
    return useNetwork().online && isConnected;
}
