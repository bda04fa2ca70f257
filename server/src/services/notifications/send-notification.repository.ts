import type { Language, NotificationKind } from '@kho-zin/contract';
import { sql, type RawBuilder } from 'kysely';
import { definePreparedQuery, type ParamFactory } from '../../db';

interface NewNotifications {
    userIds: string[];
    storeId: string | null;
    kind: NotificationKind;
    title: string;
    body: string;
    target: string;
    subjectUserId: string | null;
    createdAt: string;
}

export interface StoredNotification {
    id: string;
    userId: string;
    language: Language;
    isSilent: boolean;
}

const STORED_COLUMNS = sql`id, user_id, is_silent, (select language from users where users.id = user_id)`;

/** Inserts one notification for each of `userIds` and each member of `storeId`. */
export const insertNotifications = definePreparedQuery(
    (_db, param: ParamFactory<NewNotifications>) => sql<StoredNotification & { isMailPending: boolean }>`
        insert into notifications
            (user_id, kind, title, body, target, subject_user_id, created_at, is_silent, is_mail_pending)
        select users.id, ${param('kind')}, ${param('title')}, ${param('body')}, ${param('target')},
            ${param('subjectUserId')}, ${param('createdAt')},
            coalesce(${param('kind')} = any(settings.silent_kinds), false),
            ${param('kind')} = 'order' and users.is_email_verified and coalesce(settings.is_order_mail_enabled, true)
        from users left join notification_settings settings on settings.user_id = users.id
        where users.id = any(
            ${param('userIds')}::uuid[] || array(select user_id from store_members where store_id = ${param('storeId')})
        )
        returning ${STORED_COLUMNS}, is_mail_pending`
);

/**
 * Builds the part of a message's statement that moves the conversation's entry to the top of each recipient's inbox.
 * `sourceName` is a relation of user_id, conversation_id, target_type, title, body (jsonb), sender_id and created_at.
 */
export function buildConversationNotificationUpsert(sourceName: string): RawBuilder<StoredNotification> {
    return sql`
        insert into notifications
            (user_id, conversation_id, kind, title, body, target, subject_user_id, created_at, is_silent)
        select user_id, conversation_id, 'chat', jsonb_build_object('vi', title, 'en', title), body,
            jsonb_build_object('type', target_type, 'conversationId', conversation_id), sender_id, created_at,
            coalesce(
                (select 'chat' = any(silent_kinds) from notification_settings where user_id = source.user_id), false
            )
        from ${sql.table(sourceName)} source
        on conflict (conversation_id, user_id) where conversation_id is not null do update
        set sequence_number = default, title = excluded.title, body = excluded.body, read_at = null,
            subject_user_id = excluded.subject_user_id, created_at = excluded.created_at, is_silent = excluded.is_silent
        returning ${STORED_COLUMNS}, conversation_id`;
}
