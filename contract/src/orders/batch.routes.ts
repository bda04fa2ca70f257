import { z } from 'zod';
import { defineRoute, idParamsSchema, idSchema, MAX_PDF_BYTES, reasonSchema } from '../core';
import { batchInputSchema, batchSchema, batchTrackingSchema } from './batch.schemas';
import { pagedDocumentSchema } from './document.schemas';

export const batchRoutes = {
    createBatch: defineRoute({
        method: 'POST',
        path: '/orders/:id/batches',
        summary: "Start a batch from the order's remaining units",
        access: 'user',
        params: idParamsSchema,
        body: batchInputSchema,
        idempotent: true,
        response: batchSchema
    }),
    updateBatch: defineRoute({
        method: 'PUT',
        path: '/batches/:id',
        summary: 'Replace the items, carrier and tracking number of a batch that is preparing',
        access: 'user',
        params: idParamsSchema,
        body: batchInputSchema,
        response: batchSchema
    }),
    deleteBatch: defineRoute({
        method: 'DELETE',
        path: '/batches/:id',
        summary: 'Delete a batch that is preparing',
        access: 'user',
        params: idParamsSchema,
        response: 'empty'
    }),
    shipBatch: defineRoute({
        method: 'POST',
        path: '/batches/:id/ship',
        summary: 'Ship a batch, which deducts its units from stock',
        access: 'user',
        params: idParamsSchema,
        body: batchTrackingSchema,
        response: batchSchema
    }),
    deliverBatch: defineRoute({
        method: 'POST',
        path: '/batches/:id/deliver',
        summary: 'Mark a shipped batch as delivered',
        access: 'user',
        params: idParamsSchema,
        response: batchSchema
    }),
    returnBatch: defineRoute({
        method: 'POST',
        path: '/batches/:id/return',
        summary: 'Mark a shipped batch as returned, so that its units can be shipped again or closed',
        access: 'user',
        params: idParamsSchema,
        body: z.object({ reason: reasonSchema.optional() }),
        response: batchSchema
    }),
    attachHandover: defineRoute({
        method: 'POST',
        path: '/batches/:id/handover',
        summary: "Attach or replace a batch's handover record, as a PDF or a photo",
        access: 'user',
        params: idParamsSchema,
        upload: { maxBytes: MAX_PDF_BYTES },
        response: batchSchema
    }),
    getHandover: defineRoute({
        method: 'GET',
        path: '/batches/:id/handover',
        summary: "Describe the pages of a batch's handover record",
        access: 'user',
        params: idParamsSchema,
        response: pagedDocumentSchema
    }),
    getHandoverFile: defineRoute({
        method: 'GET',
        path: '/batches/:id/handover/files/:fileId',
        summary: 'Download a handover record or the image of one of its pages',
        access: 'user',
        params: idParamsSchema.extend({ fileId: idSchema }),
        response: 'file'
    }),
    printHandoverForm: defineRoute({
        method: 'GET',
        path: '/batches/:id/handover-form',
        summary: 'Download a filled-in handover record to print and sign',
        access: 'user',
        params: idParamsSchema,
        response: 'file'
    })
};
