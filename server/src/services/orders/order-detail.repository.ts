import type { OrderHeader } from '@kho-zin/contract';
import { sql, type ExpressionBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import { definePreparedQuery, selectMediaUrl, type Database, type ParamFactory, type Tables } from '../../db';
import { requireFound } from '../../errors';
import type { OrderRecord } from './order-record';

type OrderExpressionBuilder = ExpressionBuilder<Tables, 'orders'>;

/** True for an order that is cancelled at `expires_at`. It is the predicate of a partial index. */
export const IS_EXPIRABLE = sql<SqlBool>`(orders.status = 'pending_payment' and orders.cash_accepted = 0)`;

/** The current picture of an `order_lines` row's listing. */
export const LINE_IMAGE_URL = selectMediaUrl(
    sql`(select image_ids[1] from products where id = order_lines.product_id)`
);

export function selectOrderHeaders(db: Database): SelectQueryBuilder<Tables, 'orders', OrderHeader> {
    return db.selectFrom('orders').select((eb) => [
        'id',
        'code',
        'buyerId',
        'storeId',
        'status',
        'payMethod',
        'tier',
        'subtotal',
        'shippingFee',
        'pointsUsed',
        'total',
        'due',
        'codToCollect',
        'nextAction',
        'waitingSince',
        'address',
        'createdAt',
        'deliveredAt',
        sql<number>`greatest(-orders.due, 0)`.as('refundOwed'),
        sql<string | null>`case when ${IS_EXPIRABLE} then orders.expires_at end`.as('paymentDeadline'),
        jsonObjectFrom(
            eb
                .selectFrom('stores')
                .select([
                    'stores.id',
                    'stores.name',
                    'stores.phone',
                    sql<boolean>`stores.status = 'verified'`.as('verified'),
                    selectMediaUrl(sql.ref('stores.logoId')).as('logoUrl')
                ])
                .whereRef('stores.id', '=', 'orders.storeId')
        )
            .$notNull()
            .as('store'),
        jsonObjectFrom(
            eb
                .selectFrom('users')
                .select(['displayName', 'users.tier', 'businessType'])
                .whereRef('users.id', '=', 'orders.buyerId')
        ).as('buyer')
    ]);
}

function selectLines(eb: OrderExpressionBuilder) {
    return eb
        .selectFrom('orderLines')
        .select(['productId', 'sku', 'partNo', 'name', 'unit', 'unitPrice', 'vatRate', 'isVoucherEligible'])
        .select(['qty', 'batchedQty', 'shippedQty', 'deliveredQty', 'closedQty', LINE_IMAGE_URL.as('imageUrl')])
        .whereRef('orderId', '=', 'orders.id')
        .orderBy('lineNumber');
}

function selectProofs(eb: OrderExpressionBuilder) {
    return eb
        .selectFrom('paymentProofs as proofs')
        .select(['proofs.id', 'orderId', 'kind', 'proofs.status', 'proofs.createdAt'])
        .select(['amount', 'claimedAmount', 'imageId', 'rejectionReason'])
        .whereRef('orderId', '=', 'orders.id')
        .orderBy('sequenceNumber');
}

function selectBatches(eb: OrderExpressionBuilder) {
    return eb
        .selectFrom('batches')
        .select(['batches.id', 'orderId', 'number', 'batches.status', 'carrier', 'trackingNo', 'handoverId'])
        .select(['codAmount', 'isCodCollected', 'batches.createdAt', 'shippedAt', 'batches.deliveredAt'])
        .select((eb) =>
            jsonArrayFrom(
                eb.selectFrom('batchItems').select(['productId', 'qty']).whereRef('batchId', '=', 'batches.id')
            ).as('items')
        )
        .whereRef('orderId', '=', 'orders.id')
        .orderBy('number');
}

function selectEvents(eb: OrderExpressionBuilder) {
    return eb
        .selectFrom('orderEvents as events')
        .select([
            'events.id',
            'type',
            'events.status',
            'party',
            'amount',
            'batchNumber',
            'events.note',
            'events.createdAt'
        ])
        .select((eb) =>
            eb.selectFrom('users').select('displayName').whereRef('users.id', '=', 'actorId').as('actorName')
        )
        .whereRef('orderId', '=', 'orders.id')
        .orderBy('sequenceNumber');
}

function selectVouchers(eb: OrderExpressionBuilder) {
    return eb
        .selectFrom('vouchers')
        .select(['productId', 'vouchers.code', 'vouchers.status'])
        .whereRef('orderId', '=', 'orders.id')
        .orderBy('vouchers.createdAt');
}

function selectReview(eb: OrderExpressionBuilder) {
    return eb
        .selectFrom('reviews')
        .select(['rating', 'comment', 'reviews.createdAt'])
        .whereRef('orderId', '=', 'orders.id');
}

const selectOrderRecord = definePreparedQuery((db, param: ParamFactory<{ orderId: string }>) =>
    selectOrderHeaders(db)
        .select((eb) => [
            'cashAccepted',
            'cashRefunded',
            'vat',
            'note',
            'bankAccount',
            jsonArrayFrom(selectLines(eb)).as('items'),
            jsonArrayFrom(selectProofs(eb)).as('proofs'),
            jsonArrayFrom(selectBatches(eb)).as('batches'),
            jsonArrayFrom(selectEvents(eb)).as('timeline'),
            jsonArrayFrom(selectVouchers(eb)).as('vouchers'),
            jsonObjectFrom(selectReview(eb)).as('review')
        ])
        .where('orders.id', '=', param('orderId'))
);

export async function getOrderRecord(db: Database, orderId: string): Promise<OrderRecord> {
    const [order] = await selectOrderRecord(db, { orderId });
    return requireFound(order, `Order ${orderId}`);
}
