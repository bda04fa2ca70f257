import { userSchema } from '../auth';
import { createPageSchema, defineRoute, idParamsSchema, pageQuerySchema } from '../core';
import { savedAddressInputSchema, savedAddressSchema } from './address.schemas';
import { deletionPreviewSchema, deletionRequestSchema } from './deletion.schemas';
import {
    deviceSessionPageSchema,
    loginCodeRequestSchema,
    loginConfirmationSchema,
    profileChangesSchema
} from './profile.schemas';

export const accountRoutes = {
    updateProfile: defineRoute({
        method: 'PATCH',
        path: '/me',
        summary: 'Change the name, business type, language or invoice details',
        access: 'user',
        body: profileChangesSchema,
        response: userSchema
    }),
    requestLoginCode: defineRoute({
        method: 'POST',
        path: '/me/logins/code',
        summary: 'Send a code to a phone or e-mail; the reply does not depend on whether another account has it',
        access: 'user',
        body: loginCodeRequestSchema,
        response: 'empty'
    }),
    confirmLogin: defineRoute({
        method: 'POST',
        path: '/me/logins',
        summary: 'Set and verify the phone or e-mail that received the code',
        access: 'user',
        body: loginConfirmationSchema,
        response: userSchema
    }),
    listSessions: defineRoute({
        method: 'GET',
        path: '/me/sessions',
        summary: 'List the signed-in devices, newest first',
        access: 'user',
        query: pageQuerySchema,
        response: deviceSessionPageSchema
    }),
    endSession: defineRoute({
        method: 'DELETE',
        path: '/me/sessions/:id',
        summary: 'Sign one device out',
        access: 'user',
        params: idParamsSchema,
        response: 'empty'
    }),
    endOtherSessions: defineRoute({
        method: 'DELETE',
        path: '/me/sessions',
        summary: 'Sign every other device out',
        access: 'user',
        response: 'empty'
    }),
    previewDeletion: defineRoute({
        method: 'GET',
        path: '/me/deletion',
        summary: 'Get the points, vouchers, open orders and roles that deleting the account affects',
        access: 'user',
        response: deletionPreviewSchema
    }),
    requestDeletion: defineRoute({
        method: 'POST',
        path: '/me/deletion',
        summary: 'Request erasure of the account in 24 hours; a repeat keeps the first deadline',
        access: 'user',
        body: deletionRequestSchema,
        response: userSchema
    }),
    cancelDeletion: defineRoute({
        method: 'DELETE',
        path: '/me/deletion',
        summary: 'Cancel the deletion request',
        access: 'user',
        response: userSchema
    }),
    listAddresses: defineRoute({
        method: 'GET',
        path: '/me/addresses',
        summary: 'List all saved addresses in one page, the default first',
        access: 'user',
        response: createPageSchema(savedAddressSchema)
    }),
    createAddress: defineRoute({
        method: 'POST',
        path: '/me/addresses',
        summary: 'Save an address; the first one becomes the default',
        access: 'user',
        idempotent: true,
        body: savedAddressInputSchema,
        response: savedAddressSchema
    }),
    updateAddress: defineRoute({
        method: 'PUT',
        path: '/me/addresses/:id',
        summary: 'Replace a saved address',
        access: 'user',
        params: idParamsSchema,
        body: savedAddressInputSchema,
        response: savedAddressSchema
    }),
    deleteAddress: defineRoute({
        method: 'DELETE',
        path: '/me/addresses/:id',
        summary: 'Delete a saved address; if it was the default, the newest one takes over',
        access: 'user',
        params: idParamsSchema,
        response: 'empty'
    })
};
