import { AppError } from '../../errors';

/** Only XLSX has number cells; in them, "1.234" is not a thousand. An empty cell is ''. */
export type Cell = string | number;

export interface SheetRow {
    /** As a spreadsheet program numbers it, from 1. */
    number: number;
    cells: Cell[];
}

export interface Sheet {
    /** Empty for delimited text. */
    name: string;
    /** Absent for XLSX. */
    delimiter?: string;
    /** Without the empty rows. */
    rows: SheetRow[];
}

/** The header must be within this many non-empty rows of the top. */
export const MAX_TITLE_ROWS = 30;

export function isEmptyRow(cells: Cell[]): boolean {
    return cells.every((cell) => cell === '');
}

export function createRowLimitError(maxRows: number): AppError {
    return new AppError('spreadsheet_too_many_rows', `The file has more than ${maxRows} rows.`, { maxRows });
}

/** A reader cannot tell titles from data, so it allows for them. */
export function assertRowLimit(rowCount: number, maxRows: number): void {
    if (rowCount > maxRows + MAX_TITLE_ROWS) throw createRowLimitError(maxRows);
}

// Control characters, unpaired surrogates, and zero-width characters other than the joiner inside an emoji.
const INVISIBLE_CHARACTERS = /(?![\t\n]|\u200d\p{Extended_Pictographic})[\p{Cc}\p{Cf}\p{Cs}]/gu;

export function cleanCellText(text: string): string {
    return text.replace(/\r\n?/g, '\n').replace(INVISIBLE_CHARACTERS, '').normalize('NFC').trim();
}
