import { z } from 'zod';
import { createNormalizedSchema } from './normalized-schema';
import { normalizeMobileNumber } from './phone';

function normalizeEmail(input: string): string | null {
    const email = input.trim().toLowerCase();
    return z.regexes.email.test(email) ? email : null;
}

export type LoginKind = 'email' | 'phone';

export function getLoginKind(login: string): LoginKind {
    return login.includes('@') ? 'email' : 'phone';
}

/** Returns the unique form of a sign-in name: a lower-case e-mail address or a national mobile number. */
export function normalizeLogin(input: string): string | null {
    return getLoginKind(input) === 'email' ? normalizeEmail(input) : normalizeMobileNumber(input);
}

export const emailSchema = createNormalizedSchema(normalizeEmail, {
    vi: 'Địa chỉ e-mail chưa đúng',
    en: 'This is not a valid e-mail address'
});

export const loginSchema = createNormalizedSchema(normalizeLogin, {
    vi: 'Nhập số di động hoặc e-mail hợp lệ',
    en: 'Enter a valid mobile number or e-mail address'
});
