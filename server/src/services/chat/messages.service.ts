import type { ChatMessage, Page } from '@kho-zin/contract';
import type { Context } from '../../context';
import type { Actor } from '../access';
import { createCardResolver } from './cards.service';
import { loadConversation } from './conversation-access.service';
import { findMessages, type MessagePageQuery, type MessageRecord } from './messages.repository';
import { presentPhoto } from './photos.service';

/** Adds the photo URLs, and resolves each card to its current state at the reader's price. */
export async function presentMessages(
    context: Context,
    reader: Actor,
    records: MessageRecord[]
): Promise<ChatMessage[]> {
    const resolveCard = await createCardResolver(
        context,
        reader,
        records.flatMap((record) => record.card ?? [])
    );
    return records.map((record) => ({
        ...record,
        photos: record.photos.map((photo) => presentPhoto(record.conversationId, photo)),
        card: record.card && resolveCard(record.card)
    }));
}

export async function listMessages(
    context: Context,
    actor: Actor,
    conversationId: string,
    query: MessagePageQuery
): Promise<Page<ChatMessage>> {
    await loadConversation(context, actor, conversationId);
    const { items, nextCursor } = await findMessages(context.db, conversationId, query);
    return { items: await presentMessages(context, actor, items), nextCursor };
}
