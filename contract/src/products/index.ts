export * from './part-number';
export * from './products.schemas';
export * from './tier-price';
export * from './vehicles.schemas';
