import { useTranslation } from 'react-i18next';
import { removeCartLines } from '../../stores/cartStore';
import { showToast } from '../../stores/toastStore';

/** Returns a function that removes lines and offers to undo it. */
export function useRemoveFromCart(): (skus: string[]) => void {
    const { t } = useTranslation('orders');
    return (skus) => {
        const restoreLines = removeCartLines(skus);
        showToast({
            message: t('cart.removed', { count: skus.length }),
            action: { label: t('cart.undo'), onPress: restoreLines }
        });
    };
}
