import type { ErrorCode } from '@kho-zin/contract';
import type { ApiClient, TestUser } from '../support';
import type { RouteFixture } from './fixture';

/** `owner` and `staff` work at the store of the fixture's records, and `removedMember` used to. */
export const STORE = ['owner', 'staff'] as const;
/** `otherStaff` owns another store. */
export const ANY_STORE = [...STORE, 'otherStaff'] as const;
export const STORE_OWNERS = ['owner', 'otherStaff'] as const;
export const STORE_OR_ADMIN = [...STORE, 'admin'] as const;
export const BUYER_OR_STORE = ['buyer', ...STORE] as const;
export const ORDER_PARTIES = ['buyer', ...STORE_OR_ADMIN] as const;
export const PARTNER_OWNERS = ['partner', 'otherPartner'] as const;
export const ANY_PARTNER = [...PARTNER_OWNERS, 'mechanic'] as const;
export const ADMIN = ['admin'] as const;
/** `applicant` has applied both for a store and as a partner. */
export const SIGNED_IN = [
    'buyer',
    'otherBuyer',
    'removedMember',
    'applicant',
    ...ANY_STORE,
    ...ANY_PARTNER,
    'admin'
] as const;
export const EVERYONE = [...SIGNED_IN, 'guest'] as const;

export const REASON = { reason: 'Lý do thử' };

export type Role = (typeof EVERYONE)[number];
export type TestRequest = NonNullable<Parameters<ApiClient['send']>[1]>;

export interface RouteCase {
    /** The request succeeds for these roles and is refused for all others. */
    allowed: readonly Role[];
    /** The codes that count as a refusal besides `forbidden`, for a route that looks only at the caller's own records. */
    refusalCodes?: ErrorCode[];
    /** For a repeatable deletion: the other roles get a success that changes nothing. */
    ignoresOtherRoles?: boolean;
    buildRequest?: (fixture: RouteFixture, caller: Partial<TestUser>) => TestRequest;
}

/** One case for each route, by the route's name, or several when it serves several kinds of record. */
export type RouteCases = Record<string, RouteCase | RouteCase[]>;

export function allowRoles(
    allowed: RouteCase['allowed'],
    buildRequest?: RouteCase['buildRequest'],
    refusalCodes?: ErrorCode[]
): RouteCase {
    return { allowed, buildRequest, refusalCodes };
}

export function ignoreOtherRoles(allowed: RouteCase['allowed'], buildRequest: RouteCase['buildRequest']): RouteCase {
    return { allowed, buildRequest, ignoresOtherRoles: true };
}

export function excludeRoles(roles: readonly Role[], excludedRoles: readonly Role[]) {
    return roles.filter((role) => !excludedRoles.includes(role));
}
