import { chatRoutes } from '@kho-zin/contract';
import { useQueryClient } from '@tanstack/react-query';
import {
    cacheMessage,
    cacheOrderStatus,
    cacheReadPosition,
    getConversationKey
} from '../../services/chat/messageCache';
import { getRouteKey } from '../../utils/queryKeys';
import { useBatchedInvalidation } from '../useBatchedInvalidation';
import { useInvalidateRoutes } from '../useInvalidateRoutes';
import { useReconnect, useServerEvent } from '../useRealtime';

export const CHAT_LIST_ROUTES = [chatRoutes.listConversations, chatRoutes.listInbox, chatRoutes.getChatCounts];
const ORDER_ROUTES = [chatRoutes.listConversationOrders, chatRoutes.getChatBuyerProfile];

/** Mounted once. Applies the socket's chat events to the cache, and fetches what a disconnect made it miss. */
export function useChatSync(): void {
    const queryClient = useQueryClient();
    const invalidateRoutes = useInvalidateRoutes();
    const refreshLists = useBatchedInvalidation(CHAT_LIST_ROUTES);
    const refreshAssignees = useBatchedInvalidation([
        chatRoutes.listInbox,
        chatRoutes.getConversation,
        chatRoutes.listChatAssignees
    ]);

    useServerEvent('message.new', (message) => {
        cacheMessage(queryClient, message);
        refreshLists();
    });
    useServerEvent('conversation.read', (readPosition) => {
        cacheReadPosition(queryClient, readPosition);
        refreshLists();
    });
    useServerEvent('conversation.changed', ({ conversationId }) => {
        void queryClient.invalidateQueries({ queryKey: getConversationKey(conversationId) });
        refreshLists();
    });
    useServerEvent('order.status', (change) => {
        cacheOrderStatus(queryClient, change);
        invalidateRoutes(ORDER_ROUTES);
    });
    useServerEvent('data.changed', ({ topic }) => {
        if (topic === 'savedReplies') invalidateRoutes([chatRoutes.listSavedReplies]);
        // Removing a member releases that member's conversations.
        if (topic === 'queues') refreshAssignees();
    });
    useReconnect(() => {
        // A thread places its unread divider when it opens, so it must not open on an outdated conversation.
        queryClient.removeQueries({ queryKey: getRouteKey(chatRoutes.getConversation), type: 'inactive' });
        invalidateRoutes([...CHAT_LIST_ROUTES, chatRoutes.getConversation, chatRoutes.listMessages]);
    });
}
