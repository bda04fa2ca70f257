import { ACTIVE_STORE_STATUSES, buildMediaUrl } from '@kho-zin/contract';
import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';
import pg from 'pg';
import { v7 as uuidv7 } from 'uuid';

/** Returns a time-ordered UUID, which keeps primary key indexes append-only. */
export function createId(): string {
    return uuidv7();
}

/** Returns a LIKE pattern that matches `text` literally, anywhere in a value. */
export function buildContainsPattern(text: string): string {
    return `%${buildPrefixPattern(text)}`;
}

/** Returns a LIKE pattern that matches values which start with `text`, taken literally. */
export function buildPrefixPattern(text: string): string {
    return `${text.replace(/[\\%_]/g, '\\$&')}%`;
}

/** True when `column` contains `phrase`. It uses a trigram index on the column without its spaces. */
export function buildPhraseCondition(column: string, phrase: string): Expression<SqlBool> {
    const pattern = buildContainsPattern(phrase.replaceAll(' ', ''));
    return sql`(strpos(${sql.ref(column)}, ${phrase}) > 0 and replace(${sql.ref(column)}, ' ', '') like ${pattern})`;
}

/** Selects the URL of a public image from its file id; null when the id is null. */
export function selectMediaUrl(fileId: Expression<string | null>): RawBuilder<string | null> {
    return sql`${sql.lit(buildMediaUrl(''))} || ${fileId}`;
}

export function isConstraintViolation(error: unknown, constraintName: string): boolean {
    return error instanceof pg.DatabaseError && error.constraint === constraintName;
}

/** The SQL form of `isActiveStoreStatus`. Needs `stores` in the query. */
export const IS_ACTIVE_STORE = sql<SqlBool>`stores.status in (${sql.join(ACTIVE_STORE_STATUSES.map(sql.lit))})`;
