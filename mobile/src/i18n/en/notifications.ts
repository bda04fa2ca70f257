import type { Translation } from '../translation';
import type { notifications as vietnamese } from '../vi/notifications';

export const notifications: Translation<typeof vietnamese> = {
    title: 'Notifications',
    open: 'View',
    unread: 'Unread',
    unreadCount: '{{count}} unread',
    manyUnread: 'More than 99 unread',
    markAllRead: 'Mark all read',
    empty: {
        title: 'No notifications yet',
        message: 'News of your orders, messages and installation vouchers appears here.',
        action: 'Find parts'
    },
    settings: {
        title: 'Notification settings',
        alerts: 'Alerts on the phone',
        alertsHint: 'A kind that you switch off is still kept in Notifications.',
        mail: 'By e-mail',
        orderMail: 'Order e-mails',
        mailAddress: 'Sent to {{email}}',
        mailUnverified: 'Add and verify an e-mail address to receive them.',
        verifyEmail: 'Verify e-mail',
        system: 'Phone settings',
        systemHint: 'Permission to notify, sound and vibration'
    },
    kinds: {
        order: { title: 'Orders', description: 'Payment, confirmation and each batch' },
        chat: { title: 'Messages', description: 'New messages in your chats' },
        voucher: { title: 'Installation vouchers', description: 'When a voucher is issued or used' },
        account: { title: 'Account', description: 'Price tier, points and applications' },
        store: { title: 'My store', description: 'New orders and proofs to review' }
    }
};
