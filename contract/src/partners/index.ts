export * from './partners.errors';
export * from './partners.routes';
