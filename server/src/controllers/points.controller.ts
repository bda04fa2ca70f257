import { pointsRoutes } from '@kho-zin/contract';
import { adjustPoints, getPointsHistory } from '../services/points';
import { handleRoute } from './route-handler';

export const pointsHandlers = [
    handleRoute(pointsRoutes.getPointsHistory, ({ context, actor, query }) =>
        getPointsHistory(context, actor.userId, query)
    ),
    handleRoute(pointsRoutes.getUserPointsHistory, ({ context, params, query }) =>
        getPointsHistory(context, params.id, query)
    ),
    handleRoute(pointsRoutes.adjustUserPoints, ({ context, actor, params, body, idempotencyKey }) =>
        adjustPoints(context, actor, { userId: params.id, ...body }, idempotencyKey)
    )
];
