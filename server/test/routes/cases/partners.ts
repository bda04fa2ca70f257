import { buildScannedRequest, buildTypedRequest, TEST_PARTNER_LISTING } from '../../support/partners';
import { CONSULTANT } from '../fixture/accounts';
import {
    ADMIN,
    allowRoles,
    ANY_PARTNER,
    EVERYONE,
    excludeRoles,
    PARTNER_OWNERS,
    REASON,
    SIGNED_IN,
    type RouteCases
} from '../route-case';

export const partnerCases: RouteCases = {
    listPartners: allowRoles(EVERYONE),
    getOwnPartner: allowRoles(SIGNED_IN),
    uploadPartnerPhoto: allowRoles(SIGNED_IN, ({ file }) => ({ file })),
    getPartnerPhoto: allowRoles(['otherBuyer', 'admin'], ({ partnerPhoto }) => ({ params: partnerPhoto })),
    submitPartnerApplication: allowRoles(
        ['otherBuyer'],
        ({ partnerPhoto }) => ({ body: { ...TEST_PARTNER_LISTING, photoIds: [partnerPhoto.id] } }),
        ['partner_photo_missing', 'partner_status_conflict', 'already_partner_member']
    ),
    withdrawPartnerApplication: { allowed: ['applicant'], refusalCodes: ['not_found', 'partner_status_conflict'] },
    updatePartnerListing: allowRoles(PARTNER_OWNERS, () => ({ body: { ...TEST_PARTNER_LISTING, version: 1 } })),
    joinPartner: allowRoles(
        excludeRoles(SIGNED_IN, [...ANY_PARTNER, 'applicant']),
        ({ partnerInvitation }) => ({ body: { code: partnerInvitation.code } }),
        ['already_partner_member']
    ),
    getPartnerTeam: allowRoles(ANY_PARTNER),
    createPartnerInvitation: allowRoles(PARTNER_OWNERS),
    revokePartnerInvitation: allowRoles(['partner'], ({ partnerInvitation }) => ({ params: partnerInvitation }), [
        'not_found'
    ]),
    setPartnerMemberRole: allowRoles(
        ['partner'],
        ({ users }) => ({ params: { userId: users.mechanic.id }, body: { role: 'owner' } }),
        ['not_found']
    ),
    removePartnerMember: allowRoles(['partner'], ({ users }) => ({ params: { userId: users.mechanic.id } }), [
        'not_found'
    ]),
    leavePartner: { allowed: ['mechanic'], refusalCodes: ['team_needs_owner'] },
    getPartnerQueueCounts: allowRoles(ADMIN),
    listManagedPartners: allowRoles(ADMIN),
    getManagedPartner: allowRoles(ADMIN, ({ partner }) => ({ params: partner })),
    updateManagedPartnerListing: allowRoles(ADMIN, ({ partner }) => ({
        params: partner,
        body: { ...TEST_PARTNER_LISTING, version: 1 }
    })),
    decidePartnerStatus: allowRoles(ADMIN, ({ partnerApplication }) => ({
        params: partnerApplication,
        body: { action: 'certify', version: partnerApplication.version }
    })),
    listVouchers: allowRoles(SIGNED_IN),
    getVoucher: allowRoles(['buyer'], ({ voucher }) => ({ params: voucher }), ['not_found']),
    lookUpVoucher: allowRoles(ANY_PARTNER, ({ voucher }) => buildTypedRequest(voucher)),
    redeemVoucher: allowRoles(ANY_PARTNER, ({ voucher }) => buildScannedRequest(voucher)),
    getPartnerActivity: allowRoles(ANY_PARTNER),
    listRedemptions: allowRoles(ANY_PARTNER),
    listManagedRedemptions: allowRoles(ADMIN),
    reverseRedemption: allowRoles(ADMIN, ({ redemption }) => ({ params: redemption, body: REASON })),
    getVoucherCodeUsage: allowRoles(ADMIN),
    listConsultants: allowRoles(EVERYONE),
    listManagedConsultants: allowRoles(ADMIN),
    createConsultant: allowRoles(ADMIN, () => ({ body: CONSULTANT })),
    updateConsultant: allowRoles(ADMIN, ({ consultant }) => ({
        params: consultant,
        body: { ...CONSULTANT, version: consultant.version }
    })),
    deleteConsultant: allowRoles(ADMIN, ({ consultant }) => ({ params: consultant }))
};
