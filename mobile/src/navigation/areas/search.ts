import type { AreaDefinition } from '../types';

export type SearchParamList = {
    Search: { q?: string; storeId?: string; modelLine?: string } | undefined;
    Scanner: { mode?: 'product' | 'cart' | 'stock' } | undefined;
};

export const searchArea: AreaDefinition = { screens: [] };
