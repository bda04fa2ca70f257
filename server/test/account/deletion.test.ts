import { accountRoutes, authRoutes, orderRoutes, storeRoutes } from '@kho-zin/contract';
import { sql } from 'kysely';
import { findUserRecord } from '../../src/services/users';
import {
    connectSocket,
    createAdmin,
    createGuest,
    createStore,
    createStoreMember,
    createUser,
    runJob,
    setUpTestServer,
    TEST_ADDRESS,
    waitUntil,
    type TestUser
} from '../support';
import {
    buildCheckoutBody,
    createOrderFixture,
    deliverOrder,
    fetchOrder,
    getStockLevels,
    placeOrder,
    shipOrder,
    uploadProof
} from '../support/orders';
import { addPartnerMember, createPartner } from '../support/partners';

const server = setUpTestServer();

function sendDeletionRequest(user: TestUser) {
    return user.send(accountRoutes.requestDeletion, { body: { password: user.password } });
}

function requestDeletion(user: TestUser) {
    return user.call(accountRoutes.requestDeletion, { body: { password: user.password } });
}

function runErasureAfterGrace() {
    server.clock.advance({ hours: 24 });
    return runJob(server, 'erase-accounts');
}

async function eraseUser(user: TestUser) {
    await requestDeletion(user);
    await runErasureAfterGrace();
}

function signIn({ login, password }: TestUser) {
    return createGuest(server).send(authRoutes.signIn, { body: { login, password } });
}

async function hasUserRecord(user: TestUser) {
    return (await findUserRecord(server.context.db, user.id)) !== undefined;
}

describe('the request', () => {
    test('the preview shows the points, unused vouchers and open orders', async () => {
        const { buyer, staff, product, order } = await createOrderFixture(server, { pointsUsed: 30_000 });
        await deliverOrder(staff, order);
        const openOrder = await placeOrder(buyer, [product]);
        expect(await buyer.call(accountRoutes.previewDeletion)).toMatchObject({
            pointsBalance: 70_000,
            unusedVoucherCount: 1,
            openOrderCount: 1,
            openOrders: [{ code: openOrder.code, status: 'awaiting_confirmation', total: 130_000 }],
            blockers: []
        });
    });

    test('a wrong password is refused', async () => {
        const user = await createUser(server);
        expect((await sendDeletionRequest({ ...user, password: 'wrong-password' })).body.error.code).toBe(
            'incorrect_password'
        );
    });

    test('a repeat keeps the first deadline', async () => {
        const user = await createUser(server);
        const { deletionRequestedAt } = await requestDeletion(user);
        server.clock.advance({ hours: 1 });
        expect(await requestDeletion(user)).toMatchObject({ deletionRequestedAt });
    });

    test('new orders are blocked', async () => {
        const { buyer, product } = await createOrderFixture(server);
        await requestDeletion(buyer);
        const error = await buyer.callExpectingError(orderRoutes.placeOrders, { body: buildCheckoutBody([product]) });
        expect(error.code).toBe('ordering_blocked_by_deletion');
    });

    test('just before 24 hours the job erases nothing and sign-in reports the request', async () => {
        const user = await createUser(server);
        const { deletionRequestedAt } = await requestDeletion(user);
        server.clock.advance({ hours: 23, minutes: 59 });
        await runJob(server, 'erase-accounts');
        expect((await signIn(user)).body.user).toMatchObject({ deletionRequestedAt });
    });

    test('at 24 hours sign-in and cancelling fail, even before the job runs', async () => {
        const user = await createUser(server);
        await requestDeletion(user);
        server.clock.advance({ hours: 24 });
        expect((await signIn(user)).body.error.code).toBe('invalid_credentials');
        expect((await user.send(accountRoutes.cancelDeletion)).status).toBe(401);
    });

    test('a cancelled request erases nothing', async () => {
        const user = await createUser(server);
        await requestDeletion(user);
        await user.call(accountRoutes.cancelDeletion);
        await runErasureAfterGrace();
        expect((await signIn(user)).body.user.deletionRequestedAt).toBeNull();
    });
});

