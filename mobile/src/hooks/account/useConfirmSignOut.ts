import { useTranslation } from 'react-i18next';
import { confirmAction } from '../../stores/dialogStore';
import { useSignOut } from '../useSignOut';

/** Returns a function that signs out after asking, because signing out empties the cart. */
export function useConfirmSignOut(): () => Promise<void> {
    const { t } = useTranslation('account');
    const signOut = useSignOut();
    return async () => {
        const isConfirmed = await confirmAction({
            title: t('signOut.title'),
            message: t('signOut.message'),
            confirmLabel: t('signOut.action'),
            isDestructive: true
        });
        if (isConfirmed) await signOut();
    };
}
