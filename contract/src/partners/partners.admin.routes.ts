import { z } from 'zod';
import { createPageSchema, defineRoute, idParamsSchema } from '../core';
import {
    managedPartnerListQuerySchema,
    managedPartnerSchema,
    partnerDecisionSchema,
    partnerListingUpdateSchema,
    partnerMemberSchema
} from './partner.schemas';

export const partnerAdminRoutes = {
    getPartnerQueueCounts: defineRoute({
        method: 'GET',
        path: '/admin/partner-queues',
        summary: 'Count the partner applications that await an admin',
        access: 'admin',
        response: z.object({ submittedCount: z.int() })
    }),
    listManagedPartners: defineRoute({
        method: 'GET',
        path: '/admin/partners',
        summary: 'List partners and applications of any status',
        access: 'admin',
        query: managedPartnerListQuerySchema,
        response: createPageSchema(managedPartnerSchema)
    }),
    getManagedPartner: defineRoute({
        method: 'GET',
        path: '/admin/partners/:id',
        summary: 'Get a partner or an application, with its members',
        access: 'admin',
        params: idParamsSchema,
        response: managedPartnerSchema.extend({ members: z.array(partnerMemberSchema) })
    }),
    updateManagedPartnerListing: defineRoute({
        method: 'PUT',
        path: '/admin/partners/:id',
        summary: "Edit a partner's directory entry",
        access: 'admin',
        params: idParamsSchema,
        body: partnerListingUpdateSchema,
        response: managedPartnerSchema
    }),
    decidePartnerStatus: defineRoute({
        method: 'POST',
        path: '/admin/partners/:id/decision',
        summary: 'Certify, reject or ask for more on an application; suspend or restore a partner',
        access: 'admin',
        params: idParamsSchema,
        body: partnerDecisionSchema,
        response: managedPartnerSchema
    })
};
