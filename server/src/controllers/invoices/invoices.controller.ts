import { invoiceRoutes } from '@kho-zin/contract';
import {
    describeInvoiceDocument,
    listDealerInvoices,
    listOrderInvoices,
    readInvoiceFile,
    recordSignedInvoice
} from '../../services/invoices';
import { handleRoute } from '../route-handler';

export const invoicesHandlers = [
    handleRoute(invoiceRoutes.listOrderInvoices, ({ context, actor, params, query }) =>
        listOrderInvoices(context, actor, params.id, query)
    ),
    handleRoute(invoiceRoutes.listDealerInvoices, ({ context, actor, query }) =>
        listDealerInvoices(context, actor.store.id, query)
    ),
    handleRoute(invoiceRoutes.recordSignedInvoice, ({ context, actor, params, body, file }) =>
        recordSignedInvoice(context, actor, params.id, { ...body, bytes: file.bytes })
    ),
    handleRoute(invoiceRoutes.getInvoiceDocument, ({ context, actor, params }) =>
        describeInvoiceDocument(context, actor, params)
    ),
    handleRoute(invoiceRoutes.getInvoiceFile, ({ context, actor, params }) => readInvoiceFile(context, actor, params))
];
