import { z } from 'zod';
import { accountErrors } from './account';
import { adminErrors } from './admin';
import { authErrors } from './auth';
import { businessErrors } from './business';
import { catalogErrors } from './catalog';
import { chatErrors } from './chat';
import type { Language } from './core';
import { coreErrors } from './core/core.errors';
import { diagramErrors } from './diagrams';
import { importErrors } from './imports';
import { invoiceErrors } from './invoices';
import { orderErrors } from './orders';
import { partnerErrors } from './partners';
import { pointsErrors } from './points';
import { searchErrors } from './search';
import { storeErrors } from './stores';
import { formatNumber } from './text';

export const ERROR_DEFINITIONS = {
    ...coreErrors,
    ...accountErrors,
    ...adminErrors,
    ...authErrors,
    ...businessErrors,
    ...catalogErrors,
    ...chatErrors,
    ...diagramErrors,
    ...importErrors,
    ...invoiceErrors,
    ...orderErrors,
    ...partnerErrors,
    ...pointsErrors,
    ...searchErrors,
    ...storeErrors
};
export type ErrorCode = keyof typeof ERROR_DEFINITIONS;

export type ErrorDetails = Record<string, unknown>;

export const errorResponseSchema = z.object({
    error: z.object({
        code: z.string(),
        /** Technical English, for developers and logs. Users see `formatErrorText`. */
        message: z.string(),
        details: z.record(z.string(), z.unknown()).optional(),
        requestId: z.string()
    })
});
export type ErrorResponse = z.output<typeof errorResponseSchema>;

export function isErrorCode(code: string): code is ErrorCode {
    return Object.hasOwn(ERROR_DEFINITIONS, code);
}

/** Returns the user-facing text of an error. A code from a newer server gets the generic text. */
export function formatErrorText(code: string, details: ErrorDetails | undefined, language: Language): string {
    const template = ERROR_DEFINITIONS[isErrorCode(code) ? code : 'internal_error'][language];
    return template.replace(/\{\{(\w+)\}\}/g, (_match, name: string) => {
        const value = details?.[name];
        return typeof value === 'number' ? formatNumber(value) : String(value ?? '');
    });
}
