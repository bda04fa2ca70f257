import { z } from 'zod';
import { createPageSchema, defineRoute, idSchema, MAX_PAGE_SIZE, pageQuerySchema } from '../core';
import { notificationSchema, notificationSettingsSchema } from './notifications.schemas';

export const notificationRoutes = {
    listNotifications: defineRoute({
        method: 'GET',
        path: '/notifications',
        summary: 'List the caller’s notifications, latest first',
        access: 'user',
        query: pageQuerySchema,
        response: createPageSchema(notificationSchema)
    }),
    getUnreadNotificationCount: defineRoute({
        method: 'GET',
        path: '/notifications/unread-count',
        summary: 'Count the caller’s unread notifications',
        access: 'user',
        response: z.object({ unreadCount: z.int() })
    }),
    markNotificationsRead: defineRoute({
        method: 'POST',
        path: '/notifications/read',
        summary: 'Mark the given notifications as read, or all of them without ids',
        access: 'user',
        body: z.object({ ids: z.array(idSchema).min(1).max(MAX_PAGE_SIZE).optional() }),
        response: 'empty'
    }),
    getNotificationSettings: defineRoute({
        method: 'GET',
        path: '/me/notification-settings',
        summary: 'Get the caller’s notification settings',
        access: 'user',
        response: notificationSettingsSchema
    }),
    updateNotificationSettings: defineRoute({
        method: 'PUT',
        path: '/me/notification-settings',
        summary: 'Replace the caller’s notification settings',
        access: 'user',
        body: notificationSettingsSchema,
        response: notificationSettingsSchema
    }),
    registerPushToken: defineRoute({
        method: 'PUT',
        path: '/me/push-token',
        summary: 'Attach this installation’s push token to the current session',
        access: 'user',
        body: z.object({ token: z.string().min(1).max(200) }),
        response: 'empty'
    })
};
