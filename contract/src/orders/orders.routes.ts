import { z } from 'zod';
import { createPageSchema, defineRoute, idParamsSchema, reasonSchema } from '../core';
import { batchRoutes } from './batch.routes';
import { cartQuoteRequestSchema, cartQuoteSchema, checkoutSchema } from './checkout.schemas';
import {
    accountingExportQuerySchema,
    orderListQuerySchema,
    orderQueueCountsSchema,
    orderSummarySchema
} from './order-list.schemas';
import { orderSchema, unitClosureSchema } from './order.schemas';
import { paymentRoutes } from './payment.routes';
import { reviewRoutes } from './review.routes';

const orderPageSchema = createPageSchema(orderSummarySchema);

const buyerOrderPageSchema = orderPageSchema.extend({
    /** The caller's orders that await payment, whatever the filters. */
    actionNeededCount: z.int()
});
export type BuyerOrderPage = z.output<typeof buyerOrderPageSchema>;

export const orderRoutes = {
    quoteCart: defineRoute({
        method: 'POST',
        path: '/cart/quote',
        summary: 'Get the current listings, stores and shipping fees of a cart',
        access: 'user',
        body: cartQuoteRequestSchema,
        response: cartQuoteSchema
    }),
    placeOrders: defineRoute({
        method: 'POST',
        path: '/orders',
        summary: 'Check out: create one order per store, all or none',
        access: 'user',
        body: checkoutSchema,
        idempotent: true,
        response: z.object({ orders: z.array(orderSchema) })
    }),
    listOrders: defineRoute({
        method: 'GET',
        path: '/orders',
        summary: "List the caller's orders",
        access: 'user',
        query: orderListQuerySchema.omit({ queue: true, buyerId: true }),
        response: buyerOrderPageSchema
    }),
    getOrder: defineRoute({
        method: 'GET',
        path: '/orders/:id',
        summary: "Get an order as its buyer, its store's staff or an admin",
        access: 'user',
        params: idParamsSchema,
        response: orderSchema
    }),
    confirmOrder: defineRoute({
        method: 'POST',
        path: '/orders/:id/confirm',
        summary: 'Confirm a COD order, or a VietQR order with nothing due',
        access: 'user',
        params: idParamsSchema,
        response: orderSchema
    }),
    cancelOrder: defineRoute({
        method: 'POST',
        path: '/orders/:id/cancel',
        summary: 'Cancel, decline or return an order',
        access: 'user',
        params: idParamsSchema,
        body: z.object({ reason: reasonSchema.optional() }),
        response: orderSchema
    }),
    closeUnits: defineRoute({
        method: 'POST',
        path: '/orders/:id/closures',
        summary: 'Close units that the store cannot supply',
        access: 'user',
        params: idParamsSchema,
        body: unitClosureSchema,
        idempotent: true,
        response: orderSchema
    }),
    listDealerOrders: defineRoute({
        method: 'GET',
        path: '/dealer/orders',
        summary: "List the orders of the caller's store",
        access: 'staff',
        query: orderListQuerySchema.omit({ storeId: true }),
        response: orderPageSchema
    }),
    getDealerOrderCounts: defineRoute({
        method: 'GET',
        path: '/dealer/orders/counts',
        summary: "Count the orders in each queue of the caller's store",
        access: 'staff',
        response: orderQueueCountsSchema
    }),
    listAdminOrders: defineRoute({
        method: 'GET',
        path: '/admin/orders',
        summary: 'List the orders of all stores',
        access: 'admin',
        query: orderListQuerySchema,
        response: orderPageSchema
    }),
    getAdminOrderCounts: defineRoute({
        method: 'GET',
        path: '/admin/orders/counts',
        summary: 'Count the orders in each queue',
        access: 'admin',
        query: orderListQuerySchema.pick({ storeId: true }),
        response: orderQueueCountsSchema
    }),
    exportAccounting: defineRoute({
        method: 'GET',
        path: '/admin/accounting-export',
        summary: "Download a period's orders, delivered goods and payments as XLSX",
        access: 'admin',
        query: accountingExportQuerySchema,
        response: 'file'
    }),
    ...paymentRoutes,
    ...batchRoutes,
    ...reviewRoutes
};
