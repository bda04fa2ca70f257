import { formatErrorText, type ErrorCode, type ErrorDetails, type ErrorResponse } from '@kho-zin/contract';

/** An error response of the API. */
export class ApiError extends Error {
    readonly status: number;
    readonly code: string;
    readonly details: ErrorDetails | undefined;

    constructor(status: number, { code, message, details }: Omit<ErrorResponse['error'], 'requestId'>) {
        super(message);
        this.status = status;
        this.code = code;
        this.details = details;
    }
}

/** A request that got no response from the API, so its outcome is unknown. */
export class NetworkError extends Error {}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
    return error instanceof ApiError && error.code === code;
}

export function isTransientError(error: unknown): boolean {
    return error instanceof NetworkError || (error instanceof ApiError && error.status >= 500);
}

/** Returns the user-facing text of `error`. A string is taken to be that text already. */
export function getErrorText(error: unknown): string {
    if (typeof error === 'string') return error;
    if (hasErrorCode(error, 'unauthenticated'))
        return 'Thao tác chưa được thực hiện vì phiên trước đã kết thúc. Hãy thử lại sau khi đăng nhập.';
    if (error instanceof ApiError) return formatErrorText(error.code, error.details, 'vi');
    if (error instanceof NetworkError) return 'Không kết nối được máy chủ. Hãy kiểm tra mạng rồi thử lại.';
    return formatErrorText('internal_error', undefined, 'vi');
}
