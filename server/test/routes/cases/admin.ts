import { ADMIN, allowRoles, EVERYONE, REASON, type RouteCases } from '../route-case';

export const adminCases: RouteCases = {
    getOverview: allowRoles(ADMIN),
    listUsers: allowRoles(ADMIN),
    getUser: allowRoles(ADMIN, ({ users }) => ({ params: users.buyer })),
    changeUserTier: allowRoles(ADMIN, ({ users }) => ({ params: users.buyer, body: { tier: 'C01', ...REASON } })),
    suspendUser: allowRoles(ADMIN, ({ users }) => ({ params: users.buyer, body: REASON })),
    restoreUser: allowRoles(ADMIN, ({ suspendedUser }) => ({ params: suspendedUser })),
    setUserAdmin: allowRoles(ADMIN, ({ users }) => ({ params: users.buyer, body: { isAdmin: true } })),
    replaceUserPassword: allowRoles(ADMIN, ({ users }) => ({ params: users.buyer, body: REASON })),
    listAuditEntries: allowRoles(ADMIN),
    listJobs: allowRoles(ADMIN),
    runJob: allowRoles(ADMIN, () => ({ params: { name: 'expire-orders' } })),
    sendTestMail: allowRoles(ADMIN, () => ({ body: { to: 'operator@example.test' } }))
};

export const settingsCases: RouteCases = {
    getPublicSettings: allowRoles(EVERYONE),
    getSettings: allowRoles(ADMIN),
    updateSettings: allowRoles(ADMIN, () => ({ body: { installRewardPoints: 25_000 } }))
};
