import { findWard, orderRoutes, pointsRoutes } from '@kho-zin/contract';
import { QRPay } from 'vietnam-qr-pay';
import { findBookBreaches } from '../../src/services/books';
import { placeOrders } from '../../src/services/checkout';
import { authenticateToken } from '../../src/services/auth';
import { buildVietQr } from '../../src/services/orders/vietqr';
import {
    connectSocket,
    createProduct,
    createStore,
    createUser,
    setUpTestServer,
    TEST_ADDRESS,
    TEST_BANK_ACCOUNT,
    TEST_TAX_CODE,
    type TestStore,
    type TestUser
} from '../support';
import { buildCheckoutBody, fetchOrder, getStockLevels, placeOrder } from '../support/orders';

const server = setUpTestServer();
let store: TestStore;
let buyer: TestUser;

beforeAll(async () => {
    store = await createStore(server);
});
beforeEach(async () => {
    buyer = await createUser(server, { points: 100_000 });
});
afterEach(async () => {
    expect(await findBookBreaches(server.context.db)).toEqual([]);
});

async function getBalance(user: TestUser) {
    return (await user.call(pointsRoutes.getPointsHistory)).balance;
}

function getCheckoutError(user: TestUser, ...cart: Parameters<typeof buildCheckoutBody>) {
    return user.callExpectingError(orderRoutes.placeOrders, { body: buildCheckoutBody(...cart) });
}

describe('cart quote', () => {
    test("has the buyer's prices, each store's terms and the points balance", async () => {
        const dealer = await createUser(server, { tier: 'C04', points: 5000 });
        const product = await createProduct(server, store.id, { priceC04: 95_000 });
        expect(await dealer.call(orderRoutes.quoteCart, { body: { skus: [product.sku, 'UNKNOWN'] } })).toMatchObject({
            listings: [{ sku: product.sku, price: 95_000, stock: 10 }],
            stores: [{ id: store.id, sameProvinceFee: 30_000, acceptsVietQr: true, isOwnStore: false }],
            pointsBalance: 5000
        });
    });

    test("marks the caller's own store", async () => {
        const product = await createProduct(server, store.id);
        const quote = await store.owner.call(orderRoutes.quoteCart, { body: { skus: [product.sku] } });
        expect(quote.stores).toMatchObject([{ isOwnStore: true }]);
    });
});

describe('pricing', () => {
    test('points are split between two stores by subtotal, and each order has its own QR', async () => {
        const secondStore = await createStore(server);
        const cart = [
            await createProduct(server, store.id, { retailPrice: 200_000 }),
            await createProduct(server, secondStore.id)
        ];
        const { orders } = await buyer.call(orderRoutes.placeOrders, {
            body: buildCheckoutBody(cart, { payMethod: 'vietqr', pointsUsed: 100_000, expectedTotal: 260_000 })
        });
        expect(orders.map((order) => order.pointsUsed)).toEqual([66_667, 33_333]);
        expect(orders.map((order) => new QRPay(order.vietqr!).amount)).toEqual(['163333', '96667']);
        expect(await getBalance(buyer)).toBe(0);
    });

    test("a dealer pays their tier's price and never receives a better tier's", async () => {
        const dealer = await createUser(server, { tier: 'C04' });
        const product = await createProduct(server, store.id, { priceC04: 95_000, priceC01: 80_000 });
        const order = await placeOrder(dealer, [{ ...product, unitPrice: 95_000 }]);
        expect(order).toMatchObject({ tier: 'C04', subtotal: 95_000 });
        expect(JSON.stringify(order)).not.toMatch(/:80000\b/);
    });

    test('the QR pays the chosen seller of a part that two stores sell', async () => {
        const bankAccount = { ...TEST_BANK_ACCOUNT, accountNumber: '0000000042' };
        const seller = await createStore(server, { sameProvinceFee: 25_000, bankAccount: JSON.stringify(bankAccount) });
        const first = await createProduct(server, store.id);
        const second = await createProduct(server, seller.id, {
            partNo: first.partNo,
            sku: `${first.sku}-B`,
            retailPrice: 90_000
        });
        const order = await placeOrder(buyer, [second], { payMethod: 'vietqr' });
        expect(new QRPay(order.vietqr!)).toMatchObject({
            isValid: true,
            amount: '115000',
            consumer: { bankNumber: '0000000042' },
            additionalData: { purpose: order.code }
        });
        expect(await getStockLevels(server, first)).toEqual({ onHand: 10, reserved: 0 });
    });

    test('a QR checksum keeps its leading zeros', () => {
        expect(buildVietQr(TEST_BANK_ACCOUNT, 1_193_000, 'KZ270104018')).toBe(
            '00020101021238540010A00000072701240006000000011000000000990208QRIBFTTA5303704540711930005802VN62150811KZ27010401863040008'
        );
    });

    test('an order with a total of 0 has no QR and awaits confirmation', async () => {
        const freeShippingStore = await createStore(server, { freeShippingFrom: 100_000 });
        const product = await createProduct(server, freeShippingStore.id);
        expect(await placeOrder(buyer, [product], { payMethod: 'vietqr', pointsUsed: 100_000 })).toMatchObject({
            total: 0,
            status: 'awaiting_confirmation',
            vietqr: null,
            paymentDeadline: null
        });
    });

    test('repeated SKUs become one line', async () => {
        const product = await createProduct(server, store.id);
        const order = await placeOrder(buyer, [product, { ...product, sku: product.sku.toLowerCase(), qty: 2 }]);
        expect(order.items).toMatchObject([{ sku: product.sku, qty: 3 }]);
    });
});

