import { catalogRoutes, referenceRoutes, searchRoutes } from '@kho-zin/contract';
import fc from 'fast-check';
import {
    collectPages,
    createAdmin,
    createProduct,
    createStore,
    createUser,
    setUpTestServer,
    type TestUser
} from '../support';
import { createSearchableStore } from '../support/search';

// Three kinds that one query finds, a part that only mentions them, and an unrelated one.
const BRAKE_NAMES = ['Má phanh', 'Má phanh đĩa', 'Guốc phanh'];
const MENTIONING_NAME = 'Lò xo má phanh';
const OTHER_NAME = 'Gương chiếu hậu';
const RARE_BRAND = 'Nissin';
const PART_COUNT = 150;

const server = setUpTestServer();
let admin: TestUser;
let listings: (Awaited<ReturnType<typeof createProduct>> & { onHand: number })[];

beforeAll(async () => {
    admin = await createAdmin(server);
    const stores = await Promise.all([createStore(server), createStore(server), createStore(server)]);
    const offer = fc.record({
        retailPrice: fc.integer({ min: 50, max: 90 }),
        priceC04: fc.option(fc.integer({ min: 10, max: 50 }), { freq: 2 }),
        onHand: fc.nat(3),
        archivedAt: fc.option(fc.constant(null), { nil: server.clock.now(), freq: 10 })
    });
    const part = fc.record({
        name: fc.constantFrom(...BRAKE_NAMES, MENTIONING_NAME, OTHER_NAME),
        offers: fc.array(offer, { minLength: stores.length, maxLength: stores.length })
    });
    listings = await Promise.all(
        fc.sample(part, { seed: 11, numRuns: PART_COUNT, unbiased: true }).flatMap(({ name, offers }, partIndex) =>
            offers.map(async (values, storeIndex) => {
                const partNo = `P${1000 + partIndex}`;
                // Too rare for a short walk to fill a page of one.
                const brand = partIndex % 20 === 0 && storeIndex === 0 ? RARE_BRAND : 'Honda';
                const identity = { name, brand, partNo, sku: `${partNo}-${storeIndex}` };
                const product = await createProduct(server, stores[storeIndex]!.id, { ...identity, ...values });
                return { ...product, onHand: values.onHand };
            })
        )
    );
    listings.sort((first, second) => first.id - second.id);
});

function listActiveListings(names: string[]) {
    return listings.filter(({ name, archivedAt }) => names.includes(name) && !archivedAt);
}

function listSkus(items: { sku: string }[]) {
    return items.map(({ sku }) => sku);
}

describe('a search by price', () => {
    test('lists every match in stock once, by the price of the tier', async () => {
        const buyer = await createUser(server, { tier: 'C02' });
        const query = { q: 'má phanh', sort: 'price_asc', inStock: true, limit: 9 } as const;
        const items = await collectPages((cursor) =>
            buyer.call(searchRoutes.searchProducts, { query: { ...query, cursor } })
        );
        const expectedListings = listActiveListings(BRAKE_NAMES)
            .filter(({ onHand }) => onHand > 0)
            .sort((first, second) => (first.priceC04 ?? first.retailPrice) - (second.priceC04 ?? second.retailPrice));
        expect(listSkus(items)).toEqual(listSkus(expectedListings));
    });

    test.each([
        ['má phanh', BRAKE_NAMES],
        ['', [...BRAKE_NAMES, MENTIONING_NAME, OTHER_NAME]]
    ])('lists the rare matches of "%s", dearest first', async (q, names) => {
        const query = { q, brand: RARE_BRAND, sort: 'price_desc', limit: 1 } as const;
        const items = await collectPages((cursor) =>
            admin.call(searchRoutes.searchProducts, { query: { ...query, cursor } })
        );
        const expectedListings = listActiveListings(names)
            .filter(({ brand }) => brand === RARE_BRAND)
            .sort((first, second) => first.retailPrice - second.retailPrice)
            .reverse();
        expect(expectedListings.length).toBeGreaterThan(2);
        expect(listSkus(items)).toEqual(listSkus(expectedListings));
    });

    test.each([
        ['a new price', { name: 'Bugi 3', retailPrice: 3000 }, { retailPrice: 500 }],
        ['a new name', { name: 'Còi', retailPrice: 500 }, { name: 'Bugi 3' }]
    ])('follows %s at once', async (_description, listing, changes) => {
        const shop = await createSearchableStore(server, [
            { name: 'Bugi 1', retailPrice: 1000 },
            { name: 'Bugi 2', retailPrice: 2000 },
            listing
        ]);
        const { sku, version } = shop.products[2]!;
        await shop.owner.call(catalogRoutes.updateListing, { params: { sku }, body: { version, ...changes } });
        expect(await shop.findNames({ q: 'bugi', sort: 'price_asc', limit: 1 })).toEqual(['Bugi 3']);
    });
});

