import { formatMoney, searchRoutes } from '@kho-zin/contract';
import { expect, getField, submitSignIn, test } from '../support';

test('a guest sees retail prices, and adding to the cart opens sign-in', async ({ openApp, api }) => {
    const { items } = await (await api()).call(searchRoutes.searchProducts, { query: { q: 'má phanh', limit: 3 } });
    const page = await openApp();
    await page.getByRole('button', { name: 'Tìm tên, mã phụ tùng, đời xe' }).click();
    await page.getByRole('searchbox').fill('má phanh');
    await page.keyboard.press('Enter');

    const cards = page.getByTestId('product-card').filter({ visible: true });
    expect(items).toHaveLength(3);
    for (const { partNo, storeName, retailPrice } of items) {
        const card = cards.filter({ hasText: partNo }).filter({ hasText: storeName });
        await expect(card).toContainText(/má phanh|bố thắng/i);
        await expect(card).toContainText(formatMoney(retailPrice));
    }

    await cards
        .first()
        .getByRole('button', { name: /vào giỏ$/ })
        .click();
    await expect(getField(page, 'Mật khẩu')).toBeVisible();
});

test('signing in finishes the addition on the same results', async ({ openApp }) => {
    const page = await openApp({ path: '/search?q=má phanh' });
    await page
        .getByRole('button', { name: /vào giỏ$/ })
        .first()
        .click();
    await submitSignIn(page, 'c04');

    await expect(page.getByRole('button', { name: 'Giỏ hàng, 1' })).toBeVisible();
    await expect(page.getByText('Giá hạng C04')).toBeVisible();
});
