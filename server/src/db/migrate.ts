import { Migrator, sql, type Migration } from 'kysely';
import type { Database } from './database';
import { MIGRATIONS } from './migrations';

// Running servers lock tables in other orders than a migration does. Each attempt gives up, and releases what it holds,
// before PostgreSQL's deadlock check would abort either side.
const LOCK_ALL_TABLES = /* sql */ `
do $$
declare
    table_names text := (
        select string_agg(quote_ident(tablename), ', ') from pg_tables
        where schemaname = current_schema() and tableowner = current_user and tablename not like 'kysely%'
    );
begin
    while to_regclass('sessions') is not null loop
        begin
            set local lock_timeout = '100ms';
            -- Signed-in requests begin by reading this table, so those in progress end during the pause.
            lock table sessions;
            perform pg_sleep(0.3);
            execute 'lock table ' || table_names;
            set local lock_timeout to default;
            return;
        exception when lock_not_available or deadlock_detected then
            perform pg_sleep(1);
        end;
    end loop;
end $$;`;

/** Applies the pending migrations in one transaction. Kysely's lock makes concurrent calls safe. */
export async function migrateDatabase(db: Database, statementsByName = MIGRATIONS): Promise<string[]> {
    let areTablesLocked = false;
    async function applyStatements(transaction: Database, statements: string): Promise<void> {
        if (!areTablesLocked) await sql.raw(LOCK_ALL_TABLES).execute(transaction);
        areTablesLocked = true;
        await sql.raw(statements).execute(transaction);
    }

    const migrations = Object.fromEntries(
        Object.entries(statementsByName).map(([name, statements]): [string, Migration] => [
            name,
            { up: (transaction) => applyStatements(transaction, statements) }
        ])
    );
    const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
    const { error, results = [] } = await migrator.migrateToLatest();
    if (error) throw error;
    return results.map((result) => result.migrationName);
}
