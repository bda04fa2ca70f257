import type { LocalizedText, NotificationKind, NotificationTarget } from '@kho-zin/contract';
import type { Context } from '../../context';
import { insertNotifications } from './send-notification.repository';

export interface NotificationDraft {
    /** `storeId` addresses every member of that store. */
    recipients: { userIds?: string[]; storeId?: string };
    kind: NotificationKind;
    title: LocalizedText;
    body: LocalizedText;
    target: NotificationTarget;
    /** Set when the text holds another user's name or words; erasing that user deletes the notification. */
    subjectUserId?: string;
}

/** Stores the notification in each recipient's inbox. Call it in the transaction of the change that it reports. */
export async function sendNotification(
    context: Context,
    { recipients, kind, title, body, target, subjectUserId }: NotificationDraft
): Promise<void> {
    const createdAt = context.clock.now().toISOString();
    const insertedRows = await insertNotifications(context.db, {
        userIds: recipients.userIds ?? [],
        storeId: recipients.storeId ?? null,
        kind,
        title: JSON.stringify(title),
        body: JSON.stringify(body),
        target: JSON.stringify(target),
        subjectUserId: subjectUserId ?? null,
        createdAt
    });
    for (const { id, userId, language, isSilent, isMailPending } of insertedRows) {
        const notification = {
            id,
            kind,
            title: title[language],
            body: body[language],
            target,
            isSilent,
            readAt: null,
            createdAt
        };
        context.events.publish({ type: 'notification.created', userId, notification });
        if (isMailPending) context.events.publish({ type: 'mail.pending' });
    }
}
