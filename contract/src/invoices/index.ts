export * from './invoices.errors';
export * from './invoices.routes';
export * from './invoices.schemas';
