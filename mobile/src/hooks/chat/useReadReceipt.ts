import { chatRoutes, type ChatMessage, type Conversation } from '@kho-zin/contract';
import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { getLastContiguousSeq } from '../../utils/chatMessages';
import { useApiMutation } from '../useApiMutation';
import { useIsOnline } from '../useIsOnline';

/** Marks the other side's messages as read, but only while the thread is really on screen. */
export function useReadReceipt({ id, side, readSeq }: Conversation, messages: ChatMessage[]): void {
    const isScreenFocused = useIsFocused();
    const isAppActive = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
    const isOnline = useIsOnline();
    const { mutate: markRead } = useApiMutation(chatRoutes.markConversationRead, { silentErrors: 'all' });

    const lastContiguousSeq = getLastContiguousSeq(messages);
    const seq = messages.findLast((message) => message.side !== side && message.seq <= lastContiguousSeq)?.seq ?? 0;
    const isDue = isScreenFocused && isAppActive && isOnline && seq > readSeq;
    useEffect(() => {
        if (isDue) markRead({ params: { id }, body: { seq } });
    }, [id, isDue, markRead, seq]);
}
