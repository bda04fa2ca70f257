import { catalogRoutes, formatMoney } from '@kho-zin/contract';
import type { Page, Route } from '@playwright/test';
import { createPhotoFile, createProduct, createStore, createUser } from '../server/test/support';
import { createChatFixture } from '../server/test/support/chat';
import { expect, getField, submitSignIn, test } from './support';
import { getButton } from './support/controls';

const SAMPLE_SKU = '06455-K66-V02';

const getMessage = (page: Page, text: string) =>
    page.getByTestId('chat-message').filter({ has: page.getByText(text, { exact: true }) });

async function sendText(page: Page, text: string) {
    await getField(page, 'Tin nhắn').fill(text);
    await getButton(page, 'Gửi').click();
}

async function attachPhotos(page: Page, photoCount: number) {
    const { name, bytes } = await createPhotoFile({ width: 2400, height: 1800 });
    await getButton(page, 'Đính kèm').click();
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), getButton(page, 'Thư viện').click()]);
    await chooser.setFiles(Array.from({ length: photoCount }, () => ({ name, mimeType: 'image/jpeg', buffer: bytes })));
    await expect(getButton(page, `Bỏ ảnh ${photoCount}`)).toBeVisible();
}

test('a buyer and two staff go from a photo to a product card to the cart', async ({ openApp, server }) => {
    const account = await createUser(server, { displayName: 'Tiệm xe Bến Đò', tier: 'C04' });
    const product = await account.call(catalogRoutes.getProduct, { params: { sku: SAMPLE_SKU } });
    const staff = await openApp({ account: 'staff', path: '/dealer/chats' });
    const colleague = await openApp({ account: 'colleague', path: '/dealer/chats' });
    const buyer = await openApp({ account, path: `/chat?storeId=${product.storeId}` });
    const question = 'Má phanh mòn thế này, còn đồ zin không?';

    await expect(buyer.getByText('Đang trực tuyến')).toBeVisible();
    await attachPhotos(buyer, 2);
    await sendText(buyer, question);
    await expect(getMessage(buyer, question).getByLabel('Đã gửi')).toBeVisible();

    await staff.getByTestId('conversation-row').filter({ hasText: question }).click();
    await colleague.getByTestId('conversation-row').filter({ hasText: question }).click();
    await expect(getMessage(buyer, question).getByLabel('Đã xem')).toBeVisible();
    await getButton(staff, 'Phóng to ảnh 2').click();
    await getButton(staff, 'Đóng').click();

    await getButton(staff, 'Nhận').click();
    await expect(colleague.getByText('Quản lý Chợ Lớn đang phụ trách')).toBeVisible();
    await getButton(staff, 'Chuyển').click();
    await staff.getByRole('radio', { name: 'Bán hàng Chợ Lớn' }).click();
    await expect(colleague.getByText('Bạn đang phụ trách')).toBeVisible();

    await getButton(colleague, 'Gửi sản phẩm').click();
    await colleague.getByRole('dialog').getByRole('searchbox').fill(SAMPLE_SKU);
    await colleague.getByRole('dialog').getByRole('button', { name: SAMPLE_SKU }).click();
    await getField(colleague, 'Tin nhắn').fill('Dạ');
    await expect(buyer.getByText('Đang soạn tin…')).toBeVisible();
    await sendText(colleague, 'Dạ còn ạ.');

    const answer = getMessage(buyer, 'Dạ còn ạ.');
    expect(product.price).toBeLessThan(product.retailPrice);
    await expect(answer).toContainText('Bán hàng Chợ Lớn');
    await expect(answer).toContainText(formatMoney(product.price));
    await expect(getMessage(staff, 'Dạ còn ạ.')).toContainText(formatMoney(product.retailPrice));
    await getButton(buyer, 'Thêm vào giỏ').click();
    await getButton(buyer, 'Đã thêm 1 · Xem giỏ').click();
    await expect(buyer.getByRole('heading', { name: /^Giỏ hàng/ })).toBeVisible();
    await expect(buyer.getByText(product.name).filter({ visible: true })).toBeVisible();
});

test('a guest signs in from a product and lands in the thread with its card', async ({ openApp, server }) => {
    const page = await openApp({ path: `/products/${SAMPLE_SKU}` });
    await page.getByRole('button', { name: /^Nhắn/ }).first().click();
    await submitSignIn(page, await createUser(server));
    await expect(page.getByTestId('draft-card')).toContainText(SAMPLE_SKU);
    await getButton(page, 'Còn hàng không?').click();
    await getButton(page, 'Gửi').click();
    await expect(getMessage(page, 'Còn hàng không?')).toContainText(SAMPLE_SKU);
    await expect(page.getByLabel('Đã gửi')).toBeVisible();
});

