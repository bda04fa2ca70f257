export { invoicesHandlers } from './invoices.controller';
