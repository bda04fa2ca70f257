import type {
    ClientEventName,
    ClientEventPayload,
    ClientEventResponse,
    ServerEventName,
    ServerEventPayload
} from '@kho-zin/contract';
import type { SocketGateway, SocketHandlers } from '../../src/gateways/socket';
import { ApiError, hasErrorCode } from '../../src/utils/ApiError';
import type { FakeApi } from './FakeApi';

/** Returns the acknowledgement, or throws an ApiError to refuse. `offline` and `timeout` simulate a lost one. */
type EventHandler<Name extends ClientEventName> = (
    payload: ClientEventPayload<Name>
) => ClientEventResponse<Name> | Promise<ClientEventResponse<Name>>;

/** An in-process emitter that stands in for the Socket.IO server, with the same events. */
export class FakeSocketServer implements SocketGateway {
    /** The token of each connection attempt, oldest first; null for a guest. */
    readonly attemptedTokens: (string | null)[] = [];
    private readonly clients = new Set<SocketHandlers>();
    private readonly handlers = new Map<string, (payload: never) => unknown>();
    private readonly eventLog: { name: string; payload: unknown }[] = [];

    constructor(private readonly api: FakeApi) {}

    get clientCount() {
        return this.clients.size;
    }

    /** Sets or replaces the handler of a client event. An event without a handler is refused with `not_found`. */
    handle<Name extends ClientEventName>(name: Name, handler: EventHandler<Name>) {
        this.handlers.set(name, handler);
    }

    /** Returns the payloads of the `name` events that the app sent, oldest first. */
    getEvents<Name extends ClientEventName>(name: Name) {
        return this.eventLog
            .filter((event) => event.name === name)
            .map(({ payload }) => payload as ClientEventPayload<Name>);
    }

    /** Sends a server event to every connected client. */
    emit<Name extends ServerEventName>(name: Name, payload: ServerEventPayload<Name>) {
        for (const client of this.clients) client.onEvent(name, payload);
    }

    disconnectClients() {
        const clients = [...this.clients];
        this.clients.clear();
        for (const client of clients) client.onClose();
    }

    connect(token: string | null, client: SocketHandlers) {
        let isClosed = false;
        this.attemptedTokens.push(token);
        void Promise.resolve().then(() => isClosed || this.completeHandshake(token, client));

        return {
            emit: (name: string, payload: unknown) => this.acknowledge(name, payload),
            close: () => {
                isClosed = true;
                this.clients.delete(client);
            }
        };
    }

    private completeHandshake(token: string | null, client: SocketHandlers) {
        if (!this.api.isReachable) return client.onClose();
        if (token && !this.api.usersByAccessToken.has(token)) return client.onClose('unauthenticated');
        this.clients.add(client);
        client.onConnect();
    }

    private async acknowledge(name: string, payload: unknown) {
        this.eventLog.push({ name, payload });
        try {
            const handler = this.handlers.get(name);
            if (!handler) throw new ApiError('not_found');
            return await handler(payload as never);
        } catch (error) {
            if (!(error instanceof ApiError) || hasErrorCode(error, 'offline', 'timeout')) throw error;
            return { error: { code: error.code, message: error.message, details: error.details, requestId: 'fake' } };
        }
    }
}
