export { findModelGroups } from './diagrams.repository';
export * from './diagrams.service';
export { findDraftPage } from './drafts.repository';
export * from './drafts.service';
export * from './images.service';
export * from './part-usages.repository';
export * from './parts-list-reader';
export * from './word-search';
