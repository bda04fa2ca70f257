import { randomUUID } from 'node:crypto';
import {
    getVietnamDate,
    getVietnamDateRange,
    notificationRoutes,
    orderRoutes,
    partnerRoutes,
    pointsRoutes,
    settingsRoutes
} from '@kho-zin/contract';
import { findBookBreaches } from '../../src/services/books';
import {
    connectSocket,
    createAdmin,
    createProduct,
    createStore,
    createUser,
    setUpTestServer,
    type ApiClient
} from '../support';
import { createOrderFixture, deliverOrder, placeOrder } from '../support/orders';
import {
    addPartnerMember,
    applyAsPartner,
    buildScannedRequest,
    buildTypedRequest,
    createPartner,
    createVoucherFixture,
    redeemVoucher,
    suspendPartner
} from '../support/partners';

const server = setUpTestServer();

afterEach(async () => {
    expect(await findBookBreaches(server.context.db)).toEqual([]);
});

async function createFixture(voucherCount = 1) {
    const [fixture, partner] = await Promise.all([
        createVoucherFixture(server, { voucherCount }),
        createPartner(server)
    ]);
    return { ...fixture, partner, mechanic: partner.owner };
}

async function getBalance(user: ApiClient) {
    return (await user.call(pointsRoutes.getPointsHistory)).balance;
}

/** Looking a code up must fail exactly as redeeming it does. */
async function expectRefusal(mechanic: ApiClient, request: object, expectedError: { status: number; code: string }) {
    expect(await mechanic.callExpectingError(partnerRoutes.lookUpVoucher, request)).toMatchObject(expectedError);
    expect(await mechanic.callExpectingError(partnerRoutes.redeemVoucher, request)).toMatchObject(expectedError);
}

describe("a buyer's vouchers", () => {
    test('a delivered retail line is listed as an unused voucher', async () => {
        const { buyer, order, vouchers } = await createVoucherFixture(server);
        expect(vouchers).toMatchObject([
            {
                code: expect.stringMatching(/^SV-\d{6}$/),
                orderId: order.id,
                buyerId: buyer.id,
                sku: order.items[0]!.sku,
                status: 'issued',
                partnerId: null,
                redeemedAt: null,
                part: { name: order.items[0]!.name, qty: 1 },
                province: order.address!.province,
                ward: order.address!.ward
            }
        ]);
    });

    test('no voucher is listed while only part of the order is delivered', async () => {
        const { staff, buyer, order, product } = await createOrderFixture(server, { qty: 10 });
        await deliverOrder(staff, order, [{ sku: product.sku, qty: 4 }]);
        expect((await buyer.call(partnerRoutes.listVouchers)).items).toEqual([]);
        await deliverOrder(staff, order);
        expect((await buyer.call(partnerRoutes.listVouchers)).items).toMatchObject([{ part: { qty: 10 } }]);
    });

    test('the list filters by status', async () => {
        const { buyer, mechanic, voucher } = await createFixture(2);
        await redeemVoucher(mechanic, voucher);
        const { items } = await buyer.call(partnerRoutes.listVouchers, { query: { status: 'redeemed' } });
        expect(items).toMatchObject([{ code: voucher.code }]);
    });

    test("another user's voucher is not found, even by a partner", async () => {
        const { mechanic, voucher } = await createFixture();
        const error = await mechanic.callExpectingError(partnerRoutes.getVoucher, { params: { code: voucher.code } });
        expect(error).toMatchObject({ status: 404, code: 'not_found' });
    });
});

