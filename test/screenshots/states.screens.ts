import type { Page, Route } from '@playwright/test';
import { createUser } from '../../server/test/support';
import { captureScreen, expect, test } from '../support';
import { getVisibleText } from '../support/controls';

/** Every API route but the session's, so that the user stays signed in. */
const CONTENT_ROUTES = /\/api\/v1\/(?!auth\/|me$)/;

const TAB_LABELS = { diagrams: 'Sơ đồ', orders: 'Đơn hàng', chats: 'Tin nhắn', home: 'Trang chủ' };

/** Opens the tabs that Account has not loaded, with `handleRoute` in place of the server. */
async function captureTabs(page: Page, state: 'loading' | 'error', handleRoute: (route: Route) => unknown) {
    await expect(getVisibleText(page, 'Hạng giá')).toBeVisible();
    await page.route(CONTENT_ROUTES, handleRoute);
    for (const [name, label] of Object.entries(TAB_LABELS)) {
        await page.getByRole('tab', { name: label }).click();
        await captureScreen(page, `states-${state}-${name}`, { isLoading: state === 'loading' });
    }
}

test('loading', async ({ openApp }) => {
    await captureTabs(await openApp({ account: 'c04', path: '/account' }), 'loading', () => undefined);
});

test('error', async ({ openApp }) => {
    const page = await openApp({ account: 'c04', path: '/account' });
    // A reply that fails validation, since Chromium would log a 5xx as a console error.
    await captureTabs(page, 'error', (route) => route.fulfill({ json: {} }));
});

test('offline', async ({ openApp }) => {
    const page = await openApp({ account: 'c04' });
    await expect(getVisibleText(page, 'Chọn dòng xe')).toBeVisible();
    await page.route(/\/(api\/(?!v1\/media)|health$)/, (route) => route.abort('connectionrefused'));
    await page.getByRole('tab', { name: TAB_LABELS.orders }).click();
    await expect(getVisibleText(page, 'Đang ngoại tuyến')).toBeVisible();
    await captureScreen(page, 'states-offline-uncached');
    await page.getByRole('tab', { name: TAB_LABELS.home }).click();
    await captureScreen(page, 'states-offline-cached');
});

test('empty', async ({ openApp, server }) => {
    const page = await openApp({ account: await createUser(server), path: '/orders' });
    await captureScreen(page, 'states-empty-orders');
    await page.getByRole('tab', { name: 'Tài khoản' }).click();

    const buttonNames = {
        points: /^Điểm thưởng/,
        bikes: /^Xe của tôi/,
        vouchers: /^Phiếu lắp đặt/,
        'frequent-parts': /^Hàng hay mua/,
        notifications: /^Thông báo/
    };
    for (const [screenName, name] of Object.entries(buttonNames)) {
        await page.getByRole('button', { name }).click();
        await captureScreen(page, `states-empty-${screenName}`);
        await page.getByRole('button', { name: 'Quay lại' }).click();
    }
});

test('not found', async ({ openApp, openPanel }) => {
    await captureScreen(await openApp({ path: '/products/00000-XXX-000' }), 'states-not-found');
    await captureScreen(await openPanel({ path: '/unknown' }), 'panel-not-found');
});
