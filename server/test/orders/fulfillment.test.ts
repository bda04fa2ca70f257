import crypto from 'node:crypto';
import { jest } from '@jest/globals';
import { MAX_DOCUMENT_PAGES, MAX_PDF_BYTES, orderRoutes, pointsRoutes, type RouteDefinition } from '@kho-zin/contract';
import { findBookBreaches } from '../../src/services/books';
import {
    connectSocket,
    createAdmin,
    createPdfFile,
    createPhotoFile,
    createProduct,
    createStore,
    createUser,
    setUpTestServer
} from '../support';
import {
    confirmOrder,
    createBatch,
    createOrderFixture,
    deliverOrder,
    fetchOrder,
    getStockLevels,
    payOrder,
    placeOrder,
    shipOrder
} from '../support/orders';

const server = setUpTestServer();

afterEach(async () => {
    jest.restoreAllMocks();
    expect(await findBookBreaches(server.context.db)).toEqual([]);
});

async function createFixture(options: Parameters<typeof createOrderFixture>[1] = {}) {
    const fixture = await createOrderFixture(server, options);
    const buildItems = (qty: number) => [{ sku: fixture.product.sku, qty }];
    const closeUnits = (qty: number) =>
        fixture.staff.call(orderRoutes.closeUnits, {
            params: fixture.params,
            body: { items: buildItems(qty), reason: 'Hết hàng' }
        });
    return { ...fixture, buildItems, closeUnits };
}

