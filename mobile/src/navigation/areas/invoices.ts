import type { AreaDefinition } from '../types';

export type InvoicesParamList = {
    OrderInvoices: { orderId: string };
    DealerInvoices: undefined;
};

export const invoicesArea: AreaDefinition = { screens: [] };
