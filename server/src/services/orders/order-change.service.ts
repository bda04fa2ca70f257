import {
    calculateCodAmounts,
    calculateGoodsValue,
    isFulfillmentStatus,
    sumAmounts,
    type Order,
    type StoreNextAction
} from '@kho-zin/contract';
import { runInTransaction, type Context } from '../../context';
import { assertCanReadOrder, type Actor } from '../access';
import { runIdempotently, type IdempotencyKey } from '../idempotency';
import { updateBatchRow } from './batches.repository';
import { getOrderRecord } from './order-detail.repository';
import { publishOrderChange } from './order-notifications';
import { getBatchLines, hasRemainingUnits, hasWaitingProof, isDispatched, type OrderRecord } from './order-record';
import { redactOrderIfClosed } from './order-redaction';
import { getOrder } from './order-view.service';
import { lockOrderRow, updateOrder } from './orders.repository';

type OrderChange = (context: Context, order: OrderRecord) => Promise<unknown>;

/** Spreads what is due over the uncollected batches, and returns the amount that is out for collection. */
async function updateCodAmounts(context: Context, order: OrderRecord): Promise<number> {
    const dispatchedBatches = order.batches.filter((batch) => isDispatched(batch) && !batch.isCodCollected);
    const batches = [...dispatchedBatches, ...order.batches.filter((batch) => batch.status === 'preparing')];
    const amounts = calculateCodAmounts(
        order,
        batches.map((batch) => ({
            goodsValue: calculateGoodsValue(getBatchLines(order, batch)),
            shippedAmount: isDispatched(batch) ? batch.codAmount : null
        }))
    );
    for (const [index, batch] of batches.entries()) {
        const codAmount = amounts[index];
        if (codAmount !== batch.codAmount) await updateBatchRow(context.db, batch.id, { codAmount });
    }
    return order.status === 'delivered'
        ? Math.max(order.due, 0)
        : sumAmounts(amounts.slice(0, dispatchedBatches.length));
}

function getNextAction(order: OrderRecord, codToCollect: number): StoreNextAction | null {
    if (hasWaitingProof(order)) return 'review_proof';
    if (order.status === 'awaiting_confirmation') return 'confirm';
    if (order.batches.some((batch) => batch.status === 'preparing')) return 'ship_batch';
    if (isFulfillmentStatus(order.status) && hasRemainingUnits(order)) return 'create_batch';
    if (order.refundOwed > 0) return 'pay_refund';
    if (order.status === 'shipping') return 'deliver_batch';
    return codToCollect > 0 ? 'record_cash' : null;
}

async function updateDerivedFields(context: Context, order: OrderRecord): Promise<void> {
    const codToCollect = order.payMethod === 'cod' ? await updateCodAmounts(context, order) : 0;
    const nextAction = getNextAction(order, codToCollect);
    const waitingSince = nextAction === order.nextAction ? order.waitingSince : context.clock.now();
    await updateOrder(context.db, order.id, { codToCollect, nextAction, waitingSince });
}

/** Runs `change` in a transaction that holds the order's lock, so concurrent changes apply one after another. */
export function changeOrder(context: Context, orderId: string, change: OrderChange): Promise<void> {
    return runInTransaction(context, async (context) => {
        // A separate statement: one that waited for the lock would still read the old lines, proofs and batches.
        await lockOrderRow(context.db, { orderId });
        await change(context, await getOrderRecord(context.db, orderId));

        const order = await getOrderRecord(context.db, orderId);
        await updateDerivedFields(context, order);
        if (order.buyerId === null) await redactOrderIfClosed(context, order);
        publishOrderChange(context, order);
    });
}

/** Runs `changeOrder` for a request of `actor`, and returns the changed order as they see it. */
export async function changeOrderAsActor(
    context: Context,
    {
        actor,
        orderId,
        idempotencyKey = null
    }: { actor: Actor; orderId: string; idempotencyKey?: IdempotencyKey | null },
    change: OrderChange
): Promise<Order> {
    await runIdempotently(context, idempotencyKey, (context) =>
        changeOrder(context, orderId, (context, order) => {
            assertCanReadOrder(actor, order);
            return change(context, order);
        })
    );
    return getOrder(context, actor, orderId);
}
