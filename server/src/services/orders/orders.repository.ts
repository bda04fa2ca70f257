import { isUnconfirmedStatus, ORDER_STATUSES } from '@kho-zin/contract';
import { sql, type Insertable, type Updateable } from 'kysely';
import { definePreparedQuery, type Database, type ParamFactory, type Tables } from '../../db';
import { IS_EXPIRABLE } from './order-detail.repository';
import type { ProductQuantity } from './order-record';

export const lockOrderRow = definePreparedQuery((db, param: ParamFactory<{ orderId: string }>) =>
    db.selectFrom('orders').select('id').where('id', '=', param('orderId')).forNoKeyUpdate()
);

export async function lockBuyerOrders(db: Database, buyerId: string): Promise<string[]> {
    const rows = await db
        .selectFrom('orders')
        .select('id')
        .where('buyerId', '=', buyerId)
        .orderBy('id')
        .forNoKeyUpdate()
        .execute();
    return rows.map((row) => row.id);
}

export async function findUnconfirmedProductIds(db: Database, buyerId: string): Promise<number[]> {
    const rows = await db
        .selectFrom('orders')
        .innerJoin('orderLines', 'orderLines.orderId', 'orders.id')
        .select('productId')
        .where('buyerId', '=', buyerId)
        .where('status', 'in', ORDER_STATUSES.filter(isUnconfirmedStatus))
        .execute();
    return rows.map((row) => row.productId);
}

export async function updateOrder(db: Database, orderId: string, changes: Updateable<Tables['orders']>): Promise<void> {
    await db.updateTable('orders').set(changes).where('id', '=', orderId).execute();
}

/** Moves the payment deadline to `deadline` unless it is already later. A COD order has no deadline to move. */
export async function postponeExpiry(db: Database, orderId: string, deadline: Date): Promise<void> {
    await db
        .updateTable('orders')
        .set({ expiresAt: deadline, isReminderSent: false })
        .where('id', '=', orderId)
        .where('expiresAt', '<', deadline.toISOString())
        .execute();
}

/** Returns the unpaid orders that have expired by `now`, or that expire by `reminderCutoff` and had no reminder. */
export async function findExpiringOrderIds(db: Database, now: Date, reminderCutoff: Date): Promise<string[]> {
    const rows = await db
        .selectFrom('orders')
        .select('id')
        .where(IS_EXPIRABLE)
        .where('expiresAt', '<=', reminderCutoff.toISOString())
        .where((eb) => eb('expiresAt', '<=', now.toISOString()).or('isReminderSent', '=', false))
        .orderBy('expiresAt')
        .execute();
    return rows.map((row) => row.id);
}

export async function addClosedUnits(db: Database, orderId: string, items: ProductQuantity[]): Promise<void> {
    const productIds = items.map((item) => item.productId);
    const quantities = items.map((item) => item.qty);
    await sql`
        update order_lines set closed_qty = closed_qty + closure.qty
        from unnest(${productIds}::int[], ${quantities}::int[]) as closure (product_id, qty)
        where order_id = ${orderId} and order_lines.product_id = closure.product_id`.execute(db);
}

export async function insertOrderEvent(db: Database, event: Insertable<Tables['orderEvents']>): Promise<void> {
    await db.insertInto('orderEvents').values(event).execute();
}

/** Blanks the order's contact, its invoice request and all text that users typed on it. */
export async function clearOrderPersonalData(db: Database, orderId: string): Promise<void> {
    await db
        .updateTable('orders')
        .set({ address: null, vat: null, note: null, searchText: sql`' ' || lower(code)` })
        .where('id', '=', orderId)
        .execute();
    await db.updateTable('orderEvents').set({ note: null }).where('orderId', '=', orderId).execute();
    await db.updateTable('paymentProofs').set({ rejectionReason: null }).where('orderId', '=', orderId).execute();
}
