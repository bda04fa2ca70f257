import { palette, partnerRoutes } from '@kho-zin/contract';
import { drawShopPicture } from '../../dev/server/sample-data/partners/shop-picture';
import { createPhotoFile, createUser } from '../../server/test/support';
import {
    createPartner,
    createVoucherFixture,
    suspendPartner,
    TEST_PARTNER_LISTING
} from '../../server/test/support/partners';
import { captureScreen, expect, getField, test } from '../support';
import { chooseOption, clickButton, getVisibleText } from '../support/controls';

const VARIANTS = [
    { suffix: '', options: {} },
    { suffix: '-dark', options: { colorScheme: 'dark' } },
    { suffix: '-narrow', options: { width: 320 } }
] as const;

for (const { suffix, options } of VARIANTS) {
    test(`vouchers and directory${suffix}`, async ({ openApp }) => {
        const page = await openApp({ account: 'retail', path: '/vouchers', ...options });
        const firstCard = page.getByTestId('voucher-card').first();
        for (const [status, label] of Object.entries({ void: 'Đã hủy', redeemed: 'Đã dùng', issued: 'Chưa dùng' })) {
            await page.getByRole('tab', { name: label }).click();
            await expect(firstCard).toContainText(label);
            if (status !== 'void') await captureScreen(page, `partners-vouchers-${status}${suffix}`);
            await firstCard.getByText(/^SV-/).click();
            await captureScreen(page, `partners-voucher-${status}${suffix}`);
            await clickButton(page, 'Quay lại');
        }
        await clickButton(firstCard, 'Tìm điểm lắp đặt');
        await captureScreen(page, `partners-directory${suffix}`);
        await chooseOption(page, 'Phường An Đông', 'Dĩ An');
        await captureScreen(page, `partners-directory-empty${suffix}`);
    });

    test(`gold board${suffix}`, async ({ openApp }) => {
        await captureScreen(await openApp({ path: '/consultants', ...options }), `partners-gold-board${suffix}`);
    });

    test(`partner mode${suffix}`, async ({ openApp, api, server }) => {
        const { items } = await (await api('retail')).call(partnerRoutes.listVouchers, { query: { status: 'issued' } });
        const page = await openApp({ account: 'partner', path: '/partner/redeem', ...options });
        const codeField = getField(page, 'Mã phiếu lắp đặt');
        await captureScreen(page, `partners-redeem-idle${suffix}`);
        await codeField.fill(items[0]!.code);
        await expect(page.getByTestId('voucher-preview')).toBeVisible();
        await codeField.focus();
        await captureScreen(page, `partners-redeem${suffix}`);

        const { voucher } = await createVoucherFixture(server);
        await codeField.fill(voucher.code);
        await clickButton(page, 'Xác nhận đã lắp đặt');
        await expect(page.getByTestId('reward-card')).toBeVisible();
        await captureScreen(page, `partners-redeem-reward${suffix}`);
        await clickButton(page, 'Nhận phiếu khác');
        await codeField.fill(voucher.code);
        await expect(getVisibleText(page, 'Phiếu đã được dùng')).toBeVisible();
        await captureScreen(page, `partners-redeem-refused${suffix}`);

        await clickButton(page, /Xem tất cả/);
        await captureScreen(page, `partners-history${suffix}`);
        await page.getByRole('tab', { name: 'Lắp đặt của tiệm' }).click();
        await captureScreen(page, `partners-history-shop${suffix}`);
        await getVisibleText(page, 'Tài khoản').click();
        await captureScreen(page, `partners-account${suffix}`);
        await clickButton(page, /Thợ của tiệm/);
        await captureScreen(page, `partners-team${suffix}`);
        await clickButton(page, 'Quay lại');
        await clickButton(page, /Sửa thông tin tiệm/);
        await captureScreen(page, `partners-listing${suffix}`);
    });

    test(`partner application${suffix}`, async ({ openApp, api, server }) => {
        const applicant = await createUser(server);
        const page = await openApp({ account: applicant, path: '/partner-application', ...options });
        await captureScreen(page, `partners-application-offer${suffix}`);

        const bytes = await drawShopPicture(TEST_PARTNER_LISTING.name, palette.brand, 'scooter-blue');
        const photo = await applicant.call(partnerRoutes.uploadPartnerPhoto, { file: { bytes, name: 'shop.jpg' } });
        const { id, version } = await applicant.call(partnerRoutes.submitPartnerApplication, {
            body: { ...TEST_PARTNER_LISTING, photoIds: [photo.id] }
        });
        const admin = await api('admin');
        await admin.call(partnerRoutes.decidePartnerStatus, {
            params: { id },
            body: { action: 'request_info', version, reason: 'Cần thêm ảnh khu sửa chữa và dụng cụ.' }
        });
        await expect(page.getByRole('heading', { name: 'Hồ sơ cần bổ sung' })).toBeVisible();
        await page.reload();
        await expect(page.getByRole('heading', { name: 'Hồ sơ cần bổ sung' })).toBeVisible();
        await captureScreen(page, `partners-application-status${suffix}`);
        await clickButton(page, 'Bổ sung và gửi lại');
        await page.getByText('Kinh nghiệm, số thợ').scrollIntoViewIfNeeded();
        await captureScreen(page, `partners-application-form${suffix}`);
    });
}

test('voucher scanner', async ({ openApp }) => {
    const cameraImage = (await createPhotoFile()).bytes;
    const page = await openApp({ account: 'partner', path: '/partner/redeem', cameraImage });
    await clickButton(page, 'Quét mã');
    await expect(page.getByText('Đưa mã QR trên điện thoại')).toBeVisible();
    await captureScreen(page, 'partners-scanner');
});

test('suspended partner', async ({ openApp, api, server }) => {
    const partner = await createPartner(server);
    await suspendPartner(await api('admin'), partner);
    await captureScreen(await openApp({ account: partner.owner, path: '/partner/redeem' }), 'partners-suspended');
});

test('partner pages of the panel', async ({ openPanel }) => {
    const page = await openPanel({ path: '/partners' });
    await captureScreen(page, 'panel-partners');
    await page.getByText('Hồ sơ chờ duyệt').click();
    await page.getByRole('button', { name: 'Xem hồ sơ' }).first().click();
    await expect(page.getByRole('img', { name: 'Ảnh tiệm 2' })).toBeVisible();
    await captureScreen(page, 'panel-partner-application');
    await page.keyboard.press('Escape');
    await page.getByText('Lượt lắp đặt', { exact: true }).click();
    await expect(page.getByText('Mã còn trống')).toBeVisible();
    await captureScreen(page, 'panel-redemptions', { fullPage: true });
    await page.getByRole('link', { name: 'Sửa xe Bến Thành' }).first().click();
    await expect(page.getByRole('heading', { name: 'Sửa xe Bến Thành' })).toBeVisible();
    await captureScreen(page, 'panel-partner');
    await page
        .getByRole('button', { name: /^Thao tác/ })
        .first()
        .click();
    await page.getByRole('menuitem').click();
    await captureScreen(page, 'panel-redemption-reversal');
    await page.keyboard.press('Escape');
    await page.getByRole('link', { name: 'Bảng vàng tư vấn' }).click();
    await expect(page.getByText('Bàn tư vấn Yamaha')).toBeVisible();
    await captureScreen(page, 'panel-consultants');
});
