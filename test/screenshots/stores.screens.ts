import { authRoutes, storeRoutes } from '@kho-zin/contract';
import type { Page } from '@playwright/test';
import { drawSampleLicense } from '../../dev/server/sample-data/store-pictures';
import { createUser } from '../../server/test/support';
import { TEST_STORE_IDENTITY } from '../../server/test/support/store-applications';
import { captureScreen, expect, test } from '../support';

const VARIANTS = [
    { suffix: '', options: {} },
    { suffix: '-dark', options: { colorScheme: 'dark' } },
    { suffix: '-narrow', options: { width: 320 } }
] as const;

function clickButton(page: Page, name: string) {
    return page.getByRole('button', { name }).first().click();
}

/** Opens the screen behind a button, captures it and returns. */
async function captureLinkedScreen(page: Page, buttonName: string, screenName: string) {
    await clickButton(page, buttonName);
    await captureScreen(page, screenName);
    await clickButton(page, 'Quay lại');
}

for (const { suffix, options } of VARIANTS) {
    test(`store pages${suffix}`, async ({ openApp }) => {
        const page = await openApp({ account: 'c04', path: '/stores', ...options });
        await captureScreen(page, `stores-list${suffix}`);
        await clickButton(page, 'Phụ tùng Chợ Lớn');
        await expect(page.getByTestId('product-card').filter({ visible: true }).first()).toBeVisible();
        await captureScreen(page, `stores-page${suffix}`);
        for (const [tabName, screenName] of [
            ['Đánh giá', 'reviews'],
            ['Giới thiệu', 'about']
        ]) {
            const tab = page.getByRole('tab', { name: tabName });
            await tab.click();
            await expect(page.getByRole('progressbar')).toHaveCount(0);
            await tab.evaluate((element) => element.scrollIntoView({ block: 'start' }));
            await captureScreen(page, `stores-${screenName}${suffix}`);
        }
    });

    test(`dealer store tab${suffix}`, async ({ openApp }) => {
        const page = await openApp({ account: 'staff', path: '/dealer/store', ...options });
        await captureScreen(page, `stores-dealer${suffix}`);
        await captureLinkedScreen(page, 'Đối soát điểm', `stores-statement${suffix}`);
        await captureLinkedScreen(page, 'Đánh giá của khách', `stores-dealer-reviews${suffix}`);
        await clickButton(page, 'Nhân viên');
        await clickButton(page, 'Tạo mã mời');
        await expect(page.getByTestId('invitation-code')).toBeVisible();
        await captureScreen(page, `stores-team${suffix}`);
        await clickButton(page, 'Thu hồi mã');
        await page.getByRole('alertdialog').getByRole('button', { name: 'Thu hồi' }).click();
        await expect(page.getByTestId('invitation-code')).toBeHidden();
    });

    test(`store settings${suffix}`, async ({ openApp }) => {
        const page = await openApp({ account: 'otherStaff', path: '/dealer/settings', ...options });
        await captureScreen(page, `stores-settings${suffix}`);
        await captureLinkedScreen(page, 'Gian hàng', `stores-storefront${suffix}`);
        await captureLinkedScreen(page, 'Phí giao hàng', `stores-fees${suffix}`);
        await clickButton(page, 'Tài khoản nhận tiền');
        await captureScreen(page, `stores-bank${suffix}`);
        await captureScreen(
            await openApp({ account: 'staff', path: '/dealer/settings/bank/new', ...options }),
            `stores-bank-form${suffix}`
        );
    });

    test(`store application${suffix}`, async ({ openApp, api, server }) => {
        const applicant = await createUser(server);
        const page = await openApp({ account: applicant, path: '/store-application', ...options });
        await captureScreen(page, `stores-apply${suffix}`);
        await captureLinkedScreen(page, 'Bắt đầu đăng ký', `stores-apply-form${suffix}`);
        await clickButton(page, 'Tôi có mã mời');
        await captureScreen(page, `stores-join${suffix}`);

        const file = { bytes: await drawSampleLicense(TEST_STORE_IDENTITY), name: 'license.jpg' };
        const { id, version } = await applicant.call(storeRoutes.submitStoreApplication, {
            body: TEST_STORE_IDENTITY,
            file
        });
        await expect(page.getByRole('heading', { name: 'Hồ sơ đang chờ xác minh' })).toBeVisible();
        await captureScreen(page, `stores-apply-waiting${suffix}`);
        const admin = await api('admin');
        await admin.call(storeRoutes.declineStore, {
            params: { id },
            body: { version, reason: 'Ảnh giấy phép bị mờ hoặc thiếu góc' }
        });
        await page.reload();
        await captureScreen(page, `stores-apply-declined${suffix}`);

        const resubmitted = await applicant.call(storeRoutes.resubmitStoreApplication, { body: TEST_STORE_IDENTITY });
        await admin.call(storeRoutes.verifyStore, { params: { id }, body: { version: resubmitted.version } });
        await page.reload();
        await captureScreen(page, `stores-apply-verified${suffix}`);
        await clickButton(page, 'Vào chế độ đại lý');
        await captureScreen(page, `stores-dealer-new${suffix}`);
        await admin.call(storeRoutes.suspendStore, { params: { id }, body: { reason: 'Theo yêu cầu của cửa hàng' } });
        await captureScreen(await openApp({ path: `/stores/${id}`, ...options }), `stores-page-suspended${suffix}`);
    });
}

test('panel stores', async ({ openPanel, api }) => {
    const page = await openPanel({ path: '/stores' });
    await captureScreen(page, 'panel-stores');
    await page.getByRole('link', { name: 'Tài khoản nhận tiền' }).click();
    await expect(page.getByText('Tài khoản cũ')).toBeVisible();
    await captureScreen(page, 'panel-stores-bank-changes');
    await page.getByRole('link', { name: 'Hồ sơ chờ xác minh' }).click();
    await clickButton(page, 'Xem hồ sơ');
    await expect(page.getByRole('img', { name: 'Giấy phép kinh doanh' })).toBeVisible();
    await captureScreen(page, 'panel-stores-application');
    const { storeId } = await (await api('staff')).call(authRoutes.getCurrentUser);
    await captureScreen(await openPanel({ path: `/stores/${storeId}` }), 'panel-store', { fullPage: true });
});
