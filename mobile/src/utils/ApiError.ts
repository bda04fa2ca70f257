import type { ErrorCode, ErrorDetails } from '@kho-zin/contract';

/** Failures that the client detects itself; the server never sends these codes. */
type ClientErrorCode = 'offline' | 'timeout' | 'invalid_response';

export type ApiErrorCode = ErrorCode | ClientErrorCode;

/** The failure of an HTTP call or of a socket event's acknowledgement. */
export class ApiError extends Error {
    override readonly name = 'ApiError';
    readonly code: ApiErrorCode;
    readonly details: ErrorDetails | undefined;

    constructor(code: ApiErrorCode, details?: ErrorDetails) {
        super(`API call failed with code "${code}"`);
        this.code = code;
        this.details = details;
    }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
    return error instanceof ApiError && codes.includes(error.code);
}
