export * from './search.errors';
export * from './search.routes';
