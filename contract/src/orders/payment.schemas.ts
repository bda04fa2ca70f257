import { z } from 'zod';
import { createTextSchema, idSchema, moneySchema, timestampSchema, type LocalizedText } from '../core';
import type { Tone } from '../design';

export const payMethodSchema = z.enum(['vietqr', 'cod']);
export type PayMethod = z.output<typeof payMethodSchema>;

export const PAY_METHOD_LABELS: Record<PayMethod, LocalizedText> = {
    vietqr: { vi: 'VietQR', en: 'VietQR' },
    cod: { vi: 'COD', en: 'COD' }
};

const proofKindSchema = z.enum(['transfer', 'cash', 'points']);
export type ProofKind = z.output<typeof proofKindSchema>;

export const PROOF_KIND_LABELS: Record<ProofKind, LocalizedText> = {
    transfer: { vi: 'Chuyển khoản', en: 'Bank transfer' },
    cash: { vi: 'Tiền thu hộ', en: 'Cash on delivery' },
    points: { vi: 'Thanh toán bằng điểm', en: 'Points payment' }
};

const proofStatusSchema = z.enum(['submitted', 'approved', 'rejected', 'deleted']);
export type ProofStatus = z.output<typeof proofStatusSchema>;

export const PROOF_STATUS_LABELS: Record<ProofStatus, LocalizedText> = {
    submitted: { vi: 'Chờ duyệt', en: 'In review' },
    approved: { vi: 'Đã nhận', en: 'Received' },
    rejected: { vi: 'Bị từ chối', en: 'Rejected' },
    deleted: { vi: 'Đã xóa', en: 'Deleted' }
};

export const PROOF_STATUS_TONES: Record<ProofStatus, Tone> = {
    submitted: 'violet',
    approved: 'green',
    rejected: 'red',
    deleted: 'neutral'
};

export const proofActionSchema = z.enum(['approve', 'reject', 'delete']);
export type ProofAction = z.output<typeof proofActionSchema>;

export const paymentProofSchema = z.object({
    id: idSchema,
    orderId: idSchema,
    kind: proofKindSchema,
    status: proofStatusSchema,
    /** The amount received once approved; until then, the amount that the buyer stated. */
    amount: z.int(),
    /** The amount that the buyer stated with a photo; null for every other payment. */
    claimedAmount: z.int().nullable(),
    imageUrl: z.string().nullable(),
    rejectionReason: z.string().nullable(),
    createdAt: timestampSchema,
    /** What the viewer may do now. */
    actions: z.array(proofActionSchema)
});
export type PaymentProof = z.output<typeof paymentProofSchema>;

const paymentAmountSchema = moneySchema.min(1);

export const proofUploadSchema = z.object({ amount: z.coerce.number<number>().pipe(paymentAmountSchema) });

export const proofApprovalSchema = z.object({ amount: paymentAmountSchema });

/** Money that staff received or paid back outside the app. */
export const paymentRecordSchema = z.object({
    amount: paymentAmountSchema,
    note: createTextSchema(500, 0).optional(),
    /** The order's `due` that the caller saw. A mismatch gets 409, so that two people cannot record one payment twice. */
    expectedDue: z.int().optional()
});
export type PaymentRecord = z.output<typeof paymentRecordSchema>;

export const cashRecordSchema = paymentRecordSchema.extend({
    /** Without it, the cash settles every batch that has shipped. */
    batchId: idSchema.optional()
});
export type CashRecord = z.output<typeof cashRecordSchema>;