describe('a searched table of listings', () => {
    type Listing = (typeof listings)[number];

    test.each([
        ['created', (listing: Listing) => String(listing.id).padStart(6)],
        ['retailPrice', (listing: Listing) => String(listing.retailPrice)],
        ['partNo', (listing: Listing) => listing.partKey + listing.storeId],
        ['onHand', (listing: Listing) => String(listing.onHand)]
    ] as const)('lists every match once, by %s', async (sort, getSortKey) => {
        const query = { q: 'má phanh', sort, direction: 'asc', limit: 30 } as const;
        const items = await collectPages((cursor) =>
            admin.call(catalogRoutes.listListings, { query: { ...query, cursor } })
        );
        const expectedListings = listActiveListings([...BRAKE_NAMES, MENTIONING_NAME]).sort((first, second) =>
            getSortKey(first).localeCompare(getSortKey(second))
        );
        expect(listSkus(items)).toEqual(listSkus(expectedListings));
    });
});

describe('a reference table searched by name', () => {
    const listPartNumbers = () =>
        [...new Set(listActiveListings([...BRAKE_NAMES, MENTIONING_NAME]).map(({ partNo }) => partNo))].sort();
    const collectParts = (q: string) =>
        collectPages((cursor) => admin.call(referenceRoutes.listReferenceParts, { query: { q, limit: 7, cursor } }));

    test('lists a part once, however its sellers fall across pages', async () => {
        expect((await collectParts('bố thắng')).map(({ partNo }) => partNo).sort()).toEqual(listPartNumbers());
    });

    test('lists the part itself before the parts that mention it', async () => {
        const names = (await collectParts('bố thắng')).map(({ name }) => name);
        expect(new Set(names.slice(names.indexOf(MENTIONING_NAME)))).toEqual(new Set([MENTIONING_NAME]));
    });

    test('ranks a part by the listing that fits best, not by the one that sells best', async () => {
        await createSearchableStore(server, [
            { partNo: 'FITTED-1', name: 'Lọc gió Vision', onHand: 0 },
            { partNo: 'OTHER-1', name: 'Lọc gió' }
        ]);
        const shop = await createSearchableStore(server, [
            { partNo: 'FITTED-1', sku: 'FITTED-1-B', name: 'Nắp lọc gió' }
        ]);
        expect(await shop.findNames({ q: 'lọc gió vision' })).toEqual(['Nắp lọc gió']);
        expect((await collectParts('lọc gió vision')).map(({ partNo }) => partNo)).toEqual(['FITTED-1', 'OTHER-1']);
    });

    test('drops no word of the search', async () => {
        expect(await collectParts('bố thắng zzqq')).toEqual([]);
    });

    test('continues between the numbers that one part supersedes', async () => {
        const links = listPartNumbers()
            .slice(0, 4)
            .flatMap((substituteNo) =>
                ['A', 'B', 'C'].map((suffix) => ({ partNo: substituteNo + suffix, substituteNo }))
            );
        for (const body of links) await admin.call(catalogRoutes.addSubstitute, { body });
        const items = await collectPages((cursor) =>
            admin.call(referenceRoutes.listReferenceSubstitutes, { query: { q: 'bố thắng', limit: 2, cursor } })
        );
        expect(items.map(({ partNo }) => partNo).sort()).toEqual(links.map(({ partNo }) => partNo));
    });
});
