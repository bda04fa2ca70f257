import { authRoutes, getVietnamDate, notificationRoutes, orderRoutes } from '@kho-zin/contract';
import {
    connectSocket,
    createAdmin,
    createProduct,
    createStore,
    createUser,
    runJob,
    setUpTestServer,
    type TestStore,
    type TestUser
} from '../support';
import { deliverPurchase } from '../support/business';
import { createOrderFixture, deliverOrder, placeOrder, shipOrder } from '../support/orders';

const server = setUpTestServer();
let store: TestStore;

beforeAll(async () => {
    store = await createStore(server);
});

const fetchUser = (user: TestUser) => user.call(authRoutes.getCurrentUser);

async function createBuyerWithSpend(spend: number, attributes: Parameters<typeof createUser>[1] = {}) {
    const buyer = await createUser(server, attributes);
    await deliverPurchase(server, store, buyer, spend);
    return buyer;
}

async function listTierNotifications(buyer: TestUser) {
    const { items } = await buyer.call(notificationRoutes.listNotifications);
    return items.filter(({ target }) => target.type === 'tier');
}

describe('spend', () => {
    test('rises at delivery by the goods value, before points and without shipping', async () => {
        const { buyer, staff, order } = await createOrderFixture(server, { pointsUsed: 50_000 });
        await deliverOrder(staff, order);
        expect((await fetchUser(buyer)).spend12m).toBe(200_000);
    });

    test('does not count a partly delivered order', async () => {
        const { buyer, staff, order, product } = await createOrderFixture(server, { qty: 10 });
        await deliverOrder(staff, order, [{ sku: product.sku, qty: 4 }]);
        await runJob(server, 'tiers');
        expect((await fetchUser(buyer)).spend12m).toBe(0);
    });

    test('counts the delivered units once the rest are closed', async () => {
        const { buyer, staff, order, product, params } = await createOrderFixture(server, { qty: 10 });
        await deliverOrder(staff, order, [{ sku: product.sku, qty: 4 }]);
        const body = { items: [{ sku: product.sku, qty: 6 }], reason: 'Hết hàng' };
        await staff.call(orderRoutes.closeUnits, { params, body });
        expect((await fetchUser(buyer)).spend12m).toBe(400_000);
    });

    test('falls when an order is returned', async () => {
        const [buyer, admin] = await Promise.all([createBuyerWithSpend(300_000), createAdmin(server)]);
        const order = await deliverPurchase(server, store, buyer, 500_000);
        await admin.call(orderRoutes.cancelOrder, { params: order, body: { reason: 'Trả hàng' } });
        expect((await fetchUser(buyer)).spend12m).toBe(300_000);
    });

    test('includes every order that is delivered while the job runs', async () => {
        const [buyer, product] = await Promise.all([createUser(server), createProduct(server, store.id)]);
        const batches = await Promise.all(
            Array.from({ length: 5 }, async () => shipOrder(store.owner, await placeOrder(buyer, [product])))
        );
        await Promise.all([
            runJob(server, 'tiers'),
            ...batches.map((batch) => buyer.call(orderRoutes.deliverBatch, { params: batch }))
        ]);
        expect((await fetchUser(buyer)).spend12m).toBe(500_000);
    });

    test('is exact beyond 32 bits', async () => {
        const buyer = await createUser(server);
        for (let count = 0; count < 3; count++) await deliverPurchase(server, store, buyer, 1_000_000_000);
        await runJob(server, 'tiers');
        expect(await fetchUser(buyer)).toMatchObject({ spend12m: 3_000_000_000, tier: 'C01' });
    });
});

describe('the tiers job', () => {
    test.each([
        [49_999_999, 'RETAIL'],
        [50_000_000, 'C04'],
        [200_000_000, 'C03'],
        [500_000_000, 'C02'],
        [999_999_999, 'C02'],
        [1_000_000_000, 'C01']
    ])('puts a spend of %d in tier %s', async (spend, expectedTier) => {
        const buyer = await createBuyerWithSpend(spend);
        await runJob(server, 'tiers');
        expect((await fetchUser(buyer)).tier).toBe(expectedTier);
    });

    test('drops spend older than 12 months and keeps the tier', async () => {
        const buyer = await createBuyerWithSpend(50_000_000);
        await runJob(server, 'tiers');
        server.clock.advance({ months: 12, minutes: 1 });
        await runJob(server, 'tiers');
        server.clock.reset();
        expect(await fetchUser(buyer)).toMatchObject({ spend12m: 0, tier: 'C04' });
    });

    test("respects an admin's hold through the end of its Vietnam day", async () => {
        const tierHoldUntil = getVietnamDate(server.clock.now());
        const buyer = await createBuyerWithSpend(50_000_000, { tierHoldUntil });
        server.clock.set(new Date(`${tierHoldUntil}T23:59:00+07:00`));
        await runJob(server, 'tiers');
        expect((await fetchUser(buyer)).tier).toBe('RETAIL');

        server.clock.advance({ minutes: 1 });
        await runJob(server, 'tiers');
        expect((await fetchUser(buyer)).tier).toBe('C04');
    });

    test('notifies once, however many runs overlap, and says that vouchers are for retail buyers', async () => {
        const buyer = await createBuyerWithSpend(200_000_000);
        await Promise.all([runJob(server, 'tiers'), runJob(server, 'tiers')]);
        expect(await listTierNotifications(buyer)).toMatchObject([
            { title: 'Chúc mừng! Bạn đã lên hạng C03', body: expect.stringContaining('chỉ dành cho khách lẻ') }
        ]);
    });

    test("tells a promoted buyer's open app", async () => {
        const socket = await connectSocket(server, await createBuyerWithSpend(50_000_000));
        await runJob(server, 'tiers');
        expect(await socket.waitForEvents('notification.new')).toMatchObject([{ target: { type: 'tier' } }]);
        expect(socket.getPayloads('data.changed')).toContainEqual({ topic: 'account' });
    });
});
