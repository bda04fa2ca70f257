import { act, screen, userEvent } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { buildListing } from '../support/fixtures/catalog';
import { fillField } from '../support/forms';
import { buildCartStore } from '../support/orders';
import { buildUser } from '../support/users';
import { pressButton, renderCart } from './renderCart';

const QUANTITY_LABEL = 'Số lượng: Bộ má phanh trước';
const OFFER = { sku: buildListing().sku, price: 100_000, retailPrice: 100_000 };

test('a typed quantity is limited to stock', async () => {
    await renderCart({ listings: [buildListing({ onHand: 7 })] });
    await fillField(QUANTITY_LABEL, '99');
    expect(screen.getByLabelText(QUANTITY_LABEL)).toHaveDisplayValue('7');
    expect(screen.getByTestId('total-bar')).toHaveTextContent(/700\.000/);
});

test('a deselected store is left out of the subtotal', async () => {
    const otherStore = buildCartStore({ id: randomUUID(), name: 'Đại lý Sông Hàn' });
    const otherListing = buildListing({ sku: 'B-1', storeId: otherStore.id, storeName: otherStore.name });
    await renderCart({ listings: [buildListing(), otherListing], stores: [buildCartStore(), otherStore] });
    expect(screen.getByTestId('total-bar')).toHaveTextContent(/400\.000/);

    await userEvent.press(screen.getByRole('checkbox', { name: 'Đặt hàng của Đại lý Sông Hàn' }));
    expect(screen.getByTestId('total-bar')).toHaveTextContent(/200\.000/);
});

test('a live stock drop lowers the quantity and says so', async () => {
    const app = await renderCart();
    act(() => app.socket.emit('stock.update', { ...OFFER, stock: 1 }));
    expect(await screen.findByText(/số lượng giảm từ 2 còn 1/)).toBeOnTheScreen();
    expect(screen.getByLabelText(QUANTITY_LABEL)).toHaveDisplayValue('1');
});

test('a sold-out line stays in the cart and cannot be ordered', async () => {
    const app = await renderCart();
    act(() => app.socket.emit('stock.update', { ...OFFER, stock: 0 }));
    expect(await screen.findByRole('button', { name: 'Tìm hàng thay thế' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Mua hàng' })).toBeDisabled();
});

test('a removal can be undone', async () => {
    await renderCart();
    await pressButton('Xóa Bộ má phanh trước khỏi giỏ');
    expect(screen.getByText('Giỏ hàng đang trống')).toBeOnTheScreen();

    await pressButton('Hoàn tác');
    expect(await screen.findByLabelText(QUANTITY_LABEL)).toHaveDisplayValue('2');
});

test('a tier buyer sees the saving against retail', async () => {
    await renderCart({ user: buildUser({ tier: 'C04' }) });
    expect(screen.getByText('Tiết kiệm 10.000 ₫ so với giá lẻ')).toBeOnTheScreen();
});

test('free shipping starts exactly at the threshold', async () => {
    await renderCart({ stores: [buildCartStore({ freeShippingFrom: 300_000 })] });
    expect(screen.getByText('Mua thêm 100.000 ₫ để được miễn phí giao')).toBeOnTheScreen();

    await fillField(QUANTITY_LABEL, '3');
    expect(screen.getByText('Đơn này được miễn phí giao')).toBeOnTheScreen();
});
