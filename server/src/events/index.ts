export type * from './domain-event';
export { getCachedValue, invalidateCache } from './process-cache';
