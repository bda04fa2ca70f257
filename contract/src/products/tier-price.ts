import { DEALER_TIERS, TIERS, type DealerTier, type Tier } from '../core';

export type TierPrices = Record<DealerTier, number | null>;

export interface PriceLadder {
    retailPrice: number;
    tierPrices: TierPrices;
}

/** Returns the tiers whose price applies to `tier`, in order of preference. Retail applies when none has a price. */
export function getPriceFallbackOrder(tier: Tier): DealerTier[] {
    return DEALER_TIERS.slice(0, TIERS.indexOf(tier)).reverse();
}

export function getTierPrice({ retailPrice, tierPrices }: PriceLadder, tier: Tier): number {
    const prices = getPriceFallbackOrder(tier).map((fallbackTier) => tierPrices[fallbackTier]);
    return prices.find((price) => price !== null) ?? retailPrice;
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
