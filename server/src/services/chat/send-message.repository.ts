import type { ChatSide, MessageKind } from '@kho-zin/contract';
import { sql } from 'kysely';
import { definePreparedQuery, type ParamFactory } from '../../db';
import { buildConversationNotificationUpsert, type StoredNotification } from '../notifications';

export const CLIENT_ID_CONSTRAINT = 'messages_client_id_key';

interface MessageParams {
    conversationId: string;
    senderId: string;
    senderStoreId: string | null;
    senderName: string;
    clientId: string;
    kind: MessageKind;
    text: string;
    /** JSON, like `card` and `preview`. */
    photos: string;
    card: string | null;
    preview: string;
    createdAt: string;
}

export interface InsertedMessage {
    seq: number;
    side: ChatSide;
    buyerId: string;
    storeId: string;
    /** The title of the notifications: the name of the sender's side. */
    title: string;
    notifications: StoredNotification[];
}

/**
 * Numbers and stores a message, and updates the unread state and the notifications, in one statement. The row lock on
 * the conversation orders concurrent senders, and a duplicate client id rolls the number back, so there are no gaps.
 * Returns no row when the conversation is missing or blocked, or the sender is on neither side of it.
 */
export const insertMessage = definePreparedQuery((_db, param: ParamFactory<MessageParams>) => {
    const isFromBuyer = sql`(buyer_id = ${param('senderId')})`;
    return sql<InsertedMessage>`
        with conversation as (
            update conversations
            set last_seq = last_seq + 1, last_message_at = ${param('createdAt')}, needs_reply = ${isFromBuyer},
                staff_unread_count = staff_unread_count + ${isFromBuyer}::integer,
                buyer_unread_count = buyer_unread_count + (not ${isFromBuyer})::integer
            where id = ${param('conversationId')} and (${isFromBuyer} or store_id = ${param('senderStoreId')})
                and not is_blocked_by_buyer and not is_blocked_by_staff
            returning id, buyer_id, store_id, assignee_id, last_seq as seq, last_message_at as created_at,
                ${param('senderId')}::uuid as sender_id,
                case when ${isFromBuyer} then 'buyer' else 'staff' end as side,
                case when ${isFromBuyer} then ${param('senderName')}
                    else (select name from stores where stores.id = store_id) end as title
        ), message as (
            insert into messages (conversation_id, seq, side, sender_id, created_at, client_id, kind, text, photos, card)
            select id, seq, side, sender_id, created_at, ${param('clientId')}, ${param('kind')}, ${param('text')},
                ${param('photos')}, ${param('card')}
            from conversation
        ), notification_source as (
            select user_id, id as conversation_id, title, ${param('preview')}::jsonb as body, sender_id, created_at,
                case side when 'staff' then 'conversation' else 'dealerConversation' end as target_type
            from conversation, lateral (
                select buyer_id as user_id where side = 'staff'
                union all
                select user_id from store_members
                where side = 'buyer' and store_id = conversation.store_id and user_id <> buyer_id
                    and (assignee_id is null or assignee_id = user_id)
            ) recipients
            where not exists (
                select from conversation_mutes where user_id = recipients.user_id and conversation_id = conversation.id
            )
        ), notified as (${buildConversationNotificationUpsert('notification_source')})
        select seq, side, buyer_id, store_id, title,
            (select coalesce(json_agg(notified), '[]') from notified) as notifications
        from conversation`;
});
