import { notificationRoutes, type UserNotification } from '@kho-zin/contract';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/ServicesContext';
import { navigationRef } from '../../navigation/navigationRef';
import { takeUnseenNotifications, useSeenNotificationsStore } from '../../stores/seenNotificationsStore';
import { useSessionStore } from '../../stores/sessionStore';
import { showToast } from '../../stores/toastStore';
import { ApiError } from '../../utils/ApiError';
import { useBatchedInvalidation } from '../useBatchedInvalidation';
import { useReconnect, useServerEvent } from '../useRealtime';
import { useReportError } from '../useReportError';
import { NOTIFICATION_INBOX_ROUTES, useOpenNotification } from './useOpenNotification';

const MAX_CATCH_UP_ALERTS = 5;

function shouldAlert({ kind, target, isSilent, readAt }: UserNotification): boolean {
    if (isSilent || readAt) return false;
    if (!focusManager.isFocused()) return true;
    const route = navigationRef.getCurrentRoute();
    // One order's amount must not appear above the QR code of another.
    if (kind === 'order') return route?.name !== 'Checkout' && route?.name !== 'Payment';
    if (kind !== 'chat' || !('conversationId' in target)) return true;
    return !(route?.name === 'ChatThread' && route.params?.conversationId === target.conversationId);
}

/** Runs `task` for a signed-in user, now and after each connect. The next connect repeats a failed API call. */
function useTaskOnConnect(task: () => Promise<void>): void {
    const userId = useSessionStore((state) => state.userId);
    const reportError = useReportError();

    function runTask(): void {
        if (!userId) return;
        task().catch((error: unknown) => {
            if (!(error instanceof ApiError)) reportError(error);
        });
    }
    const runTaskForUser = useEffectEvent(runTask);
    useEffect(() => runTaskForUser(), [userId]);
    useReconnect(runTask);
}

function usePushRegistration(): void {
    const { api, gateways } = useServices();
    // Kept, so that the permission is asked for only once per launch.
    const registration = useRef<Promise<string>>(undefined);
    useTaskOnConnect(async () => {
        registration.current ??= gateways.push.register();
        await api.call(notificationRoutes.registerPushToken, { body: { token: await registration.current } });
    });
}

/** Raises each notification once, including those that arrived while the socket was down or the app was closed. */
function useSystemNotifications(): void {
    const { api, gateways } = useServices();
    const reportError = useReportError();

    async function presentAll(latestFirst: UserNotification[]): Promise<void> {
        const alerts = latestFirst.filter(shouldAlert).slice(0, MAX_CATCH_UP_ALERTS);
        for (const notification of alerts.reverse()) await gateways.push.present(notification);
    }

    useServerEvent('notification.new', (notification) => {
        presentAll(takeUnseenNotifications([notification])).catch(reportError);
    });
    useTaskOnConnect(async () => {
        const { items } = await api.call(notificationRoutes.listNotifications, {});
        const unseenNotifications = takeUnseenNotifications(items);
        // What the inbox held at sign-in is history, not news.
        if (useSeenNotificationsStore.getState().hasBaseline) await presentAll(unseenNotifications);
        else useSeenNotificationsStore.setState({ hasBaseline: true });
    });
}

function useBannersAndTaps(): void {
    const { t } = useTranslation('notifications');
    const { push } = useServices().gateways;
    const openNotification = useOpenNotification();
    const handleTap = useEffectEvent(openNotification);
    const showBanner = useEffectEvent((notification: UserNotification) =>
        showToast({
            title: notification.title,
            message: notification.body,
            action: { label: t('open'), onPress: () => openNotification(notification) }
        })
    );
    useEffect(() => push.onMessage((notification) => showBanner(notification)), [push]);
    useEffect(() => push.onTap((notification) => handleTap(notification)), [push]);
}

export function useNotificationSync(): void {
    const refreshInbox = useBatchedInvalidation(NOTIFICATION_INBOX_ROUTES);
    useServerEvent('notification.new', refreshInbox);
    useServerEvent('data.changed', ({ topic }) => topic === 'notifications' && refreshInbox());
    useReconnect(refreshInbox);
    usePushRegistration();
    useSystemNotifications();
    useBannersAndTaps();
}
