import { accountRoutes, orderRoutes } from '@kho-zin/contract';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { ApiError } from '../../src/utils/ApiError';
import { buildListing } from '../support/fixtures/catalog';
import { fillField } from '../support/forms';
import { buildCartStore } from '../support/orders';
import { buildUser } from '../support/users';
import { pressButton, renderCheckout } from './renderCart';

const VAT_DETAILS = { taxCode: '9900000016', company: 'Công ty Mẫu', address: '1 Đường Mẫu' };

test('typed points are capped at the subtotal', async () => {
    await renderCheckout({
        user: buildUser({ pointsBalance: 100_000 }),
        listings: [buildListing({ retailPrice: 40_000 })]
    });
    await fillField('Dùng điểm', '100000');
    expect(screen.getByLabelText('Dùng điểm')).toHaveDisplayValue('80.000');
    expect(screen.getByTestId('total-bar')).toHaveTextContent('Tổng cộng30.000 ₫');
});

test('the maximum is the balance when the subtotal exceeds it', async () => {
    await renderCheckout({ user: buildUser({ pointsBalance: 50_000 }) });
    await pressButton('Tối đa');
    expect(screen.getByLabelText('Dùng điểm')).toHaveDisplayValue('50.000');
});

test('a VietQR checkout leads to Payment', async () => {
    await renderCheckout();
    await pressButton('Đặt hàng');
    expect(await screen.findByTestId('amount-due')).toHaveTextContent(/Cần chuyển230\.000/);
});

test('a total of 0 skips Payment', async () => {
    await renderCheckout({
        user: buildUser({ pointsBalance: 200_000 }),
        stores: [buildCartStore({ sameProvinceFee: 0 })]
    });
    await pressButton('Tối đa');
    await pressButton('Đặt hàng');
    expect(await screen.findByTestId('order-hero')).toHaveTextContent(/Chờ xác nhận.*Đã trả bằng điểm/);
});

test('a store without a bank account takes COD only', async () => {
    const app = await renderCheckout({ stores: [buildCartStore({ acceptsVietQr: false })] });
    expect(screen.getByText(/hiện chỉ nhận COD/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: /VietQR/ })).toBeDisabled();

    await pressButton('Đặt hàng');
    await screen.findByTestId('order-hero');
    expect(app.orders).toMatchObject([{ payMethod: 'cod' }]);
});

test.each([
    { businessType: 'garage', expectedVat: VAT_DETAILS },
    { businessType: 'self_repairer', expectedVat: null }
] as const)('the invoice default follows the business type: $businessType', async ({ businessType, expectedVat }) => {
    const app = await renderCheckout({ user: buildUser({ businessType, vat: VAT_DETAILS }) });
    await pressButton('Đặt hàng');
    await screen.findByTestId('amount-due');
    expect(app.orders[0]!.vat).toEqual(expectedVat);
});

test('new invoice details are saved to the account', async () => {
    const app = await renderCheckout({ user: buildUser({ businessType: 'garage', vat: VAT_DETAILS }) });
    app.api.handle(accountRoutes.updateProfile, ({ user }) => user);
    await fillField('Mã số thuế', '9900000016 001');
    await pressButton('Đặt hàng');
    await screen.findByTestId('amount-due');
    expect(app.api.getRequests(accountRoutes.updateProfile)).toMatchObject([
        { body: { vat: { taxCode: '9900000016-001' } } }
    ]);
});

test('an invalid tax code blocks the order', async () => {
    const app = await renderCheckout({ user: buildUser({ vat: VAT_DETAILS }) });
    await userEvent.press(screen.getByRole('switch'));
    await fillField('Mã số thuế', '9900000017');
    await pressButton('Đặt hàng');
    expect(await screen.findByText('Mã số thuế chưa đúng')).toBeOnTheScreen();
    expect(app.api.getRequests(orderRoutes.placeOrders)).toEqual([]);
});

test('a changed price is explained and ordered only after the buyer agrees', async () => {
    const app = await renderCheckout();
    app.listing.retailPrice = 110_000;
    await pressButton('Đặt hàng');
    await screen.findAllByText(/giá đổi từ 100\.000 ₫ thành 110\.000 ₫/);
    expect(app.orders).toEqual([]);

    await pressButton('Đặt hàng với tổng mới');
    await screen.findByTestId('amount-due');
    expect(app.orders).toMatchObject([{ total: 250_000 }]);
});

test('a changed shipping fee is explained', async () => {
    const app = await renderCheckout();
    app.stores[0]!.sameProvinceFee = 35_000;
    await pressButton('Đặt hàng');
    expect(await screen.findByText('Cửa hàng vừa đổi phí giao hàng.')).toBeOnTheScreen();
    expect(app.orders).toEqual([]);
});

test('an unanswered checkout is resent with the same key and body after a restart', async () => {
    const app = await renderCheckout();
    app.api.handle(orderRoutes.placeOrders, () => {
        app.listing.onHand = 1;
        throw new ApiError('timeout');
    });
    await pressButton('Đặt hàng');
    await screen.findByText('Chưa rõ đơn đã được đặt chưa');

    await app.restart('cart');
    await pressButton('Gửi lại');
    await waitFor(() => expect(app.api.getRequests(orderRoutes.placeOrders)).toHaveLength(2));
    const [firstRequest, secondRequest] = app.api.getRequests(orderRoutes.placeOrders);
    expect(secondRequest).toEqual(firstRequest);
});

test('leaving with a typed note asks first', async () => {
    await renderCheckout();
    await fillField('Lời nhắn cho cửa hàng', 'Gọi trước khi giao');
    await pressButton('Quay lại');
    expect(await screen.findByText('Bỏ nội dung đã nhập?')).toBeOnTheScreen();
});
