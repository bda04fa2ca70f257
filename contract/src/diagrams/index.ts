export * from './diagram-content';
export * from './diagrams.errors';
export * from './diagrams.routes';
export * from './diagrams.schemas';
