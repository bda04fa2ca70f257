import { findMisorderedTier, getBarcodeKey, getPartKey, getTierPrice, TIERS } from '../src';

test('a missing tier price falls back to the next lower tier, then to retail', () => {
    const ladder = { retailPrice: 100_000, tierPrices: { C04: null, C03: 90_000, C02: null, C01: 80_000 } };
    expect(TIERS.map((tier) => getTierPrice(ladder, tier))).toEqual([100_000, 100_000, 90_000, 90_000, 80_000]);
});

test('a tier that costs more than a lower tier is reported, across a gap', () => {
    expect(
        findMisorderedTier({ retailPrice: 100_000, tierPrices: { C04: 90_000, C03: null, C02: 95_000, C01: null } })
    ).toBe('C02');
});

test.each([
    ['06455-KVB-T01', ' 06455 kvb.t01'],
    ['2ND-E4450-00', '2ND-E4450-00-00'],
    ['2ND-H3922-00', '2ND-H3922-0000'],
    ['B63-E4451-00', 'B63E44510000']
])('"%s" and "%s" are one part', (first, second) => {
    expect(getPartKey(first)).toBe(getPartKey(second));
});

test.each([
    ['06455-KVB-T01', '06455-KVB-T02'],
    ['96001-06022-00', '96001-06022'],
    ['H06430-K44-V00', 'H06430-K44-V'],
    ['2ND-E4450-00-P0', '2ND-E4450-00']
])('"%s" and "%s" are different parts', (first, second) => {
    expect(getPartKey(first)).not.toBe(getPartKey(second));
});

test('the UPC-A and EAN-13 forms of a barcode have one key', () => {
    expect(getBarcodeKey('012345678905')).toBe(getBarcodeKey('0012345678905'));
});
