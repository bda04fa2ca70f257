import { partnerRoutes } from '@kho-zin/contract';
import { createUser } from '../server/test/support';
import { createPartner, createVoucherFixture, redeemVoucher } from '../server/test/support/partners';
import { expect, getField, test } from './support';
import { chooseOption, clickButton, getVisibleText, pickPhoto } from './support/controls';

test('a shop applies, answers a request, is certified and takes its first voucher', async ({
    openApp,
    openPanel,
    server
}) => {
    const app = await openApp({ account: await createUser(server), path: '/partner-application' });
    const panel = await openPanel({ path: '/partners/applications' });
    const applicationRow = panel.getByRole('row', { name: /Sửa xe Tràng An/ });

    await test.step('the owner applies with a photo', async () => {
        await clickButton(app, 'Bắt đầu đăng ký');
        await getField(app, 'Tên tiệm').fill('Sửa xe Tràng An');
        await getField(app, 'Số điện thoại của tiệm').fill('0900 000 051');
        await getField(app, 'Giờ mở cửa').fill('07:00 – 19:00');
        await chooseOption(app, 'Tỉnh, thành phố', 'Hà Nội');
        await chooseOption(app, 'Phường, xã', 'Ba Đình');
        await getField(app, 'Số nhà, tên đường').fill('1 Đường Mẫu');
        await pickPhoto(app, 'Thêm ảnh');
        await expect(app.getByRole('button', { name: 'Xóa ảnh 1' })).toBeVisible();
        await clickButton(app, 'Gửi hồ sơ');
        await expect(app.getByRole('heading', { name: 'Hồ sơ đang chờ duyệt' })).toBeVisible();
    });

    await test.step('an admin asks for another photo, and the owner adds it', async () => {
        await clickButton(applicationRow, 'Xem hồ sơ');
        await clickButton(panel, 'Yêu cầu bổ sung');
        await panel.getByLabel('Nội dung cần bổ sung').fill('Cần ảnh bàn nâng');
        await clickButton(panel, 'Gửi yêu cầu');
        await expect(getVisibleText(app, 'Cần ảnh bàn nâng')).toBeVisible();
        await clickButton(app, 'Bổ sung và gửi lại');
        await pickPhoto(app, 'Thêm ảnh');
        await expect(app.getByRole('button', { name: 'Xóa ảnh 2' })).toBeVisible();
        await clickButton(app, 'Gửi hồ sơ');
    });

    await test.step('the admin certifies the shop', async () => {
        await clickButton(applicationRow, 'Xem hồ sơ');
        await expect(panel.getByRole('img', { name: 'Ảnh tiệm 2' })).toBeVisible();
        await clickButton(panel, 'Chứng nhận');
        await clickButton(app, 'Vào chế độ đối tác');
        await expect(getVisibleText(app, 'Đối tác · Mã DT-')).toBeVisible();
    });

    await test.step('the owner redeems a voucher and switches to buying', async () => {
        const { voucher } = await createVoucherFixture(server);
        await getField(app, 'Mã phiếu lắp đặt').fill(voucher.code.slice(3));
        await clickButton(app, 'Xác nhận đã lắp đặt');
        await clickButton(app, 'Dùng điểm mua phụ tùng');
        await expect(getVisibleText(app, 'Trang chủ')).toBeVisible();
    });
});

test('an owner edits the listing, and a mechanic joins by invitation', async ({ openApp, server }) => {
    const { owner } = await createPartner(server);
    const ownerApp = await openApp({ account: owner, path: '/partner/account' });
    await clickButton(ownerApp, /Sửa thông tin tiệm/);
    await getField(ownerApp, 'Giờ mở cửa').fill('Mở cả đêm');
    await clickButton(ownerApp, 'Lưu thay đổi');
    await expect(ownerApp.getByTestId('partner-card')).toContainText('Mở cả đêm');

    await clickButton(ownerApp, /Thợ của tiệm/);
    await clickButton(ownerApp, 'Tạo mã mời');
    const code = await ownerApp.getByText(/^\w{4}-\w{4}$/).innerText();
    const mechanicApp = await openApp({ account: await createUser(server), path: '/partner-application' });
    await clickButton(mechanicApp, /Tôi có mã mời/);
    await getField(mechanicApp, 'Mã mời').fill(code);
    await clickButton(mechanicApp, 'Tham gia');
    await clickButton(mechanicApp, 'Vào chế độ đối tác');
    await expect(getField(mechanicApp, 'Mã phiếu lắp đặt')).toBeVisible();
    await expect(getVisibleText(ownerApp, '2 thành viên')).toBeVisible();
});

