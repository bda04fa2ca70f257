import fc from 'fast-check';
import { calculateCodAmounts, calculateShippingFee, getPointsCap, splitByLargestRemainder, sumAmounts } from '../src';

describe('points', () => {
    test.each([
        [100_000, 80_000, 80_000],
        [50_000, 80_000, 50_000]
    ])('a balance of %d and a subtotal of %d cap at %d', (balance, subtotal, expectedCap) => {
        expect(getPointsCap(balance, subtotal)).toBe(expectedCap);
    });

    test('the largest remainder rounds up', () => {
        expect(splitByLargestRemainder(100_000, [100_000, 200_000])).toEqual([33_333, 66_667]);
    });

    test('equal remainders favor the first share', () => {
        expect(splitByLargestRemainder(2, [5, 5, 5])).toEqual([1, 1, 0]);
    });

    test('shares add up exactly and stay within their subtotals, up to the money limit', () => {
        const subtotalsArbitrary = fc.array(fc.integer({ min: 1, max: 1e11 }), { minLength: 1, maxLength: 10 });
        const property = fc.property(subtotalsArbitrary, fc.nat(1e9), (subtotals, unusedAmount) => {
            const points = Math.max(sumAmounts(subtotals) - unusedAmount, 0);
            const shares = splitByLargestRemainder(points, subtotals);
            expect(sumAmounts(shares)).toBe(points);
            expect(shares.filter((share, index) => share > subtotals[index]!)).toEqual([]);
        });
        fc.assert(property, { seed: 1 });
    });
});

describe('shipping fee', () => {
    const rates = { province: '79', sameProvinceFee: 25_000, otherProvinceFee: 40_000, freeShippingFrom: 500_000 };

    test.each([
        [499_999, '79', 25_000],
        [499_999, '01', 40_000],
        [500_000, '01', 0]
    ])('a subtotal of %d to province %s costs %d', (subtotal, province, expectedFee) => {
        expect(calculateShippingFee(rates, subtotal, province)).toBe(expectedFee);
    });
});

describe('COD amounts', () => {
    const order = { subtotal: 300, total: 330, due: 330, items: [{ qty: 3, batchedQty: 2, closedQty: 0 }] };
    const preparingBatch = { goodsValue: 100, shippedAmount: null };

    test('a shipped batch keeps the amount that the carrier was given', () => {
        expect(calculateCodAmounts(order, [{ goodsValue: 100, shippedAmount: 107 }, preparingBatch])).toEqual([
            107, 110
        ]);
    });

    test('the amounts never exceed what is due', () => {
        expect(calculateCodAmounts({ ...order, due: 150 }, [preparingBatch, preparingBatch])).toEqual([110, 40]);
    });
});
