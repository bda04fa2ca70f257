import type { Database } from '../../db';

/**
 * Call it in the transaction that erases the user. A partner with no other member is deleted, since its listing is that
 * person's contact. One that has lost its last owner passes to its longest-serving member.
 */
export async function releasePartnerMembership(db: Database, userId: string): Promise<void> {
    const membership = await db
        .deleteFrom('partnerMembers')
        .where('userId', '=', userId)
        .returning('partnerId')
        .executeTakeFirst();
    if (!membership) return;
    const members = await db
        .selectFrom('partnerMembers')
        .select(['userId', 'role'])
        .where('partnerId', '=', membership.partnerId)
        .orderBy('createdAt')
        .execute();
    const [successor] = members;
    if (!successor) {
        await db.deleteFrom('partners').where('id', '=', membership.partnerId).execute();
    } else if (!members.some(({ role }) => role === 'owner')) {
        await db.updateTable('partnerMembers').set({ role: 'owner' }).where('userId', '=', successor.userId).execute();
    }
}
