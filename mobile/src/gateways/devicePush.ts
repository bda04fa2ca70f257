import { notificationSchema } from '@kho-zin/contract';
import * as Notifications from 'expo-notifications';
import { i18n } from '../i18n';
import { getInstallationToken, type NotificationListener, type PushGateway } from './push';

const CHANNEL_ID = 'default';

function forwardNotification({ request }: Notifications.Notification, listener: NotificationListener): void {
    const json = request.content.data?.json;
    if (typeof json !== 'string') return;
    const result = notificationSchema.safeParse(JSON.parse(json));
    if (result.success) listener(result.data);
}

function subscribeToTaps(listener: NotificationListener): () => void {
    const handleResponse = ({ notification }: Notifications.NotificationResponse): void => {
        Notifications.clearLastNotificationResponse();
        forwardNotification(notification, listener);
    };
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);

    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
}

export function createDevicePushGateway(): PushGateway {
    // In the foreground the app draws its own banner from `onMessage`.
    Notifications.setNotificationHandler({
        handleNotification: async () => ({
            shouldShowBanner: false,
            shouldShowList: true,
            shouldPlaySound: false,
            shouldSetBadge: false
        })
    });

    return {
        async register() {
            // Android shows the permission prompt only after a channel exists.
            await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
                name: i18n.t('notificationChannel'),
                importance: Notifications.AndroidImportance.HIGH
            });
            await Notifications.requestPermissionsAsync();
            return getInstallationToken();
        },
        onMessage(listener) {
            const subscription = Notifications.addNotificationReceivedListener((notification) =>
                forwardNotification(notification, listener)
            );
            return () => subscription.remove();
        },
        async present(notification) {
            // iOS takes only property-list values in `data`, and null is not one.
            const data = { json: JSON.stringify(notification) };
            await Notifications.scheduleNotificationAsync({
                identifier: notification.id,
                content: { title: notification.title, body: notification.body, sound: true, data },
                trigger: { channelId: CHANNEL_ID }
            });
        },
        onTap: subscribeToTaps,
        dismissAll: Notifications.dismissAllNotificationsAsync
    };
}
