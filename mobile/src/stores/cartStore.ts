import { MAX_ORDER_LINES, productSummarySchema, type ProductSummary } from '@kho-zin/contract';
import { shallow } from 'zustand/shallow';
import { createAccountStore } from './createAccountStore';

export interface CartLine {
    /** As the buyer last saw it; checkout sends its price for the server to confirm. */
    product: ProductSummary;
    qty: number;
    /** The orderable quantity and the price before changes that the buyer has not acknowledged yet. */
    previous?: { qty: number; price: number };
}

interface CartState {
    /** One line per SKU, oldest first. */
    lines: CartLine[];
    /** The stores that the buyer has left out of the next checkout. */
    deselectedStoreIds: string[];
}

export const useCartStore = createAccountStore<CartState>('cart', () => ({ lines: [], deselectedStoreIds: [] }));

export function useCartQuantity(sku: string): number {
    return useCartStore(({ lines }) => lines.find((line) => line.product.sku === sku)?.qty ?? 0);
}

export interface CartAddition {
    product: ProductSummary;
    addedQty: number;
    /** Why `addedQty` is below the requested quantity. */
    limit?: 'stock' | 'cartFull' | 'ownStore';
}

/** Adds as much of each line as stock and the line limit allow. Staff cannot order from `ownStoreId`. */
export function addCartLines(requestedLines: CartLine[], ownStoreId: string | null): CartAddition[] {
    const linesBySku = new Map(useCartStore.getState().lines.map((line) => [line.product.sku, line]));

    const additions = requestedLines.map(({ product, qty }): CartAddition => {
        const cartQty = linesBySku.get(product.sku)?.qty ?? 0;
        if (product.storeId === ownStoreId) return { product, addedQty: 0, limit: 'ownStore' };
        if (cartQty === 0 && linesBySku.size >= MAX_ORDER_LINES) return { product, addedQty: 0, limit: 'cartFull' };

        const addedQty = Math.max(0, Math.min(qty, product.stock - cartQty));
        if (addedQty > 0) {
            // Parsing drops the fields of a product detail, which would swell the stored cart.
            linesBySku.set(product.sku, { product: productSummarySchema.parse(product), qty: cartQty + addedQty });
        }
        return { product, addedQty, limit: addedQty < qty ? 'stock' : undefined };
    });
    useCartStore.setState({ lines: [...linesBySku.values()] });
    return additions;
}

/** A sold-out line keeps its quantity, so that it is complete again when stock returns. */
export function getOrderableQty({ product, qty }: CartLine): number {
    return product.stock > 0 ? qty : 0;
}

function updateCartLines(updateLine: (line: CartLine) => CartLine): void {
    const { lines } = useCartStore.getState();
    const updatedLines = lines.map(updateLine);
    if (!shallow(lines, updatedLines)) useCartStore.setState({ lines: updatedLines });
}

export function setCartQuantity(sku: string, qty: number): void {
    updateCartLines((line) => (line.product.sku === sku ? { product: line.product, qty } : line));
}

export function acknowledgeCartChanges(): void {
    updateCartLines((line) => (line.previous ? { product: line.product, qty: line.qty } : line));
}

/** Brings every line up to date with `listings`, and lowers its quantity to the stock. An absent SKU is sold out. */
export function reconcileCart(listings: ProductSummary[]): void {
    const listingsBySku = new Map(listings.map((listing) => [listing.sku, listing]));
    updateCartLines((line) => {
        const product = listingsBySku.get(line.product.sku) ?? { ...line.product, stock: 0 };
        const qty = product.stock > 0 ? Math.min(line.qty, product.stock) : line.qty;
        if (qty === line.qty && shallow(product, line.product)) return line;

        const currentLine = { product, qty };
        const previous = line.previous ?? { qty: getOrderableQty(line), price: line.product.price };
        const orderableQty = getOrderableQty(currentLine);
        const hasChanged = orderableQty !== previous.qty || (orderableQty > 0 && product.price !== previous.price);
        return hasChanged ? { ...currentLine, previous } : currentLine;
    });
}

/** Returns a function that restores the removed lines at their indexes, except those that were added again. */
export function removeCartLines(skus: string[]): () => void {
    const removedSkus = new Set(skus);
    const { lines, deselectedStoreIds } = useCartStore.getState();
    const keptLines = lines.filter((line) => !removedSkus.has(line.product.sku));
    useCartStore.setState({
        lines: keptLines,
        deselectedStoreIds: deselectedStoreIds.filter((id) => keptLines.some((line) => line.product.storeId === id))
    });

    return () => {
        const restoredLines = [...useCartStore.getState().lines];
        const currentSkus = new Set(restoredLines.map((line) => line.product.sku));
        for (const [index, line] of lines.entries()) {
            const { sku } = line.product;
            if (removedSkus.has(sku) && !currentSkus.has(sku)) restoredLines.splice(index, 0, line);
        }
        useCartStore.setState({ lines: restoredLines.slice(0, MAX_ORDER_LINES) });
    };
}

export function setStoreSelected(storeId: string, isSelected: boolean): void {
    const otherIds = useCartStore.getState().deselectedStoreIds.filter((id) => id !== storeId);
    useCartStore.setState({ deselectedStoreIds: isSelected ? otherIds : [...otherIds, storeId] });
}
