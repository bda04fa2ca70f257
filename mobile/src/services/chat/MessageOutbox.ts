import { cardReferenceSchema, chatRoutes, type ChatMessage } from '@kho-zin/contract';
import {
    removePendingMessage,
    restoreRefusedMessage,
    updatePendingMessage,
    useChatOutboxStore,
    useUploadProgressStore,
    type PendingMessage
} from '../../stores/chatOutboxStore';
import { hasErrorCode, type ApiErrorCode } from '../../utils/ApiError';
import type { ApiClient } from '../api/ApiClient';
import type { RealtimeClient } from '../realtime/RealtimeClient';

/** The message may have been stored, so only a retry with the same client id is safe. */
const INTERRUPTION_CODES: ApiErrorCode[] = [
    'offline',
    'timeout',
    'invalid_response',
    'unauthenticated',
    'internal_error',
    'service_unavailable'
];

/** False after a sign-out too, when nothing of the message may reach the next account's stores. */
function isQueued(clientId: string): boolean {
    return useChatOutboxStore.getState().messages.some((message) => message.clientId === clientId);
}

interface OutboxListeners {
    onSent: (message: ChatMessage) => void;
    onRefused: (error: unknown) => void;
}

/** Sends the outbox's messages, one at a time per conversation so that they keep their order. */
export class MessageOutbox {
    private readonly busyConversationIds = new Set<string>();

    constructor(
        private readonly api: ApiClient,
        private readonly realtime: RealtimeClient,
        private readonly listeners: OutboxListeners
    ) {}

    /** Runs until the returned function is called. */
    start(): () => void {
        const subscriptions = [
            useChatOutboxStore.subscribe(() => this.sendNextMessages()),
            this.realtime.onConnect(() => this.resumeMessages()),
            // The echo proves that the message is stored, even if its acknowledgement is lost.
            this.realtime.onEvent('message.new', ({ clientId }) => isQueued(clientId) && removePendingMessage(clientId))
        ];
        this.resumeMessages();
        return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    }

    private resumeMessages(): void {
        for (const { clientId, status } of useChatOutboxStore.getState().messages) {
            if (status === 'interrupted') updatePendingMessage(clientId, { status: 'sending' });
        }
        this.sendNextMessages();
    }

    private sendNextMessages(): void {
        for (const message of useChatOutboxStore.getState().messages) {
            if (message.status !== 'sending' || this.busyConversationIds.has(message.conversationId)) continue;
            this.busyConversationIds.add(message.conversationId);
            void this.sendMessage(message).then(() => {
                this.busyConversationIds.delete(message.conversationId);
                this.sendNextMessages();
            });
        }
    }

    private async sendMessage(message: PendingMessage): Promise<void> {
        const { conversationId, clientId, text } = message;
        try {
            const photoIds = await this.uploadPhotos(message);
            const card = message.card && cardReferenceSchema.parse(message.card);
            const storedMessage = await this.realtime.emit('message.send', {
                conversationId,
                clientId,
                text,
                photoIds,
                card
            });
            if (isQueued(clientId)) this.listeners.onSent(storedMessage);
            removePendingMessage(clientId);
        } catch (error) {
            if (isQueued(clientId)) this.handleFailure(message, error);
        }
    }

    private handleFailure(message: PendingMessage, error: unknown): void {
        if (hasErrorCode(error, ...INTERRUPTION_CODES)) {
            // The messages behind it wait too, so that none overtakes it.
            for (const { conversationId, clientId, status } of useChatOutboxStore.getState().messages) {
                if (conversationId === message.conversationId && status === 'sending') {
                    updatePendingMessage(clientId, { status: 'interrupted' });
                }
            }
            return;
        }
        restoreRefusedMessage(message);
        this.listeners.onRefused(error);
    }

    /** Continues after the photos that an earlier attempt uploaded. */
    private async uploadPhotos({ conversationId, clientId, photos, photoIds }: PendingMessage): Promise<string[]> {
        let uploadedIds = photoIds;
        for (const file of photos.slice(photoIds.length)) {
            const photo = await this.api.call(chatRoutes.uploadChatPhoto, {
                params: { id: conversationId },
                file,
                onProgress: (fraction) =>
                    useUploadProgressStore.setState({ [clientId]: (uploadedIds.length + fraction) / photos.length })
            });
            uploadedIds = [...uploadedIds, photo.id];
            updatePendingMessage(clientId, { photoIds: uploadedIds });
        }
        return uploadedIds;
    }
}
