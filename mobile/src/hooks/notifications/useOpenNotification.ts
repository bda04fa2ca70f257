import { notificationRoutes, type NotificationTarget, type UserNotification } from '@kho-zin/contract';
import { navigationRef } from '../../navigation/navigationRef';
import { useAppModeStore } from '../../stores/appModeStore';
import { useApiMutation } from '../useApiMutation';
import { useAppMode } from '../useAppMode';

export const NOTIFICATION_INBOX_ROUTES = [
    notificationRoutes.listNotifications,
    notificationRoutes.getUnreadNotificationCount
];

/** The mode of a target, and the tab that Back then leads to. A target without one opens in any mode. */
const TARGET_TABS = {
    order: { mode: 'buyer', name: 'Orders' },
    conversation: { mode: 'buyer', name: 'Conversations' },
    voucher: { mode: 'buyer', name: 'Account' },
    vouchers: { mode: 'buyer', name: 'Account' },
    dealerOrder: { mode: 'dealer', name: 'DealerOrders' },
    dealerConversation: { mode: 'dealer', name: 'DealerInbox' },
    storeSettings: { mode: 'dealer', name: 'DealerStore' },
    points: null,
    tier: null,
    storeApplication: null,
    partnerApplication: null
} as const;

const SCREENS_WITHOUT_PARAMS = {
    vouchers: 'Vouchers',
    points: 'Points',
    tier: 'Tier',
    storeApplication: 'StoreApplication',
    storeSettings: 'StoreSettings',
    partnerApplication: 'PartnerApplication'
} as const;

function navigateToTarget(target: NotificationTarget): void {
    switch (target.type) {
        case 'order':
            return navigationRef.navigate('OrderDetail', { orderId: target.orderId });
        case 'dealerOrder':
            return navigationRef.navigate('DealerOrder', { orderId: target.orderId });
        case 'conversation':
        case 'dealerConversation':
            return navigationRef.navigate('ChatThread', { conversationId: target.conversationId });
        case 'voucher':
            return navigationRef.navigate('Voucher', { code: target.code });
        default:
            return navigationRef.navigate(SCREENS_WITHOUT_PARAMS[target.type]);
    }
}

/** Returns a function that marks a notification as read and opens its screen in the mode to which it belongs. */
export function useOpenNotification(): (notification: UserNotification) => void {
    const { mode, availableModes } = useAppMode();
    const markRead = useApiMutation(notificationRoutes.markNotificationsRead, {
        invalidates: NOTIFICATION_INBOX_ROUTES,
        silentErrors: 'all'
    });

    return ({ id, readAt, target }) => {
        if (!readAt) markRead.mutate({ body: { ids: [id] } });
        const tab = TARGET_TABS[target.type];
        if (tab && tab.mode !== mode && availableModes.includes(tab.mode)) {
            // The tab would set the mode on focus, but the target covers it at once.
            useAppModeStore.setState({ mode: tab.mode });
            navigationRef.navigate(tab.name);
        }
        navigateToTarget(target);
    };
}
