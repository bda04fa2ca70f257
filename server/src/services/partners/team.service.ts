import type { Invitation, ManagedPartner, PartnerRole, PartnerTeam } from '@kho-zin/contract';
import type { Context } from '../../context';
import { requireFound } from '../../errors';
import { assertTeamOwnerOrAdmin, canManagePartnerTeam, type Actor, type PartnerActor } from '../access';
import {
    createInvitation,
    listInvitations,
    redeemInvitation,
    revokeAllInvitations,
    revokeInvitation
} from '../invitations';
import { sendNotification } from '../notifications';
import { assertBelowMaxTeamSize, assertCanBeOwner, assertHasOtherOwner, getOwnerIds } from '../teams';
import {
    deleteMember,
    findMembers,
    insertMember,
    toPartnerMember,
    updateMemberRole,
    type MemberRecord
} from './members.repository';
import { recordPartnerAudit, runWithPartnerLock, type LockedPartner } from './partner-changes';
import { buildJoinNotification, buildRemovalNotification, buildRoleNotification } from './partner-notifications';
import { getManagedPartner } from './partner-views.repository';

function getMember(partner: LockedPartner, userId: string): MemberRecord {
    const member = partner.members.find((candidate) => candidate.userId === userId);
    return requireFound(member, `Member ${userId}`);
}

/** Checks that the partner keeps a usable owner without `userId`, and revokes the codes that this owner could read. */
async function releaseOwnership(context: Context, partner: LockedPartner, userId: string): Promise<void> {
    assertHasOtherOwner(partner.members, userId);
    await revokeAllInvitations(context, { teamType: 'partner', teamId: partner.id });
}

export async function getPartnerTeam(context: Context, actor: PartnerActor): Promise<PartnerTeam> {
    const members = (await findMembers(context.db, actor.partner.id)).map(toPartnerMember);
    if (!canManagePartnerTeam(actor))
        return { members: members.map((member) => ({ ...member, contact: null })), invitations: [] };
    return { members, invitations: await listInvitations(context, { teamType: 'partner', teamId: actor.partner.id }) };
}

export function createPartnerInvitation(context: Context, actor: PartnerActor): Promise<Invitation> {
    return runWithPartnerLock(context, actor.partner.id, async (context, partner) => {
        // The caller may have been demoted while this request waited for the lock.
        assertTeamOwnerOrAdmin(actor, getOwnerIds(partner.members));
        assertBelowMaxTeamSize(partner.members);
        await recordPartnerAudit(context, partner, { actorId: actor.userId, action: 'partner.create_invitation' });
        return createInvitation(context, { teamType: 'partner', teamId: partner.id });
    });
}

export function revokePartnerInvitation(context: Context, actor: PartnerActor, invitationId: string): Promise<void> {
    return runWithPartnerLock(context, actor.partner.id, async (context, partner) => {
        await revokeInvitation(context, { teamType: 'partner', teamId: partner.id }, invitationId);
        await recordPartnerAudit(context, partner, { actorId: actor.userId, action: 'partner.revoke_invitation' });
    });
}

function addMechanic(context: Context, { userId, displayName }: Actor, partnerId: string): Promise<ManagedPartner> {
    return runWithPartnerLock(context, partnerId, async (context, partner) => {
        assertBelowMaxTeamSize(partner.members);
        await insertMember(context.db, { partnerId, userId, role: 'mechanic', createdAt: context.clock.now() });
        await recordPartnerAudit(context, partner, {
            actorId: userId,
            action: 'partner.join',
            subjectUserId: userId,
            after: { member: displayName }
        });
        await sendNotification(context, {
            recipients: { userIds: getOwnerIds(partner.members) },
            subjectUserId: userId,
            ...buildJoinNotification(displayName)
        });
        context.events.publish({ type: 'access.changed', userIds: [userId] });
        return getManagedPartner(context.db, partnerId);
    });
}

export function joinPartner(
    context: Context,
    actor: Actor,
    code: string,
    clientAddress: string
): Promise<ManagedPartner> {
    return redeemInvitation(context, 'partner', { code, userId: actor.userId, clientAddress }, (context, partnerId) =>
        addMechanic(context, actor, partnerId)
    );
}

export function setPartnerMemberRole(
    context: Context,
    actor: PartnerActor,
    userId: string,
    role: PartnerRole
): Promise<void> {
    return runWithPartnerLock(context, actor.partner.id, async (context, partner) => {
        assertTeamOwnerOrAdmin(actor, getOwnerIds(partner.members));
        const member = getMember(partner, userId);
        if (member.role === role) return;
        if (role === 'owner') assertCanBeOwner(member);
        else await releaseOwnership(context, partner, userId);

        await updateMemberRole(context.db, userId, role);
        await recordPartnerAudit(context, partner, {
            actorId: actor.userId,
            action: 'partner.set_member_role',
            subjectUserId: userId,
            before: { role: member.role },
            after: { member: member.displayName, role }
        });
        await sendNotification(context, {
            recipients: { userIds: [userId] },
            subjectUserId: actor.userId,
            ...buildRoleNotification(partner.name, role)
        });
        context.events.publish({ type: 'access.changed', userIds: [userId] });
    });
}

/** A member who is the `actor` is leaving. */
export function removePartnerMember(context: Context, actor: PartnerActor, userId: string): Promise<void> {
    const isLeaving = actor.userId === userId;
    return runWithPartnerLock(context, actor.partner.id, async (context, partner) => {
        if (!isLeaving) assertTeamOwnerOrAdmin(actor, getOwnerIds(partner.members));
        const member = getMember(partner, userId);
        if (member.role === 'owner') await releaseOwnership(context, partner, userId);

        await deleteMember(context.db, userId);
        await recordPartnerAudit(context, partner, {
            actorId: actor.userId,
            action: isLeaving ? 'partner.leave' : 'partner.remove_member',
            subjectUserId: userId,
            before: { member: member.displayName },
            after: { member: null }
        });
        if (!isLeaving) {
            await sendNotification(context, {
                recipients: { userIds: [userId] },
                subjectUserId: actor.userId,
                ...buildRemovalNotification(partner.name)
            });
        }
        context.events.publish({ type: 'access.changed', userIds: [userId] });
    });
}
