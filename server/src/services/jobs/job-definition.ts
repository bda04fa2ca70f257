import type { Context, ServerContext } from '../../context';

interface NamedJob {
    name: string;
    /** Shown to operators in the panel. */
    title: string;
}

/** Runs on a schedule, at server start and on demand, so it must be safe to repeat. */
export interface ScheduledJob extends NamedJob {
    /** In Vietnam time. */
    cron: string;
    /** Returns the number of records that it processed. */
    run(context: Context): Promise<number>;
}

/** Runs once per `enqueueJob` call and is retried with backoff. The queue holds only an id, never personal data. */
export interface QueuedJob extends NamedJob {
    cron?: undefined;
    run(context: ServerContext, recordId: string): Promise<void>;
}

export type JobDefinition = ScheduledJob | QueuedJob;
