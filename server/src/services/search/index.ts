export * from './indexing.service';
export { invalidateSearchLexicon } from './lexicon.service';
export * from './miss-erasure.repository';
export { findSearchMissPage } from './misses.repository';
export { deleteExpiredSearchMisses, dismissSearchMiss, recordSearchMiss } from './misses.service';
export * from './search.service';
export * from './suggestions.service';
export * from './terms.service';
