import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { usePreferencesStore } from '../stores/preferencesStore';
import { en } from './en';
import { vi } from './vi';

declare module 'i18next' {
    interface CustomTypeOptions {
        defaultNS: 'common';
        resources: typeof vi;
    }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
    resources: { vi, en },
    lng: usePreferencesStore.getState().language,
    defaultNS: 'common',
    initAsync: false,
    // React Native renders interpolated values as text, so HTML escaping would corrupt them.
    interpolation: { escapeValue: false }
});

usePreferencesStore.subscribe(({ language }) => {
    if (language !== i18n.language) void i18n.changeLanguage(language);
});
