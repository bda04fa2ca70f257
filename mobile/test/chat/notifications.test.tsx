import { notificationRoutes, type UserNotification } from '@kho-zin/contract';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { useAppModeStore } from '../../src/stores/appModeStore';
import { ApiError } from '../../src/utils/ApiError';
import { FakeThread } from '../support/fixtures/chat';
import { buildNotification, serveNotifications } from '../support/fixtures/notifications';
import { renderApp } from '../support/renderApp';
import { buildStaffUser, buildUser } from '../support/users';

async function openInbox(inbox: UserNotification[]) {
    const app = await renderApp({
        user: buildUser(),
        path: 'notifications',
        prepare: (server) => serveNotifications(server, inbox)
    });
    await screen.findByText(`${inbox.length} thông báo chưa đọc`);
    return app;
}

test("a signed-in app registers the installation's push token", async () => {
    const user = buildUser();
    const app = await renderApp({ user, path: 'notifications' });
    await waitFor(() => expect(user.pushTokens).toHaveLength(1));
    expect(user.pushTokens).toEqual([await app.gateways.push.register()]);
});

test('a new notification shows a banner and is counted', async () => {
    const inbox = [buildNotification()];
    const app = await openInbox(inbox);
    inbox.unshift(buildNotification({ title: 'Đơn đã giao' }));
    act(() => app.socket.emit('notification.new', inbox[0]!));

    expect(await screen.findByRole('button', { name: 'Xem' })).toBeOnTheScreen();
    expect(await screen.findByText('2 thông báo chưa đọc')).toBeOnTheScreen();
});

test('a launch raises what arrived while the app was closed, once and unless it is silent', async () => {
    const inbox = [buildNotification()];
    const app = await openInbox(inbox);
    const missed = buildNotification({ title: 'Đơn đã giao' });
    inbox.unshift(missed, buildNotification({ isSilent: true }));
    app.api.latencyMs = 1;
    for (let launchCount = 0; launchCount < 2; launchCount++) {
        await app.restart('notifications');
        await screen.findByText('3 thông báo chưa đọc');
    }
    expect(app.gateways.push.presented).toEqual([missed]);
});

test("a tap on a customer's message opens its thread in dealer mode", async () => {
    const thread = new FakeThread(buildStaffUser());
    thread.addMessage({ text: 'Còn hàng không?' });
    const app = await renderApp({ user: thread.user, path: 'chats', prepare: (server) => thread.serve(server) });
    const target = { type: 'dealerConversation', conversationId: thread.conversation.id } as const;
    act(() => app.gateways.push.tap(buildNotification({ kind: 'chat', target })));

    expect(await screen.findByRole('button', { name: 'Nhận' })).toBeOnTheScreen();
    expect(useAppModeStore.getState().mode).toBe('dealer');
});

test('marking all as read clears the unread count', async () => {
    await openInbox([buildNotification(), buildNotification()]);
    await userEvent.press(screen.getByRole('button', { name: 'Đọc tất cả' }));
    await waitFor(() => expect(screen.queryByText(/thông báo chưa đọc/)).not.toBeOnTheScreen());
});

describe('settings', () => {
    const findOrderSwitch = () => screen.findByRole('switch', { name: /^Đơn hàng/ });

    test('a switch saves its kind', async () => {
        const app = await renderApp({ user: buildUser(), path: 'notifications/settings' });
        await userEvent.press(await findOrderSwitch());
        await screen.findByRole('switch', { name: /^Đơn hàng/, checked: false });
        expect(app.api.getRequests(notificationRoutes.updateNotificationSettings)).toMatchObject([
            { body: { silentKinds: ['order'] } }
        ]);
    });

    test('a failed save is shown and puts the switch back', async () => {
        const app = await renderApp({ user: buildUser(), path: 'notifications/settings' });
        app.api.handle(notificationRoutes.updateNotificationSettings, () =>
            Promise.reject(new ApiError('internal_error'))
        );
        await userEvent.press(await findOrderSwitch());
        await screen.findByText(/gặp sự cố/);
        expect(await screen.findByRole('switch', { name: /^Đơn hàng/, checked: true })).toBeOnTheScreen();
    });
});
