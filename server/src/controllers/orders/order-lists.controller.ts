import { orderRoutes } from '@kho-zin/contract';
import { exportAccounting } from '../../services/accounting';
import { countOrderQueues, listBuyerOrders, listOrders } from '../../services/orders';
import { handleRoute } from '../route-handler';

export const orderListHandlers = [
    handleRoute(orderRoutes.listOrders, ({ context, actor, query }) => listBuyerOrders(context, actor.userId, query)),
    handleRoute(orderRoutes.listDealerOrders, ({ context, actor, query }) =>
        listOrders(context, { ...query, storeId: actor.store.id })
    ),
    handleRoute(orderRoutes.getDealerOrderCounts, ({ context, actor }) =>
        countOrderQueues(context.db, actor.store.id, context.clock.now())
    ),
    handleRoute(orderRoutes.listAdminOrders, ({ context, query }) => listOrders(context, query)),
    handleRoute(orderRoutes.getAdminOrderCounts, ({ context, query }) =>
        countOrderQueues(context.db, query.storeId, context.clock.now())
    ),
    handleRoute(orderRoutes.exportAccounting, ({ context, query }) => exportAccounting(context, query))
];
