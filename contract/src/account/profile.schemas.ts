import { z } from 'zod';
import { businessTypeSchema, currentPasswordSchema, displayNameSchema, verificationCodeSchema } from '../auth';
import { createPageSchema, idSchema, LANGUAGES, timestampSchema } from '../core';
import { loginSchema } from '../identifiers';
import { vatDetailsSchema } from '../places';

/** An absent field keeps its value; null clears it. */
export const profileChangesSchema = z.object({
    displayName: displayNameSchema.optional(),
    businessType: businessTypeSchema.nullish(),
    language: z.enum(LANGUAGES).optional(),
    vat: vatDetailsSchema.nullish()
});
export type ProfileChanges = z.output<typeof profileChangesSchema>;

export const loginCodeRequestSchema = z.object({ login: loginSchema, password: currentPasswordSchema });
export type LoginCodeRequest = z.output<typeof loginCodeRequestSchema>;

export const loginConfirmationSchema = z.object({ login: loginSchema, code: verificationCodeSchema });
export type LoginConfirmation = z.output<typeof loginConfirmationSchema>;

const deviceSessionSchema = z.object({
    id: idSchema,
    deviceName: z.string().nullable(),
    /** The last token refresh, which an app in use makes every few minutes. */
    refreshedAt: timestampSchema,
    createdAt: timestampSchema
});
export type DeviceSession = z.output<typeof deviceSessionSchema>;

/** `items` are the sessions other than the caller's. */
export const deviceSessionPageSchema = createPageSchema(deviceSessionSchema).extend({ current: deviceSessionSchema });
export type DeviceSessionPage = z.output<typeof deviceSessionPageSchema>;
