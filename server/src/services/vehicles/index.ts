export * from './line-names.service';
export { selectModelCodes } from './model-codes.repository';
export * from './model-codes.service';
export { selectModelLines } from './model-lines.repository';
export { findPrimaryBike } from './saved-bikes.repository';
