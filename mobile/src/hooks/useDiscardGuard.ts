import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { confirmAction } from '../stores/dialogStore';

/** Returns a function that asks whether unsaved input may be discarded. */
export function useConfirmDiscard(): () => Promise<boolean> {
    const { t } = useTranslation('ui');
    return () =>
        confirmAction({
            title: t('discard.title'),
            message: t('discard.message'),
            confirmLabel: t('discard.confirm'),
            cancelLabel: t('discard.cancel'),
            isDestructive: true
        });
}

/** Asks before the back button or gesture removes the screen while `isDirty` is true. */
export function useDiscardGuard(isDirty: boolean): void {
    const navigation = useNavigation();
    const confirmDiscard = useConfirmDiscard();
    usePreventRemove(isDirty, async ({ data }) => {
        if (await confirmDiscard()) navigation.dispatch(data.action);
    });
}
