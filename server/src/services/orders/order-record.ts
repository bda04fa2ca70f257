import {
    getRemainingQty,
    type Batch,
    type Order,
    type OrderLine,
    type PaymentProof,
    type SkuQuantity,
    type VoucherStatus
} from '@kho-zin/contract';
import { AppError, requireFound } from '../../errors';

export interface LineRecord extends OrderLine {
    productId: number;
}

export interface ProductQuantity {
    productId: number;
    qty: number;
}

export interface ProofRecord extends Omit<PaymentProof, 'imageUrl' | 'actions'> {
    imageId: string | null;
}

export interface BatchRecord extends Omit<
    Batch,
    'items' | 'goodsValue' | 'handoverUrl' | 'handoverDocumentUrl' | 'actions'
> {
    items: ProductQuantity[];
    handoverId: string | null;
}

/** An order with everything under it, independent of any viewer. */
export interface OrderRecord extends Omit<
    Order,
    'items' | 'proofs' | 'batches' | 'vouchers' | 'vietqr' | 'serverTime' | 'actions'
> {
    items: LineRecord[];
    proofs: ProofRecord[];
    batches: BatchRecord[];
    vouchers: { productId: number; code: string; status: VoucherStatus }[];
}

export function requireProof(order: OrderRecord, proofId: string): ProofRecord {
    return requireFound(
        order.proofs.find((proof) => proof.id === proofId),
        `Proof ${proofId}`
    );
}

export function requireBatch<Item extends { id: string }>(order: { batches: Item[] }, batchId: string): Item {
    return requireFound(
        order.batches.find((batch) => batch.id === batchId),
        `Batch ${batchId}`
    );
}

export function hasWaitingProof(order: OrderRecord): boolean {
    return order.proofs.some((proof) => proof.status === 'submitted');
}

export function hasRemainingUnits(order: OrderRecord): boolean {
    return order.items.some((line) => getRemainingQty(line) > 0);
}

/** Reports whether the batch has left the store and has not been returned. */
export function isDispatched(batch: BatchRecord): boolean {
    return batch.status === 'shipped' || batch.status === 'delivered';
}

/** Returns the order lines that are in `batch`, each with the batch's quantity as `qty`. */
export function getBatchLines(order: OrderRecord, batch: BatchRecord): LineRecord[] {
    const quantities = new Map(batch.items.map((item) => [item.productId, item.qty]));
    return order.items.flatMap((line) => {
        const qty = quantities.get(line.productId);
        return qty ? [{ ...line, qty }] : [];
    });
}

export function sumQuantitiesBySku(items: SkuQuantity[]): Map<string, number> {
    const quantities = new Map<string, number>();
    for (const { sku, qty } of items) quantities.set(sku, (quantities.get(sku) ?? 0) + qty);
    return quantities;
}

/**
 * Returns the order lines that `items` names, each with the requested quantity as `qty`.
 * Throws when a quantity exceeds the line's remaining units, which include those of `replacedBatch`.
 */
export function requireRemainingUnits(
    order: OrderRecord,
    items: SkuQuantity[],
    replacedBatch?: BatchRecord
): LineRecord[] {
    const linesBySku = new Map(order.items.map((line) => [line.sku, line]));
    const replacedQuantities = new Map(replacedBatch?.items.map((item) => [item.productId, item.qty]));
    return [...sumQuantitiesBySku(items)].map(([sku, qty]) => {
        const line = linesBySku.get(sku);
        if (!line) throw new AppError('validation_failed', `items: SKU ${sku} is not a line of order ${order.code}.`);
        const remainingQty = getRemainingQty(line) + (replacedQuantities.get(line.productId) ?? 0);
        if (qty > remainingQty) {
            throw new AppError(
                'quantity_exceeds_remaining',
                `items: qty ${qty} of SKU ${sku} exceeds the ${remainingQty} remaining.`,
                { sku, remainingQty }
            );
        }
        return { ...line, qty };
    });
}
