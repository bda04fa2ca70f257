import { tokenizeText } from '@kho-zin/contract';
import { getCellText } from './cells';
import { MAX_TITLE_ROWS, type SheetRow } from './sheet';

/** The headers that identify each field, best first. */
export type ColumnAliases<Field extends string> = Record<Field, readonly string[]>;

export interface Header<Field extends string> {
    /** The row's own number. */
    headerRow: number;
    /** The field of each column. A field occurs twice only when two columns have the same header. */
    fields: (Field | null)[];
}

/** Qualifiers that leave a column's meaning as it is. "Chưa VAT" changes it, so such a column stays unrecognized. */
const NEUTRAL_SUFFIXES = /( (vnd|d|dong|bat buoc|(da )?(co|gom|bao gom) (vat|thue( vat| gtgt)?)))+$/;
const MAX_HEADER_LENGTH = 100;

function getHeaderKey(text: string): string {
    return tokenizeText(text).join(' ').replace(NEUTRAL_SUFFIXES, '').replaceAll(' ', '');
}

/** Returns the header of each column. In a header of two rows, an empty cell takes the text above it. */
export function getHeaderTexts(rows: SheetRow[], headerRow: number): string[] {
    const [upperCells = [], cells = []] = [headerRow - 1, headerRow].map(
        (number) => rows.slice(0, MAX_TITLE_ROWS).find((row) => row.number === number)?.cells
    );
    const fallbackCells = upperCells.filter((cell) => cell !== '').length > 1 ? upperCells : [];
    return Array.from({ length: Math.max(cells.length, fallbackCells.length) }, (_, index) =>
        getCellText(cells[index] || fallbackCells[index])
            .replace(/\s+/g, ' ')
            .slice(0, MAX_HEADER_LENGTH)
    );
}

function matchColumns<Field extends string>(headerTexts: string[], aliases: ColumnAliases<Field>): (Field | null)[] {
    const headerKeys = headerTexts.map(getHeaderKey);
    const fieldsByKey = new Map<string | undefined, Field>();
    for (const field in aliases) {
        fieldsByKey.set(
            aliases[field].map(getHeaderKey).find((key) => headerKeys.includes(key)),
            field
        );
    }
    return headerKeys.map((key) => fieldsByKey.get(key) ?? null);
}

export function countFields(header: Header<string> | undefined): number {
    return new Set(header?.fields.filter((field) => field !== null)).size;
}

/** Returns the row near the top that names the most fields, or undefined when no row names any. */
export function detectHeader<Field extends string>(
    rows: SheetRow[],
    aliases: ColumnAliases<Field>
): Header<Field> | undefined {
    let bestHeader: Header<Field> | undefined;
    for (const { number } of rows.slice(0, MAX_TITLE_ROWS)) {
        const header = { headerRow: number, fields: matchColumns(getHeaderTexts(rows, number), aliases) };
        if (countFields(header) > countFields(bestHeader)) bestHeader = header;
    }
    return bestHeader;
}
