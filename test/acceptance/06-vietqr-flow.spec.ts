import { createProduct, createStore, TEST_BANK_ACCOUNT } from '../../server/test/support';
import { expect, test } from '../support';
import { getButton, getVisibleByTestId } from '../support/controls';
import { createBuyer, listOrders, openCheckout, scanTransfer, sendProofPhoto } from '../support/orders';

test('VietQR shows a code for the exact total, and a photo moves the order to awaiting confirmation', async ({
    server,
    openApp
}) => {
    const store = await createStore(server);
    const product = await createProduct(server, store.id, { retailPrice: 185_500 });
    const buyer = await createBuyer(server);
    const page = await openApp({ account: buyer, path: '/cart' });
    await openCheckout(page, buyer, [{ ...product, qty: 3 }]);

    await page.getByRole('radio', { name: 'VietQR' }).click();
    await getButton(page, 'Đặt hàng').click();
    const transfer = await scanTransfer(page);
    const [order] = await listOrders(buyer);
    const { bankBin, accountNumber } = TEST_BANK_ACCOUNT;
    expect(order).toMatchObject({ status: 'pending_payment', total: 586_500 });
    expect(transfer).toEqual({ bankBin, accountNumber, amount: 586_500, reference: order!.code });
    await expect(page.getByRole('timer')).toContainText('23:59:');

    await sendProofPhoto(page);
    await expect(getVisibleByTestId(page, 'order-hero')).toContainText('Chờ xác nhận');
    await expect(getVisibleByTestId(page, 'payment-row')).toContainText(/586\.500.*Chờ duyệt/);
    expect(await listOrders(buyer)).toMatchObject([{ status: 'awaiting_confirmation' }]);
});
