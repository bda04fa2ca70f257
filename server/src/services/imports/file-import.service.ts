import { IMPORT_COLUMNS, type ImportCounts } from '@kho-zin/contract';
import type { Context } from '../../context';
import type { UploadedFile } from '../files';
import { getHeaderTexts, readSpreadsheet } from '../spreadsheets';
import { listDataRows } from './data-rows';
import { commitImport, countOutcomes, planImport, runExclusively, type ImportRun } from './import-run.service';
import { assertValidLayouts, detectLayouts } from './layouts';

export interface PriceListReport extends Omit<ImportCounts, 'faulty'> {
    /** `sheet` is set when several sheets were read. */
    errors: { sheet?: string; row: number; column: string; message: string }[];
    ignoredColumns: string[];
}

/** Imports a price list with its detected columns, in one step. */
export async function importPriceList(
    context: Context,
    file: UploadedFile,
    { storeId, isDryRun = false }: { storeId: string; isDryRun?: boolean }
): Promise<PriceListReport> {
    const sheets = await readSpreadsheet(file.bytes, { aliases: IMPORT_COLUMNS.listings });
    const layouts = detectLayouts('listings', sheets);
    assertValidLayouts('listings', layouts);
    const rows = await listDataRows('listings', sheets, layouts);

    const run: ImportRun = { kind: 'listings', storeId, fileName: file.name, actorId: null, rows };
    if (isDryRun) await planImport(context, run);
    else await runExclusively(context, () => commitImport(context, run));

    const { faulty, ...counts } = countOutcomes(rows);
    const errors = rows
        .filter((row) => row.outcome === 'faulty')
        .map((row) => row.toResult())
        .flatMap(({ sheet, row, problems }) =>
            problems.map((problem) => ({ sheet: sheet ?? undefined, row, ...problem }))
        );
    const ignoredColumns = layouts.flatMap(({ isIncluded, headerRow, fields }, sheetIndex) =>
        getHeaderTexts(sheets[sheetIndex]?.rows ?? [], headerRow).filter(
            (header, index) => isIncluded && header && !fields[index]
        )
    );
    return { ...counts, errors, ignoredColumns };
}
