import { catalogRoutes } from '@kho-zin/contract';
import {
    applyPriceChange,
    createListing,
    getListing,
    listListings,
    listStockMovements,
    previewPriceChange,
    updateListing,
    uploadListingImage
} from '../../services/catalog';
import { handleRoute } from '../route-handler';

export const listingHandlers = [
    handleRoute(catalogRoutes.listListings, ({ context, actor, query }) => listListings(context, actor, query)),
    handleRoute(catalogRoutes.getListing, ({ context, actor, params }) => getListing(context, actor, params.sku)),
    handleRoute(catalogRoutes.createListing, ({ context, actor, body, idempotencyKey }) =>
        createListing(context, actor, body, idempotencyKey)
    ),
    handleRoute(catalogRoutes.updateListing, ({ context, actor, params, body }) =>
        updateListing(context, actor, params.sku, body)
    ),
    handleRoute(catalogRoutes.uploadListingImage, ({ context, actor, file }) =>
        uploadListingImage(context, actor, file)
    ),
    handleRoute(catalogRoutes.previewPriceChange, ({ context, actor, body }) =>
        previewPriceChange(context, actor, body)
    ),
    handleRoute(catalogRoutes.applyPriceChange, ({ context, actor, body, idempotencyKey }) =>
        applyPriceChange(context, actor, body, idempotencyKey)
    ),
    handleRoute(catalogRoutes.listStockMovements, ({ context, actor, query }) =>
        listStockMovements(context, actor, query)
    )
];
