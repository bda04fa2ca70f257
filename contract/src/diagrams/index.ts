export * from './diagrams.errors';
export * from './diagrams.routes';
