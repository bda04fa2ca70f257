import { z } from 'zod';
import { createIssueOptions, createPageSchema, idSchema, pageQuerySchema, timestampSchema } from '../core';

/** A `draft` waits for the store's signed e-invoice. The invoices of a returned order are `cancelled`. */
export const invoiceStatusSchema = z.enum(['draft', 'signed', 'cancelled']);
export type InvoiceStatus = z.output<typeof invoiceStatusSchema>;

export const invoiceDocumentKindSchema = z.enum(['draft', 'signed']);
export type InvoiceDocumentKind = z.output<typeof invoiceDocumentKindSchema>;

/** The VAT invoice of one delivered batch. Over a delivered order, its first four amounts add up to the order's. */
export const invoiceSchema = z.object({
    id: idSchema,
    orderId: idSchema,
    orderCode: z.string(),
    batchNumber: z.int(),
    status: invoiceStatusSchema,
    buyer: z.object({ taxCode: z.string(), company: z.string(), address: z.string() }),
    subtotal: z.int(),
    shippingFee: z.int(),
    pointsUsed: z.int(),
    total: z.int(),
    /** The VAT included in `subtotal` + `shippingFee`. Points are a means of payment, so they do not lower it. */
    vatAmount: z.int(),
    signedSeries: z.string().nullable(),
    signedNumber: z.string().nullable(),
    /** For the document viewer; null once the invoice is cancelled. */
    draftDocumentUrl: z.string().nullable(),
    signedDocumentUrl: z.string().nullable(),
    /** When the batch was delivered. */
    createdAt: timestampSchema
});
export type Invoice = z.output<typeof invoiceSchema>;

export const dealerInvoiceQuerySchema = pageQuerySchema.extend({ status: invoiceStatusSchema.default('draft') });
export type DealerInvoiceQuery = z.output<typeof dealerInvoiceQuerySchema>;

/** `draftCount` stops at MAX_ORDER_QUEUE_COUNT. */
export const dealerInvoicePageSchema = createPageSchema(invoiceSchema).extend({ draftCount: z.int() });
export type DealerInvoicePage = z.output<typeof dealerInvoicePageSchema>;

export const signedInvoiceSchema = z.object({
    series: z
        .string()
        .trim()
        .toUpperCase()
        .refine(
            (series) => /^([A-Z0-9]{6,7})?$/.test(series),
            createIssueOptions({
                vi: 'Ký hiệu gồm 6 hoặc 7 chữ và số, ví dụ 1C27TAA',
                en: 'The series has 6 or 7 letters and digits, such as 1C27TAA'
            })
        )
        .default(''),
    number: z
        .string()
        .trim()
        .refine(
            (number) => /^\d{1,8}$/.test(number),
            createIssueOptions({ vi: 'Nhập số hóa đơn, tối đa 8 chữ số', en: 'Enter the number, of up to 8 digits' })
        )
});
export type SignedInvoiceInput = z.output<typeof signedInvoiceSchema>;
