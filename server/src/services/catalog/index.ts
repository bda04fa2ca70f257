export * from './fitment';
export * from './fitment.repository';
export * from './listing-edits.service';
export { deleteUnusedListingImages, uploadListingImage } from './listing-images.service';
export * from './listing-options.repository';
export * from './listing-record';
export {
    findActiveListingRecordPage,
    findListingStore,
    findStoreListingRecords,
    type ListingStore
} from './listing-records.repository';
export * from './listing-writes.service';
export { countListingsUnderReview, findListingStoreIds } from './managed-listings.repository';
export { getListing, listListings, listStockMovements } from './managed-listings.service';
export { insertSubstituteLinks, upsertPartPrefixes } from './part-references.repository';
export { addSubstitute, removePartPrefix, removeSubstitute, savePartPrefix } from './part-references.service';
export * from './price-changes.service';
export * from './products.service';
