import { expect, submitSignIn, test } from './support';

const BANNER_TEXT = 'Đang ngoại tuyến';

test('the offline banner follows the network', async ({ openApp }) => {
    const page = await openApp({ path: '/sign-in' });
    await expect(page.getByRole('heading', { name: 'Đăng nhập' })).toBeVisible();

    await page.context().setOffline(true);
    await expect(page.getByText(BANNER_TEXT)).toBeVisible();

    await page.context().setOffline(false);
    await expect(page.getByText(BANNER_TEXT)).toBeHidden();
});

test('an unreachable server counts as offline until it answers again', async ({ openApp }) => {
    const page = await openApp({ path: '/sign-in' });

    await page.route(/\/(api\/|health$)/, (route) => route.abort('connectionrefused'));
    await submitSignIn(page, 'retail');
    await expect(page.getByText(BANNER_TEXT)).toBeVisible();

    await page.unrouteAll();
    await expect(page.getByText(BANNER_TEXT)).toBeHidden();
});
