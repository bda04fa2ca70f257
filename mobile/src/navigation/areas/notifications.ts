import type { AreaDefinition } from '../types';

export type NotificationsParamList = {
    Notifications: undefined;
    NotificationSettings: undefined;
};

export const notificationsArea: AreaDefinition = { screens: [] };
