export * from './login';
export * from './normalized-schema';
export * from './phone';
export * from './tax-code';
