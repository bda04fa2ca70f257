import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import type { Logger } from 'pino';
import type { Server } from 'socket.io';
import type { DomainEvent, EventBus } from './domain-event';
import { HEARTBEAT_INTERVAL_MS, PeerMonitor, type BatchHeader } from './peer-monitor';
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
    const peerMonitor = new PeerMonitor();
    const processId = randomUUID();
    const pendingEvents: DomainEvent[] = [];
    let batchNumber = 0;
    let batchTimer: NodeJS.Timeout | undefined;
    let hasWithheldEvents = false;
    let isClosed = false;

    /** An empty batch is a heartbeat. */
    function sendBatch(isFinal = false): void {
        if (isClosed) return;
        isClosed = isFinal;
        batchNumber += 1;
        const header: BatchHeader = { processId, batchNumber, isFinal, hasWithheldEvents };
        hasWithheldEvents = false;
        io.serverSideEmit(CLUSTER_EVENT_NAME, header, pendingEvents.splice(0));
    }

    /** Waits for the previous NOTIFY, so that under load the batches grow instead of queueing for the connection. */
    function scheduleBatch(): void {
        batchTimer ??= setTimeout(() => {
            batchTimer = undefined;
            if (adapter.isPublishing()) scheduleBatch();
            else sendBatch();
        }, BATCH_INTERVAL_MS).unref();
    }

    io.on(CLUSTER_EVENT_NAME, (header: BatchHeader, events: DomainEvent[]) => {
        peerMonitor.recordBatch(header);
        if (header.hasWithheldEvents) dispatchEvent({ type: 'events.missed' });
        events.forEach(dispatchEvent);
        // Tells a new process at once, while it has no sockets to close.
        if (hasWithheldEvents) sendBatch();
    });

    sendBatch();
    const heartbeatTimer = setInterval(() => {
        scheduleBatch();
        if (peerMonitor.detectLoss()) dispatchEvent({ type: 'events.missed' });
    }, HEARTBEAT_INTERVAL_MS).unref();

    return {
        publish(event) {
            // A process that does not hear its own heartbeat would not hear the others either.
            if (peerMonitor.isOnlyProcess() && adapter.getSilenceMs() < 2 * HEARTBEAT_INTERVAL_MS) {
                hasWithheldEvents = true;
            } else {
                scheduleBatch();
                pendingEvents.push(event);
            }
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
            clearInterval(heartbeatTimer);
            sendBatch(true);
            await adapter.close();
        }
    };
}
