import { accountRoutes, authRoutes } from '@kho-zin/contract';
import { createUser } from '../../server/test/support';
import { captureScreen, expect, getField, submitSignIn, test } from '../support';
import type { AppOptions } from '../support/open-app';

const SCREENS: Record<string, AppOptions> = {
    guest: { path: '/account' },
    'staff-dark': { account: 'staff', path: '/account', colorScheme: 'dark' },
    profile: { account: 'c04', path: '/account/profile' },
    addresses: { account: 'c04', path: '/account/addresses' },
    invoice: { account: 'c04', path: '/account/invoice' },
    password: { account: 'c04', path: '/account/password' },
    preferences: { path: '/preferences' },
    terms: { path: '/terms' },
    privacy: { path: '/privacy' },
    deletion: { account: 'retail', path: '/account/deletion' },
    'deletion-blocked-dark': { account: 'staff', path: '/account/deletion', colorScheme: 'dark', width: 320 }
};

for (const [name, options] of Object.entries(SCREENS)) {
    test(name, async ({ openApp }) => {
        await captureScreen(await openApp(options), `account-${name}`);
    });
}

test('account tab', async ({ openApp }) => {
    const page = await openApp({ account: 'c04', path: '/account' });
    await captureScreen(page, 'account-tab');
    await page.getByRole('button', { name: 'Xóa tài khoản' }).scrollIntoViewIfNeeded();
    await captureScreen(page, 'account-tab-end');
});

test('account tab with a long name and large figures', async ({ openApp, server }) => {
    const account = await createUser(server, {
        displayName: 'Công ty TNHH Thương mại Phụ tùng Xe máy Đồng bằng Sông Cửu Long',
        tier: 'C02',
        spend12m: 874_500_000,
        points: 12_480_000
    });
    await captureScreen(await openApp({ account, path: '/account', language: 'en', width: 320 }), 'account-tab-narrow');
});

test('address editor', async ({ openApp }) => {
    const page = await openApp({ account: 'c04', path: '/account/addresses' });
    await page.getByTestId('address-card').last().click();
    await captureScreen(page, 'account-address-editor');
});

test('e-mail code', async ({ openApp, server }) => {
    const account = await createUser(server, { isEmailVerified: true });
    const page = await openApp({ account, path: '/account/logins/email' });
    await getField(page, 'E-mail mới').fill('tiem@example.test');
    await getField(page, 'Mật khẩu hiện tại').fill(account.password);
    await page.getByRole('button', { name: 'Gửi mã xác nhận' }).click();
    await expect(getField(page, 'Mã xác nhận')).toBeVisible();
    await captureScreen(page, 'account-login-code');
});

test('devices', async ({ openApp, server, api }) => {
    const { login, password } = await createUser(server);
    await (await api()).call(authRoutes.signIn, { body: { login, password, deviceName: 'Galaxy A15' } });
    await captureScreen(await openApp({ account: { login, password }, path: '/account/devices' }), 'account-devices');
});

test('pending deletion', async ({ openApp, server }) => {
    const account = await createUser(server, { email: 'khach@example.test', points: 40_000 });
    await account.call(accountRoutes.requestDeletion, { body: { password: account.password } });
    const page = await openApp({ path: '/account' });
    await page.getByRole('button', { name: 'Đăng nhập' }).click();
    await submitSignIn(page, account);
    await expect(page.getByRole('alertdialog')).toBeVisible();
    await captureScreen(page, 'account-deletion-prompt');
    await page.goto('/account/deletion');
    await captureScreen(page, 'account-deletion-pending');
});
