import { io } from 'socket.io-client';
import { REQUEST_TIMEOUT_MS } from '../constants/network';
import { ApiError } from '../utils/ApiError';

export interface SocketHandlers {
    onConnect: () => void;
    /** The connection was refused or lost. `errorCode` is the server's code for a refusal. */
    onClose: (errorCode?: string) => void;
    onEvent: (name: string, payload: unknown) => void;
}

export interface SocketConnection {
    /** Resolves to the server's acknowledgement. */
    emit: (name: string, payload: unknown) => Promise<unknown>;
    /** Closes the connection without calling any handler. */
    close: () => void;
}

export interface SocketGateway {
    /** Makes one connection attempt. `token` is null for a guest. */
    connect: (token: string | null, handlers: SocketHandlers) => SocketConnection;
}

export function createSocketIoGateway(apiUrl: string): SocketGateway {
    return {
        connect(token, { onConnect, onClose, onEvent }) {
            const socket = io(apiUrl, {
                transports: ['websocket'],
                auth: token ? { token } : {},
                timeout: REQUEST_TIMEOUT_MS,
                forceNew: true,
                // Socket.IO does not retry after a refusal or a server-side disconnect, so RealtimeClient owns all retries.
                reconnection: false
            });
            socket.on('connect', onConnect);
            socket.on('connect_error', (error: Error & { data?: { code?: string } }) => onClose(error.data?.code));
            socket.on('disconnect', () => onClose());
            socket.onAny(onEvent);

            return {
                async emit(name, payload) {
                    try {
                        return await socket.timeout(REQUEST_TIMEOUT_MS).emitWithAck(name, payload);
                    } catch {
                        throw new ApiError(socket.connected ? 'timeout' : 'offline');
                    }
                },
                close: () => void socket.off().offAny().disconnect()
            };
        }
    };
}
