import { BYTES_PER_MEGABYTE, MAX_SPREADSHEET_BYTES, MAX_SPREADSHEET_ROWS } from '@kho-zin/contract';
import { AppError } from '../../errors';
import { readDelimitedSheet } from './delimited-reader';
import type { ColumnAliases } from './header';
import type { Sheet } from './sheet';

const ZIP_SIGNATURE = '504b0304';
/** The container of .xls files and of encrypted .xlsx files. */
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';
const UTF_16_BYTE_ORDER_MARK = 'fffe';
/** Binary data, a PDF, or the HTML that some accounting programs save under the name .xls. */
const NON_TABULAR_TEXT = /\0|^\s*(%PDF-|<[?!a-z])/i;

export interface ReadOptions {
    /** The expected headers, which identify the delimiter of a text file. */
    aliases: ColumnAliases<string>;
    maxRows?: number;
}

export function assertSpreadsheetSize(byteCount: number): void {
    if (byteCount <= MAX_SPREADSHEET_BYTES) return;
    throw new AppError('file_too_large', `The file exceeds ${MAX_SPREADSHEET_BYTES} bytes.`, {
        maxMegabytes: MAX_SPREADSHEET_BYTES / BYTES_PER_MEGABYTE
    });
}

/** Accepts UTF-8, and the UTF-16 that Excel saves as "Unicode Text". */
function decodeText(bytes: Buffer): string {
    const encoding = bytes.toString('hex', 0, 2) === UTF_16_BYTE_ORDER_MARK ? 'utf-16le' : 'utf-8';
    const text = new TextDecoder(encoding).decode(bytes);
    if (NON_TABULAR_TEXT.test(text))
        throw new AppError('spreadsheet_unreadable', 'The file is neither XLSX nor delimited text.');
    if (text.includes('\ufffd'))
        throw new AppError('spreadsheet_not_unicode', `The file is not valid ${encoding} text.`);
    return text;
}

async function readWorkbook(bytes: Buffer, maxRows: number): Promise<Sheet[]> {
    const { readXlsxSheets } = await import('./xlsx-reader');
    try {
        return await readXlsxSheets(bytes, maxRows);
    } catch (error) {
        throw error instanceof AppError
            ? error
            : new AppError('spreadsheet_unreadable', 'The file is not a complete XLSX workbook.');
    }
}

/** Returns the non-empty sheets of an XLSX, CSV or TSV file, or of pasted text. The content decides the format. */
export async function readSpreadsheet(
    bytes: Buffer,
    { aliases, maxRows = MAX_SPREADSHEET_ROWS }: ReadOptions
): Promise<Sheet[]> {
    assertSpreadsheetSize(bytes.length);
    const signature = bytes.toString('hex', 0, 4);
    if (signature === COMPOUND_FILE_SIGNATURE)
        throw new AppError('spreadsheet_legacy_format', 'The file is an XLS or encrypted workbook.');

    const sheets =
        signature === ZIP_SIGNATURE
            ? await readWorkbook(bytes, maxRows)
            : [await readDelimitedSheet(decodeText(bytes), aliases, maxRows)];
    const filledSheets = sheets.filter((sheet) => sheet.rows.length > 0);
    if (filledSheets.length === 0) throw new AppError('spreadsheet_empty', 'The file has no rows.');
    return filledSheets;
}
