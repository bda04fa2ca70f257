import {
    TIERS,
    type Page,
    type PageQuery,
    type ProductSummary,
    type SearchFacets,
    type SortDirection,
    type Tier
} from '@kho-zin/contract';
import { sql, type Expression, type SqlBool } from 'kysely';
import { definePreparedQuery, fetchPage, type Database, type ParamFactory } from '../../db';
import { IS_ON_SALE, selectProductSummaries, selectTierPrice } from '../listings';

export interface RankedProduct {
    productId: number;
    rank: number;
    /** Set by a walk that was given a tier. */
    summary?: ProductSummary;
}

export interface MatchParams {
    tsquery: string;
    excludedTsquery: string;
    excludedIds: number[];
    afterRank: number;
    beforeRank: number;
    limit: number;
}

export interface WalkParams extends MatchParams {
    kind?: string;
    storeId?: string;
    /** How many documents to read at most. */
    walkLimit: number;
    /** Also reads each listing at this tier's price, which saves a second query. */
    tier?: Tier;
}

function buildEligibleCondition(param: ParamFactory<MatchParams>) {
    return sql`(not lexemes @@ (select ${param('excludedTsquery')}::tsquery) and not is_archived
        and product_id <> all((select ${param('excludedIds')}::integer[])::integer[])
        and store_id <> all(array(select id from stores where status <> 'verified')))`;
}

function selectSummary(db: Database, tier: Tier, productId: string) {
    // The limit keeps the lateral subquery a lookup by key.
    return selectProductSummaries(db, tier).where('products.id', '=', sql.ref<number>(productId)).limit(sql.lit(1));
}

function mapTiers<Value>(createValue: (tier: Tier) => Value): Record<Tier, Value> {
    return Object.fromEntries(TIERS.map((tier) => [tier, createValue(tier)])) as Record<Tier, Value>;
}

const SCOPE_TYPES = { kind: 'text', storeId: 'uuid' };

function defineWalks(scope?: keyof typeof SCOPE_TYPES) {
    // Subqueries hide the values from the planner, which would otherwise plan again for each of them.
    const buildWalk = (param: ParamFactory<WalkParams>) => sql<RankedProduct>`
        select product_id, rank from (
            select * from search_documents
            where ${scope ? sql`${sql.ref(scope)} = (select ${param(scope)}::${sql.raw(SCOPE_TYPES[scope])})` : sql`true`}
                and rank > (select ${param('afterRank')}::bigint) 
            order by rank limit (select ${param('walkLimit')}::bigint)
        ) as documents
        where lexemes @@ (select ${param('tsquery')}::tsquery) and ${buildEligibleCondition(param)}
            and rank < (select ${param('beforeRank')}::bigint)
        order by rank limit (select ${param('limit')}::integer)`;
    return {
        ranks: definePreparedQuery<WalkParams, RankedProduct>((_db, param) => buildWalk(param)),
        summaries: mapTiers((tier) =>
            definePreparedQuery<WalkParams, RankedProduct & ProductSummary>(
                (db, param) => sql`
                    select * from (${buildWalk(param)}) as matches,
                    lateral ${selectSummary(db, tier, 'matches.productId')} as summary order by rank`
            )
        )
    };
}

const WALKS = { kind: defineWalks('kind'), store: defineWalks('storeId'), all: defineWalks() };

/** Reads documents in rank order until `limit` of them match. Fast when matches are common. */
export async function walkDocuments(db: Database, params: WalkParams): Promise<RankedProduct[]> {
    const walks = (params.kind && WALKS.kind) || (params.storeId && WALKS.store) || WALKS.all;
    if (!params.tier) return walks.ranks(db, params);
    const rows = await walks.summaries[params.tier](db, params);
    return rows.map(({ productId, rank, ...summary }) => ({ productId, rank, summary }));
}

// The CTE is materialized so that the planner does not answer its limit with a sequential scan.
const lookUpMatches = definePreparedQuery<
    MatchParams & { maxMatchCount: number },
    { matchCount: number; productIds: number[] | null; ranks: number[] | null }
