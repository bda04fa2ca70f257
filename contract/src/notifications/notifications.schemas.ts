import { z } from 'zod';
import { idSchema, timestampSchema } from '../core';

/** The categories that a user can switch on and off. `store` is news for a store's staff. */
export const NOTIFICATION_KINDS = ['order', 'chat', 'voucher', 'account', 'store'] as const;
const notificationKindSchema = z.enum(NOTIFICATION_KINDS);
export type NotificationKind = z.output<typeof notificationKindSchema>;

/** The screen that a tap on the notification opens. */
const notificationTargetSchema = z.discriminatedUnion('type', [
    z.object({ type: z.enum(['order', 'dealerOrder']), orderId: idSchema }),
    z.object({ type: z.enum(['conversation', 'dealerConversation']), conversationId: idSchema }),
    z.object({ type: z.literal('voucher'), code: z.string() }),
    z.object({
        type: z.enum(['vouchers', 'points', 'tier', 'storeApplication', 'storeSettings', 'partnerApplication'])
    })
]);
export type NotificationTarget = z.output<typeof notificationTargetSchema>;

export const notificationSchema = z.object({
    id: idSchema,
    kind: notificationKindSchema,
    /** In the recipient's language. */
    title: z.string(),
    body: z.string(),
    target: notificationTargetSchema,
    /** The recipient switched this kind off: it is listed and counted, but raises no alert. */
    isSilent: z.boolean(),
    readAt: timestampSchema.nullable(),
    createdAt: timestampSchema
});
export type UserNotification = z.output<typeof notificationSchema>;

/** The unread count stops here; badges show "99+". */
export const MAX_UNREAD_NOTIFICATION_COUNT = 100;

export const notificationSettingsSchema = z.object({
    silentKinds: z.array(notificationKindSchema).max(NOTIFICATION_KINDS.length),
    /** Takes effect only with a verified e-mail address. */
    isOrderMailEnabled: z.boolean()
});
export type NotificationSettings = z.output<typeof notificationSettingsSchema>;
