export * from './exports.service';
export * from './file-import.service';
export * from './import-jobs.service';
export { findImportPage } from './imports.repository';
export * from './imports.service';
