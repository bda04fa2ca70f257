import type { JobDefinition } from '../services/jobs';
import { QUEUE_ORDER_MAIL_JOB, queueOrderMail, SEND_ORDER_MAIL_JOB, sendOrderMail } from '../services/notifications';

export const notificationsJobs: JobDefinition[] = [
    // A new notification also triggers this job; the schedule covers a process that stopped before doing so.
    { name: QUEUE_ORDER_MAIL_JOB, title: 'Xếp hàng thư báo đơn hàng', cron: '* * * * *', run: queueOrderMail },
    { name: SEND_ORDER_MAIL_JOB, title: 'Gửi thư báo đơn hàng', run: sendOrderMail }
];
