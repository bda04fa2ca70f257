import { sql, type Insertable } from 'kysely';
import type { Database, Tables } from '../../db';

export type FailureKeys = Pick<Tables['voucherLookupFailures'], 'userId' | 'partnerId' | 'addressHash'>;

/** Serializes the typed look-ups from one address until the transaction ends. */
export async function lockAddress(db: Database, addressHash: string): Promise<void> {
    await sql`select pg_advisory_xact_lock(hashtextextended(${`voucher-lookup:${addressHash}`}, 0))`.execute(db);
}

/** Returns the times of the failures after `startTime` that match `filter`, newest first. */
export async function findFailureTimes(db: Database, filter: Partial<FailureKeys>, startTime: Date): Promise<string[]> {
    const rows = await db
        .selectFrom('voucherLookupFailures')
        .select('createdAt')
        .where((eb) => eb.and(filter))
        .where('createdAt', '>', startTime.toISOString())
        .orderBy('createdAt', 'desc')
        .execute();
    return rows.map((row) => row.createdAt);
}

export async function insertFailure(db: Database, failure: Insertable<Tables['voucherLookupFailures']>): Promise<void> {
    await db.insertInto('voucherLookupFailures').values(failure).execute();
}

export async function deleteFailuresBefore(db: Database, endTime: Date): Promise<number> {
    const { numDeletedRows } = await db
        .deleteFrom('voucherLookupFailures')
        .where('createdAt', '<', endTime.toISOString())
        .executeTakeFirstOrThrow();
    return Number(numDeletedRows);
}
