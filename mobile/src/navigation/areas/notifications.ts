import { useNotificationSync } from '../../hooks/notifications/useNotificationSync';
import { NotificationSettingsScreen } from '../../screens/notifications/NotificationSettingsScreen';
import { NotificationsScreen } from '../../screens/notifications/NotificationsScreen';
import type { AreaDefinition } from '../types';

export type NotificationsParamList = {
    Notifications: undefined;
    NotificationSettings: undefined;
};

export const notificationsArea: AreaDefinition = {
    screens: [
        { name: 'Notifications', component: NotificationsScreen, path: 'notifications', requiresSignIn: true },
        {
            name: 'NotificationSettings',
            component: NotificationSettingsScreen,
            path: 'notifications/settings',
            requiresSignIn: true
        }
    ],
    useBackgroundSync: useNotificationSync
};
