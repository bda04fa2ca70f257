import { authRoutes } from '@kho-zin/contract';
import type { Page } from '@playwright/test';
import { createUser, TEST_TAX_CODE } from '../server/test/support';
import { expect, getField, submitSignIn, test } from './support';
import { getButton } from './support/controls';

async function choosePlace(page: Page, fieldName: string, query: string) {
    await page.getByRole('button', { name: new RegExp(`^${fieldName}`) }).click();
    await page.getByRole('dialog').getByRole('searchbox').fill(query);
    await page.getByRole('radio', { name: query }).first().click();
}

test('a buyer adds, edits and deletes an address', async ({ openApp, server }) => {
    const page = await openApp({ account: await createUser(server), path: '/account' });
    const card = page.getByTestId('address-card');
    await getButton(page, 'Sổ địa chỉ').click();
    await getButton(page, 'Thêm địa chỉ').click();
    await getField(page, 'Số điện thoại').fill('+84 900 000 061');
    await choosePlace(page, 'Tỉnh, thành phố', 'Hà Nội');
    await choosePlace(page, 'Phường, xã', 'Ba Đình');
    await getField(page, 'Số nhà, tên đường').fill('9 Ngõ 20');
    await getButton(page, 'Lưu địa chỉ').click();
    await expect(card).toContainText('0900 000 061 · 9 Ngõ 20, Phường Ba Đình, TP. Hà Nội');

    await card.click();
    await getField(page, 'Tên người nhận').fill('Kho Ba Đình');
    await getButton(page, 'Lưu địa chỉ').click();
    await expect(card).toContainText('Kho Ba Đình');

    await card.click();
    await getButton(page, 'Xóa địa chỉ').click();
    await page.getByRole('alertdialog').getByRole('button', { name: 'Xóa địa chỉ' }).click();
    await expect(page.getByText('Chưa có địa chỉ nào')).toBeVisible();
});

test('a changed name shows on the account card', async ({ openApp, server }) => {
    const page = await openApp({ account: await createUser(server), path: '/account' });
    await getButton(page, 'Hồ sơ và bảo mật').click();
    await getButton(page, 'Đổi tên').click();
    await getField(page, 'Tên của bạn hoặc tên tiệm').fill('Gara Cầu Đỏ');
    await getButton(page, 'Lưu').click();
    await getButton(page, 'Quay lại').click();
    await expect(page.getByRole('button', { name: 'Gara Cầu Đỏ' })).toBeVisible();
});

test('without an SMS gateway, a phone-only account is led to add an e-mail', async ({ openApp, server, api }) => {
    const account = { login: '0900000062', password: 'mật khẩu thử 62' };
    const email = 'tiem62@example.test';
    await (await api()).call(authRoutes.register, { body: { ...account, displayName: 'Tiệm thử' } });
    const page = await openApp({ account, path: '/health' });
    // The dev server always has an SMS stand-in.
    await page.route('**/api/v1/settings', (route) =>
        route.fulfill({ json: { hotline: null, installRewardPoints: 20_000, isSmsAvailable: false } })
    );
    await page.goto('/account');
    await getButton(page, 'Thêm e-mail').click();
    await getField(page, 'E-mail').fill(email);
    await getField(page, 'Mật khẩu hiện tại').fill(account.password);
    await getButton(page, 'Gửi mã xác nhận').click();

    await expect(getField(page, 'Mã xác nhận')).toBeVisible();
    const code = server.outbox.messages.find(({ to }) => to === email)!.text.match(/\d{6}/)![0];
    await getField(page, 'Mã xác nhận').fill(code);
    await getButton(page, 'Xác nhận').click();
    await getButton(page, 'Hồ sơ và bảo mật').click();
    await expect(page.getByRole('button', { name: email })).toContainText('Đã xác minh');
});

