import { once } from 'node:events';
import http from 'node:http';
import { authRoutes, buildRouteUrl } from '@kho-zin/contract';
import type { Page } from '@playwright/test';
import { MIGRATIONS } from '../server/src/db/migrations';
import { runCli } from '../server/test/support';
import { getFixturePath } from '../server/test/support/imports';
import { test as baseTest, expect, getField, submitSignIn } from './support';
import { clickButton, getVisibleByTestId, getVisibleText, selectOption } from './support/controls';
import { openApp } from './support/open-app';
import { openPanel } from './support/open-panel';
import { sendProofPhoto } from './support/orders';
import { createDeployment, type Deployment } from './support/production-server';
import { fillLocation, requestBankAccount, submitStoreApplication } from './support/store-steps';
import { startTlsProxy } from './support/tls-proxy';

const STORE_NAME = 'Phụ tùng Tràng An';
const SKU = '06455-KVB-T01';

const test = baseTest.extend<{ deployment: Deployment; tlsProxy: { url: string } }>({
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    deployment: async ({}, use) => {
        const deployment = await createDeployment();
        await use(deployment);
        await deployment.destroy();
    },
    tlsProxy: async ({ deployment }, use) => {
        const tlsProxy = await startTlsProxy((await deployment.startServer()).url);
        await use(tlsProxy);
        tlsProxy.close();
    }
});

/** Starts on the sign-in screen. */
async function registerAccount(app: Page, displayName: string, login: string) {
    await clickButton(app, 'Tạo tài khoản miễn phí');
    await getField(app, 'Tên của bạn hoặc tên tiệm').fill(displayName);
    await getField(app, 'Số điện thoại hoặc e-mail').fill(login);
    await getField(app, 'Mật khẩu').fill('mật khẩu thử nghiệm');
    await clickButton(app, 'Tạo tài khoản');
    await clickButton(app, 'Bỏ qua');
}

test('an operator goes from an empty database to an approved payment', async ({ deployment, tlsProxy, pages }) => {
    test.slow();
    const panel = await openPanel(pages, tlsProxy, { account: null });
    const ownerApp = await openApp(pages, tlsProxy, { path: '/sign-in' });

    await test.step('the first admin signs in to an empty checklist', async () => {
        const { stdout } = await runCli(deployment, ['create-admin', 'operator@example.test']);
        await submitSignIn(panel, JSON.parse(stdout));
        await expect(panel.getByText('Đã xong 0/5')).toBeVisible();
    });

    await test.step('a store applies, and the admin verifies it and its bank account', async () => {
        await registerAccount(ownerApp, 'Chủ cửa hàng', '0900000041');
        await ownerApp.goto('/store-application');
        await submitStoreApplication(ownerApp, STORE_NAME);
        await panel.goto('/admin/stores/applications');
        await clickButton(panel, 'Xem hồ sơ');
        await clickButton(panel, 'Xác minh');
        await clickButton(ownerApp, 'Vào chế độ đại lý');
        await requestBankAccount(ownerApp, STORE_NAME);
        await panel.getByRole('link', { name: /Tài khoản nhận tiền/ }).click();
        await clickButton(panel, 'Duyệt');
        await clickButton(panel, 'Duyệt tài khoản');
        await expect(ownerApp.getByText('Đang dùng', { exact: true })).toBeVisible();
    });

    await test.step('the admin imports the price list', async () => {
        await panel.getByRole('link', { name: 'Nhập và xuất' }).click();
        await selectOption(panel, 'Cửa hàng', STORE_NAME);
        await panel.locator('input[type=file]').setInputFiles(getFixturePath('price-list.xlsx'));
        await clickButton(panel, 'Xem trước');
        await clickButton(panel, 'Áp dụng 5 dòng');
        await expect(panel.getByText('Đã nhập xong, không có dòng lỗi')).toBeVisible();
    });

    const buyerApp = await openApp(pages, tlsProxy, { path: `/products/${SKU}` });

    await test.step('a price change reaches the open app', async () => {
        await expect(getVisibleText(buyerApp, '185.000 ₫')).toBeVisible();
        await panel.goto(`/admin/products/${SKU}`);
        await getField(panel, 'Giá lẻ').fill('190000');
        await clickButton(panel, 'Lưu sản phẩm');
        await expect(getVisibleText(buyerApp, '190.000 ₫')).toBeVisible();
    });

    await test.step('a new buyer orders and uploads a proof', async () => {
        await clickButton(buyerApp, 'Thêm vào giỏ');
        await registerAccount(buyerApp, 'Khách đầu tiên', '0900000042');
        await clickButton(buyerApp, /^Giỏ hàng, 1/);
        await clickButton(buyerApp, 'Mua hàng');
        await fillLocation(buyerApp);
        await clickButton(buyerApp, 'Đặt hàng');
        await sendProofPhoto(buyerApp);
    });

    await test.step('the admin approves the proof', async () => {
        await panel.getByRole('link', { name: /Duyệt thanh toán/ }).click();
        await clickButton(panel, 'Xem và duyệt');
        await clickButton(panel.getByRole('dialog'), 'Duyệt');
        await expect(getVisibleByTestId(buyerApp, 'order-hero')).toContainText(/Đã xác nhận.*Đã thanh toán 190\.000/);
    });
});

test('two servers that start together apply each migration once', async ({ deployment }) => {
    const servers = await Promise.all([deployment.startServer(), deployment.startServer()]);

    expect(servers.flatMap((server) => server.appliedMigrations)).toEqual(Object.keys(MIGRATIONS));
});

test('SIGTERM lets a request in progress finish', async ({ deployment }) => {
    const server = await deployment.startServer();
    const request = http.request(server.url + buildRouteUrl(authRoutes.register), {
        method: 'POST',
        headers: { 'Content-Type': 'application/json', 'X-Forwarded-Proto': 'https', Expect: '100-continue' }
    });
    await once(request, 'continue');

    const exitCode = server.stop();
    await server.waitForLogEntry('Draining');
    request.end(JSON.stringify({ login: '0900000043', password: 'mật khẩu thử nghiệm', displayName: 'Khách thử' }));

    const [response] = await once(request, 'response');
    expect([response.resume().statusCode, await exitCode]).toEqual([200, 0]);
});
