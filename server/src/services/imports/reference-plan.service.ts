import { formatIssue, IMPORT_COLUMNS } from '@kho-zin/contract';
import { iterateBatches } from '../../batches';
import type { Context } from '../../context';
import { iteratePages } from '../spreadsheets';
import type { ImportPlan, ProgressListener } from './import-plan';
import { getKeyField } from './layouts';
import { REFERENCE_TABLES, type ReferenceEntry, type ReferenceKind, type ReferenceTable } from './reference-tables';
import { createRepeatCheck, type RowReader } from './row-reader';

function readFilledCells(row: RowReader, kind: ReferenceKind): ReferenceEntry {
    const values: ReferenceEntry = {};
    for (const field of Object.keys(IMPORT_COLUMNS[kind])) {
        const value = REFERENCE_TABLES[kind].numberFields.includes(field)
            ? row.readWholeNumber(field)
            : row.readText(field);
        if (value !== undefined) values[field] = value;
    }
    return values;
}

/** Returns the entry as it would be saved, and records the row's problems and changes. */
function mergeEntry(
    table: ReferenceTable,
    row: RowReader,
    values: ReferenceEntry,
    current?: ReferenceEntry
): ReferenceEntry | undefined {
    const emptyEntry = Object.fromEntries(table.numberFields.map((field) => [field, null]));
    const { data: entry, error } = table.schema.safeParse({ ...emptyEntry, ...current, ...values });
    for (const issue of error?.issues ?? []) row.reject(String(issue.path[0]), formatIssue(issue, 'vi'));
    if (!entry) return undefined;

    table.check?.(row, entry, current);
    for (const [field, currentValue] of Object.entries(current ?? {})) {
        if (table.fixedFields.includes(field)) entry[field] = currentValue;
        else row.recordChange(field, String(currentValue ?? ''), String(entry[field] ?? ''));
    }
    return entry;
}

export async function planReferenceImport(
    { db }: Context,
    kind: ReferenceKind,
    rows: RowReader[],
    onProgress: ProgressListener
): Promise<ImportPlan> {
    const table = REFERENCE_TABLES[kind];
    const currentEntries = new Map<string, ReferenceEntry>();
    for await (const entry of iteratePages((page) => table.loadPage(db, page)))
        currentEntries.set(table.getKey(entry), entry);

    const keyField = getKeyField(kind);
    const checkRepeat = createRepeatCheck(keyField);
    const changedEntries: ReferenceEntry[] = [];
    let plannedCount = 0;
    for await (const batch of iterateBatches(rows)) {
        for (const row of batch) {
            const values = readFilledCells(row, kind);
            const current = currentEntries.get(table.getKey(values));
            const entry = mergeEntry(table, row, values, current);
            const name = values.name ?? values.substituteNo ?? current?.name ?? '';
            row.subject = { code: row.getText(keyField), name: String(name), isNew: !current };
            checkRepeat(row, table.getKey(values));
            if (entry && (row.outcome === 'created' || row.outcome === 'updated')) changedEntries.push(entry);
        }
        plannedCount += batch.length;
        await onProgress(plannedCount / rows.length);
    }

    return async (context, _actorId, onWriteProgress) => {
        let writtenCount = 0;
        for await (const entries of iterateBatches(changedEntries)) {
            await table.save(context, entries);
            writtenCount += entries.length;
            await onWriteProgress(writtenCount / changedEntries.length);
        }
    };
}
