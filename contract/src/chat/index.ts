export * from './chat.errors';
export * from './chat.routes';
export * from './chat.events';
