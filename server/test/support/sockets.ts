import { io } from 'socket.io-client';
import { waitUntil } from './wait-until';

/** Connects a socket that records every event it receives. The server's shutdown closes it. */
export async function connectSocket(server: { url: string }, user?: { getAccessToken(): string }) {
    const socket = io(server.url, {
        transports: ['websocket'],
        auth: { token: user?.getAccessToken() },
        reconnection: false,
        forceNew: true
    });
    const receivedEvents: { name: string; payload: Record<string, unknown> }[] = [];
    socket.onAny((name, payload) => receivedEvents.push({ name, payload }));
    await new Promise<void>((resolve, reject) => socket.once('connect', resolve).once('connect_error', reject));

    const getPayloads = (name: string) =>
        receivedEvents.filter((event) => event.name === name).map((event) => event.payload);
    return {
        socket,
        receivedEvents,
        getPayloads,
        /** Waits until `count` events named `name` have arrived since the connection, and returns their payloads. */
        async waitForEvents(name: string, count = 1) {
            await waitUntil(() => getPayloads(name).length >= count, `${count} ${name} event(s)`);
            return getPayloads(name);
        }
    };
}
