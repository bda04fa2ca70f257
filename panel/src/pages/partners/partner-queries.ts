import { partnerRoutes } from '@kho-zin/contract';

/** The queries that any change to a partner or a redemption can make stale. */
export const PARTNER_QUERIES = [
    partnerRoutes.getPartnerQueueCounts,
    partnerRoutes.listManagedPartners,
    partnerRoutes.getManagedPartner,
    partnerRoutes.listManagedRedemptions,
    partnerRoutes.getVoucherCodeUsage
];
