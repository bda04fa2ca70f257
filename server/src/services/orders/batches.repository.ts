import type { StreetLocation } from '@kho-zin/contract';
import { sql, type Insertable, type Updateable } from 'kysely';
import type { Database, Tables } from '../../db';
import { requireFound } from '../../errors';
import type { ProductQuantity } from './order-record';

export async function getBatchOrderId(db: Database, batchId: string): Promise<string> {
    const batch = await db.selectFrom('batches').select('orderId').where('id', '=', batchId).executeTakeFirst();
    return requireFound(batch, `Batch ${batchId}`).orderId;
}

export async function insertBatchRow(db: Database, batch: Insertable<Tables['batches']>): Promise<void> {
    await db.insertInto('batches').values(batch).execute();
}

export async function updateBatchRow(
    db: Database,
    batchId: string,
    changes: Updateable<Tables['batches']>
): Promise<void> {
    await db.updateTable('batches').set(changes).where('id', '=', batchId).execute();
}

export async function deleteBatchRow(db: Database, batchId: string): Promise<void> {
    await db.deleteFrom('batches').where('id', '=', batchId).execute();
}

export async function replaceBatchItems(
    db: Database,
    { id: batchId, orderId }: { id: string; orderId: string },
    items: ProductQuantity[]
): Promise<void> {
    await db.deleteFrom('batchItems').where('batchId', '=', batchId).execute();
    await db
        .insertInto('batchItems')
        .values(items.map(({ productId, qty }) => ({ batchId, orderId, productId, qty })))
        .execute();
}

/** Recomputes each line's batch quantities. Call it after any change to a batch's items or status. */
export async function recountLineQuantities(db: Database, orderId: string): Promise<void> {
    await sql`
        update order_lines set (batched_qty, shipped_qty, delivered_qty) = (
            select
                coalesce(sum(items.qty) filter (where batches.status <> 'returned'), 0),
                coalesce(sum(items.qty) filter (where batches.status in ('shipped', 'delivered')), 0),
                coalesce(sum(items.qty) filter (where batches.status = 'delivered'), 0)
            from batches join batch_items items on items.batch_id = batches.id
            where batches.order_id = order_lines.order_id and items.product_id = order_lines.product_id
        )
        where order_id = ${orderId}`.execute(db);
}

export function getStoreLocation(db: Database, storeId: string): Promise<StreetLocation> {
    return db
        .selectFrom('stores')
        .select(['province', 'ward', 'street'])
        .where('id', '=', storeId)
        .executeTakeFirstOrThrow();
}
