import type { Page, PageQuery, SortDirection } from '@kho-zin/contract';
import { sql, type Expression, type SelectQueryBuilder, type SqlBool, type StringReference } from 'kysely';
import { z } from 'zod';
import { AppError } from '../errors';

export function encodeCursor(value: unknown): string {
    return Buffer.from(JSON.stringify(value)).toString('base64url');
}

export function decodeCursor<Schema extends z.ZodType>(cursor: string, schema: Schema): z.output<Schema> {
    try {
        return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
    } catch {
        throw new AppError('validation_failed', 'cursor is not a nextCursor value of this list.');
    }
}

/** Returns the first `limit` of `rows`, with a cursor when there are more. */
export function createPage<Row>(
    rows: Row[],
    limit: number,
    getCursorValue: (row: Row) => unknown,
    hasMore = false
): Page<Row> {
    const items = rows.slice(0, limit);
    const lastRow = hasMore || rows.length > limit ? items.at(-1) : undefined;
    return { items, nextCursor: lastRow ? encodeCursor(getCursorValue(lastRow)) : null };
}

export interface PageRequest extends PageQuery {
    /** An earlier statement found more rows than `limit`, so the list goes on even if one of them has since left it. */
    hasMore?: boolean;
}

export interface PageOrder<DB, Table extends keyof DB> {
    /** Non-null columns or expressions that are unique together, such as `createdAt` and `id`. */
    keys: (StringReference<DB, Table> | Expression<unknown>)[];
    direction: SortDirection;
}

function toExpressions(keys: (string | Expression<unknown>)[]): Expression<unknown>[] {
    return keys.map((key) => (typeof key === 'string' ? sql.ref(key) : key));
}

/** Sorts `query` and starts it after `cursor`, without limiting it. */
export function seekPage<DB, Table extends keyof DB, Row>(
    query: SelectQueryBuilder<DB, Table, Row>,
    cursor: PageQuery['cursor'],
    { keys, direction }: PageOrder<DB, Table>
): SelectQueryBuilder<DB, Table, Row> {
    const keyExpressions = toExpressions(keys);
    let sortedQuery = query;
    for (const key of keyExpressions) sortedQuery = sortedQuery.orderBy(key, direction);
    if (!cursor) return sortedQuery;
    const lastKey = decodeCursor(cursor, z.array(z.union([z.string(), z.number(), z.boolean()])).length(keys.length));
    const operator = sql.raw(direction === 'asc' ? '>' : '<');
    return sortedQuery.where(sql<SqlBool>`(${sql.join(keyExpressions)}) ${operator} (${sql.join(lastKey)})`);
}

/** Runs `query` with keyset pagination, so that a deep page costs the same as the first when an index covers the keys. */
export async function fetchPage<DB, Table extends keyof DB, Row>(
    query: SelectQueryBuilder<DB, Table, Row>,
    { limit, cursor, hasMore }: PageRequest,
    order: PageOrder<DB, Table>
): Promise<Page<Row>> {
    const rows = await seekPage(query, cursor, order)
        .limit(limit + 1)
        .select(sql`json_build_array(${sql.join(toExpressions(order.keys))})`.as('pageKey'))
        .$castTo<{ pageKey: unknown }>()
        .execute();
    const { items, nextCursor } = createPage(rows, limit, (row) => row.pageKey, hasMore);
    return { items: items.map(({ pageKey, ...row }) => row as Row), nextCursor };
}
