import type { JobDefinition } from '../services/jobs';
import { expireUnpaidOrders } from '../services/orders';

export const ordersJobs: JobDefinition[] = [
    { name: 'expire-orders', title: 'Nhắc thanh toán và hủy đơn quá hạn', cron: '* * * * *', run: expireUnpaidOrders }
];
