export * from './bank-account';
export * from './sales.schemas';
export * from './store-summary';
export * from './store.schemas';
export * from './stores.errors';
export * from './stores.routes';
export * from './team.schemas';
