import { readFile } from 'node:fs/promises';
import { adminRoutes, orderRoutes, partnerRoutes, searchRoutes } from '@kho-zin/contract';
import pg from 'pg';
import { createTemporaryDatabase } from '../../../dev/server/databases';
import { createLogger } from '../../src/config';
import { createDatabase } from '../../src/db/database';
import { migrateDatabase } from '../../src/db/migrate';
import { MIGRATIONS } from '../../src/db/migrations';
import { prepareDatabase } from '../../src/runtime';
import { findBookBreaches } from '../../src/services/books';
import { createAdmin, setUpTestServer, type TestUser } from '../support';

const RELEASED_MIGRATIONS = Object.fromEntries(
    Object.entries(MIGRATIONS).filter(([name]) => name <= '0018-daily-sales')
);

let rowsBeforeUpgrade: object;
let rowsAfterUpgrade: object;

async function listTableNames(pool: pg.Pool) {
    const { rows } = await pool.query(
        "select tablename from pg_tables where schemaname = 'public' and tablename !~ '^kysely'"
    );
    return rows.map((row): string => row.tablename);
}

async function readAllRows(pool: pg.Pool) {
    const rowsByTable: Record<string, object[]> = {};
    for (const name of await listTableNames(pool)) rowsByTable[name] = (await pool.query(`select * from ${name}`)).rows;
    return rowsByTable;
}

/** The dump already has the rows that migrations and triggers would write. */
async function loadDump(pool: pg.Pool) {
    const tableNames = await listTableNames(pool);
    await pool.query(`truncate ${tableNames.join()}`);
    for (const name of tableNames) await pool.query(`alter table ${name} disable trigger user`);
    await pool.query(await readFile(new URL('../fixtures/release-1.0.0.sql', import.meta.url), 'utf8'));
    for (const name of tableNames) await pool.query(`alter table ${name} enable trigger user`);
}

async function createUpgradedDatabase() {
    const databaseUrl = await createTemporaryDatabase();
    const pool = new pg.Pool({ connectionString: databaseUrl });
    await migrateDatabase(createDatabase(pool), RELEASED_MIGRATIONS);
    await loadDump(pool);
    rowsBeforeUpgrade = await readAllRows(pool);
    await prepareDatabase(databaseUrl, createLogger('error'));
    rowsAfterUpgrade = await readAllRows(pool);
    await pool.end();
    return databaseUrl;
}

describe('a database of release 1.0.0', () => {
    const server = setUpTestServer({}, createUpgradedDatabase);
    let admin: TestUser;
    beforeAll(async () => {
        admin = await createAdmin(server);
    });

    test('keeps every row', () => {
        expect(rowsBeforeUpgrade).toMatchObject({ messages: [{ text: 'Còn hàng không?' }] });
        expect(rowsAfterUpgrade).toMatchObject(rowsBeforeUpgrade);
    });

    test('passes check-books', async () => {
        expect(await findBookBreaches(server.context.db)).toEqual([]);
    });

    test('has its listings in a search by price', async () => {
        const { items } = await admin.call(searchRoutes.searchProducts, {
            query: { q: 'má phanh', sort: 'price_asc' }
        });
        expect(items.map(({ price }) => price)).toEqual([80_000, 100_000]);
    });

    test.each(['binh minh', '0900 000 077'])('has its order in a search for "%s"', async (q) => {
        const { items } = await admin.call(orderRoutes.listAdminOrders, { query: { q } });
        expect(items).toMatchObject([{ status: 'delivered' }]);
    });

    test('has its users and points in the totals', async () => {
        expect(await admin.call(adminRoutes.getOverview)).toMatchObject({ userCount: 4, pointsOutstanding: 30_000 });
    });

    test('has its voucher in the totals', async () => {
        expect(await admin.call(partnerRoutes.getVoucherCodeUsage)).toMatchObject({ takenCount: 1, issuedCount: 1 });
    });
});
