import { MAX_ORDER_LINES, productSummarySchema, type ProductSummary } from '@kho-zin/contract';
import { createAccountStore } from './createAccountStore';

export interface CartLine {
    /** As the buyer last saw it; checkout sends its price for the server to confirm. */
    product: ProductSummary;
    qty: number;
}

interface CartState {
    /** One line per SKU, oldest first. */
    lines: CartLine[];
}

export const useCartStore = createAccountStore<CartState>('cart', () => ({ lines: [] }));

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
