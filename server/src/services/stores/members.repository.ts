import type { StoreMember, StoreRole } from '@kho-zin/contract';
import { sql, type Insertable } from 'kysely';
import type { Database, Tables } from '../../db';

export interface MemberRecord extends StoreMember {
    suspendedAt: string | null;
    deletionRequestedAt: string | null;
}

/** Owners first, then by joining date. */
export function findMembers(db: Database, storeId: string): Promise<MemberRecord[]> {
    return db
        .selectFrom('storeMembers')
        .innerJoin('users', 'users.id', 'storeMembers.userId')
        .select([
            'userId',
            'displayName',
            'role',
            'suspendedAt',
            'deletionRequestedAt',
            'storeMembers.createdAt as joinedAt',
            sql<string>`coalesce(phone, email)`.as('contact')
        ])
        .where('storeId', '=', storeId)
        .orderBy('role')
        .orderBy('storeMembers.createdAt')
        .execute();
}

export async function findMemberStoreId(db: Database, userId: string): Promise<string | undefined> {
    const row = await db.selectFrom('storeMembers').select('storeId').where('userId', '=', userId).executeTakeFirst();
    return row?.storeId;
}

/** Returns false when the user already belongs to a store. */
export async function insertMember(db: Database, member: Insertable<Tables['storeMembers']>): Promise<boolean> {
    const { numInsertedOrUpdatedRows } = await db
        .insertInto('storeMembers')
        .values(member)
        .onConflict((conflict) => conflict.column('userId').doNothing())
        .executeTakeFirstOrThrow();
    return Number(numInsertedOrUpdatedRows) === 1;
}

export async function updateMemberRole(db: Database, userId: string, role: StoreRole): Promise<void> {
    await db.updateTable('storeMembers').set({ role }).where('userId', '=', userId).execute();
}

/** The foreign key of `conversations.assignee_id` returns the member's conversations to the shared inbox. */
export async function deleteMember(db: Database, userId: string): Promise<void> {
    await db.deleteFrom('storeMembers').where('userId', '=', userId).execute();
}
