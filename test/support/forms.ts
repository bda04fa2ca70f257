import type { Page } from '@playwright/test';
import { getCredentials, type Account } from './accounts';

/** Unlike `getByLabel`, ignores the fields of the screens that stay mounted under the current one. */
export function getField(page: Page, label: string) {
    return page.getByRole('textbox', { name: label, exact: true });
}

/** Fills and submits the app's open sign-in screen. */
export async function submitSignIn(page: Page, account: Account) {
    const { login, password } = getCredentials(account);
    await getField(page, 'Số điện thoại hoặc e-mail').fill(login);
    await getField(page, 'Mật khẩu').fill(password);
    await page.getByRole('button', { name: 'Đăng nhập', exact: true }).click();
}
