import { settingsRoutes, type PlatformSettings } from '@kho-zin/contract';
import type { ApiClient } from '../../server/test/support';
import { expect, test } from '../support';

let admin: ApiClient;
let originalSettings: PlatformSettings;

test.beforeEach(async ({ api }) => {
    admin = await api('admin');
    originalSettings = await admin.call(settingsRoutes.getSettings, {});
});

test.afterEach(() => admin.call(settingsRoutes.updateSettings, { body: originalSettings }));

test('saves the hotline and the installation reward', async ({ openPanel }) => {
    const page = await openPanel({ path: '/settings' });
    await page.getByLabel('Số tổng đài').fill('1900.0002');
    await page.getByLabel('Điểm thưởng mỗi phiếu').fill('25.000');

    await page.getByRole('button', { name: 'Lưu cài đặt' }).click();

    await expect(page.getByText('Đã lưu cài đặt')).toBeVisible();
    expect(await admin.call(settingsRoutes.getPublicSettings, {})).toMatchObject({
        hotline: '19000002',
        installRewardPoints: 25_000
    });
});

test('shows the limit under a value that exceeds it', async ({ openPanel }) => {
    const page = await openPanel({ path: '/settings' });
    await page.getByLabel('Thuế suất mặc định').fill('21');

    await page.getByRole('button', { name: 'Lưu cài đặt' }).click();

    await expect(page.getByLabel('Thuế suất mặc định')).toHaveAccessibleDescription('Tối đa là 20');
});

test('does not overwrite a setting that changed while the form was open', async ({ openPanel }) => {
    const page = await openPanel({ path: '/settings' });
    await page.getByLabel('Thuế suất mặc định').fill('8');
    await admin.call(settingsRoutes.updateSettings, { body: { maxDailyRedemptions: 35 } });

    await page.getByRole('button', { name: 'Lưu cài đặt' }).click();

    await expect(page.getByLabel('Số phiếu được nhận mỗi ngày')).toHaveValue('35');
    expect(await admin.call(settingsRoutes.getSettings, {})).toMatchObject({
        defaultVatRate: 8,
        maxDailyRedemptions: 35
    });
});

test('keeps the input and reports the failure when a save cannot reach the server', async ({ openPanel }) => {
    const page = await openPanel({ path: '/settings' });
    await page.getByLabel('Thuế suất mặc định').fill('8');
    await page.context().setOffline(true);

    await page.getByRole('button', { name: 'Lưu cài đặt' }).click();

    await expect(page.getByRole('alert')).toContainText('Không kết nối được máy chủ');
    await expect(page.getByLabel('Thuế suất mặc định')).toHaveValue('8');
});
