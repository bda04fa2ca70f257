import { z } from 'zod';
import { createPageSchema, defineRoute, idParamsSchema, MAX_IMAGE_BYTES } from '../core';
import { diagramRowSchema } from './diagrams.schemas';
import {
    diagramDraftInputSchema,
    diagramDraftQuerySchema,
    diagramDraftSchema,
    diagramDraftSummarySchema,
    diagramPublicationSchema,
    diagramRowListSchema,
    MAX_PARTS_LIST_LENGTH,
    newDiagramSchema,
    parsedPartsListSchema,
    uploadedDiagramImageSchema
} from './drafts.schemas';

export const diagramAdminRoutes = {
    listDiagramDrafts: defineRoute({
        method: 'GET',
        path: '/admin/diagrams',
        summary: 'List diagrams in every state',
        access: 'admin',
        query: diagramDraftQuerySchema,
        response: createPageSchema(diagramDraftSummarySchema)
    }),
    createDiagramDraft: defineRoute({
        method: 'POST',
        path: '/admin/diagrams',
        summary: 'Add a group to a model code, empty or as a copy',
        access: 'admin',
        body: newDiagramSchema,
        response: diagramDraftSchema
    }),
    getDiagramDraft: defineRoute({
        method: 'GET',
        path: '/admin/diagrams/:id',
        summary: "Get a diagram's draft",
        access: 'admin',
        params: idParamsSchema,
        response: diagramDraftSchema
    }),
    saveDiagramDraft: defineRoute({
        method: 'PUT',
        path: '/admin/diagrams/:id',
        summary: 'Save a draft without changing what buyers see',
        access: 'admin',
        params: idParamsSchema,
        body: diagramDraftInputSchema,
        response: diagramDraftSchema
    }),
    deleteDiagram: defineRoute({
        method: 'DELETE',
        path: '/admin/diagrams/:id',
        summary: 'Delete a diagram and its draft',
        access: 'admin',
        params: idParamsSchema,
        response: 'empty'
    }),
    publishDiagram: defineRoute({
        method: 'POST',
        path: '/admin/diagrams/:id/publish',
        summary: 'Show the saved draft to buyers',
        access: 'admin',
        params: idParamsSchema,
        body: diagramPublicationSchema,
        response: diagramDraftSchema
    }),
    unpublishDiagram: defineRoute({
        method: 'POST',
        path: '/admin/diagrams/:id/unpublish',
        summary: 'Hide a diagram from buyers and keep its draft',
        access: 'admin',
        params: idParamsSchema,
        response: diagramDraftSchema
    }),
    uploadDiagramImage: defineRoute({
        method: 'POST',
        path: '/admin/diagram-images',
        summary: 'Store a PNG, JPEG, WebP or SVG drawing as a raster for use in a draft',
        access: 'admin',
        upload: { maxBytes: MAX_IMAGE_BYTES },
        response: uploadedDiagramImageSchema
    }),
    parsePartsList: defineRoute({
        method: 'POST',
        path: '/admin/parts-lists/parse',
        summary: 'Read a parts list that was copied from a spreadsheet',
        access: 'admin',
        body: z.object({ text: z.string().min(1).max(MAX_PARTS_LIST_LENGTH) }),
        response: parsedPartsListSchema
    }),
    previewPartsList: defineRoute({
        method: 'POST',
        path: '/admin/parts-lists/preview',
        summary: 'Add retail offers and substitutes to the rows of a draft',
        access: 'admin',
        body: z.object({ rows: diagramRowListSchema }),
        response: z.object({ rows: z.array(diagramRowSchema) })
    })
};
