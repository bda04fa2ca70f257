import { z } from 'zod';
import { createPageSchema, defineRoute, searchTextSchema } from '../core';
import {
    partNumberExplanationSchema,
    referencePartSchema,
    referencePrefixSchema,
    referenceQuerySchema,
    referenceSubstituteSchema
} from './reference.schemas';

/** The fourth table, model codes, is `vehicleRoutes.listModelCodes`. */
export const referenceRoutes = {
    listReferencePrefixes: defineRoute({
        method: 'GET',
        path: '/reference/prefixes',
        summary: 'List part number prefixes',
        access: 'public',
        query: referenceQuerySchema,
        response: createPageSchema(referencePrefixSchema)
    }),
    listReferenceParts: defineRoute({
        method: 'GET',
        path: '/reference/parts',
        summary: 'List the part numbers on sale, each with its best listing',
        access: 'public',
        query: referenceQuerySchema,
        response: createPageSchema(referencePartSchema)
    }),
    listReferenceSubstitutes: defineRoute({
        method: 'GET',
        path: '/reference/substitutes',
        summary: 'List substitution links',
        access: 'public',
        query: referenceQuerySchema,
        response: createPageSchema(referenceSubstituteSchema)
    }),
    explainPartNumber: defineRoute({
        method: 'GET',
        path: '/reference/part-number',
        summary: 'Explain the segments of a Honda or Yamaha part number',
        access: 'public',
        query: z.object({ q: searchTextSchema }),
        response: z.object({ explanation: partNumberExplanationSchema.nullable() })
    })
};
