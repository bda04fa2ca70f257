import { createHash } from 'node:crypto';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { scaleRateLimit } from '../../config';
import type { Context } from '../../context';
import { AppError } from '../../errors';

/** A fixed-window limit, counted in PostgreSQL so that it holds across processes and outlives a rollback. */
export interface RateLimit {
    name: string;
    limit: number;
    windowSeconds: number;
}

function createLimiter(
    { auxiliaryPool, config }: Context,
    { name, limit, windowSeconds }: RateLimit
): RateLimiterPostgres {
    return new RateLimiterPostgres({
        storeClient: auxiliaryPool,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        clearExpiredByTimeout: false,
        keyPrefix: name,
        points: scaleRateLimit(config, limit),
        duration: windowSeconds
    });
}

// Subjects are logins and IP addresses, which the table must not hold.
function hashSubject(subject: string): string {
    return createHash('sha256').update(subject).digest('base64url');
}

/** Counts one use by `subject`, and throws `rate_limited` when that exceeds the limit. */
export async function consumeRateLimit(context: Context, rateLimit: RateLimit, subject: string): Promise<void> {
    try {
        await createLimiter(context, rateLimit).consume(hashSubject(subject));
    } catch (error) {
        if (!(error instanceof RateLimiterRes)) throw error;
        const retryAfterSeconds = Math.ceil(error.msBeforeNext / 1000);
        throw new AppError(
            'rate_limited',
            `The "${rateLimit.name}" limit is reached; retry in ${retryAfterSeconds} seconds.`,
            { retryAfterSeconds }
        );
    }
}

/** Takes back one use, for limits that count only failures. */
export async function refundRateLimit(context: Context, rateLimit: RateLimit, subject: string): Promise<void> {
    await createLimiter(context, rateLimit).reward(hashSubject(subject));
}

export async function clearRateLimit(context: Context, rateLimit: RateLimit, subject: string): Promise<void> {
    await createLimiter(context, rateLimit).delete(hashSubject(subject));
}
