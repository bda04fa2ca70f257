import {
    formatErrorText,
    IMPORT_COLUMNS,
    IMPORT_OUTCOMES,
    type ImportOutcome,
    type ImportStatus
} from '@kho-zin/contract';
import { subDays } from 'date-fns/subDays';
import { iterateBatches } from '../../batches';
import { runInTransaction, type Context } from '../../context';
import { AppError } from '../../errors';
import { deleteFiles, readPrivateFile } from '../files';
import { readSpreadsheet } from '../spreadsheets';
import { listDataRows } from './data-rows';
import { commitImport, countOutcomes, planImport, runExclusively } from './import-run.service';
import {
    deleteImportRows,
    deleteImportsBefore,
    findImportIds,
    findImportRecord,
    insertImportRows,
    updateImport,
    type ImportRecord
} from './imports.repository';
import type { RowReader } from './row-reader';

export const IMPORT_JOB_NAME = 'run-import';

const RUNNING_STATUSES: ImportStatus[] = ['checking', 'applying'];
const RETENTION_DAYS = 30;
/** Reading the file comes before this range, and storing the results after it. */
const ROW_PROGRESS_PERCENT = { start: 10, span: 80 };

async function storeResults(
    { db }: Context,
    id: string,
    status: ImportStatus,
    rows: RowReader[],
    outcomes: readonly ImportOutcome[]
): Promise<void> {
    await deleteImportRows(db, id, outcomes);
    let storedCount = 0;
    for await (const batch of iterateBatches(rows.filter((row) => outcomes.includes(row.outcome)))) {
        await insertImportRows(
            db,
            id,
            batch.map((row) => row.toResult()),
            storedCount
        );
        storedCount += batch.length;
    }
    const isUpdated = await updateImport(db, id, RUNNING_STATUSES, {
        status,
        progressPercent: 100,
        counts: JSON.stringify(countOutcomes(rows))
    });
    // A run that lost its lock with its connection rolls back if another run has finished the step.
    if (!isUpdated) throw new AppError('import_status_conflict', `Import ${id} is no longer running.`);
}

async function runStep(context: Context, record: ImportRecord): Promise<void> {
    const { id, kind } = record;
    const file = await readPrivateFile(context, record.fileId);
    const rows = await listDataRows(
        kind,
        await readSpreadsheet(file.content, { aliases: IMPORT_COLUMNS[kind] }),
        record.layouts
    );

    // Progress is written outside the import's transaction, so that the panel can see it.
    async function onProgress(fraction: number): Promise<void> {
        const progressPercent = Math.round(ROW_PROGRESS_PERCENT.start + fraction * ROW_PROGRESS_PERCENT.span);
        await updateImport(context.db, id, RUNNING_STATUSES, { progressPercent });
    }

    if (record.status === 'checking') {
        await planImport(context, { ...record, rows }, onProgress);
        await runInTransaction(context, (context) => storeResults(context, id, 'previewed', rows, IMPORT_OUTCOMES));
    } else {
        await deleteImportRows(context.db, id, IMPORT_OUTCOMES);
        // Only the faulty rows are kept, because the stock rows are locked by then.
        const storeFaultyRows = (context: Context) => storeResults(context, id, 'applied', rows, ['faulty']);
        await commitImport(context, { ...record, rows }, { onProgress, beforeCommit: storeFaultyRows });
    }
}

/** Runs the step that the import's status names. It does nothing when that step has finished meanwhile. */
export function runImportJob(context: Context, id: string): Promise<void> {
    return runExclusively(context, async () => {
        const record = await findImportRecord(context.db, id);
        if (!record || !RUNNING_STATUSES.includes(record.status)) return;
        try {
            await runStep(context, record);
        } catch (error) {
            const { code = 'internal_error', details } = error instanceof AppError ? error : {};
            await updateImport(context.db, id, RUNNING_STATUSES, {
                status: 'failed',
                failureText: formatErrorText(code, details, 'vi')
            });
            if (!(error instanceof AppError)) throw error;
        }
    });
}

/** Restarts the steps whose process died, which the queue would retry only after its 15-minute timeout. */
export async function resumeImports(context: Context): Promise<number> {
    const ids = await findImportIds(context.db, RUNNING_STATUSES);
    for (const id of ids) await runImportJob(context, id);
    return ids.length;
}

export function deleteOldImports(context: Context): Promise<number> {
    return runInTransaction(context, async (context) => {
        const imports = await deleteImportsBefore(context.db, subDays(context.clock.now(), RETENTION_DAYS));
        for (const { id } of imports) await deleteImportRows(context.db, id, IMPORT_OUTCOMES);
        await deleteFiles(
            context,
            imports.map((record) => record.fileId)
        );
        return imports.length;
    });
}
