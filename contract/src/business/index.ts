export * from './business.errors';
export * from './business.routes';
