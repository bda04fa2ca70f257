import { DEALER_TIERS, TIERS, type DealerTier, type Tier } from '../core';

export type TierPrices = Record<DealerTier, number | null>;

export interface PriceLadder {
    retailPrice: number;
    tierPrices: TierPrices;
}

/** Returns what `tier` pays. A missing tier price falls back to the next lower tier, then to retail. */
export function getTierPrice({ retailPrice, tierPrices }: PriceLadder, tier: Tier): number {
    let price = retailPrice;
    for (const reachedTier of DEALER_TIERS.slice(0, TIERS.indexOf(tier))) {
        price = tierPrices[reachedTier] ?? price;
    }
    return price;
}

/** Returns the first tier that would pay more than the tier below it, or undefined when the ladder is in order. */
export function findMisorderedTier(ladder: PriceLadder): DealerTier | undefined {
    let lowerTierPrice = ladder.retailPrice;
    for (const tier of DEALER_TIERS) {
        const price = getTierPrice(ladder, tier);
        if (price > lowerTierPrice) return tier;
        lowerTierPrice = price;
    }
    return undefined;
}
