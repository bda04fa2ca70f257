import { notificationRoutes, orderRoutes, partnerRoutes, pointsRoutes } from '@kho-zin/contract';
import { sql } from 'kysely';
import { findBookBreaches } from '../../src/services/books';
import { getVoucherCodeUsage } from '../../src/services/vouchers';
import { createAdmin, setUpTestServer } from '../support';
import { buildScannedRequest, createPartner, createVoucherFixture, redeemVoucher } from '../support/partners';

const server = setUpTestServer();
const REASON = 'Khách báo chưa được lắp';

afterEach(async () => {
    expect(await findBookBreaches(server.context.db)).toEqual([]);
});

async function createFixture() {
    const [fixture, partner, admin] = await Promise.all([
        createVoucherFixture(server),
        createPartner(server),
        createAdmin(server)
    ]);
    const { id } = await redeemVoucher(partner.owner, fixture.voucher);
    const request = { params: { id }, body: { reason: REASON } };
    return { ...fixture, partner, admin, request, mechanic: partner.owner };
}

describe('reversing a redemption', () => {
    test('takes the reward back and tells the mechanic why', async () => {
        const { admin, mechanic, request } = await createFixture();
        expect(await admin.call(partnerRoutes.reverseRedemption, request)).toMatchObject({
            status: 'reversed',
            unrecoveredPoints: 0
        });
        expect(await mechanic.call(pointsRoutes.getPointsHistory)).toMatchObject({
            balance: 0,
            items: [{ reason: 'install_reversal', delta: -20_000 }, { reason: 'install_reward' }]
        });
        expect((await mechanic.call(notificationRoutes.listNotifications)).items).toMatchObject([{ body: REASON }]);
    });

    test('gives the buyer a new code and voids the old one', async () => {
        const { admin, buyer, mechanic, voucher, request } = await createFixture();
        const { replacementCode } = await admin.call(partnerRoutes.reverseRedemption, request);
        expect((await buyer.call(partnerRoutes.listVouchers)).items).toMatchObject([
            { code: replacementCode, status: 'issued', sku: voucher.sku },
            { code: voucher.code, status: 'void', partnerId: null, replacementCode }
        ]);
        const error = await mechanic.callExpectingError(partnerRoutes.redeemVoucher, buildScannedRequest(voucher));
        expect(error.code).toBe('voucher_void');
        expect(await redeemVoucher(mechanic, { code: replacementCode! })).toMatchObject({ status: 'redeemed' });
    });

    test.each([15_000, 20_000])('records the %d points that were already spent', async (spentPoints) => {
        const { admin, mechanic, request } = await createFixture();
        await admin.call(pointsRoutes.adjustUserPoints, {
            params: { id: mechanic.id },
            body: { delta: -spentPoints, note: 'Đã tiêu' }
        });
        expect(await admin.call(partnerRoutes.reverseRedemption, request)).toMatchObject({
            unrecoveredPoints: spentPoints
        });
        expect((await mechanic.call(pointsRoutes.getPointsHistory)).balance).toBe(0);
    });

    test('issues no voucher when the admin declines to', async () => {
        const { admin, buyer, request } = await createFixture();
        await admin.call(partnerRoutes.reverseRedemption, {
            ...request,
            body: { reason: REASON, shouldReissue: false }
        });
        expect((await buyer.call(partnerRoutes.listVouchers)).items).toMatchObject([{ status: 'void' }]);
    });

    test('issues no voucher for a returned order', async () => {
        const { admin, order, request } = await createFixture();
        await admin.call(orderRoutes.cancelOrder, { params: { id: order.id }, body: { reason: 'Khách trả hàng' } });
        expect(await admin.call(partnerRoutes.reverseRedemption, request)).toMatchObject({
            canReissue: false,
            replacementCode: null
        });
    });

    test('leaves no unused voucher when it races a return', async () => {
        const { admin, buyer, order, request } = await createFixture();
        await Promise.all([
            admin.call(partnerRoutes.reverseRedemption, request),
            admin.call(orderRoutes.cancelOrder, { params: { id: order.id }, body: { reason: 'Khách trả hàng' } })
        ]);
        expect((await buyer.call(partnerRoutes.listVouchers, { query: { status: 'issued' } })).items).toEqual([]);
    });

    test('succeeds once when it is sent twice together', async () => {
        const { admin, request } = await createFixture();
        const responses = await Promise.all([1, 2].map(() => admin.send(partnerRoutes.reverseRedemption, request)));
        expect(responses.map((response) => response.body.error?.code).sort()).toEqual([
            'redemption_already_reversed',
            undefined
        ]);
    });
});

test('an admin finds a redemption by its voucher, order or partner code', async () => {
    await createFixture();
    const { admin, voucher, order, partner, request } = await createFixture();
    for (const q of [voucher.code.slice(3), order.code, partner.partnerCode.toLowerCase()]) {
        const { items } = await admin.call(partnerRoutes.listManagedRedemptions, { query: { q } });
        expect(items).toMatchObject([{ id: request.params.id, partnerName: partner.name, orderCode: order.code }]);
    }
});

test.each([
    [499_999, false],
    [500_000, true]
])('with %d codes taken, the warning is %s', async (takenCount, isRunningLow) => {
    const transaction = await server.context.db.startTransaction().execute();
    try {
        // Raising the total saves inserting the vouchers.
        await sql`insert into platform_totals (voucher_count)
            select ${takenCount} - sum(voucher_count) from platform_totals`.execute(transaction);
        expect(await getVoucherCodeUsage(transaction)).toMatchObject({ takenCount, isRunningLow });
    } finally {
        await transaction.rollback().execute();
    }
});

test.each([
    ['update redemptions set reward_points = reward_points + 1', 'match the redemptions'],
    ['delete from redemptions', 'match the redemptions'],
    ["update vouchers set status = 'void'", 'redeemed exactly when'],
    ['update partners set installation_count = 99', 'installation count']
])('check-books detects "%s"', async (corruption, expectedInvariant) => {
    await createFixture();
    const transaction = await server.context.db.startTransaction().execute();
    try {
        await sql.raw(corruption).execute(transaction);
        const breaches = await findBookBreaches(transaction);
        expect(breaches.map((breach) => breach.invariant)).toContainEqual(expect.stringContaining(expectedInvariant));
    } finally {
        await transaction.rollback().execute();
    }
});
