import { z } from 'zod';
import { phoneNumberSchema } from '../identifiers';

/** VAT rate in percent. */
export const vatRateSchema = z.int().min(0).max(20);

/** The values that an admin edits in the panel. */
export const platformSettingsSchema = z.object({
    hotline: phoneNumberSchema.nullable(),
    installRewardPoints: z.int().min(1).max(10_000_000),
    defaultVatRate: vatRateSchema,
    maxUnknownVoucherCodes: z.int().min(1).max(100),
    maxDailyRedemptions: z.int().min(1).max(1000)
});
export type PlatformSettings = z.output<typeof platformSettingsSchema>;

export const DEFAULT_PLATFORM_SETTINGS: PlatformSettings = {
    hotline: null,
    installRewardPoints: 20_000,
    defaultVatRate: 10,
    maxUnknownVoucherCodes: 5,
    maxDailyRedemptions: 20
};

export const publicSettingsSchema = z.object({
    hotline: z.string().nullable(),
    installRewardPoints: z.int(),
    isSmsAvailable: z.boolean()
});
export type PublicSettings = z.output<typeof publicSettingsSchema>;
