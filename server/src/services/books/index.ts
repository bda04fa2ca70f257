export * from './books.repository';
