import { z } from 'zod';
import { createPageSchema, defineRoute, idParamsSchema, imageQuerySchema, MAX_IMAGE_BYTES } from '../core';
import { consultantRoutes } from './consultant.routes';
import { partnerTeamRoutes } from './partner-team.routes';
import {
    managedPartnerSchema,
    partnerApplicationSchema,
    partnerListingUpdateSchema,
    partnerListQuerySchema,
    partnerSchema
} from './partner.schemas';
import { partnerAdminRoutes } from './partners.admin.routes';
import { voucherRoutes } from './voucher.routes';

export const partnerRoutes = {
    listPartners: defineRoute({
        method: 'GET',
        path: '/partners',
        summary: 'List the certified partners by name; `q` matches a name, partner code or phone number',
        access: 'public',
        ignoresToken: true,
        query: partnerListQuerySchema,
        response: createPageSchema(partnerSchema)
    }),
    getOwnPartner: defineRoute({
        method: 'GET',
        path: '/me/partner',
        summary: "Get the caller's partner or partner application",
        access: 'user',
        response: z.object({ partner: managedPartnerSchema.nullable() })
    }),
    uploadPartnerPhoto: defineRoute({
        method: 'POST',
        path: '/partner-photos',
        summary: 'Upload a photo of the shop, for the `photoIds` of an application',
        access: 'user',
        upload: { maxBytes: MAX_IMAGE_BYTES },
        response: idParamsSchema
    }),
    getPartnerPhoto: defineRoute({
        method: 'GET',
        path: '/partner-photos/:id',
        summary: 'Download an application photo, as its uploader or an admin',
        access: 'user',
        params: idParamsSchema,
        query: imageQuerySchema,
        response: 'file'
    }),
    submitPartnerApplication: defineRoute({
        method: 'PUT',
        path: '/me/partner/application',
        summary: 'Apply to become a partner, or correct the application and submit it again',
        access: 'user',
        body: partnerApplicationSchema,
        response: managedPartnerSchema
    }),
    withdrawPartnerApplication: defineRoute({
        method: 'DELETE',
        path: '/me/partner/application',
        summary: 'Withdraw the application and delete its photos',
        access: 'user',
        response: 'empty'
    }),
    updatePartnerListing: defineRoute({
        method: 'PUT',
        path: '/partner/listing',
        summary: "Edit the partner's directory entry",
        access: 'partnerOwner',
        body: partnerListingUpdateSchema,
        response: managedPartnerSchema
    }),
    ...partnerTeamRoutes,
    ...partnerAdminRoutes,
    ...voucherRoutes,
    ...consultantRoutes
};
