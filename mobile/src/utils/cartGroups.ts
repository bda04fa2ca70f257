import { sumAmounts, type CartStore, type PricedLine, type ProductSummary } from '@kho-zin/contract';
import { getOrderableQty, type CartLine } from '../stores/cartStore';

export type OrderableLine = ProductSummary & PricedLine;

export interface CartGroup {
    storeId: string;
    storeName: string;
    /** Undefined until the quote has loaded. */
    store: CartStore | undefined;
    lines: CartLine[];
    orderableLines: OrderableLine[];
}

/** Returns one group per store, in the order in which the stores first appear. */
export function groupCartLines(lines: CartLine[], stores: CartStore[] = []): CartGroup[] {
    const groups = new Map<string, CartGroup>();
    for (const line of lines) {
        const { storeId, storeName, price } = line.product;
        const group = groups.get(storeId) ?? {
            storeId,
            storeName,
            store: stores.find((store) => store.id === storeId),
            lines: [],
            orderableLines: []
        };
        group.lines.push(line);
        if (getOrderableQty(line) > 0 && !group.store?.isOwnStore) {
            group.orderableLines.push({ ...line.product, qty: line.qty, unitPrice: price });
        }
        groups.set(storeId, group);
    }
    return [...groups.values()];
}

export function calculateRetailSaving(lines: OrderableLine[]): number {
    return sumAmounts(lines.map((line) => (line.retailPrice - line.price) * line.qty));
}
