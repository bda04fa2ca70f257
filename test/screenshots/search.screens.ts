import { captureScreen, expect, test } from '../support';
import { drawBarcode } from '../support/barcode';

const VARIANTS = { '': {}, '-dark': { colorScheme: 'dark' }, '-320': { width: 320 } } as const;

for (const [suffix, options] of Object.entries(VARIANTS)) {
    test(`search results${suffix}`, async ({ openApp }) => {
        const page = await openApp({ account: 'c04', path: '/search?q=bố thắng ab 2019', ...options });
        await expect(page.getByText('Xem trên sơ đồ')).toBeVisible();
        await captureScreen(page, `search-results${suffix}`);
    });
}

test('search states', async ({ openApp }) => {
    const page = await openApp({ path: '/search' });
    const searchBox = page.getByRole('searchbox');
    async function captureSearch(query: string, expectedText: string, name: string) {
        await searchBox.fill(query);
        await searchBox.press('Enter');
        await expect(page.getByText(expectedText)).toBeVisible();
        await captureScreen(page, `search-${name}`);
    }

    await captureSearch('xe vision đề không nổ', 'Nên nhờ thợ kiểm tra', 'symptom');
    await captureSearch('máy giặt cửa ngang', 'Chưa tìm thấy phụ tùng này', 'empty');
    await captureSearch('', 'Tìm gần đây', 'start');
    await searchBox.fill('day c');
    await expect(page.getByRole('button', { name: 'dây curoa', exact: true })).toBeVisible();
    await captureScreen(page, 'search-typing');
});

test('scanner', async ({ openApp }) => {
    const cameraImage = await drawBarcode('code39', '06455K66V02');
    const page = await openApp({ account: 'c04', path: '/scanner?mode=cart', cameraImage });
    await expect(page.getByRole('button', { name: 'Xem giỏ' })).toBeVisible();
    await captureScreen(page, 'scanner-cart');
});

test('scanner without permission', async ({ openApp }) => {
    const page = await openApp({ path: '/scanner', cameraDenied: true });
    await expect(page.getByRole('button', { name: 'Mở cài đặt' })).toBeVisible();
    await captureScreen(page, 'scanner-denied');
    await page.getByRole('button', { name: 'Nhập mã bằng tay' }).click();
    await captureScreen(page, 'scanner-typed-entry');
});

test('panel lexicon', async ({ openPanel }) => {
    const page = await openPanel({ path: '/lexicon' });
    await expect(page.getByText('camera hành trình')).toBeVisible();
    await captureScreen(page, 'panel-lexicon-misses');
    await page.getByRole('button', { name: 'Thêm vào từ điển' }).first().click();
    await captureScreen(page, 'panel-lexicon-new-term');
    await page.goto('/admin/lexicon/terms');
    await expect(page.getByText('tai thỏ')).toBeVisible();
    await captureScreen(page, 'panel-lexicon-terms');
    await page.goto('/admin/lexicon/preview?q=tai thỏ xe ninja');
    await expect(page.getByText('→ Lead')).toBeVisible();
    await captureScreen(page, 'panel-lexicon-preview');
});
