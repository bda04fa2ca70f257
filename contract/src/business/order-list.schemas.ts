import { z } from 'zod';
import { BYTES_PER_MEGABYTE } from '../core';
import { productSummarySchema } from '../products';

export const MAX_ORDER_LIST_LENGTH = 100_000;
export const MAX_ORDER_LIST_BYTES = 2 * BYTES_PER_MEGABYTE;

/** One part of an order list, with the quantities of its rows summed. */
const orderListLineSchema = z.object({
    /** The numbers of the rows that name the part. */
    rows: z.array(z.int()),
    /** As written in the first of those rows. */
    code: z.string(),
    qty: z.int(),
    /** Null for a part that is known only through its substitutes. */
    name: z.string().nullable(),
    /** Set when the line names one store's listing rather than a part. */
    preferredSku: z.string().nullable(),
    /** The sellers of the part: in stock first, then cheapest. */
    listings: z.array(productSummarySchema),
    /** The listings in stock of the parts that replace it, nearest first. */
    substitutes: z.array(productSummarySchema)
});
export type OrderListLine = z.output<typeof orderListLineSchema>;

/** A row that gives no line. */
const orderListProblemSchema = z.object({
    row: z.int(),
    column: z.enum(['code', 'qty']),
    reason: z.enum(['missing_code', 'unknown_code', 'missing_qty', 'invalid_qty', 'ambiguous_qty']),
    /** The start of the row, as written. */
    text: z.string()
});
export type OrderListProblem = z.output<typeof orderListProblemSchema>;

export const orderListPreviewSchema = z.object({
    lines: z.array(orderListLineSchema),
    problems: z.array(orderListProblemSchema),
    /** The one sheet that was read, when the workbook has several. */
    sheetName: z.string().nullable()
});
export type OrderListPreview = z.output<typeof orderListPreviewSchema>;

export const frequentPartSchema = productSummarySchema.extend({
    orderCount: z.int(),
    /** The quantity in the latest order. */
    lastQty: z.int()
});
export type FrequentPart = z.output<typeof frequentPartSchema>;
