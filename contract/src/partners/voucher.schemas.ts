import { z } from 'zod';
import { idSchema, pageQuerySchema, timestampSchema } from '../core';
import { voucherStatusSchema } from './voucher-status';

/** The delivered order line that a voucher covers. */
export const voucherPartSchema = z.object({
    name: z.string(),
    partNo: z.string(),
    qty: z.int(),
    imageUrl: z.string().nullable(),
    modelLines: z.array(z.string())
});
export type VoucherPart = z.output<typeof voucherPartSchema>;

/** A voucher as only its buyer receives it. */
export const serviceVoucherSchema = z.object({
    code: z.string(),
    orderId: idSchema,
    orderCode: z.string(),
    buyerId: idSchema,
    sku: z.string(),
    status: voucherStatusSchema,
    part: voucherPartSchema,
    storeName: z.string(),
    /** The order's delivery province and ward, where the search for a partner starts. */
    province: z.string().nullable(),
    ward: z.string().nullable(),
    /** Null unless the voucher is unused. */
    qrPayload: z.string().nullable(),
    partnerId: idSchema.nullable(),
    partnerName: z.string().nullable(),
    partnerCode: z.string().nullable(),
    redeemedAt: timestampSchema.nullable(),
    /** The voucher that was issued in its place after a reversal. */
    replacementCode: z.string().nullable(),
    createdAt: timestampSchema
});
export type ServiceVoucher = z.output<typeof serviceVoucherSchema>;

export const voucherListQuerySchema = pageQuerySchema.extend({ status: voucherStatusSchema.optional() });
export type VoucherListQuery = z.output<typeof voucherListQuerySchema>;

export const voucherCodeUsageSchema = z.object({
    takenCount: z.int(),
    issuedCount: z.int(),
    redeemedCount: z.int(),
    /** At least half of the possible codes are taken. */
    isRunningLow: z.boolean()
});
export type VoucherCodeUsage = z.output<typeof voucherCodeUsageSchema>;
