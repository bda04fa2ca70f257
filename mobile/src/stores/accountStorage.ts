import AsyncStorage from '@react-native-async-storage/async-storage';
import { useSessionStore } from './sessionStore';

const ACCOUNT_KEY_PREFIX = 'account:';

export interface KeyValueStorage {
    getItem: (key: string) => Promise<string | null>;
    setItem: (key: string, value: string) => Promise<void>;
    removeItem: (key: string) => Promise<void>;
}

function getCurrentPrefix(): string {
    return `${ACCOUNT_KEY_PREFIX}${useSessionStore.getState().userId ?? 'guest'}:`;
}

/** Returns storage bound to the current account. It ignores writes that arrive after the account has changed. */
export function openAccountStorage(): KeyValueStorage {
    const prefix = getCurrentPrefix();
    return {
        getItem: (key) => AsyncStorage.getItem(prefix + key),
        async setItem(key, value) {
            if (prefix === getCurrentPrefix()) await AsyncStorage.setItem(prefix + key, value);
        },
        removeItem: (key) => AsyncStorage.removeItem(prefix + key)
    };
}

export async function deleteOtherAccountsStorage(): Promise<void> {
    const keys = await AsyncStorage.getAllKeys();
    const staleKeys = keys.filter((key) => key.startsWith(ACCOUNT_KEY_PREFIX) && !key.startsWith(getCurrentPrefix()));
    if (staleKeys.length > 0) await AsyncStorage.multiRemove(staleKeys);
}
