import { z } from 'zod';
import { createIssueOptions, type LocalizedText } from '../core';

const MAX_IDENTIFIER_LENGTH = 254;

/** A string schema whose output is `normalize(input)`, and which fails with `errorText` when that is null. */
export function createNormalizedSchema(
    normalize: (input: string) => string | null,
    errorText: LocalizedText
): z.ZodType<string, string> {
    return z
        .string()
        .trim()
        .min(1)
        .max(MAX_IDENTIFIER_LENGTH)
        .transform((input, context) => {
            const normalized = normalize(input);
            if (normalized !== null) return normalized;
            context.addIssue({ code: 'custom', ...createIssueOptions(errorText) });
            return z.NEVER;
        })
        .pipe(z.string());
}
