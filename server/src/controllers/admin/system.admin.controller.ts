import { adminRoutes } from '@kho-zin/contract';
import { getScheduledJob, JOBS } from '../../jobs';
import { listAuditEntries } from '../../services/audit';
import { listJobStatuses, requestJobRun } from '../../services/jobs';
import { getPlatformOverview } from '../../services/overview';
import { sendTestMail } from '../../services/settings';
import { handleRoute } from '../route-handler';

export const systemAdminHandlers = [
    handleRoute(adminRoutes.getOverview, ({ context }) => getPlatformOverview(context)),
    handleRoute(adminRoutes.listAuditEntries, ({ context, query }) => listAuditEntries(context.db, query)),
    handleRoute(adminRoutes.listJobs, ({ context }) => listJobStatuses(context, JOBS)),
    handleRoute(adminRoutes.runJob, ({ context, actor, params }) =>
        requestJobRun(context, actor, getScheduledJob(params.name))
    ),
    handleRoute(adminRoutes.sendTestMail, ({ context, actor, body }) => sendTestMail(context, actor, body.to))
];
