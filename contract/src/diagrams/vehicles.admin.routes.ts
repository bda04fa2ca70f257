import { z } from 'zod';
import { createPageSchema, defineRoute, MAX_IMAGE_BYTES } from '../core';
import {
    makerInputSchema,
    makerSchema,
    managedModelLineSchema,
    modelCodeDetailsSchema,
    modelCodeValueSchema,
    modelLineInputSchema,
    modelLineQuerySchema,
    newModelCodeSchema
} from './vehicles.schemas';

const serialIdParamsSchema = z.object({ id: z.coerce.number<number>().pipe(z.int32()) });
const codeParamsSchema = z.object({ code: modelCodeValueSchema });
const createdRecordSchema = z.object({ id: z.int() });

export const vehicleAdminRoutes = {
    listMakers: defineRoute({
        method: 'GET',
        path: '/admin/makers',
        summary: 'List all makers',
        access: 'admin',
        response: createPageSchema(makerSchema)
    }),
    createMaker: defineRoute({
        method: 'POST',
        path: '/admin/makers',
        summary: 'Add a maker',
        access: 'admin',
        body: makerInputSchema,
        response: createdRecordSchema
    }),
    renameMaker: defineRoute({
        method: 'PUT',
        path: '/admin/makers/:id',
        summary: 'Rename a maker',
        access: 'admin',
        params: serialIdParamsSchema,
        body: makerInputSchema,
        response: 'empty'
    }),
    deleteMaker: defineRoute({
        method: 'DELETE',
        path: '/admin/makers/:id',
        summary: 'Delete a maker that has no model lines',
        access: 'admin',
        params: serialIdParamsSchema,
        response: 'empty'
    }),
    listManagedModelLines: defineRoute({
        method: 'GET',
        path: '/admin/model-lines',
        summary: 'List all model lines',
        access: 'admin',
        query: modelLineQuerySchema,
        response: createPageSchema(managedModelLineSchema)
    }),
    createModelLine: defineRoute({
        method: 'POST',
        path: '/admin/model-lines',
        summary: 'Add a model line',
        access: 'admin',
        body: modelLineInputSchema,
        response: createdRecordSchema
    }),
    updateModelLine: defineRoute({
        method: 'PUT',
        path: '/admin/model-lines/:id',
        summary: 'Change a model line',
        access: 'admin',
        params: serialIdParamsSchema,
        body: modelLineInputSchema,
        response: 'empty'
    }),
    deleteModelLine: defineRoute({
        method: 'DELETE',
        path: '/admin/model-lines/:id',
        summary: 'Delete a model line that no model code or listing uses',
        access: 'admin',
        params: serialIdParamsSchema,
        response: 'empty'
    }),
    setModelLineImage: defineRoute({
        method: 'PUT',
        path: '/admin/model-lines/:id/image',
        summary: "Replace a model line's picture",
        access: 'admin',
        params: serialIdParamsSchema,
        upload: { maxBytes: MAX_IMAGE_BYTES },
        response: 'empty'
    }),
    deleteModelLineImage: defineRoute({
        method: 'DELETE',
        path: '/admin/model-lines/:id/image',
        summary: "Remove a model line's picture",
        access: 'admin',
        params: serialIdParamsSchema,
        response: 'empty'
    }),
    createModelCode: defineRoute({
        method: 'POST',
        path: '/admin/model-codes',
        summary: 'Add a model code, and its line if that is new',
        access: 'admin',
        body: newModelCodeSchema,
        response: 'empty'
    }),
    updateModelCode: defineRoute({
        method: 'PUT',
        path: '/admin/model-codes/:code',
        summary: "Change a model code's name, years or engine size",
        access: 'admin',
        params: codeParamsSchema,
        body: modelCodeDetailsSchema,
        response: 'empty'
    }),
    deleteModelCode: defineRoute({
        method: 'DELETE',
        path: '/admin/model-codes/:code',
        summary: 'Delete a model code that no diagram, listing or saved bike uses',
        access: 'admin',
        params: codeParamsSchema,
        response: 'empty'
    }),
    setModelCodeImage: defineRoute({
        method: 'PUT',
        path: '/admin/model-codes/:code/image',
        summary: "Replace a model code's picture",
        access: 'admin',
        params: codeParamsSchema,
        upload: { maxBytes: MAX_IMAGE_BYTES },
        response: 'empty'
    }),
    deleteModelCodeImage: defineRoute({
        method: 'DELETE',
        path: '/admin/model-codes/:code/image',
        summary: "Remove a model code's picture",
        access: 'admin',
        params: codeParamsSchema,
        response: 'empty'
    })
};
