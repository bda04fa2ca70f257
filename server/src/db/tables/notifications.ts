import type { LocalizedText, NotificationKind, NotificationTarget } from '@kho-zin/contract';
import type { Generated } from 'kysely';
import type { Json, NullableTimestamp, Timestamp } from './column-types';

export interface NotificationsTables {
    notifications: {
        id: Generated<string>;
        sequenceNumber: Generated<number>;
        userId: string;
        kind: NotificationKind;
        title: Json<LocalizedText>;
        body: Json<LocalizedText>;
        target: Json<NotificationTarget>;
        subjectUserId: string | null;
        conversationId: string | null;
        isSilent: Generated<boolean>;
        isMailPending: Generated<boolean>;
        readAt: NullableTimestamp;
        createdAt: Timestamp;
    };
    notificationSettings: { userId: string; silentKinds: NotificationKind[]; isOrderMailEnabled: boolean };
}
