export { findUserRecord, findUserRecordByLogin, type UserChanges, type UserRecord } from './users.repository';
export * from './users.service';
