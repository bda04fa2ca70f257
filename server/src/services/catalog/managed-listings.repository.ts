import {
    type Listing,
    type ListingListQuery,
    type ListingStatus,
    type ListingSummary,
    type Page
} from '@kho-zin/contract';
import { expressionBuilder, sql, type Expression, type SqlBool } from 'kysely';
import { fetchPage, selectMediaUrl, type Database, type Tables } from '../../db';
import type { ListingQuery } from '../listings';
import { findPageCandidates, matchAnyResult, type Stage } from '../search';
import { IS_ARCHIVED, MODEL_LINE_NAMES, TIER_PRICES } from './listing-columns';
import type { ListingRecord } from './listing-record';
import { loadListingRecords, selectListingRecords } from './listing-records.repository';

export interface ListingCriteria {
    status: ListingStatus;
    storeId?: string;
    /** What the search index answers: text, brand and model line. */
    searchStages?: Stage[];
    skus?: string[];
}

const STATUS_CONDITIONS: Record<ListingStatus, Expression<SqlBool>> = {
    active: sql`products.archived_at is null`,
    low_stock: sql`products.archived_at is null and stock.is_low`,
    out_of_stock: sql`products.archived_at is null and stock.is_low and stock.on_hand <= stock.reserved`,
    archived: IS_ARCHIVED,
    needs_review: sql`products.archived_at is null and products.needs_service_review`
};

/** Each matches an index. */
const SORT_KEYS: Record<ListingListQuery['sort'], Expression<unknown>[]> = {
    created: [sql`products.id`],
    partNo: [sql`products.part_key`, sql`products.store_id`],
    retailPrice: [sql`coalesce(products.retail_price)`, sql`products.id`],
    onHand: [sql`stock.on_hand`, sql`stock.product_id`],
    soldCount: [sql`stock.sold_count`, sql`stock.product_id`]
};

/** The orders that the search area indexes by kind of part. */
const SORTS_BY_KIND: ListingListQuery['sort'][] = ['partNo', 'retailPrice'];

function buildFilter({ status, storeId, skus }: ListingCriteria): Expression<SqlBool> {
    const eb = expressionBuilder<Tables, 'products'>();
    const conditions = [STATUS_CONDITIONS[status]];
    if (storeId) conditions.push(eb('products.storeId', '=', storeId));
    if (skus) conditions.push(sql`products.sku = any(${skus})`);
    return eb.and(conditions);
}

/** Returns a condition that selects the listings of `criteria`; of a search, at least the first `limit`. */
async function buildCondition(
    db: Database,
    criteria: ListingCriteria,
    { sort, direction, cursor }: Pick<ListingListQuery, 'sort' | 'direction' | 'cursor'>,
    limit: number
): Promise<{ condition: Expression<SqlBool>; hasMore?: boolean }> {
    const filter = buildFilter(criteria);
    if (!criteria.searchStages) return { condition: filter };
    const stages = SORTS_BY_KIND.includes(sort) ? criteria.searchStages : [matchAnyResult(criteria.searchStages)];
    const order = { keys: SORT_KEYS[sort], direction };
    const { condition, hasMore } = await findPageCandidates(db, stages, { filter, order, cursor, limit });
    return { condition: sql`${filter} and ${condition}`, hasMore };
}

function selectListingSummaries(db: Database): ListingQuery<ListingSummary> {
    return db
        .selectFrom('products')
        .innerJoin('stock', 'stock.productId', 'products.id')
        .innerJoin('stores', 'stores.id', 'products.storeId')
        .select([
            'sku',
            'partNo',
            'products.name',
            'brand',
            'unit',
            'retailPrice',
            'storeId',
            'isRetailServiceable',
            'needsServiceReview',
            'products.version',
            'onHand',
            'reserved',
            'soldCount',
            'stock.version as stockVersion',
            'stores.name as storeName',
            TIER_PRICES.as('tierPrices'),
            IS_ARCHIVED.as('isArchived'),
            selectMediaUrl(sql`products.image_ids[1]`).as('imageUrl')
        ]);
}

export async function findListingPage(
    db: Database,
    criteria: ListingCriteria,
    query: ListingListQuery
): Promise<Page<ListingSummary>> {
    const { condition, hasMore } = await buildCondition(db, criteria, query, query.limit);
    return fetchPage(
        selectListingSummaries(db).where(condition),
        { hasMore, ...query },
        {
            keys: SORT_KEYS[query.sort],
            direction: query.direction
        }
    );
}

export function findListing(db: Database, sku: string): Promise<Listing | undefined> {
    return selectListingSummaries(db)
        .select([
            'products.description',
            'vatRate',
            'imageIds',
            'modelCodes',
            sql<string>`coalesce(barcode, '')`.as('barcode'),
            MODEL_LINE_NAMES.as('modelLines'),
            sql<
                string[]
            >`array(select substitute_no from part_substitutes where part_key = products.part_key order by 1)`.as(
                'substitutes'
            )
        ])
        .where('sku', '=', sku)
        .executeTakeFirst();
}

export async function findMatchingListingRecords(
    db: Database,
    criteria: ListingCriteria,
    limit: number
): Promise<ListingRecord[]> {
    const { condition } = await buildCondition(db, criteria, { sort: 'created', direction: 'asc' }, limit);
    return loadListingRecords(db, selectListingRecords(db).where(condition).limit(limit));
}

export function countListingsUnderReview(db: Database): Promise<{ reviewCount: number }> {
    return db
        .selectFrom('products')
        .select((eb) => eb.fn.countAll<number>().as('reviewCount'))
        .where(STATUS_CONDITIONS.needs_review)
        .executeTakeFirstOrThrow();
}

/** Returns the stores that list any of `skus`, or every store that has listings. */
export async function findListingStoreIds(db: Database, skus?: string[]): Promise<string[]> {
    const rows = skus
        ? await db
              .selectFrom('products')
              .select('storeId')
              .distinct()
              .where('sku', '=', sql<string>`any(${skus})`)
              .execute()
        : await db.selectFrom('storeProductCounts').select('storeId').execute();
    return rows.map((row) => row.storeId);
}
