import type { ChatMessage, Conversation } from '@kho-zin/contract';
import { useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useChatOutboxStore } from '../../stores/chatOutboxStore';
import { buildThreadRows, type ThreadRow } from '../../utils/chatMessages';

/** The stored and outgoing messages with their separators, latest first. */
export function useThreadRows(conversation: Conversation, messages: ChatMessage[]): ThreadRow[] {
    // The divider marks what was unread when the thread opened, and stays there while the user reads.
    const [{ id, side, readSeq, lastSeq }] = useState(conversation);
    const pendingMessages = useChatOutboxStore(
        useShallow((state) => state.messages.filter(({ conversationId }) => conversationId === id))
    );
    return useMemo(() => {
        const firstUnread = messages.find(
            (message) => message.side !== side && message.seq > readSeq && message.seq <= lastSeq
        );
        return buildThreadRows(messages, pendingMessages, firstUnread?.seq);
    }, [lastSeq, messages, pendingMessages, readSeq, side]);
}
