import { catalogRoutes, importRoutes, searchRoutes } from '@kho-zin/contract';
import { sql } from 'kysely';
import { runInTransaction } from '../../src/context';
import type { UploadedFile } from '../../src/services/files';
import { importPriceList } from '../../src/services/imports';
import {
    createAdmin,
    createGuest,
    createProduct,
    createStore,
    moveProductStock,
    runCli,
    setUpTestServer,
    waitUntil,
    type TestStore
} from '../support';
import { createCsvFile, createWorkbookFile, getFixturePath, readFixture } from '../support/imports';

const server = setUpTestServer();
const NO_CHANGES = { created: 0, updated: 0, unchanged: 0, errors: [] };
let store: TestStore;

beforeEach(async () => {
    store = await createStore(server);
});

async function importFile(file: UploadedFile, isDryRun = false) {
    const { ignoredColumns, ...report } = await importPriceList(server.context, file, { storeId: store.id, isDryRun });
    return report;
}

const importLines = (...lines: string[]) => importFile(createCsvFile(...lines));

async function listStoreListings() {
    const { items } = await store.owner.call(catalogRoutes.listListings, {
        query: { sort: 'partNo', direction: 'asc' }
    });
    return Promise.all(items.map(({ sku }) => store.owner.call(catalogRoutes.getListing, { params: { sku } })));
}

async function exportPriceList() {
    const admin = await createAdmin(server);
    const { body } = await admin.send(importRoutes.exportCatalog, { query: { kind: 'listings', storeId: store.id } });
    return { name: 'export.xlsx', bytes: body as Buffer };
}

describe('import-catalog', () => {
    test('prints its report and keeps the codes as SKUs', async () => {
        const { exitCode, stdout } = await runCli(server, [
            'import-catalog',
            getFixturePath('price-list.csv'),
            '--store',
            store.id
        ]);
        expect([exitCode, JSON.parse(stdout)]).toEqual([0, { ...NO_CHANGES, created: 5 }]);
        expect((await listStoreListings()).map(({ sku }) => sku)).toEqual([
            '06430-K44-V80',
            '06455-KVB-T01',
            '2ND-E4450-00',
            '44650-K2C-V00',
            'NH-0014'
        ]);
    });

    test('says how to save a file that it cannot read', async () => {
        const result = await runCli(server, ['import-catalog', 'dev/art/goods/horn.webp', '--store', store.id]);
        expect(result).toMatchObject({ exitCode: 1, stdout: '', stderr: expect.stringContaining('CSV UTF-8') });
    });
});

describe('the sample price lists', () => {
    test.each(['price-list.csv', 'price-list-as-saved.csv', 'price-list.xlsx'])(
        '%s gives the same five listings',
        async (name) => {
            expect(await importFile(readFixture(name))).toEqual({ ...NO_CHANGES, created: 5 });
            expect(await listStoreListings()).toMatchObject([
                {
                    partNo: '06430-K44-V80',
                    name: 'Bố thắng sau, loại đùm',
                    modelLines: ['Lead', 'Vision'],
                    tierPrices: { C04: 114_000 }
                },
                { partNo: '06455-KVB-T01', name: 'Bộ má phanh trước', unit: 'Bộ', retailPrice: 185_000, onHand: 48 },
                { partNo: '2ND-E4450-00', brand: 'Yamaha', tierPrices: { C04: 90_000, C03: null }, onHand: 0 },
                { partNo: '44650-K2C-V00', name: 'Vành trước 14"', retailPrice: 1_237_000 },
                { partNo: 'NH-0014', brand: 'Zin Oil', onHand: 1200, barcode: '0012345678905' }
            ]);
        }
    );

    test.each(['price-list-as-saved.csv', 'price-list.xlsx'])(
        '%s changes nothing after the clean file',
        async (name) => {
            await importFile(readFixture('price-list.csv'));
            expect(await importFile(readFixture(name))).toEqual({ ...NO_CHANGES, unchanged: 5 });
        }
    );

    test('each faulty row is named by row and column, and the good row is applied', async () => {
        const { created, errors } = await importFile(readFixture('price-list-faults.csv'));
        expect(errors.map(({ row, column }) => [row, column])).toEqual([
            [3, 'Tên hàng'],
            [4, 'Giá lẻ'],
            [5, 'C04'],
            [6, 'Tồn kho'],
            [7, 'Mã hàng']
        ]);
        expect([created, await listStoreListings()]).toMatchObject([1, [{ retailPrice: 130_000, onHand: 9 }]]);
    });

    test('a dry run reports the result and creates nothing', async () => {
        expect(await importFile(readFixture('price-list.csv'), true)).toMatchObject({ created: 5 });
        expect(await listStoreListings()).toEqual([]);
    });
});

