export * from './erasure.service';
