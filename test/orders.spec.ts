import { orderRoutes } from '@kho-zin/contract';
import { readFile } from 'node:fs/promises';
import { createPhotoFile, createProduct, runJob } from '../server/test/support';
import {
    createOrderFixture,
    deliverOrder,
    fetchOrder,
    placeOrder,
    shipOrder,
    TEST_TRACKING,
    uploadProof
} from '../server/test/support/orders';
import { expect, getField, test } from './support';
import { getButton, getVisibleByTestId } from './support/controls';
import { blockSocket, decodeTransfer, listOrders, openCart, scanTransfer } from './support/orders';

test('the shared QR image holds the same transfer as the screen', async ({ server, openApp }) => {
    const { buyer, order } = await createOrderFixture(server, { payMethod: 'vietqr' });
    const page = await openApp({ account: buyer, path: `/payment/${order.id}` });

    const [download] = await Promise.all([page.waitForEvent('download'), getButton(page, 'Lưu mã QR').click()]);
    expect(await decodeTransfer(await readFile(await download.path()))).toMatchObject({
        amount: 230_000,
        reference: order.code
    });
});

test('the amount is copied as plain digits', async ({ server, openApp }) => {
    const { buyer, order } = await createOrderFixture(server, { payMethod: 'vietqr' });
    const page = await openApp({ account: buyer, path: `/payment/${order.id}` });

    await getButton(page, 'Sao chép số tiền').click();
    await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('230000');
});

test('a short payment reopens with a QR for the rest', async ({ server, openApp }) => {
    const { buyer, staff, order } = await createOrderFixture(server, { payMethod: 'vietqr' });
    await staff.call(orderRoutes.approveProof, { params: await uploadProof(buyer, order), body: { amount: 200_000 } });
    const page = await openApp({ account: buyer, path: '/orders' });

    await getButton(page, 'Thanh toán ngay').click();
    expect(await scanTransfer(page)).toMatchObject({ amount: 30_000 });
});

test('Payment shows no QR past the deadline, before and after the expiry job runs', async ({ server, openApp }) => {
    server.clock.advance({ hours: -25 });
    const { buyer, order } = await createOrderFixture(server, { payMethod: 'vietqr' });
    server.clock.reset();
    const page = await openApp({ account: buyer, path: `/payment/${order.id}` });
    await expect(page.getByRole('heading', { name: 'Đã hết hạn thanh toán' })).toBeVisible();
    await expect(page.getByRole('img', { name: 'Mã VietQR' })).toBeHidden();

    await runJob(server, 'expire-orders');
    await expect(page.getByRole('heading', { name: 'Đã hủy' })).toBeVisible();
});

test('deleting an unreviewed photo returns the order to awaiting payment', async ({ server, openApp }) => {
    const { buyer, order } = await createOrderFixture(server, { payMethod: 'vietqr' });
    await uploadProof(buyer, order);
    const page = await openApp({ account: buyer, path: `/orders/${order.id}` });

    await getButton(page, 'Xóa ảnh').click();
    await page.getByRole('alertdialog').getByRole('button', { name: 'Xóa ảnh' }).click();
    await expect(getVisibleByTestId(page, 'order-hero')).toContainText('Chờ thanh toán');
});

test('confirming receipt of the last batch delivers the order and shows its voucher', async ({ server, openApp }) => {
    const { buyer, staff, order } = await createOrderFixture(server);
    await shipOrder(staff, order);
    const page = await openApp({ account: buyer, path: `/orders/${order.id}` });
    await expect(getVisibleByTestId(page, 'batch-card')).toContainText(TEST_TRACKING.trackingNo);
    await expect(getVisibleByTestId(page, 'batch-card')).toContainText('Tiền thu hộ (COD)230.000 ₫');

    await getButton(page, 'Đã nhận đợt 1').click();
    await getButton(page, 'Đã nhận đủ').click();
    await expect(page.getByRole('heading', { name: 'Đã giao', exact: true })).toBeVisible();
    await expect(page.getByText(/SV-\d{6} · Chưa dùng/)).toBeVisible();
});

test('a handover record opens in the viewer and can be shared', async ({ server, openApp }) => {
    const { buyer, staff, order } = await createOrderFixture(server);
    const batch = await shipOrder(staff, order);
    await staff.call(orderRoutes.attachHandover, { params: { id: batch.id }, file: await createPhotoFile() });
    const page = await openApp({ account: buyer, path: `/orders/${order.id}` });

    await getButton(page, 'Biên bản bàn giao đợt 1').click();
    await expect(page.frameLocator('iframe').getByRole('img', { name: 'Trang 1' })).toHaveJSProperty(
        'naturalWidth',
        64
    );
    const [download] = await Promise.all([page.waitForEvent('download'), getButton(page, 'Chia sẻ tệp').click()]);
    expect(download.suggestedFilename()).toContain(order.code);
});

test('a delivered order can be rated', async ({ server, openApp }) => {
    const { buyer, staff, order } = await createOrderFixture(server);
    await deliverOrder(staff, order);
    const page = await openApp({ account: buyer, path: `/orders/${order.id}` });

    await page.getByRole('radio', { name: '4 sao' }).click();
    await getField(page, 'Nhận xét (không bắt buộc)').fill('Đúng mã, giao nhanh');
    await getButton(page, 'Gửi đánh giá').click();
    await expect(page.getByRole('heading', { name: 'Đánh giá của bạn' })).toBeVisible();
    expect((await fetchOrder(buyer, order)).review).toMatchObject({ rating: 4, comment: 'Đúng mã, giao nhanh' });
});

test("a link opens an order that is older than the list's first page", async ({ server, openApp }) => {
    const { buyer, store, order } = await createOrderFixture(server);
    const product = await createProduct(server, store.id, { onHand: 200 });
    while ((await listOrders(buyer)).some(({ id }) => id === order.id)) await placeOrder(buyer, [product]);

    const page = await openApp({ account: buyer, path: `/orders/${order.id}` });
    await expect(getVisibleByTestId(page, 'order-hero')).toContainText(order.code);
});

test('the cart and orders open offline after a restart, with ordering disabled', async ({ server, openApp }) => {
    const { buyer, product, order } = await createOrderFixture(server);
    const page = await openApp({ account: buyer, path: '/orders' });
    await getVisibleByTestId(page, 'order-card').click();
    await expect(getVisibleByTestId(page, 'order-hero')).toContainText(order.code);

    await blockSocket(page);
    await page.route(/\/(api\/|health$)/, (route) => route.abort('connectionrefused'));
    await page.goto('/orders');
    await getVisibleByTestId(page, 'order-card').click();
    await expect(getVisibleByTestId(page, 'order-hero')).toContainText(order.code);
    await openCart(page, buyer, [product]);
    await expect(getVisibleByTestId(page, 'cart-line')).toContainText(product.name);
    await expect(page.getByText('Đang ngoại tuyến')).toBeVisible();
    await expect(getButton(page, 'Mua hàng')).toBeDisabled();

    await page.unrouteAll();
    await expect(getButton(page, 'Mua hàng')).toBeEnabled();
});
