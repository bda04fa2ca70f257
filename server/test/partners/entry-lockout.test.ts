import { buildRouteUrl, partnerRoutes } from '@kho-zin/contract';
import supertest from 'supertest';
import { runJob, setUpTestServer, type TestUser } from '../support';
import {
    addPartnerMember,
    buildScannedRequest,
    buildTypedRequest,
    createPartner,
    createVoucherFixture,
    redeemVoucher
} from '../support/partners';

// The test server's rate limit factor is 1000, which must not affect any limit here.
const server = setUpTestServer({ trustedProxies: ['loopback'] });

beforeEach(() => server.context.db.deleteFrom('voucherLookupFailures').execute());

async function findUnknownCode() {
    const rows = await server.context.db.selectFrom('vouchers').select('code').execute();
    return ['SV-000001', 'SV-000002'].find((code) => rows.every((row) => row.code !== code))!;
}

/** Sends `count` unknown codes in parallel, alternating look-up and redeem, and returns the sorted error codes. */
async function sendUnknownCodes(user: TestUser, count: number, forwardedAddress = '192.0.2.1') {
    const code = await findUnknownCode();
    const responses = await Promise.all(
        Array.from({ length: count }, (_value, index) =>
            supertest(server.url)
                .post(buildRouteUrl(index % 2 ? partnerRoutes.redeemVoucher : partnerRoutes.lookUpVoucher, { code }))
                .auth(user.getAccessToken(), { type: 'bearer' })
                .set('X-Forwarded-For', forwardedAddress)
        )
    );
    return responses.map((response) => response.body.error.code).sort();
}

async function createLockedFixture() {
    const [{ voucher }, partner] = await Promise.all([createVoucherFixture(server), createPartner(server)]);
    await sendUnknownCodes(partner.owner, 5);
    return { voucher, partner, mechanic: partner.owner };
}

test('exactly five of thirty parallel unknown codes are answered', async () => {
    const { owner } = await createPartner(server);
    expect(await sendUnknownCodes(owner, 30)).toEqual([
        ...Array(25).fill('voucher_entry_locked'),
        ...Array(5).fill('voucher_unknown')
    ]);
});

test('an unknown code reports the remaining attempts', async () => {
    const { owner } = await createPartner(server);
    const error = await owner.callExpectingError(partnerRoutes.lookUpVoucher, {
        params: { code: await findUnknownCode() }
    });
    expect(error).toMatchObject({ status: 404, details: { remainingCount: 4 } });
});

test.each(['lookUpVoucher', 'redeemVoucher'] as const)(
    'the lock refuses a valid typed code in %s',
    async (routeName) => {
        const { mechanic, voucher } = await createLockedFixture();
        const error = await mechanic.callExpectingError(partnerRoutes[routeName], buildTypedRequest(voucher));
        expect(error).toMatchObject({ status: 429, code: 'voucher_entry_locked' });
    }
);

test('a scanned QR code works during the lock', async () => {
    const { mechanic, voucher } = await createLockedFixture();
    expect(await mechanic.call(partnerRoutes.redeemVoucher, buildScannedRequest(voucher))).toMatchObject({
        code: voucher.code
    });
});

test('a wrong secret gets the same answer for an existing and an unknown code', async () => {
    const { mechanic, voucher } = await createLockedFixture();
    for (const code of [voucher.code, await findUnknownCode()]) {
        const request = { params: { code }, body: { secret: '0'.repeat(32) } };
        const error = await mechanic.callExpectingError(partnerRoutes.redeemVoucher, request);
        expect(error).toMatchObject({ status: 404, code: 'voucher_qr_invalid' });
    }
});

test('a successful redemption does not reset the count', async () => {
    const [{ voucher }, { owner }] = await Promise.all([createVoucherFixture(server), createPartner(server)]);
    await sendUnknownCodes(owner, 4);
    await redeemVoucher(owner, voucher);
    expect(await sendUnknownCodes(owner, 2)).toEqual(['voucher_entry_locked', 'voucher_unknown']);
});

test('the lock lasts 24 hours', async () => {
    const { mechanic, voucher } = await createLockedFixture();
    server.clock.advance({ hours: 23, minutes: 50 });
    expect(await sendUnknownCodes(mechanic, 1)).toEqual(['voucher_entry_locked']);
    server.clock.advance({ minutes: 10 });
    expect(await redeemVoucher(mechanic, voucher)).toMatchObject({ status: 'redeemed' });
});

test("one mechanic's lock does not stop a colleague", async () => {
    const { partner, voucher } = await createLockedFixture();
    expect(await redeemVoucher(await addPartnerMember(server, partner.id), voucher)).toMatchObject({
        status: 'redeemed'
    });
});

test('twenty unknown codes from one IPv6 subnet lock it for every account', async () => {
    for (let index = 1; index <= 4; index++) {
        await sendUnknownCodes((await createPartner(server)).owner, 5, `2001:db8::${index}`);
    }
    const { owner } = await createPartner(server);
    expect(await sendUnknownCodes(owner, 1, '2001:db8::5')).toEqual(['voucher_entry_locked']);
    expect(await sendUnknownCodes(owner, 1, '192.0.2.9')).toEqual(['voucher_unknown']);
});

test('twenty unknown codes from one partner lock its newly invited accounts too', async () => {
    const partner = await createPartner(server);
    for (let index = 1; index <= 4; index++) {
        await sendUnknownCodes(await addPartnerMember(server, partner.id), 5, `192.0.2.${index}`);
    }
    const newMechanic = await addPartnerMember(server, partner.id);
    expect(await sendUnknownCodes(newMechanic, 1, '192.0.2.9')).toEqual(['voucher_entry_locked']);
});

test('the clean-up job deletes only the failures that have left the window', async () => {
    const { owner } = await createPartner(server);
    await sendUnknownCodes(owner, 3);
    server.clock.advance({ hours: 25 });
    await sendUnknownCodes(owner, 1);
    await runJob(server, 'delete-expired-records');
    expect(await server.context.db.selectFrom('voucherLookupFailures').select('id').execute()).toHaveLength(1);
});
