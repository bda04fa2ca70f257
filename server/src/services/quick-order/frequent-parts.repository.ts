import type { FrequentPart } from '@kho-zin/contract';
import { sql } from 'kysely';
import type { Database } from '../../db';
import type { Actor } from '../access';
import { IS_ON_SALE, selectProductSummaries } from '../listings';

/** Bounds the work for a buyer who orders many times a day. */
const MAX_COUNTED_ORDERS = 100;
const MAX_FREQUENT_PARTS = 100;

/** Returns the listings on sale that occur in the most of the buyer's latest orders from `since`. */
export function findFrequentParts(db: Database, buyer: Actor, since: Date): Promise<FrequentPart[]> {
    const latestOrders = db
        .selectFrom('orders')
        .select(['id', 'createdAt'])
        .where('buyerId', '=', buyer.userId)
        .where('createdAt', '>=', since.toISOString())
        .where('status', '<>', 'cancelled')
        .orderBy('createdAt', 'desc')
        .limit(MAX_COUNTED_ORDERS);
    const purchases = db
        .selectFrom(latestOrders.as('latestOrders'))
        .innerJoin('orderLines', 'orderLines.orderId', 'latestOrders.id')
        .select([
            'productId',
            sql<number>`count(*)`.as('orderCount'),
            sql<number>`sum(qty)`.as('totalQty'),
            sql<number>`(array_agg(qty order by latest_orders.created_at desc))[1]`.as('lastQty')
        ])
        .groupBy('productId');
    return selectProductSummaries(db, buyer.tier)
        .innerJoin(purchases.as('purchases'), 'purchases.productId', 'products.id')
        .select(['orderCount', 'lastQty'])
        .where(IS_ON_SALE)
        .orderBy('orderCount', 'desc')
        .orderBy('totalQty', 'desc')
        .orderBy('products.id')
        .limit(MAX_FREQUENT_PARTS)
        .execute();
}
