import {
    buildMediaUrl,
    catalogRoutes,
    LOW_STOCK_THRESHOLD,
    type ListingUpdate,
    type NewListing
} from '@kho-zin/contract';
import { addDays } from 'date-fns/addDays';
import { findOrCreateModelLines, upsertModelCodes } from '../../src/services/vehicles';
import {
    connectSocket,
    createAdmin,
    createGuest,
    createPhotoFile,
    createProduct,
    createStore,
    createUser,
    moveProductStock,
    runJob,
    setUpTestServer,
    waitUntil,
    type TestStore,
    type TestUser
} from '../support';

const server = setUpTestServer();
const NO_TIER_PRICES = { C04: null, C03: null, C02: null, C01: null };
let admin: TestUser;
let store: TestStore;

beforeAll(async () => {
    admin = await createAdmin(server);
    store = await createStore(server, { shortCode: 'MOT' });
    const lineIds = await findOrCreateModelLines(server.context, ['Vision', 'Lead']);
    await upsertModelCodes(server.context, [
        {
            code: 'K44',
            modelLineId: lineIds.get('Vision')!,
            name: 'Vision 110',
            yearFrom: 2014,
            yearTo: 2020,
            engineCc: 110
        }
    ]);
});

const getListing = (sku: string) => admin.call(catalogRoutes.getListing, { params: { sku } });
const buildCreation = (body: Partial<NewListing> & { partNo: string }) => ({
    body: { name: 'Lọc gió', retailPrice: 100_000, ...body }
});
const buildUpdate = (sku: string, body: Partial<ListingUpdate>) => ({ params: { sku }, body: { version: 1, ...body } });
const updateListing = (sku: string, body: Partial<ListingUpdate>, user = store.owner) =>
    user.call(catalogRoutes.updateListing, buildUpdate(sku, body));
const getUpdateError = (sku: string, body: Partial<ListingUpdate>, user = store.owner) =>
    user.callExpectingError(catalogRoutes.updateListing, buildUpdate(sku, body));
const uploadImage = async (user: TestUser) =>
    (await user.call(catalogRoutes.uploadListingImage, { file: await createPhotoFile() })).id;

describe('creating a listing', () => {
    test("uses the part number as the SKU, and adds the store's code when that is taken", async () => {
        const otherStore = await createStore(server);
        const first = await otherStore.owner.call(
            catalogRoutes.createListing,
            buildCreation({ partNo: '17210-k12-900' })
        );
        const second = await store.owner.call(catalogRoutes.createListing, buildCreation({ partNo: '17210-K12-900' }));
        expect([first.sku, second.sku]).toEqual(['17210-K12-900', '17210-K12-900-MOT']);
    });

    test('refuses a part that the store already lists under another spelling', async () => {
        await createProduct(server, store.id, { partNo: '2ND-E4450-00' });
        const error = await store.owner.callExpectingError(
            catalogRoutes.createListing,
            buildCreation({ partNo: '2nde44500000' })
        );
        expect(error).toMatchObject({ code: 'listing_exists', details: { sku: '2ND-E4450-00' } });
    });

    test('returns the first result for a repeated request', async () => {
        const request = { ...buildCreation({ partNo: 'RETRY-1', onHand: 4 }), idempotencyKey: 'retry' };
        const first = await store.owner.call(catalogRoutes.createListing, request);
        expect(await store.owner.call(catalogRoutes.createListing, request)).toEqual(first);
    });

    test('stores a known brand in its usual spelling', async () => {
        await store.owner.call(catalogRoutes.createListing, buildCreation({ partNo: 'BRAND-1', brand: 'Nissin' }));
        const listing = await store.owner.call(
            catalogRoutes.createListing,
            buildCreation({ partNo: 'BRAND-2', brand: 'NISSIN' })
        );
        expect(listing.brand).toBe('Nissin');
    });
});

