export { deleteExpiredLookupFailures } from './entry-lockout.service';
export * from './redemption.service';
export { findManagedRedemptions, findRedemptions } from './redemption-views.repository';
export { redactReversalReasons } from './redemptions.repository';
export * from './reversal.service';
