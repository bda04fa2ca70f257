export * from './part-number.service';
export { findPrefixPage } from './reference.repository';
export * from './reference.service';
