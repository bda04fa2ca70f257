import {
    foldText,
    listImportColumns,
    MAX_SPREADSHEET_ROWS,
    type ImportKind,
    type SheetLayout
} from '@kho-zin/contract';
import { iterateBatches } from '../../batches';
import { AppError } from '../../errors';
import {
    createRowLimitError,
    getCellText,
    getHeaderTexts,
    isTotalLabel,
    MAX_TITLE_ROWS,
    type Sheet,
    type SheetRow
} from '../spreadsheets';
import { getKeyField } from './layouts';
import { RowReader, type TableColumns } from './row-reader';

const THOUSANDS_NOTE = /\b(dvt|don vi|gia)\b.*\b((nghin|ngan) (dong|d|vnd)|(?<![\d.,])1[.,]?000 ?(dong|d|vnd))\b/;

function describeColumns(kind: ImportKind, sheet: Sheet, layout: SheetLayout, sheetName: string | null): TableColumns {
    const headerTexts = getHeaderTexts(sheet.rows, layout.headerRow);
    return {
        sheetName,
        indexesByField: new Map(layout.fields.flatMap((field, index) => (field ? [[field, index]] : []))),
        headersByField: new Map(
            listImportColumns(kind).map(({ field, header }) => [
                field,
                headerTexts[layout.fields.indexOf(field)] || header
            ])
        )
    };
}

/** True for a total, a section title, a repeated header, a footnote or a signature line. */
function isAnnotation({ cells }: SheetRow, keyIndex: number, keyHeader: string | undefined): boolean {
    const code = getCellText(cells[keyIndex]);
    if (/^\S*\d\S*$/.test(code)) return false;

    const texts = cells.map(getCellText).filter((text) => text !== '');
    const labels = code ? [code] : texts;
    if (code === keyHeader || labels.some(isTotalLabel)) return true;
    return texts.length === 1 || (!/^\w+$/.test(code) && !texts.some((text) => /\d/.test(text)));
}

function assertPricesInDong(sheet: Sheet, { headerRow }: SheetLayout): void {
    const note = sheet.rows
        .slice(0, MAX_TITLE_ROWS)
        .find(
            ({ number, cells }) =>
                number <= headerRow &&
                cells.some((cell) => THOUSANDS_NOTE.test(foldText(getCellText(cell).slice(0, 100))))
        );
    if (note)
        throw new AppError('import_prices_in_thousands', `Row ${note.number} declares prices in thousands.`, {
            row: note.number
        });
}

/** Returns a check for a row of delimited text whose cells were shifted by an unquoted delimiter. */
function createAlignmentCheck(sheet: Sheet, { headerRow }: SheetLayout): (row: SheetRow) => boolean {
    const headerWidth = getHeaderTexts(sheet.rows, headerRow).length;
    if (sheet.name !== '' || headerWidth === 0) return () => true;
    const cellCounts = Uint8Array.from(sheet.rows, (row) => row.cells.length).sort();
    // Some programs end every row with a delimiter, so the median row can be longer than the header.
    const maxCellCount = Math.max(headerWidth, cellCounts[Math.floor((cellCounts.length - 1) / 2)] ?? 0);
    return ({ cells }) => cells.length <= maxCellCount && cells.slice(headerWidth).every((cell) => cell === '');
}

/** Returns a reader for each data row of the included sheets. */
export async function listDataRows(kind: ImportKind, sheets: Sheet[], layouts: SheetLayout[]): Promise<RowReader[]> {
    const keyField = getKeyField(kind);
    const hasSeveralSheets = layouts.filter((layout) => layout.isIncluded).length > 1;
    const readers: RowReader[] = [];

    for (const [sheetIndex, sheet] of sheets.entries()) {
        const layout = layouts[sheetIndex];
        if (!layout?.isIncluded) continue;
        assertPricesInDong(sheet, layout);
        const columns = describeColumns(kind, sheet, layout, hasSeveralSheets ? sheet.name : null);
        const keyIndex = layout.fields.indexOf(keyField);
        const isAligned = createAlignmentCheck(sheet, layout);

        for await (const rows of iterateBatches(sheet.rows.filter((row) => row.number > layout.headerRow))) {
            for (const row of rows) {
                if (isAnnotation(row, keyIndex, columns.headersByField.get(keyField))) continue;
                const reader = new RowReader(row, columns);
                if (!isAligned(row)) {
                    reader.reject(
                        keyField,
                        'Dòng có nhiều ô hơn dòng tiêu đề. Hãy đặt tên hoặc số có dấu phân cách trong ngoặc kép'
                    );
                }
                readers.push(reader);
            }
        }
    }
    if (readers.length === 0) throw new AppError('spreadsheet_empty', 'The file has no rows below its header.');
    if (readers.length > MAX_SPREADSHEET_ROWS) throw createRowLimitError(MAX_SPREADSHEET_ROWS);
    return readers;
}
