import { authRoutes, storeRoutes } from '@kho-zin/contract';
import type { Page } from '@playwright/test';
import { drawSampleLicense } from '../../dev/server/sample-data/store-pictures';
import { createUser } from '../../server/test/support';
import { TEST_STORE_IDENTITY } from '../../server/test/support/store-applications';
import { captureScreen, expect, test } from '../support';

const VARIANTS = [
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

test('store pages', async ({ openApp }) => {
    const page = await openApp({ account: 'c04', path: '/stores' });
    await captureScreen(page, 'stores-list');
    await clickButton(page, 'Phụ tùng Chợ Lớn');
    await expect(page.getByTestId('product-card').filter({ visible: true }).first()).toBeVisible();
    await captureScreen(page, 'stores-page');
    for (const [tabName, screenName] of [
        ['Đánh giá', 'reviews'],
        ['Giới thiệu', 'about']
    ]) {
        const tab = page.getByRole('tab', { name: tabName });
        await tab.click();
        await expect(page.getByRole('progressbar')).toHaveCount(0);
        await tab.evaluate((element) => element.scrollIntoView({ block: 'start' }));
        await captureScreen(page, `stores-${screenName}`);
    }
});

test('dealer store tab', async ({ openApp }) => {
    const page = await openApp({ account: 'staff', path: '/dealer/store' });
    await captureScreen(page, 'stores-dealer');
    await captureLinkedScreen(page, 'Đối soát điểm', 'stores-statement');
    await captureLinkedScreen(page, 'Đánh giá của khách', 'stores-dealer-reviews');
    await clickButton(page, 'Nhân viên');
    await clickButton(page, 'Tạo mã mời');
    await expect(page.getByTestId('invitation-code')).toBeVisible();
    await captureScreen(page, 'stores-team');
    await clickButton(page, 'Thu hồi mã');
    await page.getByRole('alertdialog').getByRole('button', { name: 'Thu hồi' }).click();
    await expect(page.getByTestId('invitation-code')).toBeHidden();
});

test('store settings', async ({ openApp }) => {
    const page = await openApp({ account: 'otherStaff', path: '/dealer/settings' });
    await captureScreen(page, 'stores-settings');
    await captureLinkedScreen(page, 'Gian hàng', 'stores-storefront');
    await captureLinkedScreen(page, 'Phí giao hàng', 'stores-fees');
    await clickButton(page, 'Tài khoản nhận tiền');
    await captureScreen(page, 'stores-bank');
    await captureScreen(await openApp({ account: 'staff', path: '/dealer/settings/bank/new' }), 'stores-bank-form');
});

test('store application', async ({ openApp, api, server }) => {
    const applicant = await createUser(server);
    const page = await openApp({ account: applicant, path: '/store-application' });
    await captureScreen(page, 'stores-apply');
    await captureLinkedScreen(page, 'Bắt đầu đăng ký', 'stores-apply-form');
    await clickButton(page, 'Tôi có mã mời');
    await captureScreen(page, 'stores-join');

    const file = { bytes: await drawSampleLicense(TEST_STORE_IDENTITY), name: 'license.jpg' };
    const { id, version } = await applicant.call(storeRoutes.submitStoreApplication, {
        body: TEST_STORE_IDENTITY,
        file
    });
    await expect(page.getByRole('heading', { name: 'Hồ sơ đang chờ xác minh' })).toBeVisible();
    await captureScreen(page, 'stores-apply-waiting');
    const admin = await api('admin');
    await admin.call(storeRoutes.declineStore, {
        params: { id },
        body: { version, reason: 'Ảnh giấy phép bị mờ hoặc thiếu góc' }
    });
    await page.reload();
    await captureScreen(page, 'stores-apply-declined');

    const resubmitted = await applicant.call(storeRoutes.resubmitStoreApplication, { body: TEST_STORE_IDENTITY });
    await admin.call(storeRoutes.verifyStore, { params: { id }, body: { version: resubmitted.version } });
    await page.reload();
    await captureScreen(page, 'stores-apply-verified');
    await clickButton(page, 'Vào chế độ đại lý');
    await captureScreen(page, 'stores-dealer-new');
    await admin.call(storeRoutes.suspendStore, { params: { id }, body: { reason: 'Theo yêu cầu của cửa hàng' } });
    await captureScreen(await openApp({ path: `/stores/${id}` }), 'stores-page-suspended');
});

for (const { suffix, options } of VARIANTS) {
    test(`store page and dealer tab${suffix}`, async ({ openApp, api }) => {
        const { storeId } = await (await api('staff')).call(authRoutes.getCurrentUser);
        const page = await openApp({ account: 'c04', path: `/stores/${storeId}`, ...options });
        await expect(page.getByTestId('product-card').filter({ visible: true }).first()).toBeVisible();
        await captureScreen(page, `stores-page${suffix}`);
        await captureScreen(
            await openApp({ account: 'staff', path: '/dealer/store', ...options }),
            `stores-dealer${suffix}`
        );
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
