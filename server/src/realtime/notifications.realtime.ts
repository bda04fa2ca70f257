import { QUEUE_ORDER_MAIL_JOB } from '../services/notifications';
import { createCoalescedTask } from './coalesced-task';
import { emitToAudience } from './rooms';
import type { RealtimeFeature } from './socket-handler';

const MAIL_BATCH_DELAY_MS = 500;

export const registerNotificationsRealtime: RealtimeFeature = ({ events, jobQueue, logger }, io) => {
    events.subscribe('notification.created', ({ userId, notification }) =>
        emitToAudience(io, { userIds: [userId] }, 'notification.new', notification)
    );
    events.subscribe(
        'mail.pending',
        createCoalescedTask(io, logger, MAIL_BATCH_DELAY_MS, () => jobQueue.send(QUEUE_ORDER_MAIL_JOB, {}))
    );
    return [];
};
