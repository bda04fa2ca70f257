import { catalogRoutes, referenceRoutes, settingsRoutes } from '@kho-zin/contract';
import { findOrCreateModelLines, upsertModelCodes } from '../../src/services/vehicles';
import {
    createAdmin,
    createGuest,
    createProduct,
    createStore,
    createUser,
    setUpTestServer,
    type ApiClient,
    type TestStore,
    type TestUser
} from '../support';

const server = setUpTestServer();
let guest: ApiClient;
let admin: TestUser;
let store: TestStore;
let otherStore: TestStore;

beforeAll(async () => {
    guest = createGuest(server);
    admin = await createAdmin(server);
    store = await createStore(server, { name: 'Phụ tùng Một' });
    otherStore = await createStore(server, { name: 'Phụ tùng Hai', isFeatured: true });
});

const getProduct = (sku: string, client = guest) => client.call(catalogRoutes.getProduct, { params: { sku } });

async function scanSku(code: string, storeId?: string) {
    return (await guest.call(catalogRoutes.getProductByBarcode, { params: { code }, query: { storeId } })).sku;
}

async function linkSubstitutes(...partNumbers: string[]) {
    for (const [index, substituteNo] of partNumbers.slice(1).entries()) {
        await admin.call(catalogRoutes.addSubstitute, { body: { partNo: partNumbers[index]!, substituteNo } });
    }
}

describe('product detail', () => {
    test("gives a buyer their tier's price and no other tier's", async () => {
        const { sku } = await createProduct(server, store.id, { partNo: 'TIER-1', priceC04: 95_000, priceC01: 80_000 });
        const product = await getProduct(sku, await createUser(server, { tier: 'C04' }));
        expect(product).toMatchObject({ price: 95_000, retailPrice: 100_000 });
        expect(JSON.stringify(product)).not.toContain(':80000');
    });

    test('finds a SKU in any case and shows the available stock', async () => {
        await createProduct(server, store.id, { partNo: '90/90-14 TL', onHand: 7 });
        expect(await getProduct('90/90-14 tl')).toMatchObject({
            stock: 7,
            isOnSale: true,
            store: { name: 'Phụ tùng Một' }
        });
    });

    test('names the compatible models', async () => {
        const modelLineId = (await findOrCreateModelLines(server.context, ['Air Blade'])).get('Air Blade')!;
        const model = { code: 'K66', name: 'Air Blade 125', yearFrom: 2016, yearTo: 2019 };
        await upsertModelCodes(server.context, [{ ...model, modelLineId, engineCc: 125 }]);
        const { sku } = await createProduct(server, store.id, { modelLineIds: [modelLineId], modelCodes: ['K66'] });
        expect(await getProduct(sku)).toMatchObject({
            modelLines: ['Air Blade'],
            modelCodes: ['K66'],
            models: [{ ...model, modelLine: 'Air Blade' }]
        });
    });

    test('opens an archived listing with no stock', async () => {
        const { sku } = await createProduct(server, store.id, { archivedAt: server.clock.now() });
        expect(await getProduct(sku)).toMatchObject({ isOnSale: false, stock: 0 });
    });

    test('hides the listings of a store that is not verified yet', async () => {
        const { sku } = await createProduct(server, (await createStore(server, { status: 'submitted' })).id);
        expect(await guest.callExpectingError(catalogRoutes.getProduct, { params: { sku } })).toMatchObject({
            status: 404
        });
    });

    test('follows a substitution chain past unsold parts and stops at a loop', async () => {
        await createProduct(server, store.id, { partNo: 'CHAIN-A' });
        await createProduct(server, store.id, { partNo: 'CHAIN-C' });
        await linkSubstitutes('CHAIN-A', 'CHAIN-B', 'CHAIN-C', 'CHAIN-A');
        expect((await getProduct('CHAIN-A')).substituteSkus).toEqual(['CHAIN-C']);
    });

    test('lists the other sellers and the substitutes that nobody sells', async () => {
        await createProduct(server, store.id, { partNo: 'SHARED-1' });
        await createProduct(server, otherStore.id, { partNo: 'SHARED-1', sku: 'SHARED-1-B' });
        await linkSubstitutes('SHARED-1', 'SHARED-2');
        expect(await guest.call(catalogRoutes.getProductAlternatives, { params: { sku: 'SHARED-1' } })).toMatchObject({
            otherSellers: [{ sku: 'SHARED-1-B' }],
            substitutes: [{ partNo: 'SHARED-2', product: null }]
        });
    });
});

