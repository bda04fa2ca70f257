import { foldText } from '@kho-zin/contract';
import type { Cell } from './sheet';

const FORMULA_ERROR = /^#(N\/A|REF!|VALUE!|NAME\?|DIV\/0!|NUM!|NULL!|ERROR!)$/i;
const NO_VALUE_MARK = /^(N\/A|NULL|[-–—]+)$/i;
const TOTAL_LABEL = /^(tong( cong| so| tien| hop)?|cong|(grand |sub ?)?total)\b[^a-z]*$|^tong cong\b/;
// Excel keeps a code as text when it is written ="0012" or '0012.
const TEXT_MARK = /^="(.*)"$|^'(\d.*)$/;

export function getCellText(cell: Cell | undefined): string {
    if (typeof cell === 'number') return String(cell);
    return cell ? cell.replace(TEXT_MARK, '$1$2') : '';
}

/** True for a formula error such as #N/A, and for a dash in place of a value. */
export function isPlaceholderText(text: string): boolean {
    return FORMULA_ERROR.test(text) || NO_VALUE_MARK.test(text);
}

export function isTotalLabel(text: string): boolean {
    return TOTAL_LABEL.test(foldText(text));
}

/** True for text such as "8.93E+12", which is how Excel saves a long number after dropping its last digits. */
export function isScientificNotation(text: string): boolean {
    return /^\d([.,]\d+)?E\+\d+$/i.test(text);
}

export type ParsedNumber = { value: number } | { problem: 'not_a_number' | 'ambiguous' };

const CURRENCY = /^(vn[dđ]|[đ₫])\s*|\s*(vn[dđ]|đồng|dong|[dđ₫])$/;
const THOUSANDS_SUFFIX = /\s*(k|nghìn|ngàn)$/;
const GROUPED_NUMBER = /^([1-9]\d{0,2}([.,'’ ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;
const PLAIN_NUMBER = /^(\d+)(?:[.,](\d+))?$/;
/** "1237.000" is either a number with one group separator missing or one with three decimals. */
const PARTLY_GROUPED_NUMBER = /^\d{4,}[.,]\d{3}$/;

/**
 * Reads a price or a quantity as people type it: "5.237.000 đ", "5,237,000.00", "185k". Both are whole numbers, so a
 * separator before three digits is a group separator.
 */
export function parseNumberCell(cell: Cell): ParsedNumber {
    if (typeof cell === 'number') return { value: cell };
    const text = getCellText(cell).normalize('NFKC').toLowerCase().replace(CURRENCY, '');
    const digits = text.replace(/^[-−+]\s*/, '').replace(THOUSANDS_SUFFIX, '');
    if (PARTLY_GROUPED_NUMBER.test(digits) || isScientificNotation(digits)) return { problem: 'ambiguous' };

    const match = GROUPED_NUMBER.exec(digits) ?? PLAIN_NUMBER.exec(digits);
    if (!match) return { problem: 'not_a_number' };
    const exponent = THOUSANDS_SUFFIX.test(text) ? 3 : 0;
    const magnitude = Number(`${match[1]?.replace(/\D/g, '')}.${match.at(-1) ?? 0}e${exponent}`);
    return { value: /^[-−]/.test(text) ? -magnitude : magnitude };
}
