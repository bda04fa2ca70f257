import { notificationRoutes, storeRoutes } from '@kho-zin/contract';
import type { TestServer, TestUser } from '../support';

export async function getOwnStore(user: TestUser) {
    return (await user.call(storeRoutes.getOwnStore)).store;
}

export async function listNotifications(user: TestUser) {
    return (await user.call(notificationRoutes.listNotifications)).items;
}

export function listAuditEntries(server: TestServer, storeId: string) {
    return server.context.db
        .selectFrom('auditEntries')
        .selectAll()
        .where('entityId', '=', storeId)
        .orderBy('id')
        .execute();
}
