export * from './points.errors';
export * from './points.routes';
export * from './points.schemas';
