import { readFixture } from '../../server/test/support/imports';
import { captureScreen, expect, getField, test } from '../support';
import { finishImportStep } from '../support/catalog';
import { selectOption } from '../support/controls';

const BRAKE_PAD_SKU = '45105-KZL-901';
const VARIANTS = [
    { suffix: '', options: {} },
    { suffix: '-dark', options: { colorScheme: 'dark' } },
    { suffix: '-narrow', options: { width: 320 } }
] as const;

for (const { suffix, options } of VARIANTS) {
    test(`Home and Product${suffix}`, async ({ openApp }) => {
        const page = await openApp({ ...options, account: 'c04' });
        await expect(page.getByText('Chọn dòng xe')).toBeVisible();
        await captureScreen(page, `catalog-home${suffix}`);
        await page.goto(`/products/${BRAKE_PAD_SKU}`);
        await expect(page.getByRole('button', { name: /nơi bán khác/ })).toBeVisible();
        await captureScreen(page, `catalog-product${suffix}`);
    });
}

test('Product for a guest', async ({ openApp }) => {
    const page = await openApp({ path: '/products/64301-K66-V02ZB' });
    await expect(page.getByText('Cửa hàng chưa đăng ảnh')).toBeVisible();
    await captureScreen(page, 'catalog-product-without-photo');
    await page.goto(`/products/${BRAKE_PAD_SKU}`);
    await page.getByRole('button', { name: 'Phóng to ảnh 2' }).click();
    await captureScreen(page, 'catalog-product-zoom');
    await page.getByRole('button', { name: 'Đóng' }).click();
    await captureScreen(page, 'catalog-product-guest');
    await page.getByRole('button', { name: /nơi bán khác/ }).click();
    await captureScreen(page, 'catalog-other-sellers');
});

test('dealer stock', async ({ openApp }) => {
    const page = await openApp({ account: 'staff', path: '/dealer/stock' });
    const listing = page.getByTestId('listing-card').first();
    await expect(listing).toBeVisible();
    await captureScreen(page, 'catalog-stock');
    await listing.click();
    await captureScreen(page, 'catalog-quick-edit');
    await page.goto(`/dealer/listing?sku=${BRAKE_PAD_SKU}`);
    await expect(getField(page, 'Tên sản phẩm')).toBeVisible();
    await captureScreen(page, 'catalog-editor');
    await page.getByRole('button', { name: 'Lịch sử kho' }).click();
    await captureScreen(page, 'catalog-stock-history');
    await page.getByRole('button', { name: 'Đóng' }).click();
    await page.getByRole('button', { name: 'Chọn dòng xe, đời xe' }).click();
    await expect(page.getByRole('checkbox', { name: /KZL/ })).toBeVisible();
    await captureScreen(page, 'catalog-fitment');
});

test('panel catalog', async ({ openPanel }) => {
    const page = await openPanel({ path: '/products?sort=soldCount&direction=desc' });
    const priceButton = page.getByRole('button', { name: 'Đổi giá hàng loạt' });
    await expect(priceButton).toBeVisible();
    await captureScreen(page, 'panel-products');
    await page.getByRole('checkbox').first().check();
    await priceButton.click();
    await getField(page, 'Phần trăm').fill('5');
    await page.getByRole('button', { name: 'Xem trước' }).click();
    await expect(page.getByRole('button', { name: /^Đổi giá \d+ sản phẩm/ })).toBeVisible();
    await captureScreen(page, 'panel-price-change');
});

test('panel listing and stock log', async ({ openPanel }) => {
    const page = await openPanel({ path: `/products/${BRAKE_PAD_SKU}` });
    await expect(getField(page, 'Giá lẻ')).toBeVisible();
    await captureScreen(page, 'panel-product', { fullPage: true });
    await page.goto('/admin/products/stock-movements');
    await expect(page.getByText('Tồn sau đó')).toBeVisible();
    await captureScreen(page, 'panel-stock-movements');

    await page.getByRole('link', { name: 'Thêm sản phẩm' }).click();
    await expect(page.getByRole('heading', { level: 1, name: 'Thêm sản phẩm' })).toBeVisible();
    await captureScreen(page, 'panel-new-product');
});

test('panel import', async ({ openPanel, server }) => {
    const page = await openPanel({ path: '/imports' });
    await selectOption(page, 'Cửa hàng', 'Phụ tùng Chợ Lớn');
    await captureScreen(page, 'panel-imports');
    const buffer = Buffer.concat([
        readFixture('price-list-faults.csv').bytes,
        Buffer.from(`${BRAKE_PAD_SKU},,199000,,500`)
    ]);
    await page
        .locator('input[type=file]')
        .setInputFiles({ name: 'Bảng giá tháng 1.csv', mimeType: 'text/csv', buffer });
    await expect(page.getByText('Cột trong tệp')).toBeVisible();
    await captureScreen(page, 'panel-import-columns');
    await page.getByRole('button', { name: 'Xem trước', exact: true }).click();
    await finishImportStep(page, server);
    await expect(page.getByText('Thiếu tên hàng')).toBeVisible();
    await captureScreen(page, 'panel-import-preview');
});
