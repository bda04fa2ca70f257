import { MAX_JSON_BODY_BYTES, type ErrorResponse } from '@kho-zin/contract';
import type { Logger } from 'pino';
import { AppError } from '../errors';

// SQLSTATE classes 08, 53 and 57 (connection, resources, shutdown) and 40 (deadlock).
const TRANSIENT_ERROR_CODE = /^(08|40|53|57)|^ECONN/;
// pg reports a dropped connection by message only.
const CONNECTION_ERROR_MESSAGE = /Connection terminated|not queryable|timeout exceeded when trying to connect/;
// SQLSTATE class 22: a value does not fit its column type, as in a cursor from another list.
const DATA_EXCEPTION_CODE = /^22/;

function classifyError(error: unknown): AppError {
    const {
        status,
        syscall,
        code = '',
        message = ''
    } = Object(error) as Partial<NodeJS.ErrnoException> & { status?: number };
    if (status === 413) return new AppError('payload_too_large', `The body exceeds ${MAX_JSON_BODY_BYTES} bytes.`);
    if (status === 404) return new AppError('not_found', 'The file does not exist.');
    if (status && status < 500)
        return new AppError('malformed_request', 'The URL or the JSON body could not be parsed.');
    if (DATA_EXCEPTION_CODE.test(code))
        return new AppError('validation_failed', 'A value is out of range or has the wrong format.');
    // Every disk, socket and DNS error names its system call.
    if (syscall || TRANSIENT_ERROR_CODE.test(code) || CONNECTION_ERROR_MESSAGE.test(message)) {
        return new AppError('service_unavailable', 'The database or file storage is unavailable; retry the request.');
    }
    return new AppError('internal_error', 'The request failed; the server log has the cause under this requestId.');
}

/** Converts any thrown value to the API's error shape, for HTTP and sockets, and logs the unexpected ones. */
export function reportError(
    logger: Logger,
    error: unknown,
    requestId: string
): { status: number; body: ErrorResponse } {
    const { status, code, message, details } = error instanceof AppError ? error : classifyError(error);
    // A parser's message quotes the request body, so `malformed_request` is not logged.
    if (!(error instanceof AppError) && code !== 'malformed_request')
        logger.error({ error, requestId }, 'Request failed');
    return { status, body: { error: { code, message, details, requestId } } };
}
