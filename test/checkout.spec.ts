import { accountRoutes, MAX_ORDER_LINES, orderRoutes } from '@kho-zin/contract';
import { createProduct, createStore, createUser, runCli, TEST_BANK_ACCOUNT } from '../server/test/support';
import { getFixturePath } from '../server/test/support/imports';
import { placeOrder } from '../server/test/support/orders';
import { expect, getField, test } from './support';
import { getButton, getVisibleByTestId } from './support/controls';
import {
    blockSocket,
    createBuyer,
    dropNextReply,
    listOrders,
    openCart,
    openCheckout,
    scanTransfer,
    sendProofPhoto
} from './support/orders';

test("a part from a shop's imported price list is found, ordered with points and paid by VietQR", async ({
    server,
    openApp
}) => {
    const store = await createStore(server, { name: 'Phụ tùng Hồ Gươm' });
    const importResult = await runCli(server, [
        'import-catalog',
        getFixturePath('price-list.xlsx'),
        '--store',
        store.id
    ]);
    expect(importResult).toMatchObject({ exitCode: 0 });
    const buyer = await createUser(server, { tier: 'C04', points: 20_000 });
    const page = await openApp({ account: buyer, path: '/search' });

    await page.getByRole('searchbox').fill('06455kvbt01');
    await page.keyboard.press('Enter');
    await getVisibleByTestId(page, 'product-card')
        .filter({ hasText: store.name })
        .getByRole('button', { name: /^Thêm .* vào giỏ$/ })
        .click();
    await getButton(page, 'Xem giỏ').click();
    await getButton(page, /^Tăng số lượng/).click();
    await getButton(page, 'Mua hàng').click();

    await page.getByRole('textbox', { name: 'Số điện thoại' }).fill('0900 000 077');
    for (const [label, name] of [
        ['Tỉnh, thành phố', 'Hà Nội'],
        ['Phường, xã', 'Phường Ba Đình']
    ] as const) {
        await page.getByRole('button', { name: new RegExp(`^${label}`) }).click();
        await page.getByRole('dialog').getByRole('searchbox').fill(name);
        await page.getByRole('dialog').getByRole('radio', { name }).click();
    }
    await getField(page, 'Số nhà, tên đường').fill('12 Đường Mẫu');
    await getButton(page, 'Tối đa').click();
    await getButton(page, 'Đặt hàng').click();

    expect(await scanTransfer(page)).toMatchObject({ amount: 2 * 176_000 + 30_000 - 20_000 });
    await sendProofPhoto(page);
    await expect(getVisibleByTestId(page, 'order-hero')).toContainText('Chờ xác nhận');
    const { id, waitingProof, total } = (await listOrders(buyer))[0]!;
    await store.owner.call(orderRoutes.approveProof, {
        params: { id, proofId: waitingProof!.id },
        body: { amount: total }
    });
    await expect(getVisibleByTestId(page, 'order-hero')).toContainText(/Đã xác nhận.*Đã thanh toán 362\.000/);
    expect((await buyer.call(accountRoutes.listAddresses, {})).items).toMatchObject([{ street: '12 Đường Mẫu' }]);
});

test('two stores make two orders, each with its share of the points and its own QR', async ({ server, openApp }) => {
    const otherAccount = { ...TEST_BANK_ACCOUNT, accountNumber: '0000000098' };
    const firstStore = await createStore(server);
    const secondStore = await createStore(server, { bankAccount: JSON.stringify(otherAccount) });
    const products = [
        await createProduct(server, firstStore.id, { retailPrice: 200_000 }),
        await createProduct(server, secondStore.id)
    ];
    const buyer = await createBuyer(server, { points: 100_000 });
    const page = await openApp({ account: buyer, path: '/cart' });
    await openCheckout(page, buyer, products);

    await getButton(page, 'Tối đa').click();
    await expect(getVisibleByTestId(page, 'total-bar')).toHaveText('Tổng cộng · 2 đơn260.000 ₫');
    await getButton(page, 'Đặt hàng').click();

    await expect(page.getByText('Đơn 1/2')).toBeVisible();
    expect(await scanTransfer(page)).toMatchObject({ amount: 163_333, accountNumber: TEST_BANK_ACCOUNT.accountNumber });
    await sendProofPhoto(page);
    await expect(page.getByText('Đơn 2/2')).toBeVisible();
    expect(await scanTransfer(page)).toMatchObject({ amount: 96_667, accountNumber: otherAccount.accountNumber });
    await sendProofPhoto(page);
    await expect(getVisibleByTestId(page, 'order-card')).toContainText(['Chờ xác nhận', 'Chờ xác nhận']);
});

