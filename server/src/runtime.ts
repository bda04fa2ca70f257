import type { Logger } from 'pino';
import { Server } from 'socket.io';
import type { CoreConfig } from './config';
import type { Context } from './context';
import { createDatabase } from './db/database';
import { migrateDatabase } from './db/migrate';
import { createPool } from './db/pool';
import { createEventBus } from './events/event-bus';
import { createProcessCaches } from './events/process-cache';
import type { Clock, FileStorage } from './gateways';
import { createJobQueue, installJobQueues } from './jobs';

const AUXILIARY_POOL_SIZE = 4;

export interface RuntimeDependencies {
    clock: Clock;
    files: FileStorage;
    logger: Logger;
}

export interface Runtime {
    context: Context;
    /** Not attached to an HTTP server; a CLI command uses it only to reach the running servers. */
    io: Server;
    close(): Promise<void>;
}

/** Brings the schema and the job queues up to date, and returns the names of the migrations that it applied. */
export async function prepareDatabase(databaseUrl: string, logger: Logger): Promise<string[]> {
    const pool = createPool(databaseUrl, 2, logger);
    try {
        const appliedMigrations = await migrateDatabase(createDatabase(pool));
        await installJobQueues(pool);
        return appliedMigrations;
    } finally {
        await pool.end();
    }
}

/** Opens the connections that services need. The server and the CLI commands both start here. */
export async function createRuntime(
    config: CoreConfig,
    { clock, files, logger }: RuntimeDependencies
): Promise<Runtime> {
    const io = new Server({ serveClient: false });
    const events = await createEventBus(io, config.databaseUrl, logger);
    const pool = createPool(config.databaseUrl, config.databasePoolSize, logger);
    const auxiliaryPool = createPool(config.databaseUrl, AUXILIARY_POOL_SIZE, logger);
    const context: Context = {
        config,
        db: createDatabase(pool),
        auxiliaryPool,
        clock,
        files,
        logger,
        events,
        caches: createProcessCaches(events),
        jobQueue: createJobQueue(auxiliaryPool, logger)
    };
    return {
        context,
        io,
        async close() {
            await events.close();
            await Promise.all([pool.end(), auxiliaryPool.end()]);
        }
    };
}
