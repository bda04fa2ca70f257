import { storeRoutes } from '@kho-zin/contract';
import {
    approveBankChange,
    changeStoreStatus,
    countStoreQueues,
    createVerifiedStore,
    findBankChanges,
    findManagedStores,
    getManagedStore,
    listStoreMembers,
    rejectBankChange,
    removeStoreMember,
    setStoreFeatured,
    setStoreMemberRole,
    updateStore
} from '../../services/stores';
import { handleRoute } from '../route-handler';

export const storeAdminHandlers = [
    handleRoute(storeRoutes.getStoreQueueCounts, ({ context }) => countStoreQueues(context.db)),
    handleRoute(storeRoutes.listManagedStores, ({ context, query }) => findManagedStores(context.db, query)),
    handleRoute(storeRoutes.createStore, ({ context, actor, body }) => createVerifiedStore(context, actor, body)),
    handleRoute(storeRoutes.getManagedStore, ({ context, params }) => getManagedStore(context, params.id)),
    handleRoute(storeRoutes.updateStoreIdentity, ({ context, actor, params, body }) =>
        updateStore(context, actor, params.id, body)
    ),
    handleRoute(storeRoutes.verifyStore, ({ context, actor, params, body }) =>
        changeStoreStatus(context, actor, params.id, { action: 'verify', ...body })
    ),
    handleRoute(storeRoutes.declineStore, ({ context, actor, params, body }) =>
        changeStoreStatus(context, actor, params.id, { action: 'decline', ...body })
    ),
    handleRoute(storeRoutes.suspendStore, ({ context, actor, params, body }) =>
        changeStoreStatus(context, actor, params.id, { action: 'suspend', ...body })
    ),
    handleRoute(storeRoutes.restoreStore, ({ context, actor, params }) =>
        changeStoreStatus(context, actor, params.id, { action: 'restore' })
    ),
    handleRoute(storeRoutes.setStoreFeatured, ({ context, actor, params, body }) =>
        setStoreFeatured(context, actor, params.id, body.isFeatured)
    ),
    handleRoute(storeRoutes.listManagedStoreMembers, async ({ context, params }) => ({
        members: await listStoreMembers(context, params.id)
    })),
    handleRoute(storeRoutes.setManagedStoreMemberRole, ({ context, actor, params, body }) =>
        setStoreMemberRole(context, actor, { storeId: params.id, userId: params.userId }, body.role)
    ),
    handleRoute(storeRoutes.removeManagedStoreMember, ({ context, actor, params }) =>
        removeStoreMember(context, actor, { storeId: params.id, userId: params.userId })
    ),
    handleRoute(storeRoutes.listBankChanges, ({ context, query }) => findBankChanges(context.db, query)),
    handleRoute(storeRoutes.approveBankChange, ({ context, actor, params }) =>
        approveBankChange(context, actor, params.id)
    ),
    handleRoute(storeRoutes.rejectBankChange, ({ context, actor, params, body }) =>
        rejectBankChange(context, actor, params.id, body.reason)
    )
];
