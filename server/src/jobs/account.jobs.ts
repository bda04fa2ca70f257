import type { JobDefinition } from '../services/jobs';

export const accountJobs: JobDefinition[] = [];
