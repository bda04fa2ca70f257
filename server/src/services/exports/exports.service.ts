import {
    buildOrderExportFileName,
    buildPriceListFileName,
    getVietnamDate,
    getVietnamDateRange,
    type OrderExport,
    type Page,
    type PageQuery,
    type PriceListExport
} from '@kho-zin/contract';
import type { Context } from '../../context';
import type { Actor } from '../access';
import type { FileContent } from '../files';
import { consumeRateLimit, type RateLimit } from '../rate-limits';
import { createXlsxFile, iteratePages } from '../spreadsheets';
import { LINE_COLUMNS, listPriceListColumns, ORDER_COLUMNS } from './export-columns';
import { findExportedLines, findExportedOrderPage, findPriceListPage, type ExportedLine } from './exports.repository';

const EXPORT_LIMIT: RateLimit = { name: 'buyer-export', limit: 10, windowSeconds: 600 };
/** An order can have 500 lines, all of which are in memory with its page. */
const ORDERS_PER_LINE_PAGE = 50;

export async function exportPriceList(context: Context, buyer: Actor, filter: PriceListExport): Promise<FileContent> {
    await consumeRateLimit(context, EXPORT_LIMIT, buyer.userId);
    const { tier } = buyer;
    return createXlsxFile(buildPriceListFileName(tier, getVietnamDate(context.clock.now())), {
        name: 'Bảng giá',
        columns: listPriceListColumns(tier),
        rows: iteratePages((page) => findPriceListPage(context.db, { ...filter, tier }, page))
    });
}

export async function exportOrders(context: Context, buyer: Actor, dates: OrderExport): Promise<FileContent> {
    await consumeRateLimit(context, EXPORT_LIMIT, buyer.userId);
    const { db } = context;
    const filter = { buyerId: buyer.userId, ...getVietnamDateRange(dates.from, dates.to) };

    async function loadLinePage({ cursor }: PageQuery): Promise<Page<ExportedLine>> {
        const { items, nextCursor } = await findExportedOrderPage(db, filter, { cursor, limit: ORDERS_PER_LINE_PAGE });
        const orderIds = items.map((order) => order.id);
        return { items: await findExportedLines(db, orderIds), nextCursor };
    }

    const orders = iteratePages((page) => findExportedOrderPage(db, filter, page));
    return createXlsxFile(
        buildOrderExportFileName(dates),
        { name: 'Đơn hàng', columns: ORDER_COLUMNS, rows: orders },
        { name: 'Chi tiết', columns: LINE_COLUMNS, rows: iteratePages(loadLinePage) }
    );
}
