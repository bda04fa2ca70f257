import { pointsRoutes } from '@kho-zin/contract';
import { connectSocket, createAdmin, createUser, setUpTestServer, type TestUser } from '../support';

const server = setUpTestServer();
let admin: TestUser;

beforeAll(async () => {
    admin = await createAdmin(server);
});

function adjustPoints(user: TestUser, delta: number, idempotencyKey?: string) {
    return admin.send(pointsRoutes.adjustUserPoints, {
        params: { id: user.id },
        body: { delta, note: 'Bù điểm' },
        idempotencyKey
    });
}

test('an adjustment appears in the history with the new balance', async () => {
    const user = await createUser(server);
    await adjustPoints(user, 3_000_000_000);
    expect(await user.call(pointsRoutes.getPointsHistory)).toMatchObject({
        balance: 3_000_000_000,
        items: [{ delta: 3_000_000_000, reason: 'admin_adjust', note: 'Bù điểm', balanceAfter: 3_000_000_000 }]
    });
});

test('an adjustment notifies the user', async () => {
    const user = await createUser(server);
    const connection = await connectSocket(server, user);
    await adjustPoints(user, 20_000);
    expect(await connection.waitForEvents('notification.new')).toMatchObject([
        { title: 'Điểm thưởng: +20.000', target: { type: 'points' } }
    ]);
});

test('concurrent deductions never make the balance negative', async () => {
    const user = await createUser(server, { points: 300 });
    const responses = await Promise.all(Array.from({ length: 8 }, () => adjustPoints(user, -100)));
    expect(responses.map((response) => response.status).sort()).toEqual([200, 200, 200, 409, 409, 409, 409, 409]);
    expect((await user.call(pointsRoutes.getPointsHistory)).balance).toBe(0);
});

test('concurrent requests with one idempotency key apply once and get the same reply', async () => {
    const user = await createUser(server);
    const [first, second] = await Promise.all([
        adjustPoints(user, 500, 'repeated-key'),
        adjustPoints(user, 500, 'repeated-key')
    ]);
    expect(second.body).toEqual(first.body);
    expect((await user.call(pointsRoutes.getPointsHistory)).balance).toBe(500);
});

test('an idempotency key cannot be reused with another body', async () => {
    const user = await createUser(server);
    await adjustPoints(user, 500, 'reused-key');
    expect(await adjustPoints(user, 600, 'reused-key')).toMatchObject({
        status: 409,
        body: { error: { code: 'idempotency_key_reused' } }
    });
});

test('the history pages from newest to oldest', async () => {
    const user = await createUser(server);
    for (const delta of [1, 2, 3]) await adjustPoints(user, delta);
    const firstPage = await user.call(pointsRoutes.getPointsHistory, { query: { limit: 2 } });
    const secondPage = await user.call(pointsRoutes.getPointsHistory, {
        query: { limit: 2, cursor: firstPage.nextCursor! }
    });
    expect([...firstPage.items, ...secondPage.items].map((entry) => entry.delta)).toEqual([3, 2, 1]);
    expect(secondPage.nextCursor).toBeNull();
});

test('the database refuses to change a ledger entry', async () => {
    const user = await createUser(server, { points: 100 });
    const update = server.context.db
        .updateTable('pointsTransactions')
        .set({ delta: 1 })
        .where('userId', '=', user.id)
        .execute();
    await expect(update).rejects.toThrow('append-only');
});
