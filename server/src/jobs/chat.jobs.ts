import type { JobDefinition } from '../services/jobs';

export const chatJobs: JobDefinition[] = [];