describe('handing over', () => {
    test('of the last two admins who ask together, one is refused', async () => {
        const admins = [await createAdmin(server), await createAdmin(server)];
        const responses = await Promise.all(admins.map(sendDeletionRequest));
        expect(responses.flatMap(({ body }) => body.error?.code ?? [])).toEqual(['role_handover_required']);
    });

    test("a store's only owner is refused until another member is an owner", async () => {
        const { id, owner } = await createStore(server);
        const member = await createStoreMember(server, id);
        expect((await sendDeletionRequest(owner)).body.error.code).toBe('role_handover_required');
        await owner.call(storeRoutes.setStoreMemberRole, { params: { userId: member.id }, body: { role: 'owner' } });
        expect((await sendDeletionRequest(owner)).ok).toBe(true);
    });

    test("a partner's only owner must hand over to its mechanics", async () => {
        const owner = await createUser(server);
        await addPartnerMember(server, (await createPartner(server, {}, owner)).id);
        expect((await owner.call(accountRoutes.previewDeletion)).blockers).toEqual(['partner_owner']);
    });

    test('a mechanic who joins during the grace period becomes the owner', async () => {
        const [owner, mechanic] = [await createUser(server), await createUser(server)];
        const partner = await createPartner(server, {}, owner);
        await requestDeletion(owner);
        await addPartnerMember(server, partner.id, 'mechanic', mechanic);
        await runErasureAfterGrace();
        expect((await mechanic.call(authRoutes.getCurrentUser)).partner?.role).toBe('owner');
    });
});

describe('the erasure', () => {
    test('an unconfirmed order is cancelled and its stock released', async () => {
        const { buyer, staff, product, order } = await createOrderFixture(server, { pointsUsed: 30_000 });
        await eraseUser(buyer);
        expect(await fetchOrder(staff, order)).toMatchObject({ status: 'cancelled', address: null, buyer: null });
        expect(await getStockLevels(server, product)).toEqual({ onHand: 10, reserved: 0 });
    });

    test("a shipping order keeps its contact until it is delivered, and counts in the store's sales", async () => {
        const { buyer, staff, order } = await createOrderFixture(server, { qty: 5 });
        const batch = await shipOrder(staff, order);
        await eraseUser(buyer);
        expect(await fetchOrder(staff, order)).toMatchObject({
            status: 'shipping',
            address: TEST_ADDRESS,
            buyer: null
        });

        await staff.call(orderRoutes.deliverBatch, { params: batch });
        expect(await fetchOrder(staff, order)).toMatchObject({ status: 'delivered', address: null });
        expect((await staff.call(storeRoutes.getDealerSales)).today).toMatchObject({ amount: 500_000 });
    });

    test('a waiting proof keeps its photo and the contact until the refund is paid', async () => {
        const { buyer, staff, order, params } = await createOrderFixture(server, { payMethod: 'vietqr' });
        const proofParams = await uploadProof(buyer, order);
        const body = { amount: order.due };
        await eraseUser(buyer);
        const approvedOrder = await staff.call(orderRoutes.approveProof, { params: proofParams, body });
        const photoUrl = approvedOrder.proofs[0]!.imageUrl!;
        expect(approvedOrder).toMatchObject({ status: 'cancelled', refundOwed: order.due, address: TEST_ADDRESS });
        expect((await staff.download(photoUrl)).status).toBe(200);

        expect((await staff.call(orderRoutes.recordRefund, { params, body })).address).toBeNull();
        expect((await staff.download(photoUrl)).status).toBe(404);
    });

    test('unused vouchers become void', async () => {
        const { buyer, staff, order } = await createOrderFixture(server);
        await deliverOrder(staff, order);
        await eraseUser(buyer);
        const vouchers = server.context.db.selectFrom('vouchers').select('status').where('orderId', '=', order.id);
        expect(await vouchers.execute()).toEqual([{ status: 'void' }]);
    });

    test('an open socket is disconnected', async () => {
        const user = await createUser(server);
        const { socket } = await connectSocket(server, user);
        await eraseUser(user);
        await waitUntil(() => socket.disconnected, 'the disconnection');
        expect(socket.active).toBe(false);
    });

    test('the login is free for a new account', async () => {
        const user = await createUser(server, { points: 5_000, tier: 'C01' });
        await eraseUser(user);
        const body = { login: user.login, password: user.password, displayName: 'Khách mới' };
        expect((await createGuest(server).call(authRoutes.register, { body })).user).toMatchObject({
            pointsBalance: 0,
            tier: 'RETAIL'
        });
    });

    test('a failing account does not block the others, and is erased by a later run', async () => {
        const [failingUser, otherUser] = [await createUser(server), await createUser(server)];
        await requestDeletion(failingUser);
        await requestDeletion(otherUser);
        await sql`create table blocking_references (user_id uuid references users)`.execute(server.context.db);
        await sql`insert into blocking_references values (${failingUser.id})`.execute(server.context.db);
        await expect(runErasureAfterGrace()).rejects.toThrow('accounts failed');
        expect([await hasUserRecord(failingUser), await hasUserRecord(otherUser)]).toEqual([true, false]);

        await sql`drop table blocking_references`.execute(server.context.db);
        await runJob(server, 'erase-accounts');
        expect(await hasUserRecord(failingUser)).toBe(false);
    });
});
