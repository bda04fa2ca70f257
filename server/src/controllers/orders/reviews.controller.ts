import { orderRoutes } from '@kho-zin/contract';
import { rateOrder } from '../../services/orders';
import { listManagedReviews, listStoreReviews, moderateReview } from '../../services/reviews';
import { handleRoute } from '../route-handler';

export const reviewHandlers = [
    handleRoute(orderRoutes.rateOrder, ({ context, actor, params, body }) =>
        rateOrder(context, actor, params.id, body)
    ),
    handleRoute(orderRoutes.listStoreReviews, ({ context, params, query }) =>
        listStoreReviews(context.db, params.id, query)
    ),
    handleRoute(orderRoutes.listDealerReviews, ({ context, actor, query }) =>
        listManagedReviews(context.db, { ...query, storeId: actor.store.id })
    ),
    handleRoute(orderRoutes.reportReview, ({ context, actor, params, body }) =>
        moderateReview(context, actor, params.id, { action: 'report', reason: body.reason })
    ),
    handleRoute(orderRoutes.listAdminReviews, ({ context, query }) => listManagedReviews(context.db, query)),
    handleRoute(orderRoutes.hideReview, ({ context, actor, params }) =>
        moderateReview(context, actor, params.id, { action: 'hide' })
    ),
    handleRoute(orderRoutes.dismissReviewReport, ({ context, actor, params }) =>
        moderateReview(context, actor, params.id, { action: 'dismiss_report' })
    )
];
