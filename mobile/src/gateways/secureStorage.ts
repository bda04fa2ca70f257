import * as SecureStore from 'expo-secure-store';

export interface SecureStorageGateway {
    getItem: (key: string) => Promise<string | null>;
    setItem: (key: string, value: string) => Promise<void>;
    removeItem: (key: string) => Promise<void>;
}

// A token refresh can finish after the screen locks, and tokens must not move to another phone in a backup.
const STORE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const deviceSecureStorage: SecureStorageGateway = {
    getItem: (key) => SecureStore.getItemAsync(key, STORE_OPTIONS),
    setItem: (key, value) => SecureStore.setItemAsync(key, value, STORE_OPTIONS),
    removeItem: (key) => SecureStore.deleteItemAsync(key, STORE_OPTIONS)
};
