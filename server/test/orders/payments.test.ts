import { orderRoutes, pointsRoutes, type Order } from '@kho-zin/contract';
import { differenceInHours } from 'date-fns/differenceInHours';
import { sql } from 'kysely';
import { QRPay } from 'vietnam-qr-pay';
import { createLogger } from '../../src/config';
import { findBookBreaches } from '../../src/services/books';
import { createAdmin, createPhotoFile, createUser, runJob, setUpTestServer, type TestUser } from '../support';
import { confirmOrder, createOrderFixture, fetchOrder, getStockLevels, payOrder, uploadProof } from '../support/orders';

const server = setUpTestServer({ dependencies: { logger: createLogger('silent') } });

afterEach(async () => {
    expect(await findBookBreaches(server.context.db)).toEqual([]);
});

/** Subtotal 200,000 + fee 30,000 - 30,000 points = 200,000. */
function createVietQrFixture() {
    return createOrderFixture(server, { payMethod: 'vietqr', pointsUsed: 30_000 });
}

async function listRefunds(buyer: TestUser) {
    const { items } = await buyer.call(pointsRoutes.getPointsHistory);
    return items.filter((entry) => entry.reason.endsWith('_refund')).map(({ reason, delta }) => ({ reason, delta }));
}

function getPointsPaymentParams(order: Order) {
    return { id: order.id, proofId: order.proofs.find((proof) => proof.kind === 'points')!.id };
}

function getHoursLeft(order: Order) {
    return differenceInHours(order.paymentDeadline!, order.serverTime, { roundingMethod: 'round' });
}

function rejectProof(staff: TestUser, params: { id: string; proofId: string }) {
    return staff.call(orderRoutes.rejectProof, { params, body: { reason: 'Chưa thấy tiền về' } });
}

function runExpiryAfter(duration: { hours: number; minutes?: number }) {
    server.clock.advance(duration);
    return runJob(server, 'expire-orders');
}

