import { partnerRoutes, type ServiceVoucher } from '@kho-zin/contract';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { ApiError } from '../../src/utils/ApiError';
import { showCodeToCamera } from '../support/fakeCamera';
import { addVoucher } from '../support/fixtures/partners';
import { fillField } from '../support/forms';
import { renderApp } from '../support/renderApp';
import { buildPartnerUser, buildUser } from '../support/users';

const CODE_LABEL = 'Mã phiếu lắp đặt';

function renderRedeemTab(voucher: Partial<ServiceVoucher> = {}, user = buildPartnerUser()) {
    return renderApp({ user, path: 'partner/redeem', prepare: ({ api }) => addVoucher(api, voucher) });
}

async function confirmInstallation() {
    await userEvent.press(await screen.findByRole('button', { name: 'Xác nhận đã lắp đặt' }));
}

async function expectRefusal(title: string) {
    expect(await screen.findByText(title)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Xác nhận đã lắp đặt' })).toBeNull();
}

test('a typed code is checked once, without being redeemed', async () => {
    const { api } = await renderRedeemTab();
    await fillField(CODE_LABEL, 'sv123456');

    expect(await screen.findByText('09•• ••• 001')).toBeOnTheScreen();
    expect(screen.getByLabelText(CODE_LABEL)).toHaveDisplayValue('SV-123456');
    expect(api.getRequests(partnerRoutes.lookUpVoucher)).toHaveLength(1);
    expect(api.getRequests(partnerRoutes.redeemVoucher)).toEqual([]);
});

test('confirming shows the reward and the new balance', async () => {
    await renderRedeemTab({}, buildPartnerUser({ pointsBalance: 5000 }));
    await fillField(CODE_LABEL, '123456');
    await confirmInstallation();

    expect(await screen.findByText('Đã ghi nhận lắp đặt')).toBeOnTheScreen();
    expect(await screen.findByText('25.000')).toBeOnTheScreen();
});

test("a scanned voucher's secret is sent with both the look-up and the confirmation", async () => {
    const secret = 'cd'.repeat(16);
    const { api } = await renderRedeemTab();
    await userEvent.press(await screen.findByRole('button', { name: 'Quét mã' }));
    await showCodeToCamera(`SV-123456:${secret}`);
    await confirmInstallation();

    await screen.findByText('Đã ghi nhận lắp đặt');
    expect(api.getRequests(partnerRoutes.lookUpVoucher)).toMatchObject([{ body: { secret } }]);
    expect(api.getRequests(partnerRoutes.redeemVoucher)).toMatchObject([{ body: { secret } }]);
});

test('another kind of QR code is refused without a request', async () => {
    const { api } = await renderRedeemTab();
    await userEvent.press(await screen.findByRole('button', { name: 'Quét mã' }));
    await showCodeToCamera('https://example.test');

    expect(await screen.findByText(/không phải phiếu lắp đặt/)).toBeOnTheScreen();
    expect(api.getRequests(partnerRoutes.lookUpVoucher)).toEqual([]);
});

test.each([
    [{ status: 'redeemed' }, 'Phiếu đã được dùng'],
    [{ status: 'void' }, 'Phiếu đã bị hủy'],
    [{ code: 'SV-999999' }, 'Không tìm thấy phiếu']
] as const)('with the voucher %j, the message is "%s"', async (voucher, title) => {
    await renderRedeemTab(voucher);
    await fillField(CODE_LABEL, '123456');
    await expectRefusal(title);
});

test("the mechanic's own voucher has its own message", async () => {
    const user = buildPartnerUser();
    await renderRedeemTab({ buyerId: user.id }, user);
    await fillField(CODE_LABEL, '123456');
    await expectRefusal('Phiếu của người trong tiệm');
});

test('after five unknown codes the screen says that typing is locked and offers the scanner', async () => {
    await renderRedeemTab();
    for (const remainingCount of [4, 3, 2, 1, 0]) {
        await fillField(CODE_LABEL, `00000${remainingCount}`);
        await screen.findByText(new RegExp(`còn lại: ${remainingCount}`));
    }
    await fillField(CODE_LABEL, '123456');

    await expectRefusal('Tạm khóa nhập mã');
    expect(screen.getByRole('button', { name: 'Quét phiếu lắp đặt' })).toBeOnTheScreen();
});

test.each([
    ['voucher_already_used', 'Phiếu đã được dùng'],
    ['voucher_own_store', 'Hàng do tiệm mình bán'],
    ['daily_redemption_limit', 'Đã đủ số phiếu hôm nay'],
    ['partner_suspended', 'Chưa thể nhận phiếu']
] as const)('%s at confirmation replaces the preview with its message', async (errorCode, title) => {
    const { api } = await renderRedeemTab();
    api.handle(partnerRoutes.redeemVoucher, () => Promise.reject(new ApiError(errorCode)));
    await fillField(CODE_LABEL, '123456');
    await confirmInstallation();
    await expectRefusal(title);
});

test('confirming again after a timeout reuses the idempotency key', async () => {
    const { api } = await renderRedeemTab();
    api.handle(partnerRoutes.redeemVoucher, () => Promise.reject(new ApiError('timeout')));
    await fillField(CODE_LABEL, '123456');
    await confirmInstallation();
    await waitFor(() => expect(screen.getByRole('button', { name: 'Xác nhận đã lắp đặt' })).toBeEnabled());
    await confirmInstallation();

    await waitFor(() => expect(api.getRequests(partnerRoutes.redeemVoucher)).toHaveLength(2));
    const [first, second] = api.getRequests(partnerRoutes.redeemVoucher);
    expect(first!.idempotencyKey).toEqual(expect.any(String));
    expect(second!.idempotencyKey).toBe(first!.idempotencyKey);
});

test('a voucher that was only seen in the list shows its QR code after an offline restart', async () => {
    const app = await renderApp({ user: buildUser(), path: 'vouchers', prepare: ({ api }) => addVoucher(api) });
    await screen.findByText('SV-123456');
    await app.setOnline(false);
    await app.restart('vouchers/SV-123456');

    expect(await screen.findByTestId('voucher-ticket')).toBeOnTheScreen();
    expect(screen.getByLabelText('Mã QR của phiếu SV-123456')).toBeOnTheScreen();
});