describe('the order record', () => {
    test('the code has the Vietnam date and is a valid transfer reference', async () => {
        server.clock.set(new Date('2027-01-03T17:30:00Z'));
        const order = await placeOrder(buyer, [await createProduct(server, store.id)]);
        expect(order.code).toMatch(/^KZ270104\d{3,11}$/);
    });

    test('keeps its line after the listing changes', async () => {
        const product = await createProduct(server, store.id);
        const order = await placeOrder(buyer, [product]);
        await server.context.db
            .updateTable('products')
            .set({ name: 'Tên mới', retailPrice: 1, vatRate: 8 })
            .where('id', '=', product.id)
            .execute();
        expect((await fetchOrder(buyer, order)).items).toMatchObject([
            { name: product.name, unitPrice: 100_000, vatRate: 10 }
        ]);
    });

    test('keeps its ward name after the ward is renamed', async () => {
        const order = await placeOrder(buyer, [await createProduct(server, store.id)]);
        const ward = findWard(TEST_ADDRESS.province, TEST_ADDRESS.ward)!;
        const originalName = ward.name;
        ward.name = 'Phường Tên Mới';
        const { address } = await fetchOrder(buyer, order).finally(() => (ward.name = originalName));
        expect(address).toMatchObject({ wardName: 'Phường Ba Đình', provinceName: 'TP. Hà Nội' });
    });

    test('keeps the invoice request and the note', async () => {
        const vat = { taxCode: TEST_TAX_CODE, company: 'Công ty "Mẫu"', address: '1 Đường Mẫu' };
        const order = await placeOrder(buyer, [await createProduct(server, store.id)], { vat, note: 'Gọi trước' });
        expect(order).toMatchObject({ vat, note: 'Gọi trước' });
    });

    test("a COD order notifies the store's staff", async () => {
        const connection = await connectSocket(server, store.owner);
        const order = await placeOrder(buyer, [await createProduct(server, store.id)]);
        expect(await connection.waitForEvents('notification.new')).toMatchObject([
            { title: 'Đơn mới cần xác nhận', target: { type: 'dealerOrder', orderId: order.id } }
        ]);
    });
});

