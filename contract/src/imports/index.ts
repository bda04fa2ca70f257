export * from './imports.errors';
export * from './imports.routes';
