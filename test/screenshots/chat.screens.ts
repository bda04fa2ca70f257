import type { Page } from '@playwright/test';
import { createUser } from '../../server/test/support';
import { captureScreen, expect, getField, test } from '../support';

const VARIANTS = [
    { suffix: '', options: {} },
    { suffix: '-dark', options: { colorScheme: 'dark' } },
    { suffix: '-320', options: { width: 320 } }
] as const;

async function openThread(page: Page, peerName: string) {
    await page.getByTestId('conversation-row').filter({ hasText: peerName }).click();
    await expect(page.getByTestId('chat-messages')).toBeVisible();
}

async function captureSheet(page: Page, buttonName: string, screenshotName: string) {
    await page.getByRole('button', { name: buttonName }).click();
    await captureScreen(page, screenshotName);
    await page.getByRole('dialog').getByRole('button', { name: 'Đóng' }).click();
}

for (const { suffix, options } of VARIANTS) {
    test(`buyer chat${suffix}`, async ({ openApp }) => {
        await openApp({ account: 'colleague', path: '/dealer/chats' });
        const page = await openApp({ account: 'c04', path: '/chats', ...options });
        await expect(page.getByLabel('Đang trực tuyến')).toBeVisible();
        await captureScreen(page, `chat-list${suffix}`);
        await openThread(page, 'Phụ tùng Chợ Lớn');
        await captureScreen(page, `chat-thread${suffix}`);
        await captureSheet(page, 'Tùy chọn trò chuyện', `chat-options${suffix}`);
        await captureSheet(page, 'Đính kèm', `chat-attach${suffix}`);
    });

    test(`dealer chat${suffix}`, async ({ openApp }) => {
        const page = await openApp({ account: 'staff', path: '/dealer/chats', ...options });
        await captureScreen(page, `chat-inbox${suffix}`);
        await openThread(page, 'Gara Bình Minh');
        await captureScreen(page, `chat-staff-thread${suffix}`);
        await captureSheet(page, 'Gửi sản phẩm', `chat-product-picker${suffix}`);
        await captureSheet(page, 'Trả lời mẫu', `chat-saved-replies${suffix}`);
        await page.goBack();
        await openThread(page, 'Tiệm sửa xe Ngã Bảy');
        await captureSheet(page, 'Thông tin khách', `chat-buyer${suffix}`);
    });

    test(`notifications${suffix}`, async ({ openApp }) => {
        const page = await openApp({ account: 'c04', path: '/notifications', ...options });
        await captureScreen(page, `notifications${suffix}`);
        await page.getByRole('button', { name: 'Cài đặt thông báo' }).click();
        await captureScreen(page, `notifications-settings${suffix}`);
    });
}

test('a first conversation', async ({ openApp, server }) => {
    const page = await openApp({ account: await createUser(server), path: '/chats' });
    await captureScreen(page, 'chat-list-empty');
    await page.goto('/chat?sku=06455-K66-V02');
    await captureScreen(page, 'chat-store-picker');
    await page.getByRole('button', { name: 'Phụ tùng Chợ Lớn' }).click();
    await getField(page, 'Tin nhắn').fill('Xe tôi Air Blade đời 2019, lắp bộ này có vừa không cửa hàng?');
    await expect(page.getByTestId('draft-card')).toBeVisible();
    await captureScreen(page, 'chat-thread-new');
});

test('photos and an order card', async ({ openApp }) => {
    const page = await openApp({ account: 'retail', path: '/chats' });
    await openThread(page, 'Phụ tùng Chợ Lớn');
    await captureScreen(page, 'chat-thread-order');
    await page.getByRole('button', { name: 'Phóng to ảnh 1' }).scrollIntoViewIfNeeded();
    await captureScreen(page, 'chat-thread-photos');
});

test('reports', async ({ openPanel }) => {
    const page = await openPanel({ path: '/reports' });
    await captureScreen(page, 'panel-reports');
    await page.getByText('Đại lý Đất Cảng').click();
    await captureScreen(page, 'panel-report');
    await page.goto('/admin/reports/reviews');
    await captureScreen(page, 'panel-reported-reviews');
});
