import { expect, getCredentials, submitSignIn, test } from '../support';

test('opens the requested page after an admin signs in', async ({ openPanel }) => {
    const page = await openPanel({ path: '/settings', account: null });

    await submitSignIn(page, 'admin');

    await expect(page).toHaveTitle('Cài đặt · Kho Zin');
    await expect(page.getByText('Trực tuyến', { exact: true })).toBeVisible();
});

test('refuses a user who is not an admin', async ({ openPanel }) => {
    const page = await openPanel({ account: null });

    await submitSignIn(page, 'staff');

    await expect(page.getByRole('alert')).toHaveText('Tài khoản này không có quyền quản trị.');
    expect(await page.context().cookies()).toEqual([]);
});

test('keeps the session across a reload', async ({ openPanel }) => {
    const page = await openPanel({ path: '/settings', account: null });
    await submitSignIn(page, 'admin');
    await page.getByLabel('Số tổng đài').waitFor();

    await page.reload();

    await expect(page.getByLabel('Số tổng đài')).toBeVisible();
});

test('stores no token where a script can read it', async ({ openPanel }) => {
    const page = await openPanel({ path: '/settings', account: null });
    const responsePromise = page.waitForResponse('**/auth/panel/login');
    await submitSignIn(page, 'admin');
    const session = await (await responsePromise).json();
    await page.getByLabel('Số tổng đài').waitFor();

    const cookies = await page.context().cookies();
    const readableStorage = await page.evaluate(() => JSON.stringify([document.cookie, localStorage, sessionStorage]));

    expect(session).not.toHaveProperty('refreshToken');
    expect(cookies).toMatchObject([{ httpOnly: true, sameSite: 'Strict' }]);
    expect(readableStorage).not.toContain(cookies[0]!.value);
    expect(readableStorage).not.toContain(session.accessToken);
});

test('stays signed out after a sign-out and a reload', async ({ openPanel }) => {
    const page = await openPanel({ path: '/settings' });
    await page.getByRole('button', { name: 'Đăng xuất' }).click();
    await page.getByRole('heading', { name: 'Đăng nhập' }).waitFor();

    await page.reload();

    await expect(page.getByRole('heading', { name: 'Đăng nhập' })).toBeVisible();
});

test('repeats a request with a new access token when the old one has expired', async ({ openPanel, server }) => {
    const page = await openPanel({ path: '/settings' });
    await page.getByLabel('Số tổng đài').waitFor();
    const statusCodes: number[] = [];
    page.on('response', (response) => {
        if (response.url().endsWith('/api/v1/admin/settings')) statusCodes.push(response.status());
    });
    await page.getByText('Trực tuyến', { exact: true }).waitFor();
    server.clock.advance({ days: 1 });

    await page.getByRole('button', { name: 'Tải lại dữ liệu' }).click();

    await expect.poll(() => statusCodes).toEqual([401, 200]);
});

test('keeps unsaved input when the session ends and the admin signs in again', async ({ openPanel, server }) => {
    const page = await openPanel({ path: '/settings' });
    await page.getByLabel('Số tổng đài').fill('1900 0001');
    await page.context().clearCookies();
    await page.getByText('Trực tuyến', { exact: true }).waitFor();
    server.clock.advance({ days: 1 });

    await page.getByRole('button', { name: 'Tải lại dữ liệu' }).click();
    const dialog = page.getByRole('dialog', { name: 'Phiên đăng nhập đã kết thúc' });
    await dialog.getByLabel('Mật khẩu').fill(getCredentials('admin').password);
    await dialog.getByRole('button', { name: 'Đăng nhập' }).click();

    await expect(dialog).toBeHidden();
    await expect(page.getByLabel('Số tổng đài')).toHaveValue('1900 0001');
});
