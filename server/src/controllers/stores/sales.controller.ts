import { storeRoutes } from '@kho-zin/contract';
import { getPointsStatement, getSalesSummary, listStoreStatements } from '../../services/sales';
import { handleRoute } from '../route-handler';

export const salesHandlers = [
    handleRoute(storeRoutes.getDealerSales, ({ context, actor, query }) =>
        getSalesSummary(context, { ...query, storeId: actor.store.id })
    ),
    handleRoute(storeRoutes.getDealerPointsStatement, ({ context, actor, query }) =>
        getPointsStatement(context, { ...query, storeId: actor.store.id })
    ),
    handleRoute(storeRoutes.getAdminSales, ({ context, query }) => getSalesSummary(context, query)),
    handleRoute(storeRoutes.getAdminPointsStatement, ({ context, query }) => getPointsStatement(context, query)),
    handleRoute(storeRoutes.listStoreStatements, ({ context, query }) => listStoreStatements(context, query))
];
