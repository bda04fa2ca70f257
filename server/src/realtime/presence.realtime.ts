import { randomUUID } from 'node:crypto';
import type { Server } from 'socket.io';
import type { ServerContext } from '../context';
import { findContactedStoreIds } from '../services/chat';
import { createCoalescedTask } from './coalesced-task';
import { handleSocketEvent, type ClientSocket, type RealtimeFeature } from './socket-handler';

const ANNOUNCEMENT_DELAY_MS = 250;
const ANNOUNCEMENT_INTERVAL_MS = 10_000;
// Takes the stores of a stopped process offline.
const ANNOUNCEMENT_TIMEOUT_MS = 25_000;

function getPresenceRoom(storeId: string): string {
    return `presence:${storeId}`;
}

/** Tells every process which stores have a member connected here: after each change, and at an interval. */
function announceLocalStores({ events, logger }: ServerContext, io: Server): void {
    const processId = randomUUID();
    const storeIdsBySocket = new Map<ClientSocket, string>();
    const requestAnnouncement = createCoalescedTask(io, logger, ANNOUNCEMENT_DELAY_MS, async () =>
        events.publish({ type: 'presence.announced', processId, storeIds: [...new Set(storeIdsBySocket.values())] })
    );
    io.on('connection', (socket: ClientSocket) => {
        const storeId = socket.data.actor?.store?.id;
        if (!storeId) return;
        storeIdsBySocket.set(socket, storeId);
        requestAnnouncement();
        socket.once('disconnect', () => {
            storeIdsBySocket.delete(socket);
            requestAnnouncement();
        });
    });
    const timer = setInterval(requestAnnouncement, ANNOUNCEMENT_INTERVAL_MS).unref();
    io.httpServer.once('close', () => clearInterval(timer));
}

/** Returns the live set of the stores that are online in any process, and emits each change to its watchers. */
function trackOnlineStores({ events }: ServerContext, io: Server): ReadonlySet<string> {
    const announcements = new Map<string, { storeIds: string[]; expiryTimer: NodeJS.Timeout }>();
    const onlineStoreIds = new Set<string>();

    function emitChanges(): void {
        const announcedIds = new Set([...announcements.values()].flatMap(({ storeIds }) => storeIds));
        for (const storeId of [...announcedIds, ...onlineStoreIds]) {
            const isOnline = announcedIds.has(storeId);
            if (isOnline === onlineStoreIds.has(storeId)) continue;
            if (isOnline) onlineStoreIds.add(storeId);
            else onlineStoreIds.delete(storeId);
            io.local.to(getPresenceRoom(storeId)).emit('presence.update', { storeId, isOnline });
        }
    }

    events.subscribe('presence.announced', ({ processId, storeIds }) => {
        clearTimeout(announcements.get(processId)?.expiryTimer);
        const expiryTimer = setTimeout(() => {
            announcements.delete(processId);
            emitChanges();
        }, ANNOUNCEMENT_TIMEOUT_MS).unref();
        announcements.set(processId, { storeIds, expiryTimer });
        emitChanges();
    });
    return onlineStoreIds;
}

export const registerPresenceRealtime: RealtimeFeature = (context, io) => {
    announceLocalStores(context, io);
    const onlineStoreIds = trackOnlineStores(context, io);
    return [
        handleSocketEvent('presence.watch', async ({ socket, actor }) => {
            const storeIds = await findContactedStoreIds(context.db, actor.userId);
            await socket.join(storeIds.map(getPresenceRoom));
            return { onlineStoreIds: storeIds.filter((storeId) => onlineStoreIds.has(storeId)) };
        })
    ];
};
