import { decodeKeystrokes, tokenize } from '../../src/services/search/analysis';
import { KINDS, type KindDefinitions } from '../../src/services/search/lexicon';
import { setUpTestServer } from '../support';
import { createFixtureCatalog, runLabelledQueries } from '../support/search';

const TIMEOUT_MS = 180_000;
const server = setUpTestServer();

describe.each([
    {
        catalogName: 'maker-wording',
        minHitRates: { sample: 0.95, 'maker-wording': 0.95, 'free-text': 0.9, complaint: 0.8 }
    },
    { catalogName: 'shop-wording', minHitRates: { 'shop-wording': 0.9 } },
    { catalogName: 'blind', minHitRates: { blind: 0.95 } }
])('on the $catalogName catalog', ({ catalogName, minHitRates }) => {
    let catalog: Awaited<ReturnType<typeof createFixtureCatalog>>;
    beforeAll(async () => {
        catalog = await createFixtureCatalog(server, catalogName);
    }, TIMEOUT_MS);

    test.each(Object.entries(minHitRates))(
        'the %s queries reach a hit rate of %d in the first five',
        async (querySet, minHitRate) => {
            const outcomes = await runLabelledQueries(server, querySet, catalog);
            expect(outcomes.filter((outcome) => outcome.isHit).length / outcomes.length).toBeGreaterThanOrEqual(
                minHitRate
            );
        },
        TIMEOUT_MS
    );
});

test('every related kind is a kind of the lexicon', () => {
    const relatedKinds = Object.values(KINDS as KindDefinitions).flatMap(([, , kinds = []]) => kinds);
    expect(relatedKinds.filter((kind) => !(kind in KINDS))).toEqual([]);
});

test.each([
    ['loops', 'lốp'],
    ['lo61p', 'lốp'],
    ['ddeenf', 'đền'],
    ['guwowng', 'gương'],
    ['thawngs', 'thắng'],
    ['nhotws', 'nhớt'],
    ['d9i4a', 'đĩa'],
    ['lôps', 'lốp']
])('the keystrokes %s spell %s', (keys, word) => {
    const { folded, marks } = tokenize(word)[0]!;
    expect(decodeKeystrokes(tokenize(keys)[0]!)).toMatchObject({ folded, marks });
});
