import { orderRoutes, type Order } from '@kho-zin/contract';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { getOrderData } from '../support/fixtures/orders';
import { HOTLINE } from '../support/fixtures/settings';
import { buildOrder, buildProof, updateOrder } from '../support/orders';
import { renderApp } from '../support/renderApp';
import { buildUser } from '../support/users';
import { pressButton } from './renderCart';

async function renderOrders(path: string, ...orders: Order[]) {
    const user = buildUser();
    const app = await renderApp({ user, path, prepare: ({ api }) => getOrderData(api).orders.push(...orders) });
    return { ...app, user };
}

async function confirmCancellation() {
    await pressButton('Hủy đơn');
    await screen.findByRole('button', { name: 'Giữ đơn' });
    await userEvent.press(screen.getAllByRole('button', { name: 'Hủy đơn' }).at(-1)!);
}

function waitForHeroText(text: RegExp) {
    return waitFor(() => expect(screen.getByTestId('order-hero')).toHaveTextContent(text));
}

describe('Payment', () => {
    test("the countdown follows the server's clock", async () => {
        const order = buildOrder({
            serverTime: '2020-01-01T00:00:00.000Z',
            paymentDeadline: '2020-01-01T05:30:59.000Z'
        });
        await renderOrders(`payment/${order.id}`, order);
        expect(await screen.findByRole('timer')).toHaveTextContent(/05:30:\d\d/);
    });

    test('the QR is withdrawn once the deadline has passed', async () => {
        const order = buildOrder({
            serverTime: '2020-01-01T00:00:00.000Z',
            paymentDeadline: '2020-01-01T00:00:00.200Z'
        });
        await renderOrders(`payment/${order.id}`, order);
        await screen.findByText('Đã hết hạn thanh toán');
        expect(screen.queryByLabelText('Mã VietQR')).toBeNull();
    });

    test('a photo is sent with the amount due and leads to the order', async () => {
        const order = buildOrder({ cashAccepted: 30_000 });
        const app = await renderOrders(`payment/${order.id}`, order);
        await pressButton('Tải ảnh chuyển khoản lên');
        await pressButton('Chọn ảnh');
        await pressButton('Gửi cho cửa hàng');
        await waitForHeroText(/Chờ xác nhận/);
        expect(app.api.getRequests(orderRoutes.uploadProof)).toMatchObject([
            { body: { amount: 200_000 }, fileName: 'photo.jpg' }
        ]);
    });
});

describe('Order detail', () => {
    test('it follows order.status', async () => {
        const order = buildOrder();
        const app = await renderOrders(`orders/${order.id}`, order);
        await waitForHeroText(/Chờ thanh toán/);

        updateOrder(order, { status: 'confirmed', cashAccepted: order.total });
        act(() => app.socket.emit('order.status', { orderId: order.id, status: 'confirmed' }));
        await waitForHeroText(/Đã xác nhận.*Đã thanh toán 230\.000/);
    });

    test('cancelling refunds the points', async () => {
        const order = buildOrder({ pointsUsed: 30_000 });
        const app = await renderOrders(`orders/${order.id}`, order);
        await confirmCancellation();
        await waitForHeroText(/Đã hủy/);
        expect(app.user.pointsBalance).toBe(30_000);
    });

    test('a cancellation that loses to a confirmation shows the new status', async () => {
        const order = buildOrder();
        await renderOrders(`orders/${order.id}`, order);
        await pressButton('Hủy đơn');
        updateOrder(order, { status: 'confirmed' });
        await userEvent.press(screen.getAllByRole('button', { name: 'Hủy đơn' }).at(-1)!);
        expect(await screen.findByText(/Đơn hàng đã thay đổi/)).toBeOnTheScreen();
        await waitForHeroText(/Đã xác nhận/);
    });

    test('deleting the points payment warns of the new total first', async () => {
        const order = buildOrder({
            pointsUsed: 30_000,
            proofs: [buildProof({ kind: 'points', status: 'approved', amount: 30_000 })]
        });
        await renderOrders(`orders/${order.id}`, order);
        await pressButton('Xóa thanh toán bằng điểm');
        expect(
            await screen.findByText(/30\.000 điểm sẽ được hoàn lại và tổng đơn tăng lên 230\.000/)
        ).toBeOnTheScreen();

        await pressButton('Xóa và hoàn điểm');
        await waitForHeroText(/Cần chuyển 230\.000/);
    });

    test('a cancelled order that was paid shows the refund owed', async () => {
        const order = buildOrder({ status: 'cancelled', cashAccepted: 230_000 });
        await renderOrders(`orders/${order.id}`, order);
        expect(await screen.findByText('Cửa hàng cần hoàn bạn 230.000 ₫')).toBeOnTheScreen();
    });

    test('the hotline is one tap away', async () => {
        const order = buildOrder();
        const app = await renderOrders(`orders/${order.id}`, order);
        await pressButton('Gọi tổng đài 24/7');
        expect(app.gateways.system.callPhone).toHaveBeenCalledWith(HOTLINE);
    });
});

test('Orders filters by status', async () => {
    const deliveredOrder = buildOrder({ status: 'delivered' });
    await renderOrders('orders', buildOrder(), deliveredOrder);
    await waitFor(() => expect(screen.getAllByTestId('order-card')).toHaveLength(2));

    await userEvent.press(screen.getByRole('tab', { name: 'Đã giao' }));
    expect(await screen.findByTestId('order-card')).toHaveTextContent(deliveredOrder.code, { exact: false });
});
