import {
    IMPORT_COLUMNS,
    type ImportDetail,
    type ImportRow,
    type ImportRowQuery,
    type ImportSheet,
    type ImportStatus,
    type ImportTarget,
    type Page,
    type SheetLayout
} from '@kho-zin/contract';
import { runInTransaction, type Context } from '../../context';
import { createId } from '../../db';
import { AppError, requireFound } from '../../errors';
import type { Actor } from '../access';
import { storeFile, type UploadedFile } from '../files';
import { enqueueJob } from '../jobs';
import { consumeRateLimit, type RateLimit } from '../rate-limits';
import { getCellText, MAX_TITLE_ROWS, readSpreadsheet, type Sheet } from '../spreadsheets';
import { IMPORT_JOB_NAME } from './import-jobs.service';
import { getImportStore } from './import-run.service';
import { findImportDetail, findImportRowPage, insertImport, updateImport } from './imports.repository';
import { assertValidLayouts, detectLayouts } from './layouts';
import { truncateText } from './row-reader';

const UPLOAD_LIMIT: RateLimit = { name: 'import-upload', limit: 120, windowSeconds: 3600 };

function describeSheet({ name, rows }: Sheet): ImportSheet {
    const topRows = rows
        .slice(0, MAX_TITLE_ROWS)
        .map(({ number, cells }) => ({ number, cells: cells.map(getCellText).map(truncateText) }));
    return { name, rowCount: rows.length, topRows };
}

export async function getImport({ db }: Context, id: string): Promise<ImportDetail> {
    return requireFound(await findImportDetail(db, id), `Import ${id}`);
}

export async function listImportRows(
    context: Context,
    id: string,
    query: ImportRowQuery
): Promise<Page<ImportRow & { position: number }>> {
    await getImport(context, id);
    return findImportRowPage(context.db, id, query);
}

export async function uploadImport(
    context: Context,
    actor: Actor,
    { kind, storeId }: ImportTarget,
    file: UploadedFile
): Promise<ImportDetail> {
    await consumeRateLimit(context, UPLOAD_LIMIT, actor.userId);
    const store = kind === 'listings' ? await getImportStore(context, storeId) : undefined;
    const sheets = await readSpreadsheet(file.bytes, { aliases: IMPORT_COLUMNS[kind] });

    return runInTransaction(context, async (context) => {
        const id = createId();
        const content = { bytes: file.bytes, contentType: 'application/octet-stream' };
        await insertImport(context.db, {
            id,
            kind,
            storeId: store?.id,
            fileId: await storeFile(context, content, { isPublic: false, ownerId: null }),
            fileName: file.name,
            sheets: JSON.stringify(sheets.map(describeSheet)),
            layouts: JSON.stringify(detectLayouts(kind, sheets)),
            status: 'uploaded',
            actorId: actor.userId,
            createdAt: context.clock.now()
        });
        return getImport(context, id);
    });
}

function startStep(
    context: Context,
    id: string,
    expectedStatuses: ImportStatus[],
    changes: { status: ImportStatus; actorId: string; layouts?: string }
): Promise<ImportDetail> {
    return runInTransaction(context, async (context) => {
        const isStarted = await updateImport(context.db, id, expectedStatuses, {
            ...changes,
            progressPercent: 0,
            failureText: null
        });
        const detail = await getImport(context, id);
        if (!isStarted)
            throw new AppError(
                'import_status_conflict',
                `Import ${id} is ${detail.status}, not ${expectedStatuses.join(' or ')}.`
            );
        await enqueueJob(context, IMPORT_JOB_NAME, id);
        return detail;
    });
}

export async function startImportPreview(
    context: Context,
    actor: Actor,
    id: string,
    layouts: SheetLayout[]
): Promise<ImportDetail> {
    const { kind, sheets } = await getImport(context, id);
    if (layouts.length !== sheets.length)
        throw new AppError('validation_failed', `layouts must have ${sheets.length} entries, one per sheet.`);
    assertValidLayouts(kind, layouts);
    return startStep(context, id, ['uploaded', 'previewed', 'failed'], {
        status: 'checking',
        actorId: actor.userId,
        layouts: JSON.stringify(layouts)
    });
}

export function startImportApply(context: Context, actor: Actor, id: string): Promise<ImportDetail> {
    return startStep(context, id, ['previewed'], { status: 'applying', actorId: actor.userId });
}
