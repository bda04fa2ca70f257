export * from './account.errors';
export * from './account.routes';
export * from './address.schemas';
export * from './deletion.schemas';
export * from './profile.schemas';
