import { posix } from 'node:path';
import { MAX_SPREADSHEET_COLUMNS, MAX_SPREADSHEET_SHEETS } from '@kho-zin/contract';
import { AppError } from '../../errors';
import { assertRowLimit, cleanCellText, isEmptyRow, type Cell, type Sheet, type SheetRow } from './sheet';
import { openXlsxArchive, type XlsxArchive } from './xlsx-archive';

// exceljs is not used here: its streaming reader corrupts a multi-byte letter that spans two chunks, and its other
// reader blocks the event loop while it builds the whole workbook.

const UNCALCULATED_FORMULA = '#VALUE!';

interface WorkbookParts {
    sheets: { name: string; path: string }[];
    sharedStringsPath?: string;
}

/** Hidden sheets are left out. */
async function readWorkbookParts(archive: XlsxArchive): Promise<WorkbookParts> {
    const parts: WorkbookParts = { sheets: [] };
    const pathsById = new Map<string | undefined, string>();
    await archive.visitXml('xl/_rels/workbook.xml.rels', {
        onOpen(_name, { Id: id, Type: type = '', Target: target = '' }) {
            const path = posix.resolve('/xl', target).slice(1);
            if (type.endsWith('/worksheet')) pathsById.set(id, path);
            if (type.endsWith('/sharedStrings')) parts.sharedStringsPath = path;
        }
    });
    await archive.visitXml('xl/workbook.xml', {
        onOpen(name, { 'r:id': id, name: sheetName = '', state = 'visible' }) {
            const path = pathsById.get(id);
            if (name === 'sheet' && path && state === 'visible')
                parts.sheets.push({ name: cleanCellText(sheetName), path });
        }
    });
    return parts;
}

/** XLSX writes a carriage return as "_x000D_". */
function decodeText(text: string): string {
    return cleanCellText(
        text.replace(/_x([0-9A-F]{4})_/g, (_match, hex: string) => String.fromCharCode(parseInt(hex, 16)))
    );
}

async function readSharedStrings(archive: XlsxArchive, path: string): Promise<string[]> {
    const strings: string[] = [];
    let textRuns: string[] = [];
    await archive.visitXml(path, {
        onOpen(name) {
            if (name === 'si') textRuns = [];
        },
        onClose(name, text) {
            if (name === 't') textRuns.push(text);
            // A phonetic guide is not part of the text.
            else if (name === 'rPh') textRuns.pop();
            else if (name === 'si') strings.push(decodeText(textRuns.join('')));
        }
    });
    return strings;
}

/** "AB12" is column index 27 of row 12. */
function parseCellReference(reference: string): { columnIndex: number; rowNumber: number } {
    const letters = reference.replace(/\d/g, '');
    const columnNumber = [...letters].reduce((total, letter) => total * 26 + parseInt(letter, 36) - 9, 0);
    return { columnIndex: columnNumber - 1, rowNumber: Number(reference.slice(letters.length)) };
}

function decodeCell(type: string, value: string, hasFormula: boolean, sharedStrings: string[]): Cell {
    if (value === '') return hasFormula && type !== 'str' ? UNCALCULATED_FORMULA : '';
    if (type === 's') return sharedStrings[Number(value)] ?? '';
    if (type === 'b') return value === '1' ? 'TRUE' : 'FALSE';
    return type === 'n' ? Number(value) : decodeText(value);
}

function setCell(cells: Cell[], columnIndex: number, value: Cell): void {
    if (value === '' || !(columnIndex < MAX_SPREADSHEET_COLUMNS)) return;
    while (cells.length < columnIndex) cells.push('');
    cells[columnIndex] = value;
}

/** A cell that is merged down several rows, such as a brand, applies to each of them. */
function fillMergedCells(rows: SheetRow[], mergedRanges: string[]): void {
    const pendingMerges = mergedRanges
        .map((range) => {
            const [start = '', end = ''] = range.split(':');
            return { ...parseCellReference(start), lastRowNumber: parseCellReference(end).rowNumber };
        })
        .sort((first, second) => second.rowNumber - first.rowNumber);
    const activeMerges = new Map<number, { value: Cell; lastRowNumber: number }>();

    for (const { number, cells } of rows) {
        for (let merge = pendingMerges.at(-1); merge && merge.rowNumber <= number; merge = pendingMerges.at(-1)) {
            const value = merge.rowNumber === number ? cells[merge.columnIndex] : undefined;
            if (value !== undefined) activeMerges.set(merge.columnIndex, { value, lastRowNumber: merge.lastRowNumber });
            pendingMerges.pop();
        }
        for (const [columnIndex, { value, lastRowNumber }] of activeMerges) {
            if (number <= lastRowNumber) setCell(cells, columnIndex, value);
        }
    }
}

async function readRows(
    archive: XlsxArchive,
    path: string,
    sharedStrings: string[],
    countRow: () => void
): Promise<SheetRow[]> {
    const rows: SheetRow[] = [];
    const mergedRanges: string[] = [];
    let row: SheetRow = { number: 0, cells: [] };
    let cell = { columnIndex: -1, type: 'n', value: '', hasFormula: false };

    await archive.visitXml(path, {
        // Without the optional `r` attribute, a row or cell follows the previous one.
        onOpen(name, { r: reference, t: type = 'n', ref: range }) {
            if (name === 'c') {
                const columnIndex = reference ? parseCellReference(reference).columnIndex : cell.columnIndex + 1;
                cell = { columnIndex, type, value: '', hasFormula: false };
            } else if (name === 'row') {
                row = { number: Number(reference) || row.number + 1, cells: [] };
                cell.columnIndex = -1;
            } else if (name === 'f') cell.hasFormula = true;
            else if (name === 'mergeCell' && range) mergedRanges.push(range);
        },
        onClose(name, text) {
            if (name === 'v' || name === 't') cell.value += text;
            else if (name === 'c')
                setCell(row.cells, cell.columnIndex, decodeCell(cell.type, cell.value, cell.hasFormula, sharedStrings));
            else if (name === 'row' && !isEmptyRow(row.cells)) {
                countRow();
                rows.push(row);
            }
        }
    });
    fillMergedCells(rows, mergedRanges);
    return rows;
}

export async function readXlsxSheets(bytes: Buffer, maxRows: number): Promise<Sheet[]> {
    const archive = await openXlsxArchive(bytes);
    const { sheets: sheetParts, sharedStringsPath } = await readWorkbookParts(archive);
    if (sheetParts.length > MAX_SPREADSHEET_SHEETS) {
        throw new AppError('spreadsheet_too_complex', `The workbook has more than ${MAX_SPREADSHEET_SHEETS} sheets.`);
    }
    const sharedStrings = sharedStringsPath ? await readSharedStrings(archive, sharedStringsPath) : [];

    const sheets: Sheet[] = [];
    let rowCount = 0;
    for (const { name, path } of sheetParts) {
        sheets.push({
            name,
            rows: await readRows(archive, path, sharedStrings, () => assertRowLimit(++rowCount, maxRows))
        });
    }
    return sheets;
}
