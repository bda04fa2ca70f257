import type { JobDefinition } from '../services/jobs';

export const ordersJobs: JobDefinition[] = [];
