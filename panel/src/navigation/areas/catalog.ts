import { catalogRoutes } from '@kho-zin/contract';
import { IoCubeOutline } from 'react-icons/io5';
import { useQueueCounts } from '../../hooks';
import type { PanelArea } from '../panel-area';

export const catalogArea: PanelArea = {
    routes: [
        {
            path: '/products',
            load: () => import('../../pages/catalog/CatalogPage'),
            children: [
                { path: '', load: () => import('../../pages/catalog/ListingsTab') },
                { path: 'stock-movements', load: () => import('../../pages/catalog/StockMovementTable') }
            ]
        },
        { path: '/products/new', load: () => import('../../pages/catalog/NewListingPage') },
        { path: '/products/:sku', load: () => import('../../pages/catalog/ListingPage') }
    ],
    sidebarEntries: [
        {
            section: 'catalog',
            order: 210,
            label: 'Sản phẩm và kho',
            icon: IoCubeOutline,
            path: '/products',
            useQueueCount: () => useQueueCounts(catalogRoutes.getListingQueueCounts)?.reviewCount,
            queueLabel: 'sản phẩm chờ xét lắp đặt',
            queuePath: '/products?status=needs_review'
        }
    ]
};
