import type { ImportCounts, ImportKind } from '@kho-zin/contract';
import { runInTransaction, type Context } from '../../context';
import { runWithAdvisoryLock } from '../../db';
import { AppError, requireFound } from '../../errors';
import { recordAudit } from '../audit';
import { findListingStore, type ListingStore } from '../catalog';
import type { ImportPlan, ProgressListener } from './import-plan';
import { refreshCatalogStatistics } from './imports.repository';
import { planListingImport } from './listing-plan.service';
import { planReferenceImport } from './reference-plan.service';
import type { RowReader } from './row-reader';

const PLANNING_PROGRESS_SHARE = 0.3;
/** From this many new rows, query plans would suffer until autovacuum next analyzes the tables. */
const MIN_ROWS_FOR_ANALYZE = 5000;

export interface ImportRun {
    kind: ImportKind;
    storeId: string | null;
    fileName: string;
    /** Null for the CLI. */
    actorId: string | null;
    /** Planning and applying record each row's outcome in its reader. */
    rows: RowReader[];
}

/** One import runs at a time across all processes, which bounds memory and rules out deadlocks between imports. */
export function runExclusively<Result>(context: Context, work: () => Promise<Result>): Promise<Result> {
    return runWithAdvisoryLock(context.auxiliaryPool, 'catalog-import', work);
}

export async function getImportStore({ db }: Context, storeId: string | null | undefined): Promise<ListingStore> {
    if (!storeId) throw new AppError('validation_failed', 'storeId is required for the kind "listings".');
    return requireFound(await findListingStore(db, storeId), `Store ${storeId}`);
}

export function countOutcomes(rows: RowReader[]): ImportCounts {
    const counts = { created: 0, updated: 0, unchanged: 0, faulty: 0 };
    for (const { outcome } of rows) counts[outcome]++;
    return counts;
}

export async function planImport(
    context: Context,
    { kind, storeId, rows }: ImportRun,
    onProgress: ProgressListener = () => undefined
): Promise<ImportPlan> {
    if (kind !== 'listings') return planReferenceImport(context, kind, rows, onProgress);
    return planListingImport(context, await getImportStore(context, storeId), rows, onProgress);
}

interface CommitOptions {
    onProgress?: ProgressListener;
    beforeCommit?: (context: Context) => Promise<void>;
}

/** Plans and writes in one transaction, so an interrupted import leaves nothing behind. */
export async function commitImport(
    context: Context,
    run: ImportRun,
    { onProgress, beforeCommit }: CommitOptions = {}
): Promise<void> {
    const { kind, storeId, fileName, actorId, rows } = run;
    await runInTransaction(context, async (context) => {
        const writeRows = await planImport(context, run, (fraction) =>
            onProgress?.(fraction * PLANNING_PROGRESS_SHARE)
        );
        await writeRows(context, actorId, (fraction) =>
            onProgress?.(PLANNING_PROGRESS_SHARE + fraction * (1 - PLANNING_PROGRESS_SHARE))
        );
        await recordAudit(context, {
            actorId,
            action: 'import.apply',
            entityId: storeId ?? kind,
            entityLabel: fileName,
            after: { kind, ...countOutcomes(rows) }
        });
        await beforeCommit?.(context);
    });
    if (countOutcomes(rows).created >= MIN_ROWS_FOR_ANALYZE) await refreshCatalogStatistics(context.db);
}
