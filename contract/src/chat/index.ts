export * from './chat.errors';
export * from './chat.routes';
export * from './chat.events';
export * from './chat-report.schemas';
export * from './conversation.schemas';
export * from './message.schemas';
