import { partnerRoutes } from '@kho-zin/contract';
import {
    countPartnerQueues,
    decidePartnerStatus,
    findManagedPartners,
    getPartnerWithMembers,
    updatePartnerListing
} from '../../services/partners';
import { handleRoute } from '../route-handler';

export const partnerAdminHandlers = [
    handleRoute(partnerRoutes.getPartnerQueueCounts, ({ context }) => countPartnerQueues(context.db)),
    handleRoute(partnerRoutes.listManagedPartners, ({ context, query }) => findManagedPartners(context.db, query)),
    handleRoute(partnerRoutes.getManagedPartner, ({ context, params }) => getPartnerWithMembers(context, params.id)),
    handleRoute(partnerRoutes.updateManagedPartnerListing, ({ context, actor, params, body }) =>
        updatePartnerListing(context, actor, params.id, body)
    ),
    handleRoute(partnerRoutes.decidePartnerStatus, ({ context, actor, params, body }) =>
        decidePartnerStatus(context, actor, params.id, body)
    )
];
