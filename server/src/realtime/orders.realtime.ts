import { emitToAudience } from './rooms';
import type { RealtimeFeature } from './socket-handler';

export const registerOrdersRealtime: RealtimeFeature = ({ events }, io) => {
    events.subscribe('order.changed', ({ orderId, buyerId, storeId, status }) => {
        emitToAudience(io, { userIds: buyerId ? [buyerId] : [], storeId, admins: true }, 'order.status', {
            orderId,
            status
        });
        emitToAudience(io, { storeId, admins: true }, 'data.changed', { topic: 'queues' });
    });
    return [];
};
