import type { ChatCard } from '@kho-zin/contract';
import type { LocalPhoto } from '../gateways/files';
import { createAccountStore } from './createAccountStore';

export interface ChatDraft {
    text: string;
    photos: LocalPhoto[];
    card: ChatCard | null;
}

export const EMPTY_DRAFT: ChatDraft = { text: '', photos: [], card: null };

const useChatDraftStore = createAccountStore<{ drafts: Record<string, ChatDraft | undefined> }>('chatDrafts', () => ({
    drafts: {}
}));

export function hasContent({ text, photos, card }: ChatDraft): boolean {
    return text.trim() !== '' || photos.length > 0 || card !== null;
}

export function useDraft(conversationId: string): ChatDraft {
    return useChatDraftStore((state) => state.drafts[conversationId] ?? EMPTY_DRAFT);
}

export function getDraft(conversationId: string): ChatDraft {
    return useChatDraftStore.getState().drafts[conversationId] ?? EMPTY_DRAFT;
}

export function updateDraft(conversationId: string, changes: Partial<ChatDraft>): void {
    const draft = { ...getDraft(conversationId), ...changes };
    const isEmpty = draft.text === '' && !hasContent(draft);
    useChatDraftStore.setState(({ drafts }) => ({
        drafts: { ...drafts, [conversationId]: isEmpty ? undefined : draft }
    }));
}

/** Adds a quick or saved reply after what is already typed. */
export function appendToDraft(conversationId: string, text: string): void {
    updateDraft(conversationId, { text: `${getDraft(conversationId).text.trimEnd()} ${text}`.trimStart() });
}
