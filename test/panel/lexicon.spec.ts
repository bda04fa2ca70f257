import { searchRoutes } from '@kho-zin/contract';
import { expect, test } from '../support';

test('a search that found nothing becomes a term that finds the part', async ({ openPanel, api }) => {
    const guest = await api();
    const searchAsGuest = () => guest.call(searchRoutes.searchProducts, { query: { q: 'zumzum' } });
    expect((await searchAsGuest()).items).toEqual([]);

    const page = await openPanel({ path: '/lexicon?q=zumzum' });
    await page.getByRole('button', { name: 'Thêm vào từ điển' }).click();
    await page.getByRole('combobox', { name: 'Nghĩa là' }).fill('coi xe');
    await page.getByRole('option', { name: 'Còi xe' }).click();
    await page.getByRole('button', { name: 'Thêm', exact: true }).click();

    await expect(page.getByText('Đã thêm vào từ điển')).toBeVisible();
    expect((await searchAsGuest()).items[0]?.name).toMatch(/còi|kèn/i);
});
