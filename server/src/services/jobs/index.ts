export type * from './job-definition';
export * from './jobs.service';