test('invoice details are saved once the tax code is right', async ({ openApp, server }) => {
    const user = await createUser(server);
    const page = await openApp({ account: user, path: '/account/invoice' });
    await getField(page, 'Mã số thuế').fill('9900000017');
    await getField(page, 'Tên công ty, hộ kinh doanh').fill('Công ty Mẫu');
    await getField(page, 'Địa chỉ xuất hóa đơn').fill('1 Đường Mẫu');
    await expect(page.getByText('Mã số thuế chưa đúng')).toBeVisible();

    await getField(page, 'Mã số thuế').fill('99.000 000 16');
    await getButton(page, 'Lưu').click();
    await expect(page.getByText('Đã lưu thông tin hóa đơn.')).toBeVisible();
    expect((await user.call(authRoutes.getCurrentUser)).vat).toEqual({
        taxCode: TEST_TAX_CODE,
        company: 'Công ty Mẫu',
        address: '1 Đường Mẫu'
    });
});

test('a password change signs the other devices out', async ({ openApp, server }) => {
    const user = await createUser(server);
    const page = await openApp({ account: user, path: '/account/profile' });
    await getButton(page, 'Đổi mật khẩu').click();
    await getField(page, 'Mật khẩu hiện tại').fill(user.password);
    await getField(page, 'Mật khẩu mới').fill('mật khẩu mới 63');
    await getButton(page, 'Lưu mật khẩu mới').click();
    await getButton(page, 'Thiết bị đã đăng nhập').click();
    await expect(page.getByText('Không có thiết bị nào khác')).toBeVisible();
});

test('a user signs out one device and then all the others', async ({ openApp, server, api }) => {
    const { login, password } = await createUser(server);
    await (await api()).call(authRoutes.signIn, { body: { login, password, deviceName: 'Máy kho' } });
    const page = await openApp({ account: { login, password }, path: '/account/devices' });
    const confirmButton = page.getByRole('alertdialog').getByRole('button', { name: 'Đăng xuất' });

    await getButton(page, 'Đăng xuất Máy kho').click();
    await confirmButton.click();
    await expect(page.getByTestId('device-card')).toHaveCount(2);

    await getButton(page, 'Đăng xuất các máy khác').click();
    await confirmButton.click();
    await expect(page.getByTestId('device-card')).toHaveCount(1);
});

test('a language chosen before sign-in is saved to the account', async ({ openApp, server }) => {
    const user = await createUser(server);
    const page = await openApp({ path: '/account' });
    await getButton(page, 'Ngôn ngữ và giao diện').click();
    await page.getByRole('radio', { name: 'English' }).click();
    await getButton(page, 'Back').click();
    await getButton(page, 'Sign in').click();
    await page.getByRole('textbox', { name: 'e-mail' }).fill(user.login);
    await getField(page, 'Password').fill(user.password);
    await getField(page, 'Password').press('Enter');
    await expect.poll(async () => (await user.call(authRoutes.getCurrentUser)).language).toBe('en');
});

test('the chosen theme survives a restart', async ({ openApp }) => {
    const page = await openApp({ path: '/preferences' });
    await page.getByRole('radio', { name: 'Tối' }).click();
    await page.reload();
    await expect(page.getByRole('heading', { name: 'Ngôn ngữ và giao diện' })).toHaveCSS('color', 'rgb(250, 250, 250)');
});

test('a guest signs in from the Account tab and signs out again', async ({ openApp }) => {
    const page = await openApp({ path: '/account' });
    await getButton(page, 'Đăng nhập').click();
    await submitSignIn(page, 'c04');
    await expect(page.getByRole('button', { name: 'Hạng giá' })).toContainText('C04');

    await getButton(page, 'Đăng xuất').click();
    await page.getByRole('alertdialog').getByRole('button', { name: 'Đăng xuất' }).click();
    await page.getByRole('tab', { name: 'Tài khoản' }).click();
    await expect(page.getByText('Chào mừng đến Kho Zin')).toBeVisible();
});
