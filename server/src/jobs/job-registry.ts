import { requireFound } from '../errors';
import type { ScheduledJob } from '../services/jobs';
import { accountJobs } from './account.jobs';
import { businessJobs } from './business.jobs';
import { chatJobs } from './chat.jobs';
import { importsJobs } from './imports.jobs';
import { maintenanceJobs } from './maintenance.jobs';
import { notificationsJobs } from './notifications.jobs';
import { ordersJobs } from './orders.jobs';
import { searchJobs } from './search.jobs';

export const JOBS = [
    ...accountJobs,
    ...businessJobs,
    ...chatJobs,
    ...importsJobs,
    ...maintenanceJobs,
    ...notificationsJobs,
    ...ordersJobs,
    ...searchJobs
];

export const SCHEDULED_JOBS = JOBS.filter((job) => job.cron !== undefined);
export const QUEUED_JOBS = JOBS.filter((job) => job.cron === undefined);

export function getScheduledJob(name: string): ScheduledJob {
    const job = SCHEDULED_JOBS.find((candidate) => candidate.name === name);
    return requireFound(job, `Scheduled job ${name}`);
}
