import { Migrator, sql, type Migration } from 'kysely';
import type { Database } from './database';
import { MIGRATIONS } from './migrations';

/** Applies the pending migrations in one transaction. Kysely's lock makes concurrent calls safe. */
export async function migrateDatabase(db: Database, statementsByName = MIGRATIONS): Promise<string[]> {
    const migrations = Object.fromEntries(
        Object.entries(statementsByName).map(([name, statements]): [string, Migration] => [
            name,
            { up: async (transaction) => void (await sql.raw(statements).execute(transaction)) }
        ])
    );
    const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
    const { error, results = [] } = await migrator.migrateToLatest();
    if (error) throw error;
    return results.map((result) => result.migrationName);
}
