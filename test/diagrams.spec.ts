import type { Locator, Page } from '@playwright/test';
import { createUser } from '../server/test/support/users';
import { expect, submitSignIn, test } from './support';
import { getButton } from './support/controls';
import { findSampleDiagram } from './support/diagrams';

const getCallout = (scope: Page | Locator, no: number) => scope.getByRole('button', { name: `Số ${no}:` }).first();

async function getCenter(locator: Locator) {
    const { x, y, width, height } = (await locator.boundingBox())!;
    return { x: x + width / 2, y: y + height / 2 };
}

/** Returns a function that measures the zoom, relative to now, by the distance between two callouts. */
async function createZoomMeter(page: Page) {
    const getDistance = async () => (await getCenter(getCallout(page, 8))).x - (await getCenter(getCallout(page, 3))).x;
    const initialDistance = await getDistance();
    return async () => (await getDistance()) / initialDistance;
}

/** Moves one finger along each horizontal `[fromX, toX]` path at the same time. */
async function moveFingers(page: Page, y: number, paths: [number, number][]) {
    const devTools = await page.context().newCDPSession(page);
    const stepCount = 12;
    for (let step = 0; step <= stepCount; step += 1) {
        const touchPoints = paths.map(([fromX, toX]) => ({ x: fromX + ((toX - fromX) * step) / stepCount, y }));
        await devTools.send('Input.dispatchTouchEvent', { type: step === 0 ? 'touchStart' : 'touchMove', touchPoints });
    }
    await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('a buyer goes from Home through a zoomed diagram to the cart', async ({ openApp }) => {
    const page = await openApp({ account: 'retail' });
    await getButton(page, 'Air Blade').click();
    await page.getByRole('tab', { name: '2019' }).click();
    await getButton(page, /Air Blade.*Mã xe/).click();
    await getButton(page, /^Bộ nồi sau/).click();

    const measureZoom = await createZoomMeter(page);
    await getButton(page, 'Phóng to').click();
    await expect.poll(measureZoom).toBeCloseTo(1.6);
    await getCallout(page, 14).tap();
    const part = page.getByTestId('callout-rows-14').getByTestId('diagram-part');
    await expect(part).toBeInViewport({ ratio: 1 });

    await part.click();
    await getButton(page, 'Thêm vào giỏ').click();
    await getButton(page, 'Xem giỏ').click();
    await expect(page.getByRole('heading', { name: 'Giỏ hàng' })).toBeVisible();
    await expect(page.getByText('Chốt dẫn hướng puly').filter({ visible: true })).toHaveCount(1);
});

test('a link opens a diagram on its callout with one diagram request', async ({ openApp, api }) => {
    const { id } = await findSampleDiagram(await api());
    const page = await openApp({ path: `/diagrams/${id}?calloutNo=16` });
    await expect(page.getByTestId('callout-rows-16')).toBeInViewport({ ratio: 1 });
    const urls = await page.evaluate(() => performance.getEntriesByType('resource').map(({ name }) => name));
    expect(urls.filter((url) => /\/api\/v1\/(diagrams|products|model-codes)/.test(url))).toHaveLength(1);
});

test.describe('gestures', () => {
    let page: Page;
    let center: { x: number; y: number };

    test.beforeEach(async ({ openApp, api }) => {
        page = await openApp({ path: `/diagrams/${(await findSampleDiagram(await api())).id}` });
        center = await getCenter(page.getByTestId('diagram-canvas'));
    });

    test('a pinch zooms the drawing but not its callouts', async () => {
        const measureZoom = await createZoomMeter(page);
        const { width } = (await getCallout(page, 12).boundingBox())!;
        await moveFingers(page, center.y, [
            [160, 40],
            [230, 350]
        ]);
        await expect.poll(measureZoom).toBeGreaterThan(2);
        expect((await getCallout(page, 12).boundingBox())!.width).toBeCloseTo(width);
    });

    test('after a double tap and a pan, a row brings its callout back into view', async () => {
        const measureZoom = await createZoomMeter(page);
        await page.mouse.dblclick(center.x, center.y);
        await expect.poll(measureZoom).toBeCloseTo(2.5);
        await moveFingers(page, center.y, [[40, 380]]);
        await expect(getCallout(page, 2)).toBeInViewport();
        await expect(getCallout(page, 6)).not.toBeInViewport();

        await getCallout(page, 4).tap();
        await getButton(page, 'Xem số 6 trên hình').click();
        await expect(getCallout(page, 6)).toBeInViewport({ ratio: 1 });
    });
});

test('a guest ticks seven parts on the drawing and has them in the cart after signing in', async ({
    openApp,
    api,
    server
}) => {
    const { id, rows } = await findSampleDiagram(await api());
    const page = await openApp({ path: `/diagrams/${id}` });
    await getButton(page, 'Chọn nhiều').click();
    for (const { no } of rows.filter(({ offer, quantity }) => offer && offer.stock >= quantity).slice(0, 7))
        await getCallout(page, no).tap();

    await getButton(page, 'Xem toàn màn hình').click();
    await page
        .getByRole('dialog')
        .getByRole('button', { name: /^Thêm 7 món/ })
        .click();
    await submitSignIn(page, await createUser(server));
    await getButton(page, 'Thoát toàn màn hình').click();
    await expect(getButton(page, 'Giỏ hàng, 7')).toBeVisible();
});

test("a product opens the primary bike's diagram on its callout", async ({ openApp }) => {
    const page = await openApp({ account: 'c04', path: '/products/22535-KZL-901' });
    await getButton(page, /^Lắp vừa Air Blade 2019/).waitFor();
    await getButton(page, /^Xem vị trí trên sơ đồ/).click();
    await expect(page.getByText('Air Blade 125 · K66')).toBeVisible();
    await expect(page.getByTestId('callout-rows-6')).toBeInViewport({ ratio: 1 });
});
