import { getVietnamMonth } from '@kho-zin/contract';
import { TEST_STORE_IDENTITY } from '../../support/store-applications';
import { getFileId } from '../fixture/orders';
import {
    ADMIN,
    allowRoles,
    ANY_STORE,
    EVERYONE,
    excludeRoles,
    REASON,
    SIGNED_IN,
    STORE_OWNERS,
    type RouteCases
} from '../route-case';

const THIS_MONTH = { month: getVietnamMonth(new Date()) };
const WITHOUT_STORE = excludeRoles(SIGNED_IN, [...ANY_STORE, 'applicant']);

export const storeCases: RouteCases = {
    listStores: allowRoles(EVERYONE),
    getStorefront: [
        allowRoles(EVERYONE, ({ store }) => ({ params: store })),
        allowRoles([], ({ storeApplication }) => ({ params: storeApplication }), ['not_found'])
    ],
    getStoreLicense: [
        allowRoles(['applicant', 'admin'], ({ storeApplication }) => ({
            params: { id: storeApplication.id, fileId: getFileId(storeApplication.licenseUrl!) }
        })),
        allowRoles(
            [],
            ({ storeApplication, partnerPhoto }) => ({ params: { id: storeApplication.id, fileId: partnerPhoto.id } }),
            ['not_found']
        )
    ],
    getOwnStore: allowRoles(SIGNED_IN),
    submitStoreApplication: allowRoles(WITHOUT_STORE, ({ file }) => ({ body: TEST_STORE_IDENTITY, file }), [
        'already_store_member'
    ]),
    resubmitStoreApplication: allowRoles(['applicant'], () => ({ body: TEST_STORE_IDENTITY }), [
        'not_found',
        'store_status_conflict'
    ]),
    replaceStoreLicense: allowRoles(['applicant'], ({ file }) => ({ file }), ['not_found', 'store_status_conflict']),
    withdrawStoreApplication: { allowed: ['applicant'], refusalCodes: ['not_found', 'store_status_conflict'] },
    joinStore: allowRoles(WITHOUT_STORE, ({ storeInvitation }) => ({ body: { code: storeInvitation.code } }), [
        'already_store_member'
    ]),
    updateStorefront: allowRoles(STORE_OWNERS, ({ store }) => ({
        body: { version: store.version, phone: '0900000000', description: 'Giới thiệu', openingHours: '08:00 – 18:00' }
    })),
    updateShippingFees: allowRoles(STORE_OWNERS, ({ store }) => ({
        body: { version: store.version, sameProvinceFee: 0, otherProvinceFee: 40_000, freeShippingFrom: null }
    })),
    setStoreImage: allowRoles(STORE_OWNERS, ({ file }) => ({ params: { kind: 'logo' }, file })),
    removeStoreImage: allowRoles(STORE_OWNERS, () => ({ params: { kind: 'logo' } })),
    listBanks: allowRoles(STORE_OWNERS),
    requestBankChange: allowRoles(STORE_OWNERS, ({ bankAccount }) => ({
        body: { ...bankAccount, accountNumber: '0000000097' }
    })),
    cancelBankChange: { allowed: ['owner'], refusalCodes: ['bank_change_closed'] },
    getStoreTeam: allowRoles(ANY_STORE),
    createStoreInvitation: allowRoles(STORE_OWNERS),
    revokeStoreInvitation: allowRoles(['owner'], ({ storeInvitation }) => ({ params: storeInvitation }), ['not_found']),
    setStoreMemberRole: allowRoles(
        ['owner'],
        ({ users }) => ({ params: { userId: users.staff.id }, body: { role: 'owner' } }),
        ['not_found']
    ),
    removeStoreMember: allowRoles(['owner'], ({ users }) => ({ params: { userId: users.staff.id } }), ['not_found']),
    leaveStore: { allowed: ['staff'], refusalCodes: ['team_needs_owner'] },
    getStoreQueueCounts: allowRoles(ADMIN),
    listManagedStores: allowRoles(ADMIN),
    createStore: allowRoles(ADMIN, ({ spareAccount }) => ({
        body: { ...TEST_STORE_IDENTITY, ownerLogin: spareAccount.login }
    })),
    getManagedStore: allowRoles(ADMIN, ({ store }) => ({ params: store })),
    updateStoreIdentity: allowRoles(ADMIN, ({ store }) => ({
        params: store,
        body: { ...TEST_STORE_IDENTITY, version: store.version }
    })),
    verifyStore: allowRoles(ADMIN, ({ storeApplication }) => ({
        params: storeApplication,
        body: { version: storeApplication.version }
    })),
    declineStore: allowRoles(ADMIN, ({ storeApplication }) => ({
        params: storeApplication,
        body: { version: storeApplication.version, ...REASON }
    })),
    suspendStore: allowRoles(ADMIN, ({ store }) => ({ params: store, body: REASON })),
    restoreStore: allowRoles(ADMIN, ({ suspendedStore }) => ({ params: suspendedStore })),
    setStoreFeatured: allowRoles(ADMIN, ({ store }) => ({ params: store, body: { isFeatured: true } })),
    listManagedStoreMembers: allowRoles(ADMIN, ({ store }) => ({ params: store })),
    setManagedStoreMemberRole: allowRoles(ADMIN, ({ users, store }) => ({
        params: { id: store.id, userId: users.staff.id },
        body: { role: 'owner' }
    })),
    removeManagedStoreMember: allowRoles(ADMIN, ({ users, store }) => ({
        params: { id: store.id, userId: users.staff.id }
    })),
    listBankChanges: allowRoles(ADMIN),
    approveBankChange: allowRoles(ADMIN, ({ bankChange }) => ({ params: bankChange })),
    rejectBankChange: allowRoles(ADMIN, ({ bankChange }) => ({ params: bankChange, body: REASON })),
    getDealerSales: allowRoles(ANY_STORE),
    getDealerPointsStatement: allowRoles(ANY_STORE, () => ({ query: THIS_MONTH })),
    getAdminSales: allowRoles(ADMIN),
    getAdminPointsStatement: allowRoles(ADMIN, () => ({ query: THIS_MONTH })),
    listStoreStatements: allowRoles(ADMIN, () => ({ query: THIS_MONTH }))
};
