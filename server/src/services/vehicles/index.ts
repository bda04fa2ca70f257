export { findModelLineId, findOrCreateModelLines, VEHICLES_CACHE } from './line-names.service';
export * from './makers.service';
export { findModelCode, lockModelCode } from './model-codes.repository';
export * from './model-codes.service';
export { findManagedModelLinePage, selectModelLines } from './model-lines.repository';
export * from './model-lines.service';
export { findPrimaryBike } from './saved-bikes.repository';
export * from './saved-bikes.service';
