import type { JobDefinition } from '../services/jobs';

export const businessJobs: JobDefinition[] = [];
