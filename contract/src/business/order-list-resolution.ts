import type { ProductSummary } from '../products';
import type { OrderListLine } from './order-list.schemas';

/** In descending order of how much the buyer needs to look at the line. */
export const ORDER_LIST_STATUSES = [
    'superseded',
    'out_of_stock',
    'reduced',
    'substituted',
    'several_sellers',
    'found'
] as const;
export type OrderListStatus = (typeof ORDER_LIST_STATUSES)[number];

/** The buyer's changes to a line in the preview. */
export interface OrderListChoice {
    sku?: string;
    qty?: number;
    /** The store to buy from wherever it has the whole quantity. */
    storeId?: string | null;
}

export interface OrderListResolution {
    status: OrderListStatus;
    /** Undefined when nothing can be ordered. */
    listing: ProductSummary | undefined;
    /** The quantity to order, within the listing's stock. */
    qty: number;
}

/** Returns the listings between which the buyer can choose. */
export function listOrderListOptions({ listings, substitutes }: OrderListLine): ProductSummary[] {
    return [...listings, ...substitutes].filter((listing) => listing.stock > 0);
}

/** Never returns a substitute, which only the buyer can choose. */
function findDefaultListing(line: OrderListLine, qty: number, storeId?: string | null): ProductSummary | undefined {
    const sellers = line.listings.filter((listing) => listing.stock > 0);
    const completeSellers = sellers.filter((listing) => listing.stock >= qty);
    const highestStock = Math.max(...sellers.map((listing) => listing.stock));
    return (
        completeSellers.find((listing) => listing.storeId === storeId) ??
        sellers.find((listing) => listing.sku === line.preferredSku) ??
        completeSellers[0] ??
        sellers.find((listing) => listing.stock === highestStock)
    );
}

function getLineStatus(line: OrderListLine, listing: ProductSummary | undefined, qty: number): OrderListStatus {
    if (!listing) return listOrderListOptions(line).length > 0 ? 'superseded' : 'out_of_stock';
    if (listing.stock < qty) return 'reduced';
    if (line.substitutes.includes(listing)) return 'substituted';
    const sellerCount = line.listings.filter(({ stock }) => stock > 0).length;
    return sellerCount > 1 && listing.sku !== line.preferredSku ? 'several_sellers' : 'found';
}

/** Decides what a line puts in the cart. */
export function resolveOrderListLine(
    line: OrderListLine,
    { sku, qty = line.qty, storeId }: OrderListChoice = {}
): OrderListResolution {
    const listing =
        listOrderListOptions(line).find((option) => option.sku === sku) ?? findDefaultListing(line, qty, storeId);
    return { status: getLineStatus(line, listing, qty), listing, qty: Math.min(qty, listing?.stock ?? 0) };
}
