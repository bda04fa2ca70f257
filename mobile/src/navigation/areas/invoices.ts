import { useInvoiceSync } from '../../hooks/invoices/useInvoiceSync';
import { DealerInvoicesScreen } from '../../screens/invoices/DealerInvoicesScreen';
import { OrderInvoicesScreen } from '../../screens/invoices/OrderInvoicesScreen';
import type { AreaDefinition } from '../types';

export type InvoicesParamList = {
    OrderInvoices: { orderId: string };
    DealerInvoices: undefined;
};

export const invoicesArea: AreaDefinition = {
    screens: [
        {
            name: 'OrderInvoices',
            component: OrderInvoicesScreen,
            path: 'orders/:orderId/invoices',
            requiresSignIn: true
        },
        { name: 'DealerInvoices', component: DealerInvoicesScreen, path: 'dealer/invoices', requiresSignIn: true }
    ],
    useBackgroundSync: useInvoiceSync
};
