import { buildMediaUrl } from '@kho-zin/contract';
import { sql, type Expression, type RawBuilder } from 'kysely';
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

/** Selects the URL of a public image from its file id; null when the id is null. */
export function selectMediaUrl(fileId: Expression<string | null>): RawBuilder<string | null> {
    return sql`${sql.lit(buildMediaUrl(''))} || ${fileId}`;
}

export function isConstraintViolation(error: unknown, constraintName: string): boolean {
    return error instanceof pg.DatabaseError && error.constraint === constraintName;
}
