import { setTimeout as delay } from 'node:timers/promises';
import { createAdapter } from '@socket.io/postgres-adapter';
import type pg from 'pg';
import type { Logger } from 'pino';
import type { Server } from 'socket.io';
import { createPool } from '../db/pool';

// One connection listens and one publishes, which keeps the batches in order.
const CONNECTION_COUNT = 2;
// The adapter listens again within three seconds of the database being reachable.
const RECONNECT_SETTLE_MS = 3500;
const DRAIN_POLL_MS = 5;
// NOTIFY refuses a payload of exactly 8000 bytes, which the adapter's default threshold lets through.
const MAX_NOTIFY_PAYLOAD_BYTES = 7999;

/** Connects `io` to the other processes. `onReconnect` runs after the listening connection was lost and restored. */
export async function attachPostgresAdapter(
    io: Server,
    databaseUrl: string,
    logger: Logger,
    onReconnect: () => void
): Promise<{ isPublishing(): boolean; close(): Promise<void> }> {
    const pool = createPool(databaseUrl, CONNECTION_COUNT, logger);
    const acquiredClients = new Set<pg.PoolClient>();
    let isInterrupted = false;

    pool.on('acquire', (client) => acquiredClients.add(client));
    pool.on('release', (_error, client) => acquiredClients.delete(client));
    pool.on('connect', (client) => {
        if (isInterrupted) setTimeout(onReconnect, RECONNECT_SETTLE_MS).unref();
        isInterrupted = false;
        // The adapter never releases a listening client that died, which would exhaust the pool.
        client.once('end', () => {
            if (!acquiredClients.has(client)) return;
            isInterrupted = true;
            client.release(true);
        });
    });

    // Fails fast on an unreachable database, where the adapter would retry in silence.
    await pool.query('select 1');
    io.adapter(
        createAdapter(pool, {
            payloadThreshold: MAX_NOTIFY_PAYLOAD_BYTES,
            errorHandler: (error) => logger.warn({ error }, 'Cluster event was not delivered')
        })
    );
    await pool.query('select 1');

    function isPublishing(): boolean {
        return pool.waitingCount > 0 || pool.totalCount - pool.idleCount > 1;
    }

    /** The adapter does not await its NOTIFY calls, and a CLI command must not exit before they are sent. */
    async function drainPool(): Promise<void> {
        do await delay(DRAIN_POLL_MS);
        while (isPublishing());
    }

    return {
        isPublishing,
        async close() {
            await drainPool();
            await io.sockets.adapter.close();
            // Closing publishes a last message.
            await drainPool();
            await pool.end();
        }
    };
}
