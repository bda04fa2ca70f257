import { storeRoutes } from '@kho-zin/contract';
import {
    createAdmin,
    createProduct,
    createStore,
    createStoreMember,
    createUser,
    TEST_TAX_CODE
} from '../server/test/support';
import { createStoreApplication } from '../server/test/support/store-applications';
import { expect, getField, test } from './support';
import { clickButton, getVisibleByTestId, getVisibleText, pickPhoto } from './support/controls';
import { fillTracking, markBatchDelivered } from './support/dealer';
import { createBuyer, sendProofPhoto } from './support/orders';
import { requestBankAccount, submitStoreApplication } from './support/store-steps';

test('a store goes from application to a delivered first order through screens alone', async ({
    openApp,
    openPanel,
    server
}) => {
    const owner = await createUser(server);
    const app = await openApp({ account: owner, path: '/store-application' });
    const panel = await openPanel({ path: '/stores/applications' });
    const storeRow = panel.getByRole('row', { name: /Phụ tùng Tràng An/ });

    await test.step('the owner applies', () => submitStoreApplication(app, 'Phụ tùng Tràng An'));

    await test.step('an admin verifies the application', async () => {
        await clickButton(storeRow, 'Xem hồ sơ');
        await expect(panel.getByRole('img', { name: 'Giấy phép kinh doanh' })).toBeVisible();
        await clickButton(panel, 'Xác minh');
        await clickButton(app, 'Vào chế độ đại lý');
    });

    await test.step('the owner sets the fees and requests a bank account', async () => {
        await clickButton(app, /Đặt phí giao hàng/);
        await app.getByRole('textbox', { name: /^Trong/ }).fill('20000');
        await getField(app, 'Tỉnh, thành khác').fill('35000');
        await clickButton(app, 'Lưu thay đổi');
        await requestBankAccount(app, 'Phụ tùng Tràng An');
    });

    await test.step('an admin approves the bank account', async () => {
        await panel.getByRole('link', { name: /Tài khoản nhận tiền/ }).click();
        await clickButton(storeRow, 'Duyệt');
        await clickButton(panel, 'Duyệt tài khoản');
        await expect(app.getByText('Đang dùng', { exact: true })).toBeVisible();
    });

    const staffApp = await openApp({
        account: await createUser(server, { displayName: 'Thủ kho' }),
        path: '/store-application'
    });
    await test.step('a staff member joins with a code', async () => {
        await clickButton(app, 'Quay lại');
        await clickButton(app, /Nhân viên/);
        await clickButton(app, 'Tạo mã mời');
        const code = await app.getByTestId('invitation-code').innerText();
        await clickButton(staffApp, /Tôi có mã mời/);
        await getField(staffApp, 'Mã mời').fill(code);
        await clickButton(staffApp, 'Tham gia');
        await expect(staffApp.getByRole('button', { name: 'Vào chế độ đại lý' })).toBeEnabled();
        await expect(app.getByRole('button', { name: 'Quản lý Thủ kho' })).toBeVisible();
    });

    await test.step('the staff member lists a part', async () => {
        await clickButton(staffApp, 'Vào chế độ đại lý');
        await staffApp.getByRole('tab', { name: 'Kho hàng' }).click();
        await staffApp.getByRole('button', { name: 'Thêm sản phẩm' }).first().click();
        await getField(staffApp, 'Mã phụ tùng').fill('TRANGAN-001');
        await getField(staffApp, 'Tên sản phẩm').fill('Bộ má phanh trước');
        await getField(staffApp, 'Hãng').fill('Honda');
        await getField(staffApp, 'Tồn kho').fill('5');
        await getField(staffApp, 'Giá lẻ').fill('150000');
        await clickButton(staffApp, 'Đăng bán');
        await expect(getVisibleByTestId(staffApp, 'listing-card')).toContainText('TRANGAN-001');
    });

    const buyerApp = await openApp({ account: await createBuyer(server), path: '/search?q=TRANGAN-001' });
    await test.step('a buyer orders the part and sends the transfer photo', async () => {
        await clickButton(
            getVisibleByTestId(buyerApp, 'product-card').filter({ hasText: 'Tràng An' }),
            /^Thêm .* vào giỏ$/
        );
        await clickButton(buyerApp, 'Xem giỏ');
        await clickButton(buyerApp, 'Mua hàng');
        await clickButton(buyerApp, 'Đặt hàng');
        await sendProofPhoto(buyerApp);
    });

    await test.step('the staff member approves the transfer, ships and delivers', async () => {
        await staffApp.getByRole('tab', { name: 'Đơn hàng' }).click();
        await clickButton(staffApp, 'Duyệt thanh toán');
        await clickButton(staffApp, 'Duyệt');
        await clickButton(staffApp, 'Tạo đợt giao');
        await clickButton(staffApp, 'Lưu đợt giao');
        await clickButton(staffApp, 'Gửi hàng đợt 1');
        await fillTracking(staffApp, 'GHTK', 'VD0000000041');
        await clickButton(staffApp, 'Xác nhận gửi hàng');
        await markBatchDelivered(staffApp, 1);
        await expect(getVisibleByTestId(buyerApp, 'order-hero')).toContainText(/Đã giao.*Đã thanh toán 170\.000/);
    });

    expect((await owner.call(storeRoutes.getOwnStore)).store).toMatchObject({
        status: 'verified',
        sameProvinceFee: 20_000,
        otherProvinceFee: 35_000,
        bankAccount: { bankBin: '970436', accountNumber: '0000000041', accountHolder: 'PHU TUNG TRANG AN' }
    });
});

