import type { StoreSummary } from '@kho-zin/contract';
import { sql, type SelectQueryBuilder } from 'kysely';
import { selectMediaUrl, type Database, type Tables } from '../../db';

/** Selects stores of any status; buyer-facing lists add a condition on `stores.status`. */
export function selectStoreSummaries(db: Database): SelectQueryBuilder<Tables, 'stores', StoreSummary> {
    return db
        .selectFrom('stores')
        .select((eb) => [
            'stores.id',
            'stores.name',
            'stores.province',
            'stores.ward',
            'stores.phone',
            'stores.ratingCount',
            sql<boolean>`stores.status = 'verified'`.as('verified'),
            selectMediaUrl(eb.ref('stores.logoId')).as('logoUrl'),
            sql<number | null>`round(stores.rating_sum::numeric / nullif(stores.rating_count, 0), 1)`.as('rating'),
            sql<number>`coalesce((select product_count from store_product_counts where store_id = stores.id), 0)`.as(
                'productCount'
            )
        ]);
}

/** Adds to the store's rating totals; negative values take a rating out. */
export async function addToStoreRating(
    db: Database,
    storeId: string,
    sumDelta: number,
    countDelta: number
): Promise<void> {
    await db
        .updateTable('stores')
        .set((eb) => ({ ratingSum: eb('ratingSum', '+', sumDelta), ratingCount: eb('ratingCount', '+', countDelta) }))
        .where('id', '=', storeId)
        .execute();
}
