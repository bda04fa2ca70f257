import type { Page } from '@playwright/test';
import { createUser } from '../../server/test/support';
import { captureScreen, expect, getField, test } from '../support';

const VARIANTS = { dark: { colorScheme: 'dark' }, 320: { width: 320 } } as const;

async function openThread(page: Page, peerName: string) {
    await page.getByTestId('conversation-row').filter({ hasText: peerName }).click();
    await expect(page.getByTestId('chat-messages')).toBeVisible();
}

async function captureSheet(page: Page, buttonName: string, screenshotName: string) {
    await page.getByRole('button', { name: buttonName }).click();
    await captureScreen(page, screenshotName);
    await page.getByRole('dialog').getByRole('button', { name: 'Đóng' }).click();
}

test('buyer chat', async ({ openApp }) => {
    await openApp({ account: 'colleague', path: '/dealer/chats' });
    const page = await openApp({ account: 'c04', path: '/chats' });
    await expect(page.getByLabel('Đang trực tuyến')).toBeVisible();
    await captureScreen(page, 'chat-list');
    await openThread(page, 'Phụ tùng Chợ Lớn');
    await captureScreen(page, 'chat-thread');
    await captureSheet(page, 'Tùy chọn trò chuyện', 'chat-options');
    await captureSheet(page, 'Đính kèm', 'chat-attach');
});

test('dealer chat', async ({ openApp }) => {
    const page = await openApp({ account: 'staff', path: '/dealer/chats' });
    await captureScreen(page, 'chat-inbox');
    await openThread(page, 'Gara Bình Minh');
    await captureScreen(page, 'chat-staff-thread');
    await captureSheet(page, 'Gửi sản phẩm', 'chat-product-picker');
    await captureSheet(page, 'Trả lời mẫu', 'chat-saved-replies');
    await page.goBack();
    await openThread(page, 'Tiệm sửa xe Ngã Bảy');
    await captureSheet(page, 'Thông tin khách', 'chat-buyer');
});

test('notifications', async ({ openApp }) => {
    const page = await openApp({ account: 'c04', path: '/notifications' });
    await captureScreen(page, 'notifications');
    await page.getByRole('button', { name: 'Cài đặt thông báo' }).click();
    await captureScreen(page, 'notifications-settings');
});

for (const [variant, options] of Object.entries(VARIANTS)) {
    test(`thread and inbox, ${variant}`, async ({ openApp }) => {
        const inbox = await openApp({ account: 'staff', path: '/dealer/chats', ...options });
        await captureScreen(inbox, `chat-inbox-${variant}`);
        const thread = await openApp({ account: 'c04', path: '/chats', ...options });
        await openThread(thread, 'Phụ tùng Chợ Lớn');
        await captureScreen(thread, `chat-thread-${variant}`);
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
