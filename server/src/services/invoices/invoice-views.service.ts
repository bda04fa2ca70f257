import {
    buildRouteUrl,
    invoiceRoutes,
    type DealerInvoicePage,
    type DealerInvoiceQuery,
    type Invoice,
    type InvoiceDocumentKind,
    type Page,
    type PageQuery
} from '@kho-zin/contract';
import type { Context } from '../../context';
import { assertCanReadOrder, type Actor } from '../access';
import {
    countDraftInvoices,
    findOrderInvoicePage,
    findStoreInvoicePage,
    getOrderOwners,
    type InvoiceRecord
} from './invoices.repository';

export function buildInvoiceView(record: InvoiceRecord): Invoice {
    const { storeId, buyerId, orderStatus, payMethod, draftDocumentId, signedDocumentId, ...invoice } = record;
    const buildDocumentUrl = (kind: InvoiceDocumentKind): string =>
        buildRouteUrl(invoiceRoutes.getInvoiceDocument, { id: invoice.id, kind });
    return {
        ...invoice,
        draftDocumentUrl: invoice.status === 'cancelled' ? null : buildDocumentUrl('draft'),
        signedDocumentUrl: signedDocumentId && buildDocumentUrl('signed')
    };
}

export async function listOrderInvoices(
    { db }: Context,
    actor: Actor,
    orderId: string,
    page: PageQuery
): Promise<Page<Invoice>> {
    assertCanReadOrder(actor, await getOrderOwners(db, orderId));
    const { items, nextCursor } = await findOrderInvoicePage(db, orderId, page);
    return { items: items.map(buildInvoiceView), nextCursor };
}

export async function listDealerInvoices(
    { db }: Context,
    storeId: string,
    query: DealerInvoiceQuery
): Promise<DealerInvoicePage> {
    const [{ items, nextCursor }, draftCount] = await Promise.all([
        findStoreInvoicePage(db, storeId, query),
        countDraftInvoices(db, storeId)
    ]);
    return { items: items.map(buildInvoiceView), nextCursor, draftCount };
}
