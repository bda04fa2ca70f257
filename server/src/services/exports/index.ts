export * from './exports.service';
