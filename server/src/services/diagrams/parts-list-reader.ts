import {
    diagramRowInputSchema,
    getNameKey,
    getPartKey,
    MAX_DIAGRAM_ROWS,
    type DiagramRowInput,
    type ParsedPartsList
} from '@kho-zin/contract';
import { CsvError, parse } from 'csv-parse/sync';
import { AppError } from '../../errors';

type Column = keyof DiagramRowInput;
/** The cell index of each column; -1 when the list lacks it. */
type ColumnIndexes = Record<Column, number>;

interface Line {
    number: number;
    cells: string[];
}

interface Table {
    columns: ColumnIndexes;
    lines: Line[];
}

const DELIMITERS = ['\t', ';', ',', '|'];
const DEFAULT_COLUMNS: ColumnIndexes = { no: 0, partNo: 1, name: 2, quantity: 3, note: 4 };

/** In order of preference: "STT" may be a plain row counter beside the real callout number. */
// prettier-ignore
const HEADER_NAMES: Record<Column, string[]> = {
    no: ['số trên hình', 'số tham chiếu', 'vị trí', 'ref no', 'ref', 'callout', 'số', 'no', 'item', 'stt', 'số thứ tự', 'số tt', 'tt'],
    partNo: ['mã phụ tùng', 'mã số phụ tùng', 'mã chi tiết', 'mã hàng', 'mã pt', 'mã số', 'mã', 'part number', 'part no', 'sku'],
    name: ['tên tiếng việt', 'tên phụ tùng', 'tên chi tiết', 'tên hàng', 'tên hàng hóa', 'tên', 'mô tả', 'part name', 'name', 'description'],
    quantity: ['số lượng', 'số lượng lắp', 'sl', 'sl/xe', 'quantity', 'qty', 'reqd qty'],
    note: ['ghi chú', 'phiên bản', 'màu', 'note', 'notes', 'remarks', 'serial no']
};

const HEADER_KEYS = mapColumns((column) => HEADER_NAMES[column].map(getNameKey));

const TOTAL_ROW_KEY = /^(tong|tongcong|tongso|cong|total|grandtotal)$/;
const SPREADSHEET_ERROR = /^#[A-Z/0]+[!?]?$/;

function mapColumns<Value>(getValue: (column: Column) => Value): Record<Column, Value> {
    return {
        no: getValue('no'),
        partNo: getValue('partNo'),
        name: getValue('name'),
        quantity: getValue('quantity'),
        note: getValue('note')
    };
}

function splitLines(text: string, delimiter: string): Line[] {
    const lines: Line[] = [];
    try {
        parse(text, {
            delimiter,
            bom: true,
            record_delimiter: ['\r\n', '\n', '\r'],
            skip_empty_lines: true,
            relax_quotes: true,
            relax_column_count: true,
            on_record: (cells: string[], { lines: number }) => {
                lines.push({ number, cells: cells.map((cell) => cell.replace(/[\s\p{Cc}]+/gu, ' ').trim()) });
                return null;
            }
        });
    } catch (error) {
        // Quotes that are balanced for one delimiter may not be for another.
        if (error instanceof CsvError) return [];
        throw error;
    }
    return lines;
}

function readHeader({ cells }: Line): ColumnIndexes | undefined {
    const keys = cells.map((cell) => getNameKey(cell.replace(/\([^()]*\)/g, '')));
    const columns = mapColumns(
        (column) => HEADER_KEYS[column].map((key) => keys.indexOf(key)).find((index) => index >= 0) ?? -1
    );
    return columns.partNo >= 0 && columns.name >= 0 ? columns : undefined;
}

/** Reads "2", "02", "(2)", "2." and "2,0". Three decimals would be ambiguous with a thousands separator. */
function parseCount(text: string): number {
    return Number(/^\(?(\d+)(?:[.,]0{0,2})?\)?$/.exec(text.normalize('NFKC'))?.[1]);
}

function isPartNumber(text = ''): boolean {
    // A spreadsheet turns a long numeric code into scientific notation, which loses digits.
    return getPartKey(text) !== '' && !SPREADSHEET_ERROR.test(text) && !/^\d[.,]?\d*E\+\d+$/i.test(text);
}

/** Without a header, only a line in the default column order shows that the text is a parts list. */
function hasDefaultColumns({ cells: [no = '', partNo = '', name = ''] }: Line): boolean {
    return parseCount(no) > 0 && /\d/.test(partNo) && /^[\w ./-]{5,}$/.test(partNo) && /\p{L}/u.test(name);
}

function findTable(text: string): Table {
    const candidates = DELIMITERS.map((delimiter) => splitLines(text, delimiter));
    for (const lines of candidates) {
        for (const [index, line] of lines.entries()) {
            const columns = readHeader(line);
            if (columns && columns.no >= 0) return { columns, lines: lines.slice(index + 1) };
        }
    }
    const lines = candidates.find((candidate) => candidate.some(hasDefaultColumns));
    if (lines) return { columns: DEFAULT_COLUMNS, lines };
    throw new AppError(
        'parts_list_unreadable',
        'text has no number, part number and name columns, or has an unclosed quote.'
    );
}

function isPartLine(line: Line): boolean {
    const firstCell = line.cells.find(Boolean);
    return firstCell !== undefined && !TOTAL_ROW_KEY.test(getNameKey(firstCell)) && !readHeader(line);
}

/** Returns the row, or its first invalid column. */
function parseRow(cells: Record<Column, string>): DiagramRowInput | Column {
    if (!isPartNumber(cells.partNo)) return 'partNo';
    if (cells.name === '' || SPREADSHEET_ERROR.test(cells.name)) return 'name';
    const result = diagramRowInputSchema.safeParse({
        ...cells,
        no: parseCount(cells.no),
        quantity: cells.quantity === '' ? 1 : parseCount(cells.quantity)
    });
    return result.success ? result.data : (result.error.issues[0]?.path[0] as Column);
}

/** Reads cells copied from a spreadsheet or a CSV file. A line without a number is a variant of the line above it. */
export function parsePartsList(text: string): ParsedPartsList {
    const { columns, lines } = findTable(text);
    const partLines = lines.filter(isPartLine);
    if (partLines.length === 0) throw new AppError('parts_list_unreadable', 'text has a header but no rows.');
    if (partLines.length > MAX_DIAGRAM_ROWS) {
        throw new AppError(
            'parts_list_too_long',
            `text has ${partLines.length} rows; the limit is ${MAX_DIAGRAM_ROWS}.`,
            { max: MAX_DIAGRAM_ROWS }
        );
    }

    const list: ParsedPartsList = { rows: [], problems: [] };
    let previousNo = '';
    for (const line of partLines) {
        const cells = mapColumns((column) => line.cells[columns[column]] ?? '');
        cells.no ||= previousNo;
        previousNo = cells.no;
        const row = parseRow(cells);
        if (typeof row === 'string') list.problems.push({ line: line.number, column: row, value: cells[row] });
        else list.rows.push(row);
    }
    return list;
}
