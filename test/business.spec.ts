import { accountRoutes, orderRoutes } from '@kho-zin/contract';
import type { Page } from '@playwright/test';
import { importPriceList } from '../server/src/services/imports';
import { createProduct, createStore, createUser, TEST_ADDRESS } from '../server/test/support';
import { linkSubstitute, TEST_VAT } from '../server/test/support/business';
import { getFixturePath, readFixture } from '../server/test/support/imports';
import { createOrderFixture, deliverOrder, fetchOrder } from '../server/test/support/orders';
import { expect, getField, test } from './support';
import { getButton } from './support/controls';

async function chooseFile(page: Page, buttonName: string, filePath: string) {
    const fileChooser = page.waitForEvent('filechooser');
    await page.getByRole('button', { name: buttonName }).click();
    await (await fileChooser).setFiles(filePath);
}

async function downloadFile(page: Page, buttonName: string) {
    const download = page.waitForEvent('download');
    await getButton(page, buttonName).click();
    return download;
}

test('an 80-line list becomes a two-store order in six taps from Home', async ({ openApp, server }) => {
    const stores = [await createStore(server), await createStore(server)];
    const products = await Promise.all(
        Array.from({ length: 80 }, (_, index) => createProduct(server, stores[index % 2]!.id))
    );
    const buyer = await createUser(server, { businessType: 'wholesale_shop' });
    await buyer.call(accountRoutes.createAddress, { body: TEST_ADDRESS });
    const page = await openApp({ account: buyer });
    await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
    await page.evaluate(
        (text) => navigator.clipboard.writeText(text),
        products.map(({ partNo }) => `${partNo}\t2`).join('\n')
    );
    const taps = await page.evaluateHandle(() => {
        const counter = { count: 0 };
        window.addEventListener('pointerdown', () => counter.count++, { capture: true });
        return counter;
    });

    for (const name of ['Đặt nhanh', 'Dán', 'Kiểm tra giá và tồn kho', 'Thêm vào giỏ', 'Mua hàng', 'Đặt hàng'])
        await getButton(page, name).click();

    await expect(page.getByText('Đơn 1/2')).toBeVisible();
    expect((await buyer.call(orderRoutes.listOrders)).items).toMatchObject([
        { lineCount: 40, subtotal: 8_000_000 },
        { lineCount: 40, subtotal: 8_000_000 }
    ]);
    expect(await taps.jsonValue()).toEqual({ count: 6 });
});

test('the sample order list gives the same result beside the sample catalog', async ({ openApp, server }) => {
    const store = await createStore(server);
    await importPriceList(server.context, readFixture('price-list.csv'), { storeId: store.id });
    const page = await openApp({ account: await createUser(server), path: '/quick-order' });
    await chooseFile(page, 'Tệp Excel hoặc CSV', getFixturePath('order-list.txt'));

    await expect(page.getByTestId('order-list-problem')).toContainText(['Dòng 9 · Cột Mã hàng']);
    await expect(page.getByTestId('order-list-line')).toHaveText([
        /2ND-E4450-00.*Hết hàng/,
        /44650-K2C-V00.*Cần 8, kho chỉ còn 3/,
        /06455-KVB-T01 · Dòng 2 \+ 6/,
        /06430-K44-V80/,
        /NH-0014/
    ]);
    const quantityFields = await page.getByRole('textbox', { name: /^Số lượng/ }).all();
    expect(await Promise.all(quantityFields.map((field) => field.inputValue()))).toEqual(['3', '12', '5', '1000']);
});

test('a chosen substitute goes into the cart, and the unknown line stays in the list', async ({ openApp, server }) => {
    const product = await createProduct(server, (await createStore(server)).id);
    await linkSubstitute(server, 'OLD-0001', product.partNo);
    const page = await openApp({ account: await createUser(server), path: '/quick-order' });
    await getField(page, 'Mã hàng và số lượng').fill('OLD-0001 x 3\n99999-ZZZ-000 1');
    await getButton(page, 'Kiểm tra giá và tồn kho').click();
    await expect(getButton(page, 'Thêm vào giỏ')).toBeDisabled();

    await getButton(page, 'Chọn mã thay thế').click();
    await page.getByRole('radio', { name: product.partNo }).click();
    await getButton(page, 'Thêm vào giỏ').click();
    await expect(page.getByTestId('cart-line')).toContainText([product.partNo]);

    await getButton(page, 'Quay lại').click();
    await expect(getField(page, 'Mã hàng và số lượng')).toHaveValue('99999-ZZZ-000 1');
});

