import { z } from 'zod';
import { businessTypeSchema } from '../auth';
import { idSchema, reasonSchema, tierSchema, timestampSchema, type LocalizedText } from '../core';
import { voucherStatusSchema } from '../partners/voucher-status';
import { bankAccountSchema } from '../stores/bank-account';
import { storeSummarySchema } from '../stores/store-summary';
import { batchSchema, orderedPartSchema, skuQuantityListSchema } from './batch.schemas';
import { orderEventSchema } from './order-event.schemas';
import { orderStatusSchema } from './order-status';
import { paymentProofSchema, payMethodSchema } from './payment.schemas';

/** `cancel` (the buyer), `decline` (staff or an admin) and `return` (an admin) all use the cancel route. */
export const orderActionSchema = z.enum([
    'pay',
    'upload_proof',
    'rate',
    'confirm',
    'create_batch',
    'record_transfer',
    'record_cash',
    'pay_refund',
    'close_units',
    'cancel',
    'decline',
    'return'
]);
export type OrderAction = z.output<typeof orderActionSchema>;

const storeNextActionSchema = z.enum([
    'review_proof',
    'confirm',
    'ship_batch',
    'create_batch',
    'pay_refund',
    'deliver_batch',
    'record_cash'
]);
export type StoreNextAction = z.output<typeof storeNextActionSchema>;

export const STORE_NEXT_ACTION_LABELS: Record<StoreNextAction, LocalizedText> = {
    review_proof: { vi: 'Duyệt thanh toán', en: 'Review payment' },
    confirm: { vi: 'Xác nhận đơn', en: 'Confirm order' },
    ship_batch: { vi: 'Gửi hàng', en: 'Ship batch' },
    create_batch: { vi: 'Tạo đợt giao', en: 'Create batch' },
    pay_refund: { vi: 'Hoàn tiền', en: 'Pay refund' },
    deliver_batch: { vi: 'Xác nhận đã giao', en: 'Mark delivered' },
    record_cash: { vi: 'Ghi nhận tiền thu hộ', en: 'Record cash' }
};

const orderLineSchema = orderedPartSchema.extend({
    vatRate: z.int(),
    isVoucherEligible: z.boolean(),
    /** Units in batches that are preparing, shipped or delivered. */
    batchedQty: z.int(),
    /** Units in batches that are shipped or delivered. */
    shippedQty: z.int(),
    deliveredQty: z.int(),
    /** Units that the store cannot supply; they are not part of the subtotal. */
    closedQty: z.int()
});
export type OrderLine = z.output<typeof orderLineSchema>;

/** The delivery address, with the names that its province and ward had when the order was placed. */
const orderAddressSchema = z.object({
    name: z.string(),
    phone: z.string(),
    province: z.string(),
    provinceName: z.string(),
    ward: z.string(),
    wardName: z.string(),
    street: z.string()
});
export type OrderAddress = z.output<typeof orderAddressSchema>;

export function formatOrderAddress({ street, wardName, provinceName }: OrderAddress): string {
    return `${street}, ${wardName}, ${provinceName}`;
}

const orderVoucherSchema = z.object({
    sku: z.string(),
    name: z.string(),
    /** A `coming` voucher is issued on delivery and has no code yet. */
    status: z.enum(['coming', ...voucherStatusSchema.options]),
    code: z.string().nullable()
});
export type OrderVoucher = z.output<typeof orderVoucherSchema>;

/** The fields that an order and its list summary share. */
export const orderHeaderSchema = z.object({
    id: idSchema,
    /** Also the transfer reference. */
    code: z.string(),
    /** Null after the buyer's account is erased. */
    buyerId: idSchema.nullable(),
    storeId: idSchema,
    status: orderStatusSchema,
    payMethod: payMethodSchema,
    /** The buyer's tier when the order was placed. */
    tier: tierSchema,
    subtotal: z.int(),
    shippingFee: z.int(),
    /** A cancelled order keeps this value; its points have been refunded. */
    pointsUsed: z.int(),
    total: z.int(),
    /** What the buyer still owes; negative when the store owes a refund. */
    due: z.int(),
    refundOwed: z.int(),
    /** COD cash for shipped goods that the store has not recorded yet. */
    codToCollect: z.int(),
    /** When the order is cancelled unless paid; null when no such cancellation is pending. */
    paymentDeadline: timestampSchema.nullable(),
    /** The store's next step. */
    nextAction: storeNextActionSchema.nullable(),
    /** When `nextAction` last changed. */
    waitingSince: timestampSchema,
    /** Null once the order is closed and its buyer's account is erased. */
    address: orderAddressSchema.nullable(),
    store: storeSummarySchema.pick({ id: true, name: true, verified: true, phone: true, logoUrl: true }),
    buyer: z
        .object({ displayName: z.string(), tier: tierSchema, businessType: businessTypeSchema.nullable() })
        .nullable(),
    createdAt: timestampSchema,
    deliveredAt: timestampSchema.nullable()
});
export type OrderHeader = z.output<typeof orderHeaderSchema>;

export const orderSchema = orderHeaderSchema.extend({
    items: z.array(orderLineSchema),
    cashAccepted: z.int(),
    cashRefunded: z.int(),
    vat: z.object({ taxCode: z.string(), company: z.string(), address: z.string() }).nullable(),
    note: z.string().nullable(),
    /** The store's account when the order was placed; null for COD. */
    bankAccount: bankAccountSchema.nullable(),
    /** The transfer string for `due`; null unless the order is awaiting payment. */
    vietqr: z.string().nullable(),
    /** The reference for the countdown to `paymentDeadline`, since a phone's clock can be wrong. */
    serverTime: timestampSchema,
    proofs: z.array(paymentProofSchema),
    batches: z.array(batchSchema),
    /** Oldest first. */
    timeline: z.array(orderEventSchema),
    /** Only the buyer receives them. */
    vouchers: z.array(orderVoucherSchema),
    review: z.object({ rating: z.int(), comment: z.string(), createdAt: timestampSchema }).nullable(),
    /** What the viewer may do now. */
    actions: z.array(orderActionSchema)
});
export type Order = z.output<typeof orderSchema>;

export const unitClosureSchema = z.object({ items: skuQuantityListSchema, reason: reasonSchema });
export type UnitClosure = z.output<typeof unitClosureSchema>;
