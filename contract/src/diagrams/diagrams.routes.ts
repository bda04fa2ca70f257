import { z } from 'zod';
import { createPageSchema, defineRoute, idParamsSchema, searchTextSchema } from '../core';
import {
    calloutSummarySchema,
    diagramDetailSchema,
    diagramQuerySchema,
    diagramSchema,
    modelGroupsSchema,
    partUsageQuerySchema
} from './diagrams.schemas';
import { modelCodeValueSchema } from './vehicles.schemas';

export const diagramRoutes = {
    listDiagrams: defineRoute({
        method: 'GET',
        path: '/diagrams',
        summary: 'List published diagrams with their callouts',
        access: 'public',
        query: diagramQuerySchema,
        response: createPageSchema(diagramSchema)
    }),
    getDiagram: defineRoute({
        method: 'GET',
        path: '/diagrams/:id',
        summary: "Get a diagram and its parts list at the viewer's prices",
        access: 'public',
        params: idParamsSchema,
        response: diagramDetailSchema
    }),
    getModelGroups: defineRoute({
        method: 'GET',
        path: '/model-codes/:code/groups',
        summary: 'Get a model and its groups, filtered by group name, part name or part number',
        access: 'public',
        params: z.object({ code: modelCodeValueSchema }),
        query: z.object({ q: searchTextSchema.optional() }),
        response: modelGroupsSchema
    }),
    listPartUsages: defineRoute({
        method: 'GET',
        path: '/part-usages',
        summary: 'List the callouts of a part and of the parts that it replaces',
        access: 'public',
        query: partUsageQuerySchema,
        response: createPageSchema(calloutSummarySchema).extend({ total: z.int() })
    })
};
