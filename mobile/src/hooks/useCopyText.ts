import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { showToast } from '../stores/toastStore';

/** Returns a function that writes text to the clipboard and confirms it with a toast. */
export function useCopyText(): (text: string) => Promise<void> {
    const { t } = useTranslation('ui');
    return async (text) => {
        if (await setStringAsync(text)) showToast({ message: t('copy.done'), tone: 'success' });
    };
}
