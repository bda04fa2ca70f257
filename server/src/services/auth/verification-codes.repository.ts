import type { Insertable, Selectable } from 'kysely';
import type { Database, Tables } from '../../db';

type CodeTable = Tables['verificationCodes'];

/** A user has at most one live code per purpose, valid only for the `login` that it was sent to. */
export type CodeTarget = Pick<CodeTable, 'userId' | 'purpose' | 'login'>;

export async function upsertCode(db: Database, code: Insertable<CodeTable>): Promise<void> {
    await db
        .insertInto('verificationCodes')
        .values(code)
        .onConflict((conflict) => conflict.columns(['userId', 'purpose']).doUpdateSet({ ...code, attemptCount: 0 }))
        .execute();
}

export function recordCodeAttempt(db: Database, target: CodeTarget): Promise<Selectable<CodeTable> | undefined> {
    return db
        .updateTable('verificationCodes')
        .set((eb) => ({ attemptCount: eb('attemptCount', '+', 1) }))
        .where((eb) => eb.and(target))
        .returningAll()
        .executeTakeFirst();
}

/** Reports whether this call deleted the code; of two concurrent calls, only one does. */
export async function deleteCode(db: Database, target: CodeTarget): Promise<boolean> {
    const result = await db
        .deleteFrom('verificationCodes')
        .where((eb) => eb.and(target))
        .executeTakeFirstOrThrow();
    return result.numDeletedRows > 0;
}

export async function deleteExpiredCodes(db: Database, now: Date): Promise<number> {
    const result = await db
        .deleteFrom('verificationCodes')
        .where('expiresAt', '<', now.toISOString())
        .executeTakeFirstOrThrow();
    return Number(result.numDeletedRows);
}
