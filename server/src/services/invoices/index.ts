export * from './invoice-documents.service';
export * from './invoice-issuance.service';
export { listDealerInvoices, listOrderInvoices } from './invoice-views.service';
export { cancelOrderInvoices } from './invoices.repository';
