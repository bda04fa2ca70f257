import type {
    OrderAmounts,
    OrderHeader,
    OrderLine,
    Page,
    PageQuery,
    PriceListExport,
    ProductSummary,
    Tier,
    TimeRange
} from '@kho-zin/contract';
import { sql } from 'kysely';
import { fetchPage, type Database } from '../../db';
import { IS_ON_SALE, selectProductSummaries } from '../listings';

export type PriceListRow = ProductSummary & { vatRate: number };

export interface ExportedOrder
    extends
        OrderAmounts,
        Pick<OrderHeader, 'id' | 'code' | 'status' | 'payMethod' | 'due' | 'createdAt' | 'deliveredAt'> {
    storeName: string;
    note: string | null;
    invoiceNumbers: string | null;
}

export interface ExportedLine
    extends
        Pick<OrderLine, 'partNo' | 'name' | 'unit' | 'qty' | 'deliveredQty' | 'closedQty' | 'unitPrice' | 'vatRate'>,
        Pick<ExportedOrder, 'code' | 'status' | 'createdAt' | 'storeName'> {}

export function findPriceListPage(
    db: Database,
    { tier, storeId, isInStock }: PriceListExport & { tier: Tier },
    page: PageQuery
): Promise<Page<PriceListRow>> {
    let query = selectProductSummaries(db, tier).select('products.vatRate').where(IS_ON_SALE);
    if (storeId) query = query.where('products.storeId', '=', storeId);
    if (isInStock) query = query.whereRef('stock.onHand', '>', 'stock.reserved');
    return fetchPage(query, page, { keys: ['products.id'], direction: 'asc' });
}

function selectOrders(db: Database) {
    return db
        .selectFrom('orders')
        .innerJoin('stores', 'stores.id', 'orders.storeId')
        .select(['orders.code', 'orders.status', 'orders.createdAt', 'stores.name as storeName']);
}

export function findExportedOrderPage(
    db: Database,
    { buyerId, start, end }: TimeRange & { buyerId: string },
    page: PageQuery
): Promise<Page<ExportedOrder>> {
    const query = selectOrders(db)
        .select(['orders.id', 'payMethod', 'deliveredAt', 'note'])
        .select(['subtotal', 'shippingFee', 'pointsUsed', 'total', 'due'])
        .select(
            sql<string | null>`(
                select string_agg(concat_ws('-', signed_series, signed_number), ', ' order by batch_number)
                from invoices where order_id = orders.id and invoices.status = 'signed'
            )`.as('invoiceNumbers')
        )
        .where('buyerId', '=', buyerId)
        .where('orders.createdAt', '>=', start.toISOString())
        .where('orders.createdAt', '<', end.toISOString());
    return fetchPage(query, page, { keys: ['orders.createdAt', 'orders.id'], direction: 'asc' });
}

export function findExportedLines(db: Database, orderIds: string[]): Promise<ExportedLine[]> {
    return selectOrders(db)
        .innerJoin('orderLines', 'orderLines.orderId', 'orders.id')
        .select(['partNo', 'orderLines.name', 'unit', 'qty', 'deliveredQty', 'closedQty', 'unitPrice', 'vatRate'])
        .where('orders.id', '=', sql<string>`any(${orderIds})`)
        .orderBy('orders.createdAt')
        .orderBy('orders.id')
        .orderBy('lineNumber')
        .execute();
}
