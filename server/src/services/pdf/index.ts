export * from './pdf-blocks';
export * from './pdf-document';
export * from './pdf-table';
