import { DEALER_TIERS, TIER_THRESHOLDS, TIERS, type Tier } from '@kho-zin/contract';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Database } from '../../db';

const TIER_LIST = sql`(${TIERS}::text[])`;
const THRESHOLD_LIST = sql`${DEALER_TIERS.map((tier) => TIER_THRESHOLDS[tier])}::bigint[]`;

/** The 1-based index in TIERS of the tier that `spend` earns. `width_bucket` counts the thresholds that it reaches. */
function selectEarnedRank(spend: RawBuilder<number>): RawBuilder<number> {
    return sql`(width_bucket(${spend}, ${THRESHOLD_LIST}) + 1)`;
}

/** True for a `users` row whose `spend` earns a higher tier, unless an admin holds the tier on the day `today`. */
function selectIsPromotable(spend: RawBuilder<number>, today: string): RawBuilder<SqlBool> {
    return sql`(${selectEarnedRank(spend)} > array_position(${TIER_LIST}, users.tier)
        and (users.tier_hold_until is null or users.tier_hold_until < ${today}))`;
}

function selectSpend(db: Database, since: Date) {
    return db
        .selectFrom('orders')
        .select(sql<number>`coalesce(sum(subtotal), 0)::bigint`.as('amount'))
        .where('status', '=', sql.lit('delivered' as const))
        .where('deliveredAt', '>=', since.toISOString());
}

/** Returns the users whose stored spend is not their spend from `since`, or who are due a promotion. */
export async function findOutdatedBuyerIds(db: Database, since: Date, today: string): Promise<string[]> {
    const spend = sql<number>`coalesce(spends.amount, 0)`;
    const rows = await db
        .selectFrom('users')
        .leftJoin(selectSpend(db, since).select('buyerId').groupBy('buyerId').as('spends'), 'buyerId', 'users.id')
        .select('users.id')
        .where((eb) => eb.or([eb('spend12m', '<>', spend), selectIsPromotable(spend, today)]))
        .execute();
    return rows.map((row) => row.id);
}

/**
 * Locks the users and returns their ids, except those with a deletion request: erasure locks a user and then their
 * orders, and would deadlock with a delivery, which locks them in the opposite order.
 */
export async function lockBuyers(db: Database, userIds: string[]): Promise<string[]> {
    const rows = await db
        .selectFrom('users')
        .select('id')
        .where('id', '=', sql<string>`any(${userIds})`)
        .where('deletionRequestedAt', 'is', null)
        .orderBy('id')
        .forNoKeyUpdate()
        .execute();
    return rows.map((row) => row.id);
}

/** Call `lockBuyers` first: a statement that waited for the lock itself would sum an outdated snapshot of orders. */
export async function recountSpend(db: Database, userIds: string[], since: Date): Promise<void> {
    await db
        .updateTable('users')
        .set({ spend12m: selectSpend(db, since).where('buyerId', '=', sql.ref<string>('users.id')) })
        .where('id', '=', sql<string>`any(${userIds})`)
        .execute();
}

export function promoteBuyers(db: Database, userIds: string[], today: string): Promise<{ id: string; tier: Tier }[]> {
    const spend = sql<number>`users.spend12m`;
    return db
        .updateTable('users')
        .set({ tier: sql`${TIER_LIST}[${selectEarnedRank(spend)}]` })
        .where('id', '=', sql<string>`any(${userIds})`)
        .where(selectIsPromotable(spend, today))
        .returning(['id', 'tier'])
        .execute();
}
