// Outside programs rely on these names, so they are spelled out here instead of imported from the contract.
import assert from 'node:assert/strict';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { createTemporaryDatabase, dropDatabase } from '../../../dev/server/databases';
import { runCli } from '../support/cli';
import { createPhotoFile } from '../support/files';
import {
    DEV_SERVER_ENTRY,
    killServerProcesses,
    startServerProcess,
    STARTUP_TIMEOUT_MS
} from '../support/server-processes';
import { connectSocket } from '../support/sockets';
import { waitUntil } from '../support/wait-until';
import { createPlainClient, registerBuyer, signIn, type PlainClient } from './plain-client';

const ADDRESS = { name: 'Khách thử', phone: '0900000000', province: '01', ward: '00004', street: '1 Đường Mẫu' };
const PRODUCT_FIELDS = 'sku partNo name brand price retailPrice stock storeId isRetailServiceable';
const POINTS_FIELDS = 'id userId delta reason refId createdAt balanceAfter';

const server = { url: '', databaseUrl: '', filesDirectory: '' };
let guest: ReturnType<typeof createPlainClient>;
let staff: PlainClient;
let admin: PlainClient;
let storeId: string;
let brakePads: { sku: string; price: number; retailPrice: number };

function expectFields(record: object, fieldNames: string) {
    expect(fieldNames.split(' ').filter((name) => !(name in record))).toEqual([]);
}

async function runCommand(...args: string[]) {
    const { exitCode, stdout, stderr } = await runCli(server, args);
    assert.equal(exitCode, 0, stdout + stderr);
    return JSON.parse(stdout);
}

function buildOrderBody(fields: object = {}, { sku, price } = brakePads, qty = 1) {
    return { items: [{ sku, qty, unitPrice: price }], pointsUsed: 0, payMethod: 'cod', address: ADDRESS, ...fields };
}

async function placeOrder(buyer: PlainClient, body = buildOrderBody()) {
    return (await buyer.call('POST /orders', body)).orders[0];
}

async function registerBuyerWithPoints() {
    const buyer = await registerBuyer(server.url);
    await admin.call(`POST /admin/users/${buyer.session.user.id}/points`, { delta: 100_000, note: 'Điểm thử' });
    return buyer;
}

async function deliverUnit(order: { id: string; items: { sku: string }[] }, trackingNo = 'VD1') {
    const items = [{ sku: order.items[0]!.sku, qty: 1 }];
    const { id } = await staff.call(`POST /orders/${order.id}/batches`, {
        items,
        carrier: 'Chuyển phát Mẫu',
        trackingNo
    });
    await staff.call(`POST /batches/${id}/ship`);
    return staff.call(`POST /batches/${id}/deliver`);
}

async function completePurchase(buyer: PlainClient, body = buildOrderBody()) {
    const { id } = await placeOrder(buyer, body);
    await deliverUnit(await staff.call(`POST /orders/${id}/confirm`));
}

beforeAll(async () => {
    server.databaseUrl = await createTemporaryDatabase();
    server.filesDirectory = await mkdtemp(path.join(os.tmpdir(), 'kho-zin-files-'));
    server.url = (await startServerProcess(DEV_SERVER_ENTRY, server, { RATE_LIMIT_FACTOR: '1' })).url;
    guest = createPlainClient(server.url);
    [staff, admin] = await Promise.all([signIn(server.url, 'staff'), signIn(server.url, 'admin')]);
    ({ storeId } = await staff.call('GET /me'));
    const { items } = await guest.call(`GET /products?q=má phanh&storeId=${storeId}`);
    brakePads = items.find((item) => item.isRetailServiceable && item.stock >= 20);
}, STARTUP_TIMEOUT_MS);

afterAll(async () => {
    await killServerProcesses();
    await dropDatabase(server.databaseUrl);
    await rm(server.filesDirectory, { recursive: true });
});

test('the health check is at the root', async () => {
    expect((await fetch(`${server.url}/health`)).status).toBe(200);
});

test('an error has a code, a message and a request id', async () => {
    expectFields((await guest.send('POST /orders', buildOrderBody())).body.error, 'code message requestId');
});

describe('accounts', () => {
    test.each([
        ['retail', { role: 'buyer', tier: 'RETAIL' }],
        ['c04', { tier: 'C04' }],
        ['c01', { tier: 'C01' }],
        ['colleague', { role: 'dealer_staff' }],
        ['otherStaff', { role: 'dealer_staff' }],
        ['partner', { role: 'partner' }],
        ['otherPartner', { role: 'partner' }],
        ['admin', { role: 'admin' }]
    ])('the %s test login signs in', async (accountKey, expectedUser) => {
        expect((await signIn(server.url, accountKey)).session.user).toMatchObject(expectedUser);
    });

    test('registration returns the tokens and the user', async () => {
        const { session } = await registerBuyer(server.url);
        expectFields(session, 'accessToken refreshToken');
        expectFields(session.user, 'id phone email displayName role tier pointsBalance spend12m deletionRequestedAt');
    });

    test('a deletion request can be cancelled', async () => {
        const buyer = await registerBuyer(server.url);
        const user = await buyer.call('POST /me/deletion', { password: buyer.credentials.password });
        expect(user.deletionRequestedAt).toEqual(expect.any(String));
        expect((await buyer.call('DELETE /me/deletion')).deletionRequestedAt).toBeNull();
    });
});