describe('batches', () => {
    test('shipping deducts the units from stock', async () => {
        const { staff, order, product, buildItems } = await createFixture({ qty: 10 });
        await shipOrder(staff, order, buildItems(4));
        expect(await getStockLevels(server, product)).toEqual({ onHand: 6, reserved: 6 });
    });

    test('an order stays shipping, with no voucher, while units remain', async () => {
        const { buyer, staff, order, buildItems } = await createFixture({ qty: 10 });
        await deliverOrder(staff, order, buildItems(4));
        expect(await fetchOrder(buyer, order)).toMatchObject({
            status: 'shipping',
            deliveredAt: null,
            nextAction: 'create_batch',
            vouchers: [{ status: 'coming', code: null }]
        });
    });

    test('the buyer can confirm receipt, which delivers the order', async () => {
        const { buyer, staff, order } = await createFixture();
        const { id } = await shipOrder(staff, order);
        await buyer.call(orderRoutes.deliverBatch, { params: { id } });
        expect((await fetchOrder(buyer, order)).status).toBe('delivered');
    });

    test('the buyer is notified of each change of a split order', async () => {
        const { buyer, staff, order, buildItems } = await createFixture();
        const connection = await connectSocket(server, buyer);
        await deliverOrder(staff, order, buildItems(1));
        await shipOrder(staff, order);
        const notifications = await connection.waitForEvents('notification.new', 6);
        expect(notifications.map((notification) => notification.title)).toEqual([
            'Cửa hàng đã xác nhận',
            'Đang soạn đợt 1',
            'Đã gửi đợt 1',
            'Đã giao đợt 1',
            'Đang soạn đợt 2',
            'Đã gửi đợt 2'
        ]);
    });

    test('a returned parcel stays reserved until the order is cancelled', async () => {
        const { staff, order, product, params } = await createFixture({ qty: 4 });
        const { id } = await shipOrder(staff, order);
        await staff.call(orderRoutes.returnBatch, { params: { id }, body: {} });
        expect(await getStockLevels(server, product)).toEqual({ onHand: 10, reserved: 4 });
        await staff.call(orderRoutes.cancelOrder, { params, body: { reason: 'Khách không nhận' } });
        expect(await getStockLevels(server, product)).toEqual({ onHand: 10, reserved: 0 });
    });

    test('the units of a returned parcel can be shipped again', async () => {
        const { staff, order } = await createFixture();
        const { id } = await shipOrder(staff, order);
        await staff.call(orderRoutes.returnBatch, { params: { id }, body: {} });
        expect(await shipOrder(staff, order)).toMatchObject({ number: 2, items: [{ qty: 2 }], codAmount: 230_000 });
    });

    test("an edit can reuse the batch's own units", async () => {
        const { staff, order, buildItems } = await createFixture({ qty: 5 });
        const { id } = await createBatch(staff, order, buildItems(3));
        const batch = await staff.call(orderRoutes.updateBatch, { params: { id }, body: { items: buildItems(5) } });
        expect(batch.items).toMatchObject([{ qty: 5 }]);
    });

    test('deleting a batch frees its units', async () => {
        const { staff, order } = await createFixture();
        const { id } = await createBatch(staff, order);
        await staff.call(orderRoutes.deleteBatch, { params: { id } });
        expect(await fetchOrder(staff, order)).toMatchObject({ batches: [], items: [{ batchedQty: 0 }] });
    });

    test('a batch needs a carrier and a tracking number to ship', async () => {
        const { staff, order, params, buildItems } = await createFixture();
        await confirmOrder(staff, order);
        const { id } = await staff.call(orderRoutes.createBatch, { params, body: { items: buildItems(1) } });
        expect(await staff.callExpectingError(orderRoutes.shipBatch, { params: { id } })).toMatchObject({
            code: 'tracking_required'
        });
    });

    test('of two concurrent batches for the same units, one wins', async () => {
        const { staff, order, params, buildItems } = await createFixture();
        await confirmOrder(staff, order);
        const responses = await Promise.all(
            [1, 2].map(() => staff.send(orderRoutes.createBatch, { params, body: { items: buildItems(2) } }))
        );
        expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
    });

    test('a retried request creates one batch', async () => {
        const { staff, order, params, buildItems } = await createFixture();
        await confirmOrder(staff, order);
        const request = { params, body: { items: buildItems(1) }, idempotencyKey: 'batch' };
        expect(await staff.call(orderRoutes.createBatch, request)).toEqual(
            await staff.call(orderRoutes.createBatch, request)
        );
    });

    test('refused moves change nothing', async () => {
        const { staff, order, params, buildItems } = await createFixture({ qty: 5 });
        const batchParams = { id: (await shipOrder(staff, order, buildItems(3))).id };
        const before = await fetchOrder(staff, order);
        const moves: [RouteDefinition, object][] = [
            [orderRoutes.confirmOrder, { params }],
            [orderRoutes.cancelOrder, { params, body: { reason: 'Hết hàng' } }],
            [orderRoutes.createBatch, { params, body: { items: [...buildItems(2), ...buildItems(1)] } }],
            [orderRoutes.closeUnits, { params, body: { items: buildItems(3), reason: 'Hết hàng' } }],
            [orderRoutes.recordRefund, { params, body: { amount: 1 } }],
            [orderRoutes.shipBatch, { params: batchParams }],
            [orderRoutes.updateBatch, { params: batchParams, body: { items: buildItems(1) } }],
            [orderRoutes.deleteBatch, { params: batchParams }]
        ];
        for (const [route, request] of moves) expect((await staff.send(route, request)).status).toBe(409);
        expect(await fetchOrder(staff, order)).toEqual({ ...before, serverTime: expect.any(String) });
    });
});

describe('cash on delivery', () => {
    test('batches collect pro rata, and the last takes the remainder', async () => {
        const { staff, order, buildItems } = await createFixture({ qty: 3, pointsUsed: 1 });
        const amounts = [];
        for (let count = 0; count < 3; count++) amounts.push((await shipOrder(staff, order, buildItems(1))).codAmount);
        expect(amounts).toEqual([109_999, 109_999, 110_001]);
    });

    test("recording one batch's cash leaves the other to collect", async () => {
        const { staff, order, params, buildItems } = await createFixture();
        const first = await deliverOrder(staff, order, buildItems(1));
        await shipOrder(staff, order);
        expect(
            await staff.call(orderRoutes.recordCash, { params, body: { batchId: first.id, amount: first.codAmount } })
        ).toMatchObject({
            due: 115_000,
            codToCollect: 115_000,
            batches: [{ isCodCollected: true }, { isCodCollected: false }]
        });
    });

    test('a transfer lowers the amount to collect', async () => {
        const { staff, order } = await createFixture();
        await payOrder(staff, order, 100_000);
        expect((await createBatch(staff, order)).codAmount).toBe(130_000);
    });
});

