import { orderRoutes, type OrderQueue, type OrderSummary } from '@kho-zin/contract';
import type { ApiClient } from '../../server/test/support';
import { captureScreen, expect, test } from '../support';
import { getButton, getVisibleByTestId } from '../support/controls';

const VARIANTS = [
    { suffix: '', options: {} },
    { suffix: '-dark', options: { colorScheme: 'dark' } },
    { suffix: '-narrow', options: { width: 320 } }
] as const;

/** Returns the id of the sample order in `queue` that has the most lines. */
async function findLargestOrderId(staff: ApiClient, queue: OrderQueue, nextAction?: OrderSummary['nextAction']) {
    const { items } = await staff.call(orderRoutes.listDealerOrders, { query: { queue } });
    const matches = items.filter((order) => !nextAction || order.nextAction === nextAction);
    return matches.sort((first, second) => second.lineCount - first.lineCount)[0]!.id;
}

for (const { suffix, options } of VARIANTS) {
    test(`dealer orders${suffix}`, async ({ openApp }) => {
        const page = await openApp({ account: 'staff', path: '/dealer/orders', ...options });
        await expect(getVisibleByTestId(page, 'dealer-order-card').first()).toBeVisible();
        await captureScreen(page, `dealer-orders${suffix}`);
        for (const [actionName, screenName] of [
            ['Duyệt thanh toán', 'proof'],
            ['Tạo đợt giao', 'batch-editor'],
            ['Gửi hàng', 'batches']
        ] as const) {
            await getButton(page, actionName).first().click();
            await captureScreen(page, `dealer-${screenName}${suffix}`);
            await getButton(page, 'Quay lại').click();
        }
    });
}

test('dealer payments', async ({ openApp }) => {
    const page = await openApp({ account: 'staff', path: '/dealer/payments' });
    await expect(getVisibleByTestId(page, 'payment-queue-card').first()).toBeVisible();
    await captureScreen(page, 'dealer-payments');
    await page.getByRole('tab', { name: 'Cần thu COD' }).click();
    await getButton(page, 'Ghi nhận tiền thu hộ').first().click();
    await captureScreen(page, 'dealer-record-cash');
});

test('dealer confirmation and unit closure', async ({ openApp, api }) => {
    const orderId = await findLargestOrderId(await api('staff'), 'needsAction', 'confirm');
    const page = await openApp({ account: 'staff', path: `/dealer/orders/${orderId}` });
    await expect(getVisibleByTestId(page, 'buyer-card')).toBeVisible();
    await captureScreen(page, 'dealer-confirm');
    await getButton(page, /Bớt hàng thiếu/).click();
    await page.getByRole('checkbox').first().click();
    await captureScreen(page, 'dealer-unit-closure');
});

test('panel orders', async ({ openPanel, api }) => {
    const orderId = await findLargestOrderId(await api('staff'), 'shipping');
    const page = await openPanel({ path: `/orders/${orderId}` });
    await expect(page.getByRole('heading', { name: 'Lịch sử đơn hàng' })).toBeVisible();
    await captureScreen(page, 'panel-order', { fullPage: true });
    await page
        .getByRole('link', { name: /^Đơn hàng/ })
        .first()
        .click();
    await expect(page.getByRole('searchbox', { name: 'Tìm mã đơn' })).toBeVisible();
    await captureScreen(page, 'panel-orders');
    await page.getByRole('row', { name: 'Tạo đợt giao' }).first().click();
    await getButton(page, 'Tạo đợt giao').click();
    await captureScreen(page, 'panel-batch-editor');
});

test('panel payments and finance', async ({ openPanel }) => {
    const page = await openPanel({ path: '/payments' });
    await captureScreen(page, 'panel-payments');
    await getButton(page, 'Xem và duyệt').first().click();
    await captureScreen(page, 'panel-proof-review');
    await getButton(page, 'Quay lại').click();
    await page.getByRole('link', { name: 'Hoàn tiền và đối soát' }).click();
    await expect(getButton(page, 'Xuất cho kế toán')).toBeVisible();
    await captureScreen(page, 'panel-refunds');
    await page.getByRole('link', { name: 'Đối soát điểm' }).click();
    await expect(getButton(page, 'Tháng trước')).toBeVisible();
    await captureScreen(page, 'panel-statements');
    await getButton(page, 'Xuất cho kế toán').click();
    await captureScreen(page, 'panel-accounting-export');
});
