import type { CardReference, ChatCard } from '@kho-zin/contract';
import type { Context } from '../../context';
import { AppError } from '../../errors';
import type { Actor } from '../access';
import { findDiagramCards, findProductCards } from './cards.repository';
import { loadConversation } from './conversation-access.service';
import type { ConversationRecord } from './conversations.repository';
import { findOrderCards, isOrderBetween } from './buyer-history.repository';

function getCardKey(reference: CardReference): string {
    switch (reference.type) {
        case 'product':
            return `product:${reference.sku}`;
        case 'diagram':
            return `diagram:${reference.diagramId}:${reference.calloutNo}`;
        case 'order':
            return `order:${reference.orderId}`;
    }
}

/** Loads the cards of `references` with at most one query per type. The resolver returns null for a missing record. */
export async function createCardResolver(
    { db }: Context,
    reader: Actor,
    references: CardReference[]
): Promise<(reference: CardReference) => ChatCard | null> {
    const skus = references.filter((reference) => reference.type === 'product').map(({ sku }) => sku);
    const orderIds = references.filter((reference) => reference.type === 'order').map(({ orderId }) => orderId);
    const callouts = references.filter((reference) => reference.type === 'diagram');
    const cards: ChatCard[] = [];
    if (skus.length > 0) cards.push(...(await findProductCards(db, skus, reader.tier)));
    if (orderIds.length > 0) cards.push(...(await findOrderCards(db, orderIds)));
    if (callouts.length > 0) cards.push(...(await findDiagramCards(db, callouts)));

    const cardsByKey = new Map(cards.map((card) => [getCardKey(card), card]));
    return (reference) => cardsByKey.get(getCardKey(reference)) ?? null;
}

/** Products and diagrams are public. An order can be shown only in the conversation of its own buyer and store. */
export async function resolveSendableCard(
    context: Context,
    sender: Actor,
    conversation: ConversationRecord,
    reference: CardReference
): Promise<ChatCard> {
    const resolveCard = await createCardResolver(context, sender, [reference]);
    const card = resolveCard(reference);
    if (!card || (card.type === 'order' && !(await isOrderBetween(context.db, card.orderId, conversation)))) {
        throw new AppError(
            'chat_attachment_unavailable',
            `card ${getCardKey(reference)} is not available in conversation ${conversation.id}.`
        );
    }
    return card;
}

export async function previewCard(
    context: Context,
    actor: Actor,
    conversationId: string,
    reference: CardReference
): Promise<ChatCard> {
    return resolveSendableCard(context, actor, await loadConversation(context, actor, conversationId), reference);
}
