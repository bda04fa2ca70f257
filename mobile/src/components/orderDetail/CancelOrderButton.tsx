import { formatNumber, orderRoutes, type Order } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOrderMutation } from '../../hooks/orders/useOrderMutation';
import { confirmAction } from '../../stores/dialogStore';
import { getAmountInReview } from '../orders';
import { Button } from '../ui';

export function CancelOrderButton({ order }: { order: Order }): ReactNode {
    const { t } = useTranslation('orders');
    const cancelOrder = useOrderMutation(orderRoutes.cancelOrder, { successMessage: t('cancel.done') });

    async function confirmCancellation(): Promise<void> {
        const sentences: string[] = [t('cancel.message')];
        if (order.pointsUsed > 0) sentences.push(t('cancel.points', { points: formatNumber(order.pointsUsed) }));
        if (order.cashAccepted > 0 || getAmountInReview(order) > 0) sentences.push(t('cancel.transfer'));
        const isConfirmed = await confirmAction({
            title: t('cancel.title', { code: order.code }),
            message: sentences.join(' '),
            confirmLabel: t('cancel.action'),
            cancelLabel: t('cancel.keep'),
            isDestructive: true
        });
        if (isConfirmed) cancelOrder.mutate({ params: { id: order.id }, body: {} });
    }

    return (
        <Button
            label={t('cancel.action')}
            variant="tonal"
            tone="red"
            size="medium"
            isBusy={cancelOrder.isPending}
            onPress={confirmCancellation}
        />
    );
}