test("a voucher's directory starts at the delivery ward", async ({ openApp, server }) => {
    const { buyer } = await createVoucherFixture(server);
    const page = await openApp({ account: buyer, path: '/vouchers' });
    await clickButton(page, 'Tìm điểm lắp đặt');
    await expect(page.getByRole('button', { name: 'Phường Ba Đình', exact: true })).toBeVisible();
    await expect(page.getByTestId('partner-card').first()).toContainText('Phường Ba Đình');
});

test("a suspension in the panel closes the partner's open redeem tab", async ({ openApp, openPanel, server }) => {
    const { id, owner } = await createPartner(server);
    const app = await openApp({ account: owner, path: '/partner/redeem' });
    await expect(getField(app, 'Mã phiếu lắp đặt')).toBeVisible();
    const panel = await openPanel({ path: `/partners/${id}` });
    await clickButton(panel, 'Tạm ngưng');
    await panel.getByRole('dialog').getByRole('textbox').fill('Thu tiền công');
    await clickButton(panel.getByRole('dialog'), 'Tạm ngưng');

    await expect(getVisibleText(app, 'Lý do: Thu tiền công')).toBeVisible();
    await expect(getField(app, 'Mã phiếu lắp đặt')).toBeHidden();
});

test('a reversal in the panel gives the buyer a new voucher', async ({ openApp, openPanel, server }) => {
    const [{ buyer, voucher }, partner] = await Promise.all([createVoucherFixture(server), createPartner(server)]);
    await redeemVoucher(partner.owner, voucher);
    const app = await openApp({ account: buyer, path: `/vouchers/${voucher.code}` });
    const panel = await openPanel({ path: '/partners/redemptions' });
    await clickButton(panel, `Thao tác: ${voucher.code}`);
    await panel.getByRole('menuitem', { name: 'Thu hồi lượt lắp đặt' }).click();
    await panel.getByLabel('Lý do').fill('Khách chưa lắp');
    await clickButton(panel, 'Thu hồi');
    await expect(panel.getByRole('row', { name: voucher.code })).toContainText('Đã thu hồi');

    await clickButton(app, 'Mở phiếu mới');
    await expect(app.getByTestId('voucher-ticket').filter({ visible: true })).toContainText('Chưa dùng');
});

test('the panel warns when half the voucher codes are taken', async ({ openPanel }) => {
    const panel = await openPanel({ path: '/consultants' });
    const usage = { takenCount: 500_000, issuedCount: 0, redeemedCount: 0, isRunningLow: true };
    await panel.route(`**${partnerRoutes.getVoucherCodeUsage.path}*`, (route) => route.fulfill({ json: usage }));
    await panel.getByRole('link', { name: /^Đối tác/ }).click();
    await expect(panel.getByRole('alert')).toContainText('Đã cấp 500.000 trong 1.000.000 mã');
});

test('a consultant added in the panel leads the gold board', async ({ openApp, openPanel }) => {
    const panel = await openPanel({ path: '/consultants' });
    await clickButton(panel, 'Thêm tư vấn viên');
    const dialog = panel.getByRole('dialog');
    await dialog.getByLabel('Tên').fill('Bàn tư vấn lốp');
    await dialog.getByLabel('Chuyên môn').fill('Lốp và vành');
    await dialog.getByLabel('Thứ tự').fill('1');
    await dialog.getByLabel('Số điện thoại').fill('0900000052');
    await dialog.getByLabel('Số điện thoại').press('Enter');
    await expect(panel.getByRole('row', { name: /Bàn tư vấn lốp/ })).toBeVisible();

    const app = await openApp({ path: '/consultants' });
    await expect(app.getByTestId('consultant-card').first()).toHaveText(
        /Bàn tư vấn lốp.*Lốp và vành.*Gọi 0900 000 052/
    );
});
