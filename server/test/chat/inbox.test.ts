import {
    chatRoutes,
    MAX_SAVED_REPLIES,
    notificationRoutes,
    REPORTED_MESSAGE_COUNT,
    type InboxFilter
} from '@kho-zin/contract';
import { createAdmin, createPhotoFile, createStore, setUpTestServer, type ApiClient } from '../support';
import { createChatFixture } from '../support/chat';

const server = setUpTestServer();

async function listInboxIds(staff: ApiClient, filter: InboxFilter, q?: string) {
    const { items } = await staff.call(chatRoutes.listInbox, { query: { filter, q } });
    return items.map(({ id }) => id);
}

async function listNotifications(user: ApiClient) {
    return (await user.call(notificationRoutes.listNotifications)).items;
}

describe('unread state', () => {
    test('the list shows the last message and the unread count', async () => {
        const { buyer, staff } = await createChatFixture(server);
        await staff.sendMessage('Dạ còn ạ');
        await staff.sendMessage('Giao hôm nay');
        const { items } = await buyer.call(chatRoutes.listConversations);
        expect(items).toMatchObject([{ unreadCount: 2, lastMessage: { text: 'Giao hôm nay', side: 'staff' } }]);
        expect(await buyer.call(chatRoutes.getChatCounts)).toEqual({ unreadCount: 2, needsReplyCount: 0 });
    });

    test('a read position counts only the later messages and never moves back', async () => {
        const { buyer, staff, params } = await createChatFixture(server);
        for (const sender of [staff, staff, buyer, staff]) await sender.sendMessage('a');
        await buyer.markRead(2);
        await buyer.markRead(1);

        expect(await buyer.getConversation()).toMatchObject({ readSeq: 2, unreadCount: 1 });
        expect(await staff.getConversation()).toMatchObject({ peerReadSeq: 2 });
        expect(await staff.waitForEvents('conversation.read')).toEqual([
            { conversationId: params.id, side: 'buyer', seq: 2 }
        ]);
    });

    test('a read position beyond the last message does not cover later ones', async () => {
        const { buyer, staff } = await createChatFixture(server);
        await staff.sendMessage('a');
        await buyer.markRead(99);
        await staff.sendMessage('b');
        expect(await buyer.getConversation()).toMatchObject({ readSeq: 1, unreadCount: 1 });
    });
});

describe('the shared inbox', () => {
    test('omits a conversation without messages', async () => {
        const { staff } = await createChatFixture(server);
        expect(await listInboxIds(staff, 'all')).toEqual([]);
    });

    test('reading does not clear "needs reply", but a reply does', async () => {
        const { buyer, staff, colleague, params } = await createChatFixture(server);
        await buyer.sendMessage('Còn hàng không?');
        await staff.markRead(1);
        expect(await listInboxIds(colleague, 'needsReply')).toEqual([params.id]);

        await staff.sendMessage('Dạ còn');
        expect(await listInboxIds(colleague, 'needsReply')).toEqual([]);
    });

    test('only staff can clear "needs reply" without replying', async () => {
        const { buyer, staff, params } = await createChatFixture(server);
        const request = { params, body: { needsReply: false } };
        await buyer.sendMessage('Cảm ơn nhé');
        expect(await buyer.callExpectingError(chatRoutes.updateConversation, request)).toMatchObject({ status: 403 });
        await staff.call(chatRoutes.updateConversation, request);
        expect(await staff.call(chatRoutes.getChatCounts)).toMatchObject({ needsReplyCount: 0 });
    });

    test('search ignores accents and takes wildcards literally', async () => {
        const { buyer, staff, params } = await createChatFixture(server, { displayName: 'Gara Đông Á' });
        await buyer.sendMessage('a');
        expect(await listInboxIds(staff, 'all', 'dong a')).toEqual([params.id]);
        expect(await listInboxIds(staff, 'all', 'g%a')).toEqual([]);
    });
});

