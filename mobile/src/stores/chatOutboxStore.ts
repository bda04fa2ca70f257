import { create } from 'zustand';
import { createUuid } from '../utils/createUuid';
import { EMPTY_DRAFT, getDraft, hasContent, updateDraft, type ChatDraft } from './chatDraftStore';
import { createAccountStore } from './createAccountStore';

/** A message that the server has not acknowledged. It outlives its screen and a restart of the app. */
export interface PendingMessage extends ChatDraft {
    conversationId: string;
    clientId: string;
    createdAt: string;
    /** The ids of the photos that are uploaded so far, in order. */
    photoIds: string[];
    /** An `interrupted` message is sent again after a reconnect; a `refused` one only when the user asks. */
    status: 'sending' | 'interrupted' | 'refused';
}

export const useChatOutboxStore = createAccountStore<{ messages: PendingMessage[] }>('chatOutbox', () => ({
    messages: []
}));

/** The uploaded fraction of each message's photos, by client id. It changes too often to be persisted. */
export const useUploadProgressStore = create<Record<string, number | undefined>>(() => ({}));

/** Moves the draft to the outbox. A second tap finds the draft empty and does nothing. */
export function sendDraft(conversationId: string): void {
    const draft = getDraft(conversationId);
    if (!hasContent(draft)) return;
    const message: PendingMessage = {
        ...draft,
        text: draft.text.trim(),
        conversationId,
        clientId: createUuid(),
        createdAt: new Date().toISOString(),
        photoIds: [],
        status: 'sending'
    };
    useChatOutboxStore.setState(({ messages }) => ({ messages: [...messages, message] }));
    updateDraft(conversationId, EMPTY_DRAFT);
}

export function updatePendingMessage(clientId: string, changes: Partial<PendingMessage>): void {
    useChatOutboxStore.setState(({ messages }) => ({
        messages: messages.map((message) => (message.clientId === clientId ? { ...message, ...changes } : message))
    }));
}

export function removePendingMessage(clientId: string): void {
    useChatOutboxStore.setState(({ messages }) => ({
        messages: messages.filter((message) => message.clientId !== clientId)
    }));
}

/** Returns a refused message to the composer. If the user has begun another there, it stays in the thread instead. */
export function restoreRefusedMessage({ conversationId, clientId, text, photos, card }: PendingMessage): void {
    if (hasContent(getDraft(conversationId))) {
        updatePendingMessage(clientId, { status: 'refused', photoIds: [] });
        return;
    }
    updateDraft(conversationId, { text, photos, card });
    removePendingMessage(clientId);
}
