import { authRoutes, formatMoney, TIER_THRESHOLDS } from '@kho-zin/contract';
import { createProduct, createStore, createUser, runJob } from '../../server/test/support';
import { deliverPurchase } from '../../server/test/support/business';
import { expect, test } from '../support';

test('after 50 million of delivered spend and the nightly job, open screens show tier prices', async ({
    openApp,
    server
}) => {
    const [store, buyer] = await Promise.all([createStore(server), createUser(server)]);
    const { sku } = await createProduct(server, store.id, { retailPrice: 100_000, priceC04: 95_000 });
    const cartPage = await openApp({ account: buyer, path: `/products/${sku}` });
    await cartPage.getByRole('button', { name: 'Thêm vào giỏ', exact: true }).click();
    await cartPage.getByRole('button', { name: 'Xem giỏ' }).click();
    await expect(cartPage.getByTestId('total-bar')).toContainText(formatMoney(100_000));
    const productPage = await openApp({ account: buyer, path: `/products/${sku}` });
    await expect(productPage.getByText(formatMoney(100_000))).toBeVisible();
    const tierPage = await openApp({ account: buyer, path: '/tier' });
    await expect(tierPage.getByRole('heading', { name: 'Khách lẻ' })).toBeVisible();

    await deliverPurchase(server, store, buyer, 50_000_000);
    await expect(tierPage.getByText('Đã đủ doanh số hạng C04.')).toBeVisible();
    await runJob(server, 'tiers');

    await expect(tierPage.getByText('Chúc mừng! Bạn đã lên hạng C04')).toBeVisible();
    await expect(tierPage.getByRole('heading', { name: 'Hạng C04' })).toBeVisible();
    await expect(productPage.getByText(formatMoney(95_000))).toBeVisible();
    await expect(cartPage.getByTestId('total-bar')).toContainText(formatMoney(95_000));
});

test('the job promotes nobody in the sample data, whose tiers are earned', async ({ api, server }) => {
    expect(await runJob(server, 'tiers')).toBe(0);
    for (const [account, tier] of [
        ['c04', 'C04'],
        ['c01', 'C01']
    ] as const) {
        const user = await (await api(account)).call(authRoutes.getCurrentUser);
        expect(user.tier).toBe(tier);
        expect(user.spend12m).toBeGreaterThanOrEqual(TIER_THRESHOLDS[tier]);
    }
});
