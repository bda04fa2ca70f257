import { ScannerScreen } from '../../screens/search/ScannerScreen';
import { SearchScreen } from '../../screens/search/SearchScreen';
import type { AreaDefinition } from '../types';

export type SearchParamList = {
    Search: { q?: string; storeId?: string; modelLine?: string } | undefined;
    Scanner: { mode?: 'product' | 'cart' | 'stock' } | undefined;
};

export const searchArea: AreaDefinition = {
    screens: [
        { name: 'Search', component: SearchScreen, path: 'search', insideTab: 'Home' },
        { name: 'Scanner', component: ScannerScreen, path: 'scanner' }
    ]
};