describe('editing a listing', () => {
    test('keeps the stock that shipped while the form was open', async () => {
        const { id, sku } = await createProduct(server, store.id, { onHand: 5 });
        const { version } = await getListing(sku);
        await moveProductStock(server, id, 'reserve', 2);
        await moveProductStock(server, id, 'ship', 2);
        expect(await updateListing(sku, { version, name: 'Tên mới' })).toMatchObject({ name: 'Tên mới', onHand: 3 });
    });

    test('lets one of two simultaneous edits win', async () => {
        const { sku } = await createProduct(server, store.id);
        const responses = await Promise.all(
            ['Tên một', 'Tên hai'].map((name) =>
                store.owner.send(catalogRoutes.updateListing, buildUpdate(sku, { name }))
            )
        );
        expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
    });

    test('refuses a stale stock edit together with the price that came with it', async () => {
        const { sku } = await createProduct(server, store.id);
        await updateListing(sku, { onHand: 8, stockVersion: 1 });
        expect(await getUpdateError(sku, { onHand: 20, stockVersion: 1, retailPrice: 120_000 })).toMatchObject({
            code: 'stale_version'
        });
        expect(await getListing(sku)).toMatchObject({ onHand: 8, retailPrice: 100_000 });
    });

    test('refuses stock below what is reserved', async () => {
        const { id, sku } = await createProduct(server, store.id);
        await moveProductStock(server, id, 'reserve', 4);
        expect(await getUpdateError(sku, { onHand: 3, stockVersion: 1 })).toMatchObject({
            code: 'stock_below_reserved',
            details: { reserved: 4 }
        });
    });

    test('logs a stock edit with its actor', async () => {
        const { sku } = await createProduct(server, store.id);
        await updateListing(sku, { onHand: 25, stockVersion: 1 });
        const { items } = await store.owner.call(catalogRoutes.listStockMovements, { query: { sku } });
        expect(items).toMatchObject([
            { kind: 'edit', onHandDelta: 15, onHandAfter: 25, actorName: 'Chủ cửa hàng thử' }
        ]);
    });

    test('refuses a retail price below a stored tier price', async () => {
        const { sku } = await createProduct(server, store.id, { priceC03: 90_000 });
        expect(await getUpdateError(sku, { retailPrice: 85_000 })).toMatchObject({
            code: 'tier_price_misordered',
            details: { tier: 'C03' }
        });
    });

    test('names the tier price that breaks the order', async () => {
        const { sku } = await createProduct(server, store.id);
        const error = await getUpdateError(sku, {
            retailPrice: 100_000,
            tierPrices: { ...NO_TIER_PRICES, C04: 90_000, C01: 95_000 }
        });
        expect(error.details.issues).toMatchObject([{ path: 'body.tierPrices.C01' }]);
    });

    test('adds the line of a model code, and drops the code with its line', async () => {
        const { sku } = await createProduct(server, store.id);
        expect(await updateListing(sku, { modelCodes: ['K44'] })).toMatchObject({ modelLines: ['Vision'] });
        expect(await updateListing(sku, { version: 2, modelLines: ['lead'] })).toMatchObject({
            modelLines: ['Lead'],
            modelCodes: []
        });
    });

    test('refuses an unknown model code', async () => {
        const { sku } = await createProduct(server, store.id);
        expect(await getUpdateError(sku, { modelCodes: ['ZZZ'] })).toMatchObject({ code: 'listing_fitment_unknown' });
    });

    test('audits only the fields that changed', async () => {
        const { sku } = await createProduct(server, store.id);
        await updateListing(sku, { name: 'Bộ má phanh trước', retailPrice: 110_000 });
        const entries = await server.context.db
            .selectFrom('auditEntries')
            .select('changes')
            .where('entityId', '=', sku)
            .execute();
        expect(entries).toEqual([{ changes: [{ field: 'retailPrice', from: 100_000, to: 110_000 }] }]);
    });

    test("tells admins and the store's staff about a sale", async () => {
        const { id } = await createProduct(server, store.id);
        const sockets = [await connectSocket(server, admin), await connectSocket(server, store.owner)];
        await moveProductStock(server, id, 'reserve', 1);
        for (const { getPayloads } of sockets) {
            await waitUntil(() => getPayloads('data.changed').length > 0, 'a data.changed event');
            expect(getPayloads('data.changed')).toContainEqual({ topic: 'catalog' });
        }
    });
});

describe('permissions', () => {
    test("refuses another store's staff and buyers", async () => {
        const { sku } = await createProduct(server, store.id);
        for (const user of [(await createStore(server)).owner, await createUser(server)]) {
            const errors = [
                await getUpdateError(sku, { name: 'Tên lạ' }, user),
                await user.callExpectingError(catalogRoutes.getListing, { params: { sku } }),
                await user.callExpectingError(catalogRoutes.listListings, { query: { storeId: store.id } }),
                await user.callExpectingError(catalogRoutes.listStockMovements, { query: { sku } }),
                await user.callExpectingError(catalogRoutes.listStockMovements),
                await user.callExpectingError(
                    catalogRoutes.createListing,
                    buildCreation({ partNo: 'X-1', storeId: store.id })
                )
            ];
            expect(errors.map(({ status }) => status)).toEqual(Array(6).fill(403));
        }
    });

    test.each([{ isRetailServiceable: true }, { substitutes: ['NEW-1'] }])(
        'lets only an admin set %j',
        async (changes) => {
            const { sku } = await createProduct(server, store.id);
            expect(await getUpdateError(sku, changes)).toMatchObject({ status: 403 });
            expect(await updateListing(sku, changes, admin)).toMatchObject(changes);
        }
    );
});

