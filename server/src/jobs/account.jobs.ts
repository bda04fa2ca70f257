import { eraseDueAccounts } from '../services/erasure';
import type { JobDefinition } from '../services/jobs';

export const accountJobs: JobDefinition[] = [
    {
        name: 'erase-accounts',
        title: 'Xóa các tài khoản đã hết thời gian chờ',
        cron: '*/5 * * * *',
        run: eraseDueAccounts
    }
];
