import type { Selectable } from 'kysely';
import type { Database, Tables } from '../../db';

export interface JobRun {
    name: string;
    lastStartedAt: Date;
    lastDurationMs: number;
}

export async function recordJobSuccess(db: Database, run: JobRun, processedCount: number): Promise<void> {
    const values = { ...run, lastSucceededAt: run.lastStartedAt, lastProcessedCount: processedCount, failureCount: 0 };
    await db
        .insertInto('jobRuns')
        .values(values)
        .onConflict((conflict) => conflict.column('name').doUpdateSet(values))
        .execute();
}

export async function recordJobFailure(db: Database, run: JobRun, errorMessage: string): Promise<void> {
    const values = { ...run, lastFailedAt: run.lastStartedAt, lastError: errorMessage };
    await db
        .insertInto('jobRuns')
        .values({ ...values, failureCount: 1 })
        .onConflict((conflict) =>
            conflict
                .column('name')
                .doUpdateSet((eb) => ({ ...values, failureCount: eb('jobRuns.failureCount', '+', 1) }))
        )
        .execute();
}

export function findJobRuns(db: Database): Promise<Selectable<Tables['jobRuns']>[]> {
    return db.selectFrom('jobRuns').selectAll().execute();
}
