import { z } from 'zod';
import { businessTypeSchema, userRoleSchema, userSchema } from '../auth';
import {
    dateSchema,
    pageQuerySchema,
    reasonSchema,
    searchTextSchema,
    sortDirectionSchema,
    tierSchema,
    timestampSchema
} from '../core';

const accountStatusSchema = z.enum(['active', 'suspended', 'deletion_pending']);
export type AccountStatus = z.output<typeof accountStatusSchema>;

/** A user as an admin sees it. */
export const managedUserSchema = userSchema.omit({ pushTokens: true }).extend({
    suspendedAt: timestampSchema.nullable(),
    /** The tier job leaves the tier unchanged through this day. */
    tierHoldUntil: dateSchema.nullable()
});
export type ManagedUser = z.output<typeof managedUserSchema>;

export const managedUserQuerySchema = pageQuerySchema.extend({
    /** Name, phone or e-mail. */
    q: searchTextSchema.optional(),
    tier: tierSchema.optional(),
    role: userRoleSchema.exclude(['buyer']).optional(),
    businessType: businessTypeSchema.optional(),
    status: accountStatusSchema.optional(),
    sort: z.enum(['createdAt', 'displayName', 'spend12m', 'pointsBalance']).default('createdAt'),
    direction: sortDirectionSchema.default('desc')
});
export type ManagedUserQuery = z.output<typeof managedUserQuerySchema>;

export const tierChangeSchema = z.object({
    tier: tierSchema,
    holdUntil: dateSchema.nullable().default(null),
    reason: reasonSchema
});
export type TierChange = z.output<typeof tierChangeSchema>;
