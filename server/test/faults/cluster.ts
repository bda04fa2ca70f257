import { mkdir, rename, symlink, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../src/db';
import { runJob, waitUntil, type TestServer } from '../support';
import { startServerProcess } from '../support/server-processes';
import { startMailServer } from './mail-server';

/** Each process appends its index, which identifies its database connections. */
const APPLICATION_NAME_PREFIX = 'fault-test-server-';
const SERVER_CONNECTIONS = sql`
    pg_stat_activity where datname = current_database() and starts_with(application_name, ${APPLICATION_NAME_PREFIX})`;

/** Receives the index of the process whose write is blocked. */
export type Fault = (processIndex: number) => Promise<unknown>;
export type Cluster = Awaited<ReturnType<typeof startCluster>>;

/** Storage behind a symbolic link. Pointing it at a regular file fails every write, even for root. */
async function createBreakableStorage(rootDirectory: string) {
    const resolvePath = (name: string) => path.join(rootDirectory, name);
    async function setTarget(name: string) {
        await symlink(name, resolvePath('next-link'));
        await rename(resolvePath('next-link'), resolvePath('link'));
    }
    await mkdir(resolvePath('directory'));
    await writeFile(resolvePath('regular-file'), '');
    await setTarget('directory');
    return {
        directory: resolvePath('link'),
        failWrites: () => setTarget('regular-file'),
        restoreWrites: () => setTarget('directory')
    };
}

/** Holds the lock that `lockQuery` takes, which stops a server's transaction at a known point. */
async function createBarrier(db: Database, lockQuery: RawBuilder<unknown>) {
    const transaction = await db.startTransaction().execute();
    await lockQuery.execute(transaction);
    const { pid } = (await sql<{ pid: number }>`select pg_backend_pid() as pid`.execute(transaction)).rows[0]!;
    const blockedQuery = sql<{ name: string }>`
        select application_name as name from ${SERVER_CONNECTIONS} and ${pid} = any(pg_blocking_pids(pid))`;
    const findBlockedConnection = async () => (await blockedQuery.execute(db)).rows[0];

    return {
        /** Waits until a server reaches the barrier, injects the fault and releases the lock. */
        async interruptWrite(injectFault: Fault) {
            try {
                await waitUntil(findBlockedConnection, `a write blocked by "${lockQuery.compile(db).sql}"`, 60_000);
                const { name } = (await findBlockedConnection())!;
                await injectFault(Number(name.slice(APPLICATION_NAME_PREFIX.length)));
            } finally {
                await transaction.rollback().execute();
            }
        }
    };
}

/** Starts two server processes with job workers on the database of `server`, which only sets up and inspects data. */
export async function startCluster(server: TestServer) {
    const { db, jobQueue } = server.context;
    const [mailServer, storage] = await Promise.all([startMailServer(), createBreakableStorage(server.filesDirectory)]);
    const startProcess = (index: number) =>
        startServerProcess(
            'server/test/faults/server-entry.ts',
            { databaseUrl: server.databaseUrl, filesDirectory: storage.directory },
            { SMTP_URL: mailServer.url, PGAPPNAME: APPLICATION_NAME_PREFIX + index, DATABASE_POOL_SIZE: '4' }
        );
    const processes = await Promise.all([startProcess(0), startProcess(1)]);

    return {
        processes,
        mailServer,
        storage,
        addProcess: async () => processes.push(await startProcess(processes.length)),
        killProcess: (index: number) => processes[index]!.kill(),
        cutConnections: () => sql`select pg_terminate_backend(pid) from ${SERVER_CONNECTIONS}`.execute(db),
        blockWrites: (table: string) => createBarrier(db, sql`lock table ${sql.table(table)} in share mode`),
        blockJobCompletion: (jobId: string) =>
            createBarrier(db, sql`select from pgboss.job where id = ${jobId} for update`),
        /** Skips the queue's waits, which run on the database's clock: the schedule, the timeout and the backoff. */
        async skipMailDelays() {
            await runJob(server, 'queue-order-mail');
            await sql`update pgboss.job set expire_in = '2 seconds' where name = 'send-order-mail' and state = 'active'`.execute(
                db
            );
            await jobQueue.maintain();
            await sql`update pgboss.job set start_after = now(), expire_in = default where name = 'send-order-mail' and state = 'retry'`.execute(
                db
            );
        }
    };
}
