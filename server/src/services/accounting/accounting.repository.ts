import { getVietnamDateRange, type AccountingExportQuery } from '@kho-zin/contract';
import { sql, type Expression, type Selectable, type SqlBool } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { fetchPage, type Database, type Tables } from '../../db';
import { iteratePages } from '../spreadsheets';

const ORDER_COLUMNS = [
    'code',
    'status',
    'payMethod',
    'subtotal',
    'shippingFee',
    'pointsUsed',
    'total',
    'cashAccepted',
    'cashRefunded',
    'due',
    'vat',
    'createdAt',
    'deliveredAt'
] as const;
const LINE_COLUMNS = ['partNo', 'name', 'unit', 'unitPrice', 'vatRate', 'deliveredQty'] as const;

// Each condition repeats the predicate of a partial index.
const IS_DELIVERED = sql<SqlBool>`orders.status = 'delivered'`;
const IS_PAYMENT_EVENT = sql<SqlBool>`order_events.type in ('proof_approved', 'transfer_recorded', 'cash_recorded', 'refund_paid')`;

const PARTY_NAMES = [
    sql<string>`(select name from stores where id = orders.store_id)`.as('storeName'),
    sql<string | null>`(select display_name from users where id = orders.buyer_id)`.as('buyerName')
] as const;

export interface OrderReference {
    code: string;
    storeName: string;
    buyerName: string | null;
}

export type OrderRow = OrderReference & Pick<Selectable<Tables['orders']>, (typeof ORDER_COLUMNS)[number]>;
export type DeliveredLineRow = OrderRow & Pick<Selectable<Tables['orderLines']>, (typeof LINE_COLUMNS)[number]>;
export type PaymentRow = OrderReference &
    Pick<Selectable<Tables['orderEvents']>, 'type' | 'amount' | 'note' | 'createdAt'>;

function buildScopeFilter(timeColumn: string, { from, to, storeId }: AccountingExportQuery): Expression<SqlBool> {
    const { start, end } = getVietnamDateRange(from, to);
    const time = sql.ref(timeColumn);
    const storeCondition = storeId ? sql`orders.store_id = ${storeId}` : sql.lit(true);
    return sql`(${time} >= ${start} and ${time} < ${end} and ${storeCondition})`;
}

function selectPlacedOrders(db: Database, scope: AccountingExportQuery) {
    return db.selectFrom('orders').where(buildScopeFilter('orders.createdAt', scope));
}

function selectDeliveredOrders(db: Database, scope: AccountingExportQuery) {
    return db.selectFrom('orders').where(IS_DELIVERED).where(buildScopeFilter('orders.deliveredAt', scope));
}

function selectPayments(db: Database, scope: AccountingExportQuery) {
    return db
        .selectFrom('orderEvents')
        .innerJoin('orders', 'orders.id', 'orderEvents.orderId')
        .where(IS_PAYMENT_EVENT)
        .where(buildScopeFilter('orderEvents.createdAt', scope));
}

/** Reads at most `maxRows` + 1 rows of each sheet. */
export async function exceedsRowLimit(db: Database, scope: AccountingExportQuery, maxRows: number): Promise<boolean> {
    const deliveredLines = selectDeliveredOrders(db, scope).innerJoin('orderLines', 'orderLines.orderId', 'orders.id');
    const excessRows = await Promise.all([
        selectPlacedOrders(db, scope).select('orders.id').offset(maxRows).limit(1).executeTakeFirst(),
        deliveredLines.select('orders.id').offset(maxRows).limit(1).executeTakeFirst(),
        selectPayments(db, scope).select('orders.id').offset(maxRows).limit(1).executeTakeFirst()
    ]);
    return excessRows.some((row) => row !== undefined);
}

export function iteratePlacedOrders(db: Database, scope: AccountingExportQuery): AsyncIterable<OrderRow> {
    const orders = selectPlacedOrders(db, scope).select(ORDER_COLUMNS).select(PARTY_NAMES);
    return iteratePages((page) => fetchPage(orders, page, { keys: ['createdAt', 'id'], direction: 'asc' }));
}

export async function* iterateDeliveredLines(
    db: Database,
    scope: AccountingExportQuery
): AsyncIterable<DeliveredLineRow> {
    const query = selectDeliveredOrders(db, scope)
        .select(ORDER_COLUMNS)
        .select(PARTY_NAMES)
        .select((eb) =>
            jsonArrayFrom(
                eb
                    .selectFrom('orderLines')
                    .select(LINE_COLUMNS)
                    .whereRef('orderId', '=', 'orders.id')
                    .where('deliveredQty', '>', 0)
                    .orderBy('lineNumber')
            ).as('lines')
        );
    const orders = iteratePages((page) => fetchPage(query, page, { keys: ['deliveredAt', 'id'], direction: 'asc' }));
    for await (const { lines, ...order } of orders) yield* lines.map((line) => ({ ...order, ...line }));
}

export function iteratePayments(db: Database, scope: AccountingExportQuery): AsyncIterable<PaymentRow> {
    const payments = selectPayments(db, scope)
        .select(['code', 'type', 'amount', 'orderEvents.note', 'orderEvents.createdAt'])
        .select(PARTY_NAMES);
    return iteratePages((page) =>
        fetchPage(payments, page, { keys: ['orderEvents.createdAt', 'sequenceNumber'], direction: 'asc' })
    );
}
