import { partnerRoutes } from '@kho-zin/contract';
import {
    findManagedRedemptions,
    findRedemptions,
    getPartnerActivity,
    lookUpVoucher,
    redeemVoucher,
    reverseRedemption
} from '../../services/redemptions';
import { findBuyerVouchers, getBuyerVoucher, getVoucherCodeUsage } from '../../services/vouchers';
import { handleRoute } from '../route-handler';

export const voucherHandlers = [
    handleRoute(partnerRoutes.listVouchers, ({ context, actor, query }) =>
        findBuyerVouchers(context.db, actor.userId, query)
    ),
    handleRoute(partnerRoutes.getVoucher, ({ context, actor, params }) =>
        getBuyerVoucher(context.db, actor.userId, params.code)
    ),
    handleRoute(partnerRoutes.lookUpVoucher, ({ context, actor, params, body, clientAddress }) =>
        lookUpVoucher(context, actor, { ...params, ...body, clientAddress })
    ),
    handleRoute(partnerRoutes.redeemVoucher, ({ context, actor, params, body, clientAddress, idempotencyKey }) =>
        redeemVoucher(context, actor, { ...params, ...body, clientAddress }, idempotencyKey)
    ),
    handleRoute(partnerRoutes.getPartnerActivity, ({ context, actor }) =>
        getPartnerActivity(context, actor.partner.id)
    ),
    handleRoute(partnerRoutes.listRedemptions, ({ context, actor, query }) =>
        findRedemptions(context.db, { ...query, partnerId: actor.partner.id })
    ),
    handleRoute(partnerRoutes.listManagedRedemptions, ({ context, query }) =>
        findManagedRedemptions(context.db, query)
    ),
    handleRoute(partnerRoutes.reverseRedemption, ({ context, actor, params, body, idempotencyKey }) =>
        reverseRedemption(context, actor, { ...params, ...body }, idempotencyKey)
    ),
    handleRoute(partnerRoutes.getVoucherCodeUsage, ({ context }) => getVoucherCodeUsage(context.db))
];
