import { readFile } from 'node:fs/promises';
import { OVERDUE_ORDER_HOURS } from '@kho-zin/contract';
import { subHours } from 'date-fns/subHours';
import { createPdfFile } from '../../server/test/support';
import {
    createBatch,
    createOrderFixture,
    deliverOrder,
    fetchOrder,
    payOrder,
    placeOrder,
    uploadProof
} from '../../server/test/support/orders';
import { readSheetRecords } from '../../server/test/support/workbooks';
import { expect, getField, test } from '../support';
import { getButton, submitDialog } from '../support/controls';

test('approving a proof from the queue confirms its order', async ({ server, openPanel }) => {
    const { buyer, order } = await createOrderFixture(server, { payMethod: 'vietqr' });
    await uploadProof(buyer, order);
    const page = await openPanel({ path: `/payments?q=${order.code}` });
    await getButton(page, 'Xem và duyệt').click();
    await expect(page.getByRole('img', { name: 'Ảnh chuyển khoản' })).toBeVisible();
    await submitDialog(page, 'Duyệt');
    await expect(page.getByRole('row', { name: order.code })).toHaveCount(0);
    expect(await fetchOrder(buyer, order)).toMatchObject({ status: 'confirmed', due: 0 });
});

test('a short amount is booked only after it is confirmed', async ({ server, openPanel }) => {
    const { buyer, order } = await createOrderFixture(server, { payMethod: 'vietqr' });
    await uploadProof(buyer, order);
    const page = await openPanel({ path: `/orders/${order.id}` });
    await getButton(page, 'Xem và duyệt').click();
    await getField(page, 'Số tiền thực nhận').fill('200000');
    await getButton(page, 'Duyệt').click();
    await expect(page.getByText('Hãy xác nhận số tiền trước')).toBeVisible();
    await page.getByRole('checkbox').check();
    await submitDialog(page, 'Duyệt');
    expect(await fetchOrder(buyer, order)).toMatchObject({ status: 'pending_payment', due: 30_000 });
});

test('a proof is rejected with a reason', async ({ server, openPanel }) => {
    const { buyer, order } = await createOrderFixture(server, { payMethod: 'vietqr' });
    await uploadProof(buyer, order);
    const page = await openPanel({ path: `/payments?q=${order.code}` });
    await getButton(page, 'Xem và duyệt').click();
    await getButton(page, 'Từ chối ảnh này').click();
    await getField(page, 'Lý do').fill('Ảnh mờ');
    await submitDialog(page, 'Từ chối ảnh');
    expect((await fetchOrder(buyer, order)).proofs).toMatchObject([{ status: 'rejected', rejectionReason: 'Ảnh mờ' }]);
});

test('deleting the points payment raises the total', async ({ server, openPanel }) => {
    const { buyer, order } = await createOrderFixture(server, { pointsUsed: 30_000 });
    const page = await openPanel({ path: `/orders/${order.id}` });
    await getButton(page, 'Xóa thanh toán bằng điểm').click();
    await submitDialog(page, 'Xóa và hoàn điểm');
    expect(await fetchOrder(buyer, order)).toMatchObject({ pointsUsed: 0, total: 230_000 });
});

test('the overdue filter is kept in the URL beside the store filter', async ({ server, openPanel }) => {
    server.clock.set(subHours(server.clock.now(), OVERDUE_ORDER_HOURS + 1));
    const { store, buyer, product, order: overdueOrder } = await createOrderFixture(server);
    server.clock.reset();
    const recentOrder = await placeOrder(buyer, [product]);
    const page = await openPanel({ path: `/orders?storeId=${store.id}` });
    const rows = page.getByRole('row', { name: store.name });
    await expect(rows).toContainText([recentOrder.code, overdueOrder.code]);
    await page.getByText('Chờ quá 48 giờ').click();
    await expect(page).toHaveURL(/queue=overdue/);
    await expect(rows).toHaveText([new RegExp(overdueOrder.code)]);
});

