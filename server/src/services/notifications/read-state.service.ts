import type { Context } from '../../context';
import { setNotificationsRead, type NotificationFilter } from './notifications.repository';

/** Marks the matching notifications as read and updates the bell on all of their recipients' devices. */
export async function markNotificationsRead(context: Context, filter: NotificationFilter): Promise<void> {
    const changedCount = await setNotificationsRead(context.db, filter, context.clock.now());
    if (changedCount === 0) return;
    context.events.publish({ type: 'data.changed', topic: 'notifications', audience: { userIds: filter.userIds } });
}
