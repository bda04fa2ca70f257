import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { createNormalizedSchema } from './normalized-schema';

// The "min" metadata checks lengths only, so the assigned mobile prefixes are listed here.
const MOBILE_NUMBER = /^0(3[2-9]|5[25689]|7[06-9]|8[1-9]|9\d)\d{7}$/;
const LANDLINE_NUMBER = /^02\d{9}$/;
const HOTLINE_NUMBER = /^1[89]00(\d{4}|\d{6})$/;

function removeSeparators(input: string): string {
    return input.replace(/[\s.()-]/g, '');
}

function parseNationalNumber(input: string): string {
    const parsed = parsePhoneNumberFromString(removeSeparators(input), { defaultCountry: 'VN', extract: false });
    return parsed?.countryCallingCode === '84' ? `0${parsed.nationalNumber}` : '';
}

/** Returns a Vietnamese mobile number as ten digits with the leading 0, or null for any other input. */
export function normalizeMobileNumber(input: string): string | null {
    const nationalNumber = parseNationalNumber(input);
    return MOBILE_NUMBER.test(nationalNumber) ? nationalNumber : null;
}

/** Like `normalizeMobileNumber`, but also accepts landlines and 1800/1900 hotlines. */
export function normalizePhoneNumber(input: string): string | null {
    const digits = removeSeparators(input);
    if (HOTLINE_NUMBER.test(digits)) return digits;
    const nationalNumber = parseNationalNumber(input);
    return MOBILE_NUMBER.test(nationalNumber) || LANDLINE_NUMBER.test(nationalNumber) ? nationalNumber : null;
}

/** Groups a normalized number for display: "0900 000 000", "1900 0000". */
export function formatPhoneNumber(phone: string): string {
    return phone.replace(/^(\d{4})(\d{3})(\d{3,4})$/, '$1 $2 $3').replace(/^(\d{4})(\d{4})$/, '$1 $2');
}

const INVALID_PHONE = { vi: 'Số điện thoại chưa đúng', en: 'This is not a valid Vietnamese phone number' };

export const mobileNumberSchema = createNormalizedSchema(normalizeMobileNumber, INVALID_PHONE);
export const phoneNumberSchema = createNormalizedSchema(normalizePhoneNumber, INVALID_PHONE);
