import type { Cell } from '../spreadsheets';

/** The unchecked content of a row. */
export interface RowValues {
    code: string;
    qty: Cell;
    /** The row has a number that may or may not be its quantity. */
    isAmbiguous?: boolean;
}

const LIST_MARKER = /^(?:\d{1,3}[.)/]\s+|[-–•*+]\s*)/;
/** "10 x CODE". */
const LEADING_QUANTITY = /^(\d{1,4})\s*[x×*]\s+(.+)$/i;
/** The " x ", "×", " sl " or " - " before a final number. */
const QUANTITY_MARK = /(?:\s(?:x|sl|qty|số lượng|[-–]\s)|[×*])[\s:.]*(?=\d[\d.,]*\s*\p{L}*$)/iu;
const QUANTITY_WITH_UNIT =
    /(?<=[\s,;|:=])(\d[\d.,]*)\s*(?:c[aá]i|b[oộ]|chi[eế]c|c[aặ]p|chai|h[oộ]p|lon|s[oợ]i|con|c[aâ]y|b[iì]nh|pcs?)$/iu;
/** A comma separates fields, except inside a number that follows another separator, as in "CODE 1,000". */
const FIELD_SEPARATOR = /[\t;|:=]|(?<![\s;|:=]\d{1,3}(?:,\d{3}){0,2}),|,(?!\d)/;
const NUMBER = /^[-−+]?\d[\d.,\s]*$/;
const ORDINAL = /^\d{1,3}$/;
const FINAL_NUMBER = /\s([-−+]?\d[\d.,]*)$/;
/** A code alone, possibly with spaces in place of its dashes. */
const BARE_CODE = /^[\w\s./\p{Pd}]+$/u;
const CODE_WORD = /^(?=.*\d)(?=.*[a-z\p{Pd}])[\w.\p{Pd}]{6,}$/iu;

/** Returns the words of `text` that are shaped like a part number. */
export function findCodeWords(text: string): string[] {
    return text.split(/[\s()]+/).filter((word) => CODE_WORD.test(word));
}

/** Drops the part's name from beside a code. A field with several possible codes is kept whole, and matches nothing. */
function extractCode(field: string): string {
    const [codeWord, ...otherCodeWords] = findCodeWords(field);
    return codeWord && otherCodeWords.length === 0 && !BARE_CODE.test(field) ? codeWord : field;
}

function splitFields(line: string): string[] {
    return line
        .replace(LIST_MARKER, '')
        .replace(LEADING_QUANTITY, '$2\t$1')
        .replace(QUANTITY_MARK, '\t')
        .replace(QUANTITY_WITH_UNIT, '\t$1')
        .split(FIELD_SEPARATOR)
        .map((field) => field.trim())
        .filter((field) => field !== '');
}

/** After a name, an unmarked number can belong to the name, as in "má phanh Air Blade 125". */
function parseSingleField(field: string): RowValues {
    const match = FINAL_NUMBER.exec(field);
    if (!match?.[1]) return { code: extractCode(field), qty: '' };
    const code = field.slice(0, match.index).trim();
    return { code, qty: match[1], isAmbiguous: !BARE_CODE.test(code) };
}

/** Reads a code and a quantity from a line that no header describes, such as "2. 06430k44v80 x 5 bộ". */
export function parseTypedLine(line: string): RowValues {
    const fields = splitFields(line);
    if (fields.length <= 1) return parseSingleField(fields[0] ?? '');

    const firstIndex = fields.length > 2 && ORDINAL.test(fields[0] ?? '') ? 1 : 0;
    const codeIndex = Math.max(
        firstIndex,
        fields.findIndex((field) => findCodeWords(field).length > 0)
    );
    const laterFields = fields.slice(codeIndex + 1);
    const numbers = laterFields.filter((field) => NUMBER.test(field));
    return {
        code: extractCode(fields[codeIndex] ?? ''),
        qty: numbers[0] ?? laterFields.at(-1) ?? '',
        isAmbiguous: numbers.length > 1
    };
}
