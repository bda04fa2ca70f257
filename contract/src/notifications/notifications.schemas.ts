import { z } from 'zod';
import { idSchema, timestampSchema } from '../core';

/** The categories that a user can switch on and off. `store` is news for a store's staff. */
export const NOTIFICATION_KINDS = ['order', 'chat', 'voucher', 'account', 'store'] as const;
export const notificationKindSchema = z.enum(NOTIFICATION_KINDS);
export type NotificationKind = z.output<typeof notificationKindSchema>;

/** The screen that a tap on the notification opens. */
export const notificationTargetSchema = z.discriminatedUnion('type', [
    z.object({ type: z.enum(['order', 'dealerOrder']), orderId: idSchema }),
    z.object({ type: z.literal('conversation'), conversationId: idSchema }),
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
    readAt: timestampSchema.nullable(),
    createdAt: timestampSchema
});
export type UserNotification = z.output<typeof notificationSchema>;
