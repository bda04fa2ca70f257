import { businessRoutes } from '@kho-zin/contract';
import { exportOrders, exportPriceList } from '../../services/exports';
import { listFrequentParts, previewOrderList, previewReorder } from '../../services/quick-order';
import { handleRoute } from '../route-handler';

export const businessHandlers = [
    handleRoute(businessRoutes.previewOrderList, ({ context, actor, body }) =>
        previewOrderList(context, actor, Buffer.from(body.text))
    ),
    handleRoute(businessRoutes.previewOrderListFile, ({ context, actor, file }) =>
        previewOrderList(context, actor, file.bytes)
    ),
    handleRoute(businessRoutes.previewReorder, ({ context, actor, params }) =>
        previewReorder(context, actor, params.id)
    ),
    handleRoute(businessRoutes.listFrequentParts, ({ context, actor }) => listFrequentParts(context, actor)),
    handleRoute(businessRoutes.exportPriceList, ({ context, actor, query }) => exportPriceList(context, actor, query)),
    handleRoute(businessRoutes.exportOrders, ({ context, actor, query }) => exportOrders(context, actor, query))
];
