import { catalogRoutes } from '@kho-zin/contract';
import { act, screen, userEvent } from '@testing-library/react-native';
import { buildListing, CATALOG_STORE, getListings } from '../support/fixtures/catalog';
import { fillField } from '../support/forms';
import { renderApp } from '../support/renderApp';
import { buildStaffUser } from '../support/users';

async function renderStockTab() {
    const listing = buildListing();
    const user = buildStaffUser({ storeId: CATALOG_STORE.id });
    const app = await renderApp({
        user,
        path: 'dealer/stock',
        prepare: ({ api }) => void getListings(api).push(listing)
    });
    await screen.findByText('Tồn 48');
    return { ...app, listing };
}

const pressButton = async (name: string | RegExp) => userEvent.press(await screen.findByRole('button', { name }));

test('a quick stock edit shows in the list', async () => {
    await renderStockTab();
    await pressButton(/Bộ má phanh trước/);
    await pressButton('Tăng tồn kho');
    await pressButton('Lưu');
    expect(await screen.findByText('Tồn 49')).toBeOnTheScreen();
});

test('a tier price above retail is named and not sent', async () => {
    const { api } = await renderStockTab();
    await pressButton(/Bộ má phanh trước/);
    await fillField('Giá C04', '120000');
    await pressButton('Lưu');
    expect(await screen.findByText('Không được cao hơn giá hạng dưới')).toBeOnTheScreen();
    expect(api.getRequests(catalogRoutes.updateListing)).toEqual([]);
});

test('a stale stock edit shows the current stock and keeps the input for a second save', async () => {
    const { listing } = await renderStockTab();
    await pressButton(/Bộ má phanh trước/);
    await fillField('Tồn kho', '60');
    Object.assign(listing, { onHand: 46, stockVersion: 2 });
    await pressButton('Lưu');
    expect(await screen.findByText(/tồn kho hiện là 46/)).toBeOnTheScreen();
    await pressButton('Lưu');
    expect(await screen.findByText('Tồn 60')).toBeOnTheScreen();
});

test('saving a new name leaves the stock that shipped meanwhile', async () => {
    const { listing, socket } = await renderStockTab();
    await pressButton(/Bộ má phanh trước/);
    await pressButton('Sửa chi tiết');
    await fillField('Tên sản phẩm', 'Bố thắng trước');
    Object.assign(listing, { onHand: 46, stockVersion: 2 });
    await act(async () => socket.emit('data.changed', { topic: 'catalog' }));
    await pressButton('Lưu');
    expect(await screen.findByText('Bố thắng trước')).toBeOnTheScreen();
    expect(listing.onHand).toBe(46);
});

test('a new listing is published with its photo', async () => {
    const { api } = await renderStockTab();
    await pressButton('Thêm sản phẩm');
    await fillField('Mã phụ tùng', 'lg-01');
    await fillField('Tên sản phẩm', 'Lọc gió');
    await fillField('Tồn kho', '12');
    await fillField('Giá lẻ', '95000');
    await pressButton('Thư viện');
    await screen.findByRole('button', { name: 'Ảnh 1' });
    await pressButton('Đăng bán');
    expect(await screen.findByText('Tồn 12')).toBeOnTheScreen();
    expect(api.getRequests(catalogRoutes.createListing)).toMatchObject([
        { body: { partNo: 'LG-01', retailPrice: 95_000, imageIds: [expect.any(String)] } }
    ]);
});
