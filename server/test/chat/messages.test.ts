import { randomUUID } from 'node:crypto';
import { authRoutes, chatRoutes, DELETION_GRACE_HOURS, MAX_MESSAGE_LENGTH } from '@kho-zin/contract';
import { connectSocket, createAdmin, createStore, createUser, setUpTestServer, waitUntil } from '../support';
import { createChatFixture, joinConversation } from '../support/chat';

const server = setUpTestServer();

describe('opening a conversation', () => {
    test('concurrent requests give one conversation per buyer and store', async () => {
        const [store, buyer] = await Promise.all([createStore(server), createUser(server)]);
        const conversations = await Promise.all(
            Array.from({ length: 5 }, () => buyer.call(chatRoutes.openConversation, { body: { storeId: store.id } }))
        );
        expect(new Set(conversations.map(({ id }) => id)).size).toBe(1);
    });

    test('a store that is not verified yet cannot be contacted', async () => {
        const [store, buyer] = await Promise.all([createStore(server, { status: 'submitted' }), createUser(server)]);
        const error = await buyer.callExpectingError(chatRoutes.openConversation, { body: { storeId: store.id } });
        expect(error.code).toBe('not_found');
    });

    test('staff cannot write to their own store', async () => {
        const { id, owner } = await createStore(server);
        const error = await owner.callExpectingError(chatRoutes.openConversation, { body: { storeId: id } });
        expect(error.code).toBe('own_store_conversation');
    });
});

describe('delivery', () => {
    test('the acknowledgement, the event and the list carry the same stored message', async () => {
        const { buyer, staff, colleague } = await createChatFixture(server);
        const message = await buyer.sendMessage('Còn má phanh không?', { clientId: 'a1' });

        expect(message).toMatchObject({ seq: 1, clientId: 'a1', text: 'Còn má phanh không?', side: 'buyer' });
        expect(await staff.listMessages()).toEqual([message]);
        expect(await staff.waitForEvents('message.new')).toEqual([message]);
        expect(await colleague.waitForEvents('message.new')).toEqual([message]);
    });

    test('a phone that drops at message 40 gets 41 to 45 once and in order', async () => {
        const { buyer, staff, colleague } = await createChatFixture(server);
        for (let seq = 1; seq <= 40; seq++) await buyer.sendMessage(`Tin ${seq}`);
        await staff.waitForEvents('message.new', 40);
        staff.socket.disconnect();
        for (let seq = 41; seq <= 45; seq++) await (seq === 43 ? colleague : buyer).sendMessage(`Tin ${seq}`);

        const missed = await staff.listMessages(40);
        expect(missed.map(({ seq }) => seq)).toEqual([41, 42, 43, 44, 45]);
        expect(missed[2]).toMatchObject({ text: 'Tin 43', senderId: colleague.id, senderName: 'Nhân viên thử' });
    });

    test('five concurrent sends and a later retry store one message with one unread', async () => {
        const { buyer, staff, params } = await createChatFixture(server);
        const devices = await Promise.all(Array.from({ length: 5 }, () => joinConversation(server, buyer, params.id)));
        const replies = await Promise.all(devices.map((device) => device.sendMessage('Lấy 1 bộ', { clientId: 'tap' })));
        const retry = await buyer.sendMessage('Lấy 1 bộ', { clientId: 'tap' });
        await staff.flushEvents();

        expect(replies).toEqual(Array(5).fill(retry));
        expect(staff.getPayloads('message.new')).toHaveLength(1);
        expect(await staff.getConversation()).toMatchObject({ lastSeq: 1, unreadCount: 1 });
    });

    test('two senders can use the same client id', async () => {
        const { buyer, staff } = await createChatFixture(server);
        await buyer.sendMessage('Hỏi', { clientId: '1' });
        expect(await staff.sendMessage('Đáp', { clientId: '1' })).toMatchObject({ seq: 2, text: 'Đáp' });
    });

    test('concurrent senders get gapless numbers, each in the order of sending', async () => {
        const { buyer, staff, colleague } = await createChatFixture(server);
        const texts = Array.from({ length: 20 }, (_, index) => `Tin ${index}`);
        const senders = [buyer, staff, colleague];
        await Promise.all(senders.flatMap((sender) => texts.map((text) => sender.sendMessage(text))));

        const messages = await buyer.listMessages();
        expect(messages.map(({ seq }) => seq)).toEqual(Array.from({ length: 60 }, (_, index) => index + 1));
        for (const { id } of senders) {
            expect(messages.filter(({ senderId }) => senderId === id).map(({ text }) => text)).toEqual(texts);
        }
    });

    test('nextCursor continues a list of messages', async () => {
        const { buyer, params } = await createChatFixture(server);
        for (const text of ['a', 'b', 'c']) await buyer.sendMessage(text);
        const { nextCursor } = await buyer.call(chatRoutes.listMessages, { params, query: { limit: 2 } });
        const nextPage = await buyer.call(chatRoutes.listMessages, { params, query: { cursor: nextCursor! } });
        expect(nextPage).toMatchObject({ items: [{ text: 'c' }], nextCursor: null });
    });
});

