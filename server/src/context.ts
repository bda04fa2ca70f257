import type { KeyObject } from 'node:crypto';
import type pg from 'pg';
import type PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import type { CoreConfig, ServerConfig } from './config';
import type { Database } from './db';
import type { EventBus } from './events';
import type { ProcessCaches } from './events/process-cache';
import type { Clock, FileStorage, MailGateway, SmsGateway } from './gateways';

type TransactionCallback = () => unknown;

/** The dependencies of every service function. */
export interface Context {
    config: CoreConfig;
    /** The open transaction, when there is one. */
    db: Database;
    /** A separate pool for the job queue and rate limits, which must not wait for a request's connection. */
    auxiliaryPool: pg.Pool;
    clock: Clock;
    files: FileStorage;
    logger: Logger;
    events: EventBus;
    caches: ProcessCaches;
    jobQueue: PgBoss;
    transaction?: { afterCommit: TransactionCallback[]; afterRollback: TransactionCallback[] };
}

/** Adds what only a running server has; CLI commands work without it. */
export interface ServerContext extends Context {
    config: ServerConfig;
    tokenKey: KeyObject;
    mail: MailGateway;
    sms: SmsGateway | null;
}

async function runCallbacks(context: Context, callbacks: TransactionCallback[]): Promise<void> {
    for (const callback of callbacks) {
        try {
            await callback();
        } catch (error) {
            context.logger.error({ error }, 'Transaction callback failed');
        }
    }
}

/** Runs `work` in a transaction, or in the one that is already open. Its events are published after the commit. */
export async function runInTransaction<ContextType extends Context, Result>(
    context: ContextType,
    work: (context: ContextType) => Promise<Result>
): Promise<Result> {
    if (context.transaction) return work(context);

    const transaction: Context['transaction'] = { afterCommit: [], afterRollback: [] };
    const events: EventBus = {
        subscribe: context.events.subscribe,
        publish: (event) => transaction.afterCommit.push(() => context.events.publish(event))
    };
    const result = await context.db.transaction().execute(async (db) => {
        try {
            return await work({ ...context, db, events, transaction });
        } catch (error) {
            // Only here is the rollback certain; a COMMIT whose reply is lost may have succeeded.
            await runCallbacks(context, transaction.afterRollback);
            throw error;
        }
    });
    await runCallbacks(context, transaction.afterCommit);
    return result;
}
