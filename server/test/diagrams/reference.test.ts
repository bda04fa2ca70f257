import { diagramRoutes, referenceRoutes as routes } from '@kho-zin/contract';
import { upsertPartPrefixes } from '../../src/services/catalog/part-references.repository';
import { createAdmin, createGuest, createProduct, createStore, setUpTestServer, type ApiClient } from '../support';
import { buildRow, createDiagram, createModel, createSubstitutionChain } from '../support/diagrams';

const server = setUpTestServer();
let guest: ApiClient;

beforeAll(async () => {
    guest = createGuest(server);
    const admin = await createAdmin(server);
    const [store, otherStore] = [await createStore(server), await createStore(server)];
    await createModel(admin, {
        code: 'K44',
        modelLine: 'Honda Vision',
        name: 'Vision 110',
        yearFrom: 2014,
        yearTo: 2020
    });
    await createModel(admin, { code: 'VT5', modelLine: 'SYM Attila' });
    await upsertPartPrefixes(server.context.db, [
        { prefix: '06455', maker: 'Honda', name: 'Má phanh trước' },
        { prefix: '17210', maker: 'Honda', name: 'Lọc gió' }
    ]);
    await createProduct(server, store.id, { partNo: '06455-K44-V03', modelCodes: ['K44'] });
    await createProduct(server, otherStore.id, { partNo: '06455K44V03', sku: 'CHEAP', retailPrice: 90_000 });
    await createProduct(server, store.id, { partNo: '17210-K44-V00', name: 'Lọc gió' });
    await createProduct(server, store.id, { partNo: '45215-K44-V00', name: 'Chốt giữ má phanh', modelCodes: ['K44'] });
    await createProduct(server, store.id, { partNo: '38110-K44-V01', name: 'Còi', archivedAt: new Date() });
    await createSubstitutionChain(server, ['06455-K44-V01', '06455-K44-V02', '06455-K44-V03']);
    await createDiagram(admin, {
        modelCode: 'K44',
        rows: [
            buildRow(1, { partNo: '45215-K44-V00', name: 'Chốt giữ má phanh' }),
            buildRow(2, { partNo: '06455-K44-V03', name: 'Bộ má phanh trước' })
        ]
    });
});

test.each(['ma PHANH', '064', '06455-k44-v01'])('"%s" finds the brake pad prefix', async (q) => {
    expect((await guest.call(routes.listReferencePrefixes, { query: { q } })).items).toMatchObject([
        { prefix: '06455' }
    ]);
});

test("a street name finds the part itself on a model's diagrams", async () => {
    const { groups } = await guest.call(diagramRoutes.getModelGroups, {
        params: { code: 'K44' },
        query: { q: 'bố thắng' }
    });
    expect(groups).toMatchObject([{ matchedPart: { no: 2 } }]);
});

describe('parts', () => {
    test('each part number on sale is one row, across pages', async () => {
        const firstPage = await guest.call(routes.listReferenceParts, { query: { limit: 1 } });
        const secondPage = await guest.call(routes.listReferenceParts, { query: { cursor: firstPage.nextCursor! } });
        expect([...firstPage.items, ...secondPage.items]).toMatchObject([
            { sku: 'CHEAP', sellerCount: 2 },
            { sku: '17210-K44-V00' },
            { sku: '45215-K44-V00' }
        ]);
    });

    test.each(['loc gio', '17210', '17210 k44'])('"%s" finds the air filter', async (q) => {
        expect((await guest.call(routes.listReferenceParts, { query: { q } })).items).toMatchObject([
            { sku: '17210-K44-V00' }
        ]);
    });
});

describe('substitutes', () => {
    test('an old number leads to the stocked end of its chain', async () => {
        const { items } = await guest.call(routes.listReferenceSubstitutes, { query: { q: '06455k44v01' } });
        expect(items).toMatchObject([{ substituteNo: '06455-K44-V02', offer: { sku: 'CHEAP' } }]);
    });

    test("a link is found by its substitute's name", async () => {
        const { items } = await guest.call(routes.listReferenceSubstitutes, { query: { q: 'ma phanh' } });
        expect(items).toMatchObject([{ substituteNo: '06455-K44-V03' }]);
    });
});

describe('explaining a part number', () => {
    const fetchExplanation = async (q: string) =>
        (await guest.call(routes.explainPartNumber, { query: { q } })).explanation;

    test('names the prefix and the model', async () => {
        expect((await fetchExplanation('06455k44v80'))?.segments).toEqual([
            { kind: 'component', text: '06455', meaning: 'Má phanh trước' },
            { kind: 'model', text: 'K44', meaning: 'Vision 110 2014–2020' },
            { kind: 'revision', text: 'V80', meaning: null }
        ]);
    });

    test.each([
        ['83505-K2C-W30ZC', 'Honda', { component: '83505', model: 'K2C', revision: 'W30', color: 'ZC' }],
        ['H5053A-086', 'Honda', { component: '5053A', model: '086' }],
        ['96001-06022-00', 'Honda', { component: '96001', size: '06022', finish: '00' }],
        ['2ND-H3922-0000', 'Yamaha', { model: '2ND', component: 'H3922', revision: '00', finish: '00' }],
        ['17210-VT5-000', 'SYM', { component: '17210', model: 'VT5', revision: '000' }]
    ])('splits %s as a %s number', async (partNumber, maker, expectedSegments) => {
        expect(await fetchExplanation(partNumber)).toMatchObject({
            maker,
            segments: Object.entries(expectedSegments).map(([kind, text]) => ({ kind, text }))
        });
    });

    test.each(['HCT-0162', 'vision 2019', 'lead 2019', 'má phanh'])('does not explain "%s"', async (text) => {
        expect(await fetchExplanation(text)).toBeNull();
    });
});
