import { z } from 'zod';
import { createPageSchema, createTextSchema, defineRoute, idSchema, MAX_IMAGE_BYTES } from '../core';
import { skuSchema } from '../products';
import {
    listingListQuerySchema,
    listingOptionsSchema,
    listingSchema,
    listingSummarySchema,
    listingUpdateSchema,
    newListingSchema,
    stockMovementEntrySchema,
    stockMovementQuerySchema
} from './listing.schemas';
import { partPrefixInputSchema, substituteLinkSchema } from './part-reference.schemas';
import { priceChangePreviewSchema, priceChangeSchema } from './price-change';
import { homeContentSchema, productAlternativesSchema, productSchema } from './product.schemas';

const skuParamsSchema = z.object({ sku: skuSchema });

export const catalogRoutes = {
    getHome: defineRoute({
        method: 'GET',
        path: '/home',
        summary: 'Get everything that the Home screen shows',
        access: 'public',
        response: homeContentSchema
    }),
    getProduct: defineRoute({
        method: 'GET',
        path: '/products/:sku',
        summary: "Get a product at the caller's price",
        access: 'public',
        params: skuParamsSchema,
        response: productSchema
    }),
    getProductByBarcode: defineRoute({
        method: 'GET',
        path: '/products/barcode/:code',
        summary: 'Get the cheapest listing in stock for a barcode or a part number',
        access: 'public',
        params: z.object({ code: createTextSchema(512) }),
        query: z.object({ storeId: idSchema.optional() }),
        response: productSchema
    }),
    getProductAlternatives: defineRoute({
        method: 'GET',
        path: '/products/:sku/alternatives',
        summary: "List a product's other sellers and substitutes",
        access: 'public',
        params: skuParamsSchema,
        response: productAlternativesSchema
    }),
    listListings: defineRoute({
        method: 'GET',
        path: '/listings',
        summary: 'List the listings that the caller manages as staff or admin',
        access: 'user',
        query: listingListQuerySchema,
        response: createPageSchema(listingSummarySchema)
    }),
    getListing: defineRoute({
        method: 'GET',
        path: '/listings/:sku',
        summary: 'Get a listing with its five prices and its stock',
        access: 'user',
        params: skuParamsSchema,
        response: listingSchema
    }),
    createListing: defineRoute({
        method: 'POST',
        path: '/listings',
        summary: 'Create a listing',
        access: 'user',
        idempotent: true,
        body: newListingSchema,
        response: listingSchema
    }),
    updateListing: defineRoute({
        method: 'PATCH',
        path: '/listings/:sku',
        summary: 'Edit, restock, archive or restore a listing',
        access: 'user',
        params: skuParamsSchema,
        body: listingUpdateSchema,
        response: listingSchema
    }),
    uploadListingImage: defineRoute({
        method: 'POST',
        path: '/listing-images',
        summary: "Upload a photo for use in a listing's imageIds",
        access: 'user',
        upload: { maxBytes: MAX_IMAGE_BYTES },
        response: z.object({ id: idSchema })
    }),
    previewPriceChange: defineRoute({
        method: 'POST',
        path: '/price-changes/preview',
        summary: 'Preview a price change over many listings',
        access: 'user',
        body: priceChangeSchema,
        response: priceChangePreviewSchema
    }),
    applyPriceChange: defineRoute({
        method: 'POST',
        path: '/price-changes',
        summary: 'Apply a previewed price change',
        access: 'user',
        idempotent: true,
        body: priceChangeSchema.extend({ fingerprint: z.string().max(64) }),
        response: z.object({ changedCount: z.int() })
    }),
    listStockMovements: defineRoute({
        method: 'GET',
        path: '/stock-movements',
        summary: 'List stock movements, newest first',
        access: 'user',
        query: stockMovementQuerySchema,
        response: createPageSchema(stockMovementEntrySchema)
    }),
    getListingOptions: defineRoute({
        method: 'GET',
        path: '/admin/listings/options',
        summary: 'Get the brands, model lines and model codes that a listing can name',
        access: 'admin',
        response: listingOptionsSchema
    }),
    getListingQueueCounts: defineRoute({
        method: 'GET',
        path: '/admin/listings/queue-counts',
        summary: 'Count the listings whose free installation awaits review',
        access: 'admin',
        response: z.object({ reviewCount: z.int() })
    }),
    addSubstitute: defineRoute({
        method: 'POST',
        path: '/admin/substitutes',
        summary: 'Record that one part number replaces another',
        access: 'admin',
        body: substituteLinkSchema,
        response: 'empty'
    }),
    removeSubstitute: defineRoute({
        method: 'DELETE',
        path: '/admin/substitutes/:partNo/:substituteNo',
        summary: 'Remove a substitution',
        access: 'admin',
        params: substituteLinkSchema,
        response: 'empty'
    }),
    savePartPrefix: defineRoute({
        method: 'POST',
        path: '/admin/part-prefixes',
        summary: 'Create or update a part number prefix',
        access: 'admin',
        body: partPrefixInputSchema,
        response: 'empty'
    }),
    removePartPrefix: defineRoute({
        method: 'DELETE',
        path: '/admin/part-prefixes/:prefix',
        summary: 'Remove a part number prefix',
        access: 'admin',
        params: partPrefixInputSchema.pick({ prefix: true }),
        response: 'empty'
    })
};
