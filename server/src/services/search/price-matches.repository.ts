import type { Page, ProductSearchQuery, ProductSummary, Tier } from '@kho-zin/contract';
import { sql } from 'kysely';
import { fetchPage, type Database } from '../../db';
import { selectProductSummaries, selectTierPrice } from '../listings';
import { getRankLimit, IS_DOCUMENT_ON_SALE } from './document-conditions';
import type { PageCandidates, SortedList } from './sorted-matches.repository';

/** Describes the listings on sale in the order of `tier`'s price. */
export function describePriceList({ sort, inStock, limit, cursor }: ProductSearchQuery, tier: Tier): SortedList {
    return {
        limit,
        cursor,
        order: { keys: [selectTierPrice(tier), sql`products.id`], direction: sort === 'price_desc' ? 'desc' : 'asc' },
        // "+ 0" keeps the planner from the index on rank.
        documentFilter: sql`${IS_DOCUMENT_ON_SALE} and rank + 0 < ${getRankLimit(inStock)}`
    };
}

export function findSummaryPage(
    db: Database,
    { condition, hasMore }: PageCandidates,
    list: SortedList,
    tier: Tier
): Promise<Page<ProductSummary>> {
    return fetchPage(selectProductSummaries(db, tier).where(condition), { hasMore, ...list }, list.order);
}
