import type { ModelLine, ProductSummary, StoreSummary, Tier } from '@kho-zin/contract';
import type { Database } from '../../db';
import { IS_ON_SALE, selectProductSummaries } from '../listings';
import { selectStoreSummaries } from '../stores';
import { selectModelLines } from '../vehicles';

export function findLeadingModelLines(db: Database, limit: number): Promise<ModelLine[]> {
    return selectModelLines(db).orderBy('modelLines.sortOrder').orderBy('modelLines.name').limit(limit).execute();
}

/** Featured stores come first; the most rated of the others fill the remaining slots. */
export function findFeaturedStores(db: Database, limit: number): Promise<StoreSummary[]> {
    return selectStoreSummaries(db)
        .where('stores.status', '=', 'verified')
        .orderBy('stores.isFeatured', 'desc')
        .orderBy('stores.ratingSum', 'desc')
        .orderBy('stores.id')
        .limit(limit)
        .execute();
}

export function findBestSellers(db: Database, tier: Tier, limit: number): Promise<ProductSummary[]> {
    return selectProductSummaries(db, tier)
        .where(IS_ON_SALE)
        .whereRef('stock.onHand', '>', 'stock.reserved')
        .orderBy('stock.soldCount', 'desc')
        .orderBy('stock.productId', 'desc')
        .limit(limit)
        .execute();
}
