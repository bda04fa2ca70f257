import { formatMoney, ORDER_REASON_PRESETS, orderRoutes, type Order } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOrderMutation } from '../../hooks/orders/useOrderMutation';
import { useLanguage } from '../../hooks/useLanguage';
import { ReasonSheet } from '../form';

/** Open while mounted. */
export function DeclineSheet({ order, onClose }: { order: Order; onClose: () => void }): ReactNode {
    const { t } = useTranslation('dealer');
    const language = useLanguage();
    const cancelOrder = useOrderMutation(orderRoutes.cancelOrder, {
        successMessage: t('decline.done'),
        silentErrors: 'all'
    });
    const paidAmount = order.cashAccepted - order.cashRefunded;
    return (
        <ReasonSheet
            isOpen
            onClose={onClose}
            title={t('decline.title', { code: order.code })}
            subtitle={paidAmount > 0 ? t('decline.refundHint', { amount: formatMoney(paidAmount) }) : t('decline.hint')}
            submitLabel={t('decline.submit')}
            presets={ORDER_REASON_PRESETS.decline.map((preset) => preset[language])}
            onSubmit={(reason) => cancelOrder.mutateAsync({ params: { id: order.id }, body: { reason } })}
        />
    );
}
