import { create, type StateCreator, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { openAccountStorage, type KeyValueStorage } from './accountStorage';

interface AccountStoreControls {
    load: () => Promise<void> | void;
    save: () => void;
    reset: () => void;
}

const accountStores: AccountStoreControls[] = [];

const currentAccountStorage: KeyValueStorage = {
    getItem: (key) => openAccountStorage().getItem(key),
    setItem: (key, value) => openAccountStorage().setItem(key, value),
    removeItem: (key) => openAccountStorage().removeItem(key)
};

/**
 * Creates a persisted zustand store that belongs to the current account. Sign-out wipes it in memory and on disk;
 * a guest's state carries over into the account at sign-in. `name` must be unique and the state JSON-serializable.
 */
export function createAccountStore<State extends object>(
    name: string,
    initializer: StateCreator<State, [['zustand/persist', unknown]]>
): UseBoundStore<StoreApi<State>> {
    const store = create<State>()(
        persist(initializer, { name, storage: createJSONStorage(() => currentAccountStorage) })
    );
    accountStores.push({
        load: store.persist.rehydrate,
        // The persist middleware writes on every `setState`.
        save: () => store.setState({}),
        reset: () => store.setState(store.getInitialState(), true)
    });
    return store;
}

export async function loadAccountStores(): Promise<void> {
    await Promise.all(accountStores.map((store) => store.load()));
}

export function saveAccountStores(): void {
    for (const store of accountStores) store.save();
}

export function resetAccountStores(): void {
    for (const store of accountStores) store.reset();
}
