import { expect, getField, test } from '../support';

test('a denied camera shows the explanation and a button that opens the settings', async ({ openApp }) => {
    const page = await openApp({ cameraDenied: true });
    await page.getByRole('button', { name: 'Quét mã vạch' }).click();
    await expect(page.getByText('Kho Zin cần camera để đọc mã vạch')).toBeVisible();

    const settingsOpened = page.waitForEvent('console', (message) => message.text().includes('openSettings'));
    await page.getByRole('button', { name: 'Mở cài đặt' }).click();
    await settingsOpened;
});

test('the camera starts on return once it is allowed', async ({ openApp }) => {
    const page = await openApp({ path: '/scanner', cameraDenied: true });
    await expect(page.getByRole('button', { name: 'Mở cài đặt' })).toBeVisible();

    await page.context().grantPermissions(['camera']);
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

    await expect(page.getByRole('button', { name: 'Bật đèn' })).toBeVisible();
});

test('a code can be typed without the camera', async ({ openApp }) => {
    const page = await openApp({ path: '/scanner', cameraDenied: true });
    await page.getByRole('button', { name: 'Nhập mã bằng tay' }).click();
    await getField(page, 'Mã vạch hoặc mã phụ tùng').fill('06455k66v02');
    await page.getByRole('button', { name: 'Tra mã' }).click();

    await expect(page).toHaveURL(/\/products\/06455-K66-V02/);
});
