export type * from './job-definition';
export * from './jobs.service';
export * from './job-monitoring.service';
