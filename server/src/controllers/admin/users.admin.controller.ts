import { adminRoutes } from '@kho-zin/contract';
import {
    changeUserTier,
    getManagedUser,
    listManagedUsers,
    replaceUserPassword,
    restoreUser,
    setUserAdmin,
    suspendUser
} from '../../services/user-management';
import { handleRoute } from '../route-handler';

export const userAdminHandlers = [
    handleRoute(adminRoutes.listUsers, ({ context, query }) => listManagedUsers(context, query)),
    handleRoute(adminRoutes.getUser, ({ context, params }) => getManagedUser(context, params.id)),
    handleRoute(adminRoutes.changeUserTier, ({ context, actor, params, body }) =>
        changeUserTier(context, actor, params.id, body)
    ),
    handleRoute(adminRoutes.suspendUser, ({ context, actor, params, body }) =>
        suspendUser(context, actor, params.id, body.reason)
    ),
    handleRoute(adminRoutes.restoreUser, ({ context, actor, params }) => restoreUser(context, actor, params.id)),
    handleRoute(adminRoutes.setUserAdmin, ({ context, actor, params, body }) =>
        setUserAdmin(context, actor, params.id, body.isAdmin)
    ),
    handleRoute(adminRoutes.replaceUserPassword, ({ context, actor, params, body }) =>
        replaceUserPassword(context, actor, params.id, body.reason)
    )
];
