import { EventEmitter } from 'node:events';
import type { Logger } from 'pino';
import type { Server } from 'socket.io';
import type { DomainEvent, EventBus } from './domain-event';
import { attachPostgresAdapter } from './postgres-adapter';

const CLUSTER_EVENT_NAME = 'domain-events';
// One NOTIFY per batch instead of per event; subscribers in this process are not delayed.
const BATCH_INTERVAL_MS = 10;

export interface ClusterEventBus extends EventBus {
    close(): Promise<void>;
}

/** Creates a bus that delivers each event to this process at once, and to the others through the PostgreSQL adapter. */
export async function createEventBus(io: Server, databaseUrl: string, logger: Logger): Promise<ClusterEventBus> {
    const emitter = new EventEmitter().setMaxListeners(0);
    const dispatchEvent = (event: DomainEvent) => emitter.emit(event.type, event);
    const adapter = await attachPostgresAdapter(io, databaseUrl, logger, () =>
        dispatchEvent({ type: 'events.missed' })
    );
    io.on(CLUSTER_EVENT_NAME, (events: DomainEvent[]) => events.forEach(dispatchEvent));

    const pendingEvents: DomainEvent[] = [];

    function flushPendingEvents(): void {
        if (pendingEvents.length > 0) io.serverSideEmit(CLUSTER_EVENT_NAME, pendingEvents.splice(0));
    }

    return {
        publish(event) {
            if (pendingEvents.length === 0) setTimeout(flushPendingEvents, BATCH_INTERVAL_MS);
            pendingEvents.push(event);
            dispatchEvent(event);
        },
        subscribe(type, listener) {
            emitter.on(type, async (event) => {
                try {
                    await listener(event);
                } catch (error) {
                    logger.error({ error, eventType: type }, 'Event listener failed');
                }
            });
        },
        async close() {
            flushPendingEvents();
            await adapter.close();
        }
    };
}
