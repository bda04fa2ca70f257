import type { PageQuery } from '@kho-zin/contract';
import { sql, type Expression, type SqlBool } from 'kysely';
import { seekPage, type Database, type PageOrder, type Tables } from '../../db';
import { matchDocument, matchIndexedDocuments } from './document-conditions';
import type { DocumentQuery } from './tsquery';

export interface SortedList extends PageQuery {
    order: PageOrder<Tables, never>;
    /** A condition on `products` and `stock`. */
    filter?: Expression<SqlBool>;
    /** A condition on `search_documents`. */
    documentFilter?: Expression<SqlBool>;
}

export interface PageCandidates {
    /** A condition on `products` that holds for at least the listings of one page. */
    condition: Expression<SqlBool>;
    hasMore?: boolean;
}

/** A share of a search's matches that one index covers. */
export interface MatchGroup extends DocumentQuery {
    /** Set when every match mentions this kind of part, or with `isPrimary` is that part. */
    scope?: { kind: string; isPrimary: boolean };
}

/** Has the columns of `products` that lists sort and filter by. The planner drops a left join that nothing reads. */
function selectListingsIn(scope: MatchGroup['scope']) {
    if (!scope) return sql.table('products');
    return sql`(
        select search_sort_keys.*, sku, archived_at, needs_service_review
        from search_sort_keys left join products using (id)
        where kind = ${scope.kind} and ${scope.isPrimary ? sql`is_primary` : sql`true`}
    )`;
}

function selectSortedIds(db: Database, { order, cursor, filter = sql`true` }: SortedList, scope?: MatchGroup['scope']) {
    const listings = db
        .selectFrom(selectListingsIn(scope).$castTo<Tables['products']>().as('products'))
        .leftJoin('stock', 'stock.productId', 'products.id')
        .select('products.id')
        .where(filter);
    return seekPage(listings, cursor, order);
}

/** Reads up to `walkLimit` listings in the list's order, until `list.limit` of them match. */
export async function walkSortedListings(
    db: Database,
    list: SortedList,
    group: MatchGroup,
    walkLimit: number
): Promise<number[]> {
    // A scalar subquery, unlike a join, keeps the order and stops at the limit.
    const { rows } = await sql<{ id: number }>`
        select id from ${selectSortedIds(db, list, group.scope).limit(walkLimit)} as candidates
        where (
            select ${matchDocument(group.tsquery)} and ${list.documentFilter ?? sql`true`}
            from search_documents where product_id = candidates.id
        )
        limit ${list.limit}`.execute(db);
    return rows.map((row) => row.id);
}

/** Finds every match in the GIN index and sorts them. Returns undefined when there are `maxMatchCount` or more. */
export async function lookUpSortedListings(
    db: Database,
    list: SortedList,
    group: MatchGroup,
    maxMatchCount: number
): Promise<number[] | undefined> {
    const isMatch = sql<SqlBool>`products.id = any(array(select product_id from first_matches))`;
    // The materialized CTE and the slice hide the limits, which the planner would answer with a scan or a walk.
    const { rows } = await sql<{ ids: number[] }>`
        with matches as materialized (
            select product_id from search_documents
            where ${matchIndexedDocuments(group.tsquery, group.indexTsqueries)} and ${list.documentFilter ?? sql`true`}
        ), first_matches as (select * from matches limit ${maxMatchCount})
        select (array${selectSortedIds(db, list).where(isMatch)})[:${list.limit}] as ids
        where (select count(*) from first_matches) < ${maxMatchCount}`.execute(db);
    return rows[0]?.ids;
}
