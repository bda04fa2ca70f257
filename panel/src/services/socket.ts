import { serverEvents, type ServerEventName, type ServerEventPayload } from '@kho-zin/contract';
import { io } from 'socket.io-client';
import { queryClient } from './query-client';
import { getAccessToken, refreshSession, subscribeToSession } from './session';

const RECONNECT_DELAY_MS = 1000;

const socket = io({
    autoConnect: false,
    transports: ['websocket'],
    auth: (sendCredentials) => sendCredentials({ token: getAccessToken() })
});

function syncConnection(): void {
    if (!getAccessToken()) socket.disconnect();
    else if (!socket.active) socket.connect();
}

function scheduleReconnect(): void {
    setTimeout(syncConnection, RECONNECT_DELAY_MS);
}

function handleConnectError(error: Error & { data?: { code?: string } }): void {
    // Socket.IO retries transport failures itself, but not a handshake that the server refused.
    if (socket.active) return;
    if (error.data?.code !== 'unauthenticated') return scheduleReconnect();
    // A successful refresh notifies `syncConnection`.
    setTimeout(() => refreshSession().catch(scheduleReconnect), RECONNECT_DELAY_MS);
}

/** Keeps the socket connected for as long as an admin is signed in. */
export function bindSocketToSession(): void {
    subscribeToSession(syncConnection);
    // The panel refetches on `data.changed`, and a socket without a list would receive every stock update.
    socket.on('connect', () => socket.emit('stock.watch', { skus: [] }));
    socket.on('connect_error', handleConnectError);
    socket.on('disconnect', (reason) => {
        // Events emitted while disconnected are lost, so all data is refetched.
        socket.once('connect', () => void queryClient.invalidateQueries());
        if (reason === 'io server disconnect') scheduleReconnect();
    });
}

export function isSocketConnected(): boolean {
    return socket.connected;
}

export function subscribeToConnection(listener: () => void): () => void {
    socket.on('connect', listener).on('disconnect', listener);
    return () => void socket.off('connect', listener).off('disconnect', listener);
}

export function subscribeToServerEvent<Name extends ServerEventName>(
    name: Name,
    handler: (payload: ServerEventPayload<Name>) => void
): () => void {
    const handlePayload = (payload: unknown): void =>
        handler(serverEvents[name].parse(payload) as ServerEventPayload<Name>);
    socket.on<string>(name, handlePayload);
    return () => void socket.off<string>(name, handlePayload);
}