describe('updating listings', () => {
    test('absent columns and blank cells keep their values', async () => {
        await createProduct(server, store.id, { partNo: 'KEEP-1', priceC04: 95_000, barcode: '893' });
        await importLines('Mã hàng,Giá lẻ,C04,Tồn kho', 'keep1,110000,,');
        expect(await listStoreListings()).toMatchObject([
            { name: 'Bộ má phanh trước', barcode: '893', retailPrice: 110_000, tierPrices: { C04: 95_000 }, onHand: 10 }
        ]);
    });

    test('the word "xóa" removes a value', async () => {
        await createProduct(server, store.id, { partNo: 'CLEAR-1', priceC04: 95_000, barcode: '893' });
        await importLines('Mã hàng,C04,Mã vạch', 'CLEAR-1,xóa,XOÁ');
        expect(await listStoreListings()).toMatchObject([{ barcode: '', tierPrices: { C04: null } }]);
    });

    test('a similar code never touches another part', async () => {
        await importFile(readFixture('price-list.csv'));
        expect(await importLines('Mã hàng,Tên hàng,Giá lẻ', '06455-KVB-T02,Má phanh,190000')).toEqual({
            ...NO_CHANGES,
            created: 1
        });
    });

    test('a new name is searchable at once', async () => {
        await createProduct(server, store.id, { partNo: 'NAME-1' });
        await importLines('Mã hàng,Tên hàng', 'NAME-1,Dây curoa');
        const { items } = await createGuest(server).call(searchRoutes.searchProducts, {
            query: { q: 'dây curoa', storeId: store.id }
        });
        expect(items).toMatchObject([{ sku: 'NAME-1' }]);
    });

    test('a price cut sends free installation to review', async () => {
        await createProduct(server, store.id, { partNo: 'CUT-1', isRetailServiceable: true });
        await importLines('Mã hàng,Giá lẻ', 'CUT-1,30000');
        expect(await listStoreListings()).toMatchObject([{ isRetailServiceable: false, needsServiceReview: true }]);
    });

    test('stock below what is reserved is a row error', async () => {
        await moveProductStock(server, (await createProduct(server, store.id, { partNo: 'HELD-1' })).id, 'reserve', 4);
        expect((await importLines('Mã hàng,SL', 'HELD-1,3')).errors).toMatchObject([{ row: 2, column: 'SL' }]);
    });

    test('an order placed during the import makes the row fail as a whole', async () => {
        const { id } = await createProduct(server, store.id, { partNo: 'RACE-1' });
        const { pendingReport } = await runInTransaction(server.context, async (context) => {
            await moveProductStock({ ...server, context }, id, 'reserve', 4);
            const pendingReport = importLines('Mã hàng,Giá lẻ,Tồn kho', 'RACE-1,120000,3');
            const blockedQueries = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
            await waitUntil(
                async () => (await blockedQueries.execute(server.context.db)).rows.length > 0,
                'the import to wait for the stock row'
            );
            return { pendingReport };
        });
        expect(await pendingReport).toMatchObject({ updated: 0, errors: [{ row: 2, column: 'Tồn kho' }] });
        expect(await listStoreListings()).toMatchObject([{ retailPrice: 100_000, onHand: 10, reserved: 4 }]);
    });
});

