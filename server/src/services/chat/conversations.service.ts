import { isActiveStoreStatus, type Conversation, type ConversationChanges } from '@kho-zin/contract';
import { runInTransaction, type Context } from '../../context';
import { createId } from '../../db';
import { AppError } from '../../errors';
import { getParties, requireParty, type Actor } from '../access';
import { markNotificationsRead } from '../notifications';
import { findStoreMemberIds, findStoreStatus } from './chat-stores.repository';
import { getConversationAudience, loadConversation, loadConversationForUpdate } from './conversation-access.service';
import {
    findConversation,
    setConversationMuted,
    SIDE_COLUMNS,
    updateConversationRecord,
    upsertConversation
} from './conversations.repository';
import { countPeerMessagesAfter } from './messages.repository';

export async function openConversation({ db, clock }: Context, actor: Actor, storeId: string): Promise<Conversation> {
    if (getParties(actor, { storeId }).includes('staff')) {
        throw new AppError('own_store_conversation', `The caller is a member of store ${storeId}.`);
    }
    // A suspended store still finishes its open orders, so its buyers must be able to reach it.
    if (!isActiveStoreStatus(await findStoreStatus(db, storeId))) {
        throw new AppError('not_found', `Store ${storeId} does not exist.`);
    }
    const { id } = await upsertConversation(db, {
        id: createId(),
        buyerId: actor.userId,
        storeId,
        lastMessageAt: clock.now()
    });
    return findConversation(db, id, actor.userId, 'buyer');
}

export async function getConversation(context: Context, actor: Actor, id: string): Promise<Conversation> {
    const { side } = await loadConversation(context, actor, id);
    return findConversation(context.db, id, actor.userId, side);
}

export function updateConversation(
    context: Context,
    actor: Actor,
    id: string,
    { isMuted, isBlocked, needsReply }: ConversationChanges
): Promise<Conversation> {
    return runInTransaction(context, async (context) => {
        const { db } = context;
        const conversation = await loadConversationForUpdate(context, actor, id);
        if (isMuted !== undefined)
            await setConversationMuted(db, { conversationId: id, userId: actor.userId }, isMuted);
        if (needsReply !== undefined) {
            requireParty(actor, conversation, ['staff']);
            await updateConversationRecord(db, id, { needsReply });
        }
        if (isBlocked !== undefined) {
            await updateConversationRecord(db, id, {
                [SIDE_COLUMNS[conversation.side].isBlocked]: isBlocked,
                // Nobody can answer a blocked conversation.
                needsReply: isBlocked ? false : undefined
            });
        }
        context.events.publish({
            type: 'conversation.changed',
            conversationId: id,
            audience: getConversationAudience(conversation)
        });
        return findConversation(db, id, actor.userId, conversation.side);
    });
}

/** The staff share one read position. Reading never clears "needs reply". */
export function markConversationRead(context: Context, actor: Actor, id: string, requestedSeq: number): Promise<void> {
    return runInTransaction(context, async (context) => {
        const conversation = await loadConversationForUpdate(context, actor, id);
        const { side, storeId, lastSeq } = conversation;
        const columns = SIDE_COLUMNS[side];
        const seq = Math.min(requestedSeq, lastSeq);
        if (seq <= conversation[columns.readSeq]) return;

        const unreadCount = await countPeerMessagesAfter(context.db, id, side, seq);
        await updateConversationRecord(context.db, id, { [columns.readSeq]: seq, [columns.unreadCount]: unreadCount });
        if (unreadCount === 0) {
            const userIds = side === 'buyer' ? [actor.userId] : await findStoreMemberIds(context.db, storeId);
            await markNotificationsRead(context, { userIds, conversationId: id });
        }
        context.events.publish({
            type: 'conversation.read',
            conversationId: id,
            side,
            seq,
            audience: getConversationAudience(conversation)
        });
    });
}

export async function announceTyping(context: Context, actor: Actor, conversationId: string): Promise<void> {
    const conversation = await loadConversation(context, actor, conversationId);
    if (conversation.isBlockedByBuyer || conversation.isBlockedByStaff) return;
    const { userId, displayName } = actor;
    context.events.publish({
        type: 'conversation.typing',
        conversationId,
        userId,
        displayName,
        audience: getConversationAudience(conversation)
    });
}
