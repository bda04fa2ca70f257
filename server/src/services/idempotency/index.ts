export type { IdempotencyKey } from './idempotency.repository';
export * from './idempotency.service';