describe('reference data', () => {
    test('a removed substitute is no longer offered', async () => {
        await createProduct(server, store.id, { partNo: 'GONE-1' });
        await createProduct(server, store.id, { partNo: 'GONE-2' });
        await linkSubstitutes('GONE-1', 'GONE-2');
        await admin.call(catalogRoutes.removeSubstitute, { params: { partNo: 'gone1', substituteNo: 'GONE-2' } });
        expect((await getProduct('GONE-1')).substituteSkus).toEqual([]);
    });

    test('a prefix is listed from when it is saved until it is removed', async () => {
        const prefix = { prefix: '06455', maker: 'Honda', name: 'Má phanh trước' };
        const listPrefixes = async () => (await guest.call(referenceRoutes.listReferencePrefixes)).items;
        await admin.call(catalogRoutes.savePartPrefix, { body: prefix });
        expect(await listPrefixes()).toEqual([prefix]);
        await admin.call(catalogRoutes.removePartPrefix, { params: prefix });
        expect(await listPrefixes()).toEqual([]);
    });
});

describe('barcode lookup', () => {
    test('gives one SKU for the UPC-A and EAN-13 forms of a code', async () => {
        const { sku } = await createProduct(server, store.id, { barcode: '0012345678905' });
        expect([await scanSku('012345678905'), await scanSku('0012345678905')]).toEqual([sku, sku]);
    });

    test('reads a dashless part number and skips a cheaper seller that is sold out', async () => {
        await createProduct(server, store.id, { partNo: '06430-K44-V80', retailPrice: 90_000, onHand: 0 });
        await createProduct(server, otherStore.id, { partNo: '06430-K44-V80', sku: '06430-K44-V80-B' });
        expect(await scanSku('06430K44V80')).toBe('06430-K44-V80-B');
    });

    test("leads from one seller's barcode to the cheapest seller, unless a store is given", async () => {
        await createProduct(server, store.id, { partNo: 'OIL-1', barcode: '8930000000019' });
        await createProduct(server, otherStore.id, { partNo: 'OIL-1', sku: 'OIL-1-B', retailPrice: 90_000 });
        expect([await scanSku('8930000000019'), await scanSku('8930000000019', store.id)]).toEqual([
            'OIL-1-B',
            'OIL-1'
        ]);
    });

    test("does not let a listing's barcode take over another part's number", async () => {
        await createProduct(server, otherStore.id, { barcode: '17210K44V00', retailPrice: 1000 });
        await createProduct(server, store.id, { partNo: '17210-K44-V00' });
        expect(await scanSku('17210K44V00')).toBe('17210-K44-V00');
    });

    test.each(['06430K44', '%', 'https://example.test/a?b'])('finds nothing for %s', async (code) => {
        expect(await guest.callExpectingError(catalogRoutes.getProductByBarcode, { params: { code } })).toMatchObject({
            status: 404
        });
    });
});

describe('Home', () => {
    test('lists featured stores first, and no hidden store', async () => {
        await createStore(server, { status: 'suspended', isFeatured: true });
        const { featuredStores } = await guest.call(catalogRoutes.getHome);
        expect(featuredStores.map(({ name }) => name)).toEqual(['Phụ tùng Hai', 'Phụ tùng Một']);
    });

    test('lists each best-selling part once, and only while it is in stock', async () => {
        const listings = [
            await createProduct(server, store.id, { partNo: 'BEST-0', onHand: 0 }),
            await createProduct(server, store.id, { partNo: 'BEST-1' }),
            await createProduct(server, otherStore.id, { partNo: 'BEST-1', sku: 'BEST-1-B' }),
            await createProduct(server, store.id, { partNo: 'BEST-2' })
        ];
        for (const [index, { id }] of listings.entries()) {
            await server.context.db
                .updateTable('stock')
                .set({ soldCount: 100 - index })
                .where('productId', '=', id)
                .execute();
        }
        const { bestSellers } = await guest.call(catalogRoutes.getHome);
        expect(bestSellers.slice(0, 2).map(({ sku }) => sku)).toEqual(['BEST-1', 'BEST-2']);
    });

    test('carries the hotline', async () => {
        await admin.call(settingsRoutes.updateSettings, { body: { hotline: '19000000' } });
        expect((await guest.call(catalogRoutes.getHome)).hotline).toBe('19000000');
    });
});
