import type { Page } from '@playwright/test';
import { createPdfFile } from '../../server/test/support';
import { createOrderFixture } from '../../server/test/support/orders';
import { expect, test } from '../support';
import { getButton, getVisibleByTestId } from '../support/controls';
import { fillTracking, getBatchCard, markBatchDelivered, pickHandoverPdf } from '../support/dealer';

const BATCHES = [
    { number: 1, qty: 4, carrier: 'Viettel Post', trackingNo: 'VD0000000001', pageCount: 2 },
    { number: 2, qty: 6, carrier: 'GHN', trackingNo: 'VD0000000002', pageCount: 1 }
];

function expectBanner(page: Page, title: string) {
    return expect(page.getByRole('alert').filter({ hasText: title })).toBeVisible();
}

// The page fixture fails the test if either app, or the document viewer, contacts another host.
test('a buyer sees both batches, both handover records and a push for each change', async ({ server, openApp }) => {
    const { staff, buyer, order } = await createOrderFixture(server, { qty: 10 });
    const buyerApp = await openApp({ account: buyer, path: `/orders/${order.id}` });
    const dealerApp = await openApp({ account: staff, path: `/dealer/orders/${order.id}` });
    await expect(getVisibleByTestId(buyerApp, 'order-hero')).toContainText('Chờ xác nhận');

    await getButton(dealerApp, 'Xác nhận đơn').click();
    await expectBanner(buyerApp, 'Cửa hàng đã xác nhận');

    for (const { number, qty, carrier, trackingNo, pageCount } of BATCHES) {
        await test.step(`the store creates, documents and ships batch ${number}`, async () => {
            await getButton(dealerApp, 'Tạo đợt giao').click();
            await fillTracking(dealerApp, carrier, trackingNo);
            await dealerApp.getByRole('textbox', { name: /^Số lượng/ }).fill(String(qty));
            await getButton(dealerApp, 'Lưu đợt giao').click();
            await expectBanner(buyerApp, `Đang soạn đợt ${number}`);

            await pickHandoverPdf(getButton(dealerApp, 'Đính kèm'), (await createPdfFile(pageCount)).bytes);
            await expectBanner(buyerApp, `Đã có biên bản bàn giao đợt ${number}`);

            await getButton(dealerApp, `Gửi hàng đợt ${number}`).click();
            await getButton(dealerApp, 'Xác nhận gửi hàng').click();
            await expectBanner(buyerApp, `Đã gửi đợt ${number}`);
        });
    }

    for (const { number, qty, trackingNo, pageCount } of BATCHES) {
        await test.step(`the buyer reads batch ${number} and every page of its record`, async () => {
            await expect(getBatchCard(buyerApp, number)).toContainText(
                new RegExp(`Đang giao.*×\\s${qty}.*${trackingNo}`)
            );
            await getButton(buyerApp, `Biên bản bàn giao đợt ${number}`).click();
            const pageImages = buyerApp.frameLocator('iframe').getByRole('img');
            const countDecodedPages = () =>
                pageImages.evaluateAll(
                    (images: HTMLImageElement[]) => images.filter((image) => image.naturalWidth > 0).length
                );
            await expect(pageImages).toHaveCount(pageCount);
            await expect.poll(countDecodedPages).toBe(pageCount);
            await getButton(buyerApp, 'Quay lại').click();
        });
    }

    await markBatchDelivered(dealerApp, 1);
    await expectBanner(buyerApp, 'Đã giao đợt 1');
    await expect(getVisibleByTestId(buyerApp, 'order-hero')).toContainText('Đợt 1 đã giao, đợt 2 đang trên đường');
    await markBatchDelivered(dealerApp, 2);
    await expectBanner(buyerApp, 'Đã giao xong');
    await expect(getVisibleByTestId(buyerApp, 'batch-card')).toContainText(['Đã giao', 'Đã giao']);
});
