import type { AreaDefinition } from '../types';

export type StoresParamList = {
    Stores: undefined;
    Store: { storeId: string };
    StoreApplication: undefined;
    DealerStore: undefined;
    StoreSettings: undefined;
};

export const storesArea: AreaDefinition = { screens: [] };
