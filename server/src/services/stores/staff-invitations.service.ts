import { MAX_TEAM_SIZE, type Invitation, type ManagedStore, type StoreTeam } from '@kho-zin/contract';
import type { Context } from '../../context';
import { AppError } from '../../errors';
import { assertStoreOwnerOrAdmin, canManageStoreTeam, type Actor, type StaffActor } from '../access';
import { createInvitation, listInvitations, redeemInvitation, revokeInvitation } from '../invitations';
import { sendNotification } from '../notifications';
import { listStoreMembers } from './members.service';
import { addMember, findOwnerIds } from './memberships';
import { recordStoreAudit, runWithStoreLock } from './store-changes';
import { getManagedStore } from './store-details.service';
import { storeNotifications } from './store-notifications';

async function assertTeamHasRoom(context: Context, storeId: string): Promise<void> {
    if ((await listStoreMembers(context, storeId)).length >= MAX_TEAM_SIZE)
        throw new AppError('team_full', `Store ${storeId} has ${MAX_TEAM_SIZE} members.`, { maxCount: MAX_TEAM_SIZE });
}

export async function getStoreTeam(context: Context, actor: StaffActor): Promise<StoreTeam> {
    const members = await listStoreMembers(context, actor.store.id);
    if (!canManageStoreTeam(actor))
        return { members: members.map((member) => ({ ...member, contact: null })), invitations: [] };
    return { members, invitations: await listInvitations(context, { teamType: 'store', teamId: actor.store.id }) };
}

export function createStoreInvitation(context: Context, actor: StaffActor): Promise<Invitation> {
    return runWithStoreLock(context, actor.store.id, async (context, store) => {
        assertStoreOwnerOrAdmin(actor, await findOwnerIds(context, store.id));
        await assertTeamHasRoom(context, store.id);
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
        await assertTeamHasRoom(context, storeId);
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
