export * from './admin.errors';
export * from './admin.routes';