test('an order is bought again', async ({ openApp, server }) => {
    const { buyer, order } = await createOrderFixture(server, { qty: 4 });
    const page = await openApp({ account: buyer, path: `/orders/${order.id}` });
    await page.getByRole('button', { name: 'Mua lại' }).click();
    await getButton(page, 'Thêm vào giỏ').click();
    await expect(page.getByTestId('cart-line').getByRole('textbox')).toHaveValue('4');
});

test("Home's shortcuts follow the business type", async ({ openApp, server }) => {
    const page = await openApp({ account: await createUser(server), path: '/business-type' });
    await page.getByRole('radio', { name: 'Tiệm dịch vụ' }).click();
    await getButton(page, 'Lưu').click();
    await expect(getButton(page, 'Làm đối tác')).toBeVisible();
});

test('orders of chosen days are exported', async ({ openApp }) => {
    const page = await openApp({ account: 'c01', path: '/exports' });
    for (const [label, date] of [
        ['Từ ngày', '2026-03-01'],
        ['Đến ngày', '2026-03-15']
    ] as const) {
        await page.getByRole('button', { name: label }).click();
        await getField(page, label).fill(date);
        await page.getByRole('dialog', { name: label }).getByRole('button', { name: 'Xong' }).click();
    }
    const download = await downloadFile(page, 'Xuất đơn hàng');
    expect(download.suggestedFilename()).toBe('don-hang-2026-03-01-den-2026-03-15.xlsx');
});

test('an invoice goes from the request at checkout to the signed file', async ({ openApp, server }) => {
    test.slow();
    const [store, buyer] = await Promise.all([createStore(server), createUser(server, { businessType: 'garage' })]);
    await buyer.call(accountRoutes.createAddress, { body: TEST_ADDRESS });
    await buyer.call(accountRoutes.updateProfile, { body: { vat: TEST_VAT } });
    const buyerPage = await openApp({
        account: buyer,
        path: `/products/${(await createProduct(server, store.id)).sku}`
    });
    for (const name of ['Thêm vào giỏ', 'Xem giỏ', 'Mua hàng']) await getButton(buyerPage, name).click();
    await expect(buyerPage.getByRole('switch', { name: 'Xuất hóa đơn VAT' })).toBeChecked();
    await buyerPage.getByRole('radio', { name: 'COD' }).click();
    await getButton(buyerPage, 'Đặt hàng').click();
    await buyerPage.getByRole('button', { name: 'Hóa đơn VAT' }).click();
    await expect(buyerPage.getByText('Chưa có hóa đơn')).toBeVisible();

    const order = await fetchOrder(buyer, (await buyer.call(orderRoutes.listOrders)).items[0]!);
    await deliverOrder(store.owner, order);
    await getButton(buyerPage, 'Bản nháp').click();
    const draft = await downloadFile(buyerPage, 'Chia sẻ tệp');
    expect(draft.suggestedFilename()).toBe(`hoa-don-${order.code}-dot-1-ban-nhap.pdf`);
    await getButton(buyerPage, 'Quay lại').click();

    const staffPage = await openApp({ account: store.owner, path: '/dealer/invoices' });
    await getButton(staffPage, 'Ghi nhận hóa đơn đã ký').click();
    await getField(staffPage, 'Số hóa đơn').fill('00000123');
    await chooseFile(staffPage, 'Tệp hóa đơn', await draft.path());
    await getButton(staffPage, 'Lưu và gửi cho khách').click();
    await staffPage.getByText('Không còn hóa đơn nào chờ xuất').waitFor();

    await expect(buyerPage.getByTestId('invoice-card')).toContainText('00000123');
    await getButton(buyerPage, 'Bản đã ký').click();
    const signed = await downloadFile(buyerPage, 'Chia sẻ tệp');
    expect(signed.suggestedFilename()).toBe(`hoa-don-${order.code}-dot-1.pdf`);
});
