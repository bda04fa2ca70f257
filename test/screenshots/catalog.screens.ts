import { readFixture } from '../../server/test/support/imports';
import { captureScreen, expect, getField, test } from '../support';
import { finishImportStep, selectOption } from '../support/catalog';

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
        await page.getByTestId('product-card').nth(0).scrollIntoViewIfNeeded();
        await captureScreen(page, `catalog-home-best-sellers${suffix}`);
        await page.goto(`/products/${BRAKE_PAD_SKU}`);
        const otherSellers = page.getByRole('button', { name: /nơi bán khác/ });
        await expect(otherSellers).toBeVisible();
        await captureScreen(page, `catalog-product${suffix}`);
        await otherSellers.click();
        await captureScreen(page, `catalog-other-sellers${suffix}`);
    });

    test(`dealer stock${suffix}`, async ({ openApp }) => {
        const page = await openApp({ ...options, account: 'staff', path: '/dealer/stock' });
        const listing = page.getByTestId('listing-card').nth(3);
        await expect(listing).toBeVisible();
        await captureScreen(page, `catalog-stock${suffix}`);
        await listing.click();
        await captureScreen(page, `catalog-quick-edit${suffix}`);
        await page.getByRole('button', { name: 'Sửa chi tiết' }).click();
        await expect(getField(page, 'Tên sản phẩm')).toBeVisible();
        await captureScreen(page, `catalog-editor${suffix}`);
        await page.getByText('Lắp cho xe').scrollIntoViewIfNeeded();
        await captureScreen(page, `catalog-editor-photos${suffix}`);
    });
}

test('Home and Product for a guest', async ({ openApp }) => {
    const page = await openApp();
    await expect(page.getByText('Chọn dòng xe')).toBeVisible();
    await captureScreen(page, 'catalog-home-guest');
    await page.goto(`/products/${BRAKE_PAD_SKU}`);
    await expect(page.getByText('Lắp đặt miễn phí', { exact: true })).toBeVisible();
    await captureScreen(page, 'catalog-product-guest');
    await page.goto('/products/64301-K66-V02ZB');
    await expect(page.getByText('Cửa hàng chưa đăng ảnh')).toBeVisible();
    await captureScreen(page, 'catalog-product-without-photo');
});

test("a listing's stock history and fitment", async ({ openApp }) => {
    const page = await openApp({ account: 'staff', path: `/dealer/listing?sku=${BRAKE_PAD_SKU}` });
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
