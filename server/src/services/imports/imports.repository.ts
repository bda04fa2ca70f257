import type {
    ImportDetail,
    ImportOutcome,
    ImportRow,
    ImportRowQuery,
    ImportStatus,
    ImportSummary,
    Page,
    PageQuery
} from '@kho-zin/contract';
import { sql, type Insertable, type Selectable, type SelectQueryBuilder, type Updateable } from 'kysely';
import { fetchPage, type Database, type Tables } from '../../db';

export type ImportRecord = Selectable<Tables['imports']>;

function selectImportSummaries(db: Database): SelectQueryBuilder<Tables, 'imports', ImportSummary> {
    return db
        .selectFrom('imports')
        .select([
            'id',
            'kind',
            'storeId',
            'fileName',
            'status',
            'progressPercent',
            'counts',
            'failureText',
            'createdAt'
        ])
        .select((eb) => [
            eb.selectFrom('stores').select('name').whereRef('stores.id', '=', 'imports.storeId').as('storeName'),
            eb.selectFrom('users').select('displayName').whereRef('users.id', '=', 'imports.actorId').as('actorName')
        ]);
}

export function findImportPage(db: Database, page: PageQuery): Promise<Page<ImportSummary>> {
    return fetchPage(selectImportSummaries(db), page, { keys: ['imports.id'], direction: 'desc' });
}

export function findImportDetail(db: Database, id: string): Promise<ImportDetail | undefined> {
    return selectImportSummaries(db).select(['sheets', 'layouts']).where('id', '=', id).executeTakeFirst();
}

export function findImportRecord(db: Database, id: string): Promise<ImportRecord | undefined> {
    return db.selectFrom('imports').selectAll().where('id', '=', id).executeTakeFirst();
}

export async function findImportIds(db: Database, statuses: ImportStatus[]): Promise<string[]> {
    const rows = await db.selectFrom('imports').select('id').where('status', 'in', statuses).orderBy('id').execute();
    return rows.map((row) => row.id);
}

export async function insertImport(db: Database, record: Insertable<Tables['imports']>): Promise<void> {
    await db.insertInto('imports').values(record).execute();
}

/** Returns false when the import is in none of `expectedStatuses`. */
export async function updateImport(
    db: Database,
    id: string,
    expectedStatuses: ImportStatus[],
    changes: Updateable<Tables['imports']>
): Promise<boolean> {
    const { numUpdatedRows } = await db
        .updateTable('imports')
        .set(changes)
        .where('id', '=', id)
        .where('status', 'in', expectedStatuses)
        .executeTakeFirstOrThrow();
    return numUpdatedRows > 0;
}

export function deleteImportsBefore(db: Database, cutoff: Date): Promise<{ id: string; fileId: string }[]> {
    return db.deleteFrom('imports').where('createdAt', '<', cutoff.toISOString()).returning(['id', 'fileId']).execute();
}

export async function deleteImportRows(
    db: Database,
    importId: string,
    outcomes: readonly ImportOutcome[]
): Promise<void> {
    await db.deleteFrom('importRows').where('importId', '=', importId).where('outcome', 'in', outcomes).execute();
}

export async function insertImportRows(
    db: Database,
    importId: string,
    results: ImportRow[],
    previousPosition: number
): Promise<void> {
    await sql`
        insert into import_rows (import_id, outcome, position, result)
        select ${importId}, value ->> 'outcome', ordinality + ${previousPosition}, value
        from jsonb_array_elements(${JSON.stringify(results)}) with ordinality`.execute(db);
}

export async function findImportRowPage(
    db: Database,
    importId: string,
    { outcome, ...page }: ImportRowQuery
): Promise<Page<ImportRow & { position: number }>> {
    const query = db
        .selectFrom('importRows')
        .select(['position', 'result'])
        .where('importId', '=', importId)
        .where('outcome', '=', outcome);
    const { items, nextCursor } = await fetchPage(query, page, { keys: ['position'], direction: 'asc' });
    return { items: items.map(({ position, result }) => ({ ...result, position })), nextCursor };
}

export async function refreshCatalogStatistics(db: Database): Promise<void> {
    await sql`analyze (skip_locked) products (store_id, part_key, archived_at), stock, search_documents,
        search_sort_keys (id, kind, is_primary, store_id)`.execute(db);
}
