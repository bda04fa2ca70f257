export * from './store-summary.repository';
