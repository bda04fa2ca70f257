import {
    MESSAGE_KIND_LABELS,
    MESSAGE_PREVIEW_LENGTH,
    type ChatMessage,
    type LocalizedText,
    type NewMessage
} from '@kho-zin/contract';
import type { Context } from '../../context';
import { AppError } from '../../errors';
import type { DomainEventOf } from '../../events';
import { authenticateSession } from '../auth';
import { findPricesByTier } from './cards.repository';
import { resolveSendableCard } from './cards.service';
import { getConversationAudience, loadConversation } from './conversation-access.service';
import { writeMessage } from './message-writer.service';
import { findMessageByClientId } from './messages.repository';
import { presentMessages } from './messages.service';
import { attachPhotos } from './photos.service';
import type { InsertedMessage } from './send-message.repository';

type Attachments = Pick<ChatMessage, 'kind' | 'photos' | 'card'> &
    Pick<DomainEventOf<'message.created'>, 'pricesByTier'>;

async function resolveAttachments(context: Context, sessionId: string, input: NewMessage): Promise<Attachments> {
    if (!input.card && input.photoIds.length === 0) return { kind: 'text', photos: [], card: null };

    const actor = await authenticateSession(context, sessionId);
    const conversation = await loadConversation(context, actor, input.conversationId);
    const card = input.card && (await resolveSendableCard(context, actor, conversation, input.card));
    return {
        kind: card?.type ?? 'photo',
        card,
        photos: await attachPhotos(context, conversation.id, input.photoIds),
        pricesByTier: card?.type === 'product' ? await findPricesByTier(context.db, card.sku) : undefined
    };
}

function buildPreview({ text, kind }: Pick<ChatMessage, 'text' | 'kind'>): LocalizedText {
    // Cut by code point, because jsonb refuses half of a surrogate pair.
    const preview = text.length > MESSAGE_PREVIEW_LENGTH ? [...text].slice(0, MESSAGE_PREVIEW_LENGTH).join('') : text;
    return preview ? { vi: preview, en: preview } : MESSAGE_KIND_LABELS[kind];
}

function publishNotifications(
    { events }: Context,
    { conversationId, createdAt }: ChatMessage,
    { side, title, notifications }: InsertedMessage,
    preview: LocalizedText
): void {
    const target = { type: side === 'staff' ? 'conversation' : 'dealerConversation', conversationId } as const;
    for (const { id, userId, language, isSilent } of notifications) {
        events.publish({
            type: 'notification.created',
            userId,
            notification: {
                id,
                kind: 'chat',
                title,
                body: preview[language],
                target,
                isSilent,
                readAt: null,
                createdAt
            }
        });
    }
}

/** Returns undefined when nothing was stored. */
async function storeMessage(context: Context, sessionId: string, input: NewMessage): Promise<ChatMessage | undefined> {
    const { conversationId, clientId, text } = input;
    const { kind, photos, card, pricesByTier } = await resolveAttachments(context, sessionId, input);
    const createdAt = context.clock.now().toISOString();
    const preview = buildPreview({ text, kind });

    const inserted = await writeMessage(context, {
        sessionId,
        conversationId,
        clientId,
        kind,
        text,
        photos: photos.map(({ id, width, height }) => ({ id, width, height })),
        card: input.card,
        preview,
        createdAt
    });
    if (!inserted) return undefined;

    const { seq, side, senderId, senderName } = inserted;
    const message = { conversationId, seq, clientId, side, senderId, senderName, kind, text, photos, card, createdAt };
    context.events.publish({
        type: 'message.created',
        message,
        pricesByTier,
        audience: getConversationAudience(inserted)
    });
    publishNotifications(context, message, inserted, preview);
    return message;
}

/**
 * Stores a message from the user of `sessionId`, once per client id, and returns it. A new text message costs a single
 * statement, which also checks the session.
 */
export async function sendMessage(context: Context, sessionId: string, input: NewMessage): Promise<ChatMessage> {
    const message = await storeMessage(context, sessionId, input);
    if (message) return message;

    const actor = await authenticateSession(context, sessionId);
    const { id } = await loadConversation(context, actor, input.conversationId);
    const earlierRecord = await findMessageByClientId(context.db, id, actor.userId, input.clientId);
    const [earlierMessage] = earlierRecord ? await presentMessages(context, actor, [earlierRecord]) : [];
    if (!earlierMessage) throw new AppError('conversation_blocked', `Conversation ${id} is blocked.`);
    return earlierMessage;
}
