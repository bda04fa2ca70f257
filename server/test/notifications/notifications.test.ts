import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { authRoutes, notificationRoutes, type NotificationKind } from '@kho-zin/contract';
import { SMTPServer } from 'smtp-server';
import { createLogger } from '../../src/config';
import { createSmtpMailGateway } from '../../src/gateways';
import { startJobWorkers } from '../../src/jobs';
import { sendNotification } from '../../src/services/notifications';
import {
    connectSocket,
    createProduct,
    createStore,
    createUser,
    setUpTestServer,
    waitUntil,
    type TestUser
} from '../support';
import { confirmOrder, placeOrder } from '../support/orders';

const server = setUpTestServer({ dependencies: { logger: createLogger('silent') } });

function notifyUser({ id }: TestUser, kind: NotificationKind = 'order') {
    return sendNotification(server.context, {
        recipients: { userIds: [id] },
        kind,
        title: { vi: 'Đơn đang giao', en: 'Order shipped' },
        body: { vi: 'Đợt 1 đã rời kho.', en: 'Batch 1 has left.' },
        target: { type: 'order', orderId: randomUUID() }
    });
}

function getMail({ login }: TestUser) {
    return server.outbox.messages.filter(({ to }) => to === login);
}

describe('the inbox', () => {
    test("lists what the socket delivered, latest first and in the user's language", async () => {
        const user = await createUser(server, { language: 'en' });
        const phone = await connectSocket(server, user);
        await notifyUser(user);
        await notifyUser(user, 'voucher');

        const { items } = await user.call(notificationRoutes.listNotifications);
        expect(items).toMatchObject([{ kind: 'voucher' }, { kind: 'order', title: 'Order shipped' }]);
        expect(await phone.waitForEvents('notification.new', 2)).toEqual(items.toReversed());
    });

    test('marks the given notifications as read, or all of them', async () => {
        const user = await createUser(server);
        for (let count = 0; count < 3; count++) await notifyUser(user);
        const { items } = await user.call(notificationRoutes.listNotifications);
        await user.call(notificationRoutes.markNotificationsRead, { body: { ids: [items[0]!.id] } });
        expect(await user.call(notificationRoutes.getUnreadNotificationCount)).toEqual({ unreadCount: 2 });
        await user.call(notificationRoutes.markNotificationsRead, { body: {} });
        expect(await user.call(notificationRoutes.getUnreadNotificationCount)).toEqual({ unreadCount: 0 });
    });

    test("ignores the id of another user's notification", async () => {
        const [user, otherUser] = await Promise.all([createUser(server), createUser(server)]);
        await notifyUser(user);
        const { items } = await user.call(notificationRoutes.listNotifications);
        await otherUser.call(notificationRoutes.markNotificationsRead, { body: { ids: [items[0]!.id] } });
        expect(await user.call(notificationRoutes.getUnreadNotificationCount)).toEqual({ unreadCount: 1 });
    });

    test('keeps a kind that is switched off, but silently', async () => {
        const user = await createUser(server);
        await user.call(notificationRoutes.updateNotificationSettings, {
            body: { silentKinds: ['voucher'], isOrderMailEnabled: true }
        });
        await notifyUser(user);
        await notifyUser(user, 'voucher');
        expect((await user.call(notificationRoutes.listNotifications)).items).toMatchObject([
            { isSilent: true },
            { isSilent: false }
        ]);
    });
});

test('a push token belongs to the account that registered it last', async () => {
    const [previousUser, user] = await Promise.all([createUser(server), createUser(server)]);
    const body = { token: randomUUID() };
    await previousUser.call(notificationRoutes.registerPushToken, { body });
    await user.call(notificationRoutes.registerPushToken, { body });
    expect((await user.call(authRoutes.getCurrentUser)).pushTokens).toEqual([body.token]);
    expect((await previousUser.call(authRoutes.getCurrentUser)).pushTokens).toEqual([]);
});

describe('order mail', () => {
    beforeAll(() => startJobWorkers(server.context));
    afterEach(() => {
        server.context.mail = server.outbox.mail;
    });

    test("goes only to a verified address that allows it, in the user's language", async () => {
        const unverified = await createUser(server);
        const optedOut = await createUser(server, { isEmailVerified: true });
        const recipient = await createUser(server, { isEmailVerified: true, language: 'en' });
        await optedOut.call(notificationRoutes.updateNotificationSettings, {
            body: { silentKinds: [], isOrderMailEnabled: false }
        });
        await notifyUser(recipient, 'voucher');
        for (const user of [unverified, optedOut, recipient]) await notifyUser(user);
        await waitUntil(() => getMail(recipient).length > 0, 'the mail');

        expect(getMail(recipient)).toMatchObject([
            { subject: 'Kho Zin: Order shipped', text: expect.stringContaining('Batch 1 has left.') }
        ]);
        expect([...getMail(unverified), ...getMail(optedOut)]).toEqual([]);
    });

    async function startSmtpServer(port: number, recipients: string[]) {
        const smtpServer = new SMTPServer({
            authOptional: true,
            disabledCommands: ['STARTTLS'],
            disableReverseLookup: true,
            onData(stream, { envelope }, done) {
                recipients.push(...envelope.rcptTo.map(({ address }) => address));
                stream.resume().on('end', () => done());
            }
        });
        await once(smtpServer.listen(port, '127.0.0.1'), 'listening');
        return {
            port: (smtpServer.server.address() as AddressInfo).port,
            close: () => new Promise<void>((resolve) => smtpServer.close(resolve))
        };
    }

    test('is delayed by a mail server that is down, while the order and its notification go through', async () => {
        const recipients: string[] = [];
        const stoppedServer = await startSmtpServer(0, recipients);
        await stoppedServer.close();
        const gateway = createSmtpMailGateway(`smtp://127.0.0.1:${stoppedServer.port}`, 'kho-zin@example.test');
        const failures: Error[] = [];
        server.context.mail = {
            send: (message) =>
                gateway.send(message).catch((error) => {
                    failures.push(error);
                    throw error;
                })
        };

        const [store, buyer] = await Promise.all([createStore(server), createUser(server, { isEmailVerified: true })]);
        const order = await placeOrder(buyer, [await createProduct(server, store.id)]);
        expect(await confirmOrder(store.owner, order)).toMatchObject({ status: 'confirmed' });
        const { items } = await buyer.call(notificationRoutes.listNotifications);
        await waitUntil(() => failures.length > 0, 'the first attempt');
        expect(failures[0]!.message).toContain('ECONNREFUSED');

        const restartedServer = await startSmtpServer(stoppedServer.port, recipients);
        await waitUntil(() => recipients.length >= items.length, 'the retry', 40_000).finally(restartedServer.close);
        expect(recipients).toEqual(items.map(() => buyer.login));
    }, 90_000);
});
