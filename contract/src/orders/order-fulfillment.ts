import { prorateAmount } from './order-pricing';

export interface LineQuantities {
    qty: number;
    /** Units in batches that are preparing, shipped or delivered. */
    batchedQty: number;
    closedQty: number;
}

/** Returns the units of a line that can still be put in a batch or closed. */
export function getRemainingQty({ qty, batchedQty, closedQty }: LineQuantities): number {
    return qty - batchedQty - closedQty;
}

interface CodOrder {
    subtotal: number;
    total: number;
    due: number;
    items: LineQuantities[];
}

interface CodBatch {
    goodsValue: number;
    /** The amount that the carrier was given; null until the batch ships. */
    shippedAmount: number | null;
}

/**
 * Returns the amount to collect for each of `uncollectedBatches`, pro rata by goods value.
 * Once no unit remains to be batched, the last batch takes the remainder of what is due.
 */
export function calculateCodAmounts(order: CodOrder, uncollectedBatches: CodBatch[]): number[] {
    const isFullyBatched = order.items.every((line) => getRemainingQty(line) === 0);
    let unassignedAmount = Math.max(order.due, 0);
    return uncollectedBatches.map(({ goodsValue, shippedAmount }, index) => {
        const isLast = isFullyBatched && index === uncollectedBatches.length - 1;
        const share = shippedAmount ?? prorateAmount(order.total, goodsValue, order.subtotal).quotient;
        const amount = isLast ? unassignedAmount : Math.min(share, unassignedAmount);
        unassignedAmount -= amount;
        return amount;
    });
}
