import { invoiceRoutes } from '@kho-zin/contract';
import { useApiQuery } from '../useApiQuery';

/** Returns the number of invoices that the user's store has yet to issue. */
export function useDraftInvoiceCount(): number {
    return useApiQuery(invoiceRoutes.listDealerInvoices, { query: { limit: 1 } }).data?.draftCount ?? 0;
}
