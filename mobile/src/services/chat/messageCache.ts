import { chatRoutes, type ChatMessage, type Conversation, type ServerEventPayload } from '@kho-zin/contract';
import type { QueryClient, QueryKey } from '@tanstack/react-query';
import { getLastContiguousSeq, mergeMessages } from '../../utils/chatMessages';
import { getQueryKey, getRouteKey } from '../../utils/queryKeys';

/** The cached value is every loaded message of the conversation, oldest first. */
export function getMessagesKey(conversationId: string): QueryKey {
    return [...getRouteKey(chatRoutes.listMessages), conversationId];
}

export function getConversationKey(id: string): QueryKey {
    return getQueryKey(chatRoutes.getConversation, { params: { id } });
}

/** Moves a sequence number of the cached conversation forward; a late event never moves it back. */
function advanceSeq(
    queryClient: QueryClient,
    id: string,
    field: 'lastSeq' | 'readSeq' | 'peerReadSeq',
    seq: number
): void {
    queryClient.setQueryData<Conversation>(getConversationKey(id), (conversation) =>
        conversation && conversation[field] < seq ? { ...conversation, [field]: seq } : undefined
    );
}

/** Adds a stored message to its thread, and fetches any that it overtook. */
export function cacheMessage(queryClient: QueryClient, message: ChatMessage): void {
    const queryKey = getMessagesKey(message.conversationId);
    advanceSeq(queryClient, message.conversationId, 'lastSeq', message.seq);
    const cachedMessages = queryClient.getQueryData<ChatMessage[]>(queryKey);
    if (cachedMessages) queryClient.setQueryData(queryKey, mergeMessages(cachedMessages, [message]));
    if (cachedMessages && message.seq <= getLastContiguousSeq(cachedMessages) + 1) return;
    // Invalidation alone would reuse a first fetch in flight, whose reply may predate the message.
    void queryClient.cancelQueries({ queryKey }).then(() => queryClient.invalidateQueries({ queryKey }));
}

export function cacheReadPosition(
    queryClient: QueryClient,
    { conversationId, side, seq }: ServerEventPayload<'conversation.read'>
): void {
    const ownSide = queryClient.getQueryData<Conversation>(getConversationKey(conversationId))?.side;
    advanceSeq(queryClient, conversationId, side === ownSide ? 'readSeq' : 'peerReadSeq', seq);
}

export function cacheOrderStatus(
    queryClient: QueryClient,
    { orderId, status }: ServerEventPayload<'order.status'>
): void {
    queryClient.setQueriesData<ChatMessage[]>({ queryKey: getRouteKey(chatRoutes.listMessages) }, (messages) =>
        messages?.map((message) =>
            message.card?.type === 'order' && message.card.orderId === orderId
                ? { ...message, card: { ...message.card, status } }
                : message
        )
    );
}
