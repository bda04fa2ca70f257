import { defineRoute, idParamsSchema, idSchema, imageQuerySchema, MAX_IMAGE_BYTES, reasonBodySchema } from '../core';
import { orderSchema } from './order.schemas';
import { cashRecordSchema, paymentRecordSchema, proofApprovalSchema, proofUploadSchema } from './payment.schemas';

const proofParamsSchema = idParamsSchema.extend({ proofId: idSchema });

export const paymentRoutes = {
    uploadProof: defineRoute({
        method: 'POST',
        path: '/orders/:id/proofs',
        summary: 'Send a photo of a bank transfer for review',
        access: 'user',
        params: idParamsSchema,
        body: proofUploadSchema,
        upload: { maxBytes: MAX_IMAGE_BYTES },
        idempotent: true,
        response: orderSchema
    }),
    deleteProof: defineRoute({
        method: 'DELETE',
        path: '/orders/:id/proofs/:proofId',
        summary: 'Delete an unreviewed photo or the points payment; a repeat changes nothing',
        access: 'user',
        params: proofParamsSchema,
        response: orderSchema
    }),
    getProofImage: defineRoute({
        method: 'GET',
        path: '/orders/:id/proofs/:proofId/image',
        summary: 'Download the photo of a transfer',
        access: 'user',
        params: proofParamsSchema,
        query: imageQuerySchema,
        response: 'file'
    }),
    approveProof: defineRoute({
        method: 'POST',
        path: '/orders/:id/proofs/:proofId/approve',
        summary: 'Approve a transfer photo with the amount seen at the bank',
        access: 'user',
        params: proofParamsSchema,
        body: proofApprovalSchema,
        response: orderSchema
    }),
    rejectProof: defineRoute({
        method: 'POST',
        path: '/orders/:id/proofs/:proofId/reject',
        summary: 'Reject a transfer photo',
        access: 'user',
        params: proofParamsSchema,
        body: reasonBodySchema,
        response: orderSchema
    }),
    recordTransfer: defineRoute({
        method: 'POST',
        path: '/orders/:id/transfers',
        summary: 'Record a bank transfer that has no photo',
        access: 'user',
        params: idParamsSchema,
        body: paymentRecordSchema,
        idempotent: true,
        response: orderSchema
    }),
    recordCash: defineRoute({
        method: 'POST',
        path: '/orders/:id/cash',
        summary: 'Record cash collected on delivery',
        access: 'user',
        params: idParamsSchema,
        body: cashRecordSchema,
        idempotent: true,
        response: orderSchema
    }),
    recordRefund: defineRoute({
        method: 'POST',
        path: '/orders/:id/refunds',
        summary: 'Mark all or part of the refund owed as paid',
        access: 'user',
        params: idParamsSchema,
        body: paymentRecordSchema,
        idempotent: true,
        response: orderSchema
    })
};
