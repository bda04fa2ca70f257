import { getTierProgress } from '../src';

test.each([
    ['RETAIL', 0, { nextTier: 'C04', remainingSpend: 50_000_000, ratio: 0 }],
    ['C04', 150_000_000, { nextTier: 'C03', remainingSpend: 50_000_000, ratio: 0.75 }],
    ['C03', 250_000_000, { nextTier: 'C02', remainingSpend: 250_000_000, ratio: 0.5 }],
    ['C02', 3_000_000_000, { nextTier: 'C01', remainingSpend: 0, ratio: 1 }],
    ['C01', 0, null]
] as const)('the progress of tier %s at a spend of %d', (tier, spend12m, expected) => {
    expect(getTierProgress(tier, spend12m)).toEqual(expected);
});