describe('message text', () => {
    test.each([
        ['markup and SQL', `<img src=x onerror=alert(1)>'); drop table messages; -- {{count}} \\u0000`],
        ['the maximum length', 'ệ'.repeat(MAX_MESSAGE_LENGTH)],
        ['a surrogate pair at the end of the preview', `${'a'.repeat(139)}\u{1F3CD}\u{1F3CD}`]
    ])('is stored unchanged with %s', async (_description, text) => {
        const { buyer, staff } = await createChatFixture(server);
        await buyer.sendMessage(text);
        expect(await staff.listMessages()).toMatchObject([{ text }]);
    });

    test.each([
        ['one character too many', 'a'.repeat(MAX_MESSAGE_LENGTH + 1)],
        ['only whitespace', ' \n '],
        ['a NUL character', 'a\0b']
    ])('is refused with %s', async (_description, text) => {
        const { buyer } = await createChatFixture(server);
        expect(await buyer.emitMessage({ text })).toMatchObject({ error: { code: 'validation_failed' } });
        expect(await buyer.listMessages()).toEqual([]);
    });
});

describe('access', () => {
    test.each([
        ['another buyer', () => createUser(server)],
        ["another store's staff", async () => (await createStore(server)).owner],
        ['an admin', () => createAdmin(server)]
    ])('%s cannot hear, read or write the conversation', async (_description, createOutsider) => {
        const { buyer, params } = await createChatFixture(server);
        const outsider = await joinConversation(server, await createOutsider(), params.id);
        await buyer.socket.emitWithAck('typing.send', { conversationId: params.id });
        await buyer.sendMessage('Riêng tư');

        expect(await outsider.emitMessage({ text: 'Xen vào' })).toMatchObject({ error: { code: 'forbidden' } });
        expect(await outsider.callExpectingError(chatRoutes.listMessages, { params })).toMatchObject({ status: 403 });
        expect(outsider.receivedEvents).toEqual([]);
    });

    test('a guest cannot send', async () => {
        const { socket } = await connectSocket(server);
        const reply = await socket.emitWithAck('message.send', {
            conversationId: randomUUID(),
            clientId: '1',
            text: 'a'
        });
        expect(reply.error.code).toBe('unauthenticated');
    });

    test('an unknown conversation is not found', async () => {
        const buyer = await joinConversation(server, await createUser(server), randomUUID());
        expect(await buyer.emitMessage({ text: 'a' })).toMatchObject({ error: { code: 'not_found' } });
    });

    test('a removed colleague hears nothing, before or after reconnecting', async () => {
        const { buyer, colleague, params } = await createChatFixture(server);
        await server.context.db.deleteFrom('storeMembers').where('userId', '=', colleague.id).execute();
        server.context.events.publish({ type: 'access.changed', userIds: [colleague.id] });
        await buyer.sendMessage('Sau khi nghỉ');
        const reconnected = await joinConversation(server, colleague, params.id);
        await buyer.sendMessage('Sau khi kết nối lại');

        expect(await reconnected.emitMessage({ text: 'a' })).toMatchObject({ error: { code: 'forbidden' } });
        expect([...colleague.getPayloads('message.new'), ...reconnected.receivedEvents]).toEqual([]);
    });

    test('a signed-out phone is disconnected and hears nothing more', async () => {
        const { buyer, staff } = await createChatFixture(server);
        const { login, password } = buyer;
        const { accessToken, refreshToken } = await buyer.call(authRoutes.signIn, { body: { login, password } });
        const phone = await connectSocket(server, { getAccessToken: () => accessToken });
        await buyer.call(authRoutes.signOut, { body: { refreshToken } });
        await staff.sendMessage('Sau khi đăng xuất');

        await waitUntil(() => phone.socket.disconnected, 'the disconnect');
        expect(phone.getPayloads('message.new')).toEqual([]);
    });
});

