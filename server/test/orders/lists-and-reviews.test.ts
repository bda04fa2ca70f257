import { getVietnamDate, orderRoutes, type InputPart, type Order } from '@kho-zin/contract';
import { addDays } from 'date-fns/addDays';
import {
    createAdmin,
    createGuest,
    createProduct,
    createStore,
    createUser,
    setUpTestServer,
    TEST_ADDRESS,
    type TestStore,
    type TestUser
} from '../support';
import {
    createOrderFixture,
    deliverOrder,
    fetchOrder,
    payOrder,
    placeOrder,
    shipOrder,
    uploadProof
} from '../support/orders';

const server = setUpTestServer();
let admin: TestUser;

beforeAll(async () => {
    admin = await createAdmin(server);
});

describe('order lists', () => {
    let store: TestStore;
    let buyer: TestUser;
    let orders: Record<'unpaid' | 'inReview' | 'unconfirmed' | 'shipped' | 'delivered' | 'declined', Order>;

    beforeAll(async () => {
        store = await createStore(server);
        buyer = await createUser(server, { displayName: 'Gara Bình Minh', businessType: 'garage' });
        const product = await createProduct(server, store.id, { onHand: 100 });
        const address = { ...TEST_ADDRESS, name: 'Tiệm Đèn Lồng', phone: '0900000077' };
        orders = {
            unpaid: await placeOrder(buyer, [product], { payMethod: 'vietqr' }),
            inReview: await placeOrder(buyer, [product], { payMethod: 'vietqr' }),
            unconfirmed: await placeOrder(buyer, [{ ...product, qty: 12 }], { address }),
            shipped: await placeOrder(buyer, [{ ...product, qty: 2 }]),
            delivered: await placeOrder(buyer, [product], { payMethod: 'vietqr' }),
            declined: await placeOrder(buyer, [product], { payMethod: 'vietqr' })
        };
        await uploadProof(buyer, orders.inReview);
        await shipOrder(store.owner, orders.shipped);
        await deliverOrder(store.owner, orders.delivered);
        await payOrder(store.owner, orders.declined);
        await store.owner.call(orderRoutes.cancelOrder, { params: orders.declined, body: { reason: 'Hết hàng' } });
        await createOrderFixture(server, { address });
    });

    async function listOrderNames(query: InputPart<typeof orderRoutes.listDealerOrders, 'query'>) {
        const { items } = await store.owner.call(orderRoutes.listDealerOrders, { query });
        return items.map((item) => Object.entries(orders).find(([, order]) => order.id === item.id)?.[0]);
    }

    test.each([
        ['needsAction', ['unconfirmed', 'inReview']],
        ['overdue', []],
        ['awaitingPayment', ['unpaid']],
        ['shipping', ['shipped']],
        ['delivered', ['delivered']],
        ['cancelled', ['declined']],
        ['proofsToReview', ['inReview']],
        ['codToCollect', ['shipped']],
        ['refundsOwed', ['declined']]
    ] as const)('the %s queue lists and counts %j', async (queue, expectedNames) => {
        expect(await listOrderNames({ queue })).toEqual(expectedNames);
        expect((await store.owner.call(orderRoutes.getDealerOrderCounts))[queue]).toBe(expectedNames.length);
    });

    test('orders that wait 48 h for their store become overdue', async () => {
        server.clock.advance({ hours: 48 });
        expect((await admin.call(orderRoutes.getAdminOrderCounts, { query: { storeId: store.id } })).overdue).toBe(2);
    });

    test.each([
        'den long',
        'ĐÈN LỒNG',
        'minh de',
        '0900 000 077',
        '+84 900 000 077',
        '00077',
        '1.230.000 ₫',
        '1230000đ'
    ])('a search for "%s" finds the order', async (q) => {
        expect(await listOrderNames({ q })).toEqual(['unconfirmed']);
    });

    test('a search finds a code typed in lower case with dashes', async () => {
        const q = orders.shipped.code.toLowerCase().replace(/^(kz)(\d{6})/, '$1-$2-');
        expect(await listOrderNames({ q })).toEqual(['shipped']);
    });

    test('a search that matches many orders lists them as the unsearched list does', async () => {
        expect(await listOrderNames({ q: 'binh minh' })).toEqual(Object.keys(orders).toReversed());
    });

    test('a wildcard in a search is plain text', async () => {
        expect(await listOrderNames({ q: '%' })).toEqual([]);
    });

    test('a date filter covers whole Vietnam days', async () => {
        const placedAt = orders.declined.createdAt;
        expect(await listOrderNames({ from: getVietnamDate(placedAt), to: getVietnamDate(placedAt) })).toContain(
            'declined'
        );
        expect(await listOrderNames({ from: getVietnamDate(addDays(placedAt, 1)) })).toEqual([]);
    });

    test('paging by total continues after the cursor', async () => {
        const query = { sort: 'total', limit: 1 } as const;
        const { nextCursor } = await store.owner.call(orderRoutes.listDealerOrders, { query });
        expect(await listOrderNames({ ...query, cursor: nextCursor! })).toEqual(['shipped']);
    });

    test('a summary has the buyer, a preview, the waiting proof and the next action', async () => {
        const { items } = await admin.call(orderRoutes.listAdminOrders, {
            query: { queue: 'proofsToReview', buyerId: buyer.id }
        });
        expect(items).toMatchObject([
            {
                buyer: { displayName: 'Gara Bình Minh', tier: 'RETAIL', businessType: 'garage' },
                lineCount: 1,
                previewItems: [{ name: 'Bộ má phanh trước', qty: 1 }],
                waitingProof: { amount: 130_000 },
                nextAction: 'review_proof'
            }
        ]);
    });

    test("the buyer's list has only their orders, each with their next action", async () => {
        const { items, actionNeededCount } = await buyer.call(orderRoutes.listOrders);
        expect(items.map((item) => item.buyerNextAction)).toEqual([null, 'rate', 'confirm_receipt', null, null, 'pay']);
        expect(actionNeededCount).toBe(1);
    });

    test('an order beyond the first page opens by its id', async () => {
        const { items } = await buyer.call(orderRoutes.listOrders, { query: { limit: 2 } });
        expect(items.map((item) => item.id)).not.toContain(orders.unpaid.id);
        expect((await fetchOrder(buyer, orders.unpaid)).code).toBe(orders.unpaid.code);
    });

    test('each viewer gets their own actions', async () => {
        expect((await fetchOrder(buyer, orders.unpaid)).actions).toEqual(['pay', 'upload_proof', 'cancel']);
        expect((await fetchOrder(store.owner, orders.unpaid)).actions).toEqual([
            'record_transfer',
            'close_units',
            'decline'
        ]);
        expect((await fetchOrder(admin, orders.delivered)).actions).toEqual(['return']);
    });

    test('another buyer cannot read an order', async () => {
        expect((await (await createUser(server)).send(orderRoutes.getOrder, { params: orders.unpaid })).status).toBe(
            403
        );
    });
});

