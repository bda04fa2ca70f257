import {
    calculateGoodsValue,
    MAX_MONEY_AMOUNT,
    priceStoreGroups,
    sumAmounts,
    type CartChange,
    type CheckoutRequest,
    type Order
} from '@kho-zin/contract';
import type { Context } from '../../context';
import { AppError } from '../../errors';
import type { Actor } from '../access';
import { runIdempotently, type IdempotencyKey } from '../idempotency';
import { createOrder, getOrder, sumQuantitiesBySku, type NewOrderLine, type OrderDraft } from '../orders';
import { isOwnStore } from './cart-quote.service';
import { lockListings, type CheckoutListing, type CheckoutStore } from './checkout.repository';

interface CartLine extends CheckoutListing {
    qty: number;
}

interface StoreGroup {
    store: CheckoutStore;
    lines: NewOrderLine[];
}

/** Locks the cart's stock and returns one line per SKU. Throws `cart_changed` unless all are as the buyer saw them. */
async function lockCartLines({ db }: Context, buyer: Actor, items: CheckoutRequest['items']): Promise<CartLine[]> {
    const quantities = sumQuantitiesBySku(items);
    const listings = await lockListings(db, [...quantities.keys()], buyer.tier);
    const listingsBySku = new Map(listings.map((listing) => [listing.sku, listing]));
    const repricedSkus = new Set(
        items.filter((item) => item.unitPrice !== listingsBySku.get(item.sku)?.unitPrice).map((item) => item.sku)
    );

    const lines: CartLine[] = [];
    const changedLines: CartChange['lines'] = [];
    for (const [sku, qty] of quantities) {
        const listing = listingsBySku.get(sku);
        const offer = { sku, price: listing?.unitPrice ?? null, stock: listing?.availableQty ?? 0 };
        if (!listing) changedLines.push({ ...offer, reason: 'unavailable' });
        else if (qty > listing.availableQty) changedLines.push({ ...offer, reason: 'insufficient_stock' });
        else if (repricedSkus.has(sku)) changedLines.push({ ...offer, reason: 'price_changed' });
        else lines.push({ qty, ...listing });
    }
    if (changedLines.length > 0) {
        throw new AppError('cart_changed', `items: ${changedLines.length} line(s) differ in price or stock.`, {
            lines: changedLines
        });
    }
    return lines;
}

function groupLinesByStore(buyer: Actor, cartLines: CartLine[]): StoreGroup[] {
    const groups = new Map<string, StoreGroup>();
    for (const { store, availableQty, isRetailServiceable, ...line } of cartLines) {
        const group = groups.get(store.id) ?? { store, lines: [] };
        group.lines.push({ isVoucherEligible: isRetailServiceable && buyer.tier === 'RETAIL', ...line });
        groups.set(store.id, group);
    }
    return [...groups.values()];
}

function assertStoreAcceptsOrder(store: CheckoutStore, buyer: Actor, { payMethod }: CheckoutRequest): void {
    const details = { storeId: store.id, storeName: store.name };
    if (isOwnStore(buyer, store.id)) {
        throw new AppError('own_store_order', `The caller is a member of store ${store.id}.`, details);
    }
    if (payMethod === 'vietqr' && !store.bankAccount) {
        throw new AppError('vietqr_unavailable', `Store ${store.id} has no approved bank account.`, details);
    }
}

function priceOrders(
    groups: StoreGroup[],
    { items, pointsUsed, address, expectedTotal }: CheckoutRequest
): OrderDraft[] {
    const subtotal = calculateGoodsValue(items);
    if (subtotal > MAX_MONEY_AMOUNT) {
        throw new AppError('order_too_large', `The subtotal exceeds ${MAX_MONEY_AMOUNT}.`, {
            maxAmount: MAX_MONEY_AMOUNT
        });
    }
    if (pointsUsed > subtotal) {
        throw new AppError('points_exceed_subtotal', `pointsUsed ${pointsUsed} exceeds the subtotal ${subtotal}.`, {
            subtotal
        });
    }
    const drafts = priceStoreGroups(groups, address.province, pointsUsed);
    const total = sumAmounts(drafts.map((draft) => draft.total));
    if (typeof expectedTotal === 'number' && expectedTotal !== total) {
        throw new AppError('cart_changed', `expectedTotal ${expectedTotal} differs from the total ${total}.`, {
            lines: [],
            total
        });
    }
    return drafts;
}

/** Creates one order per store, all or none, in the order in which the stores first appear in the cart. */
export async function placeOrders(
    context: Context,
    buyer: Actor,
    request: CheckoutRequest,
    idempotencyKey: IdempotencyKey | null = null
): Promise<{ orders: Order[] }> {
    const orderIds = await runIdempotently(context, idempotencyKey, async (context) => {
        if (buyer.isDeletionPending) {
            throw new AppError('ordering_blocked_by_deletion', 'The account has a pending deletion request.');
        }
        const groups = groupLinesByStore(buyer, await lockCartLines(context, buyer, request.items));
        for (const { store } of groups) assertStoreAcceptsOrder(store, buyer, request);
        const createdIds: string[] = [];
        for (const draft of priceOrders(groups, request))
            createdIds.push(await createOrder(context, buyer, request, draft));
        return createdIds;
    });
    return { orders: await Promise.all(orderIds.map((orderId) => getOrder(context, buyer, orderId))) };
}
