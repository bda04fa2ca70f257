import {
    businessRoutes,
    getVietnamDate,
    orderRoutes,
    resolveOrderListLine,
    type OrderListChoice,
    type OrderListLine
} from '@kho-zin/contract';
import excel from 'exceljs';
import { importPriceList } from '../../src/services/imports';
import { createProduct, createStore, createUser, setUpTestServer, type TestStore, type TestUser } from '../support';
import { linkSubstitute } from '../support/business';
import { readFixture } from '../support/imports';
import { createOrderFixture, placeOrder } from '../support/orders';

const server = setUpTestServer();
let store: TestStore;
let otherStore: TestStore;
let buyer: TestUser;

beforeAll(async () => {
    [store, otherStore, buyer] = await Promise.all([createStore(server), createStore(server), createUser(server)]);
});

const previewText = (text: string, user = buyer) => user.call(businessRoutes.previewOrderList, { body: { text } });

function summarizeLine(line: OrderListLine | undefined, choice?: OrderListChoice) {
    const { status, listing, qty } = resolveOrderListLine(line!, choice);
    return [status, listing?.sku, qty];
}

describe('order lists', () => {
    test('the sample list is matched against the sample price list', async () => {
        await importPriceList(server.context, readFixture('price-list.csv'), { storeId: store.id });
        const file = readFixture('order-list.txt');
        const { lines, problems } = await buyer.call(businessRoutes.previewOrderListFile, { file });

        expect(lines.map((line) => [line.qty, ...summarizeLine(line)])).toEqual([
            [12, 'found', '06455-KVB-T01', 12],
            [5, 'found', '06430-K44-V80', 5],
            [1000, 'found', 'NH-0014', 1000],
            [4, 'out_of_stock', undefined, 0],
            [8, 'reduced', '44650-K2C-V00', 3]
        ]);
        expect(problems).toEqual([{ row: 9, column: 'code', reason: 'unknown_code', text: '99999-ZZZ-000 1' }]);
    });

    test('80 rows give 74 lines with repeats summed, and 4 problems that name row and column', async () => {
        const codes = Array.from({ length: 74 }, (_, index) => `${10000 + index}-K80-V00`);
        await Promise.all(codes.map((partNo) => createProduct(server, store.id, { partNo })));
        const rows = [
            ...[...codes, '10000k80v00', '10001 K80 V00'].map((code) => `${code}\t2`),
            ...['10000-K80-V01', '10000-K80', '1000O-K80-V00'].map((code) => `${code}\t1`),
            '10002-K80-V00\t'
        ];
        const { lines, problems } = await previewText(rows.join('\n'));

        expect(lines.map(({ qty }) => qty)).toEqual([4, 4, ...Array(72).fill(2)]);
        expect(problems.map(({ row, column }) => [row, column])).toEqual([
            [77, 'code'],
            [78, 'code'],
            [79, 'code'],
            [80, 'qty']
        ]);
    });

    test('a substitute is offered through its chain and applied only when chosen', async () => {
        await createProduct(server, store.id, { partNo: 'NEW-003' });
        await linkSubstitute(server, 'OLD-001', 'OLD-002');
        await linkSubstitute(server, 'OLD-002', 'NEW-003');
        const [line] = (await previewText('OLD-001 2')).lines;

        expect(summarizeLine(line)).toEqual(['superseded', undefined, 0]);
        expect(summarizeLine(line, { sku: 'NEW-003' })).toEqual(['substituted', 'NEW-003', 2]);
    });
});

describe('a part that two stores sell', () => {
    beforeAll(async () => {
        await createProduct(server, store.id, { partNo: 'TWO-001', retailPrice: 90_000, onHand: 5 });
        await createProduct(server, otherStore.id, { partNo: 'TWO-001', sku: 'TWO-001-SH', onHand: 20 });
    });

    test.each([
        ['the cheapest store', 'TWO-001 5', ['several_sellers', 'TWO-001', 5]],
        ['the store that has the whole quantity', 'TWO-001 6', ['several_sellers', 'TWO-001-SH', 6]],
        ['the store with the most stock when neither has enough', 'TWO-001 30', ['reduced', 'TWO-001-SH', 20]],
        ['the store whose own SKU is given', 'two-001-sh 1', ['found', 'TWO-001-SH', 1]]
    ])('defaults to %s', async (_description, text, expected) => {
        expect(summarizeLine((await previewText(text)).lines[0])).toEqual(expected);
    });

    test('comes from the preferred store', async () => {
        const [line] = (await previewText('TWO-001 1')).lines;
        expect(summarizeLine(line, { storeId: otherStore.id })).toEqual(['several_sellers', 'TWO-001-SH', 1]);
    });

    test('is not offered to staff from their own store', async () => {
        const [line] = (await previewText('TWO-001 1', store.owner)).lines;
        expect(line?.listings.map(({ sku }) => sku)).toEqual(['TWO-001-SH']);
    });
});

