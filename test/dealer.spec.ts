import { readFile } from 'node:fs/promises';
import { MAX_ORDER_LINES, orderRoutes } from '@kho-zin/contract';
import { createPdfFile, createProduct, createStore, createUser } from '../server/test/support';
import {
    confirmOrder,
    createBatch,
    createOrderFixture,
    deliverOrder,
    fetchOrder,
    payOrder,
    placeOrder,
    shipOrder,
    uploadProof
} from '../server/test/support/orders';
import { expect, getField, test } from './support';
import { getButton, getVisibleByTestId } from './support/controls';
import { getBatchCard, pickHandoverPdf } from './support/dealer';
import { blockSocket } from './support/orders';

test.describe('queues', () => {
    test('a new order appears in the open queue with its count', async ({ server, openApp }) => {
        const { staff, buyer, product } = await createOrderFixture(server);
        const page = await openApp({ account: staff, path: '/dealer/orders' });
        await expect(page.getByRole('tab', { name: 'Cần xử lý · 1' })).toBeVisible();
        await placeOrder(buyer, [product]);
        await expect(page.getByRole('tab', { name: 'Cần xử lý · 2' })).toBeVisible();
        await expect(getVisibleByTestId(page, 'dealer-order-card')).toHaveCount(2);
    });

    test('a search by amount finds an order outside the selected queue', async ({ server, openApp }) => {
        const { staff, buyer, product } = await createOrderFixture(server);
        const unpaidOrder = await placeOrder(buyer, [product], { payMethod: 'vietqr' });
        const page = await openApp({ account: staff, path: '/dealer/orders' });
        await page.getByRole('searchbox').fill('130.000');
        await expect(getVisibleByTestId(page, 'dealer-order-card')).toHaveText([new RegExp(unpaidOrder.code)]);
    });
});

test.describe('payments', () => {
    test('a short proof asks first, and the proof for the rest confirms the order', async ({ server, openApp }) => {
        const { staff, buyer, order } = await createOrderFixture(server, { payMethod: 'vietqr' });
        await uploadProof(buyer, order);
        const page = await openApp({ account: staff, path: '/dealer/payments' });
        await getButton(page, 'Duyệt thanh toán').click();
        await getField(page, 'Số tiền thực nhận').fill('200000');
        await getButton(page, 'Duyệt').click();
        await expect(page.getByRole('alertdialog')).toContainText('Còn thiếu 30.000 ₫');
        expect(await fetchOrder(staff, order)).toMatchObject({ cashAccepted: 0 });
        await getButton(page, 'Vẫn ghi nhận').click();
        await expect(getVisibleByTestId(page, 'order-hero')).toContainText('Chờ thanh toán');

        await uploadProof(buyer, order, 30_000);
        await getButton(page, 'Duyệt').click();
        await expect(getVisibleByTestId(page, 'order-hero')).toContainText('Đã xác nhận');
        expect(await fetchOrder(staff, order)).toMatchObject({ cashAccepted: 230_000, due: 0 });
    });

    test('a rejected proof gives the buyer its reason', async ({ server, openApp }) => {
        const { staff, buyer, order } = await createOrderFixture(server, { payMethod: 'vietqr' });
        await uploadProof(buyer, order);
        const page = await openApp({ account: staff, path: `/dealer/orders/${order.id}` });
        await getButton(page, 'Từ chối').click();
        await page.getByRole('radio', { name: 'Chưa thấy tiền về tài khoản' }).click();
        await getButton(page, 'Từ chối ảnh').click();
        await expect(getVisibleByTestId(page, 'order-hero')).toContainText('Chờ thanh toán');
        expect((await fetchOrder(buyer, order)).proofs).toMatchObject([
            { rejectionReason: 'Chưa thấy tiền về tài khoản' }
        ]);
    });

    test('COD cash is recorded from its queue', async ({ server, openApp }) => {
        const { staff, order } = await createOrderFixture(server);
        await deliverOrder(staff, order);
        const page = await openApp({ account: staff, path: '/dealer/payments' });
        await page.getByRole('tab', { name: 'Cần thu COD · 1' }).click();
        await getButton(page, 'Ghi nhận tiền thu hộ').click();
        await getButton(page, 'Đã nhận tiền').click();
        await expect(page.getByText('Đã thu hết tiền COD')).toBeVisible();
        expect(await fetchOrder(staff, order)).toMatchObject({ due: 0 });
    });

    test('a declined paid order owes a refund until staff record it', async ({ server, openApp }) => {
        const { staff, order } = await createOrderFixture(server, { payMethod: 'vietqr' });
        await payOrder(staff, order);
        const page = await openApp({ account: staff, path: `/dealer/orders/${order.id}` });
        await getButton(page, /Từ chối đơn/).click();
        await getField(page, 'Lý do').fill('Hết hàng');
        await getButton(page, 'Từ chối và hủy đơn').click();
        await getButton(page, 'Ghi nhận hoàn tiền').click();
        await getButton(page, 'Đã hoàn tiền').click();
        await expect(getVisibleByTestId(page, 'order-hero')).toContainText('Đã hoàn 230.000 ₫');
    });

    test('a transfer that a colleague has just recorded is not booked twice', async ({ server, openApp }) => {
        const { staff, order } = await createOrderFixture(server, { payMethod: 'vietqr' });
        const page = await openApp({ account: staff, path: `/dealer/orders/${order.id}` });
        await getButton(page, 'Ghi nhận chuyển khoản').click();
        await getField(page, 'Số tiền thực nhận').fill('100000');
        await payOrder(staff, order, 100_000);
        await getButton(page, 'Đã nhận tiền').click();
        await getButton(page, 'Vẫn ghi nhận').click();
        await expect(page.getByRole('alert')).toContainText('Đơn hàng đã thay đổi');
        await expect(page.getByRole('dialog')).toBeHidden();
        await expect(getVisibleByTestId(page, 'order-hero')).toContainText('Cần chuyển 130.000 ₫');
    });
});

