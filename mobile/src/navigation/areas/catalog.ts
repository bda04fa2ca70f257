import type { AreaDefinition } from '../types';

export type CatalogParamList = {
    Home: undefined;
    Product: { sku: string };
    DealerStock: undefined;
    ListingEditor: { sku?: string; barcode?: string } | undefined;
};

export const catalogArea: AreaDefinition = { screens: [] };
