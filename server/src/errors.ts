import { ERROR_DEFINITIONS, type ErrorCode, type ErrorDetails } from '@kho-zin/contract';

/** A refusal that the API reports to the caller. `message` is technical English; clients translate `code`. */
export class AppError extends Error {
    readonly code: ErrorCode;
    readonly status: number;
    readonly details: ErrorDetails | undefined;

    constructor(code: ErrorCode, message: string, details?: ErrorDetails) {
        super(message);
        this.code = code;
        this.status = ERROR_DEFINITIONS[code].status;
        this.details = details;
    }
}

/** Returns `value`, or throws `not_found` naming `description`, such as "Order 0199…". */
export function requireFound<Value>(value: Value | null | undefined, description: string): Value {
    if (value === undefined || value === null) throw new AppError('not_found', `${description} does not exist.`);
    return value;
}
