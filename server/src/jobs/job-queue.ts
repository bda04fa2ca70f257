import { VIETNAM_UTC_OFFSET_HOURS } from '@kho-zin/contract';
import type pg from 'pg';
import PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import type { ServerContext } from '../context';
import { runWithAdvisoryLock } from '../db';
import { runQueuedJob, runScheduledJob } from '../services/jobs';
import { QUEUED_JOBS, SCHEDULED_JOBS } from './job-registry';

// With exponential backoff from 5 s, 15 retries span about three days.
const QUEUED_JOB_RETRY_OPTIONS = { retryLimit: 15, retryDelay: 5, retryBackoff: true, expireInMinutes: 15 };
const QUEUED_JOB_BATCH_SIZE = 20;
// pg-boss evaluates every schedule twice a minute on the event loop, and a named zone makes that twice as slow.
const SCHEDULE_TIME_ZONE = `UTC+${VIETNAM_UTC_OFFSET_HOURS}`;

function createSqlExecutor(pool: pg.Pool): PgBoss.Db {
    return { executeSql: (text, values) => pool.query(text, values) };
}

export function createJobQueue(pool: pg.Pool, logger: Logger): PgBoss {
    const jobQueue = new PgBoss({ db: createSqlExecutor(pool), migrate: false });
    jobQueue.on('error', (error) => logger.warn({ error }, 'Job queue operation failed'));
    return jobQueue;
}

/** Creates pg-boss's schema and one queue per job. */
export async function installJobQueues(pool: pg.Pool): Promise<void> {
    await runWithAdvisoryLock(pool, 'install-job-queues', async () => {
        const installer = new PgBoss({ db: createSqlExecutor(pool), supervise: false, schedule: false });
        await installer.start();
        // The "short" policy keeps at most one waiting run, however long the servers were down.
        for (const { name } of SCHEDULED_JOBS)
            await installer.createQueue(name, { name, policy: 'short', retryDelay: 60 });
        for (const { name } of QUEUED_JOBS) await installer.createQueue(name, { name, ...QUEUED_JOB_RETRY_OPTIONS });
        await installer.stop({ graceful: false });
    });
}

/** Starts the schedules and workers. Each scheduled job also runs once now, which catches up after downtime. */
export async function startJobWorkers(context: ServerContext): Promise<void> {
    const { jobQueue, logger } = context;
    // pg-boss does not await the query that completes or fails a job, so a lost connection would end the process.
    process.on('unhandledRejection', (error) => logger.error({ error }, 'Unhandled promise rejection'));
    await jobQueue.start();
    for (const job of SCHEDULED_JOBS) {
        await jobQueue.schedule(job.name, job.cron, {}, { tz: SCHEDULE_TIME_ZONE });
        await jobQueue.send(job.name, {});
        await jobQueue.work(job.name, () => runScheduledJob(context, job));
    }
    for (const job of QUEUED_JOBS) {
        await jobQueue.work<{ id: string }>(
            job.name,
            { batchSize: QUEUED_JOB_BATCH_SIZE, pollingIntervalSeconds: 1 },
            async (entries) => {
                // Failing an entry by id retries only that one; the rest of the batch completes.
                await Promise.all(
                    entries.map((entry) =>
                        runQueuedJob(context, job, entry.data.id).catch(() => jobQueue.fail(job.name, entry.id))
                    )
                );
            }
        );
    }
}
