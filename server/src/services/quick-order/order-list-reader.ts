import {
    getPartKey,
    IMPORT_COLUMNS,
    MAX_ORDER_LINES,
    MAX_STOCK_QUANTITY,
    type OrderListProblem
} from '@kho-zin/contract';
import { AppError } from '../../errors';
import {
    detectHeader,
    getCellText,
    isPlaceholderText,
    isTotalLabel,
    parseNumberCell,
    readSpreadsheet,
    type Header,
    type Sheet,
    type SheetRow
} from '../spreadsheets';
import { findCodeWords, parseTypedLine, type RowValues } from './typed-line';

const COLUMN_ALIASES = {
    code: IMPORT_COLUMNS.listings.partNo,
    // prettier-ignore
    qty: [
        'Số lượng đặt', 'SL đặt', 'Số lượng đặt hàng', 'Số lượng mua', 'SL mua', 'Số lượng', 'SL', 'Order qty',
        'Quantity', 'Qty'
    ]
};
const COLUMN_NAMES = { code: 'Mã hàng', qty: 'Số lượng' };
const MAX_ROW_TEXT_LENGTH = 300;

type Column = keyof typeof COLUMN_ALIASES;

export interface OrderListEntry {
    row: number;
    text: string;
    code: string;
    qty: number;
}

interface OrderList {
    entries: OrderListEntry[];
    problems: OrderListProblem[];
    sheetName: string | null;
}

function findAmbiguousColumn({ fields }: Header<Column>): Column | undefined {
    return (['code', 'qty'] as const).find((column) => fields.filter((field) => field === column).length !== 1);
}

/** A header that names only one of the two columns is refused, because a price could be read as the quantity. */
function findHeader({ rows }: Sheet): Header<Column> | undefined {
    const header = detectHeader(rows, COLUMN_ALIASES);
    if (!header || header.fields.length === 1) return undefined;
    const column = findAmbiguousColumn(header);
    if (!column) return header;
    throw new AppError('order_list_column_unclear', `Row ${header.headerRow} must name exactly one ${column} column.`, {
        row: header.headerRow,
        column: COLUMN_NAMES[column]
    });
}

function hasCompleteHeader({ rows }: Sheet): boolean {
    const header = detectHeader(rows, COLUMN_ALIASES);
    return header !== undefined && !findAmbiguousColumn(header);
}

/** True for a total, and for a title, note or repeated header, none of which has a digit or a hyphenated code. */
function isAnnotation({ cells }: SheetRow): boolean {
    const texts = cells.map(getCellText);
    return texts.some(isTotalLabel) || !texts.some((text) => /\d|\w-\w/.test(text));
}

function readColumns({ cells }: SheetRow, { fields }: Header<Column>, sheet: Sheet): RowValues {
    return {
        code: getCellText(cells[fields.indexOf('code')]),
        qty: cells[fields.indexOf('qty')] ?? '',
        // An unquoted "1,000" spills into a further cell.
        isAmbiguous: sheet.delimiter === ',' && cells.slice(fields.length).some((cell) => cell !== '')
    };
}

function checkRow(row: number, text: string, values: RowValues): OrderListEntry | OrderListProblem {
    const { code, qty, isAmbiguous } = values;
    if (getPartKey(code) === '' || isPlaceholderText(code))
        return { row, text, column: 'code', reason: 'missing_code' };

    const problem = { row, text, column: 'qty' } as const;
    if (qty === '' || isPlaceholderText(getCellText(qty))) return { ...problem, reason: 'missing_qty' };
    const parsed = parseNumberCell(qty);
    if (isAmbiguous || ('problem' in parsed && parsed.problem === 'ambiguous'))
        return { ...problem, reason: 'ambiguous_qty' };
    if ('problem' in parsed || !Number.isInteger(parsed.value) || parsed.value < 1 || parsed.value > MAX_STOCK_QUANTITY)
        return { ...problem, reason: 'invalid_qty' };
    return { row, text, code, qty: parsed.value };
}

/** Restores the line as it was typed. If a cell quotes the delimiter, tabs keep the cells apart instead. */
function joinCells({ cells }: SheetRow, { delimiter = '\t' }: Sheet): string {
    const texts = cells.map(getCellText).filter((text) => text !== '');
    return texts.join(texts.some((text) => text.includes(delimiter)) ? '\t' : delimiter);
}

/** Returns no result for a row that is not meant as an order line. */
function readRow(row: SheetRow, sheet: Sheet, header?: Header<Column>): (OrderListEntry | OrderListProblem)[] {
    if (row.number === header?.headerRow || isAnnotation(row)) return [];
    const line = joinCells(row, sheet);
    const text = line.slice(0, MAX_ROW_TEXT_LENGTH);
    const isTitleRow = header !== undefined && row.number < header.headerRow;
    // People add lines to a pasted table by hand, without its delimiter.
    const isTyped = !header || isTitleRow || (sheet.delimiter !== undefined && row.cells.length === 1);

    const values = isTyped ? parseTypedLine(text) : readColumns(row, header, sheet);
    if (values.code === '' && values.qty === '') return [];
    if (isTitleRow && (values.qty === '' || findCodeWords(values.code).length === 0)) return [];
    const isTruncated = isTyped && line.length > MAX_ROW_TEXT_LENGTH;
    return [checkRow(row.number, text, { ...values, isAmbiguous: values.isAmbiguous || isTruncated })];
}

function createEmptyListError(): AppError {
    return new AppError('order_list_empty', 'The list has no row with a code or a quantity.');
}

function createLongListError(): AppError {
    return new AppError('order_list_too_long', `The list has more than ${MAX_ORDER_LINES} rows.`, {
        maxRows: MAX_ORDER_LINES
    });
}

/** Rewords the errors that speak of a file, since the list may have been pasted. */
async function readSheets(bytes: Buffer): Promise<Sheet[]> {
    try {
        return await readSpreadsheet(bytes, { aliases: COLUMN_ALIASES, maxRows: MAX_ORDER_LINES });
    } catch (error) {
        if (error instanceof AppError && error.code === 'spreadsheet_empty') throw createEmptyListError();
        if (error instanceof AppError && error.code === 'spreadsheet_too_many_rows') throw createLongListError();
        throw error;
    }
}

/** Reads pasted text or a CSV or XLSX file. Of a workbook it reads the first sheet with both headers, or the first. */
export async function readOrderList(bytes: Buffer): Promise<OrderList> {
    const sheets = await readSheets(bytes);
    const sheet = sheets.find(hasCompleteHeader) ?? sheets[0];
    if (!sheet) throw createEmptyListError();

    const header = findHeader(sheet);
    const results = sheet.rows.flatMap((row) => readRow(row, sheet, header));
    if (results.length === 0) throw createEmptyListError();
    if (results.length > MAX_ORDER_LINES) throw createLongListError();
    return {
        entries: results.filter((result) => 'code' in result),
        problems: results.filter((result) => 'reason' in result),
        sheetName: sheets.length > 1 ? sheet.name : null
    };
}
