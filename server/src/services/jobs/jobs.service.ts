import { CompiledQuery } from 'kysely';
import { serializeError } from '../../config';
import type { Context, ServerContext } from '../../context';
import { runWithAdvisoryLock } from '../../db';
import type { QueuedJob, ScheduledJob } from './job-definition';
import { recordJobFailure, recordJobSuccess, type JobRun } from './jobs.repository';

async function runAndRecord(context: Context, name: string, work: () => Promise<number>): Promise<number> {
    const lastStartedAt = context.clock.now();
    const startTime = performance.now();
    const describeRun = (): JobRun => ({
        name,
        lastStartedAt,
        lastDurationMs: Math.round(performance.now() - startTime)
    });
    try {
        const processedCount = await work();
        await recordJobSuccess(context.db, describeRun(), processedCount);
        return processedCount;
    } catch (error) {
        context.logger.error({ error, job: name }, 'Job failed');
        const { message } = serializeError(error);
        await recordJobFailure(context.db, describeRun(), message);
        // pg-boss stores what a job throws, and the original error can hold row values.
        throw new Error(`Job ${name} failed: ${message}`);
    }
}

/** Runs `job` now, after any run of it in another process has finished. Returns the number of records processed. */
export function runScheduledJob(context: Context, job: ScheduledJob): Promise<number> {
    return runWithAdvisoryLock(context.auxiliaryPool, `job:${job.name}`, () =>
        runAndRecord(context, job.name, () => job.run(context))
    );
}

export async function runQueuedJob(context: ServerContext, job: QueuedJob, recordId: string): Promise<void> {
    await runAndRecord(context, job.name, async () => {
        await job.run(context, recordId);
        return 1;
    });
}

/** Queues one job per record id. Inside a transaction, the jobs commit or roll back with it. */
export async function enqueueJob({ db, jobQueue }: Context, jobName: string, ...recordIds: string[]): Promise<void> {
    const executeSql = (text: string, values: unknown[]) => db.executeQuery(CompiledQuery.raw(text, values));
    const jobs = recordIds.map((id) => ({ name: jobName, data: { id } }));
    await jobQueue.insert(jobs, { db: { executeSql } });
}
