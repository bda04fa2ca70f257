import { authRoutes } from '@kho-zin/contract';
import { createUser } from '../../server/test/support';
import { expect, test } from '../support';
import { clickDialogSubmitButton } from '../support/controls';

test('the user search is kept in the URL across a reload', async ({ server, openPanel }) => {
    await createUser(server, { displayName: 'Gara Hồ Tây' });
    const page = await openPanel({ path: '/users' });
    await page.getByRole('searchbox').fill('ho tay');
    await page.waitForURL(/q=ho/);

    await page.reload();

    await expect(page.locator('tbody tr')).toHaveText([/Gara Hồ Tây/]);
});

test('a points deduction appears in the ledger', async ({ server, openPanel }) => {
    const user = await createUser(server, { points: 50_000 });
    const page = await openPanel({ path: `/users/${user.id}` });
    await page.getByRole('button', { name: 'Điều chỉnh điểm' }).click();
    await page.getByText('Trừ điểm').click();
    await page.getByLabel('Số điểm').fill('20.000');
    await page.getByLabel('Ghi chú').fill('Cộng nhầm');

    await clickDialogSubmitButton(page);

    await expect(page.getByRole('row', { name: /Cộng nhầm/ })).toContainText(/−20\.000.*30\.000/);
});

test('a tier change appears in the audit log with both values', async ({ server, openPanel }) => {
    const user = await createUser(server);
    const page = await openPanel({ path: `/users/${user.id}` });
    await page.getByRole('button', { name: 'Đổi hạng' }).click();
    await page.getByRole('combobox', { name: 'Hạng mới' }).click();
    await page.getByRole('option', { name: 'Hạng C03' }).click();
    await page.getByLabel('Lý do').fill('Hợp đồng năm');
    await clickDialogSubmitButton(page);

    await page.getByRole('link', { name: 'Lịch sử thay đổi' }).click();

    await expect(page.getByRole('row', { name: /Hợp đồng năm/ })).toContainText('Khách lẻ → Hạng C03');
});

test('a suspension signs the user out', async ({ server, openPanel }) => {
    const user = await createUser(server, { displayName: 'Khách bị khóa' });
    const page = await openPanel({ path: `/users/${user.id}` });
    await page.getByRole('button', { name: /Khách bị khóa/ }).click();
    await page.getByRole('menuitem', { name: 'Khóa tài khoản' }).click();
    await page.getByLabel('Lý do').fill('Đặt đơn ảo');

    await clickDialogSubmitButton(page);

    await expect(page.getByText('Đang khóa')).toBeVisible();
    expect((await user.send(authRoutes.getCurrentUser)).status).toBe(401);
});

test('the test mail reaches the mail gateway', async ({ server, openPanel }) => {
    const page = await openPanel({ path: '/settings' });
    await page.getByRole('button', { name: 'Gửi thư thử' }).click();
    await page.getByLabel('Gửi đến e-mail').fill('operator@example.test');

    await clickDialogSubmitButton(page);

    await expect.poll(() => server.outbox.messages.at(-1)?.to).toBe('operator@example.test');
});
