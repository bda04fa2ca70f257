import { MAX_JSON_DEPTH } from '@kho-zin/contract';
import type { z } from 'zod';
import { AppError } from '../errors';

const MAX_REPORTED_ISSUES = 20;
// PostgreSQL stores neither NUL nor an unpaired surrogate.
const UNSTORABLE_CHARACTER = /[\0\p{Surrogate}]/u;

function assertStorable(value: unknown, partName: string, depth: number): void {
    if (typeof value === 'string' && UNSTORABLE_CHARACTER.test(value)) {
        throw new AppError('validation_failed', `${partName} contains a NUL character or an unpaired surrogate.`);
    }
    if (typeof value !== 'object' || value === null) return;
    if (depth > MAX_JSON_DEPTH)
        throw new AppError('validation_failed', `${partName} is nested deeper than ${MAX_JSON_DEPTH} levels.`);
    for (const child of Object.values(value)) assertStorable(child, partName, depth + 1);
}

/** Validates one part of a request or a socket payload, and throws `validation_failed` naming each bad field. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown, partName: string): Output {
    assertStorable(input, partName, 1);
    const result = schema.safeParse(input);
    if (result.success) return result.data;
    const issues = result.error.issues
        .slice(0, MAX_REPORTED_ISSUES)
        .map(({ path, message }) => ({ path: [partName, ...path].join('.'), message }));
    throw new AppError('validation_failed', issues.map(({ path, message }) => `${path}: ${message}`).join('; '), {
        issues
    });
}
