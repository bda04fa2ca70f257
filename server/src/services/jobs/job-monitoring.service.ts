import type { JobStatus, Page } from '@kho-zin/contract';
import type { Context } from '../../context';
import type { Actor } from '../access';
import { recordAudit } from '../audit';
import type { JobDefinition, ScheduledJob } from './job-definition';
import { findJobRuns } from './jobs.repository';

export async function listJobStatuses({ db }: Context, jobs: JobDefinition[]): Promise<Page<JobStatus>> {
    const runsByName = new Map((await findJobRuns(db)).map(({ name, ...run }) => [name, run]));
    const items = jobs.map(({ name, title, cron = null }) => ({
        name,
        title,
        cron,
        lastRun: runsByName.get(name) ?? null
    }));
    return { items, nextCursor: null };
}

/** Queues the run instead of awaiting it, because a job can outlast a request. */
export async function requestJobRun(context: Context, actor: Actor, { name, title }: ScheduledJob): Promise<void> {
    await context.jobQueue.send(name, {});
    await recordAudit(context, { actorId: actor.userId, action: 'job.run', entityId: name, entityLabel: title });
}
