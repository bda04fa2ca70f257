import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

export interface SecureStorageGateway {
    getItem: (key: string) => Promise<string | null>;
    setItem: (key: string, value: string) => Promise<void>;
    removeItem: (key: string) => Promise<void>;
}

// A token refresh can finish after the screen locks, and tokens must not move to another phone in a backup.
const STORE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

// The iOS keychain survives an uninstall and AsyncStorage does not, so this key marks a value as this installation's.
function getMarkerKey(key: string): string {
    return `secureStorage:${key}`;
}

export const deviceSecureStorage: SecureStorageGateway = {
    async getItem(key) {
        if (await AsyncStorage.getItem(getMarkerKey(key))) return SecureStore.getItemAsync(key, STORE_OPTIONS);
        await SecureStore.deleteItemAsync(key, STORE_OPTIONS);
        return null;
    },
    async setItem(key, value) {
        await SecureStore.setItemAsync(key, value, STORE_OPTIONS);
        await AsyncStorage.setItem(getMarkerKey(key), 'true');
    },
    removeItem: (key) => SecureStore.deleteItemAsync(key, STORE_OPTIONS)
};
