import { z } from 'zod';
import { createPageSchema, defineRoute, idParamsSchema, pageQuerySchema } from '../core';
import {
    importDetailSchema,
    importRowQuerySchema,
    importRowSchema,
    importSummarySchema,
    importTargetSchema,
    MAX_SPREADSHEET_BYTES,
    MAX_SPREADSHEET_SHEETS,
    sheetLayoutSchema
} from './imports.schemas';

export const importRoutes = {
    listImports: defineRoute({
        method: 'GET',
        path: '/admin/imports',
        summary: 'List recent imports, newest first',
        access: 'admin',
        query: pageQuerySchema,
        response: createPageSchema(importSummarySchema)
    }),
    uploadImport: defineRoute({
        method: 'POST',
        path: '/admin/imports',
        summary: 'Upload a CSV, TSV or XLSX file and detect its columns',
        access: 'admin',
        upload: { maxBytes: MAX_SPREADSHEET_BYTES },
        body: importTargetSchema,
        response: importDetailSchema
    }),
    getImport: defineRoute({
        method: 'GET',
        path: '/admin/imports/:id',
        summary: 'Get an import with its status and progress',
        access: 'admin',
        params: idParamsSchema,
        response: importDetailSchema
    }),
    previewImport: defineRoute({
        method: 'POST',
        path: '/admin/imports/:id/preview',
        summary: 'Start checking every row with the given columns, changing nothing',
        access: 'admin',
        params: idParamsSchema,
        body: z.object({ layouts: z.array(sheetLayoutSchema).max(MAX_SPREADSHEET_SHEETS) }),
        response: importDetailSchema
    }),
    applyImport: defineRoute({
        method: 'POST',
        path: '/admin/imports/:id/apply',
        summary: 'Start applying the good rows of a previewed import',
        access: 'admin',
        params: idParamsSchema,
        response: importDetailSchema
    }),
    listImportRows: defineRoute({
        method: 'GET',
        path: '/admin/imports/:id/rows',
        summary: "List an import's rows of one outcome",
        access: 'admin',
        params: idParamsSchema,
        query: importRowQuerySchema,
        response: createPageSchema(importRowSchema.extend({ position: z.int() }))
    }),
    downloadImportErrors: defineRoute({
        method: 'GET',
        path: '/admin/imports/:id/errors',
        summary: "Download an import's errors as XLSX",
        access: 'admin',
        params: idParamsSchema,
        response: 'file'
    }),
    downloadImportTemplate: defineRoute({
        method: 'GET',
        path: '/admin/import-template',
        summary: 'Download an empty XLSX file with the expected columns',
        access: 'admin',
        query: importTargetSchema.pick({ kind: true }),
        response: 'file'
    }),
    exportCatalog: defineRoute({
        method: 'GET',
        path: '/admin/catalog-export',
        summary: "Download a store's price list or a reference table as an importable XLSX file",
        access: 'admin',
        query: importTargetSchema,
        response: 'file'
    })
};
