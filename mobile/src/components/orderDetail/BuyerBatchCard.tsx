import { orderRoutes, type Batch, type Order } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOrderMutation } from '../../hooks/orders/useOrderMutation';
import { confirmAction } from '../../stores/dialogStore';
import { BatchCard } from '../orders';
import { CardAction } from '../ui';

export function BuyerBatchCard({ order, batch }: { order: Order; batch: Batch }): ReactNode {
    const { t } = useTranslation('orders');
    const deliverBatch = useOrderMutation(orderRoutes.deliverBatch, { successMessage: t('receipt.done') });
    const { id, number } = batch;

    async function confirmReceipt(): Promise<void> {
        const isConfirmed = await confirmAction({
            title: t('receipt.title', { number }),
            message: t('receipt.message'),
            confirmLabel: t('receipt.confirm'),
            cancelLabel: t('receipt.notYet')
        });
        if (isConfirmed) deliverBatch.mutate({ params: { id } });
    }

    const footer = batch.actions.includes('deliver') && (
        <CardAction
            label={t('receipt.action', { number })}
            tone="green"
            isBusy={deliverBatch.isPending}
            onPress={confirmReceipt}
        />
    );
    return <BatchCard order={order} batch={batch} footer={footer} />;
}
