import { createOrderFixture } from '../../server/test/support/orders';
import { expect, test } from '../support';
import { getButton, getVisibleByTestId } from '../support/controls';
import { fetchPoints } from '../support/orders';

test('cancelling a pending order returns its 30,000 points', async ({ server, openApp }) => {
    const { buyer, order } = await createOrderFixture(server, { payMethod: 'vietqr', pointsUsed: 30_000 });
    const page = await openApp({ account: buyer, path: '/points' });
    await expect(getVisibleByTestId(page, 'points-balance')).toContainText('70.000 điểm');

    await page.getByRole('button', { name: order.code }).click();
    await getButton(page, 'Hủy đơn').click();
    await expect(page.getByRole('alertdialog')).toContainText('30.000 điểm sẽ được hoàn ngay');
    await page.getByRole('alertdialog').getByRole('button', { name: 'Hủy đơn' }).click();
    await expect(getVisibleByTestId(page, 'order-hero')).toContainText('Đã hủy');

    await getButton(page, 'Quay lại').click();
    await expect(getVisibleByTestId(page, 'points-balance')).toContainText('100.000 điểm');
    await expect(getVisibleByTestId(page, 'points-row').filter({ hasText: 'Hoàn điểm do hủy đơn' })).toContainText(
        '+30.000'
    );
    expect((await fetchPoints(buyer)).items[0]).toMatchObject({
        reason: 'cancel_refund',
        delta: 30_000,
        refId: order.id
    });
});
