import { z } from 'zod';
import { partnerRoleSchema } from '../auth';
import { defineRoute, idParamsSchema, idSchema } from '../core';
import { invitationRedemptionSchema, invitationSchema } from '../stores/team.schemas';
import { managedPartnerSchema, partnerTeamSchema } from './partner.schemas';

const memberParamsSchema = z.object({ userId: idSchema });

export const partnerTeamRoutes = {
    joinPartner: defineRoute({
        method: 'POST',
        path: '/me/partner/membership',
        summary: 'Join a partner as a mechanic with an invitation code',
        access: 'user',
        body: invitationRedemptionSchema,
        response: managedPartnerSchema
    }),
    getPartnerTeam: defineRoute({
        method: 'GET',
        path: '/partner/team',
        summary: "Get the partner's members and, for an owner, its unused invitation codes",
        access: 'partner',
        response: partnerTeamSchema
    }),
    createPartnerInvitation: defineRoute({
        method: 'POST',
        path: '/partner/invitations',
        summary: 'Create a single-use invitation code for a mechanic',
        access: 'partnerOwner',
        response: invitationSchema
    }),
    revokePartnerInvitation: defineRoute({
        method: 'DELETE',
        path: '/partner/invitations/:id',
        summary: 'Revoke an unused invitation code',
        access: 'partnerOwner',
        params: idParamsSchema,
        response: 'empty'
    }),
    setPartnerMemberRole: defineRoute({
        method: 'PUT',
        path: '/partner/members/:userId/role',
        summary: 'Make a member an owner or a mechanic',
        access: 'partnerOwner',
        params: memberParamsSchema,
        body: z.object({ role: partnerRoleSchema }),
        response: 'empty'
    }),
    removePartnerMember: defineRoute({
        method: 'DELETE',
        path: '/partner/members/:userId',
        summary: 'Remove a member from the partner',
        access: 'partnerOwner',
        params: memberParamsSchema,
        response: 'empty'
    }),
    leavePartner: defineRoute({
        method: 'DELETE',
        path: '/partner/membership',
        summary: 'Leave the partner',
        access: 'partner',
        response: 'empty'
    })
};
