import { catalogRoutes } from '@kho-zin/contract';
import { getViewerTier } from '../../services/access';
import { getProduct, getProductAlternatives, getProductByBarcode } from '../../services/catalog';
import { getHomeContent } from '../../services/home';
import { handleRoute } from '../route-handler';

export const productHandlers = [
    handleRoute(catalogRoutes.getHome, ({ context, actor }) => getHomeContent(context, actor)),
    handleRoute(catalogRoutes.getProduct, ({ context, actor, params }) =>
        getProduct(context, params.sku, getViewerTier(actor))
    ),
    handleRoute(catalogRoutes.getProductByBarcode, ({ context, actor, params, query }) =>
        getProductByBarcode(context, { ...params, ...query }, getViewerTier(actor))
    ),
    handleRoute(catalogRoutes.getProductAlternatives, ({ context, actor, params }) =>
        getProductAlternatives(context, params.sku, getViewerTier(actor))
    )
];
