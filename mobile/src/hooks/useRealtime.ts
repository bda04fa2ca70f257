import type { ServerEventName, ServerEventPayload } from '@kho-zin/contract';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../contexts/ServicesContext';
import type { RealtimeClient } from '../services/realtime/RealtimeClient';

/** Calls the latest `handler` with the validated payload of each `name` event while the component is mounted. */
export function useServerEvent<Name extends ServerEventName>(
    name: Name,
    handler: (payload: ServerEventPayload<Name>) => void
): void {
    const { realtime } = useServices();
    const handleEvent = useEffectEvent(handler);
    useEffect(() => realtime.onEvent(name, (payload) => handleEvent(payload)), [name, realtime]);
}

/**
 * Calls `handler` whenever the socket connects while the component is mounted, also after a change of account.
 * Events sent while it was disconnected are lost, and a new socket has no subscriptions.
 */
export function useReconnect(handler: () => void): void {
    const { realtime } = useServices();
    const handleConnect = useEffectEvent(handler);
    useEffect(() => realtime.onConnect(() => handleConnect()), [realtime]);
}

/** Returns `emit(name, payload)`, which resolves to the acknowledgement or rejects with an ApiError. */
export function useEmitEvent(): RealtimeClient['emit'] {
    return useServices().realtime.emit;
}