describe('assignment', () => {
    test('of two concurrent claims one wins and both members see who', async () => {
        const { staff, colleague, params } = await createChatFixture(server);
        const responses = await Promise.all(
            [staff, colleague].map((member) =>
                member.send(chatRoutes.assignConversation, { params, body: { assigneeId: member.id } })
            )
        );
        const [accepted, refused] = responses.toSorted((left, right) => left.status - right.status);
        const { assignee } = accepted!.body;

        expect(refused!.body.error).toMatchObject({
            code: 'conversation_already_claimed',
            details: { assigneeName: assignee.displayName }
        });
        for (const member of [staff, colleague]) {
            await member.waitForEvents('conversation.changed');
            expect(await member.getConversation()).toMatchObject({ assignee });
        }
    });

    test('a handover moves the conversation and notifies the new assignee', async () => {
        const { buyer, staff, colleague, params } = await createChatFixture(server);
        await staff.call(chatRoutes.assignConversation, { params, body: { assigneeId: staff.id } });
        await buyer.sendMessage('a');
        await staff.call(chatRoutes.assignConversation, {
            params,
            body: { assigneeId: colleague.id, expectedAssigneeId: staff.id }
        });

        expect(await listInboxIds(staff, 'mine')).toEqual([]);
        expect(await listInboxIds(colleague, 'mine')).toEqual([params.id]);
        expect(await listNotifications(colleague)).toMatchObject([{ title: 'Bạn được giao một cuộc trò chuyện' }]);
    });

    test('a conversation cannot be handed to someone outside the store', async () => {
        const { staff, params } = await createChatFixture(server);
        const body = { assigneeId: (await createStore(server)).owner.id };
        expect(await staff.callExpectingError(chatRoutes.assignConversation, { params, body })).toMatchObject({
            status: 404
        });
    });

    test('removing a member releases their conversations', async () => {
        const { staff, colleague, params } = await createChatFixture(server);
        await colleague.call(chatRoutes.assignConversation, { params, body: { assigneeId: colleague.id } });
        await server.context.db.deleteFrom('storeMembers').where('userId', '=', colleague.id).execute();
        expect(await staff.getConversation()).toMatchObject({ assignee: null });
    });
});

describe('message notifications', () => {
    test('a conversation keeps one inbox entry, with its latest message', async () => {
        const { buyer, staff, params } = await createChatFixture(server);
        await staff.sendMessage('Dạ còn ạ');
        await staff.sendMessage('Giao hôm nay');
        const [, latestEvent] = await buyer.waitForEvents('notification.new', 2);

        expect(latestEvent).toMatchObject({
            title: 'Cửa hàng thử',
            body: 'Giao hôm nay',
            target: { type: 'conversation', conversationId: params.id }
        });
        expect(await listNotifications(buyer)).toEqual([latestEvent]);
    });

    test("one member's reading clears the entry of every member", async () => {
        const { buyer, staff, colleague } = await createChatFixture(server);
        await buyer.sendMessage('a');
        expect(await listNotifications(colleague)).toMatchObject([
            { readAt: null, target: { type: 'dealerConversation' } }
        ]);
        await staff.markRead(1);
        expect(await colleague.call(notificationRoutes.getUnreadNotificationCount)).toEqual({ unreadCount: 0 });
    });

    test('a muted conversation delivers messages without a notification or a badge', async () => {
        const { buyer, staff, params } = await createChatFixture(server);
        await buyer.call(chatRoutes.updateConversation, { params, body: { isMuted: true } });
        await staff.sendMessage('Khuyến mãi');
        await buyer.waitForEvents('message.new');

        expect(await listNotifications(buyer)).toEqual([]);
        expect(await buyer.call(chatRoutes.getChatCounts)).toMatchObject({ unreadCount: 0 });
    });
});

