import type { ChatBuyerProfile, OrderChatCard, Page, PageQuery } from '@kho-zin/contract';
import type { Context } from '../../context';
import type { Actor } from '../access';
import { findBuyerProfile, findOrdersBetween } from './buyer-history.repository';
import { loadConversation } from './conversation-access.service';

export async function getBuyerProfile(
    context: Context,
    actor: Actor,
    conversationId: string
): Promise<ChatBuyerProfile> {
    return findBuyerProfile(context.db, await loadConversation(context, actor, conversationId));
}

export async function listConversationOrders(
    context: Context,
    actor: Actor,
    conversationId: string,
    page: PageQuery
): Promise<Page<OrderChatCard>> {
    return findOrdersBetween(context.db, await loadConversation(context, actor, conversationId), page);
}
