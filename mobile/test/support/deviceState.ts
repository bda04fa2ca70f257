import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { resetAccountStores } from '../../src/stores/createAccountStore';
import { useDialogStore } from '../../src/stores/dialogStore';
import { usePreferencesStore } from '../../src/stores/preferencesStore';
import { useSessionStore } from '../../src/stores/sessionStore';
import { hideToast } from '../../src/stores/toastStore';

/** Returns every key and value in AsyncStorage. */
export async function readDisk() {
    return (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())) as [string, string][];
}

/** Discards all module-level state, as killing the app does, and leaves exactly `diskEntries` in AsyncStorage. */
export async function resetProcessState(diskEntries: [string, string][] = []) {
    useSessionStore.setState(useSessionStore.getInitialState());
    usePreferencesStore.setState(usePreferencesStore.getInitialState());
    useDialogStore.setState(useDialogStore.getInitialState());
    resetAccountStores();
    hideToast();
    onlineManager.setOnline(true);
    await AsyncStorage.clear();
    await AsyncStorage.multiSet(diskEntries);
}
