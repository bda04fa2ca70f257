import { notificationRoutes } from '@kho-zin/contract';
import { registerPushToken } from '../../services/auth';
import {
    countUnreadNotifications,
    findNotifications,
    findNotificationSettings,
    markNotificationsRead,
    saveNotificationSettings
} from '../../services/notifications';
import { handleRoute } from '../route-handler';

export const notificationsHandlers = [
    handleRoute(notificationRoutes.listNotifications, ({ context, actor, query }) =>
        findNotifications(context.db, actor.userId, query)
    ),
    handleRoute(notificationRoutes.getUnreadNotificationCount, ({ context, actor }) =>
        countUnreadNotifications(context.db, actor.userId)
    ),
    handleRoute(notificationRoutes.markNotificationsRead, ({ context, actor, body }) =>
        markNotificationsRead(context, { userIds: [actor.userId], ids: body.ids })
    ),
    handleRoute(notificationRoutes.getNotificationSettings, ({ context, actor }) =>
        findNotificationSettings(context.db, actor.userId)
    ),
    handleRoute(notificationRoutes.updateNotificationSettings, ({ context, actor, body }) =>
        saveNotificationSettings(context.db, actor.userId, body)
    ),
    handleRoute(notificationRoutes.registerPushToken, ({ context, actor, body }) =>
        registerPushToken(context, actor.sessionId, body.token)
    )
];
