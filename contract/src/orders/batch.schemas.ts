import { z } from 'zod';
import { createTextSchema, idSchema, timestampSchema, type LocalizedText } from '../core';
import type { Tone } from '../design';
import { MAX_STOCK_QUANTITY, skuSchema } from '../products';
import { MAX_ORDER_LINES } from './order-limits';

const MAX_TRACKING_TEXT_LENGTH = 60;

const batchStatusSchema = z.enum(['preparing', 'shipped', 'delivered', 'returned']);
export type BatchStatus = z.output<typeof batchStatusSchema>;

export const BATCH_STATUS_LABELS: Record<BatchStatus, LocalizedText> = {
    preparing: { vi: 'Đang soạn hàng', en: 'Preparing' },
    shipped: { vi: 'Đang giao', en: 'Shipped' },
    delivered: { vi: 'Đã giao', en: 'Delivered' },
    returned: { vi: 'Đã hoàn về', en: 'Returned' }
};

export const BATCH_STATUS_TONES: Record<BatchStatus, Tone> = {
    preparing: 'blue',
    shipped: 'green',
    delivered: 'cyan',
    returned: 'red'
};

export const batchActionSchema = z.enum([
    'ship',
    'deliver',
    'record_cash',
    'edit',
    'attach_handover',
    'print_handover',
    'return',
    'delete'
]);
export type BatchAction = z.output<typeof batchActionSchema>;

/** A part as it was when the order was placed. */
export const orderedPartSchema = z.object({
    sku: z.string(),
    partNo: z.string(),
    name: z.string(),
    unit: z.string(),
    imageUrl: z.string().nullable(),
    unitPrice: z.int(),
    qty: z.int()
});

export const batchSchema = z.object({
    id: idSchema,
    orderId: idSchema,
    /** Counts from 1 within the order. */
    number: z.int(),
    status: batchStatusSchema,
    items: z.array(orderedPartSchema),
    goodsValue: z.int(),
    carrier: z.string().nullable(),
    trackingNo: z.string().nullable(),
    /** The amount to collect on delivery; 0 for a VietQR order. */
    codAmount: z.int(),
    isCodCollected: z.boolean(),
    /** The attached handover file. */
    handoverUrl: z.string().nullable(),
    /** The description of that file's pages, for the document viewer. */
    handoverDocumentUrl: z.string().nullable(),
    createdAt: timestampSchema,
    shippedAt: timestampSchema.nullable(),
    deliveredAt: timestampSchema.nullable(),
    /** What the viewer may do now. */
    actions: z.array(batchActionSchema)
});
export type Batch = z.output<typeof batchSchema>;

export const skuQuantitySchema = z.object({ sku: skuSchema, qty: z.int().min(1).max(MAX_STOCK_QUANTITY) });
export type SkuQuantity = z.output<typeof skuQuantitySchema>;

export const skuQuantityListSchema = z.array(skuQuantitySchema).min(1).max(MAX_ORDER_LINES);

/** Both values can be blank while a batch is preparing, and both are needed to ship it. */
export const batchTrackingSchema = z.object({
    carrier: createTextSchema(MAX_TRACKING_TEXT_LENGTH, 0).optional(),
    trackingNo: createTextSchema(MAX_TRACKING_TEXT_LENGTH, 0).optional()
});
export type BatchTracking = z.output<typeof batchTrackingSchema>;

export const shipmentTrackingSchema = z.object({
    carrier: createTextSchema(MAX_TRACKING_TEXT_LENGTH),
    trackingNo: createTextSchema(MAX_TRACKING_TEXT_LENGTH)
});

/** Suggestions only: `carrier` takes any name. */
export const COMMON_CARRIERS = [
    'Viettel Post',
    'GHN',
    'GHTK',
    'J&T Express',
    'VNPost',
    'SPX Express',
    'Ahamove',
    'GrabExpress',
    'Chành xe',
    'Cửa hàng tự giao'
];

export const batchInputSchema = batchTrackingSchema.extend({ items: skuQuantityListSchema });
export type BatchInput = z.output<typeof batchInputSchema>;