test('an application without a license photo is not sent', async ({ openApp, server }) => {
    const app = await openApp({ account: await createUser(server), path: '/store-application/form' });
    await clickButton(app, 'Gửi hồ sơ');
    await expect(getVisibleText(app, 'Vui lòng thêm ảnh giấy phép')).toBeVisible();
});

test('a declined applicant replaces the license and resubmits', async ({ openApp, server }) => {
    const { applicant, store, params } = await createStoreApplication(server);
    await (
        await createAdmin(server)
    ).call(storeRoutes.declineStore, { params, body: { version: 1, reason: 'Ảnh bị mờ' } });
    const app = await openApp({ account: applicant, path: '/store-application' });
    await expect(getVisibleText(app, 'Ảnh bị mờ')).toBeVisible();
    await clickButton(app, 'Sửa và gửi lại');
    await pickPhoto(app, 'Đổi ảnh giấy phép');
    await clickButton(app, 'Gửi lại hồ sơ');
    await expect(app.getByRole('heading', { name: 'Hồ sơ đang chờ xác minh' })).toBeVisible();
    expect((await applicant.call(storeRoutes.getOwnStore)).store?.licenseUrl).not.toBe(store.licenseUrl);
});

test("after a conflict, the fee form keeps its edit and takes the other owner's", async ({ openApp, server }) => {
    const { owner } = await createStore(server);
    const app = await openApp({ account: owner, path: '/dealer/settings/shipping' });
    await getField(app, 'Tỉnh, thành khác').fill('45000');
    await owner.call(storeRoutes.updateShippingFees, {
        body: { sameProvinceFee: 10_000, otherProvinceFee: 30_000, freeShippingFrom: null, version: 1 }
    });
    await clickButton(app, 'Lưu thay đổi');
    await expect(getVisibleText(app, 'Dữ liệu vừa được người khác thay đổi')).toBeVisible();
    await clickButton(app, 'Lưu thay đổi');
    await expect(getVisibleText(app, 'Đã lưu thay đổi')).toBeVisible();
    expect((await owner.call(storeRoutes.getOwnStore)).store).toMatchObject({
        sameProvinceFee: 10_000,
        otherProvinceFee: 45_000
    });
});

test('uploading a logo keeps the description that is being typed', async ({ openApp, server }) => {
    const { owner } = await createStore(server);
    const app = await openApp({ account: owner, path: '/dealer/settings/storefront' });
    await getField(app, 'Giới thiệu').fill('Bán sỉ và lẻ');
    await pickPhoto(app, 'Đổi logo');
    await expect(getVisibleText(app, 'Đã cập nhật logo')).toBeVisible();
    await clickButton(app, 'Lưu thay đổi');
    await expect(getVisibleText(app, 'Đã lưu thay đổi')).toBeVisible();
    expect((await owner.call(storeRoutes.getOwnStore)).store).toMatchObject({
        description: 'Bán sỉ và lẻ',
        logoUrl: expect.any(String)
    });
});

