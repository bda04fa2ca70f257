import { z } from 'zod';
import { createPageSchema, defineRoute, idParamsSchema, pageQuerySchema } from '../core';
import { pointsAdjustmentSchema, pointsTransactionSchema } from './points.schemas';

const pointsHistorySchema = createPageSchema(pointsTransactionSchema).extend({ balance: z.int() });
export type PointsHistory = z.output<typeof pointsHistorySchema>;

export const pointsRoutes = {
    getPointsHistory: defineRoute({
        method: 'GET',
        path: '/points',
        summary: "Get the caller's balance and ledger, newest first",
        access: 'user',
        query: pageQuerySchema,
        response: pointsHistorySchema
    }),
    getUserPointsHistory: defineRoute({
        method: 'GET',
        path: '/admin/users/:id/points',
        summary: "Get a user's balance and ledger, newest first",
        access: 'admin',
        params: idParamsSchema,
        query: pageQuerySchema,
        response: pointsHistorySchema
    }),
    adjustUserPoints: defineRoute({
        method: 'POST',
        path: '/admin/users/:id/points',
        summary: "Add to or subtract from a user's balance",
        access: 'admin',
        params: idParamsSchema,
        body: pointsAdjustmentSchema,
        idempotent: true,
        response: pointsTransactionSchema
    })
};
