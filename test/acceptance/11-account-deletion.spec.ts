import { authRoutes } from '@kho-zin/contract';
import type { Page } from '@playwright/test';
import { findUserRecord } from '../../server/src/services/users';
import { createUser, runJob, type TestUser } from '../../server/test/support';
import { createOrderFixture } from '../../server/test/support/orders';
import { expect, getField, submitSignIn, test } from '../support';

async function requestDeletion(page: Page, { password }: TestUser) {
    await page.getByRole('button', { name: 'Tiếp tục xóa tài khoản' }).click();
    await getField(page, 'Mật khẩu hiện tại').fill(password);
    await page.getByRole('button', { name: 'Xóa tài khoản của tôi' }).click();
    await expect(page.getByRole('heading', { name: 'Tài khoản đang chờ xóa' })).toBeVisible();
}

test('sign-in within 24 hours of a deletion request offers to cancel it', async ({ openApp, server }) => {
    const user = await createUser(server);
    await requestDeletion(await openApp({ account: user, path: '/account/deletion' }), user);

    server.clock.advance({ hours: 23 });
    const page = await openApp({ path: '/sign-in' });
    await submitSignIn(page, user);
    await page.getByRole('alertdialog').getByRole('button', { name: 'Hủy yêu cầu xóa' }).click();
    await expect(page.getByText('Đã hủy yêu cầu xóa.')).toBeVisible();

    server.clock.advance({ hours: 2 });
    await runJob(server, 'erase-accounts');
    expect((await user.call(authRoutes.getCurrentUser)).deletionRequestedAt).toBeNull();
});

test('24 hours after the request, sign-in fails and the job erases the account', async ({ openApp, server }) => {
    const { buyer, order } = await createOrderFixture(server);
    const accountPage = await openApp({ account: buyer, path: '/account' });
    await accountPage.getByRole('button', { name: 'Xóa tài khoản' }).click();
    await expect(accountPage.getByRole('button', { name: order.code })).toContainText('Sẽ bị hủy');
    await requestDeletion(accountPage, buyer);

    server.clock.advance({ hours: 24 });
    const signInPage = await openApp({ path: '/sign-in' });
    await submitSignIn(signInPage, buyer);
    await expect(signInPage.getByText('Số điện thoại, e-mail hoặc mật khẩu chưa đúng.')).toBeVisible();

    await runJob(server, 'erase-accounts');
    expect(await findUserRecord(server.context.db, buyer.id)).toBeUndefined();
    await expect(accountPage.getByText('Phiên đăng nhập đã kết thúc.')).toBeVisible();
});
