import { catalogRoutes, getPartKey, referenceRoutes, searchRoutes } from '@kho-zin/contract';
import fc from 'fast-check';
import { sql } from 'kysely';
import { indexProducts } from '../../src/services/search';
import { findOrCreateModelLines, upsertModelCodes } from '../../src/services/vehicles';
import { collectPages, createGuest, createUser, setUpTestServer } from '../support';
import { createSearchableStore } from '../support/search';

const server = setUpTestServer();
const lines = { vision: 0, lead: 0 };
const createShop = (...listings: Parameters<typeof createSearchableStore>[1]) =>
    createSearchableStore(server, listings);

beforeAll(async () => {
    const lineIds = await findOrCreateModelLines(server.context, ['Vision', 'Lead']);
    Object.assign(lines, { vision: lineIds.get('Vision'), lead: lineIds.get('Lead') });
    const vision = { modelLineId: lines.vision, name: 'Vision 110', engineCc: 110 };
    await upsertModelCodes(server.context, [
        { ...vision, code: 'K44', yearFrom: 2014, yearTo: 2020 },
        { ...vision, code: 'K2C', yearFrom: 2021, yearTo: null }
    ]);
});

describe('words', () => {
    test.each(['den pha', 'ĐÈN PHA', '\u00d0èn pha', 'đèn pha'.normalize('NFD')])(
        '%s finds the headlamp',
        async (q) => {
            const shop = await createShop('Cụm đèn pha', 'Ốp sườn đen', 'Má phanh');
            expect(await shop.findNames({ q })).toEqual(['Cụm đèn pha']);
        }
    );

    test('"đèn" finds lamps and no black parts', async () => {
        const shop = await createShop('Ốp đen trước', 'Gương màu đen', 'Đèn hậu');
        expect(await shop.findNames({ q: 'đèn' })).toEqual(['Đèn hậu']);
    });

    test.each([
        ['den', 'Đèn hậu', 'Trục khuỷu'],
        ['đèn led', 'Đèn pha LED', 'Đèn pha Lead'],
        ['da yên xe', 'Vỏ yên', 'Yên xe'],
        ['co bo thang khong', 'Má phanh', 'Cổ pô'],
        ['lộp trước', 'Lốp trước', 'Ốp trước'],
        ['chắn bùng', 'Chắn bùn', 'Ốp gầm'],
        ['xe bị xì pô', 'Gioăng cổ xả', 'Yên Xipo'],
        ['xe ra khói trắng, hao nhớt', 'Xéc măng', 'Dầu nhớt'],
        ['ống xả', 'Cây pô', 'Ống xả cặn']
    ])('%s means %s and not %s', async (q, expectedName, otherName) => {
        const shop = await createShop(otherName, { name: expectedName, onHand: 0 });
        expect((await shop.findNames({ q }))[0]).toBe(expectedName);
    });

    test('the part comes before its cover, even when sold out', async () => {
        const shop = await createShop('Nắp bơm xăng', { name: 'Cụm bơm nhiên liệu', onHand: 0 });
        expect(await shop.findNames({ q: 'bơm xăng' })).toEqual(['Cụm bơm nhiên liệu', 'Nắp bơm xăng']);
    });

    test('a position leaves out the opposite one', async () => {
        const shop = await createShop('Má phanh trước', 'Má phanh', 'Má phanh sau');
        expect(await shop.findNames({ q: 'bố thắng sau' })).toEqual(['Má phanh sau', 'Má phanh']);
    });

    test('a position within the name of a part leaves out the opposite one', async () => {
        const shop = await createShop('Vành trước', 'Vành sau');
        expect(await shop.findNames({ q: 'bánh sau' })).toEqual(['Vành sau']);
    });

    test('an everyday word in a complaint is not read as a model nickname', async () => {
        const shop = await createShop('Ắc quy Vision');
        expect(await shop.findNames({ q: 'đề không quay' })).toEqual(['Ắc quy Vision']);
    });

    test('words outside the lexicon match as tokens, with the typed accents first', async () => {
        const shop = await createShop('Túi lúa', 'Túi lụa', 'Túi vải');
        expect(await shop.findNames({ q: 'túi lụa' })).toEqual(['Túi lụa', 'Túi lúa']);
    });

    test('a wording that the catalog has is not corrected', async () => {
        const shop = await createShop('Dây gai', 'Dây ga');
        expect(await shop.findNames({ q: 'dây gai' })).toEqual(['Dây gai']);
    });

    test('a word that matches nothing is dropped and reported', async () => {
        const shop = await createShop('Lọc gió');
        expect(await shop.search({ q: 'lọc gió zzqq' })).toMatchObject({
            items: [{ name: 'Lọc gió' }],
            ignoredWords: ['zzqq']
        });
    });

    test('a part that nobody sells gives no other part of the model', async () => {
        const shop = await createShop({ name: 'Lọc gió', modelLineIds: [lines.vision] });
        expect(await shop.findNames({ q: 'két nước vision' })).toEqual([]);
    });

    test('each chip carries the query without it', async () => {
        const shop = await createShop('Má phanh Air Blade');
        expect((await shop.search({ q: 'bố thắng ab 2019' })).chips).toEqual([
            { type: 'part', label: 'Má phanh', text: 'bố thắng', remainingQuery: 'ab 2019' },
            { type: 'model', label: 'Air Blade', text: 'ab', remainingQuery: 'bố thắng 2019' },
            { type: 'year', label: '2019', text: '2019', remainingQuery: 'bố thắng ab' }
        ]);
    });

    test('a symptom leads with one listing of each likely part', async () => {
        const shop = await createShop('Bugi', 'Bugi', 'Ắc quy', 'Gương');
        expect(await shop.findNames({ q: 'xe đề không nổ' })).toEqual(['Bugi', 'Ắc quy', 'Bugi']);
    });

    test('an accented keyword that resembles a filler word still counts toward a symptom', async () => {
        const shop = await createShop('Xích cam', 'Gương');
        expect(await shop.findNames({ q: 'tiếng lạch xạch trong máy' })).toEqual(['Xích cam']);
    });
});

