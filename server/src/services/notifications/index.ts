export * from './send-notification.service';
