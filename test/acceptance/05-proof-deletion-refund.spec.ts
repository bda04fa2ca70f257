import { createOrderFixture } from '../../server/test/support/orders';
import { expect, test } from '../support';
import { getButton, getVisibleByTestId } from '../support/controls';
import { dropNextReply, fetchPoints, scanTransfer } from '../support/orders';

test('deleting the points payment refunds once, even when it is retried', async ({ server, openApp }) => {
    const { buyer, order } = await createOrderFixture(server, { payMethod: 'vietqr', pointsUsed: 30_000 });
    const page = await openApp({ account: buyer, path: `/orders/${order.id}` });

    async function deletePointsPayment() {
        await getButton(page, 'Xóa thanh toán bằng điểm').click();
        await expect(page.getByRole('alertdialog')).toContainText('tổng đơn tăng lên 230.000 ₫');
        await getButton(page, 'Xóa và hoàn điểm').click();
    }

    // The reply is lost and the screen keeps the old order, so the buyer tries again.
    await page.route(new RegExp(`/api/.*orders/${order.id}$`), (route) => route.fulfill({ json: order }));
    await dropNextReply(page, 'DELETE', /\/proofs\//);
    await deletePointsPayment();
    await expect(page.getByText('Không kết nối được với Kho Zin')).toBeVisible();
    await expect(page.getByText('Đang ngoại tuyến')).toBeHidden();
    expect(await fetchPoints(buyer)).toMatchObject({ balance: 100_000 });
    await deletePointsPayment();
    await expect(page.getByText('Đã hoàn điểm vào tài khoản')).toBeVisible();
    await page.unrouteAll();

    await page.goto('/points');
    await expect(getVisibleByTestId(page, 'points-balance')).toContainText('100.000 điểm');
    await expect(getVisibleByTestId(page, 'points-row').filter({ hasText: 'Hoàn điểm' })).toHaveText([
        /xóa thanh toán\+30\.000/
    ]);

    await page.goto(`/payment/${order.id}`);
    await expect(getVisibleByTestId(page, 'amount-due')).toContainText('Cần chuyển230.000 ₫');
    expect(await scanTransfer(page)).toMatchObject({ amount: 230_000 });
});
