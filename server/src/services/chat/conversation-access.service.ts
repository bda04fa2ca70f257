import type { ChatSide } from '@kho-zin/contract';
import type { Context } from '../../context';
import { requireFound } from '../../errors';
import type { Audience } from '../../events';
import { requireConversationParty, type Actor } from '../access';
import { lockConversation, selectConversationRecord, type ConversationRecord } from './conversations.repository';

/** A conversation together with the caller's side of it. */
export type AuthorizedConversation = ConversationRecord & { side: ChatSide };

function authorizeConversation(actor: Actor, id: string, record?: ConversationRecord): AuthorizedConversation {
    const conversation = requireFound(record, `Conversation ${id}`);
    return { ...conversation, side: requireConversationParty(actor, conversation) };
}

export async function loadConversation(context: Context, actor: Actor, id: string): Promise<AuthorizedConversation> {
    const [record] = await selectConversationRecord(context.db, { id });
    return authorizeConversation(actor, id, record);
}

/** Holds off new messages and other changes until the transaction ends. */
export async function loadConversationForUpdate(
    context: Context,
    actor: Actor,
    id: string
): Promise<AuthorizedConversation> {
    return authorizeConversation(actor, id, await lockConversation(context.db, id));
}

export function getConversationAudience({ buyerId, storeId }: { buyerId: string; storeId: string }): Audience {
    return { userIds: [buyerId], storeId };
}
