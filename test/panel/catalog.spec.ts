import { catalogRoutes } from '@kho-zin/contract';
import { createProduct, createStore, moveProductStock } from '../../server/test/support';
import { getFixturePath } from '../../server/test/support/imports';
import { expect, getField, test } from '../support';
import { finishImportStep } from '../support/catalog';
import { selectOption } from '../support/controls';

test('a saved price shows in an open app, and a sale shows in the panel', async ({ openPanel, openApp, server }) => {
    const { id, sku, name } = await createProduct(server, (await createStore(server)).id, { partNo: 'PANEL-90/90' });
    const app = await openApp({ path: `/products/${encodeURIComponent(sku)}` });
    await expect(app.getByRole('heading', { name })).toBeVisible();

    const panel = await openPanel({ path: `/products?q=${encodeURIComponent(sku)}` });
    await panel.getByRole('cell', { name: sku }).click();
    await getField(panel, 'Giá lẻ').fill('123400');
    await panel.getByRole('button', { name: 'Lưu sản phẩm' }).click();
    await expect(app.getByText('123.400 ₫')).toBeVisible();

    await moveProductStock(server, id, 'reserve', 4);
    await expect(panel.getByText('Đang giữ 4 · Có thể bán 6')).toBeVisible();
});

test("a stale edit keeps what was typed and takes the store's change", async ({ openPanel, server }) => {
    const store = await createStore(server);
    const { sku } = await createProduct(server, store.id);
    const panel = await openPanel({ path: `/products/${sku}` });
    await getField(panel, 'Tên sản phẩm').fill('Bố thắng trước');
    await store.owner.call(catalogRoutes.updateListing, {
        params: { sku },
        body: { version: 1, retailPrice: 110_000 }
    });

    await panel.getByRole('button', { name: 'Lưu sản phẩm' }).click();
    await expect(panel.getByText('Dữ liệu vừa được người khác thay đổi')).toBeVisible();
    await panel.getByRole('button', { name: 'Lưu sản phẩm' }).click();
    await expect(panel.getByRole('heading', { name: 'Bố thắng trước' })).toBeVisible();
    await expect(getField(panel, 'Giá lẻ')).toHaveValue('110.000');
});

test('an admin adds a listing with a photo and a model code', async ({ openPanel, server }) => {
    const store = await createStore(server, { name: 'Kho thêm tay' });
    const panel = await openPanel({ path: '/products/new' });
    await selectOption(panel, 'Cửa hàng', store.name);
    await getField(panel, 'Mã phụ tùng').fill('panel-new-1');
    await getField(panel, 'Tên sản phẩm').fill('Còi đĩa');
    await getField(panel, 'Giá lẻ').fill('85000');
    await panel.locator('input[type=file]').setInputFiles('dev/art/goods/horn.webp');
    await expect(panel.getByRole('button', { name: 'Xóa ảnh 1' })).toBeEnabled();
    await selectOption(panel, 'Mã xe', 'K66 · Air Blade 125');
    await panel.getByRole('button', { name: 'Đăng bán' }).click();

    await expect(panel.getByRole('heading', { name: 'Còi đĩa' })).toBeVisible();
    const listing = await store.owner.call(catalogRoutes.getListing, { params: { sku: 'PANEL-NEW-1' } });
    expect(listing).toMatchObject({ modelLines: ['Air Blade'], imageIds: [expect.any(String)] });
});

test('a bulk price change is previewed and then applied', async ({ openPanel, server }) => {
    const store = await createStore(server);
    await createProduct(server, store.id);
    const panel = await openPanel({ path: `/products?storeId=${store.id}` });
    await panel.getByRole('button', { name: 'Đổi giá hàng loạt' }).click();
    await getField(panel, 'Phần trăm').fill('12');
    await panel.getByRole('button', { name: 'Xem trước' }).click();
    await expect(panel.getByRole('dialog')).toContainText('112.000');
    await panel.getByRole('button', { name: 'Đổi giá 1 sản phẩm' }).click();
    await expect(panel.getByText('112.000 ₫', { exact: true })).toBeVisible();
});

test('a workbook imports with a corrected column, and its export previews as unchanged', async ({
    openPanel,
    server
}) => {
    const store = await createStore(server, { name: 'Kho nhập tệp' });
    const panel = await openPanel({ path: '/imports' });
    await selectOption(panel, 'Cửa hàng', store.name);
    await panel.locator('input[type=file]').setInputFiles(getFixturePath('price-list.xlsx'));
    await selectOption(panel, 'Nhập cột STT vào', 'Tồn kho');
    await panel.getByRole('button', { name: 'Xem trước', exact: true }).click();
    await finishImportStep(panel, server);
    await panel.getByRole('button', { name: 'Áp dụng 5 dòng' }).click();
    await finishImportStep(panel, server);
    await expect(panel.getByText('Đã nhập xong, không có dòng lỗi')).toBeVisible();
    const { items } = await store.owner.call(catalogRoutes.listListings, { query: { sort: 'onHand' } });
    expect(items.map(({ onHand }) => onHand)).toEqual([5, 4, 3, 2, 1]);

    await panel.goto(`/admin/imports?storeId=${store.id}`);
    const pendingDownload = panel.waitForEvent('download');
    await panel.getByRole('button', { name: 'Xuất bảng giá' }).click();
    const exportPath = test.info().outputPath('export.xlsx');
    await (await pendingDownload).saveAs(exportPath);
    await panel.locator('input[type=file]').setInputFiles(exportPath);
    await panel.getByRole('button', { name: 'Xem trước', exact: true }).click();
    await finishImportStep(panel, server);
    await expect(panel.getByRole('link', { name: 'Không đổi 5' })).toBeVisible();
});
