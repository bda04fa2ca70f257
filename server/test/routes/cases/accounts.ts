import { TEST_ADDRESS } from '../../support';
import {
    ADMIN,
    allowRoles,
    EVERYONE,
    excludeRoles,
    ignoreOtherRoles,
    SIGNED_IN,
    STORE_OWNERS,
    type RouteCases
} from '../route-case';

const NEW_PASSWORD = 'mật khẩu mới 2027';

export const authCases: RouteCases = {
    register: allowRoles(EVERYONE, () => ({
        body: { login: 'registered@example.test', password: NEW_PASSWORD, displayName: 'Khách mới' }
    })),
    signIn: allowRoles(EVERYONE, ({ spareAccount }) => ({ body: spareAccount })),
    refreshSession: allowRoles(EVERYONE, ({ spareAccount }) => ({ body: spareAccount })),
    signOut: allowRoles(EVERYONE, ({ spareAccount }) => ({ body: spareAccount })),
    requestPasswordReset: allowRoles(EVERYONE, ({ spareAccount }) => ({ body: spareAccount })),
    resetPassword: allowRoles(EVERYONE, ({ spareAccount }) => ({ body: spareAccount })),
    changePassword: allowRoles(SIGNED_IN, (_fixture, caller) => ({
        body: { currentPassword: caller.password, newPassword: NEW_PASSWORD }
    })),
    getCurrentUser: allowRoles(SIGNED_IN),
    signInToPanel: allowRoles(EVERYONE, ({ users }) => ({
        body: { login: users.admin.login, password: users.admin.password }
    })),
    refreshPanelSession: allowRoles(EVERYONE),
    signOutOfPanel: allowRoles(EVERYONE)
};

export const accountCases: RouteCases = {
    updateProfile: allowRoles(SIGNED_IN, () => ({ body: { displayName: 'Tên mới' } })),
    requestLoginCode: allowRoles(SIGNED_IN, (_fixture, caller) => ({
        body: { login: 'added@example.test', password: caller.password }
    })),
    confirmLogin: allowRoles(['buyer'], ({ loginConfirmation }) => ({ body: loginConfirmation }), [
        'invalid_verification_code'
    ]),
    listSessions: allowRoles(SIGNED_IN),
    endSession: ignoreOtherRoles(['buyer'], ({ users }) => ({ params: { id: users.buyer.sessionId } })),
    endOtherSessions: allowRoles(SIGNED_IN),
    previewDeletion: allowRoles(SIGNED_IN),
    requestDeletion: allowRoles(
        excludeRoles(SIGNED_IN, [...STORE_OWNERS, 'partner', 'admin']),
        (_fixture, caller) => ({ body: { password: caller.password } }),
        ['role_handover_required']
    ),
    cancelDeletion: allowRoles(SIGNED_IN),
    listAddresses: allowRoles(SIGNED_IN),
    createAddress: allowRoles(SIGNED_IN, () => ({ body: TEST_ADDRESS })),
    updateAddress: allowRoles(['buyer'], ({ address }) => ({ params: address, body: TEST_ADDRESS }), ['not_found']),
    deleteAddress: ignoreOtherRoles(['buyer'], ({ address }) => ({ params: address }))
};

export const notificationCases: RouteCases = {
    listNotifications: allowRoles(SIGNED_IN),
    getUnreadNotificationCount: allowRoles(SIGNED_IN),
    markNotificationsRead: allowRoles(SIGNED_IN),
    getNotificationSettings: allowRoles(SIGNED_IN),
    updateNotificationSettings: allowRoles(SIGNED_IN, () => ({
        body: { silentKinds: ['chat'], isOrderMailEnabled: false }
    })),
    registerPushToken: allowRoles(SIGNED_IN, () => ({ body: { token: 'installation-token-1' } }))
};

export const pointsCases: RouteCases = {
    getPointsHistory: allowRoles(SIGNED_IN),
    getUserPointsHistory: allowRoles(ADMIN, ({ users }) => ({ params: users.buyer })),
    adjustUserPoints: allowRoles(ADMIN, ({ users }) => ({
        params: users.buyer,
        body: { delta: 1000, note: 'Điểm thử' }
    }))
};
