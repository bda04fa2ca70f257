import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import pg from 'pg';
import type { TestServer } from '../support';

/** Returns each "schema.table.column", of every schema, that contains one of `values` in any letter case. */
export async function findColumnsContaining({ context: { auxiliaryPool } }: TestServer, values: string[]) {
    const { rows: columns } = await auxiliaryPool.query(`
        select format('%I.%I', table_schema, table_name) as table_name, column_name, data_type
        from information_schema.columns where table_schema not in ('pg_catalog', 'information_schema')`);
    const columnQueries = columns.map(({ table_name, column_name, data_type }) => {
        const column = pg.escapeIdentifier(column_name);
        const text = data_type === 'bytea' ? `encode(${column}, 'escape')` : `${column}::text`;
        return `select '${table_name}.${column_name}' as name from ${table_name} where ${text} ilike any($1)`;
    });
    const patterns = values.map((value) => `%${value}%`);
    const { rows } = await auxiliaryPool.query(`${columnQueries.join(' union ')} order by name`, [patterns]);
    return rows.map(({ name }) => name);
}

export async function listStoredFiles({ filesDirectory }: TestServer) {
    const entries = await readdir(filesDirectory, { recursive: true, withFileTypes: true });
    return entries.filter((entry) => entry.isFile()).map((entry) => path.join(entry.parentPath, entry.name));
}

export async function findFilesContaining(server: TestServer, values: string[]) {
    const matchingPaths = [];
    for (const filePath of await listStoredFiles(server)) {
        const bytes = await readFile(filePath);
        if (values.some((value) => bytes.includes(value))) matchingPaths.push(filePath);
    }
    return matchingPaths;
}
