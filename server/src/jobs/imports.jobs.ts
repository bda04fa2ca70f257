import type { JobDefinition } from '../services/jobs';

export const importsJobs: JobDefinition[] = [];
