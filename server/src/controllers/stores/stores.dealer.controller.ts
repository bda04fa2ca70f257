import { storeRoutes } from '@kho-zin/contract';
import {
    cancelBankChange,
    createStoreInvitation,
    getStoreTeam,
    removeStoreMember,
    requestBankChange,
    revokeStoreInvitation,
    setStoreImage,
    setStoreMemberRole,
    updateStore,
    VIETQR_BANKS
} from '../../services/stores';
import { handleRoute } from '../route-handler';

export const storeDealerHandlers = [
    handleRoute(storeRoutes.updateStorefront, ({ context, actor, body }) =>
        updateStore(context, actor, actor.store.id, body)
    ),
    handleRoute(storeRoutes.updateShippingFees, ({ context, actor, body }) =>
        updateStore(context, actor, actor.store.id, body)
    ),
    handleRoute(storeRoutes.setStoreImage, ({ context, actor, params, file }) =>
        setStoreImage(context, actor, params.kind, file.bytes)
    ),
    handleRoute(storeRoutes.removeStoreImage, ({ context, actor, params }) =>
        setStoreImage(context, actor, params.kind, null)
    ),
    handleRoute(storeRoutes.listBanks, () => ({ banks: VIETQR_BANKS })),
    handleRoute(storeRoutes.requestBankChange, ({ context, actor, body }) => requestBankChange(context, actor, body)),
    handleRoute(storeRoutes.cancelBankChange, ({ context, actor }) => cancelBankChange(context, actor)),
    handleRoute(storeRoutes.getStoreTeam, ({ context, actor }) => getStoreTeam(context, actor)),
    handleRoute(storeRoutes.createStoreInvitation, ({ context, actor }) => createStoreInvitation(context, actor)),
    handleRoute(storeRoutes.revokeStoreInvitation, ({ context, actor, params }) =>
        revokeStoreInvitation(context, actor, params.id)
    ),
    handleRoute(storeRoutes.setStoreMemberRole, ({ context, actor, params, body }) =>
        setStoreMemberRole(context, actor, { storeId: actor.store.id, userId: params.userId }, body.role)
    ),
    handleRoute(storeRoutes.removeStoreMember, ({ context, actor, params }) =>
        removeStoreMember(context, actor, { storeId: actor.store.id, userId: params.userId })
    ),
    handleRoute(storeRoutes.leaveStore, ({ context, actor }) =>
        removeStoreMember(context, actor, { storeId: actor.store.id, userId: actor.userId })
    )
];