describe('catalog', () => {
    test('a search takes a brand and a model line by name, and pages', async () => {
        const endpoint = 'GET /products?brand=Honda&modelLine=Air Blade&limit=1';
        const firstPage = await guest.call(endpoint);
        const secondPage = await guest.call(`${endpoint}&cursor=${firstPage.nextCursor}`);
        expectFields(firstPage.items[0], PRODUCT_FIELDS);
        expect(secondPage.items[0].sku).not.toBe(firstPage.items[0].sku);
    });

    test('a guest sees a product at its retail price', async () => {
        const product = await guest.call(`GET /products/${brakePads.sku}`);
        expectFields(product, `${PRODUCT_FIELDS} barcode modelCodes substituteSkus images`);
        expect(product.price).toBe(product.retailPrice);
    });

    test('diagrams have their callouts, in the list and by id', async () => {
        const [listed] = (await guest.call('GET /diagrams?modelLine=Air Blade')).items;
        for (const diagram of [listed, await guest.call(`GET /diagrams/${listed.id}`)]) {
            expectFields(diagram, 'id modelLine modelCode group imageUrl');
            expectFields(diagram.callouts[0], 'no sku x y');
        }
    });
});

describe('orders', () => {
    test('an order has the documented fields', async () => {
        const vat = { taxCode: '9900000016', company: 'Công ty Mẫu', address: '2 Đường Mẫu' };
        const order = await placeOrder(await registerBuyer(server.url), buildOrderBody({ vat }));
        expectFields(order, 'id code buyerId subtotal shippingFee total createdAt proofs batches');
        expect(order).toMatchObject({
            ...buildOrderBody({ vat }),
            storeId,
            status: 'awaiting_confirmation',
            vietqr: null
        });
    });

    test('a repeated Idempotency-Key returns the first order', async () => {
        const buyer = await registerBuyer(server.url);
        const submitOrder = () => buyer.call('POST /orders', buildOrderBody(), { 'Idempotency-Key': 'order-1' });
        expect((await submitOrder()).orders[0].id).toBe((await submitOrder()).orders[0].id);
    });

    test('cancelling refunds the points', async () => {
        const buyer = await registerBuyerWithPoints();
        const { id } = await placeOrder(buyer, buildOrderBody({ pointsUsed: 30_000 }));
        await buyer.call(`POST /orders/${id}/cancel`);
        const { balance, items } = await buyer.call('GET /points');
        expectFields(items[0], POINTS_FIELDS);
        expect([balance, items[0].reason, items[0].delta]).toEqual([100_000, 'cancel_refund', 30_000]);
    });

    test('deleting the points payment twice refunds once', async () => {
        const buyer = await registerBuyerWithPoints();
        const { id, proofs } = await placeOrder(buyer, buildOrderBody({ pointsUsed: 30_000 }));
        const endpoint = `DELETE /orders/${id}/proofs/${proofs.find((proof) => proof.kind === 'points').id}`;
        await buyer.call(endpoint);
        await buyer.call(endpoint);
        const { items } = await buyer.call('GET /points');
        expect(items.map((entry) => entry.reason)).toEqual(['payment_delete_refund', 'order_spend', 'admin_adjust']);
    });

    test('the transfer string holds the total and the order code', async () => {
        const { vietqr, total, code } = await placeOrder(
            await registerBuyer(server.url),
            buildOrderBody({ payMethod: 'vietqr' })
        );
        const encodeField = (id: string, value: string) => id + String(value.length).padStart(2, '0') + value;
        expect(vietqr).toContain(encodeField('54', String(total)));
        expect(vietqr).toContain(encodeField('62', encodeField('08', code)));
    });

    test('a transfer photo moves the order to awaiting_confirmation', async () => {
        const buyer = await registerBuyer(server.url);
        const { id, total } = await placeOrder(buyer, buildOrderBody({ payMethod: 'vietqr' }));
        const form = new FormData();
        form.set('file', new Blob([(await createPhotoFile()).bytes]));
        form.set('amount', total);
        const order = await buyer.call(`POST /orders/${id}/proofs`, form);
        expect(order.status).toBe('awaiting_confirmation');
        expect(order.proofs).toMatchObject([
            { orderId: id, kind: 'transfer', status: 'submitted', amount: total, imageUrl: expect.any(String) }
        ]);
    });

    test('an order is delivered in two batches', async () => {
        const buyer = await registerBuyer(server.url);
        const order = await placeOrder(buyer, buildOrderBody({}, brakePads, 2));
        await staff.call(`POST /orders/${order.id}/confirm`);
        expectFields(await deliverUnit(order, 'VD1'), 'id orderId items trackingNo handoverUrl status');
        await deliverUnit(order, 'VD2');
        expect(await buyer.call(`GET /orders/${order.id}`)).toMatchObject({
            status: 'delivered',
            batches: [{ trackingNo: 'VD1' }, { trackingNo: 'VD2' }]
        });
    });
});

