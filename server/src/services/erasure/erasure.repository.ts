import type { Database } from '../../db';

export async function findDueUserIds(db: Database, erasureCutoff: string): Promise<string[]> {
    const users = await db
        .selectFrom('users')
        .select('id')
        .where('deletionRequestedAt', '<=', erasureCutoff)
        .orderBy('deletionRequestedAt')
        .execute();
    return users.map(({ id }) => id);
}

export function findOrdersWithUnusedVouchers(
    db: Database,
    buyerId: string
): Promise<{ id: string; code: string; buyerId: string | null }[]> {
    return db
        .selectFrom('orders')
        .select(['id', 'code', 'buyerId'])
        .where(
            'id',
            'in',
            db.selectFrom('vouchers').select('orderId').where('buyerId', '=', buyerId).where('status', '=', 'issued')
        )
        .execute();
}

export function findBuyerConversations(db: Database, buyerId: string): Promise<{ id: string; storeId: string }[]> {
    return db.selectFrom('conversations').select(['id', 'storeId']).where('buyerId', '=', buyerId).execute();
}

/** Also locks the user against new references, so that a photo which a store uploads meanwhile cannot be missed. */
export async function lockOwnedFileIds(db: Database, userId: string): Promise<string[]> {
    await db.selectFrom('users').select('id').where('id', '=', userId).forUpdate().execute();
    const files = await db.selectFrom('files').select('id').where('ownerId', '=', userId).execute();
    return files.map(({ id }) => id);
}

/** The foreign keys delete or unlink every record that references the user. */
export async function deleteUserRecord(db: Database, userId: string): Promise<void> {
    await db.deleteFrom('users').where('id', '=', userId).execute();
}
