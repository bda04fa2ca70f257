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

export interface PageOrder<DB, Table extends keyof DB> {
    /** Non-null columns or expressions that are unique together, such as `createdAt` and `id`. */
    keys: (StringReference<DB, Table> | Expression<unknown>)[];
    direction: SortDirection;
}

/** Runs `query` with keyset pagination, so that a deep page costs the same as the first when an index covers the keys. */
export async function fetchPage<DB, Table extends keyof DB, Row>(
    query: SelectQueryBuilder<DB, Table, Row>,
    { limit, cursor }: PageQuery,
    { keys, direction }: PageOrder<DB, Table>
): Promise<Page<Row>> {
    const keyExpressions = keys.map((key) => (typeof key === 'string' ? sql.ref(key) : key));
    let pageQuery = query.limit(limit + 1);
    for (const key of keyExpressions) pageQuery = pageQuery.orderBy(key, direction);
    if (cursor) {
        const lastKey = decodeCursor(
            cursor,
            z.array(z.union([z.string(), z.number(), z.boolean()])).length(keys.length)
        );
        const operator = sql.raw(direction === 'asc' ? '>' : '<');
        pageQuery = pageQuery.where(sql<SqlBool>`(${sql.join(keyExpressions)}) ${operator} (${sql.join(lastKey)})`);
    }
    const rows = await pageQuery
        .select(sql`json_build_array(${sql.join(keyExpressions)})`.as('pageKey'))
        .$castTo<{ pageKey: unknown }>()
        .execute();
    return {
        items: rows.slice(0, limit).map(({ pageKey, ...row }) => row as Row),
        nextCursor: rows.length > limit ? encodeCursor(rows[limit - 1]?.pageKey) : null
    };
}
