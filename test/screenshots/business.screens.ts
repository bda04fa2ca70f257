import { businessRoutes, invoiceRoutes } from '@kho-zin/contract';
import { linkSubstitute } from '../../server/test/support/business';
import { captureScreen, expect, getField, test } from '../support';
import type { AppOptions } from '../support/open-app';

const SCREENS: Record<string, AppOptions> = {
    'home-garage': { account: 'c04' },
    'home-distributor': { account: 'c01' },
    'home-rider-narrow': { account: 'retail', colorScheme: 'dark', width: 320 },
    type: { account: 'c04', path: '/business-type' },
    'quick-order': { account: 'c01', path: '/quick-order' },
    'frequent-parts': { account: 'c04', path: '/frequent-parts' },
    exports: { account: 'c01', path: '/exports' },
    'exports-narrow': { account: 'c01', path: '/exports', colorScheme: 'dark', width: 320 },
    'tier-narrow': { account: 'c01', path: '/tier', colorScheme: 'dark', width: 320, language: 'en' },
    'dealer-invoices-narrow': { account: 'staff', path: '/dealer/invoices', colorScheme: 'dark', width: 320 }
};

for (const [name, options] of Object.entries(SCREENS)) {
    test(name, async ({ openApp }) => {
        await captureScreen(await openApp(options), `business-${name}`);
    });
}

test('tier', async ({ openApp }) => {
    const page = await openApp({ account: 'c04', path: '/tier' });
    await captureScreen(page, 'business-tier');
    await page.getByRole('button', { name: 'Lịch sử điểm' }).scrollIntoViewIfNeeded();
    await captureScreen(page, 'business-tier-end');
});

test('order list preview', async ({ openApp, api, server }) => {
    const { items } = await (await api('c01')).call(businessRoutes.listFrequentParts);
    const [substituteNo, scarceNo, ...partNumbers] = [...new Set(items.map(({ partNo }) => partNo))];
    await linkSubstitute(server, '06455-KVB-900', substituteNo!);
    const rows = [
        '99999-ZZZ-000 2',
        '06455-KVB-900 x 6',
        `${scarceNo} x 900`,
        ...partNumbers.map((code) => `${code} 5`)
    ];

    for (const [suffix, options] of [
        ['', {}],
        ['-narrow', { colorScheme: 'dark', width: 320 }]
    ] as const) {
        const page = await openApp({ account: 'c01', path: '/quick-order', ...options });
        await getField(page, 'Mã hàng và số lượng').fill(rows.join('\n'));
        await page.getByRole('button', { name: 'Kiểm tra giá và tồn kho' }).click();
        await expect(page.getByTestId('order-list-problem')).toBeVisible();
        await captureScreen(page, `business-preview${suffix}`);
        await page.getByRole('button', { name: 'Chọn mã thay thế' }).click();
        await captureScreen(page, `business-substitutes${suffix}`);
    }
});

test('order file preview', async ({ openApp }) => {
    const page = await openApp({ account: 'c01', path: '/quick-order' });
    const fileChooser = page.waitForEvent('filechooser');
    await page.getByRole('button', { name: 'Tệp Excel hoặc CSV' }).click();
    const buffer = Buffer.from('Mã hàng,Số lượng\n45105-KZL-901,40\n23100-KZL-901,25\n22535-KZL-901,10');
    await (await fileChooser).setFiles({ name: 'Đặt hàng tháng 1.csv', mimeType: 'text/csv', buffer });
    await expect(page.getByTestId('order-list-line')).toHaveCount(3);
    await captureScreen(page, 'business-file-preview');
});

test('dealer invoices', async ({ openApp }) => {
    const page = await openApp({ account: 'staff', path: '/dealer/invoices' });
    await captureScreen(page, 'business-dealer-invoices');
    await page.getByRole('button', { name: 'Ghi nhận hóa đơn đã ký' }).first().click();
    await captureScreen(page, 'business-signed-invoice-form');
});

test('order invoices', async ({ openApp, api }) => {
    const { items } = await (
        await api('staff')
    ).call(invoiceRoutes.listDealerInvoices, { query: { status: 'signed' } });
    const { orderId } = items.find((invoice) => invoice.batchNumber === 2)!;
    const page = await openApp({ account: 'c01', path: `/orders/${orderId}/invoices` });
    await captureScreen(page, 'business-order-invoices');
    await page.getByRole('button', { name: 'Bản nháp' }).first().click();
    await page.locator('iframe').waitFor();
    await captureScreen(page, 'business-invoice-draft');
});
