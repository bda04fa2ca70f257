import { notificationRoutes } from '@kho-zin/contract';
import { useApiQuery } from '../useApiQuery';

export function useUnreadNotificationCount(): number {
    return useApiQuery(notificationRoutes.getUnreadNotificationCount, {}).data?.unreadCount ?? 0;
}
