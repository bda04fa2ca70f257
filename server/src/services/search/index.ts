export * from './indexing.service';
