import { z } from 'zod';
import { createPageSchema, defineRoute, idParamsSchema, idSchema, imageQuerySchema, MAX_IMAGE_BYTES } from '../core';
import { salesRoutes } from './sales.routes';
import { storeSummarySchema } from './store-summary';
import { managedStoreSchema, storefrontSchema, storeIdentitySchema, storeListQuerySchema } from './store.schemas';
import { storeAdminRoutes } from './stores.admin.routes';
import { storeDealerRoutes } from './stores.dealer.routes';
import { invitationRedemptionSchema } from './team.schemas';

export const storeRoutes = {
    listStores: defineRoute({
        method: 'GET',
        path: '/stores',
        summary: 'List the verified stores: featured first, then by name',
        access: 'public',
        ignoresToken: true,
        query: storeListQuerySchema,
        response: createPageSchema(storeSummarySchema)
    }),
    getStorefront: defineRoute({
        method: 'GET',
        path: '/stores/:id',
        summary: "Get a store's public page; `verified` is false during a suspension",
        access: 'public',
        ignoresToken: true,
        params: idParamsSchema,
        response: storefrontSchema
    }),
    getStoreLicense: defineRoute({
        method: 'GET',
        path: '/stores/:id/licenses/:fileId',
        summary: "Download a store's business license, as its owner or an admin",
        access: 'user',
        params: z.object({ id: idSchema, fileId: idSchema }),
        query: imageQuerySchema,
        response: 'file'
    }),
    getOwnStore: defineRoute({
        method: 'GET',
        path: '/me/store',
        summary: "Get the caller's store or store application",
        access: 'user',
        response: z.object({ store: managedStoreSchema.nullable() })
    }),
    submitStoreApplication: defineRoute({
        method: 'POST',
        path: '/me/store/application',
        summary: 'Apply to open a store, with a photo of the business license',
        access: 'user',
        body: storeIdentitySchema,
        upload: { maxBytes: MAX_IMAGE_BYTES },
        idempotent: true,
        response: managedStoreSchema
    }),
    resubmitStoreApplication: defineRoute({
        method: 'PUT',
        path: '/me/store/application',
        summary: 'Correct a waiting or declined application and submit it again',
        access: 'user',
        body: storeIdentitySchema,
        response: managedStoreSchema
    }),
    replaceStoreLicense: defineRoute({
        method: 'PUT',
        path: '/me/store/application/license',
        summary: 'Replace the license photo of a waiting or declined application',
        access: 'user',
        upload: { maxBytes: MAX_IMAGE_BYTES },
        response: managedStoreSchema
    }),
    withdrawStoreApplication: defineRoute({
        method: 'DELETE',
        path: '/me/store/application',
        summary: 'Withdraw a waiting or declined application and delete its license photo',
        access: 'user',
        response: 'empty'
    }),
    joinStore: defineRoute({
        method: 'POST',
        path: '/me/store/membership',
        summary: "Join a store's staff with an invitation code",
        access: 'user',
        body: invitationRedemptionSchema,
        response: managedStoreSchema
    }),
    ...storeDealerRoutes,
    ...storeAdminRoutes,
    ...salesRoutes
};
