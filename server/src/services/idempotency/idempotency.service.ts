import { createHash } from 'node:crypto';
import { IDEMPOTENCY_KEY_HEADER } from '@kho-zin/contract';
import { subDays } from 'date-fns/subDays';
import { runInTransaction, type Context } from '../../context';
import { AppError } from '../../errors';
import {
    deleteKeysCreatedBefore,
    getStoredKey,
    insertKey,
    updateKeyResult,
    type IdempotencyKey
} from './idempotency.repository';

const MAX_KEY_LENGTH = 128;
const KEY_RETENTION_DAYS = 7;

export function createIdempotencyKey(userId: string, key: string, input: unknown, fileBytes?: Buffer): IdempotencyKey {
    if (key.length > MAX_KEY_LENGTH)
        throw new AppError('validation_failed', `${IDEMPOTENCY_KEY_HEADER} exceeds ${MAX_KEY_LENGTH} characters.`);
    const fingerprint = createHash('sha256')
        .update(JSON.stringify(input))
        .update(fileBytes ?? '')
        .digest('base64');
    return { userId, key, fingerprint };
}

/**
 * Runs `work` in a transaction, at most once per key; a repeat gets the first result.
 * The result is stored as JSON, so return ids and load the reply from them.
 */
export function runIdempotently<ContextType extends Context, Result>(
    context: ContextType,
    idempotencyKey: IdempotencyKey | null,
    work: (context: ContextType) => Promise<Result>
): Promise<Result> {
    return runInTransaction(context, async (context) => {
        if (!idempotencyKey) return work(context);

        const insertedRows = await insertKey(context.db, { createdAt: context.clock.now(), ...idempotencyKey });
        if (insertedRows.length === 0) {
            const stored = await getStoredKey(context.db, idempotencyKey);
            if (stored.fingerprint === idempotencyKey.fingerprint) return stored.result as Result;
            throw new AppError(
                'idempotency_key_reused',
                `${IDEMPOTENCY_KEY_HEADER} was already used with a different request.`
            );
        }
        const result = await work(context);
        await updateKeyResult(context.db, { result: JSON.stringify(result ?? null), ...idempotencyKey });
        return result;
    });
}

export function deleteExpiredIdempotencyKeys({ db, clock }: Context): Promise<number> {
    return deleteKeysCreatedBefore(db, subDays(clock.now(), KEY_RETENTION_DAYS));
}
