export * from './address';
export * from './places';