describe('reviews', () => {
    async function createRatedFixture() {
        const fixture = await createOrderFixture(server);
        await deliverOrder(fixture.staff, fixture.order);
        await fixture.buyer.call(orderRoutes.rateOrder, {
            params: fixture.params,
            body: { rating: 2, comment: 'Giao chậm' }
        });
        const { items } = await fixture.staff.call(orderRoutes.listDealerReviews);
        return { ...fixture, reportRequest: { params: { id: items[0]!.id }, body: { reason: 'Sai sự thật' } } };
    }

    async function getPublicRating({ store, buyer, product }: Awaited<ReturnType<typeof createRatedFixture>>) {
        const { items } = await createGuest(server).call(orderRoutes.listStoreReviews, { params: { id: store.id } });
        const { stores } = await buyer.call(orderRoutes.quoteCart, { body: { skus: [product.sku] } });
        return { mean: stores[0]!.rating, ratings: items.map((review) => review.rating) };
    }

    test("a store's rating is the mean of its reviews", async () => {
        const fixture = await createRatedFixture();
        const secondOrder = await placeOrder(fixture.buyer, [fixture.product]);
        await deliverOrder(fixture.staff, secondOrder);
        await fixture.buyer.call(orderRoutes.rateOrder, { params: secondOrder, body: { rating: 5 } });
        expect(await getPublicRating(fixture)).toEqual({ mean: 3.5, ratings: [5, 2] });
    });

    test('an order cannot be rated before delivery', async () => {
        const { buyer, params } = await createOrderFixture(server);
        expect((await buyer.send(orderRoutes.rateOrder, { params, body: { rating: 5 } })).status).toBe(409);
    });

    test('an order is rated once', async () => {
        const { buyer, params } = await createRatedFixture();
        expect((await buyer.send(orderRoutes.rateOrder, { params, body: { rating: 5 } })).status).toBe(409);
    });

    test("a reported review enters the admins' queue", async () => {
        const { staff, store, reportRequest } = await createRatedFixture();
        await staff.call(orderRoutes.reportReview, reportRequest);
        const { items } = await admin.call(orderRoutes.listAdminReviews, {
            query: { status: 'reported', storeId: store.id }
        });
        expect(items).toMatchObject([{ comment: 'Giao chậm', reportReason: 'Sai sự thật' }]);
    });

    test("staff cannot report another store's review", async () => {
        const { reportRequest } = await createRatedFixture();
        expect((await (await createStore(server)).owner.send(orderRoutes.reportReview, reportRequest)).status).toBe(
            403
        );
    });

    test('a dismissed report keeps the review public and cannot be repeated', async () => {
        const fixture = await createRatedFixture();
        await fixture.staff.call(orderRoutes.reportReview, fixture.reportRequest);
        await admin.call(orderRoutes.dismissReviewReport, { params: fixture.reportRequest.params });
        expect(await getPublicRating(fixture)).toEqual({ mean: 2, ratings: [2] });
        expect((await fixture.staff.send(orderRoutes.reportReview, fixture.reportRequest)).status).toBe(409);
    });

    test('a hidden review leaves the list and the rating', async () => {
        const fixture = await createRatedFixture();
        await admin.call(orderRoutes.hideReview, { params: fixture.reportRequest.params });
        expect(await getPublicRating(fixture)).toEqual({ mean: null, ratings: [] });
    });

    test('a returned order no longer counts toward the rating', async () => {
        const fixture = await createRatedFixture();
        await admin.call(orderRoutes.cancelOrder, { params: fixture.params, body: { reason: 'Sai mã' } });
        expect(await getPublicRating(fixture)).toEqual({ mean: null, ratings: [] });
    });
});
