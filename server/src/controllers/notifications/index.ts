export { notificationsHandlers } from './notifications.user.controller';
