import type { StockMovementKind } from '@kho-zin/contract';
import type { Context } from '../../context';
import { applyMovementBatch, insertStockRows } from './stock.repository';

const MAX_SKUS_PER_EVENT = 500;
/** Transactions that already announce a change of the whole catalog. */
const bulkTransactions = new WeakSet<object>();

export interface StockChange {
    productId: number;
    onHandDelta: number;
    reservedDelta: number;
}

export interface StockMovement {
    kind: StockMovementKind;
    /** At most one per product. */
    changes: StockChange[];
    orderId?: string;
    actorId?: string | null;
}

/** Tells open screens that the price, stock or availability of `skus` changed. */
export function publishListingChanges({ events, transaction }: Context, skus: string[]): void {
    if (skus.length === 0 || (transaction && bulkTransactions.has(transaction))) return;
    if (skus.length <= MAX_SKUS_PER_EVENT) return events.publish({ type: 'listings.changed', skus });
    if (transaction) bulkTransactions.add(transaction);
    events.publish({ type: 'catalog.changed' });
}

/** Changes stock and logs each change. The caller's transaction must already hold the rows through `lockStockRows`. */
export async function moveStock(context: Context, { kind, changes, orderId, actorId }: StockMovement): Promise<void> {
    if (changes.length === 0) return;
    const movedRows = await applyMovementBatch(context.db, {
        productIds: changes.map((change) => change.productId),
        onHandDeltas: changes.map((change) => change.onHandDelta),
        reservedDeltas: changes.map((change) => change.reservedDelta),
        kind,
        orderId: orderId ?? null,
        actorId: actorId ?? null,
        createdAt: context.clock.now()
    });
    publishListingChanges(
        context,
        movedRows.map((row) => row.sku)
    );
}

/** Who set a quantity, and how. `actorId` is null for a CLI command. */
export interface StockOrigin {
    kind: 'edit' | 'import';
    actorId: string | null;
}

/** Gives new listings their opening stock. */
export async function openStock(
    context: Context,
    openings: { productId: number; onHand: number; soldCount: number }[],
    origin: StockOrigin
): Promise<void> {
    await insertStockRows(context.db, {
        ...origin,
        productIds: openings.map((opening) => opening.productId),
        quantities: openings.map((opening) => opening.onHand),
        soldCounts: openings.map((opening) => opening.soldCount),
        createdAt: context.clock.now()
    });
}
