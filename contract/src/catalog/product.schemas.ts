import { z } from 'zod';
import { modelCodeSchema, modelLineSchema, productSummarySchema, savedBikeSchema } from '../products';
import { storeSummarySchema } from '../stores';

/** One store's listing as buyers see it on its own page. */
export const productSchema = productSummarySchema.extend({
    description: z.string(),
    barcode: z.string().nullable(),
    images: z.array(z.string()),
    /** Every line that the part fits, including the lines of `modelCodes`. */
    modelLines: z.array(z.string()),
    modelCodes: z.array(z.string()),
    /** The names and years of `modelCodes`. */
    models: z.array(modelCodeSchema.pick({ code: true, name: true, modelLine: true, yearFrom: true, yearTo: true })),
    /** The best listing of each part that replaces this one, nearest first. */
    substituteSkus: z.array(z.string()),
    /** False for an archived listing and for one of a suspended store. */
    isOnSale: z.boolean(),
    store: storeSummarySchema
});
export type Product = z.output<typeof productSchema>;

export const productAlternativesSchema = z.object({
    /** In stock first, then cheapest. */
    otherSellers: z.array(productSummarySchema),
    /** `product` is null where nobody sells the substitute. */
    substitutes: z.array(z.object({ partNo: z.string(), product: productSummarySchema.nullable() }))
});
export type ProductAlternatives = z.output<typeof productAlternativesSchema>;

export const homeContentSchema = z.object({
    modelLines: z.array(modelLineSchema),
    featuredStores: z.array(storeSummarySchema),
    primaryBike: savedBikeSchema.nullable(),
    bestSellers: z.array(productSummarySchema),
    hotline: z.string().nullable()
});
export type HomeContent = z.output<typeof homeContentSchema>;
