import type { Language } from '@kho-zin/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

type ThemePreference = 'system' | 'light' | 'dark';

interface PreferencesState {
    language: Language;
    theme: ThemePreference;
    setLanguage: (language: Language) => void;
    setTheme: (theme: ThemePreference) => void;
}

/** Settings of this device. They survive sign-out. */
export const usePreferencesStore = create<PreferencesState>()(
    persist(
        (set) => ({
            language: 'vi',
            theme: 'system',
            setLanguage: (language) => set({ language }),
            setTheme: (theme) => set({ theme })
        }),
        { name: 'preferences', storage: createJSONStorage(() => AsyncStorage) }
    )
);
