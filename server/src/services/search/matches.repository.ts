import { type ProductSummary, type SearchFacets, type Tier } from '@kho-zin/contract';
import { sql, type Expression, type SqlBool } from 'kysely';
import { definePreparedQuery, type Database, type ParamFactory } from '../../db';
import { buildSummaryColumns, mapTiers, selectProductSummaries } from '../listings';
import { IS_DOCUMENT_ON_SALE, matchIndexedDocuments, selectStageIndex } from './document-conditions';
import type { DocumentQuery } from './tsquery';

export interface RankedProduct {
    productId: number;
    rank: number;
    /** Set by a walk that was given a tier. */
    summary?: ProductSummary;
}

export interface WalkParams {
    tsquery: string;
    excludedTsquery: string;
    excludedIds: number[];
    afterRank: number;
    beforeRank: number;
    limit: number;
    kind?: string;
    storeId?: string;
    /** How many documents to read at most. */
    walkLimit: number;
    /** Also reads each listing at this tier's price, which saves a second query. */
    tier?: Tier;
}

interface LookupParams extends DocumentQuery, Pick<WalkParams, 'excludedIds' | 'afterRank' | 'beforeRank' | 'limit'> {
    /** A match belongs to the first of these that it meets. */
    stageTsqueries: string[];
    afterStageIndex: number;
    maxMatchCount: number;
}

function buildEligibleCondition(param: ParamFactory<Pick<WalkParams, 'excludedIds' | 'beforeRank'>>) {
    return sql`(${IS_DOCUMENT_ON_SALE} and rank < (select ${param('beforeRank')}::bigint)
        and product_id <> all((select ${param('excludedIds')}::integer[])::integer[]))`;
}

function selectSummary(db: Database, tier: Tier, productId: string) {
    // The limit keeps the lateral subquery a lookup by key.
    return selectProductSummaries(db, tier).where('products.id', '=', sql.ref<number>(productId)).limit(sql.lit(1));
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
            and not lexemes @@ (select ${param('excludedTsquery')}::tsquery)
        order by rank limit (select ${param('limit')}::integer)`;
    return {
        ranks: definePreparedQuery<WalkParams, RankedProduct>((_db, param) => buildWalk(param)),
        // One JSON text costs Node less than the same rows as columns.
        summaries: mapTiers((tier) => {
            const keys = sql.raw(
                Object.keys(buildSummaryColumns(tier))
                    .map((key) => `"${key}"`)
                    .join()
            );
            return definePreparedQuery<WalkParams, { json: string }>(
                (db, param) => sql`
                    select to_json(array(
                        select match from (${buildWalk(param)}) as matches,
                        lateral ${selectSummary(db, tier, 'matches.productId')} as summary (${keys}),
                        lateral (select product_id as "productId", rank, summary) as match
                        order by matches.rank
                    ))::text as json`
            );
        })
    };
}

const WALKS = { kind: defineWalks('kind'), store: defineWalks('storeId'), all: defineWalks() };

/** Reads documents in rank order until `limit` of them match. Fast when matches are common. */
export async function walkDocuments(db: Database, params: WalkParams): Promise<RankedProduct[]> {
    const walks = (params.kind && WALKS.kind) || (params.storeId && WALKS.store) || WALKS.all;
    if (!params.tier) return walks.ranks(db, params);
    const [row] = await walks.summaries[params.tier](db, params);
    return JSON.parse(row?.json ?? '[]') as RankedProduct[];
}

// The CTE is materialized so that the planner does not answer its limit with a sequential scan.
const selectIndexedMatches = definePreparedQuery<
    LookupParams,
    { matches: [stageIndex: number, rank: number, productId: number][] }
>(
    (_db, param) => sql`
        with matches as materialized (
            select product_id, rank, lexemes, ${buildEligibleCondition(param)} as is_eligible
            from search_documents where ${matchIndexedDocuments(param('tsquery'), param('indexTsqueries'))}
        ), first_matches as (select * from matches limit (select ${param('maxMatchCount')}::integer))
        select to_json(array(
            select array[stage_index, rank, product_id] from first_matches,
                lateral ${selectStageIndex(param('stageTsqueries'))} as stage (stage_index)
            where is_eligible and (stage_index, rank) >
                ((select ${param('afterStageIndex')}::bigint), (select ${param('afterRank')}::bigint))
            order by stage_index, rank limit (select ${param('limit')}::integer)
        )) as matches
        where (select count(*) from first_matches) < (select ${param('maxMatchCount')}::integer)`
);

/** Finds every match in the GIN index and sorts them. Returns undefined when there are `maxMatchCount` or more. */
export async function lookUpDocuments(
    db: Database,
    params: LookupParams
): Promise<(RankedProduct & { stageIndex: number })[] | undefined> {
    const [row] = await selectIndexedMatches(db, params);
    return row?.matches.map(([stageIndex, rank, productId]) => ({ productId, rank, stageIndex }));
}

const findMatchingOrdinals = definePreparedQuery<
    { queriesJson: string; beforeRank: number; limit: number },
    { ordinality: number }
>(
    (_db, param) => sql`
        select ordinality from rows from (
            json_to_recordset(${param('queriesJson')}) as (tsquery tsquery, "indexTsqueries" tsquery[])
        ) with ordinality as input (query, index_queries)
        where exists (
            with matches as materialized (
                select rank from search_documents
                where ${matchIndexedDocuments(sql`query`, sql`index_queries`)} and ${IS_DOCUMENT_ON_SALE}
            )
            select from matches where rank < (select ${param('beforeRank')}::bigint)
        )
        limit (select ${param('limit')}::integer)`
);

/** Returns the indexes of the first `limit` of `queries` that match a listing on sale with a rank below `beforeRank`. */
export async function findMatchingQueryIndexes(
    db: Database,
    queries: DocumentQuery[],
    beforeRank: number,
    limit: number
): Promise<number[]> {
    const rows = await findMatchingOrdinals(db, { queriesJson: JSON.stringify(queries), beforeRank, limit });
    return rows.map((row) => row.ordinality - 1);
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

/** The subquery keeps the planner from estimating each id, which for a thousand takes longer than reading them. */
export function matchProductIds(productIds: number[]): Expression<SqlBool> {
    return sql`products.id = any((select ${productIds}::integer[])::integer[])`;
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
                select json_build_object('id', store_id, 'name', name)
                from (select store_id, count(*) from matches group by store_id) as counts,
                    lateral (select name from stores where id = store_id limit 1) as store
                order by count desc, name
            ))`.as('stores')
        ])
        .executeTakeFirstOrThrow();
}
