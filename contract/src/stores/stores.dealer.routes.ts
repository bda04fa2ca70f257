import { z } from 'zod';
import { storeRoleSchema } from '../auth';
import { defineRoute, idParamsSchema, idSchema, MAX_IMAGE_BYTES } from '../core';
import { bankAccountInputSchema, bankSchema } from './bank-account';
import {
    managedStoreSchema,
    shippingFeesUpdateSchema,
    storefrontUpdateSchema,
    storeImageKindSchema
} from './store.schemas';
import { invitationSchema, storeTeamSchema } from './team.schemas';

const imageParamsSchema = z.object({ kind: storeImageKindSchema });
const memberParamsSchema = z.object({ userId: idSchema });

export const storeDealerRoutes = {
    updateStorefront: defineRoute({
        method: 'PUT',
        path: '/dealer/store/storefront',
        summary: "Edit the store's phone number, description and opening hours",
        access: 'storeOwner',
        body: storefrontUpdateSchema,
        response: managedStoreSchema
    }),
    updateShippingFees: defineRoute({
        method: 'PUT',
        path: '/dealer/store/shipping-fees',
        summary: "Set the store's shipping fees",
        access: 'storeOwner',
        body: shippingFeesUpdateSchema,
        response: managedStoreSchema
    }),
    setStoreImage: defineRoute({
        method: 'PUT',
        path: '/dealer/store/images/:kind',
        summary: "Set the store's logo or cover",
        access: 'storeOwner',
        params: imageParamsSchema,
        upload: { maxBytes: MAX_IMAGE_BYTES },
        response: managedStoreSchema
    }),
    removeStoreImage: defineRoute({
        method: 'DELETE',
        path: '/dealer/store/images/:kind',
        summary: "Remove the store's logo or cover",
        access: 'storeOwner',
        params: imageParamsSchema,
        response: managedStoreSchema
    }),
    listBanks: defineRoute({
        method: 'GET',
        path: '/dealer/banks',
        summary: 'List the banks that take VietQR transfers',
        access: 'storeOwner',
        response: z.object({ banks: z.array(bankSchema) })
    }),
    requestBankChange: defineRoute({
        method: 'PUT',
        path: '/dealer/store/bank-change',
        summary: 'Ask an admin to approve a bank account, replacing any pending request',
        access: 'storeOwner',
        body: bankAccountInputSchema,
        response: managedStoreSchema
    }),
    cancelBankChange: defineRoute({
        method: 'DELETE',
        path: '/dealer/store/bank-change',
        summary: 'Withdraw the pending bank account request',
        access: 'storeOwner',
        response: managedStoreSchema
    }),
    getStoreTeam: defineRoute({
        method: 'GET',
        path: '/dealer/team',
        summary: "Get the store's members and, for an owner, its unused invitation codes",
        access: 'staff',
        response: storeTeamSchema
    }),
    createStoreInvitation: defineRoute({
        method: 'POST',
        path: '/dealer/invitations',
        summary: 'Create a single-use invitation code',
        access: 'storeOwner',
        response: invitationSchema
    }),
    revokeStoreInvitation: defineRoute({
        method: 'DELETE',
        path: '/dealer/invitations/:id',
        summary: 'Revoke an unused invitation code',
        access: 'storeOwner',
        params: idParamsSchema,
        response: 'empty'
    }),
    setStoreMemberRole: defineRoute({
        method: 'PUT',
        path: '/dealer/members/:userId/role',
        summary: 'Make a member an owner or staff',
        access: 'storeOwner',
        params: memberParamsSchema,
        body: z.object({ role: storeRoleSchema }),
        response: 'empty'
    }),
    removeStoreMember: defineRoute({
        method: 'DELETE',
        path: '/dealer/members/:userId',
        summary: 'Remove a member from the store',
        access: 'storeOwner',
        params: memberParamsSchema,
        response: 'empty'
    }),
    leaveStore: defineRoute({
        method: 'DELETE',
        path: '/dealer/membership',
        summary: 'Leave the store',
        access: 'staff',
        response: 'empty'
    })
};
