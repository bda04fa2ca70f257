import { sql, type Expression, type SqlBool } from 'kysely';

// Conditions on a row of `search_documents`.

// get_search_rank puts every sold-out listing above this value.
const SOLD_OUT_RANK = 64 * 2 ** 32;

export const IS_DOCUMENT_ON_SALE = sql<SqlBool>`(not is_archived
    and store_id <> all(array(select id from stores where status <> 'verified')))`;

/** Returns the exclusive upper bound of the ranks that a search accepts. */
export function getRankLimit(inStock?: boolean): number {
    return inStock ? SOLD_OUT_RANK : Number.MAX_SAFE_INTEGER;
}

/** Tests a row that was found by other means; coalesce hides the condition from the GIN index. */
export function matchDocument(tsquery: string | Expression<string>): Expression<SqlBool> {
    return sql`coalesce(lexemes @@ (select ${tsquery}::tsquery), false)`;
}

/** Finds the candidates in the GIN index, and tests each of them. */
export function matchIndexedDocuments(
    tsquery: string | Expression<string>,
    indexTsqueries: string[] | Expression<string[]>
): Expression<SqlBool> {
    return sql`lexemes @@ any((select ${indexTsqueries}::tsquery[])::tsquery[]) and ${matchDocument(tsquery)}`;
}

/** Selects the index of the first of `stageTsqueries` that the row matches. */
export function selectStageIndex(stageTsqueries: string[] | Expression<string[]>): Expression<number> {
    return sql`(
        select ordinality - 1 from unnest((select ${stageTsqueries}::tsquery[])) with ordinality as stage (query)
        where lexemes @@ query limit 1
    )`;
}