describe('an export', () => {
    test('imports back as unchanged', async () => {
        await importFile(readFixture('price-list.csv'));
        await createProduct(server, store.id, {
            partNo: '0012',
            name: '=SUM(A1)',
            description: 'Dòng 1\nDòng 2',
            retailPrice: 185
        });
        expect(await importFile(await exportPriceList())).toEqual({ ...NO_CHANGES, unchanged: 6 });
    });

    test('does not restore stock that shipped after it was made', async () => {
        const { id } = await createProduct(server, store.id);
        const file = await exportPriceList();
        await moveProductStock(server, id, 'reserve', 2);
        await moveProductStock(server, id, 'ship', 2);
        expect((await importFile(file)).errors).toMatchObject([{ row: 2, column: 'Tồn kho' }]);
        expect(await listStoreListings()).toMatchObject([{ onHand: 8 }]);
    });
});

describe('files as shops write them', () => {
    const HEADER = 'Mã hàng,Tên hàng,Giá lẻ,Tồn kho,Mã vạch';

    test('section titles, repeated headers, totals and signatures are skipped', async () => {
        const report = await importLines(
            HEADER,
            ',PHẦN PHANH,,,',
            'A-1,Còi,85000,1,',
            HEADER,
            'Tổng cộng,,85000,1,',
            'Người lập,,Kế toán,,'
        );
        expect(report).toEqual({ ...NO_CHANGES, created: 1 });
    });

    test.each([
        ['a price in thousands', 'A-2,Còi,185,1,', 'Giá lẻ'],
        ['a fractional quantity', 'A-2,Còi,85000,1.5,', 'Tồn kho'],
        ['a barcode that Excel shortened', 'A-2,Còi,85000,1,8.93E+12', 'Mã vạch'],
        ['two codes in one cell', '"A-2\nA-3",Còi,85000,1,', 'Mã hàng'],
        ['markup around a code', '<b>A-2</b>,Còi,85000,1,', 'Mã hàng'],
        ['a missing code', ',Còi,85000,1,', 'Mã hàng'],
        ['an unquoted comma', 'A-2,Còi,200,000,1,', 'Mã hàng']
    ])('%s is a row error', async (_description, line, column) => {
        expect(await importLines(HEADER, line)).toMatchObject({ created: 0, errors: [{ row: 2, column }] });
    });

    test.each([
        ['no header', ['A-1,Còi,85000'], 'import_header_missing'],
        ['two price columns of one name', ['Mã hàng,Giá,Giá', 'A-1,1000,2000'], 'import_column_repeated'],
        ['prices declared in thousands', ['ĐVT: nghìn đồng', HEADER, 'A-1,Vành,1237,1,'], 'import_prices_in_thousands'],
        ['only a header', [HEADER], 'spreadsheet_empty']
    ])('a file with %s is refused', async (_description, lines, code) => {
        await expect(importLines(...lines)).rejects.toMatchObject({ code });
    });

    test('every sheet with a header is read, and an error names its sheet', async () => {
        const file = await createWorkbookFile((workbook) => {
            workbook.addWorksheet('Bìa').addRow(['Bảng giá 2027']);
            workbook.addWorksheet('Honda').addRows([
                ['Mã hàng', 'Tên hàng', 'Giá lẻ'],
                ['H-1', 'Còi', 85_000]
            ]);
            workbook.addWorksheet('Yamaha').addRows([
                ['Tên', 'Đơn giá', 'Mã'],
                ['Lốp', 300_000.4, 'Y-1'],
                ['Săm', 0, 'Y-2']
            ]);
        });
        expect(await importFile(file)).toMatchObject({
            created: 2,
            errors: [{ sheet: 'Yamaha', row: 3, column: 'Đơn giá' }]
        });
    });
});
