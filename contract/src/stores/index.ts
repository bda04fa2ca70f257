export * from './stores.errors';
export * from './stores.routes';
export * from './store-summary';
export * from './bank-account';