test('a 409 adjusts the cart, says what changed and asks again', async ({ server, openApp }) => {
    const store = await createStore(server);
    const product = await createProduct(server, store.id);
    const buyer = await createBuyer(server);
    const page = await openApp({ account: buyer, path: '/cart' });
    await blockSocket(page);
    await openCheckout(page, buyer, [{ ...product, qty: 5 }]);
    await page.getByRole('radio', { name: 'COD' }).click();

    await placeOrder(await createUser(server), [{ ...product, qty: 7 }]);
    await Promise.all([
        page.waitForResponse((response) => response.status() === 409),
        getButton(page, 'Đặt hàng').click()
    ]);
    await expect(page.getByRole('dialog')).toContainText(/số lượng giảm từ 5 còn 3.*330\.000/);
    expect(await listOrders(buyer)).toEqual([]);

    await getButton(page, 'Đặt hàng với tổng mới').click();
    await expect(getVisibleByTestId(page, 'order-hero')).toContainText('COD 330.000 ₫');
});

test("another buyer's order lowers an open cart's quantity", async ({ server, openApp }) => {
    const store = await createStore(server);
    const product = await createProduct(server, store.id);
    const buyer = await createBuyer(server);
    const page = await openApp({ account: buyer, path: '/cart' });
    await openCart(page, buyer, [{ ...product, qty: 5 }]);
    await expect(page.getByRole('img', { name: 'Đã xác minh' })).toBeVisible();

    await placeOrder(await createUser(server), [{ ...product, qty: 8 }]);
    await expect(page.getByText('số lượng giảm từ 5 còn 2')).toBeVisible();
    await expect(page.getByRole('textbox', { name: 'Số lượng' })).toHaveValue('2');
});

test('a retry after a lost reply and a restart does not order twice', async ({ server, openApp }) => {
    const store = await createStore(server);
    const product = await createProduct(server, store.id);
    const buyer = await createBuyer(server);
    const page = await openApp({ account: buyer, path: '/cart' });
    await openCheckout(page, buyer, [{ ...product, qty: 6 }]);

    await dropNextReply(page, 'POST', /\/orders$/);
    await getButton(page, 'Đặt hàng').click();
    await expect(page.getByRole('heading', { name: 'Chưa rõ đơn đã được đặt chưa' })).toBeVisible();
    await page.goto('/cart');
    await getButton(page, 'Gửi lại').click();

    expect(await scanTransfer(page)).toMatchObject({ amount: 630_000 });
    expect(await listOrders(buyer)).toHaveLength(1);
    await page.goto('/cart');
    await expect(page.getByRole('heading', { name: 'Giỏ hàng đang trống' })).toBeVisible();
});

test('a cart of 500 lines is ordered while only a few rows are mounted', async ({ server, openApp }) => {
    const store = await createStore(server);
    const products = [];
    for (let index = 0; index < MAX_ORDER_LINES; index += 1)
        products.push(await createProduct(server, store.id, { name: `Vòng đệm thử ${index}`, retailPrice: 1000 }));
    const buyer = await createBuyer(server);
    const page = await openApp({ account: buyer, path: '/cart' });
    const mountedRows = page.getByText('Vòng đệm thử');

    await openCheckout(page, buyer, products);
    await expect(getVisibleByTestId(page, 'total-bar')).toContainText('530.000 ₫');
    expect(await mountedRows.count()).toBeLessThan(50);

    await page.getByRole('radio', { name: 'COD' }).click();
    await getButton(page, 'Đặt hàng').click();
    await expect(getVisibleByTestId(page, 'order-hero')).toContainText('COD 530.000 ₫');
    await getButton(page, 'Xem tất cả 500 mã hàng').click();
    await expect(page.getByRole('dialog')).toContainText('Vòng đệm thử 7');
    expect(await mountedRows.count()).toBeLessThan(50);
});
