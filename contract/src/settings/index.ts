export * from './settings.routes';
export * from './settings.schemas';
