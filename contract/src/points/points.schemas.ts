import { z } from 'zod';
import {
    createIssueOptions,
    idSchema,
    MAX_MONEY_AMOUNT,
    reasonSchema,
    timestampSchema,
    type LocalizedText
} from '../core';

const pointsReasonSchema = z.enum([
    'order_spend',
    'cancel_refund',
    'payment_delete_refund',
    'short_supply_refund',
    'install_reward',
    'install_reversal',
    'admin_adjust'
]);
export type PointsReason = z.output<typeof pointsReasonSchema>;

export const POINTS_REASON_LABELS: Record<PointsReason, LocalizedText> = {
    order_spend: { vi: 'Dùng điểm cho đơn hàng', en: 'Spent on an order' },
    cancel_refund: { vi: 'Hoàn điểm do hủy đơn', en: 'Refund for a cancelled order' },
    payment_delete_refund: { vi: 'Hoàn điểm do xóa thanh toán', en: 'Refund for a deleted points payment' },
    short_supply_refund: { vi: 'Hoàn điểm do thiếu hàng', en: 'Refund for unsupplied parts' },
    install_reward: { vi: 'Thưởng lắp đặt', en: 'Installation reward' },
    install_reversal: { vi: 'Thu hồi thưởng lắp đặt', en: 'Installation reward reversed' },
    admin_adjust: { vi: 'Kho Zin điều chỉnh', en: 'Adjusted by Kho Zin' }
};

export const pointsTransactionSchema = z.object({
    id: idSchema,
    userId: idSchema,
    delta: z.int(),
    reason: pointsReasonSchema,
    refId: idSchema,
    /** The order code, the voucher code or the admin's note. */
    note: z.string(),
    /** The order that the entry links to, if any. */
    orderId: idSchema.nullable(),
    balanceAfter: z.int(),
    createdAt: timestampSchema
});
export type PointsTransaction = z.output<typeof pointsTransactionSchema>;

export const pointsAdjustmentSchema = z.object({
    delta: z
        .int()
        .min(-MAX_MONEY_AMOUNT)
        .max(MAX_MONEY_AMOUNT)
        .refine(
            (delta) => delta !== 0,
            createIssueOptions({ vi: 'Số điểm phải khác 0', en: 'The amount must not be 0' })
        ),
    note: reasonSchema
});
export type PointsAdjustment = z.output<typeof pointsAdjustmentSchema>;
