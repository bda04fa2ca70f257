import { PAYMENT_REMINDER_LEAD_HOURS } from '@kho-zin/contract';
import { addHours } from 'date-fns/addHours';
import type { Context } from '../../context';
import { changeOrder } from './order-change.service';
import { SYSTEM_AUTHOR } from './order-event';
import type { OrderRecord } from './order-record';
import { applyOrderEvent } from './order-status.service';
import { findExpiringOrderIds, updateOrder } from './orders.repository';

/** Checks the deadline again under the lock, since a proof or a cancellation may have come first. */
async function expireOrRemind(context: Context, order: OrderRecord): Promise<void> {
    if (!order.paymentDeadline) return;
    const deadline = new Date(order.paymentDeadline);
    const now = context.clock.now();
    if (deadline <= now) {
        await applyOrderEvent(context, order.id, { ...SYSTEM_AUTHOR, type: 'expired' });
    } else if (deadline <= addHours(now, PAYMENT_REMINDER_LEAD_HOURS)) {
        await updateOrder(context.db, order.id, { isReminderSent: true });
        await applyOrderEvent(context, order.id, { ...SYSTEM_AUTHOR, type: 'payment_reminded' });
    }
}

/**
 * Cancels the unpaid orders that are past their deadline and sends a reminder for those near it.
 * Each order has its own transaction, so a failure is reported only after the others are processed.
 */
export async function expireUnpaidOrders(context: Context): Promise<number> {
    const now = context.clock.now();
    const orderIds = await findExpiringOrderIds(context.db, now, addHours(now, PAYMENT_REMINDER_LEAD_HOURS));
    let failureCount = 0;
    for (const orderId of orderIds) {
        try {
            await changeOrder(context, orderId, expireOrRemind);
        } catch (error) {
            context.logger.error({ error, orderId }, 'Order expiry failed');
            failureCount++;
        }
    }
    if (failureCount > 0)
        throw new Error(`${failureCount} of ${orderIds.length} orders failed; the log has their ids.`);
    return orderIds.length;
}
