import { defineRoute } from '../core';
import {
    pointsStatementQuerySchema,
    pointsStatementSchema,
    salesScopeSchema,
    salesSummaryQuerySchema,
    salesSummarySchema,
    storeStatementListSchema
} from './sales.schemas';

export const salesRoutes = {
    getDealerSales: defineRoute({
        method: 'GET',
        path: '/dealer/sales',
        summary: "Get the store's sales of today, this month and each recent day",
        access: 'staff',
        query: salesSummaryQuerySchema,
        response: salesSummarySchema
    }),
    getDealerPointsStatement: defineRoute({
        method: 'GET',
        path: '/dealer/points-statement',
        summary: "Get the store's points statement of a month",
        access: 'staff',
        query: pointsStatementQuerySchema,
        response: pointsStatementSchema
    }),
    getAdminSales: defineRoute({
        method: 'GET',
        path: '/admin/sales',
        summary: 'Get the sales of one store or of all stores',
        access: 'admin',
        query: salesSummaryQuerySchema.extend(salesScopeSchema.shape),
        response: salesSummarySchema
    }),
    getAdminPointsStatement: defineRoute({
        method: 'GET',
        path: '/admin/points-statement',
        summary: "Get a month's points statement of one store or of all stores",
        access: 'admin',
        query: pointsStatementQuerySchema.extend(salesScopeSchema.shape),
        response: pointsStatementSchema
    }),
    listStoreStatements: defineRoute({
        method: 'GET',
        path: '/admin/points-statement/stores',
        summary: 'List the points owed to each store for a month, largest first',
        access: 'admin',
        query: pointsStatementQuerySchema,
        response: storeStatementListSchema
    })
};
