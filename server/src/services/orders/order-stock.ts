import type { Context } from '../../context';
import { lockStockRows, moveStock } from '../stock';
import type { ProductQuantity } from './order-record';

/** The effect of one unit on the stock row. */
const UNIT_MOVEMENTS = {
    release: { kind: 'release', onHand: 0, reserved: -1 },
    ship: { kind: 'ship', onHand: -1, reserved: -1 },
    // The order is still open, so the units of a refused parcel stay reserved for it.
    returnBatch: { kind: 'return', onHand: 1, reserved: 1 },
    returnOrder: { kind: 'return', onHand: 1, reserved: 0 }
} as const;

/** The caller's transaction must hold the stock rows. */
export function reserveUnits(
    context: Context,
    orderId: string,
    actorId: string,
    items: ProductQuantity[]
): Promise<void> {
    const changes = items.map(({ productId, qty }) => ({ productId, onHandDelta: 0, reservedDelta: qty }));
    return moveStock(context, { kind: 'reserve', changes, orderId, actorId });
}

/** Locks the stock rows and moves `items`. Like checkout, call it before changing a points balance. */
export async function moveOrderUnits(
    context: Context,
    movement: keyof typeof UNIT_MOVEMENTS,
    { orderId, actorId, items }: { orderId: string; actorId: string | null; items: ProductQuantity[] }
): Promise<void> {
    const { kind, onHand, reserved } = UNIT_MOVEMENTS[movement];
    const changes = items
        .filter((item) => item.qty > 0)
        .map(({ productId, qty }) => ({ productId, onHandDelta: onHand * qty, reservedDelta: reserved * qty }));
    await lockStockRows(context.db, { productIds: changes.map((change) => change.productId) });
    await moveStock(context, { kind, changes, orderId, actorId });
}
