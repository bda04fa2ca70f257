import { partnerRoutes } from '@kho-zin/contract';
import {
    findCertifiedPartners,
    getOwnPartner,
    joinPartner,
    readPartnerPhoto,
    submitPartnerApplication,
    uploadPartnerPhoto,
    withdrawPartnerApplication
} from '../../services/partners';
import { handleRoute } from '../route-handler';

export const partnerUserHandlers = [
    handleRoute(partnerRoutes.listPartners, ({ context, query }) => findCertifiedPartners(context.db, query)),
    handleRoute(partnerRoutes.getOwnPartner, async ({ context, actor }) => ({
        partner: await getOwnPartner(context, actor.userId)
    })),
    handleRoute(partnerRoutes.uploadPartnerPhoto, ({ context, actor, file }) =>
        uploadPartnerPhoto(context, actor, file.bytes)
    ),
    handleRoute(partnerRoutes.getPartnerPhoto, ({ context, actor, params, query }) =>
        readPartnerPhoto(context, actor, params.id, query.variant)
    ),
    handleRoute(partnerRoutes.submitPartnerApplication, ({ context, actor, body }) =>
        submitPartnerApplication(context, actor, body)
    ),
    handleRoute(partnerRoutes.withdrawPartnerApplication, ({ context, actor }) =>
        withdrawPartnerApplication(context, actor)
    ),
    handleRoute(partnerRoutes.joinPartner, ({ context, actor, body, clientAddress }) =>
        joinPartner(context, actor, body.code, clientAddress)
    )
];
