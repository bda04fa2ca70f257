import { z } from 'zod';
import { idSchema, timestampSchema, type Language, type LocalizedText } from '../core';
import { orderStatusSchema } from './order-status';

export const orderEventTypeSchema = z.enum([
    'placed',
    'payment_reminded',
    'proof_submitted',
    'proof_deleted',
    'proof_approved',
    'proof_rejected',
    'points_payment_deleted',
    'transfer_recorded',
    'cash_recorded',
    'refund_paid',
    'confirmed',
    'units_closed',
    'batch_created',
    'batch_updated',
    'batch_deleted',
    'batch_shipped',
    'batch_delivered',
    'batch_returned',
    'handover_attached',
    'delivered',
    'cancelled',
    'expired',
    'rejection_limit_reached',
    'returned'
]);
export type OrderEventType = z.output<typeof orderEventTypeSchema>;

const ORDER_EVENT_TITLES: Record<OrderEventType, LocalizedText> = {
    placed: { vi: 'Đã đặt hàng', en: 'Order placed' },
    payment_reminded: { vi: 'Sắp hết hạn thanh toán', en: 'Payment is due soon' },
    proof_submitted: { vi: 'Đã gửi ảnh chuyển khoản', en: 'Transfer photo sent' },
    proof_deleted: { vi: 'Đã xóa ảnh chuyển khoản', en: 'Transfer photo deleted' },
    proof_approved: { vi: 'Đã duyệt chuyển khoản', en: 'Transfer approved' },
    proof_rejected: { vi: 'Ảnh chuyển khoản bị từ chối', en: 'Transfer photo rejected' },
    points_payment_deleted: { vi: 'Đã xóa thanh toán bằng điểm', en: 'Points payment deleted' },
    transfer_recorded: { vi: 'Cửa hàng đã nhận chuyển khoản', en: 'Transfer received' },
    cash_recorded: { vi: 'Cửa hàng đã nhận tiền thu hộ', en: 'Cash received' },
    refund_paid: { vi: 'Cửa hàng đã hoàn tiền', en: 'Refund paid' },
    confirmed: { vi: 'Cửa hàng đã xác nhận', en: 'Confirmed by the store' },
    units_closed: { vi: 'Đã bớt hàng không cung cấp được', en: 'Unavailable units removed' },
    batch_created: { vi: 'Đang soạn đợt {{batchNumber}}', en: 'Preparing batch {{batchNumber}}' },
    batch_updated: { vi: 'Đã cập nhật đợt {{batchNumber}}', en: 'Batch {{batchNumber}} updated' },
    batch_deleted: { vi: 'Đã xóa đợt {{batchNumber}}', en: 'Batch {{batchNumber}} deleted' },
    batch_shipped: { vi: 'Đã gửi đợt {{batchNumber}}', en: 'Batch {{batchNumber}} shipped' },
    batch_delivered: { vi: 'Đã giao đợt {{batchNumber}}', en: 'Batch {{batchNumber}} delivered' },
    batch_returned: {
        vi: 'Đợt {{batchNumber}} đã hoàn về cửa hàng',
        en: 'Batch {{batchNumber}} returned to the store'
    },
    handover_attached: {
        vi: 'Đã có biên bản bàn giao đợt {{batchNumber}}',
        en: 'Handover record added to batch {{batchNumber}}'
    },
    delivered: { vi: 'Đã giao xong', en: 'Order delivered' },
    cancelled: { vi: 'Đã hủy đơn', en: 'Order cancelled' },
    expired: { vi: 'Đã hủy do quá hạn thanh toán', en: 'Cancelled: not paid in time' },
    rejection_limit_reached: {
        vi: 'Đã hủy do ảnh chuyển khoản bị từ chối nhiều lần',
        en: 'Cancelled: too many rejected transfer photos'
    },
    returned: { vi: 'Đã trả hàng', en: 'Order returned' }
};

const orderEventPartySchema = z.enum(['buyer', 'staff', 'admin', 'system']);
export type OrderEventParty = z.output<typeof orderEventPartySchema>;

export const ORDER_EVENT_PARTY_LABELS: Record<OrderEventParty, LocalizedText> = {
    buyer: { vi: 'Khách hàng', en: 'Buyer' },
    staff: { vi: 'Cửa hàng', en: 'Store' },
    admin: { vi: 'Kho Zin', en: 'Kho Zin' },
    system: { vi: 'Tự động', en: 'Automatic' }
};

export const orderEventSchema = z.object({
    id: idSchema,
    type: orderEventTypeSchema,
    /** The order's status after the event. */
    status: orderStatusSchema,
    party: orderEventPartySchema,
    /** Only staff and admins receive it. */
    actorName: z.string().nullable(),
    /** The money, points or goods value that the event moved. */
    amount: z.int().nullable(),
    batchNumber: z.int().nullable(),
    /** The reason or note that the actor typed. */
    note: z.string().nullable(),
    createdAt: timestampSchema
});
export type OrderEvent = z.output<typeof orderEventSchema>;

export function formatOrderEventTitle(
    event: { type: OrderEventType; batchNumber?: number | null },
    language: Language
): string {
    return ORDER_EVENT_TITLES[event.type][language].replace(
        ' {{batchNumber}}',
        event.batchNumber ? ` ${event.batchNumber}` : ''
    );
}
