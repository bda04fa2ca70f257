import { z } from 'zod';
import { createPageSchema, defineRoute, idParamsSchema } from '../core';
import {
    managedRedemptionListQuerySchema,
    managedRedemptionSchema,
    partnerActivitySchema,
    redemptionListQuerySchema,
    redemptionReversalSchema,
    redemptionSchema,
    voucherPreviewSchema
} from './redemption.schemas';
import { voucherCodeSchema, voucherSecretSchema } from './voucher-code';
import { serviceVoucherSchema, voucherCodeUsageSchema, voucherListQuerySchema } from './voucher.schemas';

const codeParamsSchema = z.object({ code: voucherCodeSchema });
const secretBodySchema = z.object({ secret: voucherSecretSchema.optional() });

export const voucherRoutes = {
    listVouchers: defineRoute({
        method: 'GET',
        path: '/vouchers',
        summary: "List the caller's installation vouchers, newest first",
        access: 'user',
        query: voucherListQuerySchema,
        response: createPageSchema(serviceVoucherSchema)
    }),
    getVoucher: defineRoute({
        method: 'GET',
        path: '/vouchers/:code',
        summary: "Get one of the caller's vouchers; any other code is not found",
        access: 'user',
        params: codeParamsSchema,
        response: serviceVoucherSchema
    }),
    lookUpVoucher: defineRoute({
        method: 'POST',
        path: '/vouchers/:code/lookup',
        summary: 'Check that the caller can redeem a voucher; it fails exactly as redeeming would',
        access: 'partner',
        params: codeParamsSchema,
        body: secretBodySchema,
        response: voucherPreviewSchema
    }),
    redeemVoucher: defineRoute({
        method: 'POST',
        path: '/vouchers/:code/redeem',
        summary: 'Confirm an installation and earn its reward; without `secret` the code counts as typed',
        access: 'partner',
        params: codeParamsSchema,
        body: secretBodySchema,
        idempotent: true,
        response: redemptionSchema
    }),
    getPartnerActivity: defineRoute({
        method: 'GET',
        path: '/partner/activity',
        summary: "Count the partner's redemptions of today and this month",
        access: 'partner',
        response: partnerActivitySchema
    }),
    listRedemptions: defineRoute({
        method: 'GET',
        path: '/partner/redemptions',
        summary: "List the partner's redemptions, newest first",
        access: 'partner',
        query: redemptionListQuerySchema,
        response: createPageSchema(redemptionSchema)
    }),
    listManagedRedemptions: defineRoute({
        method: 'GET',
        path: '/admin/redemptions',
        summary: 'List all redemptions, newest first; `q` is a whole voucher, order or partner code',
        access: 'admin',
        query: managedRedemptionListQuerySchema,
        response: createPageSchema(managedRedemptionSchema)
    }),
    reverseRedemption: defineRoute({
        method: 'POST',
        path: '/admin/redemptions/:id/reverse',
        summary: 'Take back a reward as far as the balance allows, void its voucher and issue a new one',
        access: 'admin',
        params: idParamsSchema,
        body: redemptionReversalSchema,
        idempotent: true,
        response: managedRedemptionSchema
    }),
    getVoucherCodeUsage: defineRoute({
        method: 'GET',
        path: '/admin/voucher-code-usage',
        summary: 'Count the voucher codes that are taken',
        access: 'admin',
        response: voucherCodeUsageSchema
    })
};
