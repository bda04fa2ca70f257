import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { formatErrorText, idSchema, importErrors } from '@kho-zin/contract';
import { Command } from 'commander';
import type { Context } from '../context';
import { AppError, requireFound } from '../errors';
import { parseInput } from '../middleware/validation';
import type { UploadedFile } from '../services/files';
import { importPriceList } from '../services/imports';
import { assertSpreadsheetSize } from '../services/spreadsheets';
import { runCommand } from './command-context';

interface ImportOptions {
    store: string;
    dryRun?: boolean;
}

async function readPriceList(filePath: string): Promise<UploadedFile> {
    const stats = await stat(filePath).catch(() => undefined);
    assertSpreadsheetSize(requireFound(stats?.isFile() ? stats : undefined, `File ${path.resolve(filePath)}`).size);
    return { bytes: await readFile(filePath), name: path.basename(filePath) };
}

/** A file's refusal says how to save it, in the words that the panel shows. */
function explainFileError(error: unknown): never {
    if (!(error instanceof AppError && error.code in importErrors)) throw error;
    const { code, details } = error;
    throw new AppError(code, `${formatErrorText(code, details, 'vi')}\n${formatErrorText(code, details, 'en')}`);
}

async function importFile(context: Context, filePath: string, { store, dryRun }: ImportOptions): Promise<object> {
    const options = { storeId: parseInput(idSchema, store, '--store'), isDryRun: dryRun };
    const { ignoredColumns, ...report } = await importPriceList(context, await readPriceList(filePath), options).catch(
        explainFileError
    );
    if (ignoredColumns.length > 0) console.error(`Ignored columns: ${ignoredColumns.join(', ')}`);
    return report;
}

export const importCatalogCommand = new Command('import-catalog')
    .description("Import a store's price list. Good rows are applied; each bad row is listed in errors.")
    .argument('<file>', 'a CSV, TSV or XLSX file')
    .requiredOption('--store <id>', 'the id of the store')
    .option('--dry-run', 'report the result without changing anything')
    .action((filePath: string, options: ImportOptions) =>
        runCommand((context) => importFile(context, filePath, options))
    );