test("a removed member's open app leaves dealer mode", async ({ openApp, server }) => {
    const store = await createStore(server);
    const staffApp = await openApp({ account: await createStoreMember(server, store.id), path: '/dealer/store' });
    await expect(staffApp.getByRole('heading', { name: 'Doanh số' })).toBeVisible();
    const app = await openApp({ account: store.owner, path: '/dealer/team' });
    await clickButton(app, 'Quản lý Nhân viên thử');
    await clickButton(app, /Xóa khỏi cửa hàng/);
    await clickButton(app.getByRole('alertdialog'), 'Xóa');
    await expect(staffApp.getByText('Chế độ đại lý')).toHaveCount(0);
});

test('an admin creates a store for an existing user', async ({ openPanel, server }) => {
    const owner = await createUser(server);
    const panel = await openPanel({ path: '/stores' });
    await clickButton(panel, 'Thêm cửa hàng');
    const dialog = panel.getByRole('dialog');
    await dialog.getByLabel('Tên cửa hàng').fill('Phụ tùng Yên Tử');
    await dialog.getByLabel('Số điện thoại').fill('0900000042');
    await dialog.getByLabel('Mã số thuế').fill(TEST_TAX_CODE);
    for (const [name, optionName] of [
        ['Tỉnh, thành phố', 'Hà Nội'],
        ['Phường, xã', 'Ba Đình']
    ] as const) {
        await dialog.getByRole('combobox', { name }).fill(optionName);
        await panel.getByRole('option', { name: optionName }).first().click();
    }
    await dialog.getByLabel('Số nhà').fill('2 Đường Mẫu');
    await dialog.getByLabel('Tài khoản chủ cửa hàng').fill(owner.login);
    await clickButton(dialog, 'Tạo và xác minh');
    await expect(panel.getByRole('row', { name: /Phụ tùng Yên Tử/ })).toContainText('Đã xác minh');
});

test('an admin zooms the license and declines the application', async ({ openPanel, server }) => {
    const { applicant } = await createStoreApplication(server, { name: 'Phụ tùng Tam Đảo' });
    const panel = await openPanel({ path: '/stores/applications' });
    await clickButton(panel.getByRole('row', { name: /Tam Đảo/ }), 'Xem hồ sơ');
    await clickButton(panel, /Xem ảnh lớn/);
    await expect(panel.getByRole('dialog', { name: 'Giấy phép kinh doanh' })).toBeVisible();
    await panel.keyboard.press('Escape');
    await clickButton(panel, 'Từ chối');
    await panel.getByRole('textbox', { name: 'Lý do' }).fill('Thiếu con dấu');
    await clickButton(panel, 'Từ chối hồ sơ');
    await expect(panel.getByRole('dialog')).toHaveCount(0);
    expect((await applicant.call(storeRoutes.getOwnStore)).store).toMatchObject({
        status: 'declined',
        statusReason: 'Thiếu con dấu'
    });
});

test("a suspension in the panel shows on the owner's open store tab", async ({ openApp, openPanel, server }) => {
    const store = await createStore(server);
    const app = await openApp({ account: store.owner, path: '/dealer/store' });
    const panel = await openPanel({ path: `/stores/${store.id}` });
    await clickButton(panel, 'Tạm ngưng');
    await panel.getByRole('textbox', { name: 'Lý do' }).fill('Kiểm kê kho');
    await clickButton(panel.getByRole('dialog'), 'Tạm ngưng');
    await expect(getVisibleText(app, 'Lý do tạm ngưng: Kiểm kê kho')).toBeVisible();
});

test('a member who leaves the store returns to buyer mode', async ({ openApp, server }) => {
    const member = await createStoreMember(server, (await createStore(server)).id);
    const app = await openApp({ account: member, path: '/dealer/store' });
    await clickButton(app, /^Nhân viên/);
    await clickButton(app, /Rời cửa hàng/);
    await clickButton(app.getByRole('alertdialog'), 'Rời cửa hàng');
    await expect(getVisibleText(app, 'Trang chủ')).toBeVisible();
});

test("a search from a store's page finds only that store's listings", async ({ openApp, server }) => {
    const store = await createStore(server);
    await createProduct(server, store.id);
    const app = await openApp({ path: `/stores/${store.id}` });
    await clickButton(app, /Tìm trong cửa hàng/);
    await app.getByRole('searchbox').fill('má phanh');
    await app.keyboard.press('Enter');
    await expect(app.getByTestId('product-card').filter({ visible: true })).toHaveText([new RegExp(store.name)]);
});
