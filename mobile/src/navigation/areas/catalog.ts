import { useListingSync } from '../../hooks/catalog/useListingSync';
import { DealerStockScreen } from '../../screens/catalog/DealerStockScreen';
import { HomeScreen } from '../../screens/catalog/HomeScreen';
import { ListingEditorScreen } from '../../screens/catalog/ListingEditorScreen';
import { ProductScreen } from '../../screens/catalog/ProductScreen';
import type { AreaDefinition } from '../types';

export type CatalogParamList = {
    Home: undefined;
    Product: { sku: string };
    DealerStock: undefined;
    ListingEditor: { sku?: string; barcode?: string } | undefined;
};

export const catalogArea: AreaDefinition = {
    screens: [
        { name: 'Product', component: ProductScreen, path: 'products/:sku' },
        { name: 'ListingEditor', component: ListingEditorScreen, path: 'dealer/listing', requiresSignIn: true }
    ],
    tabs: [
        { name: 'Home', component: HomeScreen, path: '', mode: 'buyer', order: 1, icon: 'home' },
        {
            name: 'DealerStock',
            component: DealerStockScreen,
            path: 'dealer/stock',
            mode: 'dealer',
            order: 3,
            icon: 'cube'
        }
    ],
    useBackgroundSync: useListingSync
};
