import { z } from 'zod';

/** Ascending: each tier pays at most what the previous one pays. */
export const TIERS = ['RETAIL', 'C04', 'C03', 'C02', 'C01'] as const;
export const tierSchema = z.enum(TIERS);
export type Tier = z.output<typeof tierSchema>;

export const DEALER_TIERS = ['C04', 'C03', 'C02', 'C01'] as const;
export type DealerTier = (typeof DEALER_TIERS)[number];
