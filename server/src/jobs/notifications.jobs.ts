import type { JobDefinition } from '../services/jobs';

export const notificationsJobs: JobDefinition[] = [];
