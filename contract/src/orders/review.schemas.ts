import { z } from 'zod';
import { businessTypeSchema } from '../auth';
import { createTextSchema, idSchema, timestampSchema, type LocalizedText } from '../core';

/** A `kept` review was reported and an admin dismissed the report. Only a `hidden` review leaves the public list. */
export const reviewStatusSchema = z.enum(['published', 'reported', 'kept', 'hidden']);
export type ReviewStatus = z.output<typeof reviewStatusSchema>;

export const REVIEW_STATUS_LABELS: Record<ReviewStatus, LocalizedText> = {
    published: { vi: 'Đang hiển thị', en: 'Published' },
    reported: { vi: 'Đã báo cáo', en: 'Reported' },
    kept: { vi: 'Được giữ lại', en: 'Kept' },
    hidden: { vi: 'Đã ẩn', en: 'Hidden' }
};

export const reviewInputSchema = z.object({
    rating: z.int().min(1).max(5),
    comment: createTextSchema(1000, 0).default('')
});
export type ReviewInput = z.output<typeof reviewInputSchema>;

export const storeReviewSchema = z.object({
    id: idSchema,
    rating: z.int(),
    comment: z.string(),
    /** Null after the buyer's account is erased. */
    buyerName: z.string().nullable(),
    buyerBusinessType: businessTypeSchema.nullable(),
    createdAt: timestampSchema
});
export type StoreReview = z.output<typeof storeReviewSchema>;

/** A review as the store's staff and admins see it. */
export const managedReviewSchema = storeReviewSchema.extend({
    status: reviewStatusSchema,
    reportReason: z.string().nullable(),
    orderId: idSchema,
    orderCode: z.string(),
    storeId: idSchema,
    storeName: z.string()
});
export type ManagedReview = z.output<typeof managedReviewSchema>;
