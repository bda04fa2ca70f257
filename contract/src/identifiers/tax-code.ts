import { createNormalizedSchema } from './normalized-schema';

const PERSONAL_ID = /^\d{12}$/;
/** Province, sequence number, check digit and optional branch. Only the check digit may be zero. */
const ENTITY_CODE = /^(?!00)\d{2}(?!0{7})\d{8}(?:(?!000)\d{3})?$/;
const ENTITY_CODE_LENGTH = 10;
const CHECKSUM_WEIGHTS = [31, 29, 23, 19, 17, 13, 7, 5, 3];

// stdnum has this check, but would add every country's validators to the phone bundle. A test compares the two.
function hasValidCheckDigit(digits: string): boolean {
    const checksum = CHECKSUM_WEIGHTS.reduce((sum, weight, index) => sum + weight * Number(digits[index]), 0);
    return Number(digits[CHECKSUM_WEIGHTS.length]) === 10 - (checksum % 11);
}

/** Returns a tax code as 10 digits, "10-3" for a branch, or 12 digits for a personal ID; null when it is invalid. */
export function normalizeTaxCode(input: string): string | null {
    const digits = input.replace(/[\s.-]/g, '');
    if (PERSONAL_ID.test(digits)) return digits;
    if (!ENTITY_CODE.test(digits) || !hasValidCheckDigit(digits)) return null;
    const branchCode = digits.slice(ENTITY_CODE_LENGTH);
    return branchCode ? `${digits.slice(0, ENTITY_CODE_LENGTH)}-${branchCode}` : digits;
}

export const taxCodeSchema = createNormalizedSchema(normalizeTaxCode, {
    vi: 'Mã số thuế chưa đúng',
    en: 'This is not a valid tax code'
});
