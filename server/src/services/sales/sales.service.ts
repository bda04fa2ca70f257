import {
    getVietnamDate,
    getVietnamDateRange,
    getVietnamMonth,
    getVietnamMonthRange,
    type DailySales,
    type PointsStatement,
    type PointsStatementQuery,
    type SalesSummary,
    type SalesTotals,
    type StoreStatementList
} from '@kho-zin/contract';
import { min } from 'date-fns/min';
import { subHours } from 'date-fns/subHours';
import type { Context } from '../../context';
import {
    findStatementEntries,
    sumPlacedOrders,
    sumSalesByDay,
    sumStatementOrders,
    sumStatementOrdersByStore
} from './sales.repository';

const HOURS_PER_DAY = 24;

/** Adds up the days whose date starts with `period`, which is a day or a month. */
function sumPeriod(dailySales: DailySales[], period: string): SalesTotals {
    const totals = { amount: 0, orderCount: 0, points: 0 };
    for (const day of dailySales.filter(({ date }) => date.startsWith(period))) {
        totals.amount += day.amount;
        totals.orderCount += day.orderCount;
        totals.points += day.points;
    }
    return totals;
}

/** Without `storeId`, the summary covers every store. */
export async function getSalesSummary(
    { db, clock }: Context,
    { storeId, days }: { storeId?: string; days: number }
): Promise<SalesSummary> {
    const now = clock.now();
    const today = getVietnamDate(now);
    const month = getVietnamMonth(now);
    const dates = Array.from({ length: days }, (_, index) =>
        getVietnamDate(subHours(now, (days - 1 - index) * HOURS_PER_DAY))
    );
    const seriesRange = getVietnamDateRange(dates[0] ?? today, today);
    const start = min([seriesRange.start, getVietnamMonthRange(month).start]);
    const [dailySales, placedToday] = await Promise.all([
        sumSalesByDay(db, { storeId, start, end: seriesRange.end }),
        sumPlacedOrders(db, { storeId, ...getVietnamDateRange(today) })
    ]);
    return {
        today: sumPeriod(dailySales, today),
        month: sumPeriod(dailySales, month),
        placedToday,
        days: dates.map((date) => ({ date, ...sumPeriod(dailySales, date) }))
    };
}

/** Without `storeId`, the statement covers every store. */
export async function getPointsStatement(
    { db }: Context,
    { storeId, month, ...page }: PointsStatementQuery & { storeId?: string }
): Promise<PointsStatement> {
    const filter = { storeId, ...getVietnamMonthRange(month) };
    const [entries, totals] = await Promise.all([
        findStatementEntries(db, filter, page),
        sumStatementOrders(db, filter)
    ]);
    return { ...entries, totals };
}

export async function listStoreStatements(
    { db }: Context,
    { month, ...page }: PointsStatementQuery
): Promise<StoreStatementList> {
    const range = getVietnamMonthRange(month);
    const [stores, totals] = await Promise.all([
        sumStatementOrdersByStore(db, range, page),
        sumStatementOrders(db, range)
    ]);
    return { ...stores, totals };
}
