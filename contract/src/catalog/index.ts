export * from './catalog.errors';
export * from './catalog.routes';
export * from './listing.schemas';
export * from './part-reference.schemas';
export * from './price-change';
export * from './product.schemas';
