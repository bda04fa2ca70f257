import type { Context } from '../../context';
import { applyPointsChange, type PointsChange } from '../points';
import type { OrderRecord } from './order-record';

/** Writes a ledger entry for the order's buyer. An erased buyer has no balance to change. */
export async function applyOrderPoints(
    context: Context,
    order: Pick<OrderRecord, 'id' | 'code' | 'buyerId'>,
    change: Pick<PointsChange, 'delta' | 'reason' | 'refId'>
): Promise<void> {
    if (!order.buyerId || change.delta === 0) return;
    await applyPointsChange(context, { userId: order.buyerId, orderId: order.id, note: order.code, ...change });
}
