import { DEALER_TIERS, TIERS, type DealerTier, type Tier } from '../core';

export const TIER_SPEND_MONTHS = 12;

/** The delivered goods value over TIER_SPEND_MONTHS, in VND, at which each tier is reached. */
export const TIER_THRESHOLDS: Record<DealerTier, number> = {
    C04: 50_000_000,
    C03: 200_000_000,
    C02: 500_000_000,
    C01: 1_000_000_000
};

export interface TierProgress {
    nextTier: DealerTier;
    /** Zero when the threshold is met and the tier has not been recalculated yet. */
    remainingSpend: number;
    /** From 0 to 1. */
    ratio: number;
}

/** Returns the progress towards the tier above `tier`, or null at the top tier. */
export function getTierProgress(tier: Tier, spend12m: number): TierProgress | null {
    const nextTier = DEALER_TIERS.find((candidate) => TIERS.indexOf(candidate) > TIERS.indexOf(tier));
    if (!nextTier) return null;
    const threshold = TIER_THRESHOLDS[nextTier];
    return { nextTier, remainingSpend: Math.max(threshold - spend12m, 0), ratio: Math.min(spend12m / threshold, 1) };
}
