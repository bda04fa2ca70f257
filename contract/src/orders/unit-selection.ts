import { getPartKey } from '../products';
import { matchesQuery } from '../text';
import type { Batch, SkuQuantity } from './batch.schemas';
import { getRemainingQty } from './order-fulfillment';
import type { Order, OrderLine } from './order.schemas';

export interface SelectableLine extends OrderLine {
    maxQty: number;
}

/** Chosen quantities by SKU. */
export type UnitSelection = Record<string, number>;

export function createUnitSelection(items: SkuQuantity[]): UnitSelection {
    return Object.fromEntries(items.map(({ sku, qty }) => [sku, qty]));
}

export function selectAllUnits(lines: SelectableLine[]): UnitSelection {
    return Object.fromEntries(lines.map(({ sku, maxQty }) => [sku, maxQty]));
}

/** Returns the lines that have units to batch or close. The units of `editedBatch` count as remaining. */
export function listSelectableLines(order: Order, editedBatch?: Batch): SelectableLine[] {
    const batchQuantities = createUnitSelection(editedBatch?.items ?? []);
    return order.items
        .map((line) => ({ ...line, maxQty: getRemainingQty(line) + (batchQuantities[line.sku] ?? 0) }))
        .filter((line) => line.maxQty > 0);
}

/** Capped at `maxQty`, because a colleague can take units while a selection is open. */
export function getSelectedQty(line: SelectableLine, selection: UnitSelection): number {
    return Math.min(selection[line.sku] ?? 0, line.maxQty);
}

export function listSelectedUnits(lines: SelectableLine[], selection: UnitSelection): SkuQuantity[] {
    return lines.map((line) => ({ sku: line.sku, qty: getSelectedQty(line, selection) })).filter(({ qty }) => qty > 0);
}

export function calculateSelectionValue(lines: SelectableLine[], selection: UnitSelection): number {
    return lines.reduce((value, line) => value + line.unitPrice * getSelectedQty(line, selection), 0);
}

/** Matches `query` against the name, and against the part number with or without its dashes. */
export function searchOrderLines<Line extends { name: string; partNo: string }>(lines: Line[], query: string): Line[] {
    if (query.trim() === '') return lines;
    return lines.filter(({ name, partNo }) => matchesQuery(`${name} ${partNo} ${getPartKey(partNo)}`, query));
}
