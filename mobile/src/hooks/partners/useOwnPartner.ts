import { authRoutes, partnerRoutes, type RouteResponse } from '@kho-zin/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from '../useApiQuery';

/** The queries that a change to the user's own partner, its team or its redemptions makes stale. */
export const PARTNER_ROUTES = [
    partnerRoutes.getOwnPartner,
    partnerRoutes.getPartnerTeam,
    partnerRoutes.getPartnerActivity,
    partnerRoutes.listRedemptions
];

/** Adds what the user's own changes also affect. */
export const OWN_PARTNER_ROUTES = [...PARTNER_ROUTES, partnerRoutes.listPartners, authRoutes.getCurrentUser];

export function useOwnPartner(): UseQueryResult<RouteResponse<typeof partnerRoutes.getOwnPartner>> {
    return useApiQuery(partnerRoutes.getOwnPartner, {});
}
