export * from './business.errors';
export * from './business.routes';
export * from './tier-ladder';