describe('refusals', () => {
    test('a 409 lists every changed line and creates nothing', async () => {
        const unchanged = await createProduct(server, store.id);
        const repriced = await createProduct(server, store.id);
        const lowStockProduct = await createProduct(server, store.id, { onHand: 1 });
        const archived = await createProduct(server, store.id, { archivedAt: new Date() });
        const error = await getCheckoutError(buyer, [
            unchanged,
            { ...repriced, unitPrice: 90_000 },
            lowStockProduct,
            lowStockProduct,
            archived
        ]);
        expect(error).toMatchObject({ status: 409, code: 'cart_changed' });
        expect(error.details.lines).toEqual([
            { sku: repriced.sku, reason: 'price_changed', price: 100_000, stock: 10 },
            { sku: lowStockProduct.sku, reason: 'insufficient_stock', price: 100_000, stock: 1 },
            { sku: archived.sku, reason: 'unavailable', price: null, stock: 0 }
        ]);
        expect((await buyer.call(orderRoutes.listOrders)).items).toEqual([]);
    });

    test('a different expectedTotal gets the current total', async () => {
        const product = await createProduct(server, store.id);
        expect(await getCheckoutError(buyer, [product], { expectedTotal: 125_000 })).toMatchObject({
            code: 'cart_changed',
            details: { lines: [], total: 130_000 }
        });
    });

    test('points cannot pay for shipping', async () => {
        const product = await createProduct(server, store.id, { retailPrice: 80_000 });
        expect(await getCheckoutError(buyer, [product], { pointsUsed: 80_001 })).toMatchObject({
            code: 'points_exceed_subtotal'
        });
    });

    test('points above the balance roll back the orders of every store', async () => {
        const cart = [
            await createProduct(server, store.id),
            await createProduct(server, (await createStore(server)).id)
        ];
        expect(await getCheckoutError(buyer, cart, { pointsUsed: 150_000 })).toMatchObject({
            code: 'insufficient_points'
        });
        expect((await buyer.call(orderRoutes.listOrders)).items).toEqual([]);
        expect(await getBalance(buyer)).toBe(100_000);
    });

    test('a store without a bank account takes no VietQR order', async () => {
        const product = await createProduct(server, (await createStore(server, { bankAccount: null })).id);
        expect(await getCheckoutError(buyer, [product], { payMethod: 'vietqr' })).toMatchObject({
            code: 'vietqr_unavailable'
        });
    });

    test('a suspended store takes no order', async () => {
        const product = await createProduct(server, (await createStore(server, { status: 'suspended' })).id);
        expect((await getCheckoutError(buyer, [product])).details.lines).toMatchObject([{ reason: 'unavailable' }]);
    });

    test('staff cannot order from their own store', async () => {
        const product = await createProduct(server, store.id);
        expect(await getCheckoutError(store.owner, [product])).toMatchObject({ code: 'own_store_order' });
    });

    test('a pending deletion blocks new orders', async () => {
        const buyerPendingDeletion = await createUser(server, { deletionRequestedAt: server.clock.now() });
        const product = await createProduct(server, store.id);
        expect(await getCheckoutError(buyerPendingDeletion, [product])).toMatchObject({
            code: 'ordering_blocked_by_deletion'
        });
    });

    test('a subtotal above the money limit is refused', async () => {
        const product = await createProduct(server, store.id, { retailPrice: 1e9, onHand: 1e8 });
        expect(await getCheckoutError(buyer, [{ ...product, qty: 1e8 }])).toMatchObject({ code: 'order_too_large' });
    });
});

describe('concurrency and size', () => {
    test('requests with one idempotency key create one order', async () => {
        const request = {
            body: buildCheckoutBody([await createProduct(server, store.id)], { pointsUsed: 1000 }),
            idempotencyKey: 'checkout'
        };
        const replies = await Promise.all([1, 2, 3].map(() => buyer.call(orderRoutes.placeOrders, request)));
        expect(new Set(replies.map((reply) => reply.orders[0]!.id)).size).toBe(1);
        expect(await getBalance(buyer)).toBe(99_000);
    });

    test('of 50 buyers of the last 10 units, 10 get an order and the others keep their points', async () => {
        const product = await createProduct(server, store.id);
        const buyers = await Promise.all(Array.from({ length: 50 }, () => createUser(server, { points: 1000 })));
        const body = buildCheckoutBody([product], { pointsUsed: 1000 });
        const outcomes = await Promise.all(
            buyers.map(
                async (user) =>
                    `${(await user.send(orderRoutes.placeOrders, { body })).status}:${await getBalance(user)}`
            )
        );
        expect(outcomes.sort()).toEqual([...Array(10).fill('200:0'), ...Array(40).fill('409:1000')]);
        expect(
            await server.context.db
                .selectFrom('orderLines')
                .select('orderId')
                .where('productId', '=', product.id)
                .execute()
        ).toHaveLength(10);
    });

    test('carts that hold the same parts in different orders do not deadlock with cancellations', async () => {
        const products = await Promise.all([1, 2, 3].map(() => createProduct(server, store.id, { onHand: 100 })));
        const statuses = await Promise.all(
            Array.from({ length: 24 }, async (_, index) => {
                const cart = [...products.slice(index % 3), ...products.slice(0, index % 3)];
                const { id } = await placeOrder(buyer, cart, { pointsUsed: 100 });
                return (await buyer.send(orderRoutes.cancelOrder, { params: { id } })).status;
            })
        );
        expect(statuses).toEqual(Array(24).fill(200));
    });

    test('500 lines take as many statements as one line', async () => {
        const products = await Promise.all(Array.from({ length: 500 }, () => createProduct(server, store.id)));
        const actor = await authenticateToken(server.context, buyer.getAccessToken());
        async function countStatements(cart: typeof products) {
            let statementCount = 0;
            const db = server.context.db.withPlugin({
                transformQuery: ({ node }) => node,
                async transformResult({ result }) {
                    statementCount++;
                    return result;
                }
            });
            await placeOrders({ ...server.context, db }, actor, { ...buildCheckoutBody(cart), pointsUsed: 1000 });
            return statementCount;
        }
        expect(await countStatements(products)).toBe(await countStatements(products.slice(0, 1)));
    });
});
