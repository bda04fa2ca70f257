import { getVietnamDate, type ChatMessage } from '@kho-zin/contract';
import type { PendingMessage } from '../stores/chatOutboxStore';

/** Returns each message once, in the server's order. An incoming copy replaces the known one. */
export function mergeMessages(known: ChatMessage[], incoming: ChatMessage[]): ChatMessage[] {
    const messagesBySeq = new Map([...known, ...incoming].map((message) => [message.seq, message]));
    return [...messagesBySeq.values()].sort((left, right) => left.seq - right.seq);
}

/** Returns the last sequence number before the first gap in `messages`, or 0 when there are none. */
export function getLastContiguousSeq(messages: ChatMessage[]): number {
    return messages.find(({ seq }, index) => messages[index + 1]?.seq !== seq + 1)?.seq ?? 0;
}

type MessageRow = { type: 'message'; message: ChatMessage } | { type: 'pending'; message: PendingMessage };
export type ThreadRow = { key: string } & (MessageRow | { type: 'day'; createdAt: string } | { type: 'unread' });

/** Returns the rows of a thread, latest first, as an inverted list takes them. */
export function buildThreadRows(
    messages: ChatMessage[],
    pendingMessages: PendingMessage[],
    firstUnreadSeq: number | undefined
): ThreadRow[] {
    const rows: ThreadRow[] = [];
    let currentDay = '';

    function addDaySeparator(createdAt: string): void {
        const day = getVietnamDate(createdAt);
        // A phone's clock can be behind the server's, and a day must not appear twice.
        if (day <= currentDay) return;
        currentDay = day;
        rows.push({ key: day, type: 'day', createdAt });
    }

    for (const message of messages) {
        addDaySeparator(message.createdAt);
        if (message.seq === firstUnreadSeq) rows.push({ key: 'unread', type: 'unread' });
        rows.push({ key: String(message.seq), type: 'message', message });
    }
    for (const message of pendingMessages) {
        if (messages.some(({ clientId }) => clientId === message.clientId)) continue;
        addDaySeparator(message.createdAt);
        rows.push({ key: message.clientId, type: 'pending', message });
    }
    return rows.reverse();
}
