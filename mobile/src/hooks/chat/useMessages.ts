import { chatRoutes, MAX_PAGE_SIZE, type ChatMessage, type Conversation } from '@kho-zin/contract';
import {
    useMutation,
    useQuery,
    useQueryClient,
    type UseMutationResult,
    type UseQueryResult
} from '@tanstack/react-query';
import { useServices } from '../../contexts/ServicesContext';
import { getMessagesKey } from '../../services/chat/messageCache';
import { getLastContiguousSeq, mergeMessages } from '../../utils/chatMessages';

const PAGE_SIZE = 30;

/** A thread opens on its latest page, extended back to the first unread message when that is near. */
function getInitialSeq({ lastSeq, readSeq, unreadCount }: Conversation): number {
    const pageStartSeq = lastSeq - PAGE_SIZE;
    return Math.max(0, lastSeq - MAX_PAGE_SIZE, unreadCount > 0 ? Math.min(readSeq, pageStartSeq) : pageStartSeq);
}

/** Order cards are read again, because their status may have changed while the socket was down. */
function getResumeSeq(known: ChatMessage[]): number {
    const firstOrderSeq = known.find(({ card }) => card?.type === 'order')?.seq ?? Infinity;
    return Math.min(getLastContiguousSeq(known), firstOrderSeq - 1);
}

/** The loaded messages of a conversation, oldest first. A refetch asks only for those that are missing. */
export function useMessages(conversation: Conversation): UseQueryResult<ChatMessage[]> {
    const { api } = useServices();
    return useQuery({
        queryKey: getMessagesKey(conversation.id),
        staleTime: 0,
        // It compares by index, so an older page would give every message a new identity.
        structuralSharing: false,
        queryFn: async ({ client, queryKey, signal }) => {
            const getKnown = (): ChatMessage[] => client.getQueryData(queryKey) ?? [];
            const after = getKnown().length > 0 ? getResumeSeq(getKnown()) : getInitialSeq(conversation);
            const fetched: ChatMessage[] = [];
            let cursor: string | undefined;
            do {
                const request = { params: { id: conversation.id }, query: { after, cursor } };
                const page = await api.call(chatRoutes.listMessages, request, signal);
                fetched.push(...page.items);
                cursor = page.nextCursor ?? undefined;
            } while (cursor);
            return mergeMessages(getKnown(), fetched);
        }
    });
}

/** `mutate(firstSeq)` adds the page before the message `firstSeq` to the thread. */
export function useOlderMessages(conversationId: string): UseMutationResult<void, Error, number> {
    const { api } = useServices();
    const queryClient = useQueryClient();
    return useMutation({
        mutationFn: async (firstSeq) => {
            const limit = Math.min(PAGE_SIZE, firstSeq - 1);
            const query = { after: firstSeq - 1 - limit, limit };
            const { items } = await api.call(chatRoutes.listMessages, { params: { id: conversationId }, query });
            queryClient.setQueryData<ChatMessage[]>(
                getMessagesKey(conversationId),
                (known) => known && mergeMessages(known, items)
            );
        }
    });
}
