import { expect, type Page } from '@playwright/test';
import { TEST_TAX_CODE } from '../../server/test/support';
import { chooseOption, clickButton, pickPhoto } from './controls';
import { getField } from './forms';

export async function fillLocation(app: Page) {
    await chooseOption(app, 'Tỉnh, thành phố', 'Hà Nội');
    await chooseOption(app, 'Phường, xã', 'Ba Đình');
    await getField(app, 'Số nhà, tên đường').fill('1 Đường Mẫu');
}

/** Starts on the store application screen. */
export async function submitStoreApplication(app: Page, storeName: string) {
    await clickButton(app, 'Bắt đầu đăng ký');
    await getField(app, 'Tên cửa hàng').fill(storeName);
    await getField(app, 'Số điện thoại').fill('0900 000 041');
    await getField(app, 'Mã số thuế').fill(TEST_TAX_CODE);
    await fillLocation(app);
    await pickPhoto(app, 'Thêm ảnh giấy phép');
    await clickButton(app, 'Gửi hồ sơ');
    await expect(app.getByRole('heading', { name: 'Hồ sơ đang chờ xác minh' })).toBeVisible();
}

/** Starts on the store tab of a store that has no bank account. */
export async function requestBankAccount(app: Page, accountHolder: string) {
    await clickButton(app, /Thêm tài khoản nhận tiền/);
    await clickButton(app, 'Thêm tài khoản');
    await chooseOption(app, 'Ngân hàng', 'Vietcombank');
    await getField(app, 'Số tài khoản').fill('0000 000 041');
    await getField(app, 'Chủ tài khoản').fill(accountHolder);
    await clickButton(app, 'Gửi duyệt');
    await expect(app.getByRole('button', { name: 'Rút yêu cầu' })).toBeVisible();
}