describe('fitment', () => {
    const createFilterShop = () =>
        createShop(
            { name: 'Lọc gió cũ', modelLineIds: [lines.vision], modelCodes: ['K44'] },
            { name: 'Lọc gió mới', modelLineIds: [lines.vision], modelCodes: ['K2C'] },
            { name: 'Lọc gió chung', modelLineIds: [lines.vision] },
            { name: 'Lọc gió khác', modelLineIds: [lines.lead] }
        );

    test('a year ranks its generation first and leaves out other generations', async () => {
        const shop = await createFilterShop();
        expect(await shop.findNames({ q: 'lọc gió vision 2022' })).toEqual(['Lọc gió mới', 'Lọc gió chung']);
    });

    test('a year that only other generations answer is dropped and reported', async () => {
        const shop = await createShop({ name: 'Lọc gió', modelLineIds: [lines.vision], modelCodes: ['K44'] });
        expect(await shop.search({ q: 'lọc gió vision 2022' })).toMatchObject({
            items: [{ name: 'Lọc gió' }],
            ignoredWords: ['2022']
        });
    });

    test('a year and an engine size keep listings that name only the line', async () => {
        const shop = await createFilterShop();
        expect(await shop.findNames({ q: 'lọc gió lead 125 2019' })).toEqual(['Lọc gió khác']);
    });

    test("the buyer's bike ranks its model code first", async () => {
        const shop = await createFilterShop();
        expect(await shop.findNames({ q: 'lọc gió', bike: 'K44' })).toEqual(['Lọc gió cũ', 'Lọc gió chung']);
    });

    test("a model in the query overrides the buyer's bike", async () => {
        const shop = await createFilterShop();
        expect(await shop.search({ q: 'lọc gió lead', bike: 'K44' })).toMatchObject({
            items: [{ name: 'Lọc gió khác' }],
            isBikeApplied: false
        });
    });

    test('the model code filter keeps listings for the whole line', async () => {
        const shop = await createFilterShop();
        expect((await shop.findNames({ modelCode: 'k2c' })).sort()).toEqual(['Lọc gió chung', 'Lọc gió mới']);
    });

    test('a model and a year range in the name count as fitment', async () => {
        const shop = await createShop('YÊN AB 2013-2015', 'YÊN AIRBLADE 2016-2019', 'YÊN SIRIUS 2018');
        expect(await shop.findNames({ q: 'yên air blade 2018' })).toEqual([
            'YÊN AIRBLADE 2016-2019',
            'YÊN AB 2013-2015'
        ]);
    });

    test('an oil without fitment is found for a model', async () => {
        const shop = await createShop('Dầu nhớt 10W-30');
        expect(await shop.search({ q: 'nhớt vision' })).toMatchObject({
            items: [{ name: 'Dầu nhớt 10W-30' }],
            ignoredWords: []
        });
    });
});

