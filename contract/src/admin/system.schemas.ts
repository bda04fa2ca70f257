import { z } from 'zod';
import { dateSchema, idSchema, pageQuerySchema, searchTextSchema, timestampSchema } from '../core';

/** What a new marketplace needs before it can sell, in order. */
export const SETUP_STEPS = ['hotline', 'mail', 'store', 'catalog', 'diagram'] as const;
export type SetupStep = (typeof SETUP_STEPS)[number];

export const platformOverviewSchema = z.object({
    completedSetupSteps: z.array(z.enum(SETUP_STEPS)),
    userCount: z.int(),
    pendingDeletionCount: z.int(),
    /** The sum of all balances, which the platform funds when they are spent. */
    pointsOutstanding: z.int(),
    failingJobCount: z.int()
});
export type PlatformOverview = z.output<typeof platformOverviewSchema>;

export const auditEntrySchema = z.object({
    id: z.int(),
    /** Null for a job, a CLI command or an erased account. */
    actorId: idSchema.nullable(),
    actorName: z.string().nullable(),
    action: z.string(),
    entityId: z.string(),
    entityLabel: z.string(),
    changes: z.array(z.object({ field: z.string(), from: z.unknown(), to: z.unknown() })),
    reason: z.string().nullable(),
    createdAt: timestampSchema
});
export type AuditEntry = z.output<typeof auditEntrySchema>;

export const auditQuerySchema = pageQuerySchema.extend({
    /** Part of the entity's label. */
    q: searchTextSchema.optional(),
    action: z.string().max(60).optional(),
    actorId: idSchema.optional(),
    entityId: z.string().max(200).optional(),
    from: dateSchema.optional(),
    to: dateSchema.optional()
});
export type AuditQuery = z.output<typeof auditQuerySchema>;

export const jobStatusSchema = z.object({
    name: z.string(),
    title: z.string(),
    /** Null for a job that runs when work is queued. */
    cron: z.string().nullable(),
    lastRun: z
        .object({
            lastStartedAt: timestampSchema,
            lastDurationMs: z.int(),
            lastSucceededAt: timestampSchema.nullable(),
            lastProcessedCount: z.int().nullable(),
            lastFailedAt: timestampSchema.nullable(),
            lastError: z.string().nullable(),
            /** Failures since the last success. */
            failureCount: z.int()
        })
        .nullable()
});
export type JobStatus = z.output<typeof jobStatusSchema>;
