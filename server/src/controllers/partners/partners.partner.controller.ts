import { partnerRoutes } from '@kho-zin/contract';
import {
    createPartnerInvitation,
    getPartnerTeam,
    removePartnerMember,
    revokePartnerInvitation,
    setPartnerMemberRole,
    updatePartnerListing
} from '../../services/partners';
import { handleRoute } from '../route-handler';

export const partnerMemberHandlers = [
    handleRoute(partnerRoutes.updatePartnerListing, ({ context, actor, body }) =>
        updatePartnerListing(context, actor, actor.partner.id, body)
    ),
    handleRoute(partnerRoutes.getPartnerTeam, ({ context, actor }) => getPartnerTeam(context, actor)),
    handleRoute(partnerRoutes.createPartnerInvitation, ({ context, actor }) => createPartnerInvitation(context, actor)),
    handleRoute(partnerRoutes.revokePartnerInvitation, ({ context, actor, params }) =>
        revokePartnerInvitation(context, actor, params.id)
    ),
    handleRoute(partnerRoutes.setPartnerMemberRole, ({ context, actor, params, body }) =>
        setPartnerMemberRole(context, actor, params.userId, body.role)
    ),
    handleRoute(partnerRoutes.removePartnerMember, ({ context, actor, params }) =>
        removePartnerMember(context, actor, params.userId)
    ),
    handleRoute(partnerRoutes.leavePartner, ({ context, actor }) => removePartnerMember(context, actor, actor.userId))
];
