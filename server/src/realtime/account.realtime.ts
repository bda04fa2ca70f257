import { disconnectRooms, emitToAudience, getAudienceRooms, getSessionRoom } from './rooms';
import type { RealtimeFeature } from './socket-handler';

/** A disconnected client reconnects, is granted its current rooms, and refetches what it missed. */
export const registerAccountRealtime: RealtimeFeature = ({ events }, io) => {
    events.subscribe('data.changed', ({ topic, audience }) => emitToAudience(io, audience, 'data.changed', { topic }));
    events.subscribe('access.changed', ({ userIds }) => {
        emitToAudience(io, { userIds }, 'data.changed', { topic: 'account' });
        disconnectRooms(io, getAudienceRooms({ userIds }));
    });
    events.subscribe('sessions.ended', ({ sessionIds }) => disconnectRooms(io, sessionIds.map(getSessionRoom)));
    // Closing the transport, unlike a namespace disconnect, makes any Socket.IO client reconnect by itself.
    events.subscribe('events.missed', () => io.sockets.sockets.forEach((socket) => socket.conn.close()));
    return [];
};
