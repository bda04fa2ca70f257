import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import type pg from 'pg';
import { createPreparingPool } from './pool';
import type { Tables } from './tables';

export type Database = Kysely<Tables>;

export function createDatabase(pool: pg.Pool): Database {
    return new Kysely<Tables>({
        dialect: new PostgresDialect({ pool: createPreparingPool(pool) }),
        plugins: [new CamelCasePlugin()]
    });
}
