export * from './import-columns';
export * from './imports.errors';
export * from './imports.routes';
export * from './imports.schemas';
