import {
    formatDateTime,
    formatOrderEventTitle,
    ORDER_STATUS_LABELS,
    type Language,
    type Order,
    type OrderEvent,
    type OrderStatus
} from '@kho-zin/contract';
import type { TFunction } from 'i18next';
import type { TimelineStep } from '../ui';
import { findCancellation } from './orderText';
import { ORDER_STATUS_ICONS } from './statusIcons';

/** Returns the main steps of `order`: those that it has passed, the current one and those still to come. */
export function buildMilestones(order: Order, t: TFunction<'orders'>, language: Language): TimelineStep[] {
    const lastShipment = order.timeline.filter((event) => event.type === 'batch_shipped').at(-1);
    const confirmation = order.timeline.find((event) => event.status === 'confirmed');
    const cancellation = findCancellation(order);

    function buildPastStep(event: Pick<OrderEvent, 'type' | 'createdAt'>): TimelineStep {
        return {
            title: formatOrderEventTitle(event, language),
            caption: formatDateTime(event.createdAt),
            state: 'done'
        };
    }

    function buildStatusStep(status: OrderStatus, overrides: Partial<TimelineStep> = {}): TimelineStep {
        const state = status === order.status ? 'current' : 'upcoming';
        return { title: ORDER_STATUS_LABELS[status][language], icon: ORDER_STATUS_ICONS[status], state, ...overrides };
    }

    const steps = [buildPastStep({ type: 'placed', createdAt: order.createdAt })];
    if (confirmation) steps.push(buildPastStep({ ...confirmation, type: 'confirmed' }));
    if (order.deliveredAt) {
        if (lastShipment) steps.push(buildPastStep(lastShipment));
        steps.push(buildPastStep({ type: 'delivered', createdAt: order.deliveredAt }));
    }
    if (cancellation) return [...steps, { ...buildPastStep(cancellation), state: 'failed' }];
    if (order.status === 'delivered') return steps;

    if (order.status === 'pending_payment') {
        const { paymentDeadline } = order;
        const caption = paymentDeadline
            ? t('timeline.payBefore', { time: formatDateTime(paymentDeadline) })
            : undefined;
        steps.push(buildStatusStep('pending_payment', { caption }));
        steps.push(buildStatusStep('awaiting_confirmation', { title: t('timeline.confirmation') }));
    }
    if (order.status === 'awaiting_confirmation') steps.push(buildStatusStep('awaiting_confirmation'));
    if (order.status === 'confirmed') steps.push(buildStatusStep('confirmed', { title: t('timeline.preparing') }));

    const shippingCaption =
        order.status === 'shipping' && lastShipment?.batchNumber
            ? t('timeline.shippedAt', {
                  number: lastShipment.batchNumber,
                  time: formatDateTime(lastShipment.createdAt)
              })
            : undefined;
    return [
        ...steps,
        buildStatusStep('shipping', { caption: shippingCaption }),
        buildStatusStep('delivered', { caption: t('timeline.whenReceived') })
    ];
}
