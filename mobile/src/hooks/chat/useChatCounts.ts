import { chatRoutes } from '@kho-zin/contract';
import { useApiQuery } from '../useApiQuery';

export function useUnreadMessageCount(): number {
    return useApiQuery(chatRoutes.getChatCounts, {}).data?.unreadCount ?? 0;
}

export function useNeedsReplyCount(): number {
    return useApiQuery(chatRoutes.getChatCounts, {}).data?.needsReplyCount ?? 0;
}
