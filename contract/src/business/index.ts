export * from './business.errors';
export * from './business.routes';
export * from './export.schemas';
export * from './order-list-resolution';
export * from './order-list.schemas';
export * from './tier-ladder';
