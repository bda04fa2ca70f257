import type { CardReference, ChatSide, LocalizedText, MessageKind } from '@kho-zin/contract';
import { sql } from 'kysely';
import { definePreparedQuery, type ParamFactory } from '../../db';
import { buildSessionUserQuery } from '../auth';
import { buildConversationNotificationUpsert, type StoredNotification } from '../notifications';

export const CLIENT_ID_CONSTRAINT = 'messages_client_id_key';

export interface MessageDraft {
    sessionId: string;
    conversationId: string;
    clientId: string;
    kind: MessageKind;
    text: string;
    photos: { id: string; width: number; height: number }[];
    card: CardReference | null;
    preview: LocalizedText;
    createdAt: string;
}

export interface InsertedMessage {
    draftIndex: number;
    seq: number;
    side: ChatSide;
    senderId: string;
    senderName: string;
    buyerId: string;
    storeId: string;
    /** The title of the notifications: the name of the sender's side. */
    title: string;
    notifications: StoredNotification[];
}

interface MessageParams {
    /** A JSON array of `MessageDraft`. */
    draftsJson: string;
    erasureCutoff: string;
    /** Zero waits without a limit. */
    lockTimeoutMs: number;
}

/**
 * Checks the senders' sessions, numbers and stores the messages, and updates the unread state and the notifications, in
 * one statement. The row lock on a conversation orders concurrent senders, and a duplicate client id rolls the numbers
 * back, so there are no gaps. A draft gets no row when its session ended, its conversation is missing or blocked, its
 * sender is on neither side, or another of the drafts was stored in the same conversation.
 */
export const insertMessages = definePreparedQuery((db, param: ParamFactory<MessageParams>) => {
    const isFromBuyer = sql`(buyer_id = sender.user_id)`;
    // set_config in the condition runs before any row is locked, and saves a statement of its own.
    // `= any(array[…])` cannot be hashed, so the planner looks each conversation up by its key.
    return sql<InsertedMessage>`
        with conversation as (
            update conversations
            set last_seq = last_seq + 1, last_message_at = draft.created_at, needs_reply = ${isFromBuyer},
                staff_unread_count = staff_unread_count + ${isFromBuyer}::integer,
                buyer_unread_count = buyer_unread_count + (not ${isFromBuyer})::integer
            from rows from (
                json_to_recordset(${param('draftsJson')}) as (
                    "sessionId" uuid, "conversationId" uuid, "clientId" text, kind text, text text,
                    photos jsonb, card jsonb, preview jsonb, "createdAt" timestamptz
                )
            ) with ordinality as draft (session_id, conversation_id, client_id, kind, text, photos, card, preview, created_at),
            lateral ${buildSessionUserQuery(db, sql.ref('draft.sessionId'), param('erasureCutoff'))} as sender
            where (select set_config('lock_timeout', ${param('lockTimeoutMs')}, true)) is not null
                and id = any(array[conversation_id]) and (${isFromBuyer} or conversations.store_id = sender.store_id)
                and not is_blocked_by_buyer and not is_blocked_by_staff
            returning draft.*, buyer_id, conversations.store_id, assignee_id, last_seq as seq,
                sender.user_id as sender_id, sender.display_name as sender_name,
                case when ${isFromBuyer} then 'buyer' else 'staff' end as side,
                case when ${isFromBuyer} then sender.display_name
                    else (select name from stores where stores.id = conversations.store_id) end as title
        ), message as (
            insert into messages (conversation_id, seq, side, sender_id, created_at, client_id, kind, text, photos, card)
            select conversation_id, seq, side, sender_id, created_at, client_id, kind, text, photos, card
            from conversation
        ), notification_source as (
            select user_id, conversation_id, title, preview as body, sender_id, created_at,
                case side when 'staff' then 'conversation' else 'dealerConversation' end as target_type
            from conversation, lateral (
                select buyer_id as user_id where side = 'staff'
                union all
                select user_id from store_members
                where side = 'buyer' and store_id = conversation.store_id and user_id <> buyer_id
                    and (assignee_id is null or assignee_id = user_id)
            ) recipients
            where not exists (
                select from conversation_mutes
                where user_id = recipients.user_id and conversation_id = conversation.conversation_id
            )
        ), notified as (${buildConversationNotificationUpsert('notification_source')})
        select ordinality - 1 as draft_index, seq, side, sender_id, sender_name, buyer_id, store_id, title,
            (select coalesce(json_agg(notified), '[]') from notified
                where notified.conversation_id = conversation.conversation_id) as notifications
        from conversation`;
});