describe('redeeming', () => {
    test("a look-up shows the part and masks the buyer's phone, and uses nothing up", async () => {
        const { buyer, mechanic, voucher, store } = await createFixture();
        expect(await mechanic.call(partnerRoutes.lookUpVoucher, buildTypedRequest(voucher))).toEqual({
            code: voucher.code,
            part: voucher.part,
            maskedBuyerPhone: '09•• ••• 000',
            storeName: store.name,
            issuedAt: voucher.createdAt,
            rewardPoints: 20_000
        });
        expect(await buyer.call(partnerRoutes.getVoucher, { params: voucher })).toEqual(voucher);
    });

    test('a request with bare digits and no body earns the reward', async () => {
        const { mechanic, voucher } = await createFixture();
        const { body } = await mechanic.send(partnerRoutes.redeemVoucher, { params: { code: voucher.code.slice(3) } });
        expect(await mechanic.call(pointsRoutes.getPointsHistory)).toMatchObject({
            balance: 20_000,
            items: [{ delta: 20_000, reason: 'install_reward', refId: body.id, note: voucher.code }]
        });
    });

    test('the buyer is told who redeemed', async () => {
        const { buyer, mechanic, partner, voucher } = await createFixture();
        await redeemVoucher(mechanic, voucher);
        const { items } = await buyer.call(notificationRoutes.listNotifications);
        expect(items[0]!.body).toContain(`${partner.name} (${partner.partnerCode})`);
        expect(await buyer.call(partnerRoutes.getVoucher, { params: voucher })).toMatchObject({
            status: 'redeemed',
            partnerId: partner.id,
            partnerName: partner.name,
            redeemedAt: expect.any(String),
            qrPayload: null
        });
    });

    test("the buyer's socket hears of the change", async () => {
        const { buyer, mechanic, voucher } = await createFixture();
        const connection = await connectSocket(server, buyer);
        await redeemVoucher(mechanic, voucher);
        expect(await connection.waitForEvents('data.changed')).toContainEqual({ topic: 'vouchers' });
    });

    test('the points go to the mechanic who redeems, not to the owner', async () => {
        const { partner, voucher } = await createFixture();
        const mechanic = await addPartnerMember(server, partner.id);
        await redeemVoucher(mechanic, voucher);
        expect([await getBalance(mechanic), await getBalance(partner.owner)]).toEqual([20_000, 0]);
    });

    test("a partner's history and figures hold only its own redemptions", async () => {
        const { mechanic, vouchers } = await createFixture(2);
        const redemption = await redeemVoucher(mechanic, vouchers[0]!);
        await redeemVoucher((await createPartner(server)).owner, vouchers[1]!);
        expect((await mechanic.call(partnerRoutes.listRedemptions)).items).toEqual([redemption]);
        expect(await mechanic.call(partnerRoutes.getPartnerActivity)).toEqual({
            monthInstallationCount: 1,
            todayRedemptionCount: 1,
            maxDailyRedemptions: 20
        });
    });

    test('the reward follows the panel setting', async () => {
        const { mechanic, voucher } = await createFixture();
        const admin = await createAdmin(server);
        const setReward = (installRewardPoints: number) =>
            admin.call(settingsRoutes.updateSettings, { body: { installRewardPoints } });
        await setReward(35_000);
        await redeemVoucher(mechanic, voucher).finally(() => setReward(20_000));
        expect(await getBalance(mechanic)).toBe(35_000);
    });

    test("of two partners that redeem together one earns, and the winner's retry adds nothing", async () => {
        const { mechanic, voucher } = await createFixture();
        const mechanics = [mechanic, (await createPartner(server)).owner];
        const request = { ...buildScannedRequest(voucher), idempotencyKey: randomUUID() };
        const responses = await Promise.all(mechanics.map((user) => user.send(partnerRoutes.redeemVoucher, request)));
        const successIndex = responses.findIndex((response) => response.ok);
        expect(responses[1 - successIndex]!.body.error.code).toBe('voucher_already_used');

        const retry = await mechanics[successIndex]!.call(partnerRoutes.redeemVoucher, request);
        expect(retry).toEqual(responses[successIndex]!.body);
        expect(await getBalance(mechanics[successIndex]!)).toBe(20_000);
        expect(await getBalance(mechanics[1 - successIndex]!)).toBe(0);
    });

    test('a shop applies, is certified, redeems a voucher and spends the reward on an order', async () => {
        const [owner, admin, store] = await Promise.all([createUser(server), createAdmin(server), createStore(server)]);
        const { id, version } = await applyAsPartner(owner);
        await admin.call(partnerRoutes.decidePartnerStatus, { params: { id }, body: { action: 'certify', version } });
        await redeemVoucher(owner, (await createVoucherFixture(server)).voucher);
        const order = await placeOrder(owner, [await createProduct(server, store.id)], { pointsUsed: 20_000 });
        expect(order).toMatchObject({ subtotal: 100_000, shippingFee: 30_000, total: 110_000 });
        expect(await getBalance(owner)).toBe(0);
    });
});

