import type { Conversation } from '@kho-zin/contract';
import type { Context } from '../../context';
import { createId } from '../../db';
import { AppError } from '../../errors';
import { requireParty, type Actor } from '../access';
import { getOrder } from '../orders';
import { findConversation, upsertConversation } from './conversations.repository';

/** Staff can start a conversation only with someone who has ordered from their store. */
export async function openOrderConversation(context: Context, actor: Actor, orderId: string): Promise<Conversation> {
    const { db, clock } = context;
    const { buyerId, storeId } = await getOrder(context, actor, orderId);
    requireParty(actor, { storeId }, ['staff']);
    if (!buyerId) throw new AppError('not_found', `The buyer of order ${orderId} has been erased.`);
    if (buyerId === actor.userId) throw new AppError('own_store_conversation', `The caller placed order ${orderId}.`);
    const { id } = await upsertConversation(db, { id: createId(), buyerId, storeId, lastMessageAt: clock.now() });
    return findConversation(db, id, actor.userId, 'staff');
}
