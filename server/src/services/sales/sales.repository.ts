import {
    getVietnamDate,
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
type DailySalesQuery = SelectQueryBuilder<Tables, 'dailySales', object>;

const TOTALS_COLUMNS = [
    sql<number>`coalesce(sum(amount), 0)`.as('amount'),
    sql<number>`coalesce(sum(order_count), 0)`.as('orderCount'),
    sql<number>`coalesce(sum(points), 0)`.as('points')
] as const;

function selectOrders(db: Database, storeId: string | undefined): OrderQuery {
    const query = db.selectFrom('orders');
    return storeId ? query.where('storeId', '=', storeId) : query;
}

function selectDailySales(db: Database, { storeId, start, end }: SalesFilter): DailySalesQuery {
    return db
        .selectFrom('dailySales')
        .where((eb) => eb.and({ storeId }))
        .where('date', '>=', getVietnamDate(start))
        .where('date', '<', getVietnamDate(end))
        .where('orderCount', '>', 0);
}

function selectStatementSales(db: Database, filter: SalesFilter): DailySalesQuery {
    return selectDailySales(db, filter).where('hasPoints', '=', true);
}

/** Days without a delivery are omitted. */
export function sumSalesByDay(db: Database, filter: SalesFilter): Promise<DailySales[]> {
    return selectDailySales(db, filter).select('date').select(TOTALS_COLUMNS).groupBy('date').execute();
}

export function sumPlacedOrders(db: Database, { storeId, start, end }: SalesFilter): Promise<SalesTotals> {
    return selectOrders(db, storeId)
        .select([
            sql<number>`coalesce(sum(subtotal), 0)`.as('amount'),
            sql<number>`count(*)`.as('orderCount'),
            sql<number>`coalesce(sum(points_used), 0)`.as('points')
        ])
        .where('status', '<>', 'cancelled')
        .where('createdAt', '>=', start.toISOString())
        .where('createdAt', '<', end.toISOString())
        .executeTakeFirstOrThrow();
}

export function sumStatementOrders(db: Database, filter: SalesFilter): Promise<SalesTotals> {
    return selectStatementSales(db, filter).select(TOTALS_COLUMNS).executeTakeFirstOrThrow();
}

export function findStatementEntries(
    db: Database,
    { storeId, start, end }: SalesFilter,
    page: PageQuery
): Promise<Page<PointsStatementEntry>> {
    const query = selectOrders(db, storeId)
        .where('status', '=', 'delivered')
        .where('pointsUsed', '>', 0)
        .where('deliveredAt', '>=', start.toISOString())
        .where('deliveredAt', '<', end.toISOString())
        .select((eb) => [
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
    const totals = selectStatementSales(db, range).select('storeId').select(TOTALS_COLUMNS).groupBy('storeId');
    const query = db
        .selectFrom(totals.as('totals'))
        .innerJoin('stores', 'stores.id', 'totals.storeId')
        .selectAll('totals')
        .select('stores.name as storeName');
    return fetchPage(query, page, { keys: ['totals.points', 'totals.storeId'], direction: 'desc' });
}
