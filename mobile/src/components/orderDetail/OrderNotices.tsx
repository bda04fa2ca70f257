import { formatMoney, type Order } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../ui';

/** What the buyer must know about the order's money: a refund owed, or why the last photo was rejected. */
export function OrderNotices({ order }: { order: Order }): ReactNode {
    const { t } = useTranslation('orders');
    const reason = order.proofs.at(-1)?.rejectionReason;
    if (order.refundOwed > 0) {
        const title = t('detail.refundTitle', { amount: formatMoney(order.refundOwed) });
        return <Notice tone="amber" icon="cash-outline" title={title} message={t('detail.refundMessage')} />;
    }
    if (reason && order.status === 'pending_payment') {
        return <Notice tone="red" title={t('detail.rejectedTitle')} message={t('reason', { reason })} />;
    }
    return null;
}
