import { catalogRoutes } from '@kho-zin/contract';

/** The routes whose replies change when a listing is saved or sold. */
export const LISTING_ROUTES = [catalogRoutes.listListings, catalogRoutes.getListing, catalogRoutes.listStockMovements];

export const LISTING_BREADCRUMBS = [{ label: 'Danh mục' }, { label: 'Sản phẩm và kho', to: '/products' }];

export function getListingPath(sku: string): string {
    return `/products/${encodeURIComponent(sku)}`;
}
