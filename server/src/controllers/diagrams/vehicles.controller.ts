import { vehicleRoutes } from '@kho-zin/contract';
import {
    deleteBike,
    listModelCodes,
    listModelLines,
    listSavedBikes,
    mergeGuestBikes,
    saveBike
} from '../../services/vehicles';
import { handleRoute } from '../route-handler';

export const vehicleHandlers = [
    handleRoute(vehicleRoutes.listModelLines, ({ context, query }) => listModelLines(context, query)),
    handleRoute(vehicleRoutes.listModelCodes, ({ context, query }) => listModelCodes(context, query)),
    handleRoute(vehicleRoutes.listSavedBikes, ({ context, actor }) => listSavedBikes(context, actor.userId)),
    handleRoute(vehicleRoutes.saveBike, ({ context, actor, params, body }) =>
        saveBike(context, actor.userId, { ...params, ...body })
    ),
    handleRoute(vehicleRoutes.deleteBike, ({ context, actor, params }) => deleteBike(context, actor.userId, params.id)),
    handleRoute(vehicleRoutes.mergeGuestBikes, ({ context, actor, body }) =>
        mergeGuestBikes(context, actor.userId, body.bikes)
    )
];