describe('transfer photos', () => {
    test('an upload moves the order to awaiting confirmation', async () => {
        const { buyer, order } = await createVietQrFixture();
        await uploadProof(buyer, order);
        expect(await fetchOrder(buyer, order)).toMatchObject({
            status: 'awaiting_confirmation',
            nextAction: 'review_proof',
            vietqr: null,
            proofs: [{ kind: 'points' }, { kind: 'transfer', status: 'submitted', actions: ['delete'] }]
        });
    });

    test('a retried upload stores one proof', async () => {
        const { buyer, params } = await createVietQrFixture();
        const request = { params, body: { amount: 200_000 }, file: await createPhotoFile(), idempotencyKey: 'proof' };
        await buyer.call(orderRoutes.uploadProof, request);
        const { proofs } = await buyer.call(orderRoutes.uploadProof, request);
        expect(proofs.filter((proof) => proof.kind === 'transfer')).toHaveLength(1);
    });

    test('a file that is not an image is refused', async () => {
        const { buyer, params } = await createVietQrFixture();
        const file = { bytes: Buffer.from('<html>'), name: 'proof.jpg' };
        expect(
            await buyer.callExpectingError(orderRoutes.uploadProof, { params, body: { amount: 1 }, file })
        ).toMatchObject({ code: 'invalid_image' });
    });

    test("the photo is served to the store's staff but not to another buyer", async () => {
        const { buyer, staff, order } = await createVietQrFixture();
        await uploadProof(buyer, order);
        const imageUrl = (await fetchOrder(staff, order)).proofs.at(-1)!.imageUrl!;
        expect(await staff.download(imageUrl)).toMatchObject({ status: 200, type: 'image/jpeg' });
        expect((await (await createUser(server)).download(imageUrl)).status).toBe(403);
    });

    test('approving the full amount confirms the order', async () => {
        const { buyer, staff, order } = await createVietQrFixture();
        const params = await uploadProof(buyer, order);
        const approved = await staff.call(orderRoutes.approveProof, { params, body: { amount: 200_000 } });
        expect(approved).toMatchObject({ status: 'confirmed', due: 0, cashAccepted: 200_000 });
    });

    test('approving a short amount asks for the rest', async () => {
        const { buyer, staff, order } = await createVietQrFixture();
        const params = await uploadProof(buyer, order);
        const approved = await staff.call(orderRoutes.approveProof, { params, body: { amount: 150_000 } });
        expect(approved).toMatchObject({ status: 'pending_payment', due: 50_000 });
        expect(new QRPay(approved.vietqr!).amount).toBe('50000');
    });

    test('buyers cannot approve their own proof', async () => {
        const { buyer, order } = await createVietQrFixture();
        const params = await uploadProof(buyer, order);
        expect((await buyer.send(orderRoutes.approveProof, { params, body: { amount: 200_000 } })).status).toBe(403);
    });

    test('an unpaid VietQR order cannot be confirmed', async () => {
        const { buyer, staff, order, params } = await createVietQrFixture();
        await uploadProof(buyer, order);
        expect(await staff.callExpectingError(orderRoutes.confirmOrder, { params })).toMatchObject({
            code: 'order_state_conflict'
        });
    });

    test('of two concurrent approvals, one wins', async () => {
        const { buyer, staff, order } = await createVietQrFixture();
        const request = { params: await uploadProof(buyer, order), body: { amount: 200_000 } };
        const responses = await Promise.all([1, 2].map(() => staff.send(orderRoutes.approveProof, request)));
        expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
        expect((await fetchOrder(staff, order)).cashAccepted).toBe(200_000);
    });

    test.each([
        { elapsedHours: 2, expectedHoursLeft: 22 },
        { elapsedHours: 30, expectedHoursLeft: 12 }
    ])(
        'a rejection after $elapsedHours h leaves $expectedHoursLeft h to pay',
        async ({ elapsedHours, expectedHoursLeft }) => {
            const { buyer, staff, order } = await createVietQrFixture();
            const params = await uploadProof(buyer, order);
            server.clock.advance({ hours: elapsedHours });
            expect(getHoursLeft(await rejectProof(staff, params))).toBe(expectedHoursLeft);
        }
    );

    test('a rejection keeps the order in review while another proof waits', async () => {
        const { buyer, staff, order } = await createVietQrFixture();
        await uploadProof(buyer, order);
        expect((await rejectProof(staff, await uploadProof(buyer, order))).status).toBe('awaiting_confirmation');
    });

    test('the third rejection cancels the order', async () => {
        const { buyer, staff, order } = await createVietQrFixture();
        const statuses = [];
        for (let count = 0; count < 3; count++)
            statuses.push((await rejectProof(staff, await uploadProof(buyer, order))).status);
        expect(statuses).toEqual(['pending_payment', 'pending_payment', 'cancelled']);
    });

    test('deleting a photo adds no time and moves no points', async () => {
        const { buyer, order } = await createVietQrFixture();
        const params = await uploadProof(buyer, order);
        server.clock.advance({ hours: 23 });
        expect(await buyer.call(orderRoutes.deleteProof, { params })).toMatchObject({
            status: 'pending_payment',
            paymentDeadline: order.paymentDeadline,
            pointsUsed: 30_000,
            proofs: [{ status: 'approved' }, { status: 'deleted', imageUrl: null }]
        });
    });
});

