import type { Language } from '@kho-zin/contract';
import { usePreferencesStore } from '../stores/preferencesStore';

/** Returns the app's language, which indexes the contract's `LocalizedText` labels. */
export function useLanguage(): Language {
    return usePreferencesStore((state) => state.language);
}
