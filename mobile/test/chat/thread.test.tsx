import { randomUUID } from 'node:crypto';
import { chatRoutes, MAX_MESSAGE_LENGTH, ORDER_STATUS_LABELS, type OrderChatCard } from '@kho-zin/contract';
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { ApiError } from '../../src/utils/ApiError';
import { FakeThread } from '../support/fixtures/chat';
import { buildNotification } from '../support/fixtures/notifications';
import { renderApp } from '../support/renderApp';
import { buildUser } from '../support/users';

const ORDER_CARD: OrderChatCard = {
    type: 'order',
    orderId: randomUUID(),
    code: 'KZ270108001',
    status: 'confirmed',
    total: 130_000,
    lineCount: 1,
    firstLineName: 'Bộ má phanh trước',
    imageUrl: null,
    createdAt: '2027-01-08T02:00:00.000Z'
};

const getInput = () => screen.getByPlaceholderText('Nhập tin nhắn…');
const getSendButton = () => screen.getByRole('button', { name: /^Gửi$/ });
/** Oldest first; the inverted list renders the latest first. */
const getMessageTexts = () =>
    screen
        .getAllByText(/^Tin số/)
        .map((element) => element.props.children)
        .reverse();

async function openThread(messageCount = 0, readSeq = messageCount) {
    const thread = new FakeThread(buildUser(), { readSeq, unreadCount: messageCount - readSeq });
    for (let count = 0; count < messageCount; count++) thread.addMessage();
    const path = `chat/${thread.conversation.id}`;
    const app = await renderApp({ user: thread.user, path, prepare: (server) => thread.serve(server) });
    await screen.findByTestId('chat-messages');
    return { app, thread, path, conversationId: thread.conversation.id };
}

async function sendText(text: string) {
    fireEvent.changeText(getInput(), text);
    await userEvent.press(getSendButton());
}

describe('sending', () => {
    test('a message is marked as sent, and as read after the receipt', async () => {
        const { app, conversationId } = await openThread();
        await sendText('Còn hàng không shop?');
        await screen.findByLabelText('Đã gửi');
        act(() => app.socket.emit('conversation.read', { conversationId, side: 'staff', seq: 1 }));
        expect(await screen.findByLabelText('Đã xem')).toBeOnTheScreen();
    });

    test('five taps and a lost acknowledgement give one message', async () => {
        const { app, thread } = await openThread();
        app.socket.handle('message.send', (payload) => {
            thread.storeSentMessage(payload);
            throw new ApiError('timeout');
        });
        fireEvent.changeText(getInput(), 'Lấy 1 bộ');
        for (let tapCount = 0; tapCount < 5; tapCount++) fireEvent.press(getSendButton());
        const retryButton = await screen.findByRole('button', { name: 'Gửi lại' });
        thread.serve(app);
        await userEvent.press(retryButton);

        await screen.findByLabelText('Đã gửi');
        expect(thread.messages).toHaveLength(1);
        expect(screen.getAllByText('Lấy 1 bộ')).toHaveLength(1);
    });

    test('an interrupted message is sent after a restart', async () => {
        const { app, thread, path } = await openThread();
        app.socket.handle('message.send', () => Promise.reject(new ApiError('offline')));
        await sendText('Lấy 1 bộ');
        await screen.findByRole('button', { name: 'Gửi lại' });
        thread.serve(app);
        await app.restart(path);

        await screen.findByLabelText('Đã gửi');
        expect(thread.messages).toMatchObject([{ text: 'Lấy 1 bộ' }]);
    });

    test('a retry does not upload the photo again', async () => {
        const { app, thread } = await openThread();
        app.socket.handle('message.send', () => Promise.reject(new ApiError('timeout')));
        await userEvent.press(screen.getByRole('button', { name: 'Đính kèm' }));
        await userEvent.press(await screen.findByRole('button', { name: 'Chụp ảnh' }));
        await userEvent.press(getSendButton());
        const retryButton = await screen.findByRole('button', { name: 'Gửi lại' });
        thread.serve(app);
        await userEvent.press(retryButton);

        await screen.findByLabelText('Đã gửi');
        expect(app.api.getRequests(chatRoutes.uploadChatPhoto)).toHaveLength(1);
        expect(app.socket.getEvents('message.send')[1]!.photoIds).toHaveLength(1);
    });

    test('a refusal is explained and returns the draft', async () => {
        const { app } = await openThread();
        app.socket.handle('message.send', () => Promise.reject(new ApiError('rate_limited')));
        await sendText('Lấy 1 bộ');
        await screen.findByText(/thao tác quá nhanh/);
        expect(getInput()).toHaveDisplayValue('Lấy 1 bộ');
    });

    test('an overlong draft says how much to remove and cannot be sent', async () => {
        await openThread();
        fireEvent.changeText(getInput(), 'a'.repeat(MAX_MESSAGE_LENGTH + 7));
        expect(screen.getByText(/Hãy bớt 7 ký tự/)).toBeOnTheScreen();
        expect(getSendButton()).toBeDisabled();
    });

    test('offline, Send is disabled and the draft stays', async () => {
        const { app } = await openThread();
        fireEvent.changeText(getInput(), 'Đang gõ dở');
        await app.setOnline(false);
        expect(getSendButton()).toBeDisabled();
        expect(getInput()).toHaveDisplayValue('Đang gõ dở');
    });

    test('a draft survives a restart and shows in the list', async () => {
        const { app } = await openThread(1);
        await userEvent.press(screen.getByRole('button', { name: 'Có VAT không?' }));
        await app.restart('chats');
        expect(await screen.findByText('Nháp: Có VAT không?')).toBeOnTheScreen();
    });
});

