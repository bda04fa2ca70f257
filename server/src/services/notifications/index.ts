export {
    countUnreadNotifications,
    findNotifications,
    findNotificationSettings,
    saveNotificationSettings
} from './notifications.repository';
export * from './order-mail.service';
export * from './read-state.service';
export { buildConversationNotificationUpsert, type StoredNotification } from './send-notification.repository';
export * from './send-notification.service';
