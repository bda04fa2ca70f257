import type { Database } from '../../db';

export async function deleteExpiredRateLimits(db: Database): Promise<number> {
    // rate-limiter-flexible writes `expire` from the system clock.
    const result = await db.deleteFrom('rateLimits').where('expire', '<', Date.now()).executeTakeFirstOrThrow();
    return Number(result.numDeletedRows);
}
