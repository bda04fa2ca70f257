import type { JobDefinition } from '../services/jobs';
import { recalculateTiers } from '../services/tiers';

export const businessJobs: JobDefinition[] = [
    { name: 'tiers', title: 'Xét lên hạng theo doanh số', cron: '30 1 * * *', run: recalculateTiers }
];