>(
    (_db, param) => sql`
        with matches as materialized (
            select product_id, rank,
                rank > ${param('afterRank')} and rank < ${param('beforeRank')} and ${buildEligibleCondition(param)} as is_eligible
            from search_documents where lexemes @@ (select ${param('tsquery')}::tsquery)
        )
        select count(*) as match_count,
            (array_agg(product_id order by rank) filter (where is_eligible))[1:${param('limit')}] as product_ids,
            (array_agg(rank::float8 order by rank) filter (where is_eligible))[1:${param('limit')}] as ranks
        from (select * from matches limit (select ${param('maxMatchCount')}::integer)) as matches`
);

/** Finds every match in the GIN index and sorts them. Returns undefined when there are `maxMatchCount` or more. */
export async function lookUpDocuments(
    db: Database,
    params: MatchParams,
    maxMatchCount: number
): Promise<RankedProduct[] | undefined> {
    const [row] = await lookUpMatches(db, { ...params, maxMatchCount });
    if (!row || row.matchCount >= maxMatchCount) return undefined;
    return (row.productIds ?? []).map((productId, index) => ({ productId, rank: row.ranks?.[index] ?? 0 }));
}

const findMatchingTsqueries = definePreparedQuery<MatchParams & { tsqueries: string[] }, { text: string }>(
    (_db, param) => sql`
        select text from unnest((select ${param('tsqueries')}::text[])) as text where exists (
            with matches as materialized (
                select rank from search_documents
                where lexemes @@ (select text::tsquery) and ${buildEligibleCondition(param)}
            )
            select from matches where rank < (select ${param('beforeRank')}::bigint)
        )
        limit (select ${param('limit')}::integer)`
);

/** Returns the first `params.limit` of `tsqueries` that match a document. */
export async function filterMatchingTsqueries(
    db: Database,
    tsqueries: string[],
    params: MatchParams
): Promise<string[]> {
    const rows = await findMatchingTsqueries(db, { ...params, tsqueries });
    return rows.map((row) => row.text);
}

const SUMMARY_QUERIES = mapTiers((tier) =>
    definePreparedQuery<{ productIds: number[] }, ProductSummary>(
        (db, param) => sql`
            select summary.* from unnest((select ${param('productIds')}::integer[])) with ordinality as input (id, ordinal),
            lateral ${selectSummary(db, tier, 'input.id')} as summary order by ordinal`
    )
);

/** Returns the listings with their live price and stock, in the order of `productIds`. */
export function findSummariesInOrder(db: Database, productIds: number[], tier: Tier): Promise<ProductSummary[]> {
    return SUMMARY_QUERIES[tier](db, { productIds });
}

function matchProductIds(productIds: number[]): Expression<SqlBool> {
    return sql`products.id = any(${productIds})`;
}

export function findPageByPrice(
    db: Database,
    condition: Expression<SqlBool>,
    { tier, direction, inStock, ...page }: PageQuery & { tier: Tier; direction: SortDirection; inStock?: boolean }
): Promise<Page<ProductSummary>> {
    const listings = selectProductSummaries(db, tier)
        .where(IS_ON_SALE)
        .where(condition)
        .where(inStock ? sql<SqlBool>`stock.on_hand > stock.reserved` : sql.lit(true));
    return fetchPage(listings, page, { keys: [selectTierPrice(tier), 'products.id'], direction });
}

/** Returns the part keys in the order of `productIds`. */
export async function findPartKeys(db: Database, productIds: number[]): Promise<string[]> {
    const rows = await db
        .selectFrom('products')
        .select('partKey')
        .where(matchProductIds(productIds))
        .orderBy(sql`array_position(${productIds}::integer[], id)`)
        .execute();
    return rows.map((row) => row.partKey);
}

export function findFacets(db: Database, productIds: number[]): Promise<SearchFacets> {
    return db
        .with('matches', (query) =>
            query.selectFrom('products').select(['brand', 'modelLineIds', 'storeId']).where(matchProductIds(productIds))
        )
        .selectNoFrom([
            sql<string[]>`array(
                select brand from matches where brand <> '' group by brand order by count(*) desc, brand
            )`.as('brands'),
            sql<string[]>`array(
                select name from matches, unnest(model_line_ids) as line_id join model_lines on id = line_id
                group by id order by count(*) desc, name
            )`.as('modelLines'),
            sql<SearchFacets['stores']>`to_json(array(
                select json_build_object('id', id, 'name', name) from matches join stores on id = store_id
                group by id order by count(*) desc, name
            ))`.as('stores')
        ])
        .executeTakeFirstOrThrow();
}