describe('part numbers', () => {
    let shop: Awaited<ReturnType<typeof createShop>>;
    const findNumbers = async (q: string) => (await shop.search({ q })).items.map((item) => item.partNo);
    beforeAll(async () => {
        shop = await createShop(
            ...['06455-KVB-T01', '06455-K66-V02', 'HCT-0162', 'AB-125', '2ND-E4450-00'].map((partNo) => ({ partNo }))
        );
        await server.context.db
            .insertInto('partSubstitutes')
            .values({
                partKey: '06455K66V01',
                partNo: '06455-K66-V01',
                substituteKey: getPartKey('06455-K66-V02'),
                substituteNo: '06455-K66-V02'
            })
            .execute();
    });

    test.each([
        ['06455-KVB', '06455-KVB-T01'],
        ['06455kvbt01', '06455-KVB-T01'],
        ['O6455 kvb tO1', '06455-KVB-T01'],
        ['kvb-t01', '06455-KVB-T01'],
        ['má phanh 06455 kvb', '06455-KVB-T01'],
        ['hct 0162', 'HCT-0162'],
        ['ab 125', 'AB-125'],
        ['2nd-e4450-00-00', '2ND-E4450-00'],
        ['06455-K66-V01', '06455-K66-V02']
    ])('%s finds %s', async (q, expectedNumber) => {
        expect(await findNumbers(q)).toEqual([expectedNumber]);
    });

    test.each(['06455-KVB-T02', '06455 kvb t02', '06456kvbt01', 'HCT-0163', 'hct 0163'])(
        '%s is not corrected to a neighbouring number',
        async (q) => {
            expect(await findNumbers(q)).toEqual([]);
        }
    );
});

describe('live data and filters', () => {
    const updateStock = (productId: number, values: object) =>
        server.context.db.updateTable('stock').set(values).where('productId', '=', productId).execute();

    test('stock, then sales, order equal matches without a reindex', async () => {
        const shop = await createShop('Bugi 1', 'Bugi 2', 'Bugi 3');
        await updateStock(shop.products[0]!.id, { soldCount: 900, reserved: 10 });
        await updateStock(shop.products[2]!.id, { soldCount: 40 });
        expect(await shop.findNames({ q: 'bugi' })).toEqual(['Bugi 3', 'Bugi 2', 'Bugi 1']);
    });

    test('brand, model line and stock filters combine', async () => {
        const match = { brand: 'NGK', modelLineIds: [lines.vision] };
        const shop = await createShop(
            { ...match, name: 'Bugi' },
            { ...match, onHand: 0 },
            { ...match, brand: 'Denso' },
            { brand: 'NGK' }
        );
        expect(await shop.findNames({ brand: 'ngk', modelLine: 'Honda Vision', inStock: true })).toEqual(['Bugi']);
    });

    test.each([{ brand: 'Không có' }, { modelLine: 'Không có' }, { q: '???' }])('%o matches nothing', async (query) => {
        const shop = await createShop('Bugi');
        expect(await shop.findNames(query)).toEqual([]);
    });

    test("a suspended store's listings are hidden", async () => {
        const shop = await createShop('Bugi');
        await server.context.db.updateTable('stores').set({ status: 'suspended' }).where('id', '=', shop.id).execute();
        expect(await shop.findNames({ q: 'bugi' })).toEqual([]);
    });

    test('an archived listing is hidden from buyers and found by its staff', async () => {
        const shop = await createShop({ name: 'Má phanh', archivedAt: server.clock.now() }, 'Bugi');
        const { items } = await shop.owner.call(catalogRoutes.listListings, {
            query: { q: 'bo thang', status: 'archived' }
        });
        expect(await shop.findNames({ q: 'bo thang' })).toEqual([]);
        expect(items).toMatchObject([{ name: 'Má phanh' }]);
    });

    test('"đèn" finds no black parts among the listings of a store', async () => {
        const shop = await createShop('Gương màu đen', 'Đèn hậu');
        const { items } = await shop.owner.call(catalogRoutes.listListings, { query: { q: 'đèn' } });
        expect(items).toMatchObject([{ name: 'Đèn hậu' }]);
    });

    test("the price sort follows the viewer's tier and leaves out the part's bolts", async () => {
        const shop = await createShop(
            { retailPrice: 100_000, priceC04: 70_000, priceC01: 50_000 },
            { retailPrice: 80_000 },
            { name: 'Ốc má phanh', retailPrice: 1000 }
        );
        const buyer = await createUser(server, { tier: 'C04' });
        const { items } = await buyer.call(searchRoutes.searchProducts, {
            query: { q: 'má phanh', storeId: shop.id, sort: 'price_asc' }
        });
        expect(items.map((item) => item.price)).toEqual([70_000, 80_000]);
    });

    test('the overview counts the matches', async () => {
        const shop = await createShop('Bugi', 'Chụp bugi', 'Gương');
        const overview = await createGuest(server).call(searchRoutes.getSearchOverview, {
            query: { q: 'bugi', storeId: shop.id }
        });
        expect(overview).toEqual({ count: 2, hasMore: false, diagram: null });
    });

    test('facets list the values of the matches only', async () => {
        const shop = await createShop(
            { name: 'Bugi', brand: 'NGK', modelLineIds: [lines.lead] },
            { modelLineIds: [lines.vision] }
        );
        const facets = await createGuest(server).call(searchRoutes.getSearchFacets, {
            query: { q: 'bugi', storeId: shop.id }
        });
        expect(facets).toEqual({ brands: ['NGK'], modelLines: ['Lead'], stores: [{ id: shop.id, name: shop.name }] });
    });

    test('suggestions complete only to parts that are on sale', async () => {
        await createShop('Két nước');
        const { items } = await createGuest(server).call(searchRoutes.listSearchSuggestions, {
            query: { q: 'ket n' }
        });
        expect(items).toEqual([{ type: 'part', text: 'két nước' }]);
    });
});

