import { accountRoutes, orderRoutes, pointsRoutes } from '@kho-zin/contract';
import { expect, type Page } from '@playwright/test';
import {
    createPhotoFile,
    createUser,
    TEST_ADDRESS,
    type ApiClient,
    type TestServer,
    type TestUser
} from '../../server/test/support';
import { getButton } from './controls';
import { decodeQrCode } from './qr-code';

/** Creates a user who has a saved address. */
export async function createBuyer(server: TestServer, attributes?: Parameters<typeof createUser>[1]) {
    const buyer = await createUser(server, attributes);
    await buyer.call(accountRoutes.createAddress, {
        body: { ...TEST_ADDRESS, name: attributes?.displayName ?? TEST_ADDRESS.name }
    });
    return buyer;
}

/** Stores a cart as an earlier launch would have, and opens it. */
export async function openCart(page: Page, buyer: TestUser, entries: { sku: string; qty?: number }[]) {
    const { listings } = await buyer.call(orderRoutes.quoteCart, { body: { skus: entries.map(({ sku }) => sku) } });
    const lines = entries.map(({ sku, qty = 1 }) => ({
        product: listings.find((listing) => listing.sku === sku),
        qty
    }));
    const entry = { key: `account:${buyer.id}:cart`, value: JSON.stringify({ state: { lines }, version: 0 }) };
    await expect(page.getByRole('heading').first()).toBeVisible();
    await page.evaluate(({ key, value }) => localStorage.setItem(key, value), entry);
    await page.goto('/cart');
}

export async function openCheckout(...cartArguments: Parameters<typeof openCart>) {
    const [page] = cartArguments;
    await openCart(...cartArguments);
    await getButton(page, 'Mua hàng').click();
    await expect(getButton(page, 'Đặt hàng')).toBeEnabled();
}

export async function chooseProofPhoto(page: Page) {
    const { name, bytes } = await createPhotoFile({ width: 1200, height: 2400 });
    await getButton(page, 'Tải ảnh chuyển khoản lên').click();
    const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), getButton(page, 'Chọn ảnh').click()]);
    await fileChooser.setFiles({ name, mimeType: 'image/jpeg', buffer: bytes });
}

export async function sendProofPhoto(page: Page) {
    await chooseProofPhoto(page);
    await getButton(page, 'Gửi cho cửa hàng').click();
}

/** Splits an EMV string of 2-digit ids and 2-digit lengths, independently of the server's encoder. */
function parseEmvFields(text = '') {
    const fields: Record<string, string> = {};
    for (let offset = 0; offset < text.length;) {
        const endOffset = offset + 4 + Number(text.slice(offset + 2, offset + 4));
        fields[text.slice(offset, offset + 2)] = text.slice(offset + 4, endOffset);
        offset = endOffset;
    }
    return fields;
}

export async function decodeTransfer(png: Buffer) {
    const fields = parseEmvFields(await decodeQrCode(png));
    const beneficiary = parseEmvFields(parseEmvFields(fields['38'])['01']);
    return {
        bankBin: beneficiary['00'],
        accountNumber: beneficiary['01'],
        amount: Number(fields['54']),
        reference: parseEmvFields(fields['62'])['08']
    };
}

/** Decodes the QR from the pixels of the whole screen. */
export async function scanTransfer(page: Page) {
    await expect(page.getByRole('img', { name: 'Mã VietQR' })).toBeVisible();
    return decodeTransfer(await page.screenshot());
}

/** Lets the next `method` request to `url` reach the server, and drops its reply. */
export async function dropNextReply(page: Page, method: string, url: RegExp) {
    let hasDropped = false;
    await page.route(url, async (route) => {
        if (hasDropped || route.request().method() !== method) return route.fallback();
        hasDropped = true;
        await route.fetch();
        await route.abort('connectionreset');
    });
}

/** From the next page load on, the app learns of changes only through HTTP. */
export async function blockSocket(page: Page) {
    await page.routeWebSocket(/socket\.io/, () => undefined);
}

export async function listOrders(buyer: ApiClient) {
    return (await buyer.call(orderRoutes.listOrders, { query: {} })).items;
}

export function fetchPoints(buyer: ApiClient) {
    return buyer.call(pointsRoutes.getPointsHistory, { query: {} });
}
