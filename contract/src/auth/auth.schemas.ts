import { z } from 'zod';
import { createIssueOptions, createTextSchema } from '../core';
import { loginSchema } from '../identifiers';
import { displayNameSchema, userSchema } from './user.schemas';

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
export const VERIFICATION_CODE_LENGTH = 6;
export const VERIFICATION_CODE_TTL_MINUTES = 10;

// NFC, because Vietnamese keyboards differ in how they encode the same accented letter.
const newPasswordSchema = z.string().normalize('NFC').min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);
export const currentPasswordSchema = z.string().normalize('NFC').min(1).max(MAX_PASSWORD_LENGTH);

export const verificationCodeSchema = z
    .string()
    .trim()
    .refine(
        (code) => code.length === VERIFICATION_CODE_LENGTH && /^\d+$/.test(code),
        createIssueOptions({ vi: 'Mã gồm 6 chữ số', en: 'The code has 6 digits' })
    );

const deviceNameSchema = createTextSchema(100).optional();

export const credentialsSchema = z.object({
    login: loginSchema,
    password: currentPasswordSchema,
    deviceName: deviceNameSchema
});
export type Credentials = z.output<typeof credentialsSchema>;

export const registrationSchema = z.object({
    login: loginSchema,
    password: newPasswordSchema,
    displayName: displayNameSchema,
    deviceName: deviceNameSchema
});
export type Registration = z.output<typeof registrationSchema>;

export const passwordResetSchema = z.object({
    login: loginSchema,
    code: verificationCodeSchema,
    password: newPasswordSchema,
    deviceName: deviceNameSchema
});
export type PasswordReset = z.output<typeof passwordResetSchema>;

export const passwordChangeSchema = z.object({
    currentPassword: currentPasswordSchema,
    newPassword: newPasswordSchema
});
export type PasswordChange = z.output<typeof passwordChangeSchema>;

export const refreshTokenBodySchema = z.object({ refreshToken: z.string().min(1).max(1024) });

export const authSessionSchema = z.object({ accessToken: z.string(), refreshToken: z.string(), user: userSchema });
export type AuthSession = z.output<typeof authSessionSchema>;

/** The panel's refresh token travels only in an HttpOnly cookie. */
export const panelSessionSchema = authSessionSchema.omit({ refreshToken: true });
export type PanelSession = z.output<typeof panelSessionSchema>;
