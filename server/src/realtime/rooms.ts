import type { ServerEventName, ServerEventPayload } from '@kho-zin/contract';
import type { Server } from 'socket.io';
import type { Audience } from '../events';
import type { Actor } from '../services/access';
import type { ClientSocket } from './socket-handler';

const ADMINS_ROOM = 'admins';

export function getSessionRoom(sessionId: string): string {
    return `session:${sessionId}`;
}

export function getAudienceRooms({ userIds = [], storeId, admins }: Audience): string[] {
    const rooms = userIds.map((userId) => `user:${userId}`);
    if (storeId) rooms.push(`store:${storeId}`);
    if (admins) rooms.push(ADMINS_ROOM);
    return rooms;
}

/** The rooms that the server grants at connection. A client cannot ask for a room. */
export function getActorRooms(actor: Actor): string[] {
    return [
        getSessionRoom(actor.sessionId),
        ...getAudienceRooms({ userIds: [actor.userId], storeId: actor.store?.id, admins: actor.isAdmin })
    ];
}

/** Emits to this process's sockets only, because every process receives the domain event that calls this. */
export function emitToAudience<Name extends ServerEventName>(
    io: Server,
    audience: Audience,
    name: Name,
    payload: ServerEventPayload<Name>
): void {
    const occupiedRooms = getAudienceRooms(audience).filter((room) => io.sockets.adapter.rooms.has(room));
    // Socket.IO treats an empty room list as "everyone".
    if (occupiedRooms.length > 0) io.local.to(occupiedRooms).emit<string>(name, payload);
}

/** Returns this process's sockets in `audience`, for an event whose payload differs by recipient. */
export function getAudienceSockets(io: Server, audience: Audience): ClientSocket[] {
    const socketIds = getAudienceRooms(audience).flatMap((room) => [...(io.sockets.adapter.rooms.get(room) ?? [])]);
    return [...new Set(socketIds)].flatMap((socketId) => io.sockets.sockets.get(socketId) ?? []);
}

export function disconnectRooms(io: Server, rooms: string[]): void {
    if (rooms.length > 0) io.local.in(rooms).disconnectSockets();
}
