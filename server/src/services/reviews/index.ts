export { clearReviewText, listManagedReviews, listStoreReviews } from './reviews.repository';
export * from './reviews.service';