describe('the points payment', () => {
    test('deleting it raises the total and leaves at least 12 h to pay', async () => {
        const { buyer, order } = await createVietQrFixture();
        server.clock.advance({ hours: 23 });
        const changed = await buyer.call(orderRoutes.deleteProof, { params: getPointsPaymentParams(order) });
        expect(changed).toMatchObject({ pointsUsed: 0, total: 230_000 });
        expect(new QRPay(changed.vietqr!).amount).toBe('230000');
        expect(getHoursLeft(changed)).toBe(12);
    });

    test('repeated deletions succeed and refund once', async () => {
        const { buyer, order } = await createVietQrFixture();
        await Promise.all(
            [1, 2, 3].map(() => buyer.call(orderRoutes.deleteProof, { params: getPointsPaymentParams(order) }))
        );
        expect(await listRefunds(buyer)).toEqual([{ reason: 'payment_delete_refund', delta: 30_000 }]);
    });

    test('deleting it and then cancelling refunds once', async () => {
        const { buyer, order, params } = await createVietQrFixture();
        await buyer.call(orderRoutes.deleteProof, { params: getPointsPaymentParams(order) });
        await buyer.call(orderRoutes.cancelOrder, { params, body: {} });
        expect(await listRefunds(buyer)).toEqual([{ reason: 'payment_delete_refund', delta: 30_000 }]);
    });

    test('an admin can delete it, but staff cannot', async () => {
        const { staff, order } = await createVietQrFixture();
        const request = { params: getPointsPaymentParams(order) };
        expect((await staff.send(orderRoutes.deleteProof, request)).status).toBe(403);
        expect((await (await createAdmin(server)).call(orderRoutes.deleteProof, request)).pointsUsed).toBe(0);
    });

    test('it cannot be deleted after confirmation', async () => {
        const { buyer, staff, order } = await createVietQrFixture();
        await confirmOrder(staff, order);
        expect((await buyer.send(orderRoutes.deleteProof, { params: getPointsPaymentParams(order) })).status).toBe(409);
    });
});

describe('cancellation and refunds', () => {
    test('cancelling refunds the points and releases the stock', async () => {
        const { buyer, product, params } = await createVietQrFixture();
        await buyer.call(orderRoutes.cancelOrder, { params, body: {} });
        expect(await listRefunds(buyer)).toEqual([{ reason: 'cancel_refund', delta: 30_000 }]);
        expect(await getStockLevels(server, product)).toEqual({ onHand: 10, reserved: 0 });
    });

    test('the buyer cannot cancel a confirmed order', async () => {
        const { buyer, staff, order, params } = await createVietQrFixture();
        await confirmOrder(staff, order);
        expect(await buyer.callExpectingError(orderRoutes.cancelOrder, { params })).toMatchObject({
            status: 409,
            details: { status: 'confirmed' }
        });
    });

    test('a staff cancellation without a body records the default reason', async () => {
        const { staff, params } = await createVietQrFixture();
        const { timeline } = await staff.call(orderRoutes.cancelOrder, { params });
        expect(timeline.at(-1)).toMatchObject({ status: 'cancelled', party: 'staff', note: 'Không nêu lý do' });
    });

    test('of two records of one partial transfer, only the first is booked', async () => {
        const { staff, order, params } = await createVietQrFixture();
        const request = { params, body: { amount: 50_000, expectedDue: order.due } };
        await staff.call(orderRoutes.recordTransfer, request);
        expect(await staff.callExpectingError(orderRoutes.recordTransfer, request)).toMatchObject({
            code: 'order_state_conflict'
        });
        expect(await fetchOrder(staff, order)).toMatchObject({ cashAccepted: 50_000 });
    });

    test('a declined paid order owes a refund until the store marks it paid', async () => {
        const { buyer, staff, order, params } = await createVietQrFixture();
        await payOrder(staff, order);
        await staff.call(orderRoutes.cancelOrder, { params, body: { reason: 'Hết hàng' } });
        expect(await fetchOrder(buyer, order)).toMatchObject({
            due: -200_000,
            refundOwed: 200_000,
            nextAction: 'pay_refund'
        });
        await staff.call(orderRoutes.recordRefund, { params, body: { amount: 200_000 } });
        expect(await fetchOrder(buyer, order)).toMatchObject({ due: 0, refundOwed: 0, nextAction: null });
    });

    test('a refund cannot exceed the overpayment', async () => {
        const { staff, order, params } = await createVietQrFixture();
        await payOrder(staff, order, 210_000);
        expect(
            await staff.callExpectingError(orderRoutes.recordRefund, { params, body: { amount: 10_001 } })
        ).toMatchObject({
            code: 'refund_exceeds_owed',
            details: { refundOwed: 10_000 }
        });
    });

    test("an admin's action is audited", async () => {
        const { order, params } = await createVietQrFixture();
        const admin = await createAdmin(server);
        await admin.call(orderRoutes.cancelOrder, { params, body: { reason: 'Khách gọi tổng đài' } });
        const entries = await server.context.db
            .selectFrom('auditEntries')
            .selectAll()
            .where('entityId', '=', order.id)
            .execute();
        expect(entries).toMatchObject([{ action: 'order.cancelled', actorId: admin.id, entityLabel: order.code }]);
    });
});

