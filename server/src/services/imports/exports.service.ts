import {
    getVietnamDate,
    IMPORT_KIND_LABELS,
    listImportColumns,
    tokenizeText,
    type ImportField,
    type ImportKind,
    type ImportTarget
} from '@kho-zin/contract';
import type { Context } from '../../context';
import { findActiveListingRecordPage, loadFitmentIndex } from '../catalog';
import type { FileContent } from '../files';
import { createXlsxFile, iteratePages, type XlsxColumn } from '../spreadsheets';
import { getImportStore } from './import-run.service';
import { findImportRowPage } from './imports.repository';
import { getImport } from './imports.service';
import { REFERENCE_TABLES } from './reference-tables';

type ExportRow<Field extends string = string> = Record<Field, string | number | null>;

const NUMBER_FIELDS = ['retailPrice', 'C04', 'C03', 'C02', 'C01', 'onHand', 'vatRate', 'stockVersion', 'engineCc'];
const UNGROUPED_NUMBER_FIELDS = ['yearFrom', 'yearTo', 'row'];
const COLUMN_WIDTHS: Record<string, number> = {
    partNo: 22,
    substituteNo: 22,
    code: 22,
    name: 46,
    modelLines: 26,
    description: 60,
    message: 80
};
const ERROR_COLUMNS = [
    { field: 'row', header: 'Dòng' },
    { field: 'code', header: 'Mã' },
    { field: 'name', header: 'Tên' },
    { field: 'column', header: 'Cột' },
    { field: 'message', header: 'Lỗi' },
    { field: 'sheet', header: 'Trang tính' }
];

function getColumnFormat(field: string): XlsxColumn<ExportRow>['format'] {
    if (NUMBER_FIELDS.includes(field)) return 'number';
    return UNGROUPED_NUMBER_FIELDS.includes(field) ? 'ungroupedNumber' : 'text';
}

function toXlsxColumn({ field, header }: { field: string; header: string }): XlsxColumn<ExportRow> {
    return { header, getValue: (row) => row[field], format: getColumnFormat(field), width: COLUMN_WIDTHS[field] };
}

function buildFileName(...words: string[]): string {
    return `${words.flatMap(tokenizeText).join('-')}.xlsx`;
}

async function* iterateListingRows(
    { db }: Context,
    storeId: string
): AsyncGenerator<ExportRow<ImportField<'listings'>>> {
    const { lineNamesById } = await loadFitmentIndex(db);
    for await (const listing of iteratePages((page) => findActiveListingRecordPage(db, storeId, page))) {
        yield {
            ...listing,
            ...listing.tierPrices,
            modelLines: listing.modelLineIds.map((id) => lineNamesById.get(id)).join(', '),
            modelCodes: listing.modelCodes.join(', ')
        };
    }
}

async function* iterateErrorRows({ db }: Context, importId: string): AsyncGenerator<ExportRow> {
    const faultyRows = iteratePages((page) => findImportRowPage(db, importId, { ...page, outcome: 'faulty' }));
    for await (const { sheet, row, code, name, problems } of faultyRows) {
        yield* problems.map((problem) => ({ sheet, row, code, name, ...problem }));
    }
}

export function createImportTemplate(kind: ImportKind): FileContent {
    const name = IMPORT_KIND_LABELS[kind];
    const columns = listImportColumns(kind)
        .filter(({ field }) => field !== 'stockVersion')
        .map(toXlsxColumn);
    return createXlsxFile(buildFileName('mẫu', name), { name, columns, rows: [] });
}

export async function exportCatalog(context: Context, { kind, storeId }: ImportTarget): Promise<FileContent> {
    const sheet = { name: IMPORT_KIND_LABELS[kind], columns: listImportColumns(kind).map(toXlsxColumn) };
    const date = getVietnamDate(context.clock.now());
    if (kind !== 'listings') {
        const rows = iteratePages((page) => REFERENCE_TABLES[kind].loadPage(context.db, page));
        return createXlsxFile(buildFileName(sheet.name, date), { ...sheet, rows });
    }
    const store = await getImportStore(context, storeId);
    return createXlsxFile(buildFileName(sheet.name, store.name, date), {
        ...sheet,
        rows: iterateListingRows(context, store.id)
    });
}

export async function exportImportErrors(context: Context, importId: string): Promise<FileContent> {
    const { fileName } = await getImport(context, importId);
    return createXlsxFile(buildFileName('lỗi', fileName.replace(/\.\w+$/, '')), {
        name: 'Dòng lỗi',
        columns: ERROR_COLUMNS.map(toXlsxColumn),
        rows: iterateErrorRows(context, importId)
    });
}
