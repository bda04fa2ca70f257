import { z } from 'zod';
import {
    createIssueOptions,
    dateSchema,
    idSchema,
    pageQuerySchema,
    searchTextSchema,
    sortDirectionSchema,
    timestampSchema,
    type LocalizedText
} from '../core';
import { orderedPartSchema } from './batch.schemas';
import { orderStatusSchema } from './order-status';
import { orderHeaderSchema } from './order.schemas';

const buyerNextActionSchema = z.enum(['pay', 'confirm_receipt', 'rate']);
export type BuyerNextAction = z.output<typeof buyerNextActionSchema>;

export const orderSummarySchema = orderHeaderSchema.extend({
    lineCount: z.int(),
    /** The first three lines. */
    previewItems: z.array(orderedPartSchema.pick({ sku: true, name: true, qty: true, imageUrl: true })),
    /** Returned batches are not counted. */
    batchCount: z.int(),
    /** The oldest transfer photo that awaits review. */
    waitingProof: z
        .object({ id: idSchema, amount: z.int(), imageUrl: z.string(), createdAt: timestampSchema })
        .nullable(),
    buyerNextAction: buyerNextActionSchema.nullable()
});
export type OrderSummary = z.output<typeof orderSummarySchema>;

export const orderQueueSchema = z.enum([
    'needsAction',
    'overdue',
    'awaitingPayment',
    'shipping',
    'delivered',
    'cancelled',
    'proofsToReview',
    'codToCollect',
    'refundsOwed'
]);
export type OrderQueue = z.output<typeof orderQueueSchema>;

export const ORDER_QUEUE_LABELS: Record<OrderQueue, LocalizedText> = {
    needsAction: { vi: 'Cần xử lý', en: 'Needs action' },
    overdue: { vi: 'Chờ quá 48 giờ', en: 'Waiting over 48 h' },
    awaitingPayment: { vi: 'Chờ thanh toán', en: 'Awaiting payment' },
    shipping: { vi: 'Đang giao', en: 'Shipping' },
    delivered: { vi: 'Đã giao', en: 'Delivered' },
    cancelled: { vi: 'Đã hủy', en: 'Cancelled' },
    proofsToReview: { vi: 'Chờ duyệt', en: 'To review' },
    codToCollect: { vi: 'Cần thu COD', en: 'COD to collect' },
    refundsOwed: { vi: 'Cần hoàn tiền', en: 'Refunds owed' }
};

export const orderQueueCountsSchema = z.record(orderQueueSchema, z.int());
export type OrderQueueCounts = z.output<typeof orderQueueCountsSchema>;

export const orderListQuerySchema = pageQuerySchema.extend({
    queue: orderQueueSchema.optional(),
    status: orderStatusSchema.optional(),
    /** Part of an order code, a name or a phone number, or an exact total. */
    q: searchTextSchema.optional(),
    storeId: idSchema.optional(),
    buyerId: idSchema.optional(),
    /** The first and last day of placement. */
    from: dateSchema.optional(),
    to: dateSchema.optional(),
    sort: z.enum(['createdAt', 'total']).default('createdAt'),
    direction: sortDirectionSchema.default('desc')
});
export type OrderListQuery = z.output<typeof orderListQuerySchema>;

export const accountingExportQuerySchema = z
    .object({ from: dateSchema, to: dateSchema, storeId: idSchema.optional() })
    .refine(({ from, to }) => from <= to, {
        path: ['to'],
        ...createIssueOptions({ vi: 'Ngày cuối không được trước ngày đầu', en: 'The last day precedes the first' })
    });
export type AccountingExportQuery = z.output<typeof accountingExportQuerySchema>;
