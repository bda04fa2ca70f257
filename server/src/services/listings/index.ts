export * from './listings.repository';
export * from './part-offers.service';
export * from './substitutes.repository';
