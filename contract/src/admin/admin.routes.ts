import { z } from 'zod';
import { createPageSchema, defineRoute, idParamsSchema, reasonBodySchema } from '../core';
import { emailSchema } from '../identifiers';
import { managedUserQuerySchema, managedUserSchema, tierChangeSchema } from './managed-user.schemas';
import { auditEntrySchema, auditQuerySchema, jobStatusSchema, platformOverviewSchema } from './system.schemas';

const userAction = { access: 'admin', params: idParamsSchema, response: managedUserSchema } as const;

export const adminRoutes = {
    getOverview: defineRoute({
        method: 'GET',
        path: '/admin/overview',
        summary: 'Get the setup checklist and the platform totals',
        access: 'admin',
        response: platformOverviewSchema
    }),
    listUsers: defineRoute({
        method: 'GET',
        path: '/admin/users',
        summary: 'List users',
        access: 'admin',
        query: managedUserQuerySchema,
        response: createPageSchema(managedUserSchema)
    }),
    getUser: defineRoute({ ...userAction, method: 'GET', path: '/admin/users/:id', summary: 'Get a user' }),
    changeUserTier: defineRoute({
        ...userAction,
        method: 'PUT',
        path: '/admin/users/:id/tier',
        summary: "Set a user's tier, optionally holding it until a date",
        body: tierChangeSchema
    }),
    suspendUser: defineRoute({
        ...userAction,
        method: 'POST',
        path: '/admin/users/:id/suspension',
        summary: 'Suspend a user and end their sessions',
        body: reasonBodySchema
    }),
    restoreUser: defineRoute({
        ...userAction,
        method: 'DELETE',
        path: '/admin/users/:id/suspension',
        summary: "End a user's suspension"
    }),
    setUserAdmin: defineRoute({
        ...userAction,
        method: 'PUT',
        path: '/admin/users/:id/admin',
        summary: 'Grant or revoke admin access',
        body: z.object({ isAdmin: z.boolean() })
    }),
    replaceUserPassword: defineRoute({
        ...userAction,
        method: 'POST',
        path: '/admin/users/:id/password',
        summary: 'Generate a password for a hotline caller who cannot receive a reset code',
        body: reasonBodySchema,
        response: z.object({ password: z.string() })
    }),
    listAuditEntries: defineRoute({
        method: 'GET',
        path: '/admin/audit',
        summary: 'List who changed what, newest first',
        access: 'admin',
        query: auditQuerySchema,
        response: createPageSchema(auditEntrySchema)
    }),
    listJobs: defineRoute({
        method: 'GET',
        path: '/admin/jobs',
        summary: 'List the background jobs with their last run',
        access: 'admin',
        response: createPageSchema(jobStatusSchema)
    }),
    runJob: defineRoute({
        method: 'POST',
        path: '/admin/jobs/:name/run',
        summary: 'Queue a run of a scheduled job',
        access: 'admin',
        params: z.object({ name: z.string().max(60) }),
        response: 'empty'
    }),
    sendTestMail: defineRoute({
        method: 'POST',
        path: '/admin/mail-test',
        summary: 'Send a test message through the SMTP server',
        access: 'admin',
        body: z.object({ to: emailSchema }),
        response: 'empty'
    })
};
