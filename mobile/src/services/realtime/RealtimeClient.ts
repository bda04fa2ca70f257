import {
    clientEvents,
    serverEvents,
    type ClientEventName,
    type ClientEventPayload,
    type ClientEventResponse,
    type ServerEventDefinitions,
    type ServerEventName,
    type ServerEventPayload
} from '@kho-zin/contract';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { REQUEST_TIMEOUT_MS } from '../../constants/network';
import type { Gateways } from '../../gateways';
import type { SocketConnection } from '../../gateways/socket';
import { useSessionStore } from '../../stores/sessionStore';
import { ApiError } from '../../utils/ApiError';
import { parseErrorReply, parseReply } from '../api/parseReply';
import { reportReachability } from '../connectivity';
import { createAccountGuard } from '../session/accountGuard';
import type { SessionService } from '../session/SessionService';

const MIN_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 30_000;

/** Exponential backoff with jitter, so that phones do not return together after a server restart. */
function getRetryDelay(failureCount: number): number {
    return Math.min(MIN_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS) * (0.5 + Math.random() / 2);
}

/** Keeps one socket connected as the current account, and validates what passes through it. */
export class RealtimeClient {
    private connection: SocketConnection | null = null;
    private isConnected = false;
    private failureCount = 0;
    private retryTimer: ReturnType<typeof setTimeout> | undefined;
    private readonly connectListeners = new Set<(connection: SocketConnection) => void>();
    private readonly eventListeners = new Set<(name: string, payload: unknown) => void>();

    constructor(
        private readonly session: SessionService,
        private readonly gateways: Gateways
    ) {}

    /** Connects, and stays connected until the returned function is called. */
    start(): () => void {
        const skipRetryDelay = (isAvailable: boolean): void => {
            if (isAvailable && !this.connection) this.connect();
        };
        const subscriptions = [
            onlineManager.subscribe(skipRetryDelay),
            focusManager.subscribe(skipRetryDelay),
            useSessionStore.subscribe(() => this.connect())
        ];
        this.connect();

        return () => {
            for (const unsubscribe of subscriptions) unsubscribe();
            this.disconnect();
        };
    }

    onConnect(listener: (connection: SocketConnection) => void): () => void {
        this.connectListeners.add(listener);
        return () => void this.connectListeners.delete(listener);
    }

    onEvent<Name extends ServerEventName>(
        name: Name,
        handler: (payload: ServerEventPayload<Name>) => void
    ): () => void {
        const listener = (eventName: string, payload: unknown): void => {
            if (eventName === name) handler(payload as ServerEventPayload<Name>);
        };
        this.eventListeners.add(listener);
        return () => void this.eventListeners.delete(listener);
    }

    /** Resolves to the validated acknowledgement, or rejects with an ApiError. Waits for a reconnect in progress. */
    readonly emit = async <Name extends ClientEventName>(
        name: Name,
        payload: ClientEventPayload<Name>
    ): Promise<ClientEventResponse<Name>> => {
        const assertSameAccount = createAccountGuard();
        const connection = await this.waitForConnection();
        assertSameAccount();

        const reply = await connection.emit(name, payload);
        const error = parseErrorReply(reply);
        if (error) throw error;
        return parseReply<unknown>(clientEvents[name].response, reply) as ClientEventResponse<Name>;
    };

    private async waitForConnection(): Promise<SocketConnection> {
        if (this.connection && this.isConnected) return this.connection;
        if (!onlineManager.isOnline()) throw new ApiError('offline');

        return new Promise((resolve, reject) => {
            const timer = setTimeout(() => {
                unsubscribe();
                reject(new ApiError('timeout'));
            }, REQUEST_TIMEOUT_MS);
            const unsubscribe = this.onConnect((connection) => {
                clearTimeout(timer);
                unsubscribe();
                resolve(connection);
            });
        });
    }

    private connect(): void {
        this.disconnect();
        const token = this.session.getAccessToken();
        const connection = this.gateways.socket.connect(token, {
            onConnect: () => this.handleConnect(connection),
            onClose: (errorCode) => void this.scheduleRetry(errorCode === 'unauthenticated' ? token : null),
            onEvent: (name, payload) => this.dispatchEvent(name, payload)
        });
        this.connection = connection;
    }

    private disconnect(): void {
        clearTimeout(this.retryTimer);
        this.connection?.close();
        this.connection = null;
        this.isConnected = false;
    }

    private handleConnect(connection: SocketConnection): void {
        this.isConnected = true;
        this.failureCount = 0;
        reportReachability(this.gateways.network, true);
        for (const listener of [...this.connectListeners]) listener(connection);
    }

    private async scheduleRetry(rejectedToken: string | null): Promise<void> {
        const closedConnection = this.connection;
        this.isConnected = false;
        reportReachability(this.gateways.network, rejectedToken !== null);
        // If the renewal fails, the next attempt is refused too and repeats it.
        if (rejectedToken) await this.session.renewAccessToken(rejectedToken).catch(() => undefined);
        if (this.connection !== closedConnection) return;

        this.disconnect();
        this.retryTimer = setTimeout(() => this.connect(), getRetryDelay(this.failureCount));
        this.failureCount += 1;
    }

    /** Drops unknown and malformed events, which a newer server may send. */
    private dispatchEvent(name: string, payload: unknown): void {
        const schemas: ServerEventDefinitions = serverEvents;
        const result = schemas[name]?.safeParse(payload);
        if (!result?.success) return;
        for (const listener of [...this.eventListeners]) listener(name, result.data);
    }
}
