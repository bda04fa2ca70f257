import type { JobDefinition } from '../services/jobs';

export const searchJobs: JobDefinition[] = [];
