import type { StockMovementKind } from '@kho-zin/contract';
import { sql } from 'kysely';
import { definePreparedQuery, type ParamFactory } from '../../db';

/** Locks the stock rows in product id order. Every writer locks in this order, which rules out deadlocks. */
export const lockStockRows = definePreparedQuery((db, param: ParamFactory<{ productIds: number[] }>) =>
    db
        .selectFrom('stock')
        .select(['productId', 'onHand', 'reserved', 'version'])
        .where('productId', '=', sql<number>`any(${param('productIds')})`)
        .orderBy('productId')
        .forNoKeyUpdate()
);

interface MovementBatch {
    productIds: number[];
    onHandDeltas: number[];
    reservedDeltas: number[];
    kind: StockMovementKind;
    orderId: string | null;
    actorId: string | null;
    createdAt: Date;
}

/** Applies and logs the movements in one statement, and returns the SKUs that moved. */
export const applyMovementBatch = definePreparedQuery(
    (_db, param: ParamFactory<MovementBatch>) => sql<{ sku: string }>`
        with moved as (
            update stock set
                on_hand = on_hand + change.on_hand_delta,
                reserved = reserved + change.reserved_delta,
                sold_count = sold_count - change.on_hand_delta * (${param('kind')} in ('ship', 'return'))::int,
                version = version + (change.on_hand_delta <> 0)::int,
                updated_at = ${param('createdAt')}
            from unnest(
                (select ${param('productIds')}::int[]),
                (select ${param('onHandDeltas')}::int[]),
                (select ${param('reservedDeltas')}::int[])
            ) as change (product_id, on_hand_delta, reserved_delta)
            where stock.product_id = change.product_id
            returning change.*, stock.on_hand
        ), logged as (
            insert into stock_movements
                (product_id, on_hand_delta, reserved_delta, on_hand_after, kind, order_id, actor_id, created_at)
            select moved.*, ${param('kind')}, ${param('orderId')}, ${param('actorId')}, ${param('createdAt')} from moved
        )
        select sku from products join moved on moved.product_id = products.id`
);

interface OpeningBatch extends Pick<MovementBatch, 'productIds' | 'kind' | 'actorId' | 'createdAt'> {
    quantities: number[];
    soldCounts: number[];
}

/** Creates the stock rows of new listings, and logs each opening quantity above zero. */
export const insertStockRows = definePreparedQuery(
    (_db, param: ParamFactory<OpeningBatch>) => sql`
        with opened as (
            insert into stock (product_id, on_hand, sold_count, updated_at)
            select *, ${param('createdAt')}::timestamptz
            from unnest(${param('productIds')}::int[], ${param('quantities')}::int[], ${param('soldCounts')}::int[])
            returning *
        )
        insert into stock_movements (product_id, on_hand_delta, reserved_delta, on_hand_after, kind, actor_id, created_at)
        select product_id, on_hand, 0, on_hand, ${param('kind')}, ${param('actorId')}, updated_at
        from opened where on_hand > 0`
);
