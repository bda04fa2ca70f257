import { getVietnamDate, orderRoutes } from '@kho-zin/contract';
import { addDays } from 'date-fns/addDays';
import { exceedsRowLimit } from '../../src/services/accounting/accounting.repository';
import { createAdmin, setUpTestServer } from '../support';
import { createOrderFixture, deliverOrder, payOrder } from '../support/orders';
import { readSheetRecords } from '../support/workbooks';

const server = setUpTestServer();

function buildTodayScope(storeId: string) {
    const today = getVietnamDate(server.clock.now());
    return { from: today, to: today, storeId };
}

async function exportTodaySheet(storeId: string, sheetName: string) {
    const admin = await createAdmin(server);
    const bytes = await admin.call(orderRoutes.exportAccounting, { query: buildTodayScope(storeId) });
    return readSheetRecords(bytes, sheetName);
}

test("the orders sheet has the amounts of the chosen store's orders", async () => {
    const [{ store, order }] = await Promise.all([
        createOrderFixture(server, { pointsUsed: 30_000 }),
        createOrderFixture(server)
    ]);
    expect(await exportTodaySheet(store.id, 'Đơn hàng')).toMatchObject([
        {
            'Mã đơn': order.code,
            'Tiền hàng': 200_000,
            'Phí giao': 30_000,
            'Điểm đã dùng': 30_000,
            'Còn phải thu': 200_000
        }
    ]);
});

test('goods are listed on the day of delivery, not of placement', async () => {
    const { store, staff, order } = await createOrderFixture(server);
    server.clock.set(addDays(server.clock.now(), 1));
    await deliverOrder(staff, order);
    expect(await exportTodaySheet(store.id, 'Đơn hàng')).toEqual([]);
    expect(await exportTodaySheet(store.id, 'Hàng đã giao')).toMatchObject([{ 'Số lượng': 2, 'Thành tiền': 200_000 }]);
});

test('closed units are not delivered goods', async () => {
    const { store, staff, order, product, params } = await createOrderFixture(server, { qty: 5 });
    await staff.call(orderRoutes.closeUnits, {
        params,
        body: { items: [{ sku: product.sku, qty: 2 }], reason: 'Hết hàng' }
    });
    await deliverOrder(staff, order);
    expect(await exportTodaySheet(store.id, 'Hàng đã giao')).toMatchObject([{ 'Số lượng': 3, 'Thành tiền': 300_000 }]);
});

test('receipts and refunds have separate columns', async () => {
    const { store, staff, order, params } = await createOrderFixture(server, { payMethod: 'vietqr' });
    await payOrder(staff, order, 250_000);
    await staff.call(orderRoutes.recordRefund, { params, body: { amount: 20_000 } });
    expect(await exportTodaySheet(store.id, 'Thu và hoàn tiền')).toMatchObject([
        { Loại: 'Chuyển khoản', Thu: 250_000, Hoàn: undefined },
        { Loại: 'Hoàn tiền', Thu: undefined, Hoàn: 20_000 }
    ]);
});

test('a note that starts with "=" stays text', async () => {
    const { store, staff, params } = await createOrderFixture(server);
    await staff.call(orderRoutes.recordTransfer, { params, body: { amount: 1000, note: '=1+1' } });
    expect(await exportTodaySheet(store.id, 'Thu và hoàn tiền')).toMatchObject([{ 'Ghi chú': '=1+1' }]);
});

test('the row limit is inclusive', async () => {
    const scope = buildTodayScope((await createOrderFixture(server)).store.id);
    expect(await exceedsRowLimit(server.context.db, scope, 1)).toBe(false);
    expect(await exceedsRowLimit(server.context.db, scope, 0)).toBe(true);
});

test('a period that ends before it starts is refused', async () => {
    const admin = await createAdmin(server);
    const query = { from: '2027-01-02', to: '2027-01-01' };
    expect(await admin.callExpectingError(orderRoutes.exportAccounting, { query })).toMatchObject({
        code: 'validation_failed'
    });
});
