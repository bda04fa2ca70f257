import { storeRoutes } from '@kho-zin/contract';

/** The queries that any change to a store can make stale. */
export const STORE_QUERIES = [
    storeRoutes.getStoreQueueCounts,
    storeRoutes.listManagedStores,
    storeRoutes.getManagedStore,
    storeRoutes.listManagedStoreMembers,
    storeRoutes.listBankChanges
];
