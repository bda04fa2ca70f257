import { z } from 'zod';
import { MAX_MONEY_AMOUNT } from './limits';

// Lower case, because services compare ids with those that PostgreSQL returns.
export const idSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

/** Whole VND or points. */
export const moneySchema = z.int().min(0).max(MAX_MONEY_AMOUNT);

/** ISO 8601 instant. */
export const timestampSchema = z.iso.datetime({ offset: true });

/** Calendar day in Vietnam, as YYYY-MM-DD. */
export const dateSchema = z.iso.date().regex(/^2/);

/** Calendar month in Vietnam, as YYYY-MM. */
export const monthSchema = z.string().regex(/^2\d{3}-(0[1-9]|1[0-2])$/);

/** A boolean in a query string or multipart field. */
export const booleanParamSchema = z.union([z.boolean(), z.stringbool()]);

/** User-typed text: trimmed, NFC-normalized and bounded. */
export function createTextSchema(maxLength: number, minLength = 1): z.ZodString {
    return z.string().trim().normalize('NFC').min(minLength).max(maxLength);
}

export const searchTextSchema = createTextSchema(200, 0);
export const reasonSchema = createTextSchema(500);
export const reasonBodySchema = z.object({ reason: reasonSchema });