describe('expiry', () => {
    test('an unpaid order is cancelled at 24 h and not before', async () => {
        const { buyer, order } = await createVietQrFixture();
        await runExpiryAfter({ hours: 23, minutes: 55 });
        expect((await fetchOrder(buyer, order)).status).toBe('pending_payment');
        await runExpiryAfter({ hours: 0, minutes: 5 });
        expect((await fetchOrder(buyer, order)).status).toBe('cancelled');
    });

    test('the buyer is reminded once, at 20 h', async () => {
        const { buyer, order } = await createVietQrFixture();
        const reminderCounts = [];
        for (const hours of [19, 1, 1]) {
            await runExpiryAfter({ hours });
            const { timeline } = await fetchOrder(buyer, order);
            reminderCounts.push(timeline.filter((event) => event.type === 'payment_reminded').length);
        }
        expect(reminderCounts).toEqual([0, 1, 1]);
    });

    test('a proof at 23 h 59 prevents the cancellation', async () => {
        const { buyer, order } = await createVietQrFixture();
        server.clock.advance({ hours: 23, minutes: 59 });
        await uploadProof(buyer, order);
        await runExpiryAfter({ hours: 1 });
        expect((await fetchOrder(buyer, order)).status).toBe('awaiting_confirmation');
    });

    test('a partly paid order does not expire', async () => {
        const { staff, order } = await createVietQrFixture();
        await payOrder(staff, order, 50_000);
        await runExpiryAfter({ hours: 25 });
        expect(await fetchOrder(staff, order)).toMatchObject({ status: 'pending_payment', paymentDeadline: null });
    });

    test('approving a proof sent after expiry makes a refund owed and does not revive the order', async () => {
        const { buyer, staff, order } = await createVietQrFixture();
        await runExpiryAfter({ hours: 25 });
        const params = await uploadProof(buyer, order);
        expect(await staff.call(orderRoutes.approveProof, { params, body: { amount: 200_000 } })).toMatchObject({
            status: 'cancelled',
            refundOwed: 200_000
        });
    });

    test('a cancellation that races the job refunds once', async () => {
        const { buyer, params } = await createVietQrFixture();
        await Promise.all([runExpiryAfter({ hours: 25 }), buyer.send(orderRoutes.cancelOrder, { params })]);
        expect(await listRefunds(buyer)).toEqual([{ reason: 'cancel_refund', delta: 30_000 }]);
    });

    test('of a cancellation, a payment and the job, one decides the status', async () => {
        const { buyer, staff, order, params } = await createVietQrFixture();
        await Promise.all([
            runExpiryAfter({ hours: 25 }),
            payOrder(staff, order),
            buyer.send(orderRoutes.cancelOrder, { params })
        ]);
        const { timeline } = await fetchOrder(buyer, order);
        expect(timeline.filter((event) => ['confirmed', 'cancelled', 'expired'].includes(event.type))).toHaveLength(1);
    });

    test('an order that fails does not block the others', async () => {
        const { db } = server.context;
        const failingFixture = await createVietQrFixture();
        const nextFixture = await createVietQrFixture();
        await sql`alter table orders add constraint injected_failure check (id <> ${sql.lit(failingFixture.order.id)}) not valid`.execute(
            db
        );
        await expect(runExpiryAfter({ hours: 25 })).rejects.toThrow(/1 of \d+ orders failed/);
        await sql`alter table orders drop constraint injected_failure`.execute(db);
        expect((await fetchOrder(nextFixture.buyer, nextFixture.order)).status).toBe('cancelled');
    });
});
