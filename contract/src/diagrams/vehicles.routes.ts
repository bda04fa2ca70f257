import { z } from 'zod';
import { createPageSchema, defineRoute, idParamsSchema } from '../core';
import { modelCodeSchema, modelLineSchema, savedBikeSchema } from '../products';
import {
    identifiedBikeInputSchema,
    MAX_SAVED_BIKES,
    modelCodeQuerySchema,
    modelLineQuerySchema,
    savedBikeInputSchema
} from './vehicles.schemas';

const savedBikeListSchema = createPageSchema(savedBikeSchema);

export const vehicleRoutes = {
    listModelLines: defineRoute({
        method: 'GET',
        path: '/model-lines',
        summary: 'List the model lines that have model codes, and their makers',
        access: 'public',
        query: modelLineQuerySchema,
        response: createPageSchema(modelLineSchema).extend({ makers: z.array(z.string()) })
    }),
    listModelCodes: defineRoute({
        method: 'GET',
        path: '/model-codes',
        summary: 'List model codes by line, newest first',
        access: 'public',
        query: modelCodeQuerySchema,
        response: createPageSchema(modelCodeSchema)
    }),
    listSavedBikes: defineRoute({
        method: 'GET',
        path: '/me/bikes',
        summary: "List the caller's bikes",
        access: 'user',
        response: savedBikeListSchema
    }),
    saveBike: defineRoute({
        method: 'PUT',
        path: '/me/bikes/:id',
        summary: 'Add or change a bike under an id that the client chooses',
        access: 'user',
        params: idParamsSchema,
        body: savedBikeInputSchema,
        response: savedBikeListSchema
    }),
    deleteBike: defineRoute({
        method: 'DELETE',
        path: '/me/bikes/:id',
        summary: 'Delete a bike',
        access: 'user',
        params: idParamsSchema,
        response: savedBikeListSchema
    }),
    mergeGuestBikes: defineRoute({
        method: 'POST',
        path: '/me/bikes/merge',
        summary: 'Add the bikes that were saved before sign-in, skipping duplicates',
        access: 'user',
        body: z.object({ bikes: z.array(identifiedBikeInputSchema).max(MAX_SAVED_BIKES) }),
        response: savedBikeListSchema
    })
};
