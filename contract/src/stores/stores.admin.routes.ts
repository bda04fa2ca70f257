import { z } from 'zod';
import { storeRoleSchema } from '../auth';
import {
    createPageSchema,
    defineRoute,
    idParamsSchema,
    idSchema,
    pageQuerySchema,
    reasonBodySchema,
    reasonSchema
} from '../core';
import { bankChangeStatusSchema, managedBankChangeSchema } from './bank-account';
import {
    managedStoreListQuerySchema,
    managedStoreSchema,
    newStoreSchema,
    storeIdentityUpdateSchema,
    storeQueueCountsSchema,
    storeVersionSchema
} from './store.schemas';
import { storeMemberSchema } from './team.schemas';

const memberParamsSchema = idParamsSchema.extend({ userId: idSchema });

export const storeAdminRoutes = {
    getStoreQueueCounts: defineRoute({
        method: 'GET',
        path: '/admin/store-queues',
        summary: 'Count the applications and bank account requests that await an admin',
        access: 'admin',
        response: storeQueueCountsSchema
    }),
    listManagedStores: defineRoute({
        method: 'GET',
        path: '/admin/stores',
        summary: 'List stores of any status; `q` also matches a phone number or tax code',
        access: 'admin',
        query: managedStoreListQuerySchema,
        response: createPageSchema(managedStoreSchema)
    }),
    createStore: defineRoute({
        method: 'POST',
        path: '/admin/stores',
        summary: 'Create a verified store for an existing user',
        access: 'admin',
        body: newStoreSchema,
        response: managedStoreSchema
    }),
    getManagedStore: defineRoute({
        method: 'GET',
        path: '/admin/stores/:id',
        summary: 'Get a store of any status',
        access: 'admin',
        params: idParamsSchema,
        response: managedStoreSchema
    }),
    updateStoreIdentity: defineRoute({
        method: 'PUT',
        path: '/admin/stores/:id',
        summary: "Edit a store's name, address, phone number and tax code",
        access: 'admin',
        params: idParamsSchema,
        body: storeIdentityUpdateSchema,
        response: managedStoreSchema
    }),
    verifyStore: defineRoute({
        method: 'POST',
        path: '/admin/stores/:id/verify',
        summary: 'Verify the reviewed version of an application',
        access: 'admin',
        params: idParamsSchema,
        body: storeVersionSchema,
        response: managedStoreSchema
    }),
    declineStore: defineRoute({
        method: 'POST',
        path: '/admin/stores/:id/decline',
        summary: 'Decline the reviewed version of an application',
        access: 'admin',
        params: idParamsSchema,
        body: storeVersionSchema.extend({ reason: reasonSchema }),
        response: managedStoreSchema
    }),
    suspendStore: defineRoute({
        method: 'POST',
        path: '/admin/stores/:id/suspend',
        summary: 'Take a store and its listings off sale',
        access: 'admin',
        params: idParamsSchema,
        body: reasonBodySchema,
        response: managedStoreSchema
    }),
    restoreStore: defineRoute({
        method: 'POST',
        path: '/admin/stores/:id/restore',
        summary: "End a store's suspension",
        access: 'admin',
        params: idParamsSchema,
        response: managedStoreSchema
    }),
    setStoreFeatured: defineRoute({
        method: 'PUT',
        path: '/admin/stores/:id/featured',
        summary: 'Feature a store on the home screen, or stop featuring it',
        access: 'admin',
        params: idParamsSchema,
        body: z.object({ isFeatured: z.boolean() }),
        response: managedStoreSchema
    }),
    listManagedStoreMembers: defineRoute({
        method: 'GET',
        path: '/admin/stores/:id/members',
        summary: "List a store's members",
        access: 'admin',
        params: idParamsSchema,
        response: z.object({ members: z.array(storeMemberSchema) })
    }),
    setManagedStoreMemberRole: defineRoute({
        method: 'PUT',
        path: '/admin/stores/:id/members/:userId/role',
        summary: "Make a store's member an owner or staff",
        access: 'admin',
        params: memberParamsSchema,
        body: z.object({ role: storeRoleSchema }),
        response: 'empty'
    }),
    removeManagedStoreMember: defineRoute({
        method: 'DELETE',
        path: '/admin/stores/:id/members/:userId',
        summary: 'Remove a member from a store',
        access: 'admin',
        params: memberParamsSchema,
        response: 'empty'
    }),
    listBankChanges: defineRoute({
        method: 'GET',
        path: '/admin/bank-changes',
        summary: 'List bank account requests, newest first',
        access: 'admin',
        query: pageQuerySchema.extend({ status: bankChangeStatusSchema.optional(), storeId: idSchema.optional() }),
        response: createPageSchema(managedBankChangeSchema)
    }),
    approveBankChange: defineRoute({
        method: 'POST',
        path: '/admin/bank-changes/:id/approve',
        summary: 'Make the requested account the one that new orders pay',
        access: 'admin',
        params: idParamsSchema,
        response: 'empty'
    }),
    rejectBankChange: defineRoute({
        method: 'POST',
        path: '/admin/bank-changes/:id/reject',
        summary: 'Reject a bank account request',
        access: 'admin',
        params: idParamsSchema,
        body: reasonBodySchema,
        response: 'empty'
    })
};
