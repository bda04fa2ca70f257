import type { ListingOffer } from '@kho-zin/contract';

function isListingOffer(value: object): value is ListingOffer {
    const { sku, price, retailPrice, stock } = value as Partial<ListingOffer>;
    return typeof sku === 'string' && [price, retailPrice, stock].every((field) => typeof field === 'number');
}

function isSameOffer(left: ListingOffer, right: ListingOffer): boolean {
    return left.price === right.price && left.retailPrice === right.retailPrice && left.stock === right.stock;
}

/** Returns the SKU of every object with the fields of an offer, at any depth of the JSON value `data`. */
export function collectOfferSkus(data: unknown): string[] {
    if (typeof data !== 'object' || data === null) return [];
    const nestedSkus = Object.values(data).flatMap(collectOfferSkus);
    return isListingOffer(data) ? [data.sku, ...nestedSkus] : nestedSkus;
}

/** Returns `data` with `offersBySku` applied. Unchanged branches keep their identity, so their rows do not re-render. */
export function applyOffers(data: unknown, offersBySku: ReadonlyMap<string, ListingOffer>): unknown {
    if (typeof data !== 'object' || data === null) return data;

    const changes: Record<string, unknown> = {};
    for (const [key, child] of Object.entries(data)) {
        const updatedChild = applyOffers(child, offersBySku);
        if (updatedChild !== child) changes[key] = updatedChild;
    }
    if (isListingOffer(data)) {
        const offer = offersBySku.get(data.sku);
        if (offer && !isSameOffer(data, offer)) Object.assign(changes, offer);
    }
    if (Object.keys(changes).length === 0) return data;
    return Object.assign(Array.isArray(data) ? [...data] : { ...data }, changes);
}
