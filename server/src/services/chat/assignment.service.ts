import type { AssigneeChange, Conversation } from '@kho-zin/contract';
import { runInTransaction, type Context } from '../../context';
import { AppError, requireFound } from '../../errors';
import { requireParty, type StaffActor } from '../access';
import { sendNotification } from '../notifications';
import { findStoreMember } from './chat-stores.repository';
import { loadConversationForUpdate } from './conversation-access.service';
import { findConversation, updateConversationRecord } from './conversations.repository';

function notifyAssignee(context: Context, assigneeId: string, { id, buyerId, buyer }: Conversation): Promise<void> {
    return sendNotification(context, {
        recipients: { userIds: [assigneeId] },
        kind: 'store',
        title: { vi: 'Bạn được giao một cuộc trò chuyện', en: 'A conversation was handed over to you' },
        body: { vi: `Khách hàng: ${buyer.displayName}`, en: `Customer: ${buyer.displayName}` },
        target: { type: 'dealerConversation', conversationId: id },
        subjectUserId: buyerId
    });
}

/** Claims, hands over or releases a conversation. It fails when a member whom the caller did not expect holds it. */
export function assignConversation(
    context: Context,
    actor: StaffActor,
    id: string,
    { assigneeId, expectedAssigneeId }: AssigneeChange
): Promise<Conversation> {
    return runInTransaction(context, async (context) => {
        requireParty(actor, await loadConversationForUpdate(context, actor, id), ['staff']);
        const conversation = await findConversation(context.db, id, actor.userId, 'staff');
        const { storeId, assignee: currentAssignee } = conversation;
        if ((currentAssignee?.id ?? null) === assigneeId) return conversation;
        if (currentAssignee && currentAssignee.id !== expectedAssigneeId) {
            throw new AppError(
                'conversation_already_claimed',
                `Conversation ${id} is assigned to ${currentAssignee.id}.`,
                {
                    assigneeName: currentAssignee.displayName
                }
            );
        }
        const assignee = assigneeId
            ? requireFound(await findStoreMember(context.db, storeId, assigneeId), `Store member ${assigneeId}`)
            : null;

        await updateConversationRecord(context.db, id, { assigneeId });
        if (assignee && assignee.id !== actor.userId) await notifyAssignee(context, assignee.id, conversation);
        context.events.publish({ type: 'conversation.changed', conversationId: id, audience: { storeId } });
        return { ...conversation, assignee };
    });
}