describe('saved replies', () => {
    test('are shared by the members of one store', async () => {
        const { staff, colleague } = await createChatFixture(server);
        const { id } = await staff.call(chatRoutes.createSavedReply, { body: { text: 'Còn hàng' } });
        await colleague.call(chatRoutes.updateSavedReply, { params: { id }, body: { text: 'Dạ còn hàng ạ' } });
        expect((await staff.call(chatRoutes.listSavedReplies)).items).toEqual([{ id, text: 'Dạ còn hàng ạ' }]);
        await colleague.call(chatRoutes.deleteSavedReply, { params: { id } });
        expect((await staff.call(chatRoutes.listSavedReplies)).items).toEqual([]);
    });

    test('cannot be deleted by another store', async () => {
        const [store, otherStore] = await Promise.all([createStore(server), createStore(server)]);
        const { id } = await store.owner.call(chatRoutes.createSavedReply, { body: { text: 'Còn hàng' } });
        const error = await otherStore.owner.callExpectingError(chatRoutes.deleteSavedReply, { params: { id } });
        expect(error.status).toBe(403);
    });

    test('stop at the limit, also under concurrent requests', async () => {
        const { owner } = await createStore(server);
        const responses = await Promise.all(
            Array.from({ length: MAX_SAVED_REPLIES + 3 }, () =>
                owner.send(chatRoutes.createSavedReply, { body: { text: 'a' } })
            )
        );
        expect(responses.filter(({ ok }) => !ok).map(({ body }) => body.error.code)).toEqual(
            Array(3).fill('saved_reply_limit_reached')
        );
    });
});

describe('reports', () => {
    const body = { reason: 'Tin rác' };

    test('disclose only the latest messages before the report', async () => {
        const [{ buyer, staff, params }, admin] = await Promise.all([createChatFixture(server), createAdmin(server)]);
        for (let seq = 1; seq <= REPORTED_MESSAGE_COUNT + 2; seq++) await staff.sendMessage('a');
        const report = await buyer.call(chatRoutes.reportConversation, { params, body });
        await staff.sendMessage('Sau báo cáo');

        const { messages } = await admin.call(chatRoutes.getChatReport, { params: report });
        expect([messages[0]!.seq, messages.at(-1)!.seq]).toEqual([3, REPORTED_MESSAGE_COUNT + 2]);
    });

    test('disclose the photos of those messages and no other', async () => {
        const [{ buyer, params }, admin] = await Promise.all([createChatFixture(server), createAdmin(server)]);
        async function sendPhoto() {
            const { id } = await buyer.call(chatRoutes.uploadChatPhoto, { params, file: await createPhotoFile() });
            await buyer.sendMessage('', { photoIds: [id] });
            return id;
        }
        await sendPhoto();
        const report = await buyer.call(chatRoutes.reportConversation, { params, body });
        const laterPhotoId = await sendPhoto();

        const { messages } = await admin.call(chatRoutes.getChatReport, { params: report });
        expect((await admin.download(messages[0]!.photos[0]!.url)).status).toBe(200);
        const error = await admin.callExpectingError(chatRoutes.getChatReportPhoto, {
            params: { ...report, photoId: laterPhotoId }
        });
        expect(error.status).toBe(404);
    });

    test('one side has one open report at a time', async () => {
        const { buyer, params } = await createChatFixture(server);
        await buyer.call(chatRoutes.reportConversation, { params, body });
        const error = await buyer.callExpectingError(chatRoutes.reportConversation, { params, body });
        expect(error.code).toBe('chat_report_pending');
    });

    test('are resolved once, and the reporter is told', async () => {
        const [{ buyer, params }, admin] = await Promise.all([createChatFixture(server), createAdmin(server)]);
        const report = await buyer.call(chatRoutes.reportConversation, { params, body });
        const request = { params: report, body: { status: 'upheld', note: 'Đã nhắc đại lý' } } as const;
        await admin.call(chatRoutes.resolveChatReport, request);

        expect(await admin.callExpectingError(chatRoutes.resolveChatReport, request)).toMatchObject({ status: 409 });
        expect((await admin.call(chatRoutes.listChatReports, { query: { status: 'upheld' } })).items).toMatchObject([
            report
        ]);
        expect(await listNotifications(buyer)).toMatchObject([{ title: 'Báo cáo của bạn đã được xem xét' }]);
    });
});
