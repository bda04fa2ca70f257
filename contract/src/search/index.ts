export * from './lexicon.schemas';
export * from './search.errors';
export * from './search.routes';
export * from './search.schemas';
