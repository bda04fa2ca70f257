// The built-in lexicon is model-written product data.
export * from './implied-kinds';
export * from './kinds';
export type * from './lexicon-types';
export * from './models';
export * from './symptoms';
export * from './words';
