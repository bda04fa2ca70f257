import type { Invitation, ManagedStore, StoreTeam } from '@kho-zin/contract';
import type { Context } from '../../context';
import { assertTeamOwnerOrAdmin, canManageStoreTeam, type Actor, type StaffActor } from '../access';
import { createInvitation, listInvitations, redeemInvitation, revokeInvitation } from '../invitations';
import { sendNotification } from '../notifications';
import { assertBelowMaxTeamSize } from '../teams';
import { listStoreMembers } from './members.service';
import { addMember, findOwnerIds } from './memberships';
import { recordStoreAudit, runWithStoreLock } from './store-changes';
import { getManagedStore } from './store-details.service';
import { storeNotifications } from './store-notifications';

export async function getStoreTeam(context: Context, actor: StaffActor): Promise<StoreTeam> {
    const members = await listStoreMembers(context, actor.store.id);
    if (!canManageStoreTeam(actor))
        return { members: members.map((member) => ({ ...member, contact: null })), invitations: [] };
    return { members, invitations: await listInvitations(context, { teamType: 'store', teamId: actor.store.id }) };
}

export function createStoreInvitation(context: Context, actor: StaffActor): Promise<Invitation> {
    return runWithStoreLock(context, actor.store.id, async (context, store) => {
        assertTeamOwnerOrAdmin(actor, await findOwnerIds(context, store.id));
        assertBelowMaxTeamSize(await listStoreMembers(context, store.id));
        await recordStoreAudit(context, store, { actorId: actor.userId, action: 'store.create_invitation' });
        return createInvitation(context, { teamType: 'store', teamId: store.id });
    });
}

export function revokeStoreInvitation(context: Context, actor: StaffActor, invitationId: string): Promise<void> {
    return runWithStoreLock(context, actor.store.id, async (context, store) => {
        await revokeInvitation(context, { teamType: 'store', teamId: store.id }, invitationId);
        await recordStoreAudit(context, store, { actorId: actor.userId, action: 'store.revoke_invitation' });
    });
}

function addInvitedMember(context: Context, { userId, displayName }: Actor, storeId: string): Promise<ManagedStore> {
    return runWithStoreLock(context, storeId, async (context, store) => {
        assertBelowMaxTeamSize(await listStoreMembers(context, storeId));
        await addMember(context, storeId, userId, 'staff');
        await recordStoreAudit(context, store, {
            actorId: userId,
            action: 'store.join',
            subjectUserId: userId,
            after: { member: displayName }
        });
        await sendNotification(context, {
            recipients: { userIds: await findOwnerIds(context, storeId) },
            subjectUserId: userId,
            ...storeNotifications.memberJoined(displayName)
        });
        context.events.publish({ type: 'access.changed', userIds: [userId] });
        return getManagedStore(context, storeId);
    });
}

export function joinStore(context: Context, actor: Actor, code: string, clientAddress: string): Promise<ManagedStore> {
    return redeemInvitation(context, 'store', { code, userId: actor.userId, clientAddress }, (context, storeId) =>
        addInvitedMember(context, actor, storeId)
    );
}
