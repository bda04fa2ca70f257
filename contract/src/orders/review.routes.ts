import { createPageSchema, defineRoute, idParamsSchema, idSchema, pageQuerySchema, reasonBodySchema } from '../core';
import { orderSchema } from './order.schemas';
import { managedReviewSchema, reviewInputSchema, reviewStatusSchema, storeReviewSchema } from './review.schemas';

export const reviewRoutes = {
    rateOrder: defineRoute({
        method: 'POST',
        path: '/orders/:id/review',
        summary: 'Rate the store of a delivered order, once',
        access: 'user',
        params: idParamsSchema,
        body: reviewInputSchema,
        response: orderSchema
    }),
    listStoreReviews: defineRoute({
        method: 'GET',
        path: '/stores/:id/reviews',
        summary: "List a store's reviews, newest first",
        access: 'public',
        params: idParamsSchema,
        query: pageQuerySchema,
        response: createPageSchema(storeReviewSchema)
    }),
    listDealerReviews: defineRoute({
        method: 'GET',
        path: '/dealer/reviews',
        summary: "List the reviews of the caller's store with their moderation status",
        access: 'staff',
        query: pageQuerySchema,
        response: createPageSchema(managedReviewSchema)
    }),
    reportReview: defineRoute({
        method: 'POST',
        path: '/dealer/reviews/:id/report',
        summary: "Report a review of the caller's store to the admins",
        access: 'staff',
        params: idParamsSchema,
        body: reasonBodySchema,
        response: managedReviewSchema
    }),
    listAdminReviews: defineRoute({
        method: 'GET',
        path: '/admin/reviews',
        summary: 'List the reviews of all stores, newest first',
        access: 'admin',
        query: pageQuerySchema.extend({ status: reviewStatusSchema.optional(), storeId: idSchema.optional() }),
        response: createPageSchema(managedReviewSchema)
    }),
    hideReview: defineRoute({
        method: 'POST',
        path: '/admin/reviews/:id/hide',
        summary: "Hide a review and remove it from the store's rating",
        access: 'admin',
        params: idParamsSchema,
        response: managedReviewSchema
    }),
    dismissReviewReport: defineRoute({
        method: 'POST',
        path: '/admin/reviews/:id/dismiss',
        summary: 'Dismiss the report of a review, which stays public',
        access: 'admin',
        params: idParamsSchema,
        response: managedReviewSchema
    })
};
