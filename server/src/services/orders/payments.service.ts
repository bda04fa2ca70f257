import {
    isUnconfirmedStatus,
    type CashRecord,
    type Order,
    type PaymentRecord,
    type ProofKind
} from '@kho-zin/contract';
import type { Context } from '../../context';
import { AppError } from '../../errors';
import type { Actor } from '../access';
import type { IdempotencyKey } from '../idempotency';
import { updateBatchRow } from './batches.repository';
import { authorizeBatchAction, authorizeOrderAction } from './order-actions';
import { changeOrderAsActor } from './order-change.service';
import type { NewOrderEvent } from './order-event';
import { isDispatched, requireBatch, type OrderRecord } from './order-record';
import { applyOrderEvent } from './order-status.service';
import { updateOrder } from './orders.repository';
import { insertProof } from './proofs.repository';

/** Books the event's amount as received. A payment that leaves nothing due confirms an unconfirmed order. */
export async function acceptPayment(
    context: Context,
    order: OrderRecord,
    event: NewOrderEvent & { amount: number }
): Promise<void> {
    await updateOrder(context.db, order.id, { cashAccepted: order.cashAccepted + event.amount });
    const { status, due } = await applyOrderEvent(context, order.id, event);
    if (isUnconfirmedStatus(status) && due <= 0) {
        await applyOrderEvent(context, order.id, { type: 'confirmed', party: event.party, actorId: event.actorId });
    }
}

function insertApprovedProof({ db, clock }: Context, orderId: string, kind: ProofKind, amount: number): Promise<void> {
    return insertProof(db, { orderId, kind, amount, status: 'approved', createdAt: clock.now() });
}

function assertExpectedDue({ code, due }: OrderRecord, expectedDue: number | undefined): void {
    if (expectedDue !== undefined && expectedDue !== due) {
        throw new AppError('order_state_conflict', `expectedDue is ${expectedDue}, but order ${code} has due ${due}.`);
    }
}

export function recordTransfer(
    context: Context,
    actor: Actor,
    orderId: string,
    { expectedDue, ...payment }: PaymentRecord,
    idempotencyKey: IdempotencyKey | null = null
): Promise<Order> {
    return changeOrderAsActor(context, { actor, orderId, idempotencyKey }, async (context, order) => {
        const author = authorizeOrderAction(actor, order, 'record_transfer');
        assertExpectedDue(order, expectedDue);
        await insertApprovedProof(context, orderId, 'transfer', payment.amount);
        await acceptPayment(context, order, { ...author, ...payment, type: 'transfer_recorded' });
    });
}

export function recordCash(
    context: Context,
    actor: Actor,
    orderId: string,
    { batchId, expectedDue, ...payment }: CashRecord,
    idempotencyKey: IdempotencyKey | null = null
): Promise<Order> {
    return changeOrderAsActor(context, { actor, orderId, idempotencyKey }, async (context, order) => {
        const batch = batchId ? requireBatch(order, batchId) : undefined;
        const author = batch
            ? authorizeBatchAction(actor, order, batch, 'record_cash')
            : authorizeOrderAction(actor, order, 'record_cash');
        assertExpectedDue(order, expectedDue);
        for (const { id } of batch ? [batch] : order.batches.filter(isDispatched)) {
            await updateBatchRow(context.db, id, { isCodCollected: true });
        }
        await insertApprovedProof(context, orderId, 'cash', payment.amount);
        await acceptPayment(context, order, {
            ...author,
            ...payment,
            type: 'cash_recorded',
            batchNumber: batch?.number
        });
    });
}

export function recordRefund(
    context: Context,
    actor: Actor,
    orderId: string,
    { expectedDue, ...refund }: PaymentRecord,
    idempotencyKey: IdempotencyKey | null = null
): Promise<Order> {
    return changeOrderAsActor(context, { actor, orderId, idempotencyKey }, async (context, order) => {
        const author = authorizeOrderAction(actor, order, 'pay_refund');
        assertExpectedDue(order, expectedDue);
        const { refundOwed } = order;
        if (refund.amount > refundOwed) {
            throw new AppError('refund_exceeds_owed', `amount ${refund.amount} exceeds the ${refundOwed} owed.`, {
                refundOwed
            });
        }
        await updateOrder(context.db, orderId, { cashRefunded: order.cashRefunded + refund.amount });
        await applyOrderEvent(context, orderId, { ...author, ...refund, type: 'refund_paid' });
    });
}
