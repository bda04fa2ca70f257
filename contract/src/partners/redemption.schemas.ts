import { z } from 'zod';
import { dateSchema, idSchema, pageQuerySchema, reasonSchema, searchTextSchema, timestampSchema } from '../core';
import { voucherPartSchema } from './voucher.schemas';

/** A redeemable voucher, as a partner sees it before starting work. */
export const voucherPreviewSchema = z.object({
    code: z.string(),
    part: voucherPartSchema,
    maskedBuyerPhone: z.string().nullable(),
    storeName: z.string(),
    issuedAt: timestampSchema,
    rewardPoints: z.int()
});
export type VoucherPreview = z.output<typeof voucherPreviewSchema>;

const redemptionStatusSchema = z.enum(['redeemed', 'reversed']);

/** `partnerId`, `mechanicId` and their names are null once that partner or account is erased. */
export const redemptionSchema = z.object({
    id: idSchema,
    code: z.string(),
    sku: z.string(),
    status: redemptionStatusSchema,
    part: voucherPartSchema,
    partnerId: idSchema.nullable(),
    mechanicId: idSchema.nullable(),
    mechanicName: z.string().nullable(),
    rewardPoints: z.int(),
    redeemedAt: timestampSchema,
    reversedAt: timestampSchema.nullable(),
    reversalReason: z.string().nullable(),
    /** The part of a reversed reward that the mechanic's balance did not cover. */
    unrecoveredPoints: z.int()
});
export type Redemption = z.output<typeof redemptionSchema>;

export const managedRedemptionSchema = redemptionSchema.extend({
    partnerName: z.string().nullable(),
    partnerCode: z.string().nullable(),
    orderId: idSchema,
    orderCode: z.string(),
    buyerName: z.string().nullable(),
    /** False once the order is returned or its buyer is erased. */
    canReissue: z.boolean(),
    replacementCode: z.string().nullable()
});
export type ManagedRedemption = z.output<typeof managedRedemptionSchema>;

export const redemptionListQuerySchema = pageQuerySchema.extend({ mechanicId: idSchema.optional() });

export const managedRedemptionListQuerySchema = redemptionListQuerySchema.extend({
    q: searchTextSchema.optional(),
    partnerId: idSchema.optional(),
    status: redemptionStatusSchema.optional(),
    from: dateSchema.optional(),
    to: dateSchema.optional()
});
export type RedemptionListQuery = z.output<typeof managedRedemptionListQuerySchema>;

export const redemptionReversalSchema = z.object({ reason: reasonSchema, shouldReissue: z.boolean().default(true) });
export type RedemptionReversal = z.output<typeof redemptionReversalSchema>;

export const partnerActivitySchema = z.object({
    monthInstallationCount: z.int(),
    /** Includes reversed redemptions, as the daily limit does. */
    todayRedemptionCount: z.int(),
    maxDailyRedemptions: z.int()
});
export type PartnerActivity = z.output<typeof partnerActivitySchema>;
