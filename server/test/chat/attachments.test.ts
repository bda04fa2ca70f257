import { chatRoutes, MAX_IMAGE_BYTES, orderRoutes } from '@kho-zin/contract';
import { addDays } from 'date-fns/addDays';
import {
    createAdmin,
    createGuest,
    createPhotoFile,
    createProduct,
    createStore,
    createUser,
    runJob,
    setUpTestServer
} from '../support';
import { createChatFixture } from '../support/chat';
import { deliverOrder, placeOrder } from '../support/orders';

// The default rate limits, which the flood test needs.
const server = setUpTestServer({ rateLimitFactor: 1 });

describe('photos', () => {
    test('a message carries several photos in the order that the sender chose', async () => {
        const { buyer, staff, params } = await createChatFixture(server);
        const first = await buyer.call(chatRoutes.uploadChatPhoto, { params, file: await createPhotoFile() });
        const second = await buyer.call(chatRoutes.uploadChatPhoto, {
            params,
            file: await createPhotoFile({ width: 30 })
        });
        await buyer.sendMessage('', { photoIds: [second.id, first.id] });
        expect(await staff.listMessages()).toMatchObject([{ kind: 'photo', photos: [second, first] }]);
    });

    test('only the two sides can download a photo', async () => {
        const { buyer, colleague, params } = await createChatFixture(server);
        const { url } = await buyer.call(chatRoutes.uploadChatPhoto, { params, file: await createPhotoFile() });
        const readers = [buyer, colleague, createGuest(server), await createUser(server), await createAdmin(server)];
        const responses = await Promise.all(readers.map((reader) => reader.download(url)));
        expect(responses.map(({ status }) => status)).toEqual([200, 200, 401, 403, 403]);
    });

    test('a photo of another conversation can be neither attached nor downloaded', async () => {
        const [own, other] = await Promise.all([createChatFixture(server), createChatFixture(server)]);
        const photo = await other.buyer.call(chatRoutes.uploadChatPhoto, {
            params: other.params,
            file: await createPhotoFile()
        });
        const reply = await own.buyer.emitMessage({ photoIds: [photo.id] });
        const error = await own.buyer.callExpectingError(chatRoutes.getChatPhoto, {
            params: { ...own.params, photoId: photo.id }
        });
        expect([reply.error.code, error.code]).toEqual(['chat_attachment_unavailable', 'not_found']);
    });

    test.each([
        ['invalid_image', Buffer.from('<html>not a photo</html>')],
        ['file_too_large', Buffer.alloc(MAX_IMAGE_BYTES + 1)]
    ])('an upload is refused with %s', async (expectedCode, bytes) => {
        const { buyer, params } = await createChatFixture(server);
        const error = await buyer.callExpectingError(chatRoutes.uploadChatPhoto, {
            params,
            file: { bytes, name: 'a.jpg' }
        });
        expect(error.code).toBe(expectedCode);
    });

    test('the cleanup job deletes only the uploads that were never sent', async () => {
        const { buyer, params } = await createChatFixture(server);
        const file = await createPhotoFile();
        const sent = await buyer.call(chatRoutes.uploadChatPhoto, { params, file });
        const unsent = await buyer.call(chatRoutes.uploadChatPhoto, { params, file });
        await buyer.sendMessage('', { photoIds: [sent.id] });
        server.clock.set(addDays(new Date(), 8));
        await runJob(server, 'delete-unsent-photos');

        expect((await buyer.download(sent.url)).status).toBe(200);
        expect((await buyer.download(unsent.url)).status).toBe(404);
    });
});

describe('product cards', () => {
    test("show each reader their own price and no other tier's", async () => {
        const { buyer, staff, colleague, store } = await createChatFixture(server, { tier: 'C04' });
        const { sku } = await createProduct(server, store.id, { priceC04: 95_000, priceC01: 80_000 });
        const acknowledgement = await staff.sendMessage('Mã này ạ', { card: { type: 'product', sku } });
        const messages = await buyer.listMessages();

        expect(messages).toMatchObject([{ card: { sku, price: 95_000, retailPrice: 100_000, stock: 10 } }]);
        expect(await buyer.waitForEvents('message.new')).toEqual(messages);
        expect(acknowledgement.card).toMatchObject({ price: 100_000 });
        expect(await colleague.waitForEvents('message.new')).toEqual([acknowledgement]);
        expect(JSON.stringify([messages, buyer.receivedEvents, colleague.receivedEvents])).not.toMatch(/\b80000\b/);
    });

    test('an unknown SKU is refused', async () => {
        const { buyer } = await createChatFixture(server);
        const reply = await buyer.emitMessage({ card: { type: 'product', sku: 'UNKNOWN-1' } });
        expect(reply.error.code).toBe('chat_attachment_unavailable');
    });
});

describe('order cards', () => {
    test('show the current status', async () => {
        const { buyer, staff, store } = await createChatFixture(server);
        const { id, code } = await placeOrder(buyer, [await createProduct(server, store.id)]);
        await buyer.sendMessage('', { card: { type: 'order', orderId: id } });
        await buyer.call(orderRoutes.cancelOrder, { params: { id }, body: {} });
        expect(await staff.listMessages()).toMatchObject([
            { card: { code, status: 'cancelled', total: 130_000, lineCount: 1 } }
        ]);
    });

    test("cannot disclose another buyer's or another store's order", async () => {
        const { buyer, store } = await createChatFixture(server);
        const otherStore = await createStore(server);
        const orders = [
            await placeOrder(await createUser(server), [await createProduct(server, store.id)]),
            await placeOrder(buyer, [await createProduct(server, otherStore.id)])
        ];
        for (const { id } of orders) {
            const reply = await buyer.emitMessage({ card: { type: 'order', orderId: id } });
            expect(reply.error.code).toBe('chat_attachment_unavailable');
        }
    });

    test("the buyer's history covers only the orders with this store", async () => {
        const { buyer, staff, store, params } = await createChatFixture(server, { businessType: 'garage' });
        const order = await placeOrder(buyer, [await createProduct(server, store.id)]);
        await deliverOrder(staff, order);
        await placeOrder(buyer, [await createProduct(server, (await createStore(server)).id)]);

        expect(await staff.call(chatRoutes.getChatBuyerProfile, { params })).toEqual({
            businessType: 'garage',
            bikes: [],
            orderCount: 1,
            deliveredTotal: 100_000
        });
        expect((await staff.call(chatRoutes.listConversationOrders, { params })).items).toMatchObject([
            { orderId: order.id }
        ]);
    });
});

test('a flood is refused, and only the acknowledged messages are stored', async () => {
    const { buyer } = await createChatFixture(server);
    const replies = await Promise.all(Array.from({ length: 120 }, () => buyer.emitMessage({ text: 'a' })));
    expect(replies.flatMap(({ error }) => error?.code ?? [])).toEqual(Array(20).fill('rate_limited'));
    expect(await buyer.getConversation()).toMatchObject({ lastSeq: 100 });
});
