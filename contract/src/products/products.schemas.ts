import { z } from 'zod';
import { idSchema } from '../core';

export const MAX_UNIT_PRICE = 1_000_000_000;
export const MAX_STOCK_QUANTITY = 100_000_000;
export const LOW_STOCK_THRESHOLD = 5;

/** The fields of a listing that `stock.update` keeps live in every reply that has them. */
export const listingOfferSchema = z.object({
    sku: z.string(),
    /** What the viewer pays. */
    price: z.int(),
    retailPrice: z.int(),
    /** Units available to order; 0 for a listing that is no longer on sale. */
    stock: z.int()
});
export type ListingOffer = z.output<typeof listingOfferSchema>;

/** One store's listing as buyers see it in any list. */
export const productSummarySchema = listingOfferSchema.extend({
    partNo: z.string(),
    name: z.string(),
    /** Empty when the store named no brand. */
    brand: z.string(),
    unit: z.string(),
    imageUrl: z.string().nullable(),
    storeId: idSchema,
    storeName: z.string(),
    isRetailServiceable: z.boolean()
});
export type ProductSummary = z.output<typeof productSummarySchema>;

export const stockMovementKindSchema = z.enum(['reserve', 'release', 'ship', 'return', 'edit', 'import']);
export type StockMovementKind = z.output<typeof stockMovementKindSchema>;
