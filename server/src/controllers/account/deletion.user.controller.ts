import { accountRoutes } from '@kho-zin/contract';
import { cancelDeletion, previewDeletion, requestDeletion } from '../../services/account';
import { handleRoute } from '../route-handler';

export const deletionHandlers = [
    handleRoute(accountRoutes.previewDeletion, ({ context, actor }) => previewDeletion(context, actor)),
    handleRoute(accountRoutes.requestDeletion, ({ context, actor, body }) =>
        requestDeletion(context, actor, body.password)
    ),
    handleRoute(accountRoutes.cancelDeletion, ({ context, actor }) => cancelDeletion(context, actor.userId))
];