test('an admin fulfils part of an order for its store', async ({ server, openPanel }) => {
    const { buyer, order } = await createOrderFixture(server, { qty: 3 });
    const page = await openPanel({ path: `/orders/${order.id}` });
    await getButton(page, 'Bớt hàng').click();
    await page.getByRole('combobox', { name: 'Lý do' }).fill('Kho thiếu');
    await page.getByRole('textbox', { name: /^Số lượng/ }).fill('1');
    await submitDialog(page, 'Bớt khỏi đơn');
    await getButton(page, 'Xác nhận đơn').click();
    await submitDialog(page, 'Xác nhận đơn');
    await getButton(page, 'Tạo đợt giao').click();
    await page.getByRole('combobox', { name: 'Đơn vị vận chuyển' }).fill('Nhà xe Mẫu');
    await getField(page, 'Mã vận đơn').fill('VD0000000003');
    await submitDialog(page, 'Lưu');
    for (const [menuItem, buttonName] of [
        ['Gửi hàng', 'Xác nhận gửi hàng'],
        ['Xác nhận đã giao', 'Đã giao']
    ] as const) {
        await getButton(page, 'Thao tác: đợt 1').click();
        await page.getByRole('menuitem', { name: menuItem }).click();
        await submitDialog(page, buttonName);
    }
    expect(await fetchOrder(buyer, order)).toMatchObject({
        status: 'delivered',
        items: [{ deliveredQty: 2, closedQty: 1 }]
    });
});

test('an uploaded handover record shows its pages', async ({ server, openPanel }) => {
    const { staff, order } = await createOrderFixture(server);
    await createBatch(staff, order);
    const page = await openPanel({ path: `/orders/${order.id}` });
    await getButton(page, 'Thêm biên bản').click();
    const { name, bytes } = await createPdfFile(2);
    await page.locator('input[type=file]').setInputFiles({ name, mimeType: 'application/pdf', buffer: bytes });
    await expect(page.getByRole('img', { name: /^Trang \d/ })).toHaveCount(2);
});

test('a returned order is in the refund queue until its refund is recorded', async ({ server, openPanel }) => {
    const { staff, buyer, order } = await createOrderFixture(server, { payMethod: 'vietqr' });
    await payOrder(staff, order);
    await deliverOrder(staff, order);
    const page = await openPanel({ path: `/orders/${order.id}` });
    await getButton(page, 'Nhận trả hàng').click();
    await getField(page, 'Lý do').fill('Giao sai hàng');
    await submitDialog(page, 'Nhận trả hàng');
    await page.getByRole('link', { name: 'Hoàn tiền và đối soát' }).click();
    await page.getByRole('row', { name: order.code }).getByRole('button', { name: 'Ghi nhận đã hoàn' }).click();
    await submitDialog(page, 'Ghi nhận');
    await expect(page.getByRole('row', { name: order.code })).toHaveCount(0);
    expect(await fetchOrder(buyer, order)).toMatchObject({ status: 'cancelled', cashRefunded: 230_000 });
});

test("the monthly statement has the points on a store's delivered orders", async ({ server, openPanel }) => {
    const { store, staff, order } = await createOrderFixture(server, { pointsUsed: 98_765 });
    await deliverOrder(staff, order);
    const page = await openPanel({ path: '/finance/statements' });
    await expect(page.getByRole('row', { name: '98.765' })).toContainText(store.name);
});

test("the accountant's export has this month's orders", async ({ server, openPanel }) => {
    const { order } = await createOrderFixture(server);
    const page = await openPanel({ path: '/finance' });
    await getButton(page, 'Xuất cho kế toán').click();
    const [download] = await Promise.all([page.waitForEvent('download'), getButton(page, 'Tải tệp Excel').click()]);
    expect(await readSheetRecords(await readFile(await download.path()), 'Đơn hàng')).toContainEqual(
        expect.objectContaining({ 'Mã đơn': order.code, 'Tổng cộng': 230_000 })
    );
});
