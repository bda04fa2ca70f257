export { findAddresses } from './addresses.repository';
export * from './addresses.service';
