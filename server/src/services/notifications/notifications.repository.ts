import {
    MAX_UNREAD_NOTIFICATION_COUNT,
    type NotificationSettings,
    type Page,
    type PageQuery,
    type UserNotification
} from '@kho-zin/contract';
import { sql } from 'kysely';
import { fetchPage, type Database } from '../../db';

/** The texts in the recipient's language. Needs `notifications` and `users` in the query. */
export const LOCALIZED_COLUMNS = [
    sql<string>`notifications.title ->> users.language`.as('title'),
    sql<string>`notifications.body ->> users.language`.as('body')
] as const;

export function findNotifications(db: Database, userId: string, page: PageQuery): Promise<Page<UserNotification>> {
    const query = db
        .selectFrom('notifications')
        .innerJoin('users', 'users.id', 'notifications.userId')
        .select(['notifications.id', 'kind', 'target', 'isSilent', 'readAt', 'notifications.createdAt'])
        .select(LOCALIZED_COLUMNS)
        .where('userId', '=', userId);
    return fetchPage(query, page, { keys: ['notifications.createdAt', 'sequenceNumber'], direction: 'desc' });
}

export function countUnreadNotifications(db: Database, userId: string): Promise<{ unreadCount: number }> {
    const unreadRows = db
        .selectFrom('notifications')
        .select('userId')
        .where('userId', '=', userId)
        .where('readAt', 'is', null)
        .limit(MAX_UNREAD_NOTIFICATION_COUNT);
    return db
        .selectFrom(unreadRows.as('unreadRows'))
        .select((eb) => eb.fn.countAll<number>().as('unreadCount'))
        .executeTakeFirstOrThrow();
}

export interface NotificationFilter {
    userIds: string[];
    ids?: string[];
    conversationId?: string;
}

/** Returns the number of changed rows. It skips a row that a new message is replacing, so it cannot deadlock. */
export async function setNotificationsRead(
    db: Database,
    { userIds, ids, conversationId }: NotificationFilter,
    readAt: Date
): Promise<number> {
    let unreadIds = db
        .selectFrom('notifications')
        .select('id')
        .where('userId', 'in', userIds)
        .where('readAt', 'is', null);
    if (ids) unreadIds = unreadIds.where('id', 'in', ids);
    if (conversationId) unreadIds = unreadIds.where('conversationId', '=', conversationId);
    const result = await db
        .updateTable('notifications')
        .set({ readAt })
        .where('id', 'in', unreadIds.forUpdate().skipLocked())
        .executeTakeFirstOrThrow();
    return Number(result.numUpdatedRows);
}

export async function findNotificationSettings(db: Database, userId: string): Promise<NotificationSettings> {
    const settings = await db
        .selectFrom('notificationSettings')
        .select(['silentKinds', 'isOrderMailEnabled'])
        .where('userId', '=', userId)
        .executeTakeFirst();
    return settings ?? { silentKinds: [], isOrderMailEnabled: true };
}

export function saveNotificationSettings(
    db: Database,
    userId: string,
    settings: NotificationSettings
): Promise<NotificationSettings> {
    return db
        .insertInto('notificationSettings')
        .values({ userId, ...settings })
        .onConflict((conflict) => conflict.column('userId').doUpdateSet(settings))
        .returning(['silentKinds', 'isOrderMailEnabled'])
        .executeTakeFirstOrThrow();
}
