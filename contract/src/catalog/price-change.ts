import { z } from 'zod';
import { DEALER_TIERS, type DealerTier } from '../core';
import { MAX_UNIT_PRICE, skuSchema, type PriceLadder, type TierPrices } from '../products';
import { listingFilterSchema } from './listing.schemas';

export const MAX_PRICE_CHANGE_LISTINGS = 50_000;
const MAX_SELECTED_SKUS = 1000;

const discountPercentSchema = z.number().min(0).max(90);

export const priceRuleSchema = z.discriminatedUnion('kind', [
    z.object({ kind: z.literal('percent'), percent: z.number().min(-90).max(500) }),
    z.object({ kind: z.literal('amount'), amount: z.int().min(-MAX_UNIT_PRICE).max(MAX_UNIT_PRICE) }),
    z.object({
        kind: z.literal('tier_discounts'),
        /** Percent off the retail price, which stays. */
        discounts: z.record(z.enum(DEALER_TIERS), discountPercentSchema)
    })
]);
export type PriceRule = z.output<typeof priceRuleSchema>;

export const priceChangeSchema = z.object({
    filter: listingFilterSchema,
    /** Narrows `filter` to these listings. */
    skus: z.array(skuSchema).min(1).max(MAX_SELECTED_SKUS).optional(),
    rule: priceRuleSchema,
    roundingStep: z.literal([1, 100, 500, 1000])
});
export type PriceChange = z.output<typeof priceChangeSchema>;

/** Unlike a stored ladder, a computed one can be out of range. */
const computedLadderSchema = z.object({
    retailPrice: z.int(),
    tierPrices: z.record(z.enum(DEALER_TIERS), z.int().nullable())
});

export const priceChangePreviewSchema = z.object({
    changedCount: z.int(),
    unchangedCount: z.int(),
    /** Listings that keep their prices, because the new ones would be out of range or out of tier order. */
    invalidCount: z.int(),
    /** Changed listings that lose free installation until an admin reviews them. */
    reviewCount: z.int(),
    samples: z.array(
        z.object({
            sku: z.string(),
            name: z.string(),
            before: computedLadderSchema,
            after: computedLadderSchema,
            isValid: z.boolean()
        })
    ),
    /** Identifies the listings and prices that were previewed. */
    fingerprint: z.string()
});
export type PriceChangePreview = z.output<typeof priceChangePreviewSchema>;

export function buildTierPrices(getPrice: (tier: DealerTier) => number | null): TierPrices {
    return { C04: getPrice('C04'), C03: getPrice('C03'), C02: getPrice('C02'), C01: getPrice('C01') };
}

/** Returns the prices after `rule`, each rounded to the nearest multiple of `roundingStep`. */
export function applyPriceRule(ladder: PriceLadder, rule: PriceRule, roundingStep: number): PriceLadder {
    const roundPrice = (price: number) => Math.round(price / roundingStep) * roundingStep;
    const addPercent = (price: number, percent: number) => roundPrice((price * (100 + percent)) / 100);
    const { retailPrice, tierPrices } = ladder;

    if (rule.kind === 'tier_discounts') {
        return {
            retailPrice,
            tierPrices: buildTierPrices((tier) => Math.min(retailPrice, addPercent(retailPrice, -rule.discounts[tier])))
        };
    }
    const changePrice = (price: number) =>
        rule.kind === 'percent' ? addPercent(price, rule.percent) : roundPrice(price + rule.amount);
    return {
        retailPrice: changePrice(retailPrice),
        tierPrices: buildTierPrices((tier) => (tierPrices[tier] === null ? null : changePrice(tierPrices[tier])))
    };
}
