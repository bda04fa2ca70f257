export * from './cells';
export { detectHeader, getHeaderTexts, type Header } from './header';
export * from './read-spreadsheet';
export { createRowLimitError, MAX_TITLE_ROWS, type Cell, type Sheet, type SheetRow } from './sheet';
export * from './xlsx-writer';
