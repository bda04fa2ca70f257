import { invoiceRoutes } from '@kho-zin/contract';
import { useBatchedInvalidation } from '../useBatchedInvalidation';
import { useReconnect, useServerEvent } from '../useRealtime';

export const INVOICE_QUERY_ROUTES = [invoiceRoutes.listOrderInvoices, invoiceRoutes.listDealerInvoices];

/** Mounted once. Every change to an invoice is announced as a change to its order. */
export function useInvoiceSync(): void {
    const refetchInvoices = useBatchedInvalidation(INVOICE_QUERY_ROUTES);
    useServerEvent('order.status', refetchInvoices);
    useReconnect(refetchInvoices);
}
