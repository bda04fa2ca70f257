import { getPartKey, listingPartNoSchema } from '@kho-zin/contract';
import { buildCatalogParts } from '../../../dev/server/sample-data/catalog/catalog-parts';
import { buildOffers } from '../../../dev/server/sample-data/catalog/offers';
import { buildSampleDiagrams } from '../../../dev/server/sample-data/diagram-parts';
import { readFixture } from '../support/imports';

const parts = buildCatalogParts(buildSampleDiagrams().parts);

test('at least 30,000 sample listings are on sale', () => {
    expect(parts.flatMap(buildOffers).filter(({ draft }) => !draft.isArchived).length).toBeGreaterThanOrEqual(30_000);
});

test('every sample part number is one that an import accepts', () => {
    expect(parts.filter(({ partNo }) => listingPartNoSchema.safeParse(partNo).data !== partNo)).toEqual([]);
});

test.each(['price-list.csv', 'price-list-faults.csv'])('no sample part has a code of %s', (name) => {
    const lines = readFixture(name).bytes.toString().split('\n');
    const partKeys = lines.map((line) => getPartKey(line.split(',')[0]!));
    expect(parts.filter(({ partNo }) => partKeys.includes(getPartKey(partNo)))).toEqual([]);
});