test('a callout is sent to a chosen dealer and opens on its diagram', async ({ openApp, server }) => {
    const { diagramId, calloutNo, partNo } = await server.context.db
        .selectFrom('diagramRows')
        .selectAll()
        .where('rowIndex', '=', 1)
        .limit(1)
        .executeTakeFirstOrThrow();
    const page = await openApp({
        account: await createUser(server),
        path: `/chat?diagramId=${diagramId}&calloutNo=${calloutNo}`
    });
    await page.getByRole('button', { name: 'Phụ tùng Tây Đô' }).click();
    await expect(page.getByTestId('draft-card')).toContainText(partNo);
    await sendText(page, 'Có món này không?');
    await getButton(page, `Xem số ${calloutNo} trên sơ đồ`).click();
    await expect(page).toHaveURL(new RegExp(`/${diagramId}\\?calloutNo=${calloutNo}`));
});

test('an open product follows a change of price', async ({ openApp, server }) => {
    const store = await createStore(server);
    const { sku, version } = await createProduct(server, store.id);
    const page = await openApp({ path: `/products/${sku}` });
    await expect(page.getByText(formatMoney(100_000)).filter({ visible: true }).first()).toBeVisible();
    await store.owner.call(catalogRoutes.updateListing, { params: { sku }, body: { version, retailPrice: 123_000 } });
    await expect(page.getByText(formatMoney(123_000)).filter({ visible: true }).first()).toBeVisible();
});

test('a long thread opens on the unread divider and loads older messages without a jump', async ({
    openApp,
    server
}) => {
    const { buyer, staff } = await createChatFixture(server);
    for (let seq = 1; seq <= 70; seq++) await staff.sendMessage(`Tin số ${seq}`);
    await buyer.markRead(45);
    const page = await openApp({ account: buyer, path: '/chats' });
    const olderPageRequest = new Promise<Route>(
        (resolve) => void page.route(/messages\?.*limit=30/, resolve, { times: 1 })
    );
    await page.getByTestId('conversation-row').click();

    await expect(page.getByText('Tin nhắn chưa đọc')).toBeInViewport();
    const heldRequest = await olderPageRequest;
    const position = await getMessage(page, 'Tin số 46').boundingBox();
    await heldRequest.continue();
    await expect(getMessage(page, 'Tin số 40')).toBeAttached();
    expect(await getMessage(page, 'Tin số 46').boundingBox()).toEqual(position);

    await getButton(page, 'Xuống tin mới nhất').click();
    await expect(getMessage(page, 'Tin số 70')).toBeInViewport();
});

test('a reply raises a banner that opens its thread', async ({ openApp, server }) => {
    const { buyer, staff } = await createChatFixture(server);
    await buyer.sendMessage('Khi nào có hàng?');
    const page = await openApp({ account: buyer, path: '/chats' });
    await expect(page.getByLabel('Đang trực tuyến')).toBeVisible();
    await staff.sendMessage('Hàng về rồi ạ');
    await page.getByRole('alert').filter({ hasText: 'Hàng về rồi ạ' }).getByRole('button', { name: 'Xem' }).click();
    await expect(getMessage(page, 'Hàng về rồi ạ')).toBeVisible();
});

test('an admin resolves the report that a buyer made in the thread', async ({ openApp, openPanel, server }) => {
    const { buyer, staff, params } = await createChatFixture(server, { displayName: 'Khách báo cáo' });
    await staff.sendMessage('<b>Chuyển cọc ngoài ứng dụng</b>');
    const page = await openApp({ account: buyer, path: `/chat/${params.id}` });
    await page.getByRole('button', { name: 'Tùy chọn trò chuyện' }).click();
    await getButton(page, 'Báo cáo vi phạm').click();
    await page.getByRole('radio', { name: 'Có dấu hiệu lừa đảo' }).click();
    await getButton(page, 'Gửi báo cáo').click();

    const panel = await openPanel({ path: '/reports' });
    await panel.getByText('Khách báo cáo').click();
    await expect(panel.getByText('<b>Chuyển cọc ngoài ứng dụng</b>')).toBeVisible();
    await getButton(panel, 'Có vi phạm').click();
    await panel.getByLabel('Ghi chú xử lý').fill('Đã nhắc đại lý');
    await getButton(panel, 'Lưu kết luận').click();
    await expect(page.getByText('Báo cáo của bạn đã được xem xét')).toBeVisible();
});
