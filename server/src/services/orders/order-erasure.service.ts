import { isUnconfirmedStatus } from '@kho-zin/contract';
import type { Context } from '../../context';
import { lockStockRows } from '../stock';
import { changeOrder } from './order-change.service';
import { SYSTEM_AUTHOR } from './order-event';
import { redactOrderIfClosed } from './order-redaction';
import { applyOrderEvent } from './order-status.service';
import { findUnconfirmedProductIds, lockBuyerOrders } from './orders.repository';

/**
 * Cancels the buyer's unconfirmed orders and redacts the closed ones; the others are redacted when they close.
 * Call it in the transaction that deletes the user, before the deletion.
 */
export async function releaseBuyerOrders(context: Context, buyerId: string): Promise<void> {
    const orderIds = await lockBuyerOrders(context.db, buyerId);
    // All at once, because locking order by order would not follow product id order.
    await lockStockRows(context.db, { productIds: await findUnconfirmedProductIds(context.db, buyerId) });
    for (const orderId of orderIds) {
        await changeOrder(context, orderId, async (context, order) => {
            const currentOrder = isUnconfirmedStatus(order.status)
                ? await applyOrderEvent(context, orderId, { ...SYSTEM_AUTHOR, type: 'cancelled' })
                : order;
            await redactOrderIfClosed(context, currentOrder);
        });
    }
}
