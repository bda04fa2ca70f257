export {
    findUserRecord,
    findUserRecordByLogin,
    lockUserRecord,
    type UserChanges,
    type UserRecord
} from './users.repository';
export * from './users.service';
