import type { Batch, BatchAction, BatchInput, BatchTracking, Order } from '@kho-zin/contract';
import type { Context } from '../../context';
import { createId } from '../../db';
import { AppError } from '../../errors';
import type { Actor } from '../access';
import { runIdempotently, type IdempotencyKey } from '../idempotency';
import { issueBatchInvoice } from '../invoices';
import {
    getBatchOrderId,
    insertBatchRow,
    recountLineQuantities,
    replaceBatchItems,
    updateBatchRow
} from './batches.repository';
import { authorizeBatchAction, authorizeOrderAction } from './order-actions';
import { changeOrder, changeOrderAsActor } from './order-change.service';
import type { NewOrderEvent } from './order-event';
import { getBatchLines, requireBatch, requireRemainingUnits, type BatchRecord, type OrderRecord } from './order-record';
import { applyOrderEvent, discardBatch } from './order-status.service';
import { moveOrderUnits } from './order-stock';
import { getOrder } from './order-view.service';

/** Writes a change to the batch and returns the event that describes it. */
type BatchChange = (
    context: Context,
    batch: BatchRecord,
    order: OrderRecord
) => Promise<Pick<NewOrderEvent, 'type' | 'note'>>;

/** Runs `change` under the lock of the batch's order, provided that `actor` may take `action` now. */
export async function changeBatch(
    context: Context,
    { actor, batchId, action }: { actor: Actor; batchId: string; action: BatchAction },
    change: BatchChange
): Promise<Order> {
    const orderId = await getBatchOrderId(context.db, batchId);
    return changeOrderAsActor(context, { actor, orderId }, async (context, order) => {
        const batch = requireBatch(order, batchId);
        const author = authorizeBatchAction(actor, order, batch, action);
        const event = await change(context, batch, order);
        await recountLineQuantities(context.db, orderId);
        await applyOrderEvent(context, orderId, { ...author, ...event, batchNumber: batch.number });
    });
}

export async function createBatch(
    context: Context,
    actor: Actor,
    orderId: string,
    { items, carrier, trackingNo }: BatchInput,
    idempotencyKey: IdempotencyKey | null = null
): Promise<Batch> {
    const batchId = await runIdempotently(context, idempotencyKey, async (context) => {
        const id = createId();
        await changeOrder(context, orderId, async (context, order) => {
            const author = authorizeOrderAction(actor, order, 'create_batch');
            const lines = requireRemainingUnits(order, items);
            const batchNumber = (order.batches.at(-1)?.number ?? 0) + 1;
            await insertBatchRow(context.db, {
                id,
                orderId,
                number: batchNumber,
                status: 'preparing',
                carrier: carrier || null,
                trackingNo: trackingNo || null,
                createdAt: context.clock.now()
            });
            await replaceBatchItems(context.db, { id, orderId }, lines);
            await recountLineQuantities(context.db, orderId);
            await applyOrderEvent(context, orderId, { ...author, type: 'batch_created', batchNumber });
        });
        return id;
    });
    return requireBatch(await getOrder(context, actor, orderId), batchId);
}

export async function updateBatch(
    context: Context,
    actor: Actor,
    batchId: string,
    { items, carrier, trackingNo }: BatchInput
): Promise<Batch> {
    const order = await changeBatch(context, { actor, batchId, action: 'edit' }, async ({ db }, batch, order) => {
        await replaceBatchItems(db, batch, requireRemainingUnits(order, items, batch));
        await updateBatchRow(db, batchId, { carrier: carrier || null, trackingNo: trackingNo || null });
        return { type: 'batch_updated' };
    });
    return requireBatch(order, batchId);
}

export async function deleteBatch(context: Context, actor: Actor, batchId: string): Promise<void> {
    await changeBatch(context, { actor, batchId, action: 'delete' }, async (context, batch) => {
        await discardBatch(context, batch);
        return { type: 'batch_deleted' };
    });
}

export async function shipBatch(
    context: Context,
    actor: Actor,
    batchId: string,
    tracking: BatchTracking
): Promise<Batch> {
    const order = await changeBatch(context, { actor, batchId, action: 'ship' }, async (context, batch) => {
        const carrier = tracking.carrier || batch.carrier;
        const trackingNo = tracking.trackingNo || batch.trackingNo;
        if (!carrier || !trackingNo) {
            throw new AppError('tracking_required', 'carrier and trackingNo are required to ship a batch.');
        }
        await updateBatchRow(context.db, batchId, {
            status: 'shipped',
            carrier,
            trackingNo,
            shippedAt: context.clock.now()
        });
        await moveOrderUnits(context, 'ship', { ...batch, actorId: actor.userId });
        return { type: 'batch_shipped' };
    });
    return requireBatch(order, batchId);
}

export async function deliverBatch(context: Context, actor: Actor, batchId: string): Promise<Batch> {
    const order = await changeBatch(context, { actor, batchId, action: 'deliver' }, async (context, batch, order) => {
        await updateBatchRow(context.db, batchId, { status: 'delivered', deliveredAt: context.clock.now() });
        await issueBatchInvoice(context, order, { number: batch.number, lines: getBatchLines(order, batch) });
        return { type: 'batch_delivered' };
    });
    return requireBatch(order, batchId);
}

export async function returnBatch(context: Context, actor: Actor, batchId: string, reason?: string): Promise<Batch> {
    const order = await changeBatch(context, { actor, batchId, action: 'return' }, async (context, batch) => {
        await updateBatchRow(context.db, batchId, { status: 'returned' });
        await moveOrderUnits(context, 'returnBatch', { ...batch, actorId: actor.userId });
        return { type: 'batch_returned', note: reason };
    });
    return requireBatch(order, batchId);
}
