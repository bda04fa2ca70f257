import { catalogRoutes, IMPORT_KINDS, importRoutes, type ImportDetail, type ImportKind } from '@kho-zin/contract';
import { sql } from 'kysely';
import type { UploadedFile } from '../../src/services/files';
import { runImportJob } from '../../src/services/imports';
import { readSpreadsheet } from '../../src/services/spreadsheets';
import { createAdmin, createProduct, createStore, setUpTestServer, type TestStore, type TestUser } from '../support';
import { createCsvFile, readFixture } from '../support/imports';

const server = setUpTestServer();
const NO_ROWS = { created: 0, updated: 0, unchanged: 0, faulty: 0 };
let admin: TestUser;
let store: TestStore;

beforeAll(async () => {
    admin = await createAdmin(server);
});
beforeEach(async () => {
    store = await createStore(server);
});

const uploadFile = (file: UploadedFile, kind: ImportKind = 'listings') =>
    admin.call(importRoutes.uploadImport, { file, body: { kind, storeId: store.id } });
const listListings = async () => (await store.owner.call(catalogRoutes.listListings)).items;

async function finishStep(id: string) {
    await runImportJob(server.context, id);
    return admin.call(importRoutes.getImport, { params: { id } });
}

async function previewImport({ id, layouts }: Pick<ImportDetail, 'id' | 'layouts'>) {
    await admin.call(importRoutes.previewImport, { params: { id }, body: { layouts } });
    return finishStep(id);
}

async function applyImport({ id }: ImportDetail) {
    await admin.call(importRoutes.applyImport, { params: { id } });
    return finishStep(id);
}

const importFile = async (file: UploadedFile, kind?: ImportKind) =>
    applyImport(await previewImport(await uploadFile(file, kind)));

test('an upload detects the header below the titles', async () => {
    const { layouts } = await uploadFile(readFixture('price-list.xlsx'));
    expect(layouts).toMatchObject([{ isIncluded: true, headerRow: 6 }]);
    expect(layouts[0]!.fields.slice(0, 7)).toEqual([
        null,
        'partNo',
        'name',
        'brand',
        'modelLines',
        'unit',
        'retailPrice'
    ]);
});

test('a preview shows each change and writes nothing', async () => {
    await createProduct(server, store.id, { partNo: 'OLD-1' });
    const { id, counts } = await previewImport(
        await uploadFile(createCsvFile('Mã hàng,Tên hàng,Giá lẻ', 'OLD-1,,120000', 'NEW-1,Còi,85000'))
    );
    const { items } = await admin.call(importRoutes.listImportRows, { params: { id }, query: { outcome: 'updated' } });
    expect(counts).toEqual({ ...NO_ROWS, created: 1, updated: 1 });
    expect(items).toMatchObject([
        { row: 2, code: 'OLD-1', changes: [{ column: 'Giá lẻ', from: '100.000', to: '120.000' }] }
    ]);
    expect(await listListings()).toMatchObject([{ retailPrice: 100_000 }]);
});

test('a file without a header imports with columns chosen by hand', async () => {
    const { id } = await uploadFile(createCsvFile('85000,Còi,MANUAL-1'));
    await applyImport(
        await previewImport({
            id,
            layouts: [{ isIncluded: true, headerRow: 0, fields: ['retailPrice', 'name', 'partNo'] }]
        })
    );
    expect(await listListings()).toMatchObject([{ sku: 'MANUAL-1', name: 'Còi', retailPrice: 85_000 }]);
});

test('an import is applied only after a preview, and only once', async () => {
    const upload = await uploadFile(readFixture('price-list.csv'));
    const getApplyError = () => admin.callExpectingError(importRoutes.applyImport, { params: { id: upload.id } });
    expect(await getApplyError()).toMatchObject({ code: 'import_status_conflict' });
    await applyImport(await previewImport(upload));
    expect(await getApplyError()).toMatchObject({ code: 'import_status_conflict' });
    expect(await finishStep(upload.id)).toMatchObject({ status: 'applied', counts: { created: 5 } });
});

test('an import that fails at its last write leaves nothing behind', async () => {
    await createProduct(server, store.id, { partNo: 'LAST-1' });
    const preview = await previewImport(
        await uploadFile(createCsvFile('Mã hàng,Tên hàng,Giá lẻ,Tồn kho', 'LAST-1,,120000,777', 'LAST-2,Còi,85000,1'))
    );
    await sql`alter table stock add constraint simulated_failure check (on_hand <> 777)`.execute(server.context.db);
    await expect(applyImport(preview)).rejects.toThrow('simulated_failure');
    expect((await finishStep(preview.id)).status).toBe('failed');
    expect(await listListings()).toMatchObject([{ sku: 'LAST-1', retailPrice: 100_000, onHand: 10 }]);
});

test('the error list names the row and column of each fault', async () => {
    const { id } = await importFile(readFixture('price-list-faults.csv'));
    const { body } = await admin.send(importRoutes.downloadImportErrors, { params: { id } });
    const [sheet] = await readSpreadsheet(body, { aliases: {} });
    expect(sheet!.rows).toHaveLength(6);
    expect(sheet!.rows[2]!.cells).toEqual([4, '17210-K56-V00', 'Tấm lọc khí', 'Giá lẻ', 'Thiếu giá lẻ']);
});

test.each(IMPORT_KINDS)('every column of the %s template is recognized', async (kind) => {
    const { body } = await admin.send(importRoutes.downloadImportTemplate, { query: { kind } });
    const { layouts } = await uploadFile({ name: 'mẫu.xlsx', bytes: body }, kind);
    expect(layouts).toMatchObject([{ headerRow: 1, fields: expect.not.arrayContaining([null]) }]);
});

describe.each([
    ['substitutes', ['Mã cũ;Mã mới', 'a-1;a-2', 'A-1;A-3', 'A-4;a4']],
    [
        'model_codes',
        [
            'Mã xe,Dòng xe,Tên xe,Từ năm,Đến năm',
            'k44,Honda Vision,Vision 110,2014,2020',
            'K2C,Vision,Vision 110,2021,',
            'K12,Lead,Lead 125,2020,2013'
        ]
    ],
    ['prefixes', ['Đầu mã,Hãng,Ý nghĩa', '06455,Honda,Má phanh trước', 'e4450,Yamaha,Lọc gió', '17210,Honda,']]
] as const)('a table of %s', (kind, lines) => {
    test('imports its good rows, and its export imports back as unchanged', async () => {
        expect((await importFile(createCsvFile(...lines), kind)).counts).toEqual({ ...NO_ROWS, created: 2, faulty: 1 });
        const { body } = await admin.send(importRoutes.exportCatalog, { query: { kind } });
        expect((await importFile({ name: 'export.xlsx', bytes: body }, kind)).counts).toEqual({
            ...NO_ROWS,
            unchanged: 2
        });
    });
});
