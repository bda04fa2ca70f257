import type { Translation } from '../translation';
import type { invoices as vietnamese } from '../vi/invoices';

export const invoices: Translation<typeof vietnamese> = {
    title: 'VAT invoices',
    statuses: {
        draft: 'To issue',
        signed: 'Issued',
        cancelled: 'Void'
    },
    batch: 'Invoice for batch {{number}}',
    orderBatch: '{{code}} · Batch {{number}}',
    deliveredOn: 'Delivered on {{date}}',
    taxCode: 'Tax code',
    number: 'Invoice number',
    netAmount: 'Before VAT',
    vatAmount: 'VAT',
    grossAmount: 'Invoice total',
    pointsUsed: 'Of which paid in points',
    draftDocument: 'Draft',
    signedDocument: 'Signed invoice',
    draftNotice:
        'A draft is only for checking. You are notified when the store issues the signed invoice, which is valid for tax.',
    cancelledDraft: 'The order was returned, so this invoice is not to be issued.',
    cancelledSigned: 'The order was returned. The store needs to issue an adjustment to the signed invoice.',
    emptyTitle: 'No invoices yet',
    emptyMessage: 'Each batch gets an invoice here once it is delivered.',
    backToOrder: 'Back to the order',
    queueEmpty: {
        draft: {
            title: 'No invoices to issue',
            message: 'A draft appears here when you deliver a batch of an order that asks for VAT.'
        },
        signed: {
            title: 'No invoices issued yet',
            message: 'Record signed invoices under To issue.'
        },
        cancelled: {
            title: 'No void invoices',
            message: 'The invoices of returned orders appear here.'
        }
    },
    signing: {
        title: 'Record the signed invoice',
        edit: 'Edit',
        series: 'Series',
        seriesPlaceholder: 'Optional, such as 1C27TAA',
        file: 'Invoice file',
        filePlaceholder: 'Choose a PDF or a photo',
        fileHint: 'Download it from the store’s e-invoice software.',
        submit: 'Save and send to the buyer',
        saved: 'The invoice was sent to the buyer.'
    }
};
