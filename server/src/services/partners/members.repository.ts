import type { PartnerMember, PartnerRole } from '@kho-zin/contract';
import { sql, type Insertable } from 'kysely';
import type { Database, Tables } from '../../db';
import { AppError } from '../../errors';
import type { AccountState } from '../teams';

export interface MemberRecord extends PartnerMember, AccountState {
    /** The dealer store to which the member also belongs. */
    storeId: string | null;
}

/** Owners first, then by joining date. */
export function findMembers(db: Database, partnerId: string): Promise<MemberRecord[]> {
    return db
        .selectFrom('partnerMembers as members')
        .innerJoin('users', 'users.id', 'members.userId')
        .leftJoin('storeMembers', 'storeMembers.userId', 'members.userId')
        .select(['members.userId', 'members.role', 'members.createdAt as joinedAt', 'storeId'])
        .select([
            'displayName',
            'suspendedAt',
            'deletionRequestedAt',
            sql<string>`coalesce(phone, email)`.as('contact')
        ])
        .where('partnerId', '=', partnerId)
        .orderBy('members.role', 'desc')
        .orderBy('members.createdAt')
        .execute();
}

export function toPartnerMember({ userId, displayName, contact, role, joinedAt }: MemberRecord): PartnerMember {
    return { userId, displayName, contact, role, joinedAt };
}

export async function findMemberPartnerId(db: Database, userId: string): Promise<string | undefined> {
    const row = await db
        .selectFrom('partnerMembers')
        .select('partnerId')
        .where('userId', '=', userId)
        .executeTakeFirst();
    return row?.partnerId;
}

export async function insertMember(db: Database, member: Insertable<Tables['partnerMembers']>): Promise<void> {
    await db
        .insertInto('partnerMembers')
        .values(member)
        .onConflict((conflict) => conflict.column('userId').doNothing())
        .returning('userId')
        .executeTakeFirstOrThrow(
            () => new AppError('already_partner_member', `User ${member.userId} already belongs to a partner.`)
        );
}

export async function updateMemberRole(db: Database, userId: string, role: PartnerRole): Promise<void> {
    await db.updateTable('partnerMembers').set({ role }).where('userId', '=', userId).execute();
}

export async function deleteMember(db: Database, userId: string): Promise<void> {
    await db.deleteFrom('partnerMembers').where('userId', '=', userId).execute();
}
