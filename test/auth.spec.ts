import { authRoutes } from '@kho-zin/contract';
import type { Page } from '@playwright/test';
import { createUser } from '../server/test/support';
import { expect, getField, submitSignIn, test } from './support';

const LOGIN_LABEL = 'Số điện thoại hoặc e-mail';

/** Reloads the app and returns the user whom the server recognizes from the stored tokens. */
async function reloadAndGetUser(page: Page) {
    await page.goto('about:blank');
    const response = page.waitForResponse((candidate) => candidate.url().endsWith('/me') && candidate.ok());
    await page.goto('/');
    return (await response).json();
}

test('a guest registers with a phone number', async ({ openApp }) => {
    const page = await openApp({ path: '/sign-in' });
    await getField(page, LOGIN_LABEL).fill('+84 900 000 091');
    await page.getByRole('button', { name: 'Tạo tài khoản miễn phí' }).click();
    await getField(page, 'Tên của bạn hoặc tên tiệm').fill('Tiệm sửa xe Cầu Mới');
    await getField(page, 'Mật khẩu').fill('mật khẩu thử 91');
    await page.getByRole('button', { name: 'Tạo tài khoản', exact: true }).click();
    await page.getByRole('radio', { name: 'Thợ sửa xe' }).click();
    await page.getByRole('button', { name: 'Tiếp tục' }).click();
    await expect(page.getByRole('radiogroup')).toBeHidden();

    expect(await reloadAndGetUser(page)).toMatchObject({
        phone: '0900000091',
        displayName: 'Tiệm sửa xe Cầu Mới',
        businessType: 'mechanic'
    });
});

test('a buyer signs in after mistyping the password', async ({ openApp }) => {
    const page = await openApp({ path: '/sign-in' });
    await submitSignIn(page, { login: 'c04@example.test', password: 'wrong-password' });
    await expect(page.getByText('Số điện thoại, e-mail hoặc mật khẩu chưa đúng.')).toBeVisible();

    await submitSignIn(page, 'c04');
    await expect(getField(page, LOGIN_LABEL)).toBeHidden();

    expect(await reloadAndGetUser(page)).toMatchObject({ email: 'c04@example.test' });
});

test('a forgotten password is replaced with the code from the e-mail', async ({ openApp, server, api }) => {
    const { id, login } = await createUser(server);
    const findCode = () => server.outbox.messages.find(({ to }) => to === login)?.text.match(/\b\d{6}\b/)?.[0];
    const page = await openApp({ path: '/sign-in' });
    await getField(page, LOGIN_LABEL).fill(login);
    await page.getByRole('button', { name: 'Quên mật khẩu?' }).click();
    await page.getByRole('button', { name: 'Gửi mã xác nhận' }).click();

    await expect.poll(findCode).toBeDefined();
    await getField(page, 'Mã xác nhận').fill(findCode()!);
    await getField(page, 'Mật khẩu mới').fill('replacement-password');
    await page.getByRole('button', { name: 'Lưu và đăng nhập' }).click();
    await expect(page.getByText('Đã đổi mật khẩu.')).toBeVisible();

    const session = await (await api()).call(authRoutes.signIn, { body: { login, password: 'replacement-password' } });
    expect(session.user.id).toBe(id);
});

test('an expired access token is renewed without asking for the password', async ({ openApp, server }) => {
    const user = await createUser(server);
    const page = await openApp({ account: user });
    await page.goto('about:blank');
    server.clock.advance({ hours: 2 });

    expect(await reloadAndGetUser(page)).toMatchObject({ id: user.id });
});

test('a password change on another device opens sign-in at once', async ({ openApp, server }) => {
    const user = await createUser(server);
    const page = await openApp({ account: user });
    await reloadAndGetUser(page);

    await user.call(authRoutes.changePassword, {
        body: { currentPassword: user.password, newPassword: 'replacement-password' }
    });

    await expect(page.getByText('Phiên đăng nhập đã kết thúc.')).toBeVisible();
});
