import { createPageSchema, defineRoute, idParamsSchema, idSchema, MAX_PDF_BYTES, pageQuerySchema } from '../core';
import { pagedDocumentSchema } from '../orders';
import {
    dealerInvoicePageSchema,
    dealerInvoiceQuerySchema,
    invoiceDocumentKindSchema,
    invoiceSchema,
    signedInvoiceSchema
} from './invoices.schemas';

const documentParamsSchema = idParamsSchema.extend({ kind: invoiceDocumentKindSchema });

export const invoiceRoutes = {
    listOrderInvoices: defineRoute({
        method: 'GET',
        path: '/orders/:id/invoices',
        summary: "List an order's VAT invoices, oldest first",
        access: 'user',
        params: idParamsSchema,
        query: pageQuerySchema,
        response: createPageSchema(invoiceSchema)
    }),
    listDealerInvoices: defineRoute({
        method: 'GET',
        path: '/dealer/invoices',
        summary: "List the store's invoices: drafts oldest first, the others newest first",
        access: 'staff',
        query: dealerInvoiceQuerySchema,
        response: dealerInvoicePageSchema
    }),
    recordSignedInvoice: defineRoute({
        method: 'POST',
        path: '/invoices/:id/signed',
        summary: "Record or replace the signed e-invoice's number and file, a PDF or a photo",
        access: 'user',
        params: idParamsSchema,
        body: signedInvoiceSchema,
        upload: { maxBytes: MAX_PDF_BYTES },
        response: invoiceSchema
    }),
    getInvoiceDocument: defineRoute({
        method: 'GET',
        path: '/invoices/:id/documents/:kind',
        summary: 'Describe the pages of the draft or the signed invoice',
        access: 'user',
        params: documentParamsSchema,
        response: pagedDocumentSchema
    }),
    getInvoiceFile: defineRoute({
        method: 'GET',
        path: '/invoices/:id/documents/:kind/files/:fileId',
        summary: 'Download an invoice or the image of one of its pages',
        access: 'user',
        params: documentParamsSchema.extend({ fileId: idSchema }),
        response: 'file'
    })
};
