export type InvoicesTables = object;
