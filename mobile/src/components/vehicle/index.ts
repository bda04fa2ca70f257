export * from './BikeImage';