test.describe('an order', () => {
    test('a confirmation that loses to a cancellation shows the cancelled order', async ({ server, openApp }) => {
        const { staff, buyer, order, params } = await createOrderFixture(server);
        const page = await openApp({ account: staff, path: `/dealer/orders/${order.id}` });
        await blockSocket(page);
        await page.reload({ waitUntil: 'networkidle' });
        await expect(getButton(page, 'Xác nhận đơn')).toBeVisible();
        await buyer.call(orderRoutes.cancelOrder, { params });
        await getButton(page, 'Xác nhận đơn').click();
        await expect(page.getByRole('alert')).toContainText('Đơn hàng đã thay đổi');
        await expect(getVisibleByTestId(page, 'order-hero')).toContainText('Đã hủy');
    });

    test('closing units lowers the total', async ({ server, openApp }) => {
        const { staff, order } = await createOrderFixture(server, { qty: 5 });
        const page = await openApp({ account: staff, path: `/dealer/orders/${order.id}` });
        await getButton(page, /Bớt hàng thiếu/).click();
        await page.getByRole('radio', { name: 'Hết hàng' }).click();
        await getButton(page, /^Tăng số lượng/).click();
        await getButton(page, 'Bớt khỏi đơn').click();
        await getButton(page, 'Bớt hàng').click();
        await expect(getVisibleByTestId(page, 'order-hero')).toContainText('COD 430.000 ₫');
    });

    test('staff start a chat with the buyer, with the order attached', async ({ server, openApp }) => {
        const { staff, order } = await createOrderFixture(server);
        const page = await openApp({ account: staff, path: `/dealer/orders/${order.id}` });
        await getButton(page, 'Nhắn cho khách').click();
        await expect(getButton(page, 'Gửi')).toBeEnabled();
        await expect(page.getByText(order.code).filter({ visible: true })).toBeVisible();
    });
});

