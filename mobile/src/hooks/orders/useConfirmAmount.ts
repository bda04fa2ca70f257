import { describeAmountMismatch, formatMoney } from '@kho-zin/contract';
import { useTranslation } from 'react-i18next';
import { confirmAction } from '../../stores/dialogStore';
import { useLanguage } from '../useLanguage';

/** Returns a function that asks before an amount other than `expectedAmount` is booked, since booking is final. */
export function useConfirmAmount(): (amount: number, expectedAmount: number) => Promise<boolean> {
    const { t } = useTranslation('dealer');
    const language = useLanguage();
    return async (amount, expectedAmount) => {
        const message = describeAmountMismatch(amount, expectedAmount, language);
        if (message === null) return true;
        return confirmAction({
            title: t('mismatch.title', { amount: formatMoney(amount) }),
            message,
            confirmLabel: t('mismatch.confirm'),
            cancelLabel: t('mismatch.cancel')
        });
    };
}
