import { z } from 'zod';
import { defineRoute } from '../core';
import { loginSchema } from '../identifiers';
import {
    authSessionSchema,
    credentialsSchema,
    panelSessionSchema,
    passwordChangeSchema,
    passwordResetSchema,
    refreshTokenBodySchema,
    registrationSchema
} from './auth.schemas';
import { userSchema } from './user.schemas';

export const authRoutes = {
    register: defineRoute({
        method: 'POST',
        path: '/auth/register',
        summary: 'Create an account and sign in',
        access: 'public',
        ignoresToken: true,
        body: registrationSchema,
        response: authSessionSchema
    }),
    signIn: defineRoute({
        method: 'POST',
        path: '/auth/login',
        summary: 'Sign in with a mobile number or e-mail address',
        access: 'public',
        ignoresToken: true,
        body: credentialsSchema,
        response: authSessionSchema
    }),
    refreshSession: defineRoute({
        method: 'POST',
        path: '/auth/refresh',
        summary: 'Exchange a refresh token for a new token pair',
        access: 'public',
        ignoresToken: true,
        body: refreshTokenBodySchema,
        response: authSessionSchema
    }),
    signOut: defineRoute({
        method: 'POST',
        path: '/auth/logout',
        summary: 'End a session and drop its push token',
        access: 'public',
        ignoresToken: true,
        body: refreshTokenBodySchema,
        response: 'empty'
    }),
    requestPasswordReset: defineRoute({
        method: 'POST',
        path: '/auth/password/forgot',
        summary: 'Send a reset code; the reply does not depend on whether the account exists',
        access: 'public',
        ignoresToken: true,
        body: z.object({ login: loginSchema }),
        // `hotline` means that the login is a phone number and the server has no SMS gateway.
        response: z.object({ channel: z.enum(['email', 'sms', 'hotline']) })
    }),
    resetPassword: defineRoute({
        method: 'POST',
        path: '/auth/password/reset',
        summary: 'Set a new password with a reset code, end all sessions and sign in',
        access: 'public',
        ignoresToken: true,
        body: passwordResetSchema,
        response: authSessionSchema
    }),
    changePassword: defineRoute({
        method: 'POST',
        path: '/me/password',
        summary: 'Change the password and end all other sessions',
        access: 'user',
        body: passwordChangeSchema,
        response: 'empty'
    }),
    getCurrentUser: defineRoute({
        method: 'GET',
        path: '/me',
        summary: 'Get the signed-in user',
        access: 'user',
        response: userSchema
    }),
    signInToPanel: defineRoute({
        method: 'POST',
        path: '/auth/panel/login',
        summary: 'Sign an admin in and set the refresh cookie',
        access: 'public',
        ignoresToken: true,
        body: credentialsSchema,
        response: panelSessionSchema
    }),
    refreshPanelSession: defineRoute({
        method: 'POST',
        path: '/auth/panel/refresh',
        summary: 'Rotate the refresh cookie; `session` is null when nobody is signed in',
        access: 'public',
        ignoresToken: true,
        response: z.object({ session: panelSessionSchema.nullable() })
    }),
    signOutOfPanel: defineRoute({
        method: 'POST',
        path: '/auth/panel/logout',
        summary: 'End the session of the refresh cookie',
        access: 'public',
        ignoresToken: true,
        response: 'empty'
    })
};
