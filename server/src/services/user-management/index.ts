export * from './managed-users.service';
export * from './user-actions.service';
