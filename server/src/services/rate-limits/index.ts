export * from './rate-limits.repository';
export * from './rate-limits.service';
