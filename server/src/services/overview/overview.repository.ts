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
        .selectFrom('platformTotals')
        .select([
            sql<number>`sum(user_count)`.as('userCount'),
            sql<number>`(select count(*) from users where deletion_requested_at is not null)`.as(
                'pendingDeletionCount'
            ),
            sql<number>`sum(points)`.as('pointsOutstanding'),
            sql<number>`(select count(*) from job_runs where failure_count > 0)`.as('failingJobCount')
        ])
        .executeTakeFirstOrThrow();
}

/** Replaces the rows of `platform_totals` with their sums, and returns how many rows that saved. */
export async function mergePlatformTotals(db: Database): Promise<number> {
    // A concurrent run may have deleted every row that this one can see.
    const { rows } = await sql<{ rowCount: number }>`
        with deleted as (delete from platform_totals returning *), merged as (
            insert into platform_totals
            select sum(user_count), sum(points), sum(voucher_count), sum(issued_voucher_count), sum(redeemed_voucher_count)
            from deleted having count(*) > 0
        )
        select greatest(count(*) - 1, 0) as row_count from deleted`.execute(db);
    return rows[0]?.rowCount ?? 0;
}
