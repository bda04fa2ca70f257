import type { Context } from '../context';
import { deleteExpiredCredentials } from '../services/auth';
import { removeOrphanedFiles } from '../services/files';
import { deleteExpiredIdempotencyKeys } from '../services/idempotency';
import type { JobDefinition } from '../services/jobs';
import { mergePlatformTotals } from '../services/overview';
import { deleteExpiredRateLimits } from '../services/rate-limits';
import { deleteExpiredLookupFailures } from '../services/redemptions';

async function deleteExpiredRecords(context: Context): Promise<number> {
    const credentialCount = await deleteExpiredCredentials(context);
    const idempotencyKeyCount = await deleteExpiredIdempotencyKeys(context);
    const rateLimitCount = await deleteExpiredRateLimits(context.db);
    const lookupFailureCount = await deleteExpiredLookupFailures(context);
    return credentialCount + idempotencyKeyCount + rateLimitCount + lookupFailureCount;
}

export const maintenanceJobs: JobDefinition[] = [
    {
        name: 'delete-expired-records',
        title: 'Dọn phiên và mã đã hết hạn',
        cron: '15 * * * *',
        run: deleteExpiredRecords
    },
    {
        name: 'remove-orphaned-files',
        title: 'Dọn tệp đã xóa hoặc tải lên dở dang',
        cron: '*/5 * * * *',
        run: removeOrphanedFiles
    },
    {
        name: 'merge-totals',
        title: 'Gộp số liệu tổng quan',
        cron: '*/5 * * * *',
        run: ({ db }) => mergePlatformTotals(db)
    }
];
