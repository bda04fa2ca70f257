import { partnerRoutes, PROVINCES } from '@kho-zin/contract';
import { expect, test } from '../support';
import { chooseOption, clickButton } from '../support/controls';

test("a guest chooses a province and a ward, and sees only that ward's partners, each with a call button", async ({
    openApp
}) => {
    const page = await openApp({ path: '/partners' });
    await chooseOption(page, 'Toàn quốc', 'Hồ Chí Minh');
    await chooseOption(page, 'Mọi phường, xã', 'Bến Thành');

    const cards = page.getByTestId('partner-card');
    await expect(cards).toHaveText([/DT-\d{4}.*Phường Bến Thành/, /DT-\d{4}.*Phường Bến Thành/]);
    await expect(cards.getByRole('button', { name: /^Gọi 0900/ })).toHaveCount(2);
    const call = page.waitForEvent('console', (message) => message.text().startsWith('callPhone'));
    await clickButton(cards, 'Gọi 0900 000 200, Sửa xe Bến Thành');
    expect((await call).text()).toBe('callPhone 0900000200');
});

test('a ward with no partner says so and offers the whole province, found by a former name', async ({ openApp }) => {
    const page = await openApp({ path: '/partners' });
    await chooseOption(page, 'Toàn quốc', 'Bình Dương');
    await chooseOption(page, 'Mọi phường, xã', 'Dĩ An');
    await expect(page.getByText('Chưa có đối tác ở Phường Dĩ An')).toBeVisible();

    await clickButton(page, 'Xem cả TP. Hồ Chí Minh');
    await expect(page.getByTestId('partner-card').first()).toContainText('TP. Hồ Chí Minh');
});

test('a partner code finds its shop', async ({ openApp }) => {
    const page = await openApp({ path: '/partners' });
    await page.getByRole('searchbox').fill('dt-0001');
    await expect(page.getByTestId('partner-card')).toHaveText([/Sửa xe Bến Thành/]);
});

test('the sample data has a partner in every province', async ({ api }) => {
    const { items } = await (await api()).call(partnerRoutes.listPartners, { query: { limit: 100 } });
    expect(new Set(items.map((partner) => partner.province)).size).toBe(PROVINCES.length);
});
