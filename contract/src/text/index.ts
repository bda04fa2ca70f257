export * from './fold-text';
export * from './number-format';
export * from './vietnam-time';
