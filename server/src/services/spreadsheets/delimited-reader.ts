import { pipeline } from 'node:stream/promises';
import { setImmediate } from 'node:timers/promises';
import { MAX_SPREADSHEET_COLUMNS } from '@kho-zin/contract';
import { CsvError, parse } from 'csv-parse';
import { parse as parseSync } from 'csv-parse/sync';
import { AppError } from '../../errors';
import { countFields, detectHeader, type ColumnAliases } from './header';
import { assertRowLimit, cleanCellText, createRowLimitError, isEmptyRow, type Sheet, type SheetRow } from './sheet';

/** In order of preference: commas are also common inside names and prices. */
const DELIMITERS = ['\t', ';', '|', ','];
const PARSER_OPTIONS = { relax_quotes: true, relax_column_count: true, record_delimiter: ['\r\n', '\n', '\r'] };
const CHUNK_BYTES = 64 * 1024;
const MAX_LINE_LENGTH = 64 * 1024;
const SAMPLE_ROW_COUNT = 60;
/** The size of an Excel sheet, all of whose empty rows a careless export can hold. */
const MAX_RECORD_COUNT = 1_048_576;

function toSheetRow(record: string[], recordIndex: number): SheetRow {
    return { number: recordIndex + 1, cells: record.slice(0, MAX_SPREADSHEET_COLUMNS).map(cleanCellText) };
}

/** Trimming on the left lets a quoted cell follow ", ". It would swallow the empty cells of tab-separated text. */
function getParserOptions(delimiter: string) {
    return { ...PARSER_OPTIONS, delimiter, ltrim: delimiter !== '\t' };
}

/** Prefers the delimiter that reveals the most known headers, then the one that splits the most rows. */
function detectDelimiter(text: string, aliases: ColumnAliases<string>): string {
    const sample = text.slice(0, CHUNK_BYTES);
    const scores = DELIMITERS.map((delimiter) => {
        const options = { ...getParserOptions(delimiter), to: SAMPLE_ROW_COUNT, skip_records_with_error: true };
        const rows = parseSync(sample, options).map(toSheetRow);
        const splitRowCount = rows.filter((row) => row.cells.length > 1).length;
        return countFields(detectHeader(rows, aliases)) * SAMPLE_ROW_COUNT + splitRowCount;
    });
    return DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ',';
}

/** Scanning lines is much faster than parsing them, so an oversized file is refused at once. */
function assertLineLimits(text: string, maxRows: number): void {
    let lineCount = 0;
    for (const [line] of text.matchAll(/[^\r\n]+/g)) {
        if (line.length > MAX_LINE_LENGTH)
            throw new AppError('spreadsheet_unreadable', `A line exceeds ${MAX_LINE_LENGTH} characters.`);
        if (/[^\s,;|"]/.test(line)) assertRowLimit(++lineCount, maxRows);
    }
}

async function* iterateChunks(bytes: Buffer): AsyncGenerator<Buffer> {
    for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
        yield bytes.subarray(start, start + CHUNK_BYTES);
        await setImmediate();
    }
}

export async function readDelimitedSheet(
    text: string,
    aliases: ColumnAliases<string>,
    maxRows: number
): Promise<Sheet> {
    assertLineLimits(text, maxRows);
    const rows: SheetRow[] = [];
    let recordCount = 0;

    async function collectRows(records: AsyncIterable<string[]>): Promise<void> {
        for await (const record of records) {
            const row = toSheetRow(record, recordCount++);
            if (recordCount > MAX_RECORD_COUNT) throw createRowLimitError(maxRows);
            if (!isEmptyRow(row.cells)) rows.push(row);
        }
    }

    const delimiter = detectDelimiter(text, aliases);
    const parser = parse(getParserOptions(delimiter));
    try {
        await pipeline(iterateChunks(Buffer.from(text)), parser, collectRows);
    } catch (error) {
        if (!(error instanceof CsvError)) throw error;
        const row = parser.info.records + 1;
        throw new AppError('spreadsheet_unclosed_quote', `Row ${row} has an unclosed quote (${error.code}).`, { row });
    }
    return { name: '', delimiter, rows };
}