describe('buying again', () => {
    test("keeps the store and the quantity, at today's price", async () => {
        const { buyer, product, params } = await createOrderFixture(server, { qty: 3 });
        await createProduct(server, store.id, { partNo: product.partNo, sku: 'CHEAPER-001', retailPrice: 1000 });
        await server.context.db
            .updateTable('products')
            .set({ retailPrice: 120_000 })
            .where('id', '=', product.id)
            .execute();
        const [line] = (await buyer.call(businessRoutes.previewReorder, { params })).lines;
        expect(resolveOrderListLine(line!)).toMatchObject({ qty: 3, listing: { sku: product.sku, price: 120_000 } });
    });

    test("is refused for another buyer's order", async () => {
        const { params } = await createOrderFixture(server);
        expect((await buyer.callExpectingError(businessRoutes.previewReorder, { params })).code).toBe('forbidden');
    });

    test('most-bought parts are ranked by their orders, without cancelled ones', async () => {
        const user = await createUser(server);
        const [often, once, cancelled] = await Promise.all([
            createProduct(server, store.id),
            createProduct(server, store.id),
            createProduct(server, store.id)
        ]);
        await placeOrder(user, [{ ...once, qty: 9 }, often]);
        await placeOrder(user, [{ ...often, qty: 2 }]);
        await user.call(orderRoutes.cancelOrder, { params: await placeOrder(user, [cancelled]), body: {} });

        expect((await user.call(businessRoutes.listFrequentParts)).items).toMatchObject([
            { sku: often.sku, orderCount: 2, lastQty: 2 },
            { sku: once.sku, orderCount: 1, lastQty: 9 }
        ]);
    });
});

describe('exports', () => {
    const FORMULA_TEXT = '=SUM(A1:A2)';

    /** Returns each sheet's rows, keyed by header. A formula cell would be an object. */
    async function readSheets({ body }: { body: excel.Buffer }) {
        const { worksheets } = await new excel.Workbook().xlsx.load(body);
        return worksheets.map((worksheet) => {
            const [headers, ...rows] = worksheet.getSheetValues().slice(1) as unknown[][];
            return rows.map((row) => Object.fromEntries(headers!.flatMap((header, index) => [[header, row[index]]])));
        });
    }

    test("the price list has the buyer's price and retail, and no other tier's", async () => {
        const [{ id: storeId }, dealer] = await Promise.all([createStore(server), createUser(server, { tier: 'C03' })]);
        await createProduct(server, storeId, {
            partNo: '0012',
            name: FORMULA_TEXT,
            priceC04: 95_000,
            priceC01: 80_000
        });
        await createProduct(server, storeId, { onHand: 0 });
        await createProduct(server, storeId, { archivedAt: new Date() });
        const query = { storeId, isInStock: true };

        const [rows] = await readSheets(await dealer.send(businessRoutes.exportPriceList, { query }));
        expect(rows).toEqual([
            {
                'Mã hàng': '0012',
                'Mã phụ tùng': '0012',
                'Tên hàng': FORMULA_TEXT,
                Hãng: 'Honda',
                'Cửa hàng': 'Cửa hàng thử',
                ĐVT: 'Cái',
                'Giá lẻ': 100_000,
                'Giá hạng C03': 95_000,
                'Đã gồm VAT (%)': 10,
                'Tồn kho': 10
            }
        ]);
    });

    test("the order export has the buyer's own orders of the chosen Vietnam days, with their lines", async () => {
        const [user, product] = await Promise.all([createUser(server), createProduct(server, store.id)]);
        const date = getVietnamDate(server.clock.now());
        server.clock.set(new Date(`${date}T23:59:00+07:00`));
        const order = await placeOrder(user, [{ ...product, qty: 2 }], { note: FORMULA_TEXT });
        await placeOrder(buyer, [product]);
        server.clock.advance({ minutes: 1 });
        await placeOrder(user, [product]);

        const query = { from: date, to: date };
        expect(await readSheets(await user.send(businessRoutes.exportOrders, { query }))).toMatchObject([
            [{ 'Mã đơn': order.code, 'Tổng cộng': 230_000, 'Ghi chú': FORMULA_TEXT }],
            [{ 'Mã đơn': order.code, 'Mã phụ tùng': product.partNo, 'Số lượng đặt': 2, 'Thành tiền': 200_000 }]
        ]);
    });

    test.each([
        ['2026-02-01', '2026-01-31'],
        ['2025-01-01', '2026-01-02']
    ])('the order export refuses the range %s to %s', async (from, to) => {
        const error = await buyer.callExpectingError(businessRoutes.exportOrders, { query: { from, to } });
        expect(error.code).toBe('validation_failed');
    });
});
