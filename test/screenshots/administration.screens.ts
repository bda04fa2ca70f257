import { runJob } from '../../server/test/support';
import { captureScreen, expect, test } from '../support';

test('panel overview', async ({ openPanel }) => {
    const page = await openPanel({ path: '/' });
    await expect(page.getByText(/^Doanh số ·/)).toBeVisible();
    await captureScreen(page, 'panel-overview', { fullPage: true });
});

test('panel users', async ({ openPanel }) => {
    const page = await openPanel({ path: '/users' });
    await captureScreen(page, 'panel-users');
    await page.getByRole('searchbox').fill('nga bay');
    await page.getByRole('link', { name: 'Tiệm sửa xe Ngã Bảy' }).click();
    await expect(page.getByRole('heading', { name: 'Lịch sử điểm' })).toBeVisible();
    await captureScreen(page, 'panel-user');
    await page.getByRole('button', { name: 'Đổi hạng' }).click();
    await captureScreen(page, 'panel-user-tier');
});

test('panel audit log', async ({ openPanel }) => {
    await captureScreen(await openPanel({ path: '/audit' }), 'panel-audit');
});

test('panel jobs', async ({ server, openPanel }) => {
    await runJob(server, 'delete-expired-records');
    await captureScreen(await openPanel({ path: '/jobs' }), 'panel-jobs');
});