describe('vouchers and partners', () => {
    test("a delivered order's voucher rewards the first partner only", async () => {
        const [buyer, partner] = await Promise.all([registerBuyer(server.url), signIn(server.url, 'partner')]);
        await completePurchase(buyer);
        const [{ code }] = (await buyer.call('GET /vouchers')).items;
        await partner.call(`POST /vouchers/${code}/redeem`);

        const otherPartner = await signIn(server.url, 'otherPartner');
        expect((await otherPartner.send(`POST /vouchers/${code}/redeem`)).status).toBe(409);
        expect((await partner.call('GET /points')).balance).toBe(partner.session.user.pointsBalance + 20_000);
        expectFields(
            (await buyer.call('GET /vouchers')).items[0],
            'code orderId buyerId sku status partnerId redeemedAt'
        );
    });

    test('the directory filters by province and ward', async () => {
        const [partner] = (await guest.call('GET /partners')).items;
        expectFields(partner, 'id partnerCode name province ward street phone certified');
        const { items } = await guest.call(`GET /partners?province=${partner.province}&ward=${partner.ward}`);
        expect(new Set(items.map(({ ward }) => ward))).toEqual(new Set([partner.ward]));
    });
});

describe('sockets', () => {
    test('a message is acknowledged, delivered and listed', async () => {
        const buyer = await registerBuyer(server.url);
        const { id } = await buyer.call('POST /conversations', { storeId });
        const [sender, recipient] = [await connectSocket(server, buyer), await connectSocket(server, staff)];
        const payload = { conversationId: id, clientId: 'a1', text: 'Còn hàng không?' };
        const message = await sender.socket.emitWithAck('message.send', payload);
        expect(message).toMatchObject({ ...payload, seq: 1 });
        expect(await recipient.waitForEvents('message.new')).toEqual([message]);
        expect((await buyer.call(`GET /conversations/${id}/messages?after=0`)).items).toEqual([message]);
    });

    test('the buyer receives order.status', async () => {
        const buyer = await registerBuyer(server.url);
        const connection = await connectSocket(server, buyer);
        const { id, status } = await placeOrder(buyer);
        expect(await connection.waitForEvents('order.status')).toMatchObject([{ orderId: id, status }]);
    });

    test('a guest receives stock.update', async () => {
        const connection = await connectSocket(server);
        await placeOrder(await registerBuyer(server.url));
        const { sku, stock } = await guest.call(`GET /products/${brakePads.sku}`);
        await waitUntil(
            () => connection.getPayloads('stock.update').some((offer) => offer.sku === sku && offer.stock === stock),
            'the new stock'
        );
    });
});

describe('commands beside the running server', () => {
    const importFile = (filePath: string, ...options: string[]) =>
        runCommand('import-catalog', filePath, '--store', storeId, ...options);

    test('an imported price list can be searched, scanned and ordered at once', async () => {
        const { created, updated, errors } = await importFile('server/test/fixtures/price-list.csv');
        expect([created + updated, errors]).toEqual([5, []]);
        const [product] = (await guest.call(`GET /products?q=06455kvbt01&storeId=${storeId}`)).items;
        expect(product).toMatchObject({ partNo: '06455-KVB-T01', price: 185_000, stock: 48 });
        expect(await guest.call('GET /products/barcode/012345678905')).toMatchObject({ partNo: 'NH-0014' });
        expect((await placeOrder(await registerBuyer(server.url), buildOrderBody({}, product))).subtotal).toBe(185_000);
    });

    test('a dry run names the row and column of each error', async () => {
        const { errors } = await importFile('server/test/fixtures/price-list-faults.csv', '--dry-run');
        expectFields(errors[0], 'row column message');
        expect(errors.map(({ row }) => row)).toEqual([3, 4, 5, 6, 7]);
    });

    test('the tiers job gives a buyer with 50,000,000 delivered the C04 prices', async () => {
        const filePath = path.join(server.filesDirectory, 'engine.csv');
        await writeFile(filePath, 'Mã hàng,Tên hàng,Giá lẻ,C04,Tồn kho\nMAY-01,Cụm động cơ,50000000,48000000,5');
        await importFile(filePath);
        const buyer = await registerBuyer(server.url);
        await completePurchase(buyer, buildOrderBody({}, await buyer.call('GET /products/MAY-01')));
        await runCommand('run-job', 'tiers');
        expect((await buyer.call('GET /me')).tier).toBe('C04');
        expect((await buyer.call('GET /products/MAY-01')).price).toBe(48_000_000);
    });

    test('the books balance after the other jobs', async () => {
        await Promise.all([runCommand('run-job', 'expire-orders'), runCommand('run-job', 'erase-accounts')]);
        expect(await runCommand('check-books')).toMatchObject({ ok: true });
    });
});