describe('free installation', () => {
    test("is cleared for review by a store's price cut to below twice the reward", async () => {
        const { sku } = await createProduct(server, store.id, { isRetailServiceable: true });
        expect(await updateListing(sku, { retailPrice: 39_999, isRetailServiceable: true })).toMatchObject({
            isRetailServiceable: false,
            needsServiceReview: true
        });
    });

    test('survives a cut to exactly twice the reward', async () => {
        const { sku } = await createProduct(server, store.id, { isRetailServiceable: true });
        expect((await updateListing(sku, { retailPrice: 40_000 })).isRetailServiceable).toBe(true);
    });

    test("leaves the review queue on an admin's decision", async () => {
        const { sku } = await createProduct(server, store.id, { needsServiceReview: true, retailPrice: 30_000 });
        const { reviewCount } = await admin.call(catalogRoutes.getListingQueueCounts);
        await updateListing(sku, { isRetailServiceable: false }, admin);
        expect(await admin.call(catalogRoutes.getListingQueueCounts)).toEqual({ reviewCount: reviewCount - 1 });
    });
});

describe('photos', () => {
    test('appear on the product in the saved order', async () => {
        const imageIds = [await uploadImage(store.owner), await uploadImage(store.owner)].reverse();
        const { sku } = await store.owner.call(
            catalogRoutes.createListing,
            buildCreation({ partNo: 'PHOTO-1', imageIds })
        );
        const { images } = await createGuest(server).call(catalogRoutes.getProduct, { params: { sku } });
        expect(images).toEqual(imageIds.map(buildMediaUrl));
    });

    test("cannot be taken from another user's uploads", async () => {
        const { sku } = await createProduct(server, store.id);
        expect(await getUpdateError(sku, { imageIds: [await uploadImage(admin)] })).toMatchObject({
            code: 'listing_image_unknown'
        });
    });

    test('are deleted later only if no listing took them', async () => {
        const [usedId, unusedId] = [await uploadImage(store.owner), await uploadImage(store.owner)];
        await updateListing((await createProduct(server, store.id)).sku, { imageIds: [usedId] });
        server.clock.set(addDays(server.clock.now(), 3));
        await runJob(server, 'delete-catalog-uploads');
        const responses = await Promise.all(
            [usedId, unusedId].map((id) => createGuest(server).download(buildMediaUrl(id)))
        );
        expect(responses.map(({ status }) => status)).toEqual([200, 404]);
    });
});

describe('the listing table', () => {
    let tableStore: TestStore;
    const listSkus = async (query: object) =>
        (await tableStore.owner.call(catalogRoutes.listListings, { query })).items.map(({ sku }) => sku);

    beforeAll(async () => {
        tableStore = await createStore(server);
        await createProduct(server, tableStore.id, {
            partNo: 'T-1',
            onHand: LOW_STOCK_THRESHOLD + 1,
            name: 'Dây curoa'
        });
        await createProduct(server, tableStore.id, { partNo: 'T-2', onHand: LOW_STOCK_THRESHOLD, retailPrice: 50_000 });
        await moveProductStock(
            server,
            (await createProduct(server, tableStore.id, { partNo: 'T-3' })).id,
            'reserve',
            10
        );
        await updateListing(
            (await createProduct(server, tableStore.id, { partNo: 'T-4', onHand: 0 })).sku,
            { isArchived: true },
            tableStore.owner
        );
    });

    test.each([
        [{}, ['T-3', 'T-2', 'T-1']],
        [{ status: 'low_stock' }, ['T-3', 'T-2']],
        [{ status: 'out_of_stock' }, ['T-3']],
        [{ status: 'archived' }, ['T-4']],
        [{ q: 'day curoa' }, ['T-1']],
        [{ modelLine: 'Không có' }, []],
        [{ sort: 'retailPrice', direction: 'asc' }, ['T-2', 'T-1', 'T-3']]
    ])('filters and sorts by %j', async (query, expectedSkus) => {
        expect(await listSkus(query)).toEqual(expectedSkus);
    });

    test.each(['created', 'partNo', 'retailPrice', 'onHand', 'soldCount'] as const)(
        'pages by %s without gaps',
        async (sort) => {
            const { items, nextCursor } = await tableStore.owner.call(catalogRoutes.listListings, {
                query: { sort, limit: 2 }
            });
            expect([...items.map(({ sku }) => sku), ...(await listSkus({ sort, cursor: nextCursor }))]).toEqual(
                await listSkus({ sort })
            );
        }
    );
});
