import { accountRoutes } from '@kho-zin/contract';
import { createAddress, deleteAddress, findAddresses, updateAddress } from '../../services/addresses';
import { handleRoute } from '../route-handler';

export const addressHandlers = [
    handleRoute(accountRoutes.listAddresses, async ({ context, actor }) => ({
        items: await findAddresses(context.db, actor.userId),
        nextCursor: null
    })),
    handleRoute(accountRoutes.createAddress, ({ context, actor, body, idempotencyKey }) =>
        createAddress(context, actor.userId, body, idempotencyKey)
    ),
    handleRoute(accountRoutes.updateAddress, ({ context, actor, params, body }) =>
        updateAddress(context, { id: params.id, userId: actor.userId }, body)
    ),
    handleRoute(accountRoutes.deleteAddress, ({ context, actor, params }) =>
        deleteAddress(context, { id: params.id, userId: actor.userId })
    )
];
