import { deleteExpiredCredentials } from '../services/auth';
import { deleteExpiredIdempotencyKeys } from '../services/idempotency';
import type { JobDefinition } from '../services/jobs';
import { deleteExpiredRateLimits } from '../services/rate-limits';

export const maintenanceJobs: JobDefinition[] = [
    {
        name: 'delete-expired-records',
        title: 'Dọn phiên và mã đã hết hạn',
        cron: '15 * * * *',
        run: async (context) => {
            const deletedCounts = await Promise.all([
                deleteExpiredCredentials(context),
                deleteExpiredIdempotencyKeys(context),
                deleteExpiredRateLimits(context.db)
            ]);
            return deletedCounts.reduce((total, count) => total + count);
        }
    }
];