describe('closing units', () => {
    test('lowers the subtotal and releases the stock', async () => {
        const { product, closeUnits } = await createFixture({ qty: 3, pointsUsed: 50_000 });
        expect(await closeUnits(1)).toMatchObject({ subtotal: 200_000, pointsUsed: 50_000, total: 180_000 });
        expect(await getStockLevels(server, product)).toEqual({ onHand: 10, reserved: 2 });
    });

    test('refunds only the points that exceed the new subtotal', async () => {
        const { buyer, closeUnits } = await createFixture({ qty: 3, pointsUsed: 250_000 });
        const { timeline } = await closeUnits(1);
        const { items } = await buyer.call(pointsRoutes.getPointsHistory);
        expect(items[0]).toMatchObject({ reason: 'short_supply_refund', delta: 50_000, refId: timeline.at(-1)!.id });
    });

    test('of a paid order makes a refund owed', async () => {
        const { staff, order, closeUnits } = await createFixture({ payMethod: 'vietqr' });
        await payOrder(staff, order);
        expect((await closeUnits(1)).refundOwed).toBe(100_000);
    });

    test('cancels the order when none remain', async () => {
        const { closeUnits } = await createFixture({ pointsUsed: 150_000 });
        await closeUnits(1);
        expect((await closeUnits(1)).status).toBe('cancelled');
    });

    test('delivers the order when the others have arrived', async () => {
        const { staff, order, buildItems, closeUnits } = await createFixture();
        await deliverOrder(staff, order, buildItems(1));
        expect(await closeUnits(1)).toMatchObject({ status: 'delivered', total: 130_000, codToCollect: 130_000 });
    });
});

describe('vouchers and returns', () => {
    test('delivery issues one voucher per serviceable line, visible to the buyer only', async () => {
        const { buyer, staff, store, product } = await createFixture();
        const order = await placeOrder(buyer, [{ ...product, qty: 3 }, await createProduct(server, store.id)]);
        await deliverOrder(staff, order);
        expect((await fetchOrder(buyer, order)).vouchers).toMatchObject([
            { sku: product.sku, status: 'issued', code: expect.stringMatching(/^SV-\d{6}$/) }
        ]);
        expect((await fetchOrder(staff, order)).vouchers).toEqual([]);
    });

    test('a dealer-tier order gets no voucher', async () => {
        const { staff, product } = await createFixture();
        const dealer = await createUser(server, { tier: 'C04' });
        const order = await placeOrder(dealer, [product]);
        await deliverOrder(staff, order);
        expect((await fetchOrder(dealer, order)).vouchers).toEqual([]);
    });

    test('a promotion after ordering does not forfeit the voucher', async () => {
        const { buyer, staff, order } = await createFixture();
        await server.context.db.updateTable('users').set({ tier: 'C04' }).where('id', '=', buyer.id).execute();
        await deliverOrder(staff, order);
        expect((await fetchOrder(buyer, order)).vouchers).toMatchObject([{ status: 'issued' }]);
    });

    test('a code that is taken is drawn again', async () => {
        const [first, second] = [await createFixture(), await createFixture()];
        const draws = [42, 42, 43];
        jest.spyOn(crypto, 'randomInt').mockImplementation(() => draws.shift());
        await deliverOrder(first.staff, first.order);
        await deliverOrder(second.staff, second.order);
        expect((await fetchOrder(second.buyer, second.order)).vouchers).toMatchObject([{ code: 'SV-000043' }]);
    });

    test("an admin's return restocks, refunds and voids the vouchers", async () => {
        const { buyer, staff, order, product, params } = await createFixture({
            payMethod: 'vietqr',
            pointsUsed: 30_000
        });
        await deliverOrder(staff, order);
        await (await createAdmin(server)).call(orderRoutes.cancelOrder, { params, body: { reason: 'Sai mã' } });
        expect(await fetchOrder(buyer, order)).toMatchObject({
            status: 'cancelled',
            refundOwed: 200_000,
            vouchers: [{ status: 'void' }]
        });
        expect(await getStockLevels(server, product)).toEqual({ onHand: 10, reserved: 0 });
        expect((await buyer.call(pointsRoutes.getPointsHistory)).balance).toBe(100_000);
    });

    test('staff cannot return a delivered order', async () => {
        const { staff, order, params } = await createFixture();
        await deliverOrder(staff, order);
        expect((await staff.send(orderRoutes.cancelOrder, { params, body: { reason: 'Sai mã' } })).status).toBe(409);
    });
});

