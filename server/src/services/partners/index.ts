export * from './partner-erasure.repository';
