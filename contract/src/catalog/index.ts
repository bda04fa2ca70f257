export * from './catalog.errors';
export * from './catalog.routes';
