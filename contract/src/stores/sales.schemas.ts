import { z } from 'zod';
import { createPageSchema, dateSchema, idSchema, monthSchema, pageQuerySchema, timestampSchema } from '../core';

const MAX_SALES_DAYS = 366;

/** Without `storeId`, a report covers every store. */
export const salesScopeSchema = z.object({ storeId: idSchema.optional() });

export const salesSummaryQuerySchema = z.object({
    days: z.coerce.number<number>().int().min(1).max(MAX_SALES_DAYS).default(30)
});

const salesTotalsSchema = z.object({
    /** Goods value, before points and without shipping. */
    amount: z.int(),
    orderCount: z.int(),
    /** The part of `amount` that buyers paid with points, which the platform owes the store. */
    points: z.int()
});
export type SalesTotals = z.output<typeof salesTotalsSchema>;

const dailySalesSchema = salesTotalsSchema.extend({ date: dateSchema });
export type DailySales = z.output<typeof dailySalesSchema>;

/** Sales are delivered orders, by Vietnam day of delivery. */
export const salesSummarySchema = z.object({
    today: salesTotalsSchema,
    month: salesTotalsSchema,
    /** Orders placed today and not cancelled, whether or not they are delivered. */
    placedToday: salesTotalsSchema,
    /** One entry a day, oldest first, ending today. */
    days: z.array(dailySalesSchema)
});
export type SalesSummary = z.output<typeof salesSummarySchema>;

export const pointsStatementQuerySchema = pageQuerySchema.extend({ month: monthSchema });
export type PointsStatementQuery = z.output<typeof pointsStatementQuerySchema>;

const pointsStatementEntrySchema = z.object({
    orderId: idSchema,
    orderCode: z.string(),
    subtotal: z.int(),
    pointsUsed: z.int(),
    deliveredAt: timestampSchema
});
export type PointsStatementEntry = z.output<typeof pointsStatementEntrySchema>;

/** The month's delivered orders that used points. `totals` covers every page. */
export const pointsStatementSchema = createPageSchema(pointsStatementEntrySchema).extend({ totals: salesTotalsSchema });
export type PointsStatement = z.output<typeof pointsStatementSchema>;

const storeStatementTotalsSchema = salesTotalsSchema.extend({ storeId: idSchema, storeName: z.string() });
export type StoreStatementTotals = z.output<typeof storeStatementTotalsSchema>;

export const storeStatementListSchema = createPageSchema(storeStatementTotalsSchema).extend({
    totals: salesTotalsSchema
});
export type StoreStatementList = z.output<typeof storeStatementListSchema>;
