import { captureScreen, expect, getField, submitSignIn, test } from '../support';

test('sign-in', async ({ openApp }) => {
    await captureScreen(await openApp({ path: '/sign-in' }), 'auth-sign-in');
});

test('sign-in refused, in dark mode', async ({ openApp }) => {
    const page = await openApp({ path: '/sign-in', colorScheme: 'dark' });
    await submitSignIn(page, { login: '0900000092', password: 'wrong-password' });
    await expect(page.getByText('mật khẩu chưa đúng')).toBeVisible();
    await captureScreen(page, 'auth-sign-in-refused-dark');
});

test('register', async ({ openApp }) => {
    await captureScreen(await openApp({ path: '/register' }), 'auth-register');
});

test('register offline, in English, on a narrow phone', async ({ openApp }) => {
    const page = await openApp({ path: '/register', language: 'en', width: 320 });
    await getField(page, 'Your name or shop name').fill('Gara Sông Hàn');
    await page.context().setOffline(true);
    await expect(page.getByText('Ordering and chat are paused.')).toBeVisible();
    await captureScreen(page, 'auth-register-offline-narrow');
});

test('forgot password without an SMS gateway', async ({ openApp }) => {
    const page = await openApp({ path: '/forgot-password?login=0900000092' });
    // The dev server always has an SMS stand-in.
    await page.route('**/auth/password/forgot', (route) => route.fulfill({ json: { channel: 'hotline' } }));
    await page.getByRole('button', { name: 'Gửi mã xác nhận' }).click();
    await expect(page.getByRole('button', { name: 'Gọi tổng đài' })).toBeVisible();
    await captureScreen(page, 'auth-forgot-password');
});

test('reset password', async ({ openApp }) => {
    await captureScreen(await openApp({ path: '/reset-password/retail%40example.test' }), 'auth-reset-password');
});

test('panel sign-in and settings', async ({ openPanel }) => {
    const page = await openPanel({ path: '/settings', account: null });
    await captureScreen(page, 'panel-sign-in');
    await submitSignIn(page, 'admin');
    await expect(page.getByLabel('Số tổng đài')).toBeVisible();
    await captureScreen(page, 'panel-settings');
});
