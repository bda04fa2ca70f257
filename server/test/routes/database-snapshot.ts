import pg from 'pg';
import type { TestServer } from '../support';

/** A refused request may write to these tables: they count attempts or schedule a cleanup. */
const BOOKKEEPING_TABLES = ['file_removals', 'search_misses', 'verification_codes', 'voucher_lookup_failures'];

export type DatabaseSnapshot = Awaited<ReturnType<typeof createDatabaseSnapshot>>;

/** Foreign keys are checked at the end of a statement, so within one the order of the tables does not matter. */
function combineStatements(statements: string[]) {
    return `with ${statements.map((statement, index) => `step_${index} as (${statement})`).join(', ')} select 1`;
}

/** Copies the tables, so that each request of a test can start from the same records. */
export async function createDatabaseSnapshot(server: TestServer) {
    const client = new pg.Client({ connectionString: server.databaseUrl, options: '-c jit=off' });
    await client.connect();
    const { rows: tables } = await client.query<{ name: string; columns: string }>(`
        select table_name as name, string_agg(quote_ident(column_name), ', ') as columns
        from information_schema.columns join information_schema.tables using (table_schema, table_name)
        where table_schema = 'public' and table_type = 'BASE TABLE' and is_generated = 'NEVER'
            and table_name not in ('rate_limits', 'socket_io_attachments')
        group by table_name`);
    const { rows: triggerTables } = await client.query<{ name: string }>(
        'select distinct tgrelid::regclass::text as name from pg_trigger where not tgisinternal'
    );
    await client.query('create schema snapshot');
    for (const { name } of tables) await client.query(`create table snapshot.${name} as table ${name}`);

    const checksumQuery = tables
        .map(({ name }) => `select '${name}' as name, sum(hashtext(record::text)) as checksum from ${name} record`)
        .join(' union all ');
    async function readChecksums() {
        const { rows } = await client.query({ name: 'checksums', text: checksumQuery });
        return new Map(rows.map(({ name, checksum }) => [name, checksum]));
    }
    const originalChecksums = await readChecksums();

    const deleteQuery = combineStatements(tables.map(({ name }) => `delete from ${name}`));
    const insertQuery = combineStatements(
        tables.map(
            ({ name, columns }) =>
                `insert into ${name} (${columns}) overriding system value select ${columns} from snapshot.${name}`
        )
    );
    const setTriggers = (action: 'enable' | 'disable') =>
        client.query(triggerTables.map(({ name }) => `alter table ${name} ${action} trigger user`).join('; '));

    return {
        /** Undoes every change since the snapshot, and returns the names of the tables that had changed. */
        async restore() {
            const checksums = await readChecksums();
            const changedTables = [...checksums.keys()].filter(
                (name) => checksums.get(name) !== originalChecksums.get(name)
            );
            if (changedTables.length === 0) return [];

            await client.query('begin; set local synchronous_commit = off');
            await setTriggers('disable');
            await client.query(deleteQuery);
            await client.query(insertQuery);
            await setTriggers('enable');
            await client.query('commit');
            server.context.caches.clear();
            return changedTables.filter((name) => !BOOKKEEPING_TABLES.includes(name));
        },
        close: () => client.end()
    };
}
