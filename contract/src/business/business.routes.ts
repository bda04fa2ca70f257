import { z } from 'zod';
import { createPageSchema, defineRoute, idParamsSchema } from '../core';
import { orderExportSchema, priceListExportSchema } from './export.schemas';
import {
    frequentPartSchema,
    MAX_ORDER_LIST_BYTES,
    MAX_ORDER_LIST_LENGTH,
    orderListPreviewSchema
} from './order-list.schemas';

export const businessRoutes = {
    previewOrderList: defineRoute({
        method: 'POST',
        path: '/order-lists/text',
        summary: 'Match a pasted list of part numbers and quantities to listings',
        access: 'user',
        body: z.object({ text: z.string().max(MAX_ORDER_LIST_LENGTH) }),
        response: orderListPreviewSchema
    }),
    previewOrderListFile: defineRoute({
        method: 'POST',
        path: '/order-lists/file',
        summary: 'Match a CSV or XLSX list of part numbers and quantities to listings',
        access: 'user',
        upload: { maxBytes: MAX_ORDER_LIST_BYTES },
        response: orderListPreviewSchema
    }),
    previewReorder: defineRoute({
        method: 'GET',
        path: '/orders/:id/reorder',
        summary: "Match the lines of the caller's order to today's listings and prices",
        access: 'user',
        params: idParamsSchema,
        response: orderListPreviewSchema
    }),
    listFrequentParts: defineRoute({
        method: 'GET',
        path: '/me/frequent-parts',
        summary: 'List the parts that the caller orders most often, in one page',
        access: 'user',
        response: createPageSchema(frequentPartSchema)
    }),
    exportPriceList: defineRoute({
        method: 'GET',
        path: '/me/exports/price-list',
        summary: "Download the listings on sale at the caller's prices, as XLSX",
        access: 'user',
        query: priceListExportSchema,
        response: 'file'
    }),
    exportOrders: defineRoute({
        method: 'GET',
        path: '/me/exports/orders',
        summary: "Download the caller's orders of a date range and their lines, as XLSX",
        access: 'user',
        query: orderExportSchema,
        response: 'file'
    })
};
