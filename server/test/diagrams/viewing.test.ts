import { diagramRoutes } from '@kho-zin/contract';
import { getDiagram } from '../../src/services/diagrams';
import {
    createAdmin,
    createGuest,
    createProduct,
    createStore,
    createUser,
    setUpTestServer,
    type ApiClient,
    type TestStore
} from '../support';
import {
    buildRow,
    createDiagram,
    createDraft,
    createModel,
    createSubstitutionChain,
    createUniqueCode
} from '../support/diagrams';

const server = setUpTestServer();
let admin: ApiClient;
let guest: ApiClient;
let store: TestStore;

beforeAll(async () => {
    admin = await createAdmin(server);
    guest = createGuest(server);
    store = await createStore(server);
});

async function viewPartOnDiagram(partNo: string, viewer = guest) {
    const { id } = await createDiagram(admin, { rows: [buildRow(1, { partNo })] });
    return viewer.call(diagramRoutes.getDiagram, { params: { id } });
}

describe('offers', () => {
    test("a row has the viewer's tier price and no other tier's", async () => {
        const { partNo } = await createProduct(server, store.id, { priceC04: 95_000, priceC01: 80_000 });
        const diagram = await viewPartOnDiagram(partNo, await createUser(server, { tier: 'C04' }));
        expect(diagram.rows[0]?.offer).toMatchObject({ price: 95_000, retailPrice: 100_000 });
        expect(JSON.stringify(diagram)).not.toContain(':80000');
    });

    test('a callout leads to the cheapest listing in stock', async () => {
        const partNo = createUniqueCode();
        await createProduct(server, store.id, { partNo, sku: 'SOLD-OUT', retailPrice: 50_000, onHand: 0 });
        await createProduct(server, (await createStore(server)).id, { partNo, sku: 'EXPENSIVE', retailPrice: 90_000 });
        await createProduct(server, (await createStore(server)).id, { partNo, sku: 'CHEAP', retailPrice: 70_000 });
        expect((await viewPartOnDiagram(partNo)).callouts).toEqual([{ no: 1, x: 0.25, y: 0.5, sku: 'CHEAP' }]);
    });

    test('a part number matches a listing that omits its dashes', async () => {
        await createProduct(server, store.id, { partNo: '22535K66V00' });
        expect((await viewPartOnDiagram('22535-k66-v00')).callouts[0]?.sku).toBe('22535K66V00');
    });

    test('a part that only a suspended store lists stays on the diagram without a SKU', async () => {
        const { partNo } = await createProduct(server, (await createStore(server, { status: 'suspended' })).id);
        expect(await viewPartOnDiagram(partNo)).toMatchObject({
            callouts: [{ sku: null }],
            rows: [{ partNo, offer: null, substitute: null }]
        });
    });
});

describe('substitutes', () => {
    test('every diagram of a twice superseded part offers the stocked successor and keeps the original number', async () => {
        const [original, intermediate, current] = [createUniqueCode(), createUniqueCode(), createUniqueCode()];
        const { code: modelCode } = await createModel(admin);
        const drafts = await Promise.all(
            Array.from({ length: 12 }, (_, index) =>
                createDiagram(admin, { modelCode, groupCode: `E-${index}`, rows: [buildRow(1, { partNo: original })] })
            )
        );
        await createSubstitutionChain(server, [original, intermediate, current]);
        await createProduct(server, store.id, { partNo: intermediate, onHand: 0 });
        await createProduct(server, store.id, { partNo: current });

        const diagrams = await Promise.all(
            drafts.map(({ id }) => guest.call(diagramRoutes.getDiagram, { params: { id } }))
        );
        expect(diagrams).toMatchObject(
            Array(12).fill({ callouts: [{ sku: null }], rows: [{ partNo: original, substitute: { sku: current } }] })
        );
    });

    test('a substitution loop ends without an offer', async () => {
        const [first, second] = [createUniqueCode(), createUniqueCode()];
        await createSubstitutionChain(server, [first, second, first]);
        expect((await viewPartOnDiagram(first)).rows[0]?.substitute).toBeNull();
    });
});

test.each([1, 80])('a diagram with %i callouts takes three queries', async (calloutCount) => {
    const rows = Array.from({ length: calloutCount }, (_, index) => buildRow(index + 1));
    await Promise.all(rows.map(({ partNo }) => createProduct(server, store.id, { partNo })));
    const { id } = await createDiagram(admin, { rows });
    let queryCount = 0;
    const db = server.context.db.withPlugin({
        transformQuery: ({ node }) => node,
        async transformResult({ result }) {
            queryCount += 1;
            return result;
        }
    });
    await getDiagram({ ...server.context, db }, id, 'RETAIL');
    expect(queryCount).toBe(3);
});

