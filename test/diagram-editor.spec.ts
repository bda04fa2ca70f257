import { diagramAdminRoutes, MAX_IMAGE_BYTES } from '@kho-zin/contract';
import type { Page } from '@playwright/test';
import { createPhotoFile } from '../server/test/support/files';
import { buildSaveRequest, createDraft, createModel } from '../server/test/support/diagrams';
import { expect, test } from './support';
import { getButton } from './support/controls';

const DRAWING = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 400 300">
    <circle cx="200" cy="150" r="80" fill="none" stroke="black"/><text x="100" y="150">1</text><text x="300" y="150">3</text>
</svg>`;

const getDialogButton = (page: Page, name: string) =>
    page.getByRole('dialog').getByRole('button', { name, exact: true });

function uploadFile(page: Page, name: string, buffer: Buffer) {
    return page.locator('input[type=file]').setInputFiles({ name, buffer, mimeType: 'application/octet-stream' });
}

async function chooseModelCode(page: Page, code: string) {
    await page.getByRole('dialog').getByRole('combobox', { name: 'Mã xe' }).fill(code);
    await page.getByRole('option', { name: code }).click();
}

test("an admin's new model and diagram show in the app", async ({ openPanel, openApp }) => {
    const panel = await openPanel({ path: '/diagrams/models' });
    await getButton(panel, 'Thêm mã xe').click();
    for (const [label, text] of Object.entries({
        'Mã xe': 'K3A',
        'Dòng xe': 'Honda Stylo',
        'Tên xe': 'Stylo 160',
        'Từ năm': '2024'
    })) {
        await panel.getByRole('dialog').getByLabel(label, { exact: true }).fill(text);
    }
    await getDialogButton(panel, 'Lưu').click();
    await panel.getByRole('link', { name: 'Sơ đồ', exact: true }).click();
    await getButton(panel, 'Thêm sơ đồ').click();
    await chooseModelCode(panel, 'K3A');
    await panel.getByLabel('Mã nhóm').fill('E-1');
    await panel.getByLabel('Tên nhóm', { exact: true }).fill('Nắp máy');
    await getDialogButton(panel, 'Tạo bản nháp').click();

    await uploadFile(panel, 'drawing.svg', Buffer.from(DRAWING));
    await expect(getButton(panel, 'Số 3 trên hình')).toBeVisible();
    await getButton(panel, 'Dán bảng').click();
    await panel.getByLabel('Nội dung sao chép').fill('1\t45105-KZL-901\tMá phanh\t1\n2\t12345-K3A-000\tNắp che\t2');
    await getDialogButton(panel, 'Dùng 2 dòng').click();
    await panel.getByRole('button', { name: 'Chưa đặt lên hình' }).click();
    await panel.getByAltText('Hình sơ đồ').click();
    await getButton(panel, 'Lưu sơ đồ').click();
    await getButton(panel, 'Xuất bản').click();
    await expect(panel.getByText('Số trên hình chưa có phụ tùng: 3')).toBeVisible();
    await getDialogButton(panel, 'Xuất bản').click();
    await expect(panel.getByText('Đã xuất bản', { exact: true })).toBeVisible();

    const app = await openApp({ path: '/lines/Stylo' });
    await app.getByRole('button', { name: 'Stylo 160' }).click();
    await app.getByRole('button', { name: 'Nắp máy' }).click();
    await expect(app.getByRole('button', { name: /^Số \d:/ })).toHaveText(['1', '2']);
    await expect(getButton(app, 'Thêm Má phanh vào giỏ')).toBeVisible();
    await expect(getButton(app, 'Hỏi đại lý về Nắp che')).toBeVisible();
});

test.describe('editing a draft', () => {
    let page: Page;
    let draft: Awaited<ReturnType<typeof createDraft>>;
    const nudgeCallout = () => getButton(page, 'Số 1 trên hình').press('Shift+ArrowRight');
    const expectHorizontalPosition = (percent: string) => expect(page.getByLabel('Ngang (X)')).toHaveValue(percent);

    test.beforeEach(async ({ openPanel, api }) => {
        draft = await createDraft(await api('admin'));
        page = await openPanel({ path: `/diagrams/${draft.id}` });
    });

    test('a nudge and a drag are one undo step each', async () => {
        await nudgeCallout();
        const { x, y, width, height } = (await page.getByAltText('Hình sơ đồ').boundingBox())!;
        await getButton(page, 'Số 1 trên hình').hover();
        await page.mouse.down();
        await page.mouse.move(x + width * 0.75, y + height / 2, { steps: 5 });
        await page.mouse.up();
        await expectHorizontalPosition('75,0%');

        await page.keyboard.press('Control+z');
        await expectHorizontalPosition('26,0%');
        await page.keyboard.press('Control+z');
        await expectHorizontalPosition('25,0%');
        await expect(page.getByText('thay đổi chưa lưu')).toBeHidden();
    });

    test('typed values and a part from the catalog are saved', async ({ api }) => {
        await getButton(page, 'Số 1 trên hình').click();
        await page.getByLabel('Số', { exact: true }).fill('12');
        await page.keyboard.press('Tab');
        await page.keyboard.type('22535-kzl');
        await page.getByRole('option', { name: '22535-KZL-901' }).click();
        await page.getByLabel('Ngang (X)').selectText();
        await page.keyboard.type('47,9');
        await page.keyboard.press('Control+s');
        await expect(getButton(page, 'Xuất bản')).toBeVisible();

        const admin = await api('admin');
        expect(await admin.call(diagramAdminRoutes.getDiagramDraft, { params: { id: draft.id } })).toMatchObject({
            spots: [{ no: 12, x: 0.479 }],
            rows: [{ no: 12, partNo: '22535-KZL-901', name: expect.stringContaining('bố ba càng') }]
        });
    });

    test('a wrong or oversize file is refused and loses no edits', async () => {
        await nudgeCallout();
        await getButton(page, 'Đổi ảnh').click();
        await uploadFile(page, 'large.png', Buffer.alloc(MAX_IMAGE_BYTES + 1));
        await expect(page.getByText('Tệp quá lớn')).toBeVisible();
        await uploadFile(page, 'text.png', Buffer.from('not an image'));
        await expect(page.getByText('Không đọc được ảnh')).toBeVisible();
        await getDialogButton(page, 'Đóng').click();
        await expectHorizontalPosition('26,0%');
    });

    test('replacing the image keeps the callouts and asks for a review', async () => {
        await getButton(page, 'Đổi ảnh').click();
        await uploadFile(page, 'drawing.jpg', (await createPhotoFile()).bytes);
        await expect(getButton(page, 'Đã kiểm tra xong')).toBeVisible();
        await expect(getButton(page, 'Số 1 trên hình')).toBeVisible();
    });

    test("another admin's save is reported, and the own edits can still be saved", async ({ api }) => {
        await nudgeCallout();
        await (
            await api('admin')
        ).call(diagramAdminRoutes.saveDiagramDraft, buildSaveRequest(draft, { name: 'Tên khác' }));
        await getButton(page, 'Lưu sơ đồ').click();
        await getButton(page, 'Giữ bản của tôi').click();
        await getButton(page, 'Lưu sơ đồ').click();
        await expect(getButton(page, 'Xuất bản')).toBeVisible();
        await expectHorizontalPosition('26,0%');
    });

    test('a copy opens as a draft of the other model code', async ({ api }) => {
        const { code } = await createModel(await api('admin'));
        await page.getByRole('button', { name: 'Thao tác' }).click();
        await page.getByRole('menuitem', { name: 'Sao chép' }).click();
        await chooseModelCode(page, code);
        await getDialogButton(page, 'Tạo bản nháp').click();
        await expect(page.getByRole('link', { name: code })).toBeVisible();
        await expect(getButton(page, 'Số 1 trên hình')).toBeVisible();
    });
});
