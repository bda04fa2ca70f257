import { errorResponseSchema, isErrorCode } from '@kho-zin/contract';
import { z } from 'zod';
import { ApiError } from '../../utils/ApiError';

const refusalSchema = z.object({ error: errorResponseSchema.shape.error.pick({ code: true, details: true }) });

/** Returns the error that an HTTP body or a socket acknowledgement carries, or null when it has another shape. */
export function parseErrorReply(reply: unknown): ApiError | null {
    const result = refusalSchema.safeParse(reply);
    if (!result.success) return null;
    const { code, details } = result.data.error;
    return new ApiError(isErrorCode(code) ? code : 'internal_error', details);
}

export function parseReply<Output>(schema: z.ZodType<Output>, reply: unknown): Output {
    const result = schema.safeParse(reply);
    if (!result.success) throw new ApiError('invalid_response', { issues: result.error.issues });
    return result.data;
}
