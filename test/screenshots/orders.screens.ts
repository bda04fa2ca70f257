import { orderRoutes, searchRoutes, type Order } from '@kho-zin/contract';
import type { Page } from '@playwright/test';
import type { ApiClient, TestServer } from '../../server/test/support';
import { deliverOrder, placeOrder, shipOrder, uploadProof } from '../../server/test/support/orders';
import { captureScreen, expect, test } from '../support';
import { getButton, getVisibleByTestId } from '../support/controls';
import type { AppOptions } from '../support/open-app';
import { chooseProofPhoto, createBuyer, dropNextReply, openCart } from '../support/orders';

const VARIANTS: Record<string, AppOptions> = {
    light: {},
    dark: { colorScheme: 'dark' },
    english: { language: 'en' },
    narrow: { width: 320 }
};

async function findProduct(buyer: ApiClient, q: string, matchesStore: (storeId: string) => boolean = () => true) {
    const { items } = await buyer.call(searchRoutes.searchProducts, { query: { q, limit: 50 } });
    const product = items.find(({ stock, storeId }) => stock >= 12 && matchesStore(storeId))!;
    return { ...product, unitPrice: product.price };
}

/** Creates a buyer, and picks two sample parts of one store and a third of another. */
async function createShoppingFixture(server: TestServer, tier: 'RETAIL' | 'C04') {
    const buyer = await createBuyer(server, { displayName: 'Tiệm sửa xe Ngã Bảy', points: 120_000, tier });
    const pads = await findProduct(buyer, 'má phanh trước');
    const clutch = await findProduct(buyer, 'bố ba càng', (storeId) => storeId === pads.storeId);
    const belt = await findProduct(buyer, 'dây curoa', (storeId) => storeId !== pads.storeId);
    const storeEntries = [{ ...pads, qty: 2 }, clutch];
    return { buyer, storeEntries, cartEntries: [...storeEntries, belt] };
}

async function shipInTwoBatches(admin: ApiClient, order: Order) {
    const batches = [await deliverOrder(admin, order, order.items.slice(0, 1)), await shipOrder(admin, order)];
    for (const { id } of batches) {
        const form = await admin.send(orderRoutes.printHandoverForm, { params: { id } });
        await admin.call(orderRoutes.attachHandover, {
            params: { id },
            file: { name: 'handover.pdf', bytes: form.body }
        });
    }
}

async function captureScrolled(page: Page, name: string, offset: number) {
    await page.mouse.move(8, 400);
    await page.mouse.wheel(0, offset);
    await captureScreen(page, name);
}

for (const [variant, options] of Object.entries(VARIANTS)) {
    test(`from the cart to the order: ${variant}`, async ({ server, api, openApp }) => {
        const { buyer, storeEntries, cartEntries } = await createShoppingFixture(server, 'C04');
        const order = await placeOrder(buyer, storeEntries, { payMethod: 'vietqr', pointsUsed: 20_000 });
        await shipInTwoBatches(await api('admin'), order);
        const page = await openApp({ ...options, account: buyer, path: '/cart' });

        await openCart(page, buyer, cartEntries);
        await expect(getVisibleByTestId(page, 'cart-line')).toHaveCount(3);
        await captureScreen(page, `orders-cart-${variant}`);
        await getButton(page, /^(Mua hàng|Check out)$/).click();
        const pointsField = page.getByRole('textbox', { name: /Dùng điểm|Use points/ });
        await pointsField.fill('30000');
        await pointsField.blur();
        await captureScreen(page, `orders-checkout-${variant}`);
        await getButton(page, /^(Đặt hàng|Place order)$/).click();
        await expect(page.getByRole('timer')).toBeVisible();
        await captureScreen(page, `orders-payment-${variant}`);

        for (const [name, path] of Object.entries({
            list: '/orders',
            points: '/points',
            detail: `/orders/${order.id}`
        })) {
            await page.goto(path);
            await expect(page.getByText(order.code)).toBeAttached();
            await captureScreen(page, `orders-${name}-${variant}`);
        }
        await captureScrolled(page, `orders-detail-payments-${variant}`, 750);
    });
}

test('checkout states', async ({ server, openApp }) => {
    const { buyer, storeEntries } = await createShoppingFixture(server, 'RETAIL');
    const page = await openApp({ account: buyer, path: '/cart' });
    await captureScreen(page, 'orders-cart-empty');

    await openCart(
        page,
        buyer,
        storeEntries.map((entry, index) => ({ ...entry, qty: index === 0 ? entry.stock + 2 : 1 }))
    );
    await expect(page.getByText('Giỏ hàng vừa thay đổi')).toBeVisible();
    await captureScreen(page, 'orders-cart-changed');
    await page.getByRole('textbox', { name: 'Số lượng' }).first().fill('2');
    await getButton(page, 'Mua hàng').click();
    await page.getByRole('switch').click();
    await captureScrolled(page, 'orders-checkout-vat', 1000);
    await page.getByRole('switch').click();
    await getVisibleByTestId(page, 'address-card').click();
    await captureScreen(page, 'orders-checkout-addresses');
    await page.getByRole('dialog').getByRole('radio').click();

    await dropNextReply(page, 'POST', /\/orders$/);
    await getButton(page, 'Đặt hàng').click();
    await expect(getButton(page, 'Gửi lại')).toBeEnabled();
    await captureScreen(page, 'orders-checkout-unanswered');
    await getButton(page, 'Gửi lại').click();
    await chooseProofPhoto(page);
    await expect(getButton(page, 'Gửi cho cửa hàng')).toBeEnabled();
    await captureScreen(page, 'orders-payment-proof');
});

test('order states', async ({ server, api, openApp }) => {
    const admin = await api('admin');
    const { buyer, storeEntries } = await createShoppingFixture(server, 'RETAIL');
    const order = await placeOrder(buyer, storeEntries, {
        payMethod: 'vietqr',
        pointsUsed: 20_000,
        note: 'Gọi trước khi giao'
    });
    await admin.call(orderRoutes.rejectProof, {
        params: await uploadProof(buyer, order),
        body: { reason: 'Ảnh mờ, không rõ số tiền' }
    });
    const page = await openApp({ account: buyer, path: `/orders/${order.id}` });
    await expect(getVisibleByTestId(page, 'order-hero')).toBeVisible();
    await captureScreen(page, 'orders-detail-unpaid');
    await captureScrolled(page, 'orders-detail-unpaid-end', 3000);

    await shipInTwoBatches(admin, order);
    await getButton(page, 'Đã nhận đợt 2').click();
    await getButton(page, 'Đã nhận đủ').click();
    await expect(page.getByRole('radio', { name: '5 sao' })).toBeVisible();
    await page.reload();
    await expect(page.getByRole('radio', { name: '5 sao' })).toBeVisible();
    await captureScreen(page, 'orders-detail-delivered');
    await getButton(page, 'Biên bản bàn giao đợt 1').click();
    await expect(page.frameLocator('iframe').getByRole('img')).toBeVisible();
    await captureScreen(page, 'orders-handover');
});
