import pg from 'pg';

/** Runs `work` while holding the lock `lockName` across all processes. A process that dies releases it. */
export async function runWithAdvisoryLock<Result>(
    pool: pg.Pool,
    lockName: string,
    work: () => Promise<Result>
): Promise<Result> {
    // A connection outside the pool, so that long or waiting jobs cannot exhaust it.
    const client = new pg.Client(pool.options);
    client.on('error', () => undefined);
    await client.connect();
    try {
        await client.query('select pg_advisory_lock(hashtext($1))', [lockName]);
        return await work();
    } finally {
        await client.end();
    }
}