describe('refusals', () => {
    test('a used voucher', async () => {
        const { mechanic, voucher } = await createFixture();
        await redeemVoucher(mechanic, voucher);
        await expectRefusal(mechanic, buildTypedRequest(voucher), { status: 409, code: 'voucher_already_used' });
    });

    test('the voucher of a returned order', async () => {
        const { mechanic, voucher, order } = await createFixture();
        const admin = await createAdmin(server);
        await admin.call(orderRoutes.cancelOrder, { params: { id: order.id }, body: { reason: 'Khách trả hàng' } });
        await expectRefusal(mechanic, buildScannedRequest(voucher), { status: 409, code: 'voucher_void' });
    });

    test('an applicant who is not yet certified', async () => {
        const { voucher } = await createVoucherFixture(server);
        const applicant = await createUser(server);
        await applyAsPartner(applicant);
        await expectRefusal(applicant, buildTypedRequest(voucher), { status: 403, code: 'forbidden' });
    });

    test('a suspended partner, until it is restored', async () => {
        const { mechanic, partner, voucher } = await createFixture();
        const admin = await createAdmin(server);
        await suspendPartner(admin, partner);
        await expectRefusal(mechanic, buildScannedRequest(voucher), { status: 403, code: 'partner_suspended' });
        await admin.call(partnerRoutes.decidePartnerStatus, {
            params: { id: partner.id },
            body: { action: 'restore' }
        });
        expect(await redeemVoucher(mechanic, voucher)).toMatchObject({ status: 'redeemed' });
    });

    test("the mechanic's own voucher", async () => {
        const { buyer, partner, voucher } = await createFixture();
        await addPartnerMember(server, partner.id, 'mechanic', buyer);
        await expectRefusal(buyer, buildScannedRequest(voucher), { status: 403, code: 'voucher_own' });
    });

    test("a colleague's voucher", async () => {
        const { buyer, partner, voucher } = await createFixture();
        await addPartnerMember(server, partner.id, 'mechanic', buyer);
        await expectRefusal(partner.owner, buildTypedRequest(voucher), { status: 403, code: 'voucher_own' });
    });

    test("a part that the mechanic's own store sold", async () => {
        const { store, partner, voucher } = await createFixture();
        await addPartnerMember(server, partner.id, 'mechanic', store.owner);
        await expectRefusal(store.owner, buildTypedRequest(voucher), { status: 403, code: 'voucher_own_store' });
    });

    test("the daily limit is exact across a partner's mechanics, and ends at midnight in Vietnam", async () => {
        const { end: midnight } = getVietnamDateRange(getVietnamDate(server.clock.now()));
        server.clock.set(new Date(midnight.getTime() - 600_000));
        const { partner, vouchers } = await createFixture(22);
        const mechanics = [partner.owner, await addPartnerMember(server, partner.id)];
        const responses = await Promise.all(
            vouchers.map((voucher, index) =>
                mechanics[index % 2]!.send(partnerRoutes.redeemVoucher, buildScannedRequest(voucher))
            )
        );
        const refusedVouchers = vouchers.filter((_voucher, index) => !responses[index]!.ok);
        expect(refusedVouchers).toHaveLength(2);
        await expectRefusal(partner.owner, buildTypedRequest(refusedVouchers[0]!), {
            status: 429,
            code: 'daily_redemption_limit'
        });

        server.clock.set(midnight);
        expect(await redeemVoucher(partner.owner, refusedVouchers[0]!)).toMatchObject({ status: 'redeemed' });
    });
});