describe('handover records', () => {
    async function createBatchFixture() {
        const fixture = await createFixture();
        const { id } = await shipOrder(fixture.staff, fixture.order);
        return { ...fixture, params: { id } };
    }

    test('each page of a PDF is served to the buyer as an image', async () => {
        const { buyer, staff, params } = await createBatchFixture();
        const file = await createPdfFile(2);
        await staff.call(orderRoutes.attachHandover, { params, file });
        const document = await buyer.call(orderRoutes.getHandover, { params });
        expect(document.pages).toMatchObject([
            { width: 1131, height: 1600 },
            { width: 1131, height: 1600 }
        ]);
        for (const page of document.pages)
            expect(await buyer.download(page.url)).toMatchObject({ status: 200, type: 'image/jpeg' });
        expect((await buyer.download(document.fileUrl)).body.equals(file.bytes)).toBe(true);
    });

    test('a photo is recognized by its content and becomes one page', async () => {
        const { buyer, staff, params } = await createBatchFixture();
        await staff.call(orderRoutes.attachHandover, {
            params,
            file: { ...(await createPhotoFile()), name: 'scan.pdf' }
        });
        expect(await buyer.call(orderRoutes.getHandover, { params })).toMatchObject({
            name: expect.stringMatching(/\.jpg$/),
            pages: [{ width: 64, height: 48 }]
        });
    });

    test('a replaced record is no longer served', async () => {
        const { staff, params } = await createBatchFixture();
        const request = { params, file: await createPhotoFile() };
        const { handoverUrl } = await staff.call(orderRoutes.attachHandover, request);
        await staff.call(orderRoutes.attachHandover, request);
        expect((await staff.download(handoverUrl!)).status).toBe(404);
    });

    test("another store's staff cannot read the record", async () => {
        const { staff, params } = await createBatchFixture();
        const { handoverUrl } = await staff.call(orderRoutes.attachHandover, { params, file: await createPhotoFile() });
        expect((await (await createStore(server)).owner.download(handoverUrl!)).status).toBe(403);
    });

    test("a batch's route serves no file of another batch", async () => {
        const [own, other] = [await createBatchFixture(), await createBatchFixture()];
        const file = await createPhotoFile();
        await own.staff.call(orderRoutes.attachHandover, { params: own.params, file });
        const { handoverUrl } = await other.staff.call(orderRoutes.attachHandover, { params: other.params, file });
        expect((await own.staff.download(handoverUrl!.replace(other.params.id, own.params.id))).status).toBe(404);
    });

    test.each([
        ['a truncated PDF', 'invalid_document', async () => (await createPdfFile(2)).bytes.subarray(0, 900)],
        ['a text file', 'invalid_document', async () => Buffer.from('Biên bản')],
        [
            'a PDF with too many pages',
            'document_too_long',
            async () => (await createPdfFile(MAX_DOCUMENT_PAGES + 1)).bytes
        ],
        ['an oversize file', 'file_too_large', async () => Buffer.alloc(MAX_PDF_BYTES + 1)]
    ])('%s is refused with %s and keeps the current record', async (_description, code, createBytes) => {
        const { staff, order, params } = await createBatchFixture();
        const batch = await staff.call(orderRoutes.attachHandover, { params, file: await createPhotoFile() });
        const file = { bytes: await createBytes(), name: 'biên bản.pdf' };
        expect(await staff.callExpectingError(orderRoutes.attachHandover, { params, file })).toMatchObject({ code });
        expect((await fetchOrder(staff, order)).batches).toEqual([batch]);
    });

    test('the printable form of a long batch continues on a second page', async () => {
        const { buyer, staff, store } = await createFixture();
        const products = await Promise.all(Array.from({ length: 30 }, () => createProduct(server, store.id)));
        const params = { id: (await createBatch(staff, await placeOrder(buyer, products))).id };
        const form = await staff.send(orderRoutes.printHandoverForm, { params });
        await staff.call(orderRoutes.attachHandover, { params, file: { bytes: form.body, name: 'form.pdf' } });
        expect((await staff.call(orderRoutes.getHandover, { params })).pages).toHaveLength(2);
    });
});
