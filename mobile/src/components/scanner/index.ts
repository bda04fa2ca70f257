export * from './CodeScanner';
