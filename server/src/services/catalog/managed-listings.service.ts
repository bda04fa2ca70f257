import type {
    Listing,
    ListingFilter,
    ListingListQuery,
    ListingSummary,
    Page,
    StockMovementEntry,
    StockMovementQuery
} from '@kho-zin/contract';
import type { Context } from '../../context';
import { requireFound } from '../../errors';
import { assertAccessLevel, assertCanManageStore, type Actor } from '../access';
import { buildListingStages } from '../search';
import { findModelLineId } from '../vehicles';
import { findListing, findListingPage, type ListingCriteria } from './managed-listings.repository';
import { findStockMovementPage } from './stock-movements.repository';

/** Turns `filter` into criteria that match only listings which `actor` may manage. */
export async function resolveListingFilter(
    context: Context,
    actor: Actor,
    { q, brand, modelLine, ...filter }: ListingFilter
): Promise<ListingCriteria> {
    const storeId = filter.storeId ?? (actor.isAdmin ? undefined : actor.store?.id);
    if (storeId) assertCanManageStore(actor, storeId);
    else assertAccessLevel(actor, 'admin');

    const modelLineId = modelLine ? ((await findModelLineId(context, modelLine)) ?? null) : undefined;
    return { ...filter, storeId, searchStages: await buildListingStages(context, { q, brand, modelLineId, storeId }) };
}

export async function listListings(
    context: Context,
    actor: Actor,
    query: ListingListQuery
): Promise<Page<ListingSummary>> {
    return findListingPage(context.db, await resolveListingFilter(context, actor, query), query);
}

export async function getListing({ db }: Context, actor: Actor, sku: string): Promise<Listing> {
    const listing = requireFound(await findListing(db, sku), `Listing ${sku}`);
    assertCanManageStore(actor, listing.storeId);
    return listing;
}

export async function listStockMovements(
    context: Context,
    actor: Actor,
    query: StockMovementQuery
): Promise<Page<StockMovementEntry>> {
    if (query.sku) await getListing(context, actor, query.sku);
    else assertAccessLevel(actor, 'admin');
    return findStockMovementPage(context.db, query);
}
