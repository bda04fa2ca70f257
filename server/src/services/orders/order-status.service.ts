import {
    isFulfillmentStatus,
    isLegalOrderTransition,
    isUnconfirmedStatus,
    type OrderEventType,
    type OrderStatus
} from '@kho-zin/contract';
import type { Context } from '../../context';
import { AppError } from '../../errors';
import { recordAudit } from '../audit';
import { deleteDocument } from '../documents';
import { cancelOrderInvoices } from '../invoices';
import { withdrawOrderReview } from '../reviews';
import { refreshSpend } from '../tiers';
import { issueVouchers, voidOrderVouchers } from '../vouchers';
import { deleteBatchRow, recountLineQuantities, updateBatchRow } from './batches.repository';
import { getOrderRecord } from './order-detail.repository';
import { SYSTEM_AUTHOR, type NewOrderEvent } from './order-event';
import { notifyOrderEvent } from './order-notifications';
import { applyOrderPoints } from './order-points';
import { hasWaitingProof, isDispatched, type BatchRecord, type OrderRecord } from './order-record';
import { moveOrderUnits } from './order-stock';
import { insertOrderEvent, updateOrder } from './orders.repository';

/** The events that are a decision on the status. After any other event the status follows from the order's data. */
const DECIDED_STATUSES: Partial<Record<OrderEventType, OrderStatus>> = {
    confirmed: 'confirmed',
    cancelled: 'cancelled',
    expired: 'cancelled',
    rejection_limit_reached: 'cancelled',
    returned: 'cancelled'
};

function deriveStatus(order: OrderRecord): OrderStatus {
    if (isUnconfirmedStatus(order.status)) {
        const needsPayment = order.payMethod === 'vietqr' && order.due > 0 && !hasWaitingProof(order);
        return needsPayment ? 'pending_payment' : 'awaiting_confirmation';
    }
    if (!isFulfillmentStatus(order.status)) return order.status;
    if (!order.batches.some(isDispatched)) return 'confirmed';
    return order.items.every((line) => line.deliveredQty + line.closedQty === line.qty) ? 'delivered' : 'shipping';
}

/** Deletes a batch with its handover record. The caller recounts the line quantities. */
export async function discardBatch(context: Context, batch: BatchRecord): Promise<void> {
    await deleteBatchRow(context.db, batch.id);
    if (batch.handoverId) await deleteDocument(context, batch.handoverId);
}

async function applyCancellation(context: Context, order: OrderRecord, actorId: string | null): Promise<void> {
    const isReturn = order.status === 'delivered';
    for (const batch of order.batches) {
        if (batch.status === 'preparing') await discardBatch(context, batch);
        if (batch.status === 'delivered') await updateBatchRow(context.db, batch.id, { status: 'returned' });
    }
    await recountLineQuantities(context.db, order.id);
    const items = order.items.map(({ productId, qty, closedQty }) => ({ productId, qty: qty - closedQty }));
    await moveOrderUnits(context, isReturn ? 'returnOrder' : 'release', { orderId: order.id, actorId, items });
    if (isReturn) {
        await voidOrderVouchers(context, order);
        await withdrawOrderReview(context, order.id);
        await cancelOrderInvoices(context.db, order.id);
    }
    await applyOrderPoints(context, order, { delta: order.pointsUsed, reason: 'cancel_refund', refId: order.id });
}

async function applyDelivery(context: Context, order: OrderRecord): Promise<void> {
    await updateOrder(context.db, order.id, { deliveredAt: context.clock.now() });
    const voucherLines = order.items.filter((line) => line.isVoucherEligible && line.deliveredQty > 0);
    await issueVouchers(
        context,
        order,
        voucherLines.map((line) => line.productId)
    );
}

/** The only writer of an order's status. Restocking, refunds and vouchers follow from the move, whoever caused it. */
async function transitionOrder(
    context: Context,
    order: OrderRecord,
    status: OrderStatus,
    actorId: string | null
): Promise<OrderRecord> {
    if (!isLegalOrderTransition(order.status, status)) {
        throw new AppError(
            'order_state_conflict',
            `Order ${order.code} cannot move from ${order.status} to ${status}.`
        );
    }
    await updateOrder(context.db, order.id, { status });
    if (status === 'cancelled') await applyCancellation(context, order, actorId);
    if (status === 'delivered') await applyDelivery(context, order);
    const changesSpend = status === 'delivered' || order.status === 'delivered';
    if (changesSpend && order.buyerId) await refreshSpend(context, [order.buyerId]);
    return getOrderRecord(context.db, order.id);
}

async function logOrderEvent(context: Context, order: OrderRecord, event: NewOrderEvent): Promise<void> {
    await insertOrderEvent(context.db, {
        ...event,
        note: event.note || null,
        orderId: order.id,
        status: order.status,
        createdAt: context.clock.now()
    });
    await notifyOrderEvent(context, order, event);
}

/**
 * Completes a change that the caller has written under the order's lock: moves the status if `event` calls for it,
 * adds the event to the history and sends its notifications. Returns the order as it now is.
 */
export async function applyOrderEvent(context: Context, orderId: string, event: NewOrderEvent): Promise<OrderRecord> {
    const before = await getOrderRecord(context.db, orderId);
    const status = DECIDED_STATUSES[event.type] ?? deriveStatus(before);
    const hasMoved = status !== before.status;
    const order = hasMoved ? await transitionOrder(context, before, status, event.actorId) : before;

    await logOrderEvent(context, order, event);
    if (hasMoved && status === 'delivered')
        await logOrderEvent(context, order, { ...SYSTEM_AUTHOR, type: 'delivered' });
    if (event.party === 'admin') {
        // The typed reason stays in the order's history, which the buyer's erasure clears.
        await recordAudit(context, {
            actorId: event.actorId,
            action: `order.${event.type}`,
            entityId: orderId,
            entityLabel: order.code,
            before: { status: before.status },
            after: { status, amount: event.amount }
        });
    }
    return order;
}