describe('paging', () => {
    // More than a GIN lookup sorts, so that every retrieval path runs.
    const BULK_COUNT = 3200;
    let shop: Awaited<ReturnType<typeof createShop>>;
    beforeAll(async () => {
        shop = await createShop('Kèn xe', 'Ốc bắt còi', 'Công tắc còi');
        const { rows } = await sql<{ productId: number }>`
            with inserted as (
                insert into products (sku, part_no, part_key, store_id, name, vat_rate, retail_price, updated_at)
                select 'P' || n, 'P' || n, 'P' || n, ${shop.id}, 'Còi điện', 10, 1000 + n % 7, '2026-01-01'
                from generate_series(1, ${BULK_COUNT}::integer) as n returning id
            )
            insert into stock (product_id, on_hand, updated_at) select id, id % 2, '2026-01-01' from inserted returning product_id`.execute(
            server.context.db
        );
        await indexProducts(
            server.context,
            rows.map((row) => row.productId)
        );
    });

    test.each([
        [{ q: 'còi' }, BULK_COUNT + 3],
        [{}, BULK_COUNT + 3],
        [{ q: 'kèn không kêu' }, BULK_COUNT + 2],
        [{ q: 'còi', sort: 'price_desc' as const }, BULK_COUNT + 1]
    ])('the pages of %o hold each match once', async (query, expectedCount) => {
        const items = await collectPages((cursor) => shop.search({ ...query, limit: cursor ? 100 : 1, cursor }));
        const skus = items.map((item) => item.sku);
        expect([skus.length, new Set(skus).size]).toEqual([expectedCount, expectedCount]);
    });

    test('a substitution is found behind thousands of matches that have none', async () => {
        const { partNo, partKey } = shop.products[1]!;
        const link = { partKey: 'OLD1', partNo: 'OLD-1', substituteKey: partKey, substituteNo: partNo };
        await server.context.db.insertInto('partSubstitutes').values(link).execute();
        const page = await createGuest(server).call(referenceRoutes.listReferenceSubstitutes, { query: { q: 'còi' } });
        expect(page).toMatchObject({ items: [{ partNo: 'OLD-1' }], nextCursor: null });
    });

    test.each(['relevance', 'price_asc'])('a foreign cursor is refused when sorting by %s', async (sort) => {
        const cursor = Buffer.from('["a","b"]').toString('base64url');
        const error = await createGuest(server).callExpectingError(searchRoutes.searchProducts, {
            query: { sort, cursor }
        });
        expect(error.status).toBe(400);
    });
});

describe('any text', () => {
    const fragment = fc.oneof(
        fc.string({ unit: 'binary', maxLength: 12 }),
        fc.string({ maxLength: 80 }),
        fc.constantFrom(
            ...`má phanh,không,ab,2019,06455-,90/90-14,',\\,:*,&,|,!,(,<->,%,\u0301,ﷺ,½,İ,constructor,__proto__`.split(
                ','
            )
        )
    );
    const text = fc
        .tuple(fc.array(fragment, { maxLength: 8 }), fc.constantFrom('', ' '))
        .map(([parts, separator]) => parts.join(separator));

    test('as a query gets results or a validation error', async () => {
        const routeNames = fc.constantFrom('searchProducts', 'getSearchOverview', 'listSearchSuggestions');
        const property = fc.asyncProperty(routeNames, text, async (routeName, q) => {
            const { ok, body } = await createGuest(server).send(searchRoutes[routeName], { query: { q } });
            expect(ok ? 'ok' : body.error.code).toMatch(/^(ok|validation_failed)$/);
        });
        await fc.assert(property, { seed: 8, numRuns: 300 });
    }, 60_000);

    test("as a listing's name and brand is indexed", async () => {
        const names = fc.sample(text, { seed: 8, numRuns: 60 }).map((name) => name.replaceAll('\0', ''));
        const shop = await createShop(...names.map((name) => ({ name, brand: name })));
        expect(await shop.findNames({ limit: 100 })).toHaveLength(names.length);
    });
});
