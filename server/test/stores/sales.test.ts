import { randomUUID } from 'node:crypto';
import { storeRoutes } from '@kho-zin/contract';
import type { Insertable } from 'kysely';
import type { Tables } from '../../src/db';
import { createAdmin, createStore, setUpTestServer, type TestStore, type TestUser } from '../support';

const server = setUpTestServer();
const NOW = '2026-03-03T10:00:00+07:00';
let admin: TestUser;
let store: TestStore;
let otherStore: TestStore;

function insertOrder(storeId: string, overrides: Partial<Insertable<Tables['orders']>>) {
    const id = randomUUID();
    const createdAt = '2026-02-20T10:00:00+07:00';
    return server.context.db
        .insertInto('orders')
        .values({
            id,
            code: id,
            storeId,
            status: 'delivered',
            payMethod: 'cod',
            tier: 'RETAIL',
            subtotal: 100_000,
            shippingFee: 30_000,
            pointsUsed: 0,
            searchText: '',
            waitingSince: createdAt,
            createdAt,
            ...overrides
        })
        .execute();
}

beforeAll(async () => {
    admin = await createAdmin(server);
    store = await createStore(server);
    otherStore = await createStore(server);
    await insertOrder(store.id, { code: 'FEBRUARY', pointsUsed: 1_000, deliveredAt: '2026-02-28T23:59:59+07:00' });
    await insertOrder(store.id, {
        code: 'MARCH',
        subtotal: 200_000,
        pointsUsed: 20_000,
        deliveredAt: '2026-03-01T00:00:00+07:00'
    });
    await insertOrder(store.id, { code: 'TODAY', pointsUsed: 5_000, deliveredAt: '2026-03-03T00:30:00+07:00' });
    await insertOrder(store.id, { subtotal: 3_000_000_000, deliveredAt: NOW });
    await insertOrder(store.id, { status: 'cancelled', pointsUsed: 7_000, createdAt: NOW, deliveredAt: NOW });
    await insertOrder(store.id, { status: 'shipping', subtotal: 400_000, pointsUsed: 9_000, createdAt: NOW });
    await insertOrder(otherStore.id, { subtotal: 50_000, pointsUsed: 50_000, deliveredAt: NOW });
});
beforeEach(() => server.clock.set(new Date(NOW)));

describe('sales', () => {
    test("today's sales are the goods value of the orders delivered on the Vietnam day", async () => {
        const { today } = await store.owner.call(storeRoutes.getDealerSales);
        expect(today).toEqual({ amount: 3_000_100_000, orderCount: 2, points: 5_000 });
    });

    test('the month is complete when the series is shorter than it', async () => {
        const { month } = await store.owner.call(storeRoutes.getDealerSales, { query: { days: 1 } });
        expect(month).toEqual({ amount: 3_000_300_000, orderCount: 3, points: 25_000 });
    });

    test('the series has an entry for every day, oldest first', async () => {
        const { days } = await store.owner.call(storeRoutes.getDealerSales, { query: { days: 4 } });
        expect(days.map(({ date, amount }) => [date, amount])).toEqual([
            ['2026-02-28', 100_000],
            ['2026-03-01', 200_000],
            ['2026-03-02', 0],
            ['2026-03-03', 3_000_100_000]
        ]);
    });

    test("today's placed orders exclude the cancelled ones", async () => {
        expect((await store.owner.call(storeRoutes.getDealerSales)).placedToday).toMatchObject({
            amount: 400_000,
            orderCount: 1
        });
    });

    test("staff cannot select another store's sales", async () => {
        const response = await otherStore.owner.send(storeRoutes.getDealerSales, { query: { storeId: store.id } });
        expect(response.body.today.amount).toBe(50_000);
    });

    test("an admin's summary covers every store by default", async () => {
        expect((await admin.call(storeRoutes.getAdminSales)).today.amount).toBe(3_000_150_000);
    });
});

describe('the points statement', () => {
    const query = { month: '2026-03' };

    test("it lists the month's delivered orders that used points, newest first", async () => {
        const { items } = await store.owner.call(storeRoutes.getDealerPointsStatement, { query });
        expect(items.map((entry) => entry.orderCode)).toEqual(['TODAY', 'MARCH']);
    });

    test('its totals cover every page', async () => {
        const statement = await admin.call(storeRoutes.getAdminPointsStatement, {
            query: { ...query, storeId: store.id, limit: 1 }
        });
        expect(statement).toMatchObject({ items: [{ orderCode: 'TODAY' }], totals: { points: 25_000, orderCount: 2 } });
    });

    test('the list by store pages from the largest amount owed', async () => {
        const firstPage = await admin.call(storeRoutes.listStoreStatements, { query: { ...query, limit: 1 } });
        const secondPage = await admin.call(storeRoutes.listStoreStatements, {
            query: { ...query, cursor: firstPage.nextCursor! }
        });
        expect([...firstPage.items, ...secondPage.items]).toMatchObject([
            { storeId: otherStore.id, points: 50_000 },
            { storeId: store.id, points: 25_000 }
        ]);
    });
});
