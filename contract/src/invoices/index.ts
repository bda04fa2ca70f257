export * from './invoices.errors';
export * from './invoices.routes';
