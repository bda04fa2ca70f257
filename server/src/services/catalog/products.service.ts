import { getBarcodeKey, getPartKey, type Product, type ProductAlternatives, type Tier } from '@kho-zin/contract';
import type { Context } from '../../context';
import { requireFound } from '../../errors';
import { findListingsByPartKey, getPartOffers, type PartOffers } from '../listings';
import { findProductRow, findScannedParts, type ProductRow } from './products.repository';

async function getProductRow({ db }: Context, sku: string, tier: Tier): Promise<ProductRow> {
    return requireFound(await findProductRow(db, sku, tier), `Product ${sku}`);
}

async function getOffers(context: Context, partKey: string, tier: Tier): Promise<PartOffers> {
    const offersByPartKey = await getPartOffers(context, [partKey], tier);
    return requireFound(offersByPartKey.get(partKey), `Part ${partKey}`);
}

/** Takes one query unless the part is superseded. */
export async function getProduct(context: Context, sku: string, tier: Tier): Promise<Product> {
    const { partKey, hasSubstitutes, ...product } = await getProductRow(context, sku, tier);
    const substitutes = hasSubstitutes ? (await getOffers(context, partKey, tier)).substitutes : [];
    return { substituteSkus: substitutes.flatMap(({ listings }) => listings[0]?.sku ?? []), ...product };
}

export async function getProductAlternatives(context: Context, sku: string, tier: Tier): Promise<ProductAlternatives> {
    const { partKey } = await getProductRow(context, sku, tier);
    const { listings, substitutes } = await getOffers(context, partKey, tier);
    return {
        otherSellers: listings.filter((listing) => listing.sku !== sku),
        substitutes: substitutes.map(({ partNo, listings }) => ({ partNo, product: listings[0] ?? null }))
    };
}

/** Reads `code` as a part number first, so that no store's barcode can redirect the scan of a maker's bag. */
export async function getProductByBarcode(
    context: Context,
    { code, storeId }: { code: string; storeId?: string },
    tier: Tier
): Promise<Product> {
    const scannedParts = await findScannedParts(context.db, {
        barcodeKey: getBarcodeKey(code),
        sku: code.toUpperCase()
    });
    const partKeys = [getPartKey(code), ...scannedParts.map((part) => part.partKey)];
    const listings = [...(await findListingsByPartKey(context.db, partKeys, tier)).values()].flat();
    const bestListing = listings.find((listing) => !storeId || listing.storeId === storeId);
    return getProduct(context, requireFound(bestListing, `A product with barcode ${code}`).sku, tier);
}
