import { emitToAudience } from './rooms';
import type { RealtimeFeature } from './socket-handler';

export const registerNotificationsRealtime: RealtimeFeature = ({ events }, io) => {
    events.subscribe('notification.created', ({ userId, notification }) =>
        emitToAudience(io, { userIds: [userId] }, 'notification.new', notification)
    );
    return [];
};
