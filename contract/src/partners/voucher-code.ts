import { z } from 'zod';
import { createNormalizedSchema } from '../identifiers/normalized-schema';

const CODE_DIGIT_COUNT = 6;

/** The number of possible codes. A code is never reused. */
export const VOUCHER_CODE_CAPACITY = 10 ** CODE_DIGIT_COUNT;

export function formatVoucherCode(codeNumber: number): string {
    return `SV-${String(codeNumber).padStart(CODE_DIGIT_COUNT, '0')}`;
}

/** Accepts any case, with or without the prefix, and with spaces, dots or dashes. Returns null for other input. */
export function normalizeVoucherCode(input: string): string | null {
    const match = /^(?:SV)?(\d{6})$/i.exec(input.replace(/[\s.\u2010-\u2015-]/g, ''));
    return match && formatVoucherCode(Number(match[1]));
}

export const voucherCodeSchema = createNormalizedSchema(normalizeVoucherCode, {
    vi: 'Mã phiếu gồm 6 chữ số, ví dụ SV-123456',
    en: 'A voucher code has 6 digits, such as SV-123456'
});

export const voucherSecretSchema = z.string().regex(/^[0-9a-f]{32}$/);

/** A code as a partner presents it. Only a scanned QR code has the `secret`. */
export interface VoucherCredential {
    code: string;
    secret?: string;
}

export function buildVoucherQrPayload({ code, secret }: Required<VoucherCredential>): string {
    return `${code}:${secret}`;
}

export function parseVoucherQrPayload(payload: string): VoucherCredential | null {
    const [codeText = '', secret] = payload.split(':');
    const code = normalizeVoucherCode(codeText);
    return code && voucherSecretSchema.safeParse(secret).success ? { code, secret } : null;
}
