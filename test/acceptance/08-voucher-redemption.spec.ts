import { pointsRoutes } from '@kho-zin/contract';
import { createPartner, createVoucherFixture } from '../../server/test/support/partners';
import { expect, getField, test } from '../support';
import { clickButton } from '../support/controls';

test("a partner scans a delivered order's voucher, earns the reward, and cannot redeem it twice", async ({
    openApp,
    server
}) => {
    const [{ buyer, voucher }, partner] = await Promise.all([createVoucherFixture(server), createPartner(server)]);
    const buyerApp = await openApp({ account: buyer, path: '/vouchers' });
    await buyerApp
        .getByTestId('voucher-card')
        .getByText(/^SV-\d{6}$/)
        .click();
    const ticket = buyerApp.getByTestId('voucher-ticket');
    await expect(ticket).toContainText('Chưa dùng');
    const cameraImage = await ticket.getByRole('img', { name: `Mã QR của phiếu ${voucher.code}` }).screenshot();

    const partnerApp = await openApp({ account: partner.owner, path: '/partner/redeem', cameraImage });
    await clickButton(partnerApp, 'Quét mã');
    const preview = partnerApp.getByTestId('voucher-preview');
    await expect(preview).toContainText(voucher.part.name);
    await expect(preview).toContainText('09•• ••• 000');
    await clickButton(preview, 'Xác nhận đã lắp đặt');
    await expect(partnerApp.getByTestId('reward-card')).toContainText('+20.000 điểm');

    await expect(ticket).toContainText('Đã lắp đặt xong');
    await expect(ticket).toContainText(`${partner.name} · ${partner.partnerCode}`);

    await clickButton(partnerApp, 'Nhận phiếu khác');
    await getField(partnerApp, 'Mã phiếu lắp đặt').pressSequentially(voucher.code.toLowerCase());
    await expect(partnerApp.getByText('Phiếu đã được dùng')).toBeVisible();
    expect((await partner.owner.call(pointsRoutes.getPointsHistory)).balance).toBe(20_000);
});
