import { catalogRoutes, type PriceRule } from '@kho-zin/contract';
import { createProduct, createStore, setUpTestServer, type TestStore } from '../support';

const server = setUpTestServer();
let store: TestStore;

beforeEach(async () => {
    store = await createStore(server);
});

const getListing = (sku: string) => store.owner.call(catalogRoutes.getListing, { params: { sku } });

async function previewRule(rule: PriceRule, skus?: string[]) {
    const change = { filter: {}, skus, rule, roundingStep: 1000 } as const;
    const preview = await store.owner.call(catalogRoutes.previewPriceChange, { body: change });
    return { ...preview, applyRequest: { body: { ...change, fingerprint: preview.fingerprint } } };
}

async function applyRule(rule: PriceRule, skus?: string[]) {
    return store.owner.call(catalogRoutes.applyPriceChange, (await previewRule(rule, skus)).applyRequest);
}

test('a preview shows rounded prices and changes nothing', async () => {
    const { sku } = await createProduct(server, store.id, { retailPrice: 185_000, priceC04: 176_000 });
    const { samples } = await previewRule({ kind: 'percent', percent: 5 });
    expect(samples).toMatchObject([{ sku, after: { retailPrice: 194_000, tierPrices: { C04: 185_000, C03: null } } }]);
    expect((await getListing(sku)).retailPrice).toBe(185_000);
});

test('tier discounts are computed from the retail price', async () => {
    const { sku } = await createProduct(server, store.id);
    await applyRule({ kind: 'tier_discounts', discounts: { C04: 5, C03: 8, C02: 12, C01: 16 } });
    expect(await getListing(sku)).toMatchObject({
        retailPrice: 100_000,
        tierPrices: { C04: 95_000, C03: 92_000, C02: 88_000, C01: 84_000 }
    });
});

test('a listing whose price would fall to zero keeps it', async () => {
    await createProduct(server, store.id, { retailPrice: 10_000 });
    await createProduct(server, store.id);
    expect(await previewRule({ kind: 'amount', amount: -10_000 })).toMatchObject({ changedCount: 1, invalidCount: 1 });
});

test('a deep cut sends free installation to review', async () => {
    const { sku } = await createProduct(server, store.id, { isRetailServiceable: true });
    await applyRule({ kind: 'percent', percent: -70 });
    expect(await getListing(sku)).toMatchObject({ isRetailServiceable: false, needsServiceReview: true });
});

test('selected SKUs of another store are not touched', async () => {
    const ownProduct = await createProduct(server, store.id);
    const otherStoreProduct = await createProduct(server, (await createStore(server)).id);
    expect(await applyRule({ kind: 'percent', percent: 10 }, [ownProduct.sku, otherStoreProduct.sku])).toEqual({
        changedCount: 1
    });
});

test('one preview cannot be applied twice', async () => {
    const { sku } = await createProduct(server, store.id);
    const { applyRequest } = await previewRule({ kind: 'percent', percent: 10 });
    await store.owner.call(catalogRoutes.applyPriceChange, applyRequest);
    expect(await store.owner.callExpectingError(catalogRoutes.applyPriceChange, applyRequest)).toMatchObject({
        code: 'stale_version'
    });
    expect((await getListing(sku)).retailPrice).toBe(110_000);
});
