import type { UserNotification } from '@kho-zin/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createUuid } from '../utils/createUuid';

const TOKEN_STORAGE_KEY = 'pushToken';

export type NotificationListener = (notification: UserNotification) => void;

export interface PushGateway {
    /** Asks for permission to notify, and resolves to this installation's token whatever the answer. */
    register: () => Promise<string>;
    /** Reports each notification that is presented while the app is open. Returns the unsubscribe function. */
    onMessage: (listener: NotificationListener) => () => void;
    /** Raises a system notification. */
    present: (notification: UserNotification) => Promise<void>;
    /** Reports each tap on a system notification, including the one that launched the app. */
    onTap: (listener: NotificationListener) => () => void;
    dismissAll: () => Promise<void>;
}

/** Returns a random token per installation. The app does not register with APNs or FCM. */
export async function getInstallationToken(): Promise<string> {
    const storedToken = await AsyncStorage.getItem(TOKEN_STORAGE_KEY);
    if (storedToken) return storedToken;
    const token = createUuid();
    await AsyncStorage.setItem(TOKEN_STORAGE_KEY, token);
    return token;
}
