import {
    formatDateTime,
    formatMoney,
    formatNumber,
    formatOrderEventTitle,
    sumAmounts,
    type BatchStatus,
    type Language,
    type Order,
    type OrderEvent
} from '@kho-zin/contract';
import type { TFunction } from 'i18next';

/** No-break spaces keep the quantity on the line of the name's last word. */
export function formatPartQuantity({ name, qty }: { name: string; qty: number }): string {
    return `${name}\u00a0×\u00a0${formatNumber(qty)}`;
}

/** Returns the event that cancelled `order`; later events, such as a refund, have the same status. */
export function findCancellation(order: Order): OrderEvent | undefined {
    return order.timeline.find((event) => event.status === 'cancelled');
}

/** Returns the sum that the buyer stated on the photos that await review. */
export function getAmountInReview(order: Order): number {
    return sumAmounts(order.proofs.filter((proof) => proof.status === 'submitted').map((proof) => proof.amount));
}

function describeShipping(order: Order, t: TFunction<'orders'>): string {
    const listBatchNumbers = (status: BatchStatus): string =>
        order.batches.flatMap((batch) => (batch.status === status ? batch.number : [])).join(', ');
    const shipped = listBatchNumbers('shipped');
    const delivered = listBatchNumbers('delivered');
    if (!delivered) return t('status.shipping', { shipped });
    return shipped ? t('status.partlyDelivered', { shipped, delivered }) : t('status.awaitingNextBatch', { delivered });
}

/** Returns one sentence on the state of `order`, addressed to its buyer. */
export function describeOrderStatus(order: Order, t: TFunction<'orders'>, language: Language): string {
    switch (order.status) {
        case 'pending_payment':
            return t(order.cashAccepted > 0 ? 'status.partlyPaid' : 'status.pending_payment');
        case 'awaiting_confirmation':
            return t(getAmountInReview(order) > 0 ? 'status.proofInReview' : 'status.awaiting_confirmation');
        case 'confirmed':
            return t('status.confirmed');
        case 'shipping':
            return describeShipping(order, t);
        case 'delivered':
            return order.deliveredAt ? t('status.delivered', { time: formatDateTime(order.deliveredAt) }) : '';
        case 'cancelled': {
            const event = findCancellation(order);
            if (!event) return '';
            if (event.note) return t('reason', { reason: event.note });
            return event.type === 'cancelled'
                ? formatDateTime(event.createdAt)
                : formatOrderEventTitle(event, language);
        }
    }
}

export function summarizePayment(order: Order, t: TFunction<'orders'>): string {
    const amountInReview = getAmountInReview(order);
    if (order.refundOwed > 0) return t('paymentSummary.refundOwed', { amount: formatMoney(order.refundOwed) });
    if (amountInReview > 0) return t('paymentSummary.inReview', { amount: formatMoney(amountInReview) });
    if (order.status === 'cancelled') {
        return order.cashRefunded > 0 ? t('paymentSummary.refunded', { amount: formatMoney(order.cashRefunded) }) : '';
    }
    if (order.due > 0) return t(`paymentSummary.${order.payMethod}`, { amount: formatMoney(order.due) });
    if (order.total === 0) return t('paymentSummary.paidWithPoints');
    return t('paymentSummary.paid', { amount: formatMoney(order.total) });
}
