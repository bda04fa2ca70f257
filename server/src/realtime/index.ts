import { randomUUID } from 'node:crypto';
import type http from 'node:http';
import type { Server } from 'socket.io';
import type { ServerContext } from '../context';
import { reportError } from '../middleware/error-report';
import { createUpgradeCheck } from '../middleware/security.middleware';
import { registerAccountRealtime } from './account.realtime';
import { registerCatalogRealtime } from './catalog.realtime';
import { registerChatRealtime } from './chat.realtime';
import { closeAtTokenExpiry, createHandshakeAuthenticator } from './handshake';
import { registerNotificationsRealtime } from './notifications.realtime';
import { registerOrdersRealtime } from './orders.realtime';
import { registerPresenceRealtime } from './presence.realtime';
import { getActorRooms } from './rooms';
import { createSocketDispatcher } from './socket-dispatcher';
import type { ClientSocket } from './socket-handler';
import { registerStockRealtime } from './stock.realtime';

const MAX_PACKET_BYTES = 128 * 1024;
const FEATURES = [
    registerAccountRealtime,
    registerCatalogRealtime,
    registerChatRealtime,
    registerNotificationsRealtime,
    registerOrdersRealtime,
    registerPresenceRealtime,
    registerStockRealtime
];

export function attachRealtime(context: ServerContext, io: Server, httpServer: http.Server): void {
    const { config, logger } = context;
    io.attach(httpServer, {
        transports: ['websocket'],
        maxHttpBufferSize: MAX_PACKET_BYTES,
        allowRequest: createUpgradeCheck(config)
    });

    const authenticateHandshake = createHandshakeAuthenticator(context);
    io.use(async (socket: ClientSocket, next) => {
        try {
            const token: unknown = socket.handshake.auth.token;
            socket.data.actor = token ? await authenticateHandshake(typeof token === 'string' ? token : '') : null;
            next();
        } catch (error) {
            const { body } = reportError(logger, error, randomUUID());
            next(Object.assign(new Error(body.error.message), { data: body.error }));
        }
    });

    const dispatchEvents = createSocketDispatcher(
        context,
        FEATURES.flatMap((registerFeature) => registerFeature(context, io))
    );
    // Prepended, so that the features' own connection listeners see the socket in its rooms.
    io.prependListener('connection', (socket: ClientSocket) => {
        if (socket.data.actor) {
            void socket.join(getActorRooms(socket.data.actor));
            closeAtTokenExpiry(context, socket);
        }
        dispatchEvents(socket);
    });
}
