import { productSummarySchema, type Listing } from '@kho-zin/contract';
import { addCartLines, reconcileCart, removeCartLines, useCartStore } from '../../src/stores/cartStore';
import { buildListing, toProduct } from '../support/fixtures/catalog';

const buildProduct = (overrides: Partial<Listing>) => productSummarySchema.parse(toProduct(buildListing(overrides)));
const getLines = () => useCartStore.getState().lines;

function fillCart(...skus: string[]) {
    useCartStore.setState({ lines: skus.map((sku) => ({ product: buildProduct({ sku }), qty: 5 })) });
}

test('successive stock drops are reported against the quantity that the buyer chose', () => {
    fillCart('A-1');
    reconcileCart([buildProduct({ sku: 'A-1', onHand: 4 })]);
    reconcileCart([buildProduct({ sku: 'A-1', onHand: 2 })]);
    expect(getLines()[0]).toMatchObject({ qty: 2, previous: { qty: 5 } });
});

test('a stock drop that still covers the quantity is not reported', () => {
    fillCart('A-1');
    reconcileCart([buildProduct({ sku: 'A-1', onHand: 5 })]);
    expect(getLines()[0]).toEqual({ product: expect.objectContaining({ stock: 5 }), qty: 5 });
});

test('a price that changes and changes back is not reported', () => {
    fillCart('A-1');
    reconcileCart([buildProduct({ sku: 'A-1', retailPrice: 120_000 })]);
    reconcileCart([buildProduct({ sku: 'A-1' })]);
    expect(getLines()[0]!.previous).toBeUndefined();
});

test('a SKU that is absent from the quote is sold out and keeps its quantity', () => {
    fillCart('A-1');
    reconcileCart([]);
    expect(getLines()[0]).toMatchObject({ product: { stock: 0 }, qty: 5, previous: { qty: 5 } });
});

test('an unchanged quote leaves the state untouched', () => {
    fillCart('A-1');
    const lines = getLines();
    reconcileCart([buildProduct({ sku: 'A-1' })]);
    expect(getLines()).toBe(lines);
});

test('undo restores a removed line at its index', () => {
    fillCart('A-1', 'B-1', 'C-1');
    const restoreLines = removeCartLines(['B-1']);
    restoreLines();
    expect(getLines().map((line) => line.product.sku)).toEqual(['A-1', 'B-1', 'C-1']);
});

test('undo does not duplicate a line that was added again', () => {
    fillCart('A-1');
    const restoreLines = removeCartLines(['A-1']);
    addCartLines([{ product: buildProduct({ sku: 'A-1' }), qty: 1 }], null);
    restoreLines();
    expect(getLines().map((line) => line.qty)).toEqual([1]);
});
