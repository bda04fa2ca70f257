import { searchRoutes, type SearchTermInput } from '@kho-zin/contract';
import { addDays } from 'date-fns/addDays';
import { deleteExpiredSearchMisses, reindexStaleProducts } from '../../src/services/search';
import { findOrCreateModelLines } from '../../src/services/vehicles';
import { createAdmin, createGuest, setUpTestServer, type TestUser } from '../support';
import { createSearchableStore } from '../support/search';

const server = setUpTestServer();
let admin: TestUser;
beforeAll(async () => {
    admin = await createAdmin(server);
});

const addTerm = (body: SearchTermInput) => admin.call(searchRoutes.createSearchTerm, { body });
const searchAsGuest = (q: string) => createGuest(server).call(searchRoutes.searchProducts, { query: { q } });
const listMisses = async (q: string) => (await admin.call(searchRoutes.listSearchMisses, { query: { q } })).items;

describe('added terms', () => {
    test('a part name applies to queries', async () => {
        const shop = await createSearchableStore(server, ['Gương trái']);
        await addTerm({ phrase: 'tai thỏ', type: 'part', targets: ['mirror'] });
        expect(await shop.findNames({ q: 'tai tho' })).toEqual(['Gương trái']);
    });

    test('a part name applies to existing listings until it is deleted', async () => {
        const shop = await createSearchableStore(server, ['Hột quẹt NGK']);
        const { id } = await addTerm({ phrase: 'hột quẹt', type: 'part', targets: ['sparkPlug'] });
        expect(await shop.findNames({ q: 'bugi' })).toEqual(['Hột quẹt NGK']);
        await admin.call(searchRoutes.deleteSearchTerm, { params: { id } });
        expect(await shop.findNames({ q: 'bugi' })).toEqual([]);
    });

    test('a symptom leads to its parts in order', async () => {
        const shop = await createSearchableStore(server, ['Bugi', 'Lọc xăng', 'Gương']);
        await addTerm({ phrase: 'ngáp gió', type: 'symptom', targets: ['fuelFilter', 'sparkPlug'] });
        expect(await shop.findNames({ q: 'xe hay bị ngáp gió' })).toEqual(['Lọc xăng', 'Bugi']);
    });

    test('a nickname filters by its model', async () => {
        const shop = await createSearchableStore(server, ['Yên Lead', 'Yên Vision']);
        await addTerm({ phrase: 'ninja', type: 'model', targets: ['lead'] });
        expect(await shop.findNames({ q: 'yên ninja' })).toEqual(['Yên Lead']);
    });

    test('the list shows the labels of its targets', async () => {
        await addTerm({ phrase: 'Mu rùa', type: 'part', targets: ['frontCover'] });
        const { items } = await admin.call(searchRoutes.listSearchTerms, { query: { q: 'mu rua' } });
        expect(items).toMatchObject([{ phrase: 'Mu rùa', targets: [{ label: 'Mặt nạ' }] }]);
    });

    test.each([
        [{ phrase: 'bố thắng' }, 'search_term_exists'],
        [{ phrase: '?!' }, 'search_term_invalid'],
        [{ targets: ['constructor'] }, 'validation_failed'],
        [{ targets: ['mirror', 'horn'] }, 'validation_failed']
    ])('%o is refused with %s', async (overrides, expectedCode) => {
        const body = { phrase: 'từ lạ', type: 'part', targets: ['mirror'], ...overrides };
        expect((await admin.callExpectingError(searchRoutes.createSearchTerm, { body })).code).toBe(expectedCode);
    });
});

test('a new model line applies to listings that already name it', async () => {
    const shop = await createSearchableStore(server, ['Yên Zeta Pro', 'Yên Vision']);
    await shop.search({ q: 'yên' });
    await findOrCreateModelLines(server.context, ['Zeta Pro']);
    expect(await shop.search({ q: 'yên zetapro' })).toMatchObject({
        items: [{ name: 'Yên Zeta Pro' }],
        ignoredWords: []
    });
});

test('the reindex job rebuilds documents of another lexicon version', async () => {
    const shop = await createSearchableStore(server, ['Má phanh']);
    await server.context.db
        .updateTable('searchDocuments')
        .set({ lexiconVersion: 0, kind: '', lexemes: '' })
        .where('storeId', '=', shop.id)
        .execute();
    expect(await reindexStaleProducts(server.context)).toBe(1);
    expect(await shop.findNames({ q: 'bố thắng' })).toEqual(['Má phanh']);
});

describe('searches that found nothing', () => {
    test('are counted across accents and case', async () => {
        await searchAsGuest('tựa lưng');
        await searchAsGuest('TUA LUNG');
        expect(await listMisses('tua lung')).toMatchObject([{ query: 'tựa lưng', searchCount: 2 }]);
    });

    test('replace their half-typed forms', async () => {
        for (const q of ['qqzx', 'qqzxw', 'qqzxwv']) await searchAsGuest(q);
        expect(await listMisses('qqzx')).toMatchObject([{ query: 'qqzxwv' }]);
    });

    test('leave the list when their phrase is added', async () => {
        await searchAsGuest('hộp quẹt ga');
        await addTerm({ phrase: 'hộp quẹt', type: 'part', targets: ['horn'] });
        expect(await listMisses('hop quet')).toEqual([]);
    });

    test('can be dismissed', async () => {
        await searchAsGuest('wwkkz');
        const [miss] = await listMisses('wwkkz');
        await admin.call(searchRoutes.dismissSearchMiss, { params: { id: miss!.id } });
        expect(await listMisses('wwkkz')).toEqual([]);
    });

    test('expire after 90 days', async () => {
        await searchAsGuest('jjkkz');
        server.clock.set(addDays(server.clock.now(), 91));
        expect(await deleteExpiredSearchMisses(server.context)).toBeGreaterThan(0);
        server.clock.reset();
        expect(await listMisses('jjkkz')).toEqual([]);
    });
});
