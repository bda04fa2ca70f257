import type { ServerEventPayload } from '@kho-zin/contract';
import { useEffect, useRef, useState } from 'react';
import { useCurrentUser } from '../useCurrentUser';
import { useEmitEvent, useServerEvent } from '../useRealtime';

const TYPING_INTERVAL_MS = 3000;
const TYPING_TIMEOUT_MS = 5000;

/** Returns a function to call on each keystroke; it tells the other participants at most once per interval. */
export function useAnnounceTyping(conversationId: string): () => void {
    const emit = useEmitEvent();
    const lastSentAt = useRef(0);
    return () => {
        if (Date.now() - lastSentAt.current < TYPING_INTERVAL_MS) return;
        lastSentAt.current = Date.now();
        // The indicator is a hint, so losing it needs no message.
        emit('typing.send', { conversationId }).catch(() => undefined);
    };
}

/** Returns the name of whoever else is typing in the conversation, a colleague included. */
export function useTypingUserName(conversationId: string): string | undefined {
    const userId = useCurrentUser()?.id;
    const [typist, setTypist] = useState<ServerEventPayload<'conversation.typing'>>();

    useServerEvent('conversation.typing', (event) => {
        if (event.conversationId === conversationId && event.userId !== userId) setTypist(event);
    });
    useServerEvent('message.new', (message) => {
        if (message.conversationId !== conversationId) return;
        setTypist((current) => (current?.userId === message.senderId ? undefined : current));
    });
    useEffect(() => {
        if (!typist) return undefined;
        const timer = setTimeout(() => setTypist(undefined), TYPING_TIMEOUT_MS);
        return () => clearTimeout(timer);
    }, [typist]);
    return typist?.displayName;
}
