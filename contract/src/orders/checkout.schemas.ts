import { z } from 'zod';
import { createTextSchema, moneySchema } from '../core';
import { deliveryAddressSchema, vatDetailsSchema } from '../places';
import { productSummarySchema, skuSchema } from '../products';
import { storeSummarySchema } from '../stores/store-summary';
import { skuQuantitySchema } from './batch.schemas';
import { MAX_ORDER_LINES } from './order-limits';
import { payMethodSchema } from './payment.schemas';

export const cartQuoteRequestSchema = z.object({ skus: z.array(skuSchema).max(MAX_ORDER_LINES) });

const cartStoreSchema = storeSummarySchema.extend({
    sameProvinceFee: z.int(),
    otherProvinceFee: z.int(),
    freeShippingFrom: z.int().nullable(),
    acceptsVietQr: z.boolean(),
    /** The caller is on the store's staff, and cannot order from it. */
    isOwnStore: z.boolean()
});
export type CartStore = z.output<typeof cartStoreSchema>;

export const cartQuoteSchema = z.object({
    /** An unknown SKU is absent; a listing that is no longer on sale has a stock of 0. */
    listings: z.array(productSummarySchema),
    stores: z.array(cartStoreSchema),
    pointsBalance: z.int()
});
export type CartQuote = z.output<typeof cartQuoteSchema>;

export const orderNoteSchema = createTextSchema(500, 0);

export const checkoutSchema = z.object({
    /** `unitPrice` is the price that the buyer saw. The quantities of a repeated SKU are summed. */
    items: z
        .array(skuQuantitySchema.extend({ unitPrice: moneySchema }))
        .min(1)
        .max(MAX_ORDER_LINES),
    pointsUsed: moneySchema.default(0),
    payMethod: payMethodSchema,
    address: deliveryAddressSchema,
    vat: vatDetailsSchema.nullish(),
    /** The sum of the order totals that the buyer saw. */
    expectedTotal: moneySchema.nullish(),
    note: orderNoteSchema.optional()
});
export type CheckoutRequest = z.output<typeof checkoutSchema>;

/** The `details` of a `cart_changed` error. */
export const cartChangeSchema = z.object({
    /** Empty when only a shipping fee changed. */
    lines: z.array(
        z.object({
            sku: z.string(),
            reason: z.enum(['unavailable', 'insufficient_stock', 'price_changed']),
            /** The current price; null for a listing that is not on sale. */
            price: z.int().nullable(),
            stock: z.int()
        })
    ),
    /** The current sum of the order totals; present when `lines` is empty. */
    total: z.int().optional()
});
export type CartChange = z.output<typeof cartChangeSchema>;
