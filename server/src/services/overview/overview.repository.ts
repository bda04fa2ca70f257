import type { PlatformOverview, SetupStep } from '@kho-zin/contract';
import { sql, type SqlBool } from 'kysely';
import type { Database } from '../../db';

export function findSetupProgress(db: Database): Promise<Record<Exclude<SetupStep, 'hotline'>, SqlBool>> {
    return db
        .selectNoFrom(({ exists, selectFrom }) => [
            exists(selectFrom('auditEntries').select('id').where('action', '=', 'settings.test_mail')).as('mail'),
            exists(selectFrom('stores').select('id').where('status', '=', 'verified')).as('store'),
            exists(selectFrom('products').select('id')).as('catalog'),
            exists(selectFrom('diagrams').select('id')).as('diagram')
        ])
        .executeTakeFirstOrThrow();
}

export function getPlatformTotals(db: Database): Promise<Omit<PlatformOverview, 'completedSetupSteps'>> {
    return db
        .selectNoFrom([
            sql<number>`(select count(*) from users)`.as('userCount'),
            sql<number>`(select count(*) from users where deletion_requested_at is not null)`.as(
                'pendingDeletionCount'
            ),
            sql<number>`(select coalesce(sum(balance), 0) from points_accounts)`.as('pointsOutstanding'),
            sql<number>`(select count(*) from job_runs where failure_count > 0)`.as('failingJobCount')
        ])
        .executeTakeFirstOrThrow();
}
