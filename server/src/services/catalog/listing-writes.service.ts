import { getNameKey } from '@kho-zin/contract';
import type { Context } from '../../context';
import { indexProducts, invalidateSearchLexicon } from '../search';
import { openStock, publishListingChanges, type StockOrigin } from '../stock';
import { findBrandNames, insertMissingBrands } from './brands.repository';
import type { ListingDraft, ListingRecord, ListingValues } from './listing-record';
import { insertListingRecords, updateListingRecords, type ListingStore } from './listing-records.repository';

// Every write of a listing goes through this file, inside the caller's transaction.

export interface CreatedListing {
    id: number;
    sku: string;
    draft: ListingDraft;
}

/** Creates the missing brands and returns `listings` with each brand in its stored spelling. */
async function registerBrands<Values extends ListingValues>(context: Context, listings: Values[]): Promise<Values[]> {
    const brands = [...new Set(listings.map((listing) => listing.brand))].filter(getNameKey);
    // Reversed, so that the first spelling of a new brand is the one that is kept.
    const namesByKey = new Map(brands.toReversed().map((brand) => [getNameKey(brand), brand]));
    if ((await insertMissingBrands(context.db, namesByKey)) > 0) invalidateSearchLexicon(context);

    const storedNames = await findBrandNames(context.db, [...namesByKey.keys()]);
    const spellings = new Map(brands.map((brand) => [brand, storedNames.get(getNameKey(brand))]));
    return listings.map((listing) => ({ ...listing, brand: spellings.get(listing.brand) ?? listing.brand }));
}

/** The part number where that is free, then with the store's short code, then with a counter as well. */
function buildSku(partNo: string, shortCode: string, attempt: number): string {
    if (attempt === 0) return partNo;
    return `${partNo}-${shortCode}${attempt > 1 ? attempt : ''}`;
}

/** The drafts' part numbers must be distinct. The result is in no particular order. */
export async function insertListings(
    context: Context,
    store: Pick<ListingStore, 'id' | 'shortCode'>,
    drafts: ListingDraft[],
    origin: StockOrigin
): Promise<CreatedListing[]> {
    const now = context.clock.now().toISOString();
    const createdListings: CreatedListing[] = [];
    let pendingDrafts = await registerBrands(context, drafts);
    for (let attempt = 0; pendingDrafts.length > 0; attempt++) {
        const draftsBySku = new Map(
            pendingDrafts.map((draft) => [buildSku(draft.partNo, store.shortCode, attempt), draft])
        );
        const idsBySku = await insertListingRecords(context.db, store.id, draftsBySku, now);
        pendingDrafts = [];
        for (const [sku, draft] of draftsBySku) {
            const id = idsBySku.get(sku);
            if (id) createdListings.push({ id, sku, draft });
            else pendingDrafts.push(draft);
        }
    }

    await openStock(
        context,
        createdListings.map(({ id, draft }) => ({
            productId: id,
            onHand: draft.onHand,
            soldCount: draft.soldCount ?? 0
        })),
        origin
    );
    await indexProducts(
        context,
        createdListings.map((listing) => listing.id)
    );
    publishListingChanges(
        context,
        createdListings.map((listing) => listing.sku)
    );
    return createdListings;
}

/**
 * Saves everything but the stock of listings that the transaction has locked. The caller reindexes them after it has
 * taken its stock locks, because checkout also locks a stock row first and its search document second.
 */
export async function saveListings(context: Context, listings: ListingRecord[]): Promise<void> {
    if (listings.length === 0) return;
    await updateListingRecords(context.db, await registerBrands(context, listings), context.clock.now().toISOString());
    publishListingChanges(
        context,
        listings.map((listing) => listing.sku)
    );
    context.events.publish({ type: 'data.changed', topic: 'queues', audience: { admins: true } });
}
