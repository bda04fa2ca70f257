import { catalogRoutes, formatMoney } from '@kho-zin/contract';
import { createProduct, createStore } from '../server/test/support';
import { expect, getField, submitSignIn, test } from './support';

test('a guest goes from Home to a product, signs in, and has it in the cart at their tier price', async ({
    openApp,
    api
}) => {
    const [product] = (await (await api('c04')).call(catalogRoutes.getHome)).bestSellers;
    const page = await openApp();
    await page.getByTestId('product-card').getByText(product!.partNo, { exact: true }).click();
    await expect(page.getByRole('heading', { name: product!.name })).toBeVisible();

    await page.getByRole('button', { name: 'Tăng số lượng' }).click();
    await page.getByRole('button', { name: 'Thêm vào giỏ', exact: true }).click();
    await submitSignIn(page, 'c04');

    await expect(page.getByText('Trong giỏ: 2')).toBeVisible();
    await expect(page.getByText(`Tiết kiệm ${formatMoney(product!.retailPrice - product!.price)}`)).toBeVisible();
});

test("a dealer's stock edit shows on a buyer's open product", async ({ openApp, server }) => {
    const store = await createStore(server);
    const { sku, name } = await createProduct(server, store.id);
    const buyerPage = await openApp({ path: `/products/${sku}` });
    await expect(buyerPage.getByRole('heading', { name })).toBeVisible();

    const dealerPage = await openApp({ account: store.owner, path: '/dealer/stock' });
    await dealerPage.getByTestId('listing-card').click();
    await getField(dealerPage, 'Tồn kho').fill('3');
    await dealerPage.getByRole('button', { name: 'Lưu', exact: true }).click();

    await expect(buyerPage.getByText('Chỉ còn 3')).toBeVisible();
    await dealerPage.getByRole('tab', { name: 'Sắp hết' }).click();
    await expect(dealerPage.getByTestId('listing-card')).toContainText('Tồn 3');
});
