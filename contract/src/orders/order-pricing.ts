export interface ShippingRates {
    /** The store's province. */
    province: string;
    sameProvinceFee: number;
    otherProvinceFee: number;
    freeShippingFrom: number | null;
}

export interface PricedLine {
    qty: number;
    unitPrice: number;
}

export interface OrderAmounts {
    subtotal: number;
    shippingFee: number;
    pointsUsed: number;
    total: number;
}

export function sumAmounts(amounts: number[]): number {
    return amounts.reduce((sum, amount) => sum + amount, 0);
}

export function calculateGoodsValue(lines: PricedLine[]): number {
    return sumAmounts(lines.map((line) => line.qty * line.unitPrice));
}

export function calculateShippingFee(rates: ShippingRates, subtotal: number, deliveryProvince: string): number {
    if (rates.freeShippingFrom !== null && subtotal >= rates.freeShippingFrom) return 0;
    return deliveryProvince === rates.province ? rates.sameProvinceFee : rates.otherProvinceFee;
}

/** Returns the most points that a checkout can use. Points never pay for shipping. */
export function getPointsCap(balance: number, subtotal: number): number {
    return Math.min(balance, subtotal);
}

/** Divides `amount × weight` by `totalWeight` exactly; the product can exceed Number.MAX_SAFE_INTEGER. */
export function prorateAmount(
    amount: number,
    weight: number,
    totalWeight: number
): { quotient: number; remainder: number } {
    const product = BigInt(amount) * BigInt(weight);
    const divisor = BigInt(totalWeight);
    return { quotient: Number(product / divisor), remainder: Number(product % divisor) };
}

/** Splits `amount` into integers in proportion to `weights`. The largest remainders round up; ties go to the first. */
export function splitByLargestRemainder(amount: number, weights: number[]): number[] {
    if (amount === 0) return weights.map(() => 0);
    const totalWeight = sumAmounts(weights);
    const shares = weights.map((weight, index) => ({ index, ...prorateAmount(amount, weight, totalWeight) }));
    const shortfall = amount - sumAmounts(shares.map((share) => share.quotient));
    const roundedUpShares = [...shares]
        .sort((first, second) => second.remainder - first.remainder || first.index - second.index)
        .slice(0, shortfall);
    return shares.map((share) => share.quotient + (roundedUpShares.includes(share) ? 1 : 0));
}

/** Adds the amounts of its order to each store's group of lines. `pointsUsed` must be within `getPointsCap`. */
export function priceStoreGroups<Group extends { store: ShippingRates; lines: PricedLine[] }>(
    groups: Group[],
    deliveryProvince: string,
    pointsUsed: number
): (Group & OrderAmounts)[] {
    const pointsShares = splitByLargestRemainder(
        pointsUsed,
        groups.map((group) => calculateGoodsValue(group.lines))
    );
    return groups.map((group, index) => {
        const subtotal = calculateGoodsValue(group.lines);
        const shippingFee = calculateShippingFee(group.store, subtotal, deliveryProvince);
        const pointsShare = pointsShares[index] ?? 0;
        return {
            ...group,
            subtotal,
            shippingFee,
            pointsUsed: pointsShare,
            total: subtotal + shippingFee - pointsShare
        };
    });
}
