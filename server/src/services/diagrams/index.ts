export * from './part-usages.repository';
