import { definePreparedQuery, type Database, type ParamFactory } from '../../db';

export interface IdempotencyKey {
    userId: string;
    key: string;
    /** Hash of the route and its input. */
    fingerprint: string;
}

/** Returns no row when the key exists. It waits for a concurrent transaction that inserted the same key. */
export const insertKey = definePreparedQuery((db, param: ParamFactory<IdempotencyKey & { createdAt: Date }>) =>
    db
        .insertInto('idempotencyKeys')
        .values({
            userId: param('userId'),
            key: param('key'),
            fingerprint: param('fingerprint'),
            createdAt: param('createdAt')
        })
        .onConflict((conflict) => conflict.doNothing())
        .returning('key')
);

export const updateKeyResult = definePreparedQuery((db, param: ParamFactory<IdempotencyKey & { result: string }>) =>
    db
        .updateTable('idempotencyKeys')
        .set({ result: param('result') })
        .where('userId', '=', param('userId'))
        .where('key', '=', param('key'))
);

export function getStoredKey(
    db: Database,
    { userId, key }: IdempotencyKey
): Promise<{ fingerprint: string; result: unknown }> {
    return db
        .selectFrom('idempotencyKeys')
        .select(['fingerprint', 'result'])
        .where('userId', '=', userId)
        .where('key', '=', key)
        .executeTakeFirstOrThrow();
}

export async function deleteKeysCreatedBefore(db: Database, cutoff: Date): Promise<number> {
    const result = await db
        .deleteFrom('idempotencyKeys')
        .where('createdAt', '<', cutoff.toISOString())
        .executeTakeFirstOrThrow();
    return Number(result.numDeletedRows);
}
