import { randomUUID } from 'node:crypto';
import { vehicleRoutes } from '@kho-zin/contract';
import { createUser } from '../server/test/support';
import { expect, test } from './support';

test('removing a chip takes its words out of the query', async ({ openApp }) => {
    const page = await openApp({ path: '/search?q=bố thắng ab 2019' });
    await page.getByRole('button', { name: 'Bỏ 2019' }).click();

    await expect(page.getByRole('searchbox')).toHaveValue('bố thắng ab');
    await expect(page.getByRole('button', { name: 'Bỏ 2019' })).toBeHidden();
});

test('a suggestion completes a half-typed query', async ({ openApp }) => {
    const page = await openApp({ path: '/search' });
    await page.getByRole('searchbox').fill('loc gi');
    await page.getByRole('button', { name: 'Tìm “loc gi”' }).waitFor();
    await page.getByRole('button', { name: 'lọc gió', exact: true }).click();

    await expect(page.getByRole('searchbox')).toHaveValue('lọc gió');
});

test('choosing a model line replaces the typed one', async ({ openApp }) => {
    const page = await openApp({ path: '/search?q=lọc gió vision' });
    await page.getByRole('button', { name: 'Vision', exact: true }).click();
    await page.getByRole('dialog').getByRole('searchbox').fill('lead');
    await page.getByRole('radio', { name: 'Lead' }).click();

    await expect(page.getByRole('searchbox')).toHaveValue('lọc gió');
    await expect(page.getByRole('button', { name: 'Lead', exact: true })).toBeVisible();
});

test("the primary bike presets the filter and leads to that bike's diagram", async ({ openApp, server }) => {
    const rider = await createUser(server);
    const body = { modelCode: 'K66', nickname: '', year: null, isPrimary: true };
    await rider.call(vehicleRoutes.saveBike, { params: { id: randomUUID() }, body });
    const page = await openApp({ account: rider, path: '/search?q=dây curoa' });

    await expect(page.getByRole('button', { name: 'Air Blade 125', exact: true })).toBeVisible();
    await page.getByRole('button', { name: /Xem trên sơ đồ.*2016/ }).click();
    await expect(page).toHaveURL(/calloutNo=\d+/);
});
