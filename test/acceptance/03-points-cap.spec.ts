import { createProduct, createStore } from '../../server/test/support';
import { expect, getField, test } from '../support';
import { getButton, getVisibleByTestId } from '../support/controls';
import { createBuyer, fetchPoints, listOrders, openCheckout, scanTransfer } from '../support/orders';

test('100,000 points on a subtotal of 80,000 are capped, and only shipping is left to pay', async ({
    server,
    openApp
}) => {
    const store = await createStore(server);
    const product = await createProduct(server, store.id, { retailPrice: 80_000 });
    const buyer = await createBuyer(server, { points: 100_000 });
    const page = await openApp({ account: buyer, path: '/cart' });
    await openCheckout(page, buyer, [product]);

    await getField(page, 'Dùng điểm').fill('100000');
    await expect(getField(page, 'Dùng điểm')).toHaveValue('80.000');
    await expect(page.getByText('Dùng được tối đa 80.000 điểm')).toBeVisible();
    await expect(getVisibleByTestId(page, 'total-bar')).toHaveText('Tổng cộng30.000 ₫');

    await getButton(page, 'Đặt hàng').click();
    expect(await scanTransfer(page)).toMatchObject({ amount: 30_000 });
    expect(await listOrders(buyer)).toMatchObject([
        { subtotal: 80_000, pointsUsed: 80_000, shippingFee: 30_000, total: 30_000 }
    ]);
    expect(await fetchPoints(buyer)).toMatchObject({ balance: 20_000 });
});
