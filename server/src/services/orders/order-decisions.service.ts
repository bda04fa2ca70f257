import {
    calculateGoodsValue,
    type Order,
    type OrderAction,
    type ReviewInput,
    type UnitClosure
} from '@kho-zin/contract';
import type { Context } from '../../context';
import { createId } from '../../db';
import { getParties, type Actor } from '../access';
import type { IdempotencyKey } from '../idempotency';
import { addReview } from '../reviews';
import { authorizeOrderAction, listOrderActions } from './order-actions';
import { changeOrderAsActor } from './order-change.service';
import { applyOrderPoints } from './order-points';
import { requireRemainingUnits, type OrderRecord } from './order-record';
import { applyOrderEvent } from './order-status.service';
import { moveOrderUnits } from './order-stock';
import { addClosedUnits, updateOrder } from './orders.repository';
import { updatePointsPayment } from './proofs.repository';

const CANCELLATION_ACTIONS: OrderAction[] = ['cancel', 'decline', 'return'];
/** Recorded when staff or an admin cancels through the API without `reason`. */
const DEFAULT_CANCELLATION_REASON = 'Không nêu lý do';

export function confirmOrder(context: Context, actor: Actor, orderId: string): Promise<Order> {
    return changeOrderAsActor(context, { actor, orderId }, (context, order) =>
        applyOrderEvent(context, orderId, { ...authorizeOrderAction(actor, order, 'confirm'), type: 'confirmed' })
    );
}

/** Returns the kind of cancellation that is open to `actor`, or else the kind that their party would be refused. */
function getCancellationAction(actor: Actor, order: OrderRecord): OrderAction {
    const parties = getParties(actor, order);
    const allowedAction = listOrderActions(order, parties).find((action) => CANCELLATION_ACTIONS.includes(action));
    return allowedAction ?? (parties.includes('buyer') ? 'cancel' : 'decline');
}

export function cancelOrder(context: Context, actor: Actor, orderId: string, reason?: string): Promise<Order> {
    return changeOrderAsActor(context, { actor, orderId }, async (context, order) => {
        const action = getCancellationAction(actor, order);
        const author = authorizeOrderAction(actor, order, action);
        const note = reason ?? (action === 'cancel' ? undefined : DEFAULT_CANCELLATION_REASON);
        const type = action === 'return' ? 'returned' : 'cancelled';
        await applyOrderEvent(context, orderId, { ...author, type, note });
    });
}

export function closeUnits(
    context: Context,
    actor: Actor,
    orderId: string,
    { items, reason }: UnitClosure,
    idempotencyKey: IdempotencyKey | null = null
): Promise<Order> {
    return changeOrderAsActor(context, { actor, orderId, idempotencyKey }, async (context, order) => {
        const author = authorizeOrderAction(actor, order, 'close_units');
        const lines = requireRemainingUnits(order, items);
        const closedValue = calculateGoodsValue(lines);
        const subtotal = order.subtotal - closedValue;
        if (subtotal === 0) return applyOrderEvent(context, orderId, { ...author, type: 'cancelled', note: reason });

        const closureId = createId();
        const pointsUsed = Math.min(order.pointsUsed, subtotal);
        await addClosedUnits(context.db, orderId, lines);
        await updateOrder(context.db, orderId, { subtotal, pointsUsed });
        await updatePointsPayment(context.db, orderId, pointsUsed);
        await moveOrderUnits(context, 'release', { orderId, actorId: actor.userId, items: lines });
        await applyOrderPoints(context, order, {
            delta: order.pointsUsed - pointsUsed,
            reason: 'short_supply_refund',
            refId: closureId
        });
        return applyOrderEvent(context, orderId, {
            ...author,
            id: closureId,
            type: 'units_closed',
            amount: closedValue,
            note: reason
        });
    });
}

export function rateOrder(context: Context, actor: Actor, orderId: string, review: ReviewInput): Promise<Order> {
    return changeOrderAsActor(context, { actor, orderId }, async (context, order) => {
        authorizeOrderAction(actor, order, 'rate');
        await addReview(context, order, review);
    });
}
