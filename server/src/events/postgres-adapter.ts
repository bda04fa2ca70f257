import { setTimeout as delay } from 'node:timers/promises';
import { createAdapter } from '@socket.io/postgres-adapter';
import type pg from 'pg';
import type { Logger } from 'pino';
import type { Server } from 'socket.io';
import { createPool } from '../db/pool';

// One connection listens and one publishes, which keeps the batches in order.
const CONNECTION_COUNT = 2;
const DRAIN_POLL_MS = 5;
// NOTIFY refuses a payload of exactly 8000 bytes, which the adapter's default threshold lets through.
const MAX_NOTIFY_PAYLOAD_BYTES = 7999;

/** Returns the pool as the adapter uses it: `connect` for its listening client, and `query` for everything else. */
function createAdapterPool(pool: pg.Pool, onReconnect: () => void, onNotification: () => void): pg.Pool {
    let hasListener = false;
    let wasInterrupted = false;

    async function connectListener(): Promise<pg.PoolClient> {
        // After a failed LISTEN the adapter reconnects twice, and a second listener would take the publishing connection.
        if (hasListener) throw new Error('A listening client is already connected.');
        hasListener = true;
        const client = await pool.connect().catch((error: unknown) => {
            hasListener = false;
            throw error;
        });
        // Any notification, such as this process's own heartbeat, proves that LISTEN is in effect again.
        if (wasInterrupted) client.once('notification', onReconnect);
        client.on('notification', onNotification);
        client.once('end', () => {
            hasListener = false;
            wasInterrupted = true;
            // The adapter never releases a listening client that died, which would exhaust the pool.
            client.release(true);
        });
        return client;
    }

    return { connect: connectListener, query: pool.query.bind(pool) } as pg.Pool;
}

/** Connects `io` to the other processes. `onReconnect` runs after the listening connection was lost and restored. */
export async function attachPostgresAdapter(
    io: Server,
    databaseUrl: string,
    logger: Logger,
    onReconnect: () => void
): Promise<{ isPublishing(): boolean; getSilenceMs(): number; close(): Promise<void> }> {
    const pool = createPool(databaseUrl, CONNECTION_COUNT, logger);
    // Fails fast on an unreachable database, where the adapter would retry in silence.
    await pool.query('select 1');
    let lastNotificationTime = -Infinity;
    const adapterPool = createAdapterPool(pool, onReconnect, () => (lastNotificationTime = performance.now()));
    io.adapter(
        createAdapter(adapterPool, {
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
        getSilenceMs: () => performance.now() - lastNotificationTime,
        async close() {
            await drainPool();
            await io.sockets.adapter.close();
            // Closing publishes a last message.
            await drainPool();
            await pool.end();
        }
    };
}
