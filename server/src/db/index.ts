export * from './advisory-lock';
export type { Database } from './database';
export * from './pagination';
export { definePreparedQuery, type ParamFactory } from './prepared-query';
export * from './sql-helpers';
export type { Tables } from './tables';
