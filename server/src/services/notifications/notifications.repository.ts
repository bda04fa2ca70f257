import type { Language, NotificationKind } from '@kho-zin/contract';
import { sql } from 'kysely';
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

/** Inserts one notification for each of `userIds` and each member of `storeId`. */
export const insertNotifications = definePreparedQuery(
    (_db, param: ParamFactory<NewNotifications>) => sql<{ id: string; userId: string; language: Language }>`
        with recipients as (
            select id, language from users
            where id = any(
                ${param('userIds')}::uuid[] || array(select user_id from store_members where store_id = ${param('storeId')})
            )
        ), inserted as (
            insert into notifications (user_id, kind, title, body, target, subject_user_id, created_at)
            select id, ${param('kind')}, ${param('title')}, ${param('body')}, ${param('target')},
                ${param('subjectUserId')}, ${param('createdAt')}
            from recipients
            returning id, user_id
        )
        select inserted.*, recipients.language from inserted join recipients on recipients.id = inserted.user_id`
);