// These changes publish no event, so the socket stays open and only the check of each message can refuse it.
describe('a change that the socket was not told of', () => {
    const updateUser = (id: string, values: object) =>
        server.context.db.updateTable('users').set(values).where('id', '=', id).execute();

    test('an ended session cannot send', async () => {
        const { buyer } = await createChatFixture(server);
        await server.context.db.deleteFrom('sessions').where('id', '=', buyer.sessionId).execute();
        expect(await buyer.emitMessage({ text: 'a' })).toMatchObject({ error: { code: 'unauthenticated' } });
    });

    test('a suspended account cannot send', async () => {
        const { buyer } = await createChatFixture(server);
        await updateUser(buyer.id, { suspendedAt: server.clock.now() });
        expect(await buyer.emitMessage({ text: 'a' })).toMatchObject({ error: { code: 'unauthenticated' } });
    });

    test('an account that is due for erasure cannot send', async () => {
        const { buyer } = await createChatFixture(server);
        await updateUser(buyer.id, { deletionRequestedAt: server.clock.now() });
        server.clock.advance({ hours: DELETION_GRACE_HOURS });
        expect(await buyer.emitMessage({ text: 'a' })).toMatchObject({ error: { code: 'unauthenticated' } });
    });

    test('a removed member cannot send', async () => {
        const { colleague } = await createChatFixture(server);
        await server.context.db.deleteFrom('storeMembers').where('userId', '=', colleague.id).execute();
        expect(await colleague.emitMessage({ text: 'a' })).toMatchObject({ error: { code: 'forbidden' } });
    });
});

describe('blocking', () => {
    test('stops both sides until the blocker undoes it', async () => {
        const { buyer, staff, params } = await createChatFixture(server);
        await buyer.call(chatRoutes.updateConversation, { params, body: { isBlocked: true } });
        await staff.call(chatRoutes.updateConversation, { params, body: { isBlocked: false } });
        for (const sender of [buyer, staff]) {
            expect(await sender.emitMessage({ text: 'a' })).toMatchObject({ error: { code: 'conversation_blocked' } });
        }
        await buyer.call(chatRoutes.updateConversation, { params, body: { isBlocked: false } });
        expect(await staff.sendMessage('Chào lại')).toMatchObject({ seq: 1 });
    });

    test('still acknowledges the retry of a message that was stored before', async () => {
        const { buyer, staff, params } = await createChatFixture(server);
        const message = await buyer.sendMessage('a', { clientId: '1' });
        await staff.call(chatRoutes.updateConversation, { params, body: { isBlocked: true } });
        expect(await buyer.sendMessage('a', { clientId: '1' })).toEqual(message);
    });
});

describe('typing and presence', () => {
    test('typing reaches the other side with its author', async () => {
        const { buyer, staff, params } = await createChatFixture(server);
        await staff.socket.emitWithAck('typing.send', { conversationId: params.id });
        expect(await buyer.waitForEvents('conversation.typing')).toEqual([
            { conversationId: params.id, userId: staff.id, displayName: 'Chủ cửa hàng thử' }
        ]);
    });

    test('a store is online until its last member disconnects', async () => {
        const { buyer, staff, colleague, store } = await createChatFixture(server);
        const isOnline = async () =>
            (await buyer.socket.emitWithAck('presence.watch', {})).onlineStoreIds.includes(store.id);
        staff.socket.disconnect();
        await waitUntil(isOnline, 'the store to be online');
        colleague.socket.disconnect();
        await waitUntil(async () => !(await isOnline()), 'the store to be offline');
        expect(buyer.getPayloads('presence.update').at(-1)).toEqual({ storeId: store.id, isOnline: false });
    });
});
