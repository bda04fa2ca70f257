import type { StoreMember, StoreRole } from '@kho-zin/contract';
import type { Context } from '../../context';
import { requireFound } from '../../errors';
import { assertTeamOwnerOrAdmin, type Actor } from '../access';
import { sendNotification } from '../notifications';
import { assertCanBeOwner } from '../teams';
import { deleteMember, findMembers, updateMemberRole, type MemberRecord } from './members.repository';
import { findOwnerIds, releaseOwnership } from './memberships';
import { recordStoreAudit, runWithStoreLock } from './store-changes';
import { storeNotifications } from './store-notifications';

interface MemberKey {
    storeId: string;
    userId: string;
}

async function getMember({ db }: Context, { storeId, userId }: MemberKey): Promise<MemberRecord> {
    const members = await findMembers(db, storeId);
    return requireFound(
        members.find((member) => member.userId === userId),
        `Member ${userId}`
    );
}

export async function listStoreMembers({ db }: Context, storeId: string): Promise<StoreMember[]> {
    const members = await findMembers(db, storeId);
    return members.map(({ suspendedAt, deletionRequestedAt, ...member }) => member);
}

export function setStoreMemberRole(context: Context, actor: Actor, key: MemberKey, role: StoreRole): Promise<void> {
    const { storeId, userId } = key;
    return runWithStoreLock(context, storeId, async (context, store) => {
        // The caller may have been demoted while this request waited for the lock.
        assertTeamOwnerOrAdmin(actor, await findOwnerIds(context, storeId));
        const member = await getMember(context, key);
        if (member.role === role) return;
        if (role === 'owner') assertCanBeOwner(member);
        else await releaseOwnership(context, storeId, userId);

        await updateMemberRole(context.db, userId, role);
        await recordStoreAudit(context, store, {
            actorId: actor.userId,
            action: 'store.set_member_role',
            subjectUserId: userId,
            before: { role: member.role },
            after: { member: member.displayName, role }
        });
        await sendNotification(context, {
            recipients: { userIds: [userId] },
            ...storeNotifications.roleChanged(store.name, role)
        });
        context.events.publish({ type: 'access.changed', userIds: [userId] });
    });
}

/** A member who is the `actor` is leaving. */
export function removeStoreMember(context: Context, actor: Actor, key: MemberKey): Promise<void> {
    const { storeId, userId } = key;
    const isLeaving = actor.userId === userId;
    return runWithStoreLock(context, storeId, async (context, store) => {
        if (!isLeaving) assertTeamOwnerOrAdmin(actor, await findOwnerIds(context, storeId));
        const member = await getMember(context, key);
        if (member.role === 'owner') await releaseOwnership(context, storeId, userId);

        await deleteMember(context.db, userId);
        await recordStoreAudit(context, store, {
            actorId: actor.userId,
            action: isLeaving ? 'store.leave' : 'store.remove_member',
            subjectUserId: userId,
            before: { member: member.displayName },
            after: { member: null }
        });
        await sendNotification(context, {
            recipients: { userIds: isLeaving ? await findOwnerIds(context, storeId) : [userId] },
            subjectUserId: userId,
            ...(isLeaving
                ? storeNotifications.memberLeft(member.displayName)
                : storeNotifications.memberRemoved(store.name))
        });
        context.events.publish({ type: 'access.changed', userIds: [userId] });
    });
}
