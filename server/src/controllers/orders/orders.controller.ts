import { orderRoutes } from '@kho-zin/contract';
import { placeOrders, quoteCart } from '../../services/checkout';
import { cancelOrder, closeUnits, confirmOrder, getOrder } from '../../services/orders';
import { handleRoute } from '../route-handler';

export const orderHandlers = [
    handleRoute(orderRoutes.quoteCart, ({ context, actor, body }) => quoteCart(context, actor, body.skus)),
    handleRoute(orderRoutes.placeOrders, ({ context, actor, body, idempotencyKey }) =>
        placeOrders(context, actor, body, idempotencyKey)
    ),
    handleRoute(orderRoutes.getOrder, ({ context, actor, params }) => getOrder(context, actor, params.id)),
    handleRoute(orderRoutes.confirmOrder, ({ context, actor, params }) => confirmOrder(context, actor, params.id)),
    handleRoute(orderRoutes.cancelOrder, ({ context, actor, params, body }) =>
        cancelOrder(context, actor, params.id, body.reason)
    ),
    handleRoute(orderRoutes.closeUnits, ({ context, actor, params, body, idempotencyKey }) =>
        closeUnits(context, actor, params.id, body, idempotencyKey)
    )
];