describe('receiving', () => {
    test('a reconnect fetches only the messages after the last known one', async () => {
        const { app, thread } = await openThread(40);
        act(() => app.socket.disconnectClients());
        for (let count = 0; count < 5; count++) thread.addMessage();
        await screen.findByText('Tin số 45');

        expect(getMessageTexts().slice(-6)).toEqual([40, 41, 42, 43, 44, 45].map((seq) => `Tin số ${seq}`));
        expect(app.api.getRequests(chatRoutes.listMessages).at(-1)!.query).toMatchObject({ after: 40 });
    });

    test('a gap is fetched, and a repeated event is shown once', async () => {
        const { app, thread } = await openThread(1);
        thread.addMessage();
        const thirdMessage = thread.addMessage();
        act(() => [thirdMessage, thirdMessage].forEach((message) => app.socket.emit('message.new', message)));
        await screen.findByText('Tin số 2');
        expect(getMessageTexts()).toEqual(['Tin số 1', 'Tin số 2', 'Tin số 3']);
    });

    test('the unread divider stays above the first unread message after it is read', async () => {
        const { app, thread, conversationId } = await openThread(3, 1);
        await waitFor(() => expect(thread.conversation.readSeq).toBe(3));
        await act(async () => app.socket.emit('conversation.read', { conversationId, side: 'buyer', seq: 3 }));
        const texts = screen.getAllByText(/^Tin (số|nhắn chưa đọc)/).map((element) => element.props.children);
        expect(texts.reverse()).toEqual(['Tin số 1', 'Tin nhắn chưa đọc', 'Tin số 2', 'Tin số 3']);
    });

    test('an order card follows the order status', async () => {
        const { app, thread } = await openThread();
        act(() => app.socket.emit('message.new', thread.addMessage({ kind: 'order', card: ORDER_CARD })));
        await screen.findByText(ORDER_STATUS_LABELS.confirmed.vi);
        act(() => app.socket.emit('order.status', { orderId: ORDER_CARD.orderId, status: 'shipping' }));
        expect(await screen.findByText(ORDER_STATUS_LABELS.shipping.vi)).toBeOnTheScreen();
    });

    test('only another conversation raises a notification', async () => {
        const { app, conversationId } = await openThread();
        const notifications = [conversationId, randomUUID()].map((id) =>
            buildNotification({ kind: 'chat', target: { type: 'conversation', conversationId: id } })
        );
        await act(async () =>
            notifications.forEach((notification) => app.socket.emit('notification.new', notification))
        );
        expect(app.gateways.push.presented).toEqual([notifications[1]]);
    });
});
