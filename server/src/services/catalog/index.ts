export { loadFitmentIndex, type FitmentIndex } from './fitment.repository';
export * from './listing-record';
export * from './listing-writes.service';
