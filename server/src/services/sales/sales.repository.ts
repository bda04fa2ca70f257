import {
    VIETNAM_TIME_ZONE,
    type DailySales,
    type Page,
    type PageQuery,
    type PointsStatementEntry,
    type SalesTotals,
    type StoreStatementTotals,
    type TimeRange
} from '@kho-zin/contract';
import { sql, type SelectQueryBuilder } from 'kysely';
import { fetchPage, type Database, type Tables } from '../../db';

export interface SalesFilter extends TimeRange {
    storeId?: string;
}

type OrderQuery = SelectQueryBuilder<Tables, 'orders', object>;

const TOTALS_COLUMNS = [
    sql<number>`coalesce(sum(subtotal), 0)`.as('amount'),
    sql<number>`count(*)`.as('orderCount'),
    sql<number>`coalesce(sum(points_used), 0)`.as('points')
] as const;

function selectOrders(db: Database, storeId: string | undefined): OrderQuery {
    const query = db.selectFrom('orders');
    return storeId ? query.where('storeId', '=', storeId) : query;
}

function selectDeliveredOrders(db: Database, { storeId, start, end }: SalesFilter): OrderQuery {
    return selectOrders(db, storeId)
        .where('status', '=', 'delivered')
        .where('deliveredAt', '>=', start.toISOString())
        .where('deliveredAt', '<', end.toISOString());
}

function selectStatementOrders(db: Database, filter: SalesFilter): OrderQuery {
    return selectDeliveredOrders(db, filter).where('pointsUsed', '>', 0);
}

/** Days without a delivery are omitted. */
export function sumSalesByDay(db: Database, filter: SalesFilter): Promise<DailySales[]> {
    return selectDeliveredOrders(db, filter)
        .select(sql<string>`(delivered_at at time zone ${sql.lit(VIETNAM_TIME_ZONE)})::date`.as('date'))
        .select(TOTALS_COLUMNS)
        .groupBy('date')
        .execute();
}

export function sumPlacedOrders(db: Database, { storeId, start, end }: SalesFilter): Promise<SalesTotals> {
    return selectOrders(db, storeId)
        .select(TOTALS_COLUMNS)
        .where('status', '<>', 'cancelled')
        .where('createdAt', '>=', start.toISOString())
        .where('createdAt', '<', end.toISOString())
        .executeTakeFirstOrThrow();
}

export function sumStatementOrders(db: Database, filter: SalesFilter): Promise<SalesTotals> {
    return selectStatementOrders(db, filter).select(TOTALS_COLUMNS).executeTakeFirstOrThrow();
}

export function findStatementEntries(
    db: Database,
    filter: SalesFilter,
    page: PageQuery
): Promise<Page<PointsStatementEntry>> {
    const query = selectStatementOrders(db, filter).select((eb) => [
        'id as orderId',
        'code as orderCode',
        'subtotal',
        'pointsUsed',
        eb.ref('deliveredAt').$notNull().as('deliveredAt')
    ]);
    return fetchPage(query, page, { keys: ['deliveredAt', 'id'], direction: 'desc' });
}

export function sumStatementOrdersByStore(
    db: Database,
    range: TimeRange,
    page: PageQuery
): Promise<Page<StoreStatementTotals>> {
    const totals = selectStatementOrders(db, range).select('storeId').select(TOTALS_COLUMNS).groupBy('storeId');
    const query = db
        .selectFrom(totals.as('totals'))
        .innerJoin('stores', 'stores.id', 'totals.storeId')
        .selectAll('totals')
        .select('stores.name as storeName');
    return fetchPage(query, page, { keys: ['totals.points', 'totals.storeId'], direction: 'desc' });
}
