import { stdnum } from 'stdnum';
import { createNormalizedSchema } from './normalized-schema';

const PERSONAL_ID = /^\d{12}$/;
const ENTITY_CODE_LENGTH = 10;

/** Returns a tax code as 10 digits, "10-3" for a branch, or 12 digits for a personal ID; null when it is invalid. */
export function normalizeTaxCode(input: string): string | null {
    const digits = input.replace(/[\s.-]/g, '');
    if (PERSONAL_ID.test(digits)) return digits;
    if (!stdnum.VN?.mst?.validate(digits).isValid) return null;
    const branchCode = digits.slice(ENTITY_CODE_LENGTH);
    return branchCode ? `${digits.slice(0, ENTITY_CODE_LENGTH)}-${branchCode}` : digits;
}

export const taxCodeSchema = createNormalizedSchema(normalizeTaxCode, {
    vi: 'Mã số thuế chưa đúng',
    en: 'This is not a valid tax code'
});
