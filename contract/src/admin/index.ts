export * from './admin.errors';
export * from './admin.routes';
export * from './audit-actions';
export * from './managed-user.schemas';
export * from './system.schemas';