describe("a model's groups", () => {
    const modelCode = 'K66';
    const searchGroups = async (q?: string) =>
        (await guest.call(diagramRoutes.getModelGroups, { params: { code: modelCode }, query: { q } })).groups;

    beforeAll(async () => {
        await createModel(admin, { code: modelCode, modelLine: 'Honda Air Blade' });
        const rows = [
            buildRow(1, { name: 'Chốt giữ má phanh' }),
            buildRow(2, { name: 'Má phanh trước', partNo: '06455-K66-V01' })
        ];
        await createDiagram(admin, { modelCode, section: 'frame', groupCode: 'A-1', name: 'Cụm đĩa trước', rows });
        await createDiagram(admin, { modelCode, groupCode: 'E-12', name: 'Bộ nồi sau' });
        await createDiagram(admin, { modelCode, groupCode: 'E-2', name: 'Xi lanh' });
        await createDraft(admin, { modelCode, groupCode: 'E-3' });
    });

    test('are ordered engine first and by number, without drafts', async () => {
        expect((await searchGroups()).map((group) => group.groupCode)).toEqual(['E-2', 'E-12', 'A-1']);
    });

    test('link to the previous and next group', async () => {
        const id = (await searchGroups())[1]!.id;
        expect(await guest.call(diagramRoutes.getDiagram, { params: { id } })).toMatchObject({
            previous: { group: 'Xi lanh' },
            next: { group: 'Cụm đĩa trước' },
            position: 2,
            groupCount: 3
        });
    });

    test('are found by name without accents', async () => {
        expect(await searchGroups('noi SAU')).toMatchObject([{ groupCode: 'E-12', matchedPart: null }]);
    });

    test.each(['ma phanh', '06455k66'])('are found by the part %s', async (q) => {
        expect(await searchGroups(q)).toMatchObject([{ groupCode: 'A-1', matchedPart: { no: 2 } }]);
    });

    test.each([{ modelLine: 'airblade' }, { modelCode: 'k66' }])(
        'are paged by GET /diagrams with %j',
        async (filter) => {
            const firstPage = await guest.call(diagramRoutes.listDiagrams, { query: { ...filter, limit: 2 } });
            const secondPage = await guest.call(diagramRoutes.listDiagrams, {
                query: { ...filter, cursor: firstPage.nextCursor! }
            });
            expect([...firstPage.items, ...secondPage.items]).toMatchObject(
                ['Xi lanh', 'Bộ nồi sau', 'Cụm đĩa trước'].map((group) => ({
                    modelLine: 'Air Blade',
                    modelCode,
                    group
                }))
            );
        }
    );

    test('are not listed for an unknown line', async () => {
        expect((await guest.call(diagramRoutes.listDiagrams, { query: { modelLine: 'Không có' } })).items).toEqual([]);
    });
});

describe('usages of a part', () => {
    test('include the callouts of the number that it replaces, each once', async () => {
        const [oldNo, partNo] = [createUniqueCode(), createUniqueCode()];
        await createSubstitutionChain(server, [oldNo, partNo]);
        await createDiagram(admin, { rows: [buildRow(4, { partNo: oldNo }), buildRow(4, { partNo })] });
        expect(await guest.call(diagramRoutes.listPartUsages, { query: { partNo } })).toMatchObject({
            total: 1,
            items: [{ calloutNo: 4, partNo: oldNo }]
        });
    });

    test('start with the preferred model and continue on the next page', async () => {
        const row = buildRow(1);
        const models = [await createModel(admin, { name: 'A' }), await createModel(admin, { name: 'B' })];
        for (const { code } of models) await createDiagram(admin, { modelCode: code, rows: [row] });
        const query = { partNo: row.partNo, preferredModelCode: models[1]!.code, limit: 1 };
        const firstPage = await guest.call(diagramRoutes.listPartUsages, { query });
        const secondPage = await guest.call(diagramRoutes.listPartUsages, {
            query: { ...query, cursor: firstPage.nextCursor! }
        });
        expect([...firstPage.items, ...secondPage.items].map((usage) => usage.modelName)).toEqual(['B', 'A']);
    });
});
