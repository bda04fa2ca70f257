import { chatRoutes, type Conversation, type ConversationChanges } from '@kho-zin/contract';
import { useQueryClient } from '@tanstack/react-query';
import { getConversationKey } from '../../services/chat/messageCache';
import { useApiMutation } from '../useApiMutation';
import { useInvalidateRoutes } from '../useInvalidateRoutes';
import { CHAT_LIST_ROUTES } from './useChatSync';

export function useCacheConversation(): (conversation: Conversation) => void {
    const queryClient = useQueryClient();
    return (conversation) => queryClient.setQueryData(getConversationKey(conversation.id), conversation);
}

export function useUpdateConversation(id: string): (changes: ConversationChanges) => void {
    const update = useApiMutation(chatRoutes.updateConversation, {
        invalidates: CHAT_LIST_ROUTES,
        onSuccess: useCacheConversation()
    });
    return (body) => update.mutate({ params: { id }, body });
}

interface AssignmentControls {
    /** Null releases the conversation. */
    assignTo: (assigneeId: string | null) => void;
    isAssigning: boolean;
}

export function useAssignConversation({ id, assignee }: Conversation): AssignmentControls {
    const invalidateRoutes = useInvalidateRoutes();
    const assign = useApiMutation(chatRoutes.assignConversation, {
        invalidates: CHAT_LIST_ROUTES,
        onSuccess: useCacheConversation(),
        onError: () => invalidateRoutes([chatRoutes.getConversation])
    });
    return {
        assignTo: (assigneeId) =>
            assign.mutate({ params: { id }, body: { assigneeId, expectedAssigneeId: assignee?.id } }),
        isAssigning: assign.isPending
    };
}
