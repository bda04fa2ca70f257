import { captureScreen, expect, test } from '../support';
import { findSampleDiagram } from '../support/diagrams';

test('finding and reading a diagram', async ({ openApp }) => {
    const page = await openApp({ account: 'c04', path: '/diagrams' });
    const line = page.getByRole('button', { name: 'Air Blade', exact: true });
    await expect(line).toBeVisible();
    await captureScreen(page, 'diagrams-lines');
    await line.click();
    await captureScreen(page, 'diagrams-models');
    await page.getByRole('button', { name: /Mã xe K66/ }).click();
    await captureScreen(page, 'diagrams-groups');
    await page.getByRole('button', { name: /Bộ nồi sau/ }).click();
    await page.getByRole('button', { name: /^Số 6:/ }).tap();
    await captureScreen(page, 'diagrams-viewer');
});

test('saved bikes and reference tables', async ({ openApp }) => {
    const page = await openApp({ account: 'c04', path: '/bikes' });
    await expect(page.getByText('Xe chở hàng')).toBeVisible();
    await captureScreen(page, 'diagrams-bikes');
    await page.goto('/reference?q=06455-K66-V02');
    await expect(page.getByText('Cách đọc mã Honda')).toBeVisible();
    await captureScreen(page, 'diagrams-part-number');
});

for (const [variant, options] of Object.entries({ dark: { colorScheme: 'dark' }, narrow: { width: 320 } } as const)) {
    test(`${variant} viewer`, async ({ openApp, api }) => {
        const { id } = await findSampleDiagram(await api(), 'F-21');
        const page = await openApp({ ...options, account: 'c04', path: `/diagrams/${id}?calloutNo=7` });
        await expect(page.getByTestId('callout-rows-7')).toBeInViewport();
        await captureScreen(page, `diagrams-viewer-${variant}`);
    });
}

test('viewer modes', async ({ openApp, api }) => {
    const { id } = await findSampleDiagram(await api(), 'E-5');
    const page = await openApp({ account: 'c04', path: `/diagrams/${id}?calloutNo=9` });
    await expect(page.getByText('Cốt 0')).toBeInViewport();
    await captureScreen(page, 'diagrams-variants');

    await page.getByRole('button', { name: 'Chọn nhiều' }).click();
    for (const no of [1, 6, 7, 8, 10, 11, 4]) {
        await page
            .getByRole('button', { name: `Số ${no}:` })
            .first()
            .tap();
    }
    await captureScreen(page, 'diagrams-checklist');
    await page.getByRole('button', { name: 'Hủy', exact: true }).click();
    await page.getByRole('button', { name: 'Xem toàn màn hình' }).click();
    await captureScreen(page, 'diagrams-full-screen');
});

test('parts that nobody sells', async ({ openApp, api }) => {
    const { id, rows } = await findSampleDiagram(await api(), 'F-8');
    const page = await openApp({ path: '/diagrams' });
    for (const { no, name, substitute } of rows.filter((row) => !row.offer)) {
        await page.goto(`/diagrams/${id}?calloutNo=${no}`);
        await expect(page.getByText(name, { exact: true })).toBeInViewport();
        if (substitute) await expect(page.getByText(substitute.partNo)).toBeInViewport();
        await captureScreen(page, substitute ? 'diagrams-superseded' : 'diagrams-unsold');
    }
});

test("a guest's first bike", async ({ openApp }) => {
    const page = await openApp({ path: '/diagrams' });
    await captureScreen(page, 'diagrams-lines-guest');
    await page.getByRole('button', { name: 'Thêm xe', exact: true }).click();
    await captureScreen(page, 'diagrams-bike-picker');
    await page.getByRole('button', { name: /Mã xe K44/ }).click();
    await captureScreen(page, 'diagrams-bike-form');
});

test('reference tabs', async ({ openApp }) => {
    const page = await openApp({ path: '/reference' });
    for (const [table, name] of Object.entries({ prefixes: 'Đầu mã', parts: 'Phụ tùng', substitutes: 'Mã thay thế' })) {
        await page.getByRole('tab', { name }).click();
        await captureScreen(page, `diagrams-reference-${table}`);
    }
});

test('usages of a part', async ({ openApp }) => {
    const page = await openApp({ account: 'c04', path: '/products/45105-KZL-901' });
    await page.getByRole('button', { name: /Dùng ở \d+ vị trí/ }).click();
    await captureScreen(page, 'diagrams-usages');
});

test('panel editor', async ({ openPanel, api }) => {
    const page = await openPanel({ path: `/diagrams/${(await findSampleDiagram(await api())).id}`, width: 1280 });
    await page.getByRole('button', { name: 'Số 9 trên hình' }).click();
    await page.getByLabel('Mã phụ tùng').first().fill('');
    await page.getByRole('button', { name: 'Số 6 trên hình' }).press('ArrowUp');
    await captureScreen(page, 'panel-diagram-editor');

    await page.getByRole('button', { name: 'Xem trước' }).click();
    await captureScreen(page, 'panel-diagram-preview');
    await page.keyboard.press('Escape');

    await page.getByRole('button', { name: 'Dán bảng' }).click();
    await page
        .getByLabel('Nội dung sao chép')
        .fill('STT\tMã phụ tùng\tTên\tSL\n9\t23238-K66-V00\tChén chặn lò xo\t1\n10\t23233-K66-V00\t#N/A\t1');
    await expect(page.getByRole('button', { name: 'Dùng 1 dòng' })).toBeEnabled();
    await captureScreen(page, 'panel-diagram-paste');
});

test('panel lists', async ({ openPanel }) => {
    const page = await openPanel({ path: '/diagrams', width: 1280 });
    for (const path of [
        'diagrams',
        'diagrams/lines',
        'diagrams/makers',
        'reference',
        'reference/parts',
        'reference/substitutes',
        'diagrams/models'
    ]) {
        await page.goto(`/admin/${path}`);
        await expect(page.getByRole('row').nth(2)).toBeVisible();
        await captureScreen(page, `panel-${path.replace('/', '-')}`);
    }
    await page.getByRole('cell', { name: 'K44', exact: true }).click();
    await captureScreen(page, 'panel-diagrams-model-form');
});
