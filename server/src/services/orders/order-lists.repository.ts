import {
    getVietnamDateRange,
    MAX_ORDER_QUEUE_COUNT,
    orderQueueSchema,
    OVERDUE_ORDER_HOURS,
    type BuyerNextAction,
    type OrderListQuery,
    type OrderQueue,
    type OrderQueueCounts,
    type OrderSummary,
    type Page
} from '@kho-zin/contract';
import { subHours } from 'date-fns/subHours';
import { expressionBuilder, sql, type Expression, type SqlBool } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import { fetchPage, type Database, type Tables } from '../../db';
import { LINE_IMAGE_URL, selectOrderHeaders } from './order-detail.repository';
import { buildSearchCondition } from './order-search.repository';

const PREVIEW_LINE_COUNT = 3;

type OrderFilters = Omit<OrderListQuery, 'q' | 'limit' | 'cursor' | 'sort' | 'direction'>;

export interface OrderSummaryRow extends Omit<OrderSummary, 'waitingProof'> {
    waitingProof: { id: string; amount: number; createdAt: string } | null;
}

// Each condition repeats the predicate of a partial index, or leads with an indexed column.
function getQueueCondition(queue: OrderQueue, now: Date): Expression<SqlBool> {
    const needsAction = sql<SqlBool>`next_action in ('review_proof', 'confirm', 'create_batch', 'ship_batch')`;
    const conditions: Record<OrderQueue, Expression<SqlBool>> = {
        needsAction,
        overdue: sql`(${needsAction} and waiting_since <= ${subHours(now, OVERDUE_ORDER_HOURS)})`,
        awaitingPayment: sql`status = 'pending_payment'`,
        shipping: sql`status = 'shipping'`,
        delivered: sql`status = 'delivered'`,
        cancelled: sql`status = 'cancelled'`,
        proofsToReview: sql`next_action = 'review_proof'`,
        codToCollect: sql`cod_to_collect > 0`,
        refundsOwed: sql`due < 0`
    };
    return conditions[queue];
}

function buildFilter(filters: OrderFilters, now: Date): Expression<SqlBool> {
    const eb = expressionBuilder<Tables, 'orders'>();
    const { storeId, buyerId, status, queue, from, to } = filters;
    const conditions: Expression<SqlBool>[] = [eb.and({ storeId, buyerId, status })];
    if (queue) conditions.push(getQueueCondition(queue, now));
    if (from) conditions.push(eb('createdAt', '>=', getVietnamDateRange(from).start.toISOString()));
    if (to) conditions.push(eb('createdAt', '<', getVietnamDateRange(to).end.toISOString()));
    return eb.and(conditions);
}

export async function listOrderSummaries(
    db: Database,
    query: OrderListQuery,
    now: Date
): Promise<Page<OrderSummaryRow>> {
    const filter = buildFilter(query, now);
    const summaries = selectOrderHeaders(db)
        .select((eb) => [
            sql<number>`(select count(*) from order_lines where order_id = orders.id)`.as('lineCount'),
            sql<number>`(select count(*) from batches where order_id = orders.id and status <> 'returned')`.as(
                'batchCount'
            ),
            sql<BuyerNextAction | null>`case orders.status
                when 'pending_payment' then 'pay'
                when 'shipping' then
                    (select 'confirm_receipt' from batches where order_id = orders.id and status = 'shipped' limit 1)
                when 'delivered' then
                    (select 'rate' where not exists (select from reviews where order_id = orders.id))
            end`.as('buyerNextAction'),
            jsonArrayFrom(
                eb
                    .selectFrom('orderLines')
                    .select(['sku', 'name', 'qty', LINE_IMAGE_URL.as('imageUrl')])
                    .whereRef('orderId', '=', 'orders.id')
                    .where('lineNumber', '<=', PREVIEW_LINE_COUNT)
                    .orderBy('lineNumber')
            ).as('previewItems'),
            jsonObjectFrom(
                eb
                    .selectFrom('paymentProofs as proofs')
                    .select(['proofs.id', 'amount', 'proofs.createdAt'])
                    .whereRef('orderId', '=', 'orders.id')
                    .where('proofs.status', '=', 'submitted')
                    .orderBy('sequenceNumber')
                    .limit(1)
            ).as('waitingProof')
        ])
        .where(query.q ? await buildSearchCondition(db, query.q, filter, query) : filter);
    return fetchPage(summaries, query, { keys: [`orders.${query.sort}`, 'orders.id'], direction: query.direction });
}

function selectCappedCount(db: Database, filters: OrderFilters, now: Date) {
    // The ordering makes the planner use the list's index instead of scanning the table up to the limit.
    const matches = db
        .selectFrom('orders')
        .select('createdAt')
        .where(buildFilter(filters, now))
        .orderBy('createdAt')
        .limit(MAX_ORDER_QUEUE_COUNT);
    return db.selectFrom(matches.as('matches')).select((eb) => eb.fn.countAll<number>().as('count'));
}

export async function countOrders(db: Database, filters: OrderFilters, now: Date): Promise<number> {
    const { count } = await selectCappedCount(db, filters, now).executeTakeFirstOrThrow();
    return count;
}

export function countOrderQueues(db: Database, storeId: string | undefined, now: Date): Promise<OrderQueueCounts> {
    return db
        .selectNoFrom(orderQueueSchema.options.map((queue) => selectCappedCount(db, { storeId, queue }, now).as(queue)))
        .$castTo<OrderQueueCounts>()
        .executeTakeFirstOrThrow();
}
