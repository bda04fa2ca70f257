import type { Insertable, Updateable } from 'kysely';
import type { Database, Tables } from '../../db';

export async function insertProof(db: Database, proof: Insertable<Tables['paymentProofs']>): Promise<void> {
    await db.insertInto('paymentProofs').values(proof).execute();
}

export async function updateProof(
    db: Database,
    proofId: string,
    changes: Updateable<Tables['paymentProofs']>
): Promise<void> {
    await db.updateTable('paymentProofs').set(changes).where('id', '=', proofId).execute();
}

/** Sets the amount of the order's points payment, if it has one in effect. */
export async function updatePointsPayment(db: Database, orderId: string, amount: number): Promise<void> {
    await db
        .updateTable('paymentProofs')
        .set({ amount })
        .where((eb) => eb.and({ orderId, kind: 'points', status: 'approved' }))
        .execute();
}