test.describe('batches', () => {
    test('one line of the largest order is found and batched with its handover record', async ({ server, openApp }) => {
        const store = await createStore(server);
        const partNumbers = Array.from({ length: MAX_ORDER_LINES }, (_, index) => `LARGE-${1000 + index}`);
        const products = await Promise.all(partNumbers.map((partNo) => createProduct(server, store.id, { partNo })));
        const order = await placeOrder(await createUser(server), products);
        await confirmOrder(store.owner, order);
        const page = await openApp({ account: store.owner, path: '/dealer/orders' });
        await getButton(page, 'Tạo đợt giao').click();
        await expect(page.getByText('Đã chọn 500/500 mã hàng')).toBeVisible();
        await pickHandoverPdf(getButton(page, 'Biên bản bàn giao'), (await createPdfFile(1)).bytes);
        await getButton(page, /Bỏ chọn hết/).click();
        await page.getByRole('searchbox').fill('large1499');
        await expect(getVisibleByTestId(page, 'selectable-line')).toHaveCount(1);
        await page.getByRole('checkbox').click();
        await getButton(page, 'Lưu đợt giao').click();
        await expect(getButton(page, 'Biên bản bàn giao đợt 1')).toBeVisible();
        expect((await fetchOrder(store.owner, order)).batches).toMatchObject([
            { items: [{ sku: 'LARGE-1499', qty: 1 }] }
        ]);
    });

    test('a preparing batch can be edited', async ({ server, openApp }) => {
        const { staff, order } = await createOrderFixture(server, { qty: 5 });
        await createBatch(staff, order);
        const page = await openApp({ account: staff, path: `/dealer/orders/${order.id}` });
        await getButton(page, 'Tùy chọn đợt 1').click();
        await getButton(page, /Sửa đợt 1/).click();
        await getButton(page, /^Giảm số lượng/).click();
        await getButton(page, 'Lưu đợt giao').click();
        await expect(getBatchCard(page, 1)).toContainText('× 4');
    });

    test('the editor reports that a colleague has batched the remaining units', async ({ server, openApp }) => {
        const { staff, order } = await createOrderFixture(server);
        await confirmOrder(staff, order);
        const page = await openApp({ account: staff, path: `/dealer/orders/${order.id}/batch` });
        await expect(getButton(page, 'Lưu đợt giao')).toBeVisible();
        await createBatch(staff, order);
        await expect(page.getByText('Đơn hàng vừa thay đổi')).toBeVisible();
    });

    test('the units of a returned batch can be batched again', async ({ server, openApp }) => {
        const { staff, order } = await createOrderFixture(server);
        await shipOrder(staff, order);
        const page = await openApp({ account: staff, path: `/dealer/orders/${order.id}` });
        await getButton(page, 'Tùy chọn đợt 1').click();
        await getButton(page, /Đợt 1 bị hoàn về/).click();
        await page.getByRole('radio', { name: 'Sai địa chỉ' }).click();
        await getButton(page, 'Đã nhận lại hàng').click();
        await expect(getBatchCard(page, 1)).toContainText('Đã hoàn về');
        await expect(getButton(page, 'Tạo đợt giao')).toBeVisible();
    });

    test('the filled-in handover record is shared as a PDF', async ({ server, openApp }) => {
        const { staff, order } = await createOrderFixture(server);
        await createBatch(staff, order);
        const page = await openApp({ account: staff, path: `/dealer/orders/${order.id}` });
        const [download] = await Promise.all([page.waitForEvent('download'), getButton(page, 'In biên bản').click()]);
        expect(await readFile(await download.path(), 'latin1')).toMatch(/^%PDF-/);
    });

    test('a broken PDF gets a clear error', async ({ server, openApp }) => {
        const { staff, order } = await createOrderFixture(server);
        await createBatch(staff, order);
        const page = await openApp({ account: staff, path: `/dealer/orders/${order.id}` });
        await pickHandoverPdf(getButton(page, 'Đính kèm'), Buffer.from('%PDF-1.7 truncated'));
        await expect(page.getByRole('alert')).toContainText('Không đọc được tệp');
    });
});
