export * from './auth.errors';
export * from './auth.routes';
export * from './auth.schemas';
export * from './user.schemas';
